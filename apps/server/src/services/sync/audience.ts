import { type Task, type Write, writesOf } from '@crewlark/core';
import { resetViews, restampFamilies } from '../../db/sync/restamp';
import type { Lock } from '../../db/sync/save';

const decidesAudience: (keyof Task)[] = ['assigneeId', 'groupId', 'parentTaskId', 'requestId'];

function movesOtherRows({ before, row }: Write<'task'>): boolean {
  if (before && row) return decidesAudience.some((field) => before[field] !== row[field]);
  const task = before ?? row;
  return Boolean(task?.parentTaskId ?? task?.requestId);
}

async function resendFamilies(lock: Lock, writes: Write[]): Promise<void> {
  const moved = writesOf(writes, 'task').filter(movesOtherRows);
  const reopened = writesOf(writes, 'clientRequest').filter(
    ({ before, row }) => before?.closedAt && row?.closedAt === null,
  );
  if (moved.length + reopened.length === 0) return;
  await restampFamilies(lock, {
    roots: moved.map(({ id }) => id),
    parents: moved.flatMap(({ before, row }) =>
      [before, row].flatMap((task) => task?.parentTaskId ?? []),
    ),
    formerRequests: moved.flatMap(({ before }) => before?.requestId ?? []),
    reopenedRequests: reopened.map(({ id }) => id),
  });
}

function joinersAndLeavers({ before, row }: Write<'group'>): string[] {
  const [was, is] = [before?.memberIds ?? [], row?.memberIds ?? []];
  return [...was, ...is].filter((id) => was.includes(id) !== is.includes(id));
}

async function resetChangedViews(lock: Lock, writes: Write[]): Promise<void> {
  const recast = writesOf(writes, 'member').filter(
    ({ before, row }) => before?.role !== row?.role || before?.active !== row?.active,
  );
  const memberIds = [
    ...recast.map(({ id }) => id),
    ...writesOf(writes, 'group').flatMap(joinersAndLeavers),
  ];
  const allEmployees = writesOf(writes, 'workspace').some(
    ({ before, row }) => before?.shareRota !== row?.shareRota,
  );
  if (allEmployees || memberIds.length > 0) await resetViews(lock, { memberIds, allEmployees });
}

/** A write can change who sees rows that it does not touch. This sees that their devices learn. */
export async function updateAudiences(lock: Lock, writes: Write[]): Promise<void> {
  await resendFamilies(lock, writes);
  await resetChangedViews(lock, writes);
}
