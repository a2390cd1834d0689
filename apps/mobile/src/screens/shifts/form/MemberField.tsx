import { latestShiftOf } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useMemberOptions } from '@/components/people/options';
import { SelectField } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useAll } from '@/store';
import type { ShiftForm } from './useShiftForm';

interface Props extends Pick<ShiftForm, 'form'> {
  /** Whether selecting a member copies the times and group of their latest shift. */
  prefills: boolean;
}

export function MemberField({ form, prefills }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shifts = useAll('shift');
  const options = useMemberOptions();
  const { field, fieldState } = useController({ control: form.control, name: 'memberId' });

  function selectMember(memberId: string): void {
    field.onChange(memberId);
    const latestShift = prefills && latestShiftOf(shifts, memberId);
    if (!latestShift) return;
    // Changing the default values leaves the fields pristine, so only the user's edits are kept.
    if (!form.getFieldState('times').isDirty) {
      const times = {
        start: format.timeOf(latestShift.startAt),
        end: format.timeOf(latestShift.endAt),
      };
      form.resetField('times', { defaultValue: times });
    }
    if (!form.getFieldState('groupId').isDirty) {
      form.resetField('groupId', { defaultValue: latestShift.groupId });
    }
  }

  return (
    <SelectField
      label={t('shifts.form.person')}
      error={fieldState.invalid ? t('shifts.form.pickPerson') : undefined}
      options={options}
      value={field.value}
      onChange={selectMember}
    />
  );
}
