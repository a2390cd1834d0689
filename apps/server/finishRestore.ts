import dotenv from 'dotenv';
import { openDatabase } from './src/db/open';
import { invalidateRestoredState } from './src/db/restore';
import { runCommand } from './src/process';
import { readSettings } from './src/settings';

dotenv.config({ quiet: true });

await runCommand(async (log) => {
  const pool = await openDatabase(readSettings(process.env).DATABASE_URL, log);
  await invalidateRestoredState(pool, new Date().toISOString());
  await pool.end();
  log.info('The restore is finished. Start the server. Everyone has to sign in again.');
});
