import {
  dayStart,
  listRangeDays,
  type ReportEventPage,
  type ReportFilter,
  type ReportRange,
  type ReportSummary,
} from '@crewlark/core';
import { inSnapshot } from '../../db/query';
import { findEvents } from '../../db/reports/events';
import { findDayTotals, findMemberTotals } from '../../db/reports/totals';
import type { Runtime } from '../../runtime';
import type { Caller } from '../accounts/identify';
import { resolveReportScope } from './scope';

const PAGE_SIZE = 100;

export async function readReportSummary(
  runtime: Runtime,
  caller: Caller,
  range: ReportRange,
): Promise<ReportSummary> {
  const scope = await resolveReportScope(runtime, caller, range);
  const days = listRangeDays(range);
  const dayStarts = days.map((day) => dayStart(day, scope.timezone));
  return inSnapshot(runtime.pool, async (db) => ({
    cursor: caller.cursor,
    days: await findDayTotals(db, scope, { days, dayStarts }),
    members: await findMemberTotals(db, scope),
  }));
}

export async function readReportEvents(
  runtime: Runtime,
  caller: Caller,
  { page, kind, memberId, ...range }: ReportFilter & { page: number },
): Promise<ReportEventPage> {
  const scope = await resolveReportScope(runtime, caller, range);
  const events = await findEvents(runtime.pool, scope, {
    kind,
    memberId,
    offset: page * PAGE_SIZE,
    limit: PAGE_SIZE + 1,
  });
  return {
    cursor: caller.cursor,
    events: events.slice(0, PAGE_SIZE),
    nextPage: events.length > PAGE_SIZE ? page + 1 : null,
  };
}
