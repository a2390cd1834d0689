import {
  createRow,
  dayOffFields,
  daysOffFault,
  laterOf,
  limits,
  plusDays,
  reasons,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberOptions } from '@/components/people/options';
import { Button, DayField, FormTextField, SelectField, Sheet } from '@/components/ui';
import { useFormat, useSchemaForm, useTranslation } from '@/i18n';
import { useMay, useMe, useNewId } from '@/store';

interface Props {
  title: string;
  open: boolean;
  onClose: () => void;
}

/** An employee asks, and a manager enters days as approved. Closing it keeps what was typed. */
export function DayOffSheet(sheet: Props): ReactNode {
  const { t } = useTranslation();
  const { today, language } = useFormat();
  const commit = useCommit();
  const newId = useNewId();
  const plans = useMay('shift.manage');
  const people = useMemberOptions();
  const tomorrow = plusDays(today, 1);
  const { control, handleSubmit, reset, setValue } = useSchemaForm(dayOffFields, {
    memberId: useMe().id,
    startDay: tomorrow,
    endDay: tomorrow,
    note: '',
  });
  const [memberId, startDay, endDay] = useWatch({
    control,
    name: ['memberId', 'startDay', 'endDay'],
  });
  const fault = daysOffFault({ startDay, endDay });

  const save = handleSubmit(({ note, ...days }) => {
    const status = plans ? 'approved' : 'requested';
    const step = createRow('dayOff', newId(), { ...days, note: note || null, status });
    const done = t(plans ? 'shifts.daysOff.added' : 'shifts.daysOff.asked');
    if (commit(step, { done }).status === 'refused') return;
    reset();
    sheet.onClose();
  });

  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          label={t(plans ? 'common.save' : 'shifts.swap.send')}
          disabled={!!fault}
          onPress={() => save()}
        />
      }
    >
      {plans && (
        <SelectField
          label={t('shifts.form.person')}
          options={people}
          value={memberId}
          onChange={(id) => setValue('memberId', id)}
        />
      )}
      <DayField
        label={t('shifts.daysOff.first')}
        min={plans ? undefined : today}
        value={startDay}
        onChange={(day) => {
          setValue('startDay', day);
          setValue('endDay', startDay === endDay ? day : laterOf(day, endDay));
        }}
      />
      <DayField
        label={t('shifts.daysOff.last')}
        error={fault && reasons[fault][language]}
        value={endDay}
        onChange={(day) => setValue('endDay', day)}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('shifts.form.note')}
        limit={limits.note}
        optional
      />
    </Sheet>
  );
}
