import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { grammar } from '@crewlark/assistant';
import { afterAll, beforeAll } from 'vitest';
import winston from 'winston';
import { createScratchDatabase } from '../../../../dev/database';
import { createFolderPhotoStore } from '../../src/photos/folderPhotoStore';
import { listen } from '../../src/server';
import { readSettings } from '../../src/settings';

/** A Wednesday morning. Starting here makes tests independent of the real date and hour. */
export const START_TIME = '2027-01-13T09:00:00.000Z';

/**
 * The real server on a database of its own, for the tests of one file. Jobs run only when a test
 * calls them. `server.mail` holds what was sent, and `server.travelTo` sets the running clock.
 */
export function useServer({ settings = {}, ports = {} } = {}) {
  let skew = Date.parse(START_TIME) - Date.now();
  let database, running, photoDir;
  const server = {
    mail: [],
    loggedErrors: [],
    now: () => new Date(Date.now() + skew).toISOString(),
    travelTo: (instant) => void (skew = Date.parse(instant) - Date.now()),
    travelBy: (milliseconds) => void (skew += milliseconds),
  };

  beforeAll(async () => {
    database = await createScratchDatabase();
    photoDir = await mkdtemp(path.join(tmpdir(), 'crewlark-photos-'));
    const allSettings = readSettings({
      DATABASE_URL: database.url,
      SESSION_SECRET: 'a secret that only the tests know about',
      SMTP_URL: 'smtp://unused.invalid',
      MAIL_FROM: 'Crewlark <crewlark@example.test>',
      PUBLIC_URL: 'http://crewlark.test',
      PHOTO_DIR: photoDir,
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_SCALE: '1000',
      ...settings,
    });
    const transport = new winston.transports.Console();
    transport.on('logged', ({ message }) => server.loggedErrors.push(message));
    running = await listen(allSettings, {
      log: winston.createLogger({
        level: 'error',
        format: winston.format.printf(({ message, stack }) => stack ?? message),
        transports: transport,
      }),
      clock: server.now,
      mailer: { send: async (mail) => void server.mail.push(mail) },
      photos: createFolderPhotoStore(photoDir),
      commandParser: grammar,
      ...ports,
    });
    Object.assign(server, {
      url: `http://127.0.0.1:${running.port}`,
      runtime: running.runtime,
      photoDir,
    });
  });

  afterAll(async () => {
    await running?.close();
    await database?.drop();
    if (photoDir) await rm(photoDir, { recursive: true });
  });

  return server;
}
