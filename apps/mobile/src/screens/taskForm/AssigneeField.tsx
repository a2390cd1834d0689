import type { TaskDraft } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { AssigneePicker } from '@/components/people/AssigneePicker';
import { useCandidates, workloadWords } from '@/components/people/candidates';
import { useMemberNames } from '@/components/people/members';
import { Avatar, Chip, ChipRow, Field, Meta, Stack } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useRow } from '@/store';
import { useDraftField } from './draftHooks';

const MAX_CHIP_COUNT = 8;

/** Shows the top-ranked candidates as chips, and the whole team in a picker. */
export function AssigneeField({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const { control, getValues, setValue } = useFormContext<TaskDraft>();
  const { value, onChange } = useDraftField('assigneeId');
  const [deadline, groupId] = useWatch({ control, name: ['deadline', 'groupId'] });
  const group = useRow('group', groupId)?.name;
  const candidates = useCandidates({ deadline, groupId });
  const [isPickerOpen, setPickerOpen] = useState(false);

  const chosen = candidates.find(({ member }) => member.id === value);
  const likely = candidates.filter(({ dayOff }) => !dayOff).slice(0, MAX_CHIP_COUNT);
  const shown = chosen && !likely.includes(chosen) ? [...likely, chosen] : likely;
  const nobody = group ? t('taskForm.people.anyoneIn', { group }) : t('taskForm.people.nobodyYet');

  /** On a new task, also reassigns the subtasks that had the previous assignee. */
  function setAssignee(assigneeId: string | null): void {
    if (isNew) {
      const subtasks = getValues('subtasks').map((subtask) =>
        subtask.assigneeId === value ? { ...subtask, assigneeId } : subtask,
      );
      setValue('subtasks', subtasks);
    }
    onChange(assigneeId);
  }

  return (
    <Stack gap={4}>
      <Field
        label={t('taskForm.assignee')}
        hint={value ? chosen && workloadWords(chosen, t, format) : nobody}
        note={
          shown.some(({ onShift }) => onShift) && (
            <Meta icon="time-outline" text={t('taskForm.people.onShift')} />
          )
        }
      >
        <ChipRow label={t('taskForm.assignee')}>
          {shown.map(({ member: { id, displayName }, onShift }) => (
            <Chip
              key={id}
              label={names.short(id)}
              spokenLabel={
                onShift ? `${displayName}, ${t('taskForm.people.onShift')}` : displayName
              }
              leading={<Avatar name={displayName} size="small" />}
              trailingIcon={onShift ? 'time-outline' : undefined}
              selected={id === value}
              onPress={() => setAssignee(id === value ? null : id)}
            />
          ))}
          <Chip
            label={t('taskForm.people.seeTeam')}
            trailingIcon="chevron-down"
            onPress={() => setPickerOpen(true)}
          />
        </ChipRow>
      </Field>
      {value && (!chosen || chosen.dayOff) && (
        <Meta
          icon="warning"
          color="amber"
          text={t(`taskForm.people.${chosen ? 'hasDayOff' : 'hasLeft'}`, {
            name: names.short(value),
          })}
        />
      )}
      <AssigneePicker
        open={isPickerOpen}
        onClose={() => setPickerOpen(false)}
        deadline={deadline}
        groupId={groupId}
        value={value}
        onChange={setAssignee}
      />
    </Stack>
  );
}
