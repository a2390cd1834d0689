import type { Instant } from '@crewlark/core';
import sql from 'sql-template-tag';
import { type Db, query } from '../query';
import { isoText } from '../tables';

export interface StoredCode {
  id: string;
  codeHash: string;
  expiresAt: Instant;
  used: boolean;
  wrongTries: string[];
}

export async function insertCode(
  db: Db,
  code: { addressHash: string; codeHash: string; expiresAt: Instant },
): Promise<void> {
  await query(
    db,
    sql`INSERT INTO sign_in_code (address_hash, code_hash, expires_at)
        VALUES (${code.addressHash}, ${code.codeHash}, ${code.expiresAt})`,
  );
}

/** Newest first. The lock makes parallel guesses count one by one. */
export const lockCodes = (db: Db, addressHash: string): Promise<StoredCode[]> =>
  query<StoredCode>(
    db,
    sql`SELECT id, code_hash AS "codeHash", ${isoText('expires_at')} AS "expiresAt", used,
               wrong_tries AS "wrongTries"
        FROM sign_in_code WHERE address_hash = ${addressHash}
        ORDER BY expires_at DESC, id FOR UPDATE`,
  );

export async function addWrongTry(db: Db, ids: string[], from: string): Promise<void> {
  await query(
    db,
    sql`UPDATE sign_in_code SET wrong_tries = wrong_tries || ${from}::text WHERE id = ANY(${ids})`,
  );
}

export async function markUsed(db: Db, ids: string[]): Promise<void> {
  await query(db, sql`UPDATE sign_in_code SET used = true WHERE id = ANY(${ids})`);
}
