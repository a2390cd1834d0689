import { expect, it } from 'vitest';
import { ensurePhotoDirectory } from '../src/photos/folderPhotoStore';
import { readSettings } from '../src/settings';

it('names every missing or bad setting, and prints no value', () => {
  const read = () => readSettings({ SESSION_SECRET: 'short-secret', PORT: 'http', PHOTO_DIR: '' });
  for (const name of [
    'DATABASE_URL',
    'SESSION_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'PHOTO_DIR',
    'PORT',
  ]) {
    expect(read).toThrow(name);
  }
  expect(read).not.toThrow('short-secret');
});

it('names PHOTO_DIR if that directory cannot be created', async () => {
  const pathBelowFile = `${import.meta.filename}/photos`;
  await expect(ensurePhotoDirectory(pathBelowFile)).rejects.toThrow('PHOTO_DIR');
});
