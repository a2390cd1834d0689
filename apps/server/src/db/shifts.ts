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

async function findVisibleRows<E extends Entity>(
  db: Db,
  viewer: Viewer,
  entity: E,
  condition: Sql,
): Promise<Row<E>[]> {
  const { name, json } = tables[entity];
  const found = await query<{ row: Row<E> }>(
    db,
    sql`SELECT ${json} AS row FROM ${name} t
        WHERE workspace_id = ${viewer.workspaceId} AND ${sees(viewer, entity)} AND ${condition}`,
  );
  return found.map(({ row }) => row);
}

export const findShiftsStartingIn = (db: Db, viewer: Viewer, span: Span): Promise<Shift[]> =>
  findVisibleRows(
    db,
    viewer,
    'shift',
    sql`start_at >= ${span.startAt} AND start_at < ${span.endAt}`,
  );

export const findDaysOffInWeek = (db: Db, viewer: Viewer, first: Day): Promise<DayOff[]> =>
  findVisibleRows(
    db,
    viewer,
    'dayOff',
    sql`end_day >= ${first} AND start_day < ${first}::date + 7`,
  );
