import { blankDraft, limits, type SubtaskDraft, type TaskDraft } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { LineEditor } from '@/components/checklist/LineEditor';
import { AssigneePicker } from '@/components/people/AssigneePicker';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { Button, Chip, ChipRow, DeadlineField, Sheet } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import type { DetailProps } from './detailProps';
import { useDraftField } from './draftHooks';

export function SubtasksField({ of, autoFocus }: DetailProps): ReactNode {
  const { getValues } = useFormContext<TaskDraft>();
  const { value, onChange } = useDraftField('subtasks');
  const replace = (next: SubtaskDraft): void =>
    onChange(value.map((subtask) => (subtask.id === next.id ? next : subtask)));

  return (
    <LineEditor
      kind="subtasks"
      icon="ellipse-outline"
      required
      autoFocus={autoFocus}
      most={limits.subtasks}
      longest={limits.taskTitle}
      value={value}
      onChange={onChange}
      textOf={(subtask) => subtask.title}
      write={(id, title, subtask = { ...blankDraft(id), assigneeId: getValues('assigneeId') }) => ({
        ...subtask,
        title,
      })}
      renderUnder={(subtask) =>
        of !== 'template' && <WhoAndWhen subtask={subtask} onChange={replace} />
      }
    />
  );
}

interface Props {
  subtask: SubtaskDraft;
  onChange: (subtask: SubtaskDraft) => void;
}

function WhoAndWhen({ subtask, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { getValues } = useFormContext<TaskDraft>();
  const [asking, setAsking] = useState<'who' | 'when'>();
  const close = (): void => setAsking(undefined);

  const { title, assigneeId, deadline } = subtask;
  const name = useMemberNames().short(assigneeId);
  const when = deadline ? format.deadline(deadline) : t('forms.noDay');

  return (
    <ChipRow label={title}>
      <Chip
        label={name}
        spokenLabel={t('taskForm.subtasks.assignee', { title, name })}
        leading={<MemberAvatar memberId={assigneeId} size="small" />}
        onPress={() => setAsking('who')}
      />
      <Chip
        label={when}
        spokenLabel={t('taskForm.subtasks.deadline', { title, when })}
        icon="calendar-outline"
        onPress={() => setAsking('when')}
      />
      <AssigneePicker
        open={asking === 'who'}
        onClose={close}
        deadline={deadline ?? getValues('deadline')}
        groupId={subtask.groupId ?? getValues('groupId')}
        value={assigneeId}
        onChange={(next) => onChange({ ...subtask, assigneeId: next })}
      />
      <Sheet
        open={asking === 'when'}
        onClose={close}
        title={title}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <DeadlineField
          label={t('taskForm.deadline')}
          value={deadline}
          onChange={(next) => onChange({ ...subtask, deadline: next })}
        />
      </Sheet>
    </ChipRow>
  );
}
