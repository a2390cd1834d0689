import { expect, it } from 'vitest';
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
