import type { PointsEntry, StatementQuery } from '@crewlark/core';
import sql from 'sql-template-tag';
import { type Db, query } from './query';
import { sees, type Viewer } from './sync/views';
import { tables } from './tables';

/** Returns the entries of `memberId` in `month` that are visible to `viewer`, newest first. */
export const findPointsEntries = (
  db: Db,
  viewer: Viewer,
  { memberId, month }: StatementQuery,
): Promise<PointsEntry[]> =>
  query(
    db,
    sql`SELECT ${tables.pointsEntry.fields} FROM points_entry t
        WHERE workspace_id = ${viewer.workspaceId} AND member_id = ${memberId} AND month = ${month}
          AND ${sees(viewer, 'pointsEntry')}
        ORDER BY created_at DESC`,
  );
