import type { Instant } from '@crewlark/core';
import sql, { raw } from 'sql-template-tag';
import { type Db, queryAfresh } from './query';

/** A device that has not yet heard of a purged deletion gets a fresh copy instead. */
export async function purgeTombstones(db: Db, before: Instant): Promise<void> {
  await queryAfresh(
    db,
    sql`WITH purged AS (DELETE FROM tombstone WHERE stamp < ${before} RETURNING workspace_id, stamp)
        UPDATE member m SET reset_before = greatest(m.reset_before, newest.stamp)
        FROM (SELECT workspace_id, max(stamp) AS stamp FROM purged GROUP BY workspace_id) newest
        WHERE m.workspace_id = newest.workspace_id`,
  );
}

export async function purgeRows(
  db: Db,
  ages: { table: string; column: string; before: Instant }[],
): Promise<void> {
  for (const { table, column, before } of ages) {
    await queryAfresh(db, sql`DELETE FROM ${raw(table)} WHERE ${raw(column)} < ${before}`);
  }
}
