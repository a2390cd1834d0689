import { dayStart, demand, plusDays, type ReportRange } from '@crewlark/core';
import type { ReportScope } from '../../db/reports/events';
import type { Runtime } from '../../runtime';
import type { Caller } from '../accounts/identify';
import { tryRule } from '../sync/writing';

/** Converts `range` to instants in the workspace's time zone. Throws 403 without `report.view`. */
export const resolveReportScope = (
  runtime: Runtime,
  caller: Caller,
  range: ReportRange,
): Promise<ReportScope & { timezone: string }> =>
  tryRule(runtime, caller, (tx) => {
    demand(tx, 'report.view');
    const { timezone } = tx.workspace;
    return {
      workspaceId: tx.workspaceId,
      now: tx.now,
      timezone,
      startAt: dayStart(range.from, timezone),
      endAt: dayStart(plusDays(range.to, 1), timezone),
    };
  });
