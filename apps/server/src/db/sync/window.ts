import type { Entity, Window } from '@crewlark/core';
import sql, { type Sql } from 'sql-template-tag';
import { type Db, queryAfresh } from '../query';
import { sees, taskBelongings, type Viewer } from './views';

// The SQL twin of core's `agedOut`, by which a device prunes its copy.

const isRecent = ({ closedSince }: Window): Sql =>
  sql`(closed_at IS NULL OR closed_at >= ${closedSince})`;

/** Tasks that closed long ago, but that a recent parent or an open request still counts. */
function oldTasksStillCounted({ workspaceId }: Viewer, window: Window): Sql {
  const old = sql`old.workspace_id = ${workspaceId} AND old.closed_at < ${window.closedSince}`;
  // OFFSET 0 keeps each a look-up from the recent side, however many old tasks there are.
  return sql`
    SELECT old.* FROM (SELECT id FROM task WHERE workspace_id = ${workspaceId} AND ${isRecent(window)}) parent,
      LATERAL (SELECT * FROM task old WHERE ${old} AND old.parent_task_id = parent.id OFFSET 0) old
    WHERE EXISTS (SELECT FROM task old WHERE ${old})
    UNION ALL
    SELECT old.* FROM (SELECT id FROM client_request WHERE workspace_id = ${workspaceId} AND closed_at IS NULL) request,
      LATERAL (SELECT * FROM task old WHERE ${old} AND old.request_id = request.id OFFSET 0) old`;
}

/** The tasks that a device holds, in order of id, and the requests that they belong to. */
export interface HeldTasks {
  ids: string[];
  requestIds: string[];
}

export async function heldTasks(db: Db, viewer: Viewer, window: Window): Promise<HeldTasks> {
  const [held] = await queryAfresh<{ ids: string[] | null; requestIds: string[] | null }>(
    db,
    sql`SELECT json_agg(DISTINCT id) AS ids,
               json_agg(DISTINCT request_id) FILTER (WHERE request_id IS NOT NULL) AS "requestIds"
        FROM (SELECT * FROM task WHERE workspace_id = ${viewer.workspaceId} AND ${isRecent(window)}
              UNION ALL ${oldTasksStillCounted(viewer, window)}) t
        WHERE ${sees(viewer, 'task')}`,
  );
  return { ids: held?.ids?.sort() ?? [], requestIds: held?.requestIds ?? [] };
}

export const followsTasks = (entity: Entity): boolean =>
  entity === 'task' || taskBelongings.includes(entity);

/** A condition on the row aliased `t`, for an entity that does not simply follow its task. */
export function inWindow(entity: Entity, window: Window, held: HeldTasks): Sql {
  const { closedSince, rotaSince } = window;
  switch (entity) {
    case 'clientRequest':
      return sql`(${isRecent(window)} OR t.id = ANY(${held.requestIds}))`;
    case 'notice':
    case 'voiceCommand':
      return sql`t.created_at >= ${closedSince}`;
    case 'invite':
      return sql`t.expires_at >= ${closedSince}`;
    case 'shift':
      return sql`t.start_at >= ${rotaSince}`;
    case 'dayOff':
      return sql`t.end_day >= ${rotaSince.slice(0, 10)}`;
    case 'pointsEntry':
      return sql`t.created_at >= ${rotaSince}`;
    default:
      return sql`true`;
  }
}
