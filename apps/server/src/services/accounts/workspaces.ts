import { randomUUID } from 'node:crypto';
import { type CreateWorkspaceBody, demand, foundWorkspace, type Joined } from '@crewlark/core';
import { findWorkspacePhotos, markLoose, unmarkLoose } from '../../db/proof/photos';
import { createClock, deleteClock } from '../../db/sync/clock';
import type { Runtime } from '../../runtime';
import { writing } from '../sync/writing';
import type { Caller } from './identify';

export async function createWorkspace(
  runtime: Runtime,
  userId: string,
  body: CreateWorkspaceBody,
): Promise<Joined> {
  await runtime.rateLimits.spend('workspacesByUser', userId);
  const workspaceId = randomUUID();
  const owner = { id: randomUUID(), userId };
  return writing(runtime, async (writer) => {
    await createClock(writer.db, workspaceId, runtime.clock());
    return writer.run({ workspaceId }, (tx) => foundWorkspace(tx, owner, body));
  });
}

/**
 * Deletes the caller's workspace. Its photos are marked in the same transaction, so the
 * `sweepPhotos` job removes their files if the process stops or the file removal fails.
 */
export async function deleteWorkspace(runtime: Runtime, caller: Caller): Promise<void> {
  const { workspaceId } = caller;
  const photos = await writing(runtime, async (writer) => {
    await writer.run(caller, (tx) => demand(tx, 'workspace.manage'));
    const storedPhotos = await findWorkspacePhotos(writer.db, workspaceId);
    await markLoose(writer.db, storedPhotos, runtime.clock());
    await deleteClock(writer.db, workspaceId);
    return storedPhotos;
  });
  try {
    await runtime.photos.removeWorkspace(workspaceId);
    await unmarkLoose(runtime.pool, photos);
  } catch (error) {
    runtime.log.error(error);
  }
  runtime.events.emit('written', workspaceId, []);
}
