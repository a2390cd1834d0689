import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'winston';
import { migrationsFolder } from '../folders';
import { SetupError } from '../settings';

function createPool(connectionString: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: 20,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 10_000,
    // A process that freezes or loses its network mid-write must not keep its workspace locked.
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Compiling a statement takes longer than any of ours takes to run.
    options: '-c jit=off',
  });
  // Without listeners, a connection that drops would end the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn(`Database: ${error.message}`)),
  );
  pool.on('error', () => undefined);
  return pool;
}

function explain(error: NodeJS.ErrnoException): never {
  // A refused connection has a code and no message.
  throw new SetupError(`Cannot open the database at DATABASE_URL: ${error.message || error.code}`);
}

/** Connects and applies the migrations. Processes that start together take turns. */
export async function openDatabase(connectionString: string, log: Logger): Promise<pg.Pool> {
  const pool = createPool(connectionString, log);
  const dbClient = await pool.connect().catch(explain);
  await runner({
    dbClient,
    dir: migrationsFolder,
    direction: 'up',
    migrationsTable: 'migration',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: (message) => log.debug(message),
  }).finally(() => dbClient.release());
  return pool;
}
