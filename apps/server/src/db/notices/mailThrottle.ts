import type { Instant } from '@crewlark/core';
import type pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { type Db, inTransaction, query } from '../query';

interface MemberKey {
  workspaceId: string;
  memberId: string;
}

const matchMember = ({ workspaceId, memberId }: MemberKey): Sql =>
  sql`workspace_id = ${workspaceId} AND member_id = ${memberId}`;

/** Runs `callback` in a transaction that locks `member`'s throttle row. Sync is not blocked. */
export async function withMailLock(
  pool: pg.Pool,
  member: MemberKey,
  callback: (db: Db) => Promise<void>,
): Promise<void> {
  await query(
    pool,
    sql`INSERT INTO mail_throttle (workspace_id, member_id)
        VALUES (${member.workspaceId}, ${member.memberId}) ON CONFLICT DO NOTHING`,
  );
  await inTransaction(pool, async (db) => {
    await query(db, sql`SELECT FROM mail_throttle WHERE ${matchMember(member)} FOR UPDATE`);
    await callback(db);
  });
}

/** Resets the backoff. A null `nextDigestAt` keeps the stored value. */
export async function recordMailSuccess(
  db: Db,
  member: MemberKey,
  nextDigestAt: Instant | null,
): Promise<void> {
  await query(
    db,
    sql`UPDATE mail_throttle
        SET failure_count = 0, next_digest_at = coalesce(${nextDigestAt}, next_digest_at)
        WHERE ${matchMember(member)}`,
  );
}

/** Backs off exponentially: consecutive failures delay the retry by 1, 2, 4 … at most 32 minutes. */
export async function recordMailFailure(db: Db, member: MemberKey, now: Instant): Promise<void> {
  await query(
    db,
    sql`UPDATE mail_throttle
        SET failure_count = failure_count + 1,
            retry_at = ${now}::timestamptz + 2 ^ least(failure_count, 5) * interval '1 minute'
        WHERE ${matchMember(member)}`,
  );
}
