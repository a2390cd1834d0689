import {
  type Day,
  earlierOf,
  groupBy,
  laterOf,
  type OutcomeCounts,
  type ReportDay,
  type ReportRange,
  sumCounts,
  type Weekday,
  weekStartOf,
} from '@crewlark/core';

/** Above this many days, a column draws one bar for its total instead of one per day. */
const MAX_DAILY_BARS = 42;

export type ColumnUnit = 'day' | 'week' | 'month';

/** One touch target of the chart. */
export interface ChartColumn {
  range: ReportRange;
  totals: OutcomeCounts;
  bars: OutcomeCounts[];
}

interface ColumnLayout {
  columnUnit: ColumnUnit;
  barUnit: ColumnUnit;
  columns: ChartColumn[];
}

/** Groups `days` by the smallest unit that needs at most `maxColumns` columns, or else by month. */
export function groupIntoColumns(
  days: ReportDay[],
  { maxColumns, weekStartsOn }: { maxColumns: number; weekStartsOn: Weekday },
): ColumnLayout {
  const groupDays = (getKey: (day: Day) => string): ReportDay[][] => [
    ...groupBy(days, ({ day }) => getKey(day)).values(),
  ];
  const groupsByUnit = {
    day: groupDays((day) => day),
    week: groupDays((day) => weekStartOf(day, weekStartsOn)),
    month: groupDays((day) => day.slice(0, 7)),
  };
  const columnUnit =
    (['day', 'week'] as const).find((unit) => groupsByUnit[unit].length <= maxColumns) ?? 'month';
  const barUnit = days.length <= MAX_DAILY_BARS ? 'day' : columnUnit;

  const columns = groupsByUnit[columnUnit].map((group): ChartColumn => {
    const groupDates = group.map(({ day }) => day);
    const totals = sumCounts(group);
    return {
      range: { from: groupDates.reduce(earlierOf), to: groupDates.reduce(laterOf) },
      totals,
      bars: barUnit === 'day' ? group : [totals],
    };
  });
  return { columnUnit, barUnit, columns };
}

/** Rounds `maxValue` up to one significant digit, and to an even number for the middle grid line. */
export function getAxisMax(maxValue: number): number {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(maxValue)));
  return Math.max(1, Math.ceil(maxValue / step)) * step;
}
