import type pg from 'pg';
import type { Sql } from 'sql-template-tag';

export type Db = pg.Pool | pg.PoolClient;

// Sync composes its statements from a fixed set of parts, so there are many, but few common ones.
const MOST_PREPARED = 400;
const preparedNames = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!preparedNames.has(text) && preparedNames.size < MOST_PREPARED) {
    preparedNames.set(text, `crewlark_${preparedNames.size}`);
  }
  return preparedNames.get(text);
}

/** Runs a statement that each connection parses and plans once. */
export async function query<T extends pg.QueryResultRow>(
  db: Db,
  { text, values }: Sql,
): Promise<T[]> {
  return (await db.query<T>({ name: nameOf(text), text, values })).rows;
}

/** For a statement over many rows, whose best plan depends on its values and today's sizes. */
export async function queryAfresh<T extends pg.QueryResultRow>(
  db: Db,
  { text, values }: Sql,
): Promise<T[]> {
  return (await db.query<T>({ text, values })).rows;
}

/** For a statement that always gives exactly one row. */
export async function queryOne<T extends pg.QueryResultRow>(db: Db, statement: Sql): Promise<T> {
  const [row] = await query<T>(db, statement);
  if (!row) throw new Error(`No row came back from: ${statement.text}`);
  return row;
}

type Work<T> = (db: pg.PoolClient) => Promise<T>;

async function between<T>(pool: pg.Pool, begin: string, work: Work<T>): Promise<T> {
  const db = await pool.connect();
  let broken: Error | undefined;
  try {
    await db.query(begin);
    const result = await work(db);
    await db.query('COMMIT');
    return result;
  } catch (error) {
    await db.query('ROLLBACK').catch((fault: Error) => (broken = fault));
    throw error;
  } finally {
    db.release(broken);
  }
}

export const inTransaction = <T>(pool: pg.Pool, work: Work<T>): Promise<T> =>
  between(pool, 'BEGIN', work);

/** Every read in `work` sees the database as it was at one moment. */
export const inSnapshot = <T>(pool: pg.Pool, work: Work<T>): Promise<T> =>
  between(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work);
