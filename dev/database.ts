import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { SetupError } from '@crewlark/server/settings';
import dotenv from 'dotenv';
import pg from 'pg';

dotenv.config({ path: path.join(import.meta.dirname, '../.env'), quiet: true });

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/crewlark_dev';

const nameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

// pg ignores `database` beside a connection string, so another database needs another URL.
function urlOf(name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${message || code}.\n` +
        'Start it, or set DATABASE_URL (in the environment or .env) for a role that may create databases.',
    );
  } finally {
    await client.end();
  }
}

export const ensureDatabase = (url: string): Promise<void> =>
  administer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      nameOf(url),
    ]);
    if (rowCount) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(nameOf(url))} TEMPLATE template0 ENCODING UTF8`,
    );
  });

export const dropDatabase = (url: string): Promise<void> =>
  administer((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(nameOf(url))} WITH (FORCE)`),
  );

/** An empty database for one test run or benchmark. */
export async function createScratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const url = urlOf(`crewlark_scratch_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
