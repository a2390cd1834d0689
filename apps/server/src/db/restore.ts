import type { Instant } from '@crewlark/core';
import type pg from 'pg';
import sql from 'sql-template-tag';
import { inTransaction } from './query';

/**
 * Prepares a restored database for devices that synced after its backup was taken. Every existing
 * cursor gets a reset. Credentials are revoked, since the backup lacks their later revocation or use.
 */
export const invalidateRestoredState = (pool: pg.Pool, now: Instant): Promise<void> =>
  inTransaction(pool, async (db) => {
    await db.query(
      sql`UPDATE workspace_clock SET stamp = greatest(${now}, stamp + interval '1 microsecond')`,
    );
    await db.query(
      sql`UPDATE member SET reset_before = clock.stamp
          FROM workspace_clock clock WHERE clock.workspace_id = member.workspace_id`,
    );
    await db.query('DELETE FROM sign_in');
    await db.query('DELETE FROM sign_in_code');
    await db.query('DELETE FROM invite WHERE used_by IS NULL');
  });
