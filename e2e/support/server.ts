import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createScratchDatabase } from '../../dev/database';
import { startMailbox } from './mailbox';
import { startModels } from './models';
import { findFreePort } from './ports';
import { startProgram } from './program';

const apps = path.join(import.meta.dirname, '../../apps');
const entry = path.join(apps, 'server/dist/index.js');

/** The production build as `npm start` runs it, with a database, mailbox and models of its own. */
export async function startServer(settings: NodeJS.ProcessEnv) {
  if (!existsSync(entry) || !existsSync(path.join(apps, 'mobile/dist/sw.js'))) {
    throw new Error('There is no build to test. Run "npm run build" first.');
  }
  const database = await createScratchDatabase();
  const mailbox = await startMailbox();
  const models = await startModels();
  const directory = await mkdtemp(path.join(tmpdir(), 'crewlark-e2e-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    NODE_ENV: 'production',
    DATABASE_URL: database.url,
    SESSION_SECRET: randomUUID(),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Crewlark <crewlark@example.test>',
    PUBLIC_URL: url,
    PHOTO_DIR: directory,
    HOST: '127.0.0.1',
    PORT: String(port),
    RATE_LIMIT_SCALE: '1000',
    ...models.settings,
    ...settings,
  };

  async function cleanUp() {
    models.close();
    await Promise.all([mailbox.close(), database.drop(), rm(directory, { recursive: true })]);
  }

  // The working directory has no .env file.
  const stop = await startProgram([entry], { env, cwd: directory, ready: 'is listening', cleanUp });
  return { url, apiUrl: url, databaseUrl: database.url, mail: mailbox.read, models, stop };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
