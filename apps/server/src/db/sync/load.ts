import {
  type EditTimes,
  type Entity,
  entityNames,
  type RefusalError,
  type Row,
  type Scope,
  scopeNames,
  scopes,
} from '@crewlark/core';
import sql, { join, type Sql } from 'sql-template-tag';
import { type Db, query, queryOne } from '../query';
import { tables } from '../tables';

const everyRow = (): Sql => sql`true`;

/** For each of core's scopes, a condition that holds for at least the rows under the given keys. */
const scopeConditions: Record<Scope, (keys: string[]) => Sql> = {
  members: everyRow,
  groups: everyRow,
  bonusRules: everyRow,
  subtasks: (ids) => sql`parent_task_id = ANY(${ids})`,
  requestTasks: (ids) => sql`request_id = ANY(${ids})`,
  openRequestTasks: (ids) => sql`request_id = ANY(${ids}) AND closed_at IS NULL`,
  groupTasks: (ids) => sql`group_id = ANY(${ids})`,
  openMemberTasks: (ids) => sql`assignee_id = ANY(${ids}) AND closed_at IS NULL`,
  checklist: (ids) => sql`task_id = ANY(${ids})`,
  activity: (ids) => sql`task_id = ANY(${ids})`,
  verifications: (ids) => sql`task_id = ANY(${ids})`,
  photos: (ids) => sql`task_id = ANY(${ids})`,
  photosByDigest: (digests) => sql`digest = ANY(${digests})`,
  shiftsByUtcDay(days) {
    const sorted = days.toSorted();
    return sql`start_at BETWEEN ${`${sorted[0]} 00:00Z`} AND ${`${sorted.at(-1)} 24:00Z`}`;
  },
  unfinishedShifts: () => sql`status <> 'done'`,
  groupShifts: (ids) => sql`group_id = ANY(${ids})`,
  memberDaysOff: (ids) => sql`member_id = ANY(${ids})`,
  taskNotices: (ids) => sql`task_id = ANY(${ids})`,
  requestNotices: (ids) => sql`request_id = ANY(${ids})`,
  shiftNotices: (ids) => sql`shift_id = ANY(${ids})`,
  memberNotices: (ids) => sql`member_id = ANY(${ids})`,
  memberVoiceCommands: (ids) => sql`member_id = ANY(${ids})`,
};

/** Rows by id, and scopes by key. */
export type RowKeys = Partial<Record<Entity | Scope, Set<string>>>;

export interface StoredRow {
  entity: Entity;
  row: Row;
  editTimes: EditTimes;
}

/** Loads the rows under `keys` in one statement, as one JSON value, which is cheaper to parse. */
export async function loadRows(db: Db, workspaceId: string, keys: RowKeys): Promise<StoredRow[]> {
  const selectRows = (entity: Entity, condition: Sql): Sql =>
    sql`SELECT ${entity}::text AS entity, edit_times AS "editTimes", ${tables[entity].json} AS row
        FROM ${tables[entity].name} t WHERE workspace_id = ${workspaceId} AND ${condition}`;

  const byId = entityNames.flatMap((entity) =>
    keys[entity] ? selectRows(entity, sql`id = ANY(${[...keys[entity]]})`) : [],
  );
  const byScope = scopeNames.flatMap((scope) =>
    keys[scope] ? selectRows(scopes[scope].entity, scopeConditions[scope]([...keys[scope]])) : [],
  );
  const { rows } = await queryOne<{ rows: StoredRow[] }>(
    db,
    sql`SELECT coalesce(json_agg(stored), '[]') AS rows
        FROM (${join([...byId, ...byScope], ' UNION ALL ')}) stored`,
  );
  return rows;
}

export interface Receipt {
  changeId: string;
  error: RefusalError | null;
}

export const loadReceipts = (
  db: Db,
  workspaceId: string,
  changeIds: string[],
): Promise<Receipt[]> =>
  query<Receipt>(
    db,
    sql`SELECT change_id AS "changeId", error FROM change_receipt
        WHERE workspace_id = ${workspaceId} AND change_id = ANY(${changeIds})`,
  );
