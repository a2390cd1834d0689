import { type Day, plusDays, upcomingShifts, weekSpan, weekStartOf } from '@crewlark/core';
import type { ReactNode } from 'react';
import { PromptCard } from '@/components/shifts/PromptCard';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useAll, useMe } from '@/store';

interface Props {
  /** Any day of the week on screen. */
  visibleWeek: Day;
  onSelectWeek: (week: Day) => void;
}

/** Links to the first week after `visibleWeek` in which the user has a shift to confirm. */
export function UnconfirmedWeekCard({ visibleWeek, onSelectWeek }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ownShifts = upcomingShifts(useAll('shift'), useMe().id, useNow());
  const visibleWeekEnd = weekSpan(visibleWeek, format).endAt;
  const shift = ownShifts.find(
    ({ status, startAt }) => status === 'planned' && startAt >= visibleWeekEnd,
  );
  if (!shift) return null;

  const weekStart = weekStartOf(format.dayOf(shift.startAt), format.weekStartsOn);
  return (
    <PromptCard
      icon="calendar"
      tone="blue"
      title={t('shifts.week.laterToConfirm')}
      subtitle={format.dayRange(weekStart, plusDays(weekStart, 6))}
      onPress={() => onSelectWeek(weekStart)}
    />
  );
}
