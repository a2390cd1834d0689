import { getWeekRange, reportRange, type ReportRange } from '@crewlark/core';
import { useMemo } from 'react';
import { useFormat } from '@/i18n';

/** The range in the route params, or the current week if they are missing or invalid. */
export function useReportRange({ from, to }: Partial<ReportRange>): ReportRange {
  const { today, weekStartsOn } = useFormat();
  return useMemo(
    () => reportRange.safeParse({ from, to }).data ?? getWeekRange(today, weekStartsOn),
    [from, to, today, weekStartsOn],
  );
}
