import type { Instant } from '@crewlark/core';
import sql from 'sql-template-tag';
import { type Db, query } from '../query';
import { isoText } from '../tables';

export async function createClock(db: Db, workspaceId: string, now: Instant): Promise<void> {
  await query(db, sql`INSERT INTO workspace_clock VALUES (${workspaceId}, ${now})`);
}

/**
 * Locks the workspace until the transaction ends, and gives the stamp for what it writes.
 * Undefined if there is no such workspace.
 */
export async function advanceClock(
  db: Db,
  workspaceId: string,
  now: Instant,
): Promise<string | undefined> {
  const [clock] = await query<{ stamp: string }>(
    db,
    sql`UPDATE workspace_clock SET stamp = greatest(${now}, stamp + interval '1 microsecond')
        WHERE workspace_id = ${workspaceId}
        RETURNING ${isoText('stamp', 'US')} AS stamp`,
  );
  return clock?.stamp;
}

/** Takes every row of the workspace with it. */
export async function deleteClock(db: Db, workspaceId: string): Promise<void> {
  await query(db, sql`DELETE FROM workspace_clock WHERE workspace_id = ${workspaceId}`);
}
