import { daysBetween, type Shift, weekdayOf } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { type Format, joinDetails, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useCoverReason, useShiftsToCover } from './cover';
import { PromptCard } from './PromptCard';

const MAX_SUMMARIES = 2;

function briefDay(format: Format, { startAt }: Shift): string {
  const day = format.dayOf(startAt);
  const ahead = daysBetween(format.today, day);
  if (ahead <= 0) return format.day(day);
  return ahead < 7 ? format.weekday(weekdayOf(day)) : format.shortDate(day);
}

/** Draws nothing while every shift is covered. */
export const NeedsCoverCard = memo(function NeedsCoverCard(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const getCoverReason = useCoverReason();
  const shifts = useShiftsToCover();
  if (shifts.length === 0) return null;

  const summaries = shifts
    .slice(0, MAX_SUMMARIES)
    .map((shift) => `${briefDay(format, shift)}: ${getCoverReason(shift)}`);
  const remainingCount = shifts.length - summaries.length;
  return (
    <PromptCard
      {...nav.link('Cover')}
      icon="swap-horizontal"
      tone="amber"
      title={t('shifts.cover.count', { count: shifts.length })}
      subtitle={joinDetails(
        ...summaries,
        remainingCount > 0 && t('shifts.cover.more', { count: remainingCount }),
      )}
    />
  );
});
