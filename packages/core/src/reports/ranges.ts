import type { ReportRange } from '../contract/reports';
import type { Weekday } from '../entities/fields';
import { type Day, daysBetween, plusDays, plusMonths, weekStartOf } from '../time/days';

export const reportPeriods = ['week', 'month', 'custom'] as const;
export type ReportPeriod = (typeof reportPeriods)[number];

export function getWeekRange(day: Day, weekStartsOn: Weekday): ReportRange {
  const from = weekStartOf(day, weekStartsOn);
  return { from, to: plusDays(from, 6) };
}

export function getMonthRange(day: Day): ReportRange {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: plusDays(plusMonths(from, 1), -1) };
}

const isSameRange = (a: ReportRange, b: ReportRange): boolean => a.from === b.from && a.to === b.to;

const isMonthRange = (range: ReportRange): boolean => isSameRange(range, getMonthRange(range.from));

const countDays = ({ from, to }: ReportRange): number => daysBetween(from, to) + 1;

export function getReportPeriod(range: ReportRange, weekStartsOn: Weekday): ReportPeriod {
  if (isSameRange(range, getWeekRange(range.from, weekStartsOn))) return 'week';
  return isMonthRange(range) ? 'month' : 'custom';
}

/** The previous or next calendar month for a month, and otherwise a range of the same length. */
export function getAdjacentRange(range: ReportRange, direction: -1 | 1): ReportRange {
  if (isMonthRange(range)) return getMonthRange(plusMonths(range.from, direction));
  const offset = direction * countDays(range);
  return { from: plusDays(range.from, offset), to: plusDays(range.to, offset) };
}

export const listRangeDays = (range: ReportRange): Day[] =>
  Array.from({ length: countDays(range) }, (_, offset) => plusDays(range.from, offset));
