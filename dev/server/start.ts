import path from 'node:path';
import { createAssistantPorts } from '@crewlark/server/assistantPorts';
import { createFolderPhotoStore } from '@crewlark/server/photos/folderPhotoStore';
import type { Ports } from '@crewlark/server/ports';
import { type RunningServer, startServer } from '@crewlark/server/server';
import { readSettings } from '@crewlark/server/settings';
import cors from 'cors';
import { databaseUrl, ensureDatabase } from '../database';
import { seedDemoOnce } from '../demo/seed';
import { createInbox } from './inbox';
import { createInviteRedirect } from './inviteRedirect';
import { fixedParser, fixedTranscriber, fixedVerifier } from './standIns';

/** The real server with stand-ins handed in, on a database that holds the demo café. */
export async function startDevServer(
  log: Ports['log'],
  environment: NodeJS.ProcessEnv,
): Promise<RunningServer> {
  const settings = readSettings({
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || databaseUrl,
    PUBLIC_URL: environment.PUBLIC_URL || 'http://localhost:8081',
    PHOTO_DIR: environment.PHOTO_DIR || path.join(import.meta.dirname, '../../.data/photos'),
    SESSION_SECRET: 'for development only, and no secret at all',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'crewlark@unused.invalid',
    RATE_LIMIT_SCALE: '100',
  });
  await ensureDatabase(settings.DATABASE_URL);

  const { mailer, sms, routes } = createInbox((line) => log.info(line));
  const assistant = createAssistantPorts(settings);
  const server = await startServer(settings, {
    ...assistant,
    log,
    clock: () => new Date().toISOString(),
    mailer,
    sms,
    photos: createFolderPhotoStore(settings.PHOTO_DIR),
    fallbackParser: assistant.fallbackParser ?? fixedParser,
    photoVerifier: assistant.photoVerifier ?? fixedVerifier,
    transcriber: assistant.transcriber ?? fixedTranscriber,
    // Expo serves the app from another port. The inbox comes first, so other sites cannot read it.
    middleware: [
      routes,
      createInviteRedirect(settings.PUBLIC_URL),
      cors({ maxAge: 600, exposedHeaders: 'Content-Disposition' }),
    ],
  });
  await seedDemoOnce(
    server.runtime,
    environment.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  return server;
}
