import {
  type Day,
  type Instant,
  type ReportDay,
  type ReportMember,
  reportOutcomes,
} from '@crewlark/core';
import sql, { join, raw } from 'sql-template-tag';
import { type Db, queryAfresh } from '../query';
import { matchRange, type ReportScope, selectEvents } from './events';

const countColumns = join(
  reportOutcomes.map(
    (outcome) => sql`count(*) FILTER (WHERE outcome = ${outcome})::int AS "${raw(outcome)}"`,
  ),
);

/**
 * One row per day. `dayStarts` holds the first instant of each of `days`: core computes them,
 * because PostgreSQL lacks some zone names that devices report and reads others as fixed offsets.
 */
export const findDayTotals = (
  db: Db,
  scope: ReportScope,
  { days, dayStarts }: { days: Day[]; dayStarts: Instant[] },
): Promise<ReportDay[]> =>
  queryAfresh(
    db,
    sql`SELECT calendar.day, ${countColumns}
        FROM unnest(${days}::text[]) WITH ORDINALITY AS calendar(day, bucket)
        LEFT JOIN (${selectEvents(scope)}) event
          ON width_bucket(event.at, ${dayStarts}::timestamptz[]) = calendar.bucket
        GROUP BY calendar.day ORDER BY calendar.day`,
  );

/** One row per member with an event or a shift. A shift counts in full on the day it starts. */
export const findMemberTotals = (db: Db, scope: ReportScope): Promise<ReportMember[]> =>
  queryAfresh(
    db,
    sql`SELECT member_id AS "memberId", ${countColumns},
               (extract(epoch FROM sum(planned)) * 1000)::float8 AS "plannedMs"
        FROM (SELECT member_id, outcome, interval '0' AS planned FROM (${selectEvents(scope)}) event
              UNION ALL
              SELECT member_id, NULL, end_at - start_at FROM shift
              WHERE workspace_id = ${scope.workspaceId} AND status <> 'declined'
                AND ${matchRange(sql`start_at`, scope)}) entry
        GROUP BY member_id ORDER BY member_id`,
  );
