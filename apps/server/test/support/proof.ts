import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const plain = (width, height, background = 'teal', channels = 3) =>
  sharp({ create: { width, height, channels, background } });

let made = 0;

/** Unlike any made before, so that it never counts as reused. */
export const newJpeg = () =>
  plain(40 + made++, 30)
    .jpeg()
    .toBuffer();

/** A task that needs proof, which `assignee` has started. */
export async function startedTask(manager, assignee, fields) {
  const taskId = await manager.create('task', {
    title: 'Mop',
    photoRequired: true,
    bonusPoints: 10,
    assigneeId: assignee.id,
    ...fields,
  });
  await assignee.edit('task', taskId, { status: 'in_progress' });
  return taskId;
}

export function upload(person, taskId, files, fields) {
  const request = person
    .call('post', `/tasks/${taskId}/photos`)
    .field({ submissionId: randomUUID(), ...fields });
  for (const file of files) request.attach('photos', file, 'photo.jpg');
  return request;
}

export const storedFiles = ({ server, workspaceId }) =>
  readdir(path.join(server.photoDir, workspaceId)).catch(() => []);
