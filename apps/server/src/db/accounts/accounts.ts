import type { Instant, Membership } from '@crewlark/core';
import sql from 'sql-template-tag';
import { type Db, query, queryOne } from '../query';

/** The id of the account at this address, which is made if there is none. */
export async function ensureAccount(db: Db, address: string, now: Instant): Promise<string> {
  const { id } = await queryOne<{ id: string }>(
    db,
    sql`INSERT INTO account (address, created_at) VALUES (${address}, ${now})
        ON CONFLICT (address) DO UPDATE SET address = excluded.address RETURNING id`,
  );
  return id;
}

export async function findAddress(db: Db, userId: string): Promise<string | undefined> {
  const [account] = await query<{ address: string }>(
    db,
    sql`SELECT address FROM account WHERE id = ${userId}`,
  );
  return account?.address;
}

/** In the order that they were joined, deactivated ones too. */
export const findMemberships = (
  db: Db,
  userId: string,
): Promise<(Membership & { active: boolean })[]> =>
  query(
    db,
    sql`SELECT workspace_id AS "workspaceId", w.name AS "workspaceName", m.id AS "memberId",
               m.display_name AS "displayName", m.role, m.active
        FROM member m JOIN workspace w USING (workspace_id)
        WHERE m.user_id = ${userId} ORDER BY m.created_at`,
  );

/** Keeps the account from joining or founding a workspace until the transaction ends. */
export async function lockAccount(db: Db, userId: string): Promise<void> {
  await query(db, sql`SELECT FROM account WHERE id = ${userId} FOR UPDATE`);
}

export async function removeAccount(db: Db, userId: string): Promise<void> {
  await query(db, sql`DELETE FROM account WHERE id = ${userId}`);
}

export async function findInvite(
  db: Db,
  code: string,
): Promise<{ id: string; workspaceId: string } | undefined> {
  const [invite] = await query<{ id: string; workspaceId: string }>(
    db,
    sql`SELECT id, workspace_id AS "workspaceId" FROM invite WHERE code = ${code}`,
  );
  return invite;
}
