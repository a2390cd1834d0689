import type { Instant, Role } from '@crewlark/core';
import sql from 'sql-template-tag';
import { type Db, query, queryOne } from '../query';
import { isoText } from '../tables';

export async function insertSignIn(db: Db, userId: string, now: Instant): Promise<string> {
  const { id } = await queryOne<{ id: string }>(
    db,
    sql`INSERT INTO sign_in (user_id, refreshed_at) VALUES (${userId}, ${now}) RETURNING id`,
  );
  return id;
}

/** An active membership, with where its workspace's clock stands. */
export interface Seat {
  workspaceId: string;
  memberId: string;
  role: Role;
  cursor: string;
}

export async function findSignIn(
  db: Db,
  id: string,
): Promise<{ userId: string; seats: Seat[] } | undefined> {
  const rows = await query<Seat & { userId: string }>(
    db,
    sql`SELECT s.user_id AS "userId", m.workspace_id AS "workspaceId", m.id AS "memberId", m.role,
               (SELECT ${isoText('c.stamp', 'US')} FROM workspace_clock c
                WHERE c.workspace_id = m.workspace_id) AS cursor
        FROM sign_in s LEFT JOIN member m ON m.user_id = s.user_id AND m.active
        WHERE s.id = ${id}`,
  );
  return rows[0] && { userId: rows[0].userId, seats: rows.filter((row) => row.memberId) };
}

export interface RefreshToken {
  signInId: string;
  generation: number;
}

export async function insertRefreshToken(
  db: Db,
  token: RefreshToken & { hash: string },
  now: Instant,
): Promise<void> {
  await query(
    db,
    sql`INSERT INTO refresh_token (hash, sign_in_id, generation, created_at)
        VALUES (${token.hash}, ${token.signInId}, ${token.generation}, ${now})`,
  );
}

/** Records that a token was used. `superseded` says that a later one had been used before. */
export async function useRefreshToken(
  db: Db,
  hash: string,
  { now, issuedSince }: { now: Instant; issuedSince: Instant },
): Promise<(RefreshToken & { superseded: boolean }) | undefined> {
  const [token] = await query<RefreshToken & { superseded: boolean }>(
    db,
    sql`UPDATE sign_in s SET generation = greatest(s.generation, t.generation), refreshed_at = ${now}
        FROM refresh_token t
        WHERE t.hash = ${hash} AND t.created_at >= ${issuedSince} AND s.id = t.sign_in_id
        RETURNING s.id AS "signInId", t.generation, t.generation < s.generation AS superseded`,
  );
  return token;
}

export async function deleteSignIn(db: Db, id: string): Promise<void> {
  await query(db, sql`DELETE FROM sign_in WHERE id = ${id}`);
}

export async function deleteSignInsOf(db: Db, userId: string): Promise<void> {
  await query(db, sql`DELETE FROM sign_in WHERE user_id = ${userId}`);
}
