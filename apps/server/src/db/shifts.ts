import type { Day, DayOff, Entity, Instant, Row, Shift, Span } from '@crewlark/core';
import sql, { type Sql } from 'sql-template-tag';
import { type Db, query } from './query';
import { sees, type Viewer } from './sync/views';
import { tables } from './tables';

export const findEndedShifts = (
  db: Db,
  now: Instant,
): Promise<{ workspaceId: string; ids: string[] }[]> =>
  query(
    db,
    sql`SELECT workspace_id AS "workspaceId", array_agg(id) AS ids FROM shift
        WHERE status <> 'done' AND status <> 'declined' AND end_at <= ${now} GROUP BY workspace_id`,
  );

// As JSON, since pg would turn a day into an instant.
async function findSeen<E extends Entity>(
  db: Db,
  viewer: Viewer,
  entity: E,
  condition: Sql,
): Promise<Row<E>[]> {
  const { name, fields } = tables[entity];
  const found = await query<{ row: Row<E> }>(
    db,
    sql`SELECT (SELECT row_to_json(r) FROM (SELECT ${fields}) r) AS row FROM ${name} t
        WHERE workspace_id = ${viewer.workspaceId} AND ${sees(viewer, entity)} AND ${condition}`,
  );
  return found.map(({ row }) => row);
}

export const findShiftsStartingIn = (db: Db, viewer: Viewer, span: Span): Promise<Shift[]> =>
  findSeen(db, viewer, 'shift', sql`start_at >= ${span.startAt} AND start_at < ${span.endAt}`);

export const findDaysOffInWeek = (db: Db, viewer: Viewer, first: Day): Promise<DayOff[]> =>
  findSeen(db, viewer, 'dayOff', sql`end_day >= ${first} AND start_day < ${first}::date + 7`);
