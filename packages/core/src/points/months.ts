import { windowAt } from '../rows/window';
import { monthsBetween, plusMonths } from '../time/days';
import type { Instant } from '../time/instants';
import { dayStart } from '../time/zoned';

/** Lists the months (`YYYY-MM`) from `lastMonth` back to `firstMonth`. Always includes `lastMonth`. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  const lastMonthStart = `${lastMonth}-01`;
  const monthCount = Math.max(monthsBetween(`${firstMonth}-01`, lastMonthStart), 0) + 1;
  return Array.from({ length: monthCount }, (_, offset) =>
    plusMonths(lastMonthStart, -offset).slice(0, 7),
  );
}

/** Whether the sync window at `now` includes every points entry of `month`. */
export const isMonthInWindow = (month: string, timezone: string, now: Instant): boolean =>
  dayStart(`${month}-01`, timezone) >= windowAt(now).rotaSince;
