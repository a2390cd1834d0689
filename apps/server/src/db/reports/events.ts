import {
  doneOutcomes,
  type Instant,
  type ReportEvent,
  type ReportFilter,
  type Span,
  taskOutcomes,
} from '@crewlark/core';
import sql, { empty, type Sql } from 'sql-template-tag';
import { type Db, queryAfresh } from '../query';
import { isoText } from '../tables';

/** `startAt` is inclusive and `endAt` exclusive. */
export interface ReportScope extends Span {
  workspaceId: string;
  now: Instant;
}

export const matchRange = (column: Sql, { startAt, endAt }: Span): Sql =>
  sql`${column} >= ${startAt} AND ${column} < ${endAt}`;

/**
 * The source of every task figure and list, so that they always agree. Each branch reads an index:
 * done tasks and rejections by time, and open tasks by `closed_at IS NULL`.
 */
export const selectEvents = (scope: ReportScope): Sql => sql`
  SELECT id, id AS task_id, finished_at AS at, finished_by AS member_id, NULL AS comment,
         CASE on_time WHEN true THEN 'onTime' WHEN false THEN 'late' ELSE 'noDeadline' END AS outcome
  FROM task
  WHERE workspace_id = ${scope.workspaceId} AND status = 'done' AND NOT personal
    AND ${matchRange(sql`finished_at`, scope)}
  UNION ALL
  SELECT id, id, deadline, assignee_id, NULL, 'overdue'
  FROM task
  WHERE workspace_id = ${scope.workspaceId} AND closed_at IS NULL AND status <> 'review'
    AND NOT personal AND deadline < ${scope.now} AND ${matchRange(sql`deadline`, scope)}
  UNION ALL
  SELECT id, task_id, decided_at, submitted_by, comment, 'rejected'
  FROM verification
  WHERE workspace_id = ${scope.workspaceId} AND final_decision = 'rejected'
    AND ${matchRange(sql`decided_at`, scope)}`;

function filterByKind(kind: ReportFilter['kind']): Sql {
  if (!kind) return sql`outcome = ANY(${taskOutcomes})`;
  return kind === 'done' ? sql`outcome = ANY(${doneOutcomes})` : sql`outcome = ${kind}`;
}

function filterByMember(memberId: ReportFilter['memberId']): Sql {
  if (!memberId) return empty;
  return memberId === 'unassigned' ? sql`AND member_id IS NULL` : sql`AND member_id = ${memberId}`;
}

interface EventQuery extends Pick<ReportFilter, 'kind' | 'memberId'> {
  offset: number;
  limit: number;
}

/** Latest first. */
export const findEvents = (
  db: Db,
  scope: ReportScope,
  { kind, memberId, offset, limit }: EventQuery,
): Promise<ReportEvent[]> =>
  queryAfresh(
    db,
    sql`SELECT page.id, page.task_id AS "taskId", page.outcome, ${isoText('page.at')} AS at,
               page.member_id AS "memberId", page.comment, task.title,
               ${isoText('task.deadline')} AS deadline
        FROM (SELECT * FROM (${selectEvents(scope)}) event
              WHERE ${filterByKind(kind)} ${filterByMember(memberId)}
              ORDER BY at DESC, id LIMIT ${limit} OFFSET ${offset}) page
        JOIN task ON task.workspace_id = ${scope.workspaceId} AND task.id = page.task_id
        ORDER BY page.at DESC, page.id`,
  );
