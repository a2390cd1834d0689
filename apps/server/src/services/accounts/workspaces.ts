import { randomUUID } from 'node:crypto';
import { type CreateWorkspaceBody, demand, foundWorkspace, type Joined } from '@crewlark/core';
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

export async function deleteWorkspace(runtime: Runtime, caller: Caller): Promise<void> {
  await writing(runtime, async (writer) => {
    await writer.run(caller, (tx) => demand(tx, 'workspace.manage'));
    await deleteClock(writer.db, caller.workspaceId);
  });
  runtime.events.emit('written', caller.workspaceId, []);
  await runtime.photos.removeWorkspace(caller.workspaceId);
}
