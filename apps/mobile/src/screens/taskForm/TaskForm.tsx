import { draftSteps, type OpenedDraft, taskDraft, type TaskDraft } from '@crewlark/core';
import { type ReactNode, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { Banner, Button, Row, Screen, Text, useDiscardGuard, useToast } from '@/components/ui';
import { useSchemaForm, useTranslation } from '@/i18n';
import { useMay, useReplica, useRow } from '@/store';
import { AssigneeField } from './AssigneeField';
import { Details } from './Details';
import { offeredDetails } from './detailList';
import { TaskDeadlineField } from './TaskDeadlineField';
import { TemplateChoice } from './TemplateChoice';
import { TitleField } from './plainFields';

interface Props extends OpenedDraft {
  onSaved: (saved: TaskDraft) => void;
  onAnother: (saved: TaskDraft) => void;
}

export function TaskForm({ draft, before, onSaved, onAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const commit = useCommit();
  const replica = useReplica();
  const names = useMemberNames();
  const manages = useMay('task.manage');
  const parent = useRow('task', draft.parentTaskId);
  const inReview = useRow('task', draft.id)?.status === 'review';
  const form = useSchemaForm(taskDraft, draft);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  // The form stays under the thumb while it slides away, where a second tap would save again.
  const isSaved = useRef(false);

  const isNew = !before;
  const isSubtask = draft.parentTaskId !== null;
  const newKind = isSubtask ? 'subtask' : manages ? 'new' : 'personal';

  function save(then: (saved: TaskDraft) => void): void {
    void form.handleSubmit(
      (valid) => {
        if (isSaved.current) return;
        const done =
          valid.assigneeId && valid.assigneeId !== before?.assigneeId
            ? t('taskForm.assigned', { name: names.short(valid.assigneeId) })
            : t('taskForm.saved');
        if (commit(draftSteps(replica.rows, valid, before), { done }).status === 'refused') return;
        isSaved.current = true;
        allowLeaving();
        then(valid);
      },
      () => toast({ tone: 'red', message: t('taskForm.fix') }),
    )();
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`taskForm.heading.${isNew ? newKind : 'edit'}`)}
        eyebrow={parent?.title}
        gap={16}
        actions={isNew && manages && !isSubtask && <TemplateChoice />}
        footer={
          <Row>
            {isNew && (
              <Button
                grow
                variant="secondary"
                label={t('taskForm.saveAndAdd')}
                onPress={() => save(onAnother)}
              />
            )}
            <Button grow label={t('common.save')} onPress={() => save(onSaved)} />
          </Row>
        }
      >
        {inReview && <Banner tone="amber" title={t('taskForm.inReview')} />}
        <TitleField autoFocus={draft.title === ''} />
        <TaskDeadlineField />
        {manages && <AssigneeField isNew={isNew} />}
        <Details
          of={isNew ? 'newTask' : 'task'}
          offered={offeredDetails({ manages, isSubtask, inReview })}
        />
        {!manages && (
          <Text variant="caption" color="quiet">
            {t('taskForm.personal')}
          </Text>
        )}
      </Screen>
    </FormProvider>
  );
}
