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
import { useFormCommit } from '@/components/changes/useFormCommit';
import { Button, FormTextField, Screen } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { type Routes, type ScreenProps, useNav } from '@/navigation';
import { useNewId, useRow, useRows } from '@/store';
import { DayStrip } from './form/DayStrip';
import { EntryWarning } from './form/EntryWarning';
import { GroupChips } from './form/GroupChips';
import { MemberField } from './form/MemberField';
import { TimesFields } from './form/TimesFields';
import { useShiftForm } from './form/useShiftForm';
import { MissingShift } from './MissingShift';
import { useTaskHandover } from './useReassign';

export function ShiftFormScreen({ params }: ScreenProps<'ShiftForm'>): ReactNode {
  const shift = useRow('shift', params.id);
  return params.id && !shift ? <MissingShift /> : <ShiftForm params={params} shift={shift} />;
}

function ShiftForm({ params, shift }: { params: Routes['ShiftForm']; shift?: Shift }): ReactNode {
  // Only fields that differ from this snapshot are sent, so concurrent edits of others are kept.
  const [initialShift] = useState(shift);
  const { t } = useTranslation();
  const zone = useFormat().timezone;
  const nav = useNav();
  const newId = useNewId();
  const reassignTasks = useTaskHandover();
  const { form, usual, week } = useShiftForm(params, initialShift);
  const { control, formState } = form;
  const commitForm = useFormCommit(formState.isDirty);
  const [isSaved, setIsSaved] = useState(false);

  const [memberId, days, times] = useWatch({ control, name: ['memberId', 'days', 'times'] });
  const rows = useRows((all) => all);
  const check = checkShiftEntry(
    rows,
    { memberId, days, ...times },
    { zone, editing: initialShift },
  );
  const shiftCount = Math.max(days.length, 1);

  const saveShifts = form.handleSubmit(({ groupId, note }) => {
    const steps = check.spans.map((span) => {
      const fields = { ...span, memberId, groupId, note: note || null };
      return initialShift
        ? editRow('shift', initialShift.id, changedFields<Shift>(initialShift, fields))
        : createRow('shift', newId(), fields);
    });
    if (!commitForm(steps, t('shifts.form.saved', { count: shiftCount }))) return;
    setIsSaved(true);
    nav.back();
    if (initialShift && initialShift.memberId !== memberId)
      void reassignTasks(initialShift, memberId);
  });

  return (
    <Screen
      title={t(initialShift ? 'shifts.form.edit' : 'shifts.newShift')}
      footer={
        <>
          {/* During the exit animation, the saved shifts would overlap the form's values. */}
          {!isSaved && <EntryWarning check={check} memberId={memberId} />}
          <Button
            label={t('shifts.form.save', { count: shiftCount })}
            disabled={isSaved || !!check.clash || !!check.unfit}
            onPress={() => saveShifts()}
          />
        </>
      }
    >
      <MemberField
        form={form}
        prefills={!initialShift && !params.draft?.startAt && !params.draft?.groupId}
      />
      <Controller
        control={control}
        name="days"
        render={({ field: { value, onChange }, fieldState: { invalid } }) => (
          <DayStrip
            days={value}
            onChange={onChange}
            memberId={memberId}
            week={week}
            single={!!initialShift}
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
