import {
  changedFields,
  checkShiftEntry,
  createRow,
  editRow,
  limits,
  type Shift,
} from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useCommit } from '@/components/changes/useCommit';
import { Button, FormTextField, Screen, SelectField, useDiscardGuard } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { type Routes, type ScreenProps, useNav } from '@/navigation';
import { useNewId, useRow, useRows } from '@/store';
import { DayStrip } from './form/DayStrip';
import { EntryWarning } from './form/EntryWarning';
import { GroupChips } from './form/GroupChips';
import { TimesFields } from './form/TimesFields';
import { useShiftForm } from './form/useShiftForm';
import { MissingShift } from './MissingShift';
import { usePeopleOptions } from './options';
import { useTaskHandover } from './useReassign';

export function ShiftFormScreen({ params }: ScreenProps<'ShiftForm'>): ReactNode {
  const shift = useRow('shift', params.id);
  return params.id && !shift ? <MissingShift /> : <ShiftForm params={params} shift={shift} />;
}

function ShiftForm({ params, shift }: { params: Routes['ShiftForm']; shift?: Shift }): ReactNode {
  // As it was opened: only what differs from that is sent, so others' edits meanwhile survive.
  const [editing] = useState(shift);
  const { t } = useTranslation();
  const zone = useFormat().timezone;
  const nav = useNav();
  const commit = useCommit();
  const newId = useNewId();
  const handOverTasks = useTaskHandover();
  const people = usePeopleOptions();
  const { form, usual, week } = useShiftForm(params, editing);
  const { control, formState } = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [saved, setSaved] = useState(false);

  const [memberId, days, times] = useWatch({ control, name: ['memberId', 'days', 'times'] });
  const rows = useRows((all) => all);
  const check = checkShiftEntry(rows, { memberId, days, ...times }, { zone, editing });
  const count = Math.max(days.length, 1);

  const save = form.handleSubmit(({ groupId, note }) => {
    const steps = check.spans.map((span) => {
      const fields = { ...span, memberId, groupId, note: note || null };
      return editing
        ? editRow('shift', editing.id, changedFields<Shift>(editing, fields))
        : createRow('shift', newId(), fields);
    });
    if (commit(steps, { done: t('shifts.form.saved', { count }) }).status === 'refused') return;
    setSaved(true);
    allowLeaving();
    nav.back();
    if (editing && editing.memberId !== memberId) void handOverTasks(editing, memberId);
  });

  return (
    <Screen
      title={t(editing ? 'shifts.form.edit' : 'shifts.newShift')}
      footer={
        <>
          {/* While the form slides away, its new shifts would clash with themselves. */}
          {!saved && <EntryWarning check={check} memberId={memberId} />}
          <Button
            label={t('shifts.form.save', { count })}
            disabled={saved || !!check.clash || !!check.unfit}
            onPress={() => save()}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="memberId"
        render={({ field: { value, onChange }, fieldState: { invalid } }) => (
          <SelectField
            label={t('shifts.form.person')}
            error={invalid ? t('shifts.form.pickPerson') : undefined}
            options={people}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="days"
        render={({ field: { value, onChange }, fieldState: { invalid } }) => (
          <DayStrip
            days={value}
            onChange={onChange}
            week={week}
            single={!!editing}
            invalid={invalid}
          />
        )}
      />
      <Controller
        control={control}
        name="times"
        render={({ field: { value, onChange } }) => (
          <TimesFields
            times={value}
            onChange={onChange}
            usual={usual}
            span={check.unfit ?? check.spans[0]}
          />
        )}
      />
      <Controller
        control={control}
        name="groupId"
        render={({ field: { value, onChange } }) => (
          <GroupChips value={value ?? null} onChange={onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('shifts.form.note')}
        placeholder={t('shifts.form.notePlaceholder')}
        limit={limits.note}
        optional
      />
    </Screen>
  );
}
