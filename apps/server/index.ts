import dotenv from 'dotenv';
import { createAssistantPorts } from './src/assistantPorts';
import { createSmtpMailer } from './src/mail/smtpMailer';
import { createFolderPhotoStore, ensurePhotoDirectory } from './src/photos/folderPhotoStore';
import { runProcess } from './src/process';
import { startServer } from './src/server';
import { readSettings } from './src/settings';

dotenv.config({ quiet: true });

await runProcess(async (log) => {
  const settings = readSettings(process.env);
  await ensurePhotoDirectory(settings.PHOTO_DIR);
  return startServer(settings, {
    log,
    clock: () => new Date().toISOString(),
    mailer: createSmtpMailer(settings),
    photos: createFolderPhotoStore(settings.PHOTO_DIR),
    ...createAssistantPorts(settings),
  });
});
