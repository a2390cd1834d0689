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

const CHIPS = 5;

/** The likeliest people a tap away, and everyone else behind them. */
export function AssigneeField({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const { control, getValues, setValue } = useFormContext<TaskDraft>();
  const { value, onChange } = useDraftField('assigneeId');
  const [deadline, groupId] = useWatch({ control, name: ['deadline', 'groupId'] });
  const group = useRow('group', groupId)?.name;
  const candidates = useCandidates({ deadline, groupId });
  const [picking, setPicking] = useState(false);

  const chosen = candidates.find(({ member }) => member.id === value);
  const likely = candidates.filter(({ dayOff }) => !dayOff).slice(0, CHIPS);
  const shown = chosen && !likely.includes(chosen) ? [...likely, chosen] : likely;
  const nobody = group ? t('taskForm.people.anyoneIn', { group }) : t('taskForm.people.nobodyYet');

  /** A new task's subtasks go with it, unless they were given to someone else. */
  function assign(assigneeId: string | null): void {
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
        hint={chosen ? workloadWords(chosen, t, format) : nobody}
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
              onPress={() => assign(id === value ? null : id)}
            />
          ))}
          <Chip
            label={t('taskForm.people.seeTeam')}
            trailingIcon="chevron-down"
            onPress={() => setPicking(true)}
          />
        </ChipRow>
      </Field>
      {chosen?.dayOff && (
        <Meta
          icon="warning"
          color="amber"
          text={t('taskForm.people.hasDayOff', { name: names.short(value) })}
        />
      )}
      <AssigneePicker
        open={picking}
        onClose={() => setPicking(false)}
        deadline={deadline}
        groupId={groupId}
        value={value}
        onChange={assign}
      />
    </Stack>
  );
}
