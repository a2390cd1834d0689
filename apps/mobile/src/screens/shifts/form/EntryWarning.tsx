import type { EntryCheck } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { shiftTimes } from '@/components/shifts/wording';
import { Banner } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

/** Stands over the Save button, where no scrolling can hide it. */
export function EntryWarning({
  check: { clash, daysOff },
  memberId,
}: {
  check: EntryCheck;
  memberId: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const name = useMemberNames().short(memberId);
  if (clash) {
    const when = {
      day: format.shortDate(format.dayOf(clash.startAt)),
      times: shiftTimes(format, clash),
    };
    return (
      <Banner
        tone="red"
        title={t('shifts.form.overlap')}
        message={t('shifts.form.overlapWith', { name, ...when })}
        action={{
          label: t('shifts.form.openOther'),
          icon: 'open-outline',
          ...nav.link('Shift', { id: clash.id }),
        }}
      />
    );
  }
  if (daysOff.length === 0) return null;
  const days = daysOff.map((day) => format.shortDate(day)).join(', ');
  return (
    <Banner
      tone="amber"
      icon="sunny"
      title={t('shifts.form.offOn', { name, days })}
      message={t('shifts.form.offHint')}
    />
  );
}
