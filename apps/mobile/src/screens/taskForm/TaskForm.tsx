import { draftSteps, type OpenedDraft, taskDraft, type TaskDraft } from '@crewlark/core';
import { type ReactNode, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { type ScrollView, StyleSheet } from 'react-native';
import { useMemberNames } from '@/components/people/members';
import { Banner, Button, Deferred, Row, Screen, Text } from '@/components/ui';
import { useSchemaForm, useTranslation } from '@/i18n';
import { useMay, useReplica, useRow } from '@/store';
import { AssigneeField } from './AssigneeField';
import { Details } from './Details';
import { offeredDetails } from './detailList';
import { TitleField } from './plainFields';
import { TaskDeadlineField } from './TaskDeadlineField';
import { TemplateChoice } from './TemplateChoice';
import { useSave } from './useSave';

interface Props extends OpenedDraft {
  onSaved: (saved: TaskDraft) => void;
  onAnother: (saved: TaskDraft) => void;
}

export function TaskForm({ draft, before, onSaved, onAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const replica = useReplica();
  const names = useMemberNames();
  const manages = useMay('task.manage');
  const parent = useRow('task', draft.parentTaskId);
  const inReview = useRow('task', draft.id)?.status === 'review';
  const scrollRef = useRef<ScrollView>(null);
  const form = useSchemaForm(taskDraft, draft);
  const save = useSave(form, (valid) => ({
    steps: draftSteps(replica.rows, valid, before),
    done:
      valid.assigneeId && valid.assigneeId !== before?.assigneeId
        ? t('taskForm.assigned', { name: names.short(valid.assigneeId) })
        : t('taskForm.saved'),
  }));

  const isNew = !before;
  const isSubtask = draft.parentTaskId !== null;
  const newKind = isSubtask ? 'subtask' : manages ? 'new' : 'personal';

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`taskForm.heading.${isNew ? newKind : 'edit'}`)}
        eyebrow={parent?.title}
        gap={16}
        scrollRef={scrollRef}
        actions={isNew && manages && !isSubtask && <TemplateChoice />}
        footer={
          <Row align="stretch">
            {isNew && (
              <Row align="stretch" style={styles.secondaryButton}>
                <Button
                  grow
                  size="small"
                  variant="secondary"
                  label={t('taskForm.saveAndAdd')}
                  onPress={() => save(onAnother)}
                />
              </Row>
            )}
            <Button grow label={t('common.save')} onPress={() => save(onSaved)} />
          </Row>
        }
      >
        {inReview && <Banner tone="amber" title={t('taskForm.inReview')} />}
        <TitleField autoFocus={draft.title === ''} />
        <TaskDeadlineField />
        <Deferred>
          {manages && <AssigneeField isNew={isNew} />}
          <Details
            scrollRef={scrollRef}
            of={isNew ? 'newTask' : 'task'}
            offered={offeredDetails({ manages, isSubtask, inReview })}
          />
          {!manages && (
            <Text variant="caption" color="quiet">
              {t('taskForm.personal')}
            </Text>
          )}
        </Deferred>
      </Screen>
    </FormProvider>
  );
}

// Its label wraps on a phone, so that Save stays the larger button.
const styles = StyleSheet.create({ secondaryButton: { width: '42%', minWidth: 128 } });
