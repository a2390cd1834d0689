import { type Entity, entityNames, type Role, type Window } from '@crewlark/core';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { type Db, query, queryAfresh, queryOne } from '../query';
import { isoText, tables } from '../tables';
import { canLeaveView, privateEntities, sees, selectVisibleFields, type Viewer } from './views';
import { followsTasks, type HeldTasks, inWindow } from './window';

/** What a pull reads, in this order. */
export const sources = ['tombstone', ...entityNames] as const;
export type Source = (typeof sources)[number];

export interface PullHead {
  cursor: string;
  role: Role;
  /** What changed since the cursor cannot be told, so the device needs a fresh copy. */
  stale: boolean;
  /** For each of `sources`, whether it has anything since the cursor. */
  touched: boolean[];
}

/** Undefined unless the viewer is still an active member. */
export async function readHead(
  db: Db,
  viewer: Viewer,
  since: string,
): Promise<PullHead | undefined> {
  const { workspaceId, memberId } = viewer;
  const touched = sources.map((source) => {
    const table = source === 'tombstone' ? raw(source) : tables[source].name;
    const own = privateEntities.includes(source as Entity) ? sql`AND t.member_id = m.id` : empty;
    return sql`coalesce((SELECT max(t.stamp) FROM ${table} t
                         WHERE t.workspace_id = m.workspace_id ${own}) > since, false)`;
  });
  const [head] = await query<PullHead>(
    db,
    sql`SELECT ${isoText('clock.stamp', 'US')} AS cursor, m.role, ARRAY[${join(touched)}] AS touched,
               since NOT BETWEEN m.reset_before AND clock.stamp AS stale
        FROM member m JOIN workspace_clock clock USING (workspace_id), CAST(${since} AS timestamptz) since
        WHERE m.workspace_id = ${workspaceId} AND m.id = ${memberId} AND m.active`,
  );
  return head;
}

/** Where a slice ended: its last row's sort key and id. */
export type Position = [key: string, id: string];

export interface Range {
  after?: Position;
  limit: number;
  /** A slice ends with the row at which its JSON reaches this size. */
  maxBytes: number;
}

export interface Slice {
  count: number;
  byteCount: number;
  /** The rows as JSON objects with commas between, which are sent on without being parsed. */
  json: string | null;
  /** Rows that changed, and that the viewer may not see. */
  hidden: string[] | null;
  last: Position | null;
}

interface Selection {
  where: Sql;
  /** The column that orders the rows, ahead of their ids. */
  key: 't.id' | 't.task_id' | 't.stamp';
  visible?: Sql;
}

function selectSlice(viewer: Viewer, entity: Entity, selection: Selection & Range): Sql {
  const { where, visible = sql`true`, after, limit, maxBytes } = selection;
  const key = raw(selection.key);
  const keyText = selection.key === 't.stamp' ? isoText('sort_key', 'US') : sql`sort_key::text`;
  // OFFSET 0 prevents inlining, which would serialise a row once for each use of `json`.
  const serializedRows = sql`
    SELECT t.id, ${key} AS sort_key, CASE WHEN ${visible} THEN row_to_json(r)::text ELSE '' END AS json
    FROM (SELECT * FROM ${tables[entity].name} t
          WHERE t.workspace_id = ${viewer.workspaceId} AND ${where}
            ${after ? sql`AND (${key}, t.id) > (${after[0]}, ${after[1]})` : empty}
          ORDER BY ${key}, t.id LIMIT ${limit}) t,
         LATERAL (SELECT ${selectVisibleFields(viewer, entity)}) r
    OFFSET 0`;
  return sql`
    SELECT count(*)::integer, coalesce(max(end_offset), 0)::integer AS "byteCount",
           string_agg(json, ',') FILTER (WHERE json <> '') AS json,
           json_agg(id) FILTER (WHERE json = '') AS hidden,
           max(ARRAY[${keyText}, id::text])
             FILTER (WHERE row_number = ${limit} OR end_offset >= ${maxBytes}) AS last
    FROM (SELECT *, row_number() OVER running, sum(octet_length(json)) OVER running AS end_offset
          FROM (${serializedRows}) t WINDOW running AS (ROWS UNBOUNDED PRECEDING)) t
    WHERE end_offset - octet_length(json) < ${maxBytes}`;
}

/** The rows of one entity that were written after `since`. */
export function readChanged(
  db: Db,
  viewer: Viewer,
  { entity, since, ...range }: Range & { entity: Entity; since: string },
): Promise<Slice> {
  const changed = sql`t.stamp > ${since}`;
  const selection = canLeaveView(entity)
    ? { where: changed, visible: sees(viewer, entity) }
    : { where: sql`${changed} AND ${sees(viewer, entity)}` };
  return queryOne<Slice>(
    db,
    selectSlice(viewer, entity, { ...selection, ...range, key: 't.stamp' }),
  );
}

function ofHeldTasks(entity: Entity, held: HeldTasks, { after, limit }: Range): Selection {
  const ahead = after ? held.ids.filter((id) => id >= after[0]) : held.ids;
  return entity === 'task'
    ? { key: 't.id', where: sql`t.id = ANY(${ahead.slice(0, limit + 1)})` }
    : { key: 't.task_id', where: sql`t.task_id = ANY(${ahead})` };
}

/** The rows of one entity that belong in a fresh copy. */
export async function readHeld(
  db: Db,
  viewer: Viewer,
  { entity, window, held, ...range }: Range & { entity: Entity; window: Window; held: HeldTasks },
): Promise<Slice> {
  const selection: Selection = followsTasks(entity)
    ? ofHeldTasks(entity, held, range)
    : { key: 't.id', where: sql`${inWindow(entity, window, held)} AND ${sees(viewer, entity)}` };
  const [slice] = await queryAfresh<Slice>(
    db,
    selectSlice(viewer, entity, { ...selection, ...range }),
  );
  return slice as Slice;
}

export interface Tombstone {
  entity: Entity;
  id: string;
  stamp: string;
}

export const readTombstones = (
  db: Db,
  viewer: Viewer,
  { since, after, limit }: Range & { since: string },
): Promise<Tombstone[]> =>
  query<Tombstone>(
    db,
    sql`SELECT entity, id, ${isoText('t.stamp', 'US')} AS stamp FROM tombstone t
        WHERE workspace_id = ${viewer.workspaceId} AND t.stamp > ${since}
          ${after ? sql`AND (t.stamp, id) > (${after[0]}, ${after[1]})` : empty}
        ORDER BY t.stamp, id LIMIT ${limit}`,
  );
