import type { Instant, PointsEntry, Shift, Task } from '@crewlark/core';
import sql, { type Sql } from 'sql-template-tag';
import { type Db, queryAfresh } from '../query';
import { isoText } from '../tables';
import { matchRange, type ReportScope } from './events';

export interface MemberColumns {
  /** Null for an unassigned task. */
  memberId: string | null;
  /** Null for an unassigned task and for a deleted account. */
  memberName: string | null;
}

export type TaskExportRow = MemberColumns &
  Pick<Task, 'title' | 'status' | 'deadline' | 'finishedAt' | 'onTime' | 'postponeCount'> & {
    /** `finishedAt`, or `deadline` for an unfinished task. */
    reportedAt: Instant;
    groupName: string | null;
    clientName: string | null;
    rejectionCount: number;
  };

export type ShiftExportRow = MemberColumns &
  Pick<Shift, 'startAt' | 'endAt' | 'status' | 'note'> & { groupName: string | null };

export type PointsExportRow = MemberColumns &
  Pick<PointsEntry, 'createdAt' | 'amount' | 'kind' | 'reason'>;

const memberColumns = sql`
  member.id AS "memberId",
  CASE WHEN member.user_id IS NOT NULL THEN member.display_name END AS "memberName"`;

/** Joins `table` by primary key to the row aliased `t`. */
const joinById = (table: Sql, id: Sql): Sql =>
  sql`LEFT JOIN ${table} ON ${table}.workspace_id = t.workspace_id AND ${table}.id = ${id}`;

/** The done and open tasks whose `reportedAt` is in range. */
export const findTaskExportRows = (db: Db, scope: ReportScope): Promise<TaskExportRow[]> =>
  queryAfresh(
    db,
    sql`SELECT t.title, t.status, t.on_time AS "onTime", t.postpone_count AS "postponeCount",
               ${isoText('t.deadline')} AS deadline, ${isoText('t.finished_at')} AS "finishedAt",
               ${isoText('coalesce(t.finished_at, t.deadline)')} AS "reportedAt",
               ${memberColumns}, "group".name AS "groupName",
               client_request.client_name AS "clientName",
               CASE WHEN t.rejected_at IS NULL THEN 0 ELSE
                 (SELECT count(*) FILTER (WHERE final_decision = 'rejected')::int FROM verification
                  WHERE workspace_id = t.workspace_id AND task_id = t.id)
               END AS "rejectionCount"
        FROM task t
        ${joinById(sql`member`, sql`coalesce(t.finished_by, t.assignee_id)`)}
        ${joinById(sql`"group"`, sql`t.group_id`)}
        ${joinById(sql`client_request`, sql`t.request_id`)}
        WHERE t.workspace_id = ${scope.workspaceId} AND NOT t.personal
          AND ((t.status = 'done' AND ${matchRange(sql`t.finished_at`, scope)})
            OR (t.closed_at IS NULL AND ${matchRange(sql`coalesce(t.finished_at, t.deadline)`, scope)}))
        ORDER BY coalesce(t.finished_at, t.deadline), t.id`,
  );

export const findShiftExportRows = (db: Db, scope: ReportScope): Promise<ShiftExportRow[]> =>
  queryAfresh(
    db,
    sql`SELECT ${isoText('t.start_at')} AS "startAt", ${isoText('t.end_at')} AS "endAt",
               t.status, t.note, ${memberColumns}, "group".name AS "groupName"
        FROM shift t
        ${joinById(sql`member`, sql`t.member_id`)}
        ${joinById(sql`"group"`, sql`t.group_id`)}
        WHERE t.workspace_id = ${scope.workspaceId} AND t.status <> 'declined'
          AND ${matchRange(sql`t.start_at`, scope)}
        ORDER BY t.start_at, member.display_name, t.id`,
  );

export const findPointsExportRows = (db: Db, scope: ReportScope): Promise<PointsExportRow[]> =>
  queryAfresh(
    db,
    sql`SELECT ${isoText('t.created_at')} AS "createdAt", t.amount, t.kind, t.reason, ${memberColumns}
        FROM points_entry t
        ${joinById(sql`member`, sql`t.member_id`)}
        WHERE t.workspace_id = ${scope.workspaceId} AND ${matchRange(sql`t.created_at`, scope)}
        ORDER BY t.created_at, t.id`,
  );
