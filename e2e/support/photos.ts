import { randomInt, randomUUID } from 'node:crypto';
import { DAY, type Input, plusTime } from '@crewlark/core';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Account } from './account';
import type { Team } from './team';

/** A picture unlike any other, so that it never counts as reused. */
export const newPicture = (width = 800, height = 600) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: { r: randomInt(256), g: randomInt(256), b: randomInt(256) },
    },
  });

/** Presses a button that opens the camera or library, gives it a file, and says which it opened. */
export async function givePhoto(page: Page, button: string, buffer?: Buffer) {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  const chooser = await opening;
  const opened = (await chooser.element().getAttribute('capture')) ? 'camera' : 'library';
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await newPicture().jpeg().toBuffer()),
  });
  return opened;
}

/** Starts a task, sends a photo and has it checked, all through the API. */
export async function sendProof(person: Account, taskId: string): Promise<void> {
  await person.edit('task', taskId, { status: 'in_progress' });
  const form = new FormData();
  form.set('submissionId', randomUUID());
  form.set('photos', new Blob([await newPicture().jpeg().toBuffer()]), 'photo.jpg');
  await person.request('POST', `/tasks/${taskId}/photos`, form);
  await person.request('POST', `/tasks/${taskId}/verify`);
}

/** Creates a 10-point task for `team.employee` that requires a photo and is due in 24 hours. */
export const createPhotoTask = (team: Team, overrides: Input<'task'> = {}): Promise<string> =>
  team.manager.create('task', {
    title: 'Scrub the sink',
    assigneeId: team.employee.id,
    photoRequired: true,
    bonusPoints: 10,
    deadline: plusTime(new Date().toISOString(), DAY),
    ...overrides,
  });
