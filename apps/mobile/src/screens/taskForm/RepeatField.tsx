import {
  deadlineForRepeat,
  limits,
  nextSlot,
  type RepeatSettings,
  type TaskDraft,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { repeatWords } from '@/components/tasks/repeatWords';
import { ChoiceChips, Field, ListCard, ListRow, Stepper } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import type { DetailProps } from './detailProps';
import { useDraftContext } from './draftHooks';
import { WeekdayPicker } from './WeekdayPicker';

const kinds = ['none', 'daily', 'weekly', 'monthly', 'weekdays'] as const;

const getDefaultSettings = (kind: (typeof kinds)[number]): RepeatSettings =>
  kind === 'weekdays'
    ? { repeatRule: 'daily', repeatEvery: 1, repeatDays: [1, 2, 3, 4, 5] }
    : { repeatRule: kind, repeatEvery: 1, repeatDays: null };

const edit = { shouldDirty: true };

export function RepeatField({ of }: DetailProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useDraftContext();
  const { control, setValue } = useFormContext<TaskDraft>();
  const [repeatRule, repeatEvery, repeatDays, deadline] = useWatch({
    control,
    name: ['repeatRule', 'repeatEvery', 'repeatDays', 'deadline'],
  });
  const before = { repeatRule, repeatEvery, repeatDays };
  const kind = repeatRule === 'daily' && repeatDays?.length ? 'weekdays' : repeatRule;
  const next = deadline && nextSlot({ ...before, deadline, anchorAt: null }, format);
  const label = t('taskForm.repeat.label');

  function updateRepeat(changed: Partial<RepeatSettings>): void {
    const after = { ...before, ...changed };
    setValue('repeatRule', after.repeatRule, edit);
    setValue('repeatEvery', after.repeatEvery, edit);
    setValue('repeatDays', after.repeatDays, edit);
    // An existing task keeps its deadline: the new settings apply from its next instance.
    if (of === 'newTask' || (of === 'task' && !deadline)) {
      setValue('deadline', deadlineForRepeat(deadline, { before, after }, context), edit);
    }
  }

  return (
    <Field label={label}>
      <ChoiceChips
        label={label}
        options={kinds.map((value) => ({ value, label: t(`taskForm.repeat.${value}`) }))}
        value={kind}
        onChange={(chosen) => chosen !== kind && updateRepeat(getDefaultSettings(chosen))}
      />
      {kind === 'weekdays' && (
        <WeekdayPicker
          values={repeatDays ?? []}
          onChange={(days) => days.length > 0 && updateRepeat({ repeatDays: days.sort() })}
        />
      )}
      {kind !== 'none' && (
        <ListCard>
          <Stepper
            title={t(`taskForm.repeat.every.${kind === 'weekdays' ? 'weekly' : kind}`)}
            min={1}
            max={limits.repeatEvery}
            value={repeatEvery}
            onChange={(every) => updateRepeat({ repeatEvery: every })}
          />
          <ListRow
            icon="repeat"
            title={repeatWords(before, t, format) ?? label}
            subtitle={
              of === 'newTask' && deadline && next
                ? t('taskForm.repeat.dates', {
                    first: format.deadline(deadline),
                    next: format.deadline(next),
                  })
                : t('taskForm.repeat.how')
            }
          />
        </ListCard>
      )}
    </Field>
  );
}
