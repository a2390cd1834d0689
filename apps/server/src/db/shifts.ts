import type { Instant } from '@crewlark/core';
import sql from 'sql-template-tag';
import { type Db, query } from './query';

export const findEndedShifts = (
  db: Db,
  now: Instant,
): Promise<{ workspaceId: string; ids: string[] }[]> =>
  query(
    db,
    sql`SELECT workspace_id AS "workspaceId", array_agg(id) AS ids FROM shift
        WHERE status <> 'done' AND status <> 'declined' AND end_at <= ${now} GROUP BY workspace_id`,
  );
