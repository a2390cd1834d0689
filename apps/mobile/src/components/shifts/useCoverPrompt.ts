import { daysBetween, type Shift, weekdayOf } from '@crewlark/core';
import { type Format, joinDetails, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useCoverReason, useShiftsToCover } from './cover';
import type { Prompt } from './PromptCard';

const MAX_SUMMARIES = 2;

function formatStartDay(format: Format, { startAt }: Shift): string {
  const day = format.dayOf(startAt);
  const dayCount = daysBetween(format.today, day);
  if (dayCount <= 0) return format.day(day);
  return dayCount < 7 ? format.weekday(weekdayOf(day)) : format.shortDate(day);
}

/** Summarises the shifts that need cover. Returns undefined if there are none. */
export function useCoverPrompt(): Prompt | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const getCoverReason = useCoverReason();
  const shifts = useShiftsToCover();
  if (shifts.length === 0) return undefined;

  const summaries = shifts
    .slice(0, MAX_SUMMARIES)
    .map((shift) => `${formatStartDay(format, shift)}: ${getCoverReason(shift)}`);
  const remainingCount = shifts.length - summaries.length;
  return {
    ...nav.link('Cover'),
    icon: 'swap-horizontal',
    tone: 'amber',
    title: t('shifts.cover.count', { count: shifts.length }),
    subtitle: joinDetails(
      ...summaries,
      remainingCount > 0 && t('shifts.cover.more', { count: remainingCount }),
    ),
  };
}
