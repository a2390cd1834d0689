import { type Entity, entityNames, groupBy, type Write } from '@crewlark/core';
import memoize from 'lodash/memoize.js';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { type Db, query } from '../query';
import { foldedColumns } from '../records/foldedColumns';
import { tables } from '../tables';
import type { Receipt } from './load';

/** A workspace that the transaction has locked, and the stamp that its writes carry. */
export interface Lock {
  db: Db;
  workspaceId: string;
  stamp: string;
}

/** The parts of an entity's upsert that are the same for every write. */
const getUpsertParts = memoize((entity: Entity) => {
  const columnNames = [
    'stamp',
    'edit_times',
    ...tables[entity].columns.map(([, column]) => column),
    ...foldedColumns(entity).map(([column]) => column),
  ];
  return {
    columnList: raw(columnNames.map((column) => `"${column}"`).join()),
    assignments: raw(columnNames.map((column) => `"${column}" = excluded."${column}"`).join()),
    emptyRecord: Object.fromEntries(columnNames.map((column) => [column, null])),
  };
});

function buildUpsert({ stamp }: Lock, entity: Entity, writes: Write[]): Sql {
  const { name, columns } = tables[entity];
  const { columnList, assignments, emptyRecord } = getUpsertParts(entity);
  const folded = foldedColumns(entity);
  const records = writes.map(({ row, editTimes }) => {
    const record: Record<string, unknown> = { ...emptyRecord, stamp, edit_times: editTimes };
    for (const [field, column] of columns) record[column] = row?.[field as keyof typeof row];
    for (const [column, fill] of folded) record[column] = row && fill(row);
    return record;
  });
  return sql`INSERT INTO ${name} (${columnList})
             SELECT ${columnList}
             FROM json_populate_recordset(NULL::${name}, ${JSON.stringify(records)})
             ON CONFLICT (workspace_id, id) DO UPDATE SET ${assignments}`;
}

function removal({ workspaceId, stamp }: Lock, entity: Entity, writes: Write[]): Sql[] {
  const ids = writes.map(({ id }) => id);
  return [
    sql`DELETE FROM ${tables[entity].name} WHERE workspace_id = ${workspaceId} AND id = ANY(${ids})`,
    sql`INSERT INTO tombstone (workspace_id, id, entity, stamp)
        SELECT ${workspaceId}, unnest(${ids}::uuid[]), ${entity}, ${stamp}
        ON CONFLICT (workspace_id, id, entity) DO UPDATE SET stamp = excluded.stamp`,
  ];
}

const insertReceipts = ({ workspaceId, stamp }: Lock, receipts: Receipt[]): Sql =>
  sql`INSERT INTO change_receipt (workspace_id, change_id, error, stamp)
      SELECT ${workspaceId}, "changeId", error, ${stamp}
      FROM json_to_recordset(${JSON.stringify(receipts)}) AS r("changeId" uuid, error jsonb)`;

/** Stores any number of writes in one statement, at whose end the foreign keys are checked. */
export async function saveWrites(lock: Lock, writes: Write[], receipts: Receipt[]): Promise<void> {
  const kept = groupBy(writes, ({ entity, row }) => (row ? entity : null));
  const removed = groupBy(writes, ({ entity, row }) => (row ? null : entity));
  const parts = receipts.length > 0 ? [insertReceipts(lock, receipts)] : [];
  for (const entity of entityNames) {
    const [upserts, removals] = [kept.get(entity), removed.get(entity)];
    if (upserts) parts.push(buildUpsert(lock, entity, upserts));
    if (removals) parts.push(...removal(lock, entity, removals));
  }
  if (parts.length === 0) return;
  const named = parts.map((part, index) => sql`${raw(`part_${index}`)} AS (${part})`);
  await query(lock.db, sql`WITH ${join(named)} SELECT 1`);
}
