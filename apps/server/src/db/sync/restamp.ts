import sql, { join, raw } from 'sql-template-tag';
import { query } from '../query';
import { tables } from '../tables';
import type { Lock } from './save';
import { taskBelongings } from './views';

export interface Families {
  /** Tasks to send again with their subtasks. */
  roots: string[];
  /** Their parents, present and former. */
  parents: string[];
  /** Requests that they have left. */
  formerRequests: string[];
  /** Requests to send again with all their tasks. */
  reopenedRequests: string[];
}

/** Makes the next pull bring these families to those who see them, and take them from the rest. */
export async function restampFamilies(
  { db, workspaceId, stamp }: Lock,
  families: Families,
): Promise<void> {
  const { roots, parents, formerRequests, reopenedRequests } = families;
  const stale = sql`workspace_id = ${workspaceId} AND stamp <> ${stamp}`;
  const ofTask = sql`SELECT id, request_id FROM task WHERE workspace_id = ${workspaceId}`;
  const belongings = taskBelongings.map(
    (entity) => sql`${raw(`restamped_${entity}`)} AS (
      UPDATE ${tables[entity].name} SET stamp = ${stamp}
      WHERE ${stale} AND task_id = ANY(ARRAY(SELECT id FROM family)))`,
  );
  await query(
    db,
    sql`WITH family AS (
          ${ofTask} AND id = ANY(${[...roots, ...parents]})
          UNION ${ofTask} AND parent_task_id = ANY(${roots})
          UNION ${ofTask} AND request_id = ANY(${reopenedRequests})
        ), ${join(belongings)}, restamped_request AS (
          UPDATE client_request SET stamp = ${stamp}
          WHERE ${stale} AND id = ANY(ARRAY(SELECT request_id FROM family) || ${formerRequests}::uuid[])
        )
        UPDATE task SET stamp = ${stamp} WHERE ${stale} AND id = ANY(ARRAY(SELECT id FROM family))`,
  );
}

/** Makes these members' devices replace their copies. */
export async function resetViews(
  { db, workspaceId, stamp }: Lock,
  { memberIds, allEmployees }: { memberIds: string[]; allEmployees: boolean },
): Promise<void> {
  await query(
    db,
    sql`UPDATE member SET reset_before = ${stamp}
        WHERE workspace_id = ${workspaceId}
          AND (id = ANY(${memberIds}) OR (${allEmployees} AND role = 'employee'))`,
  );
}
