import { awaitsWork } from '@crewlark/core';
import { folders, keysBelow, removeKeys } from '../storage/keys';
import type { ProofParts } from './parts';

/**
 * Removes the photos that nothing refers to any more. It goes by the names of the stored keys, so
 * it spares those of another tab's entries and of entries that could not be read.
 */
export async function removeUnneeded({ device, prefix, store }: ProofParts): Promise<void> {
  const { files, fileCache, storage } = device;
  const idsIn = (key: string): string[] => key.slice(prefix.length).split('/').slice(1);
  // Listed first, since a draft is stored before its files are.
  const unsent = await keysBelow(files, prefix);
  const cached = await keysBelow(fileCache, prefix);
  const stored = await keysBelow(storage, prefix);
  const { rows, copy, outbox, refused } = store.getState().replica;
  if (copy.cursor === null) return;

  function isStaleDraft(key: string): boolean {
    if (!key.startsWith(prefix + folders.draft)) return false;
    const [taskId, submissionId] = idsIn(key);
    const task = rows.get('task', taskId);
    return !task || !awaitsWork(task) || !!rows.get('verification', submissionId);
  }

  const needed = new Set([
    ...stored.filter((key) => !isStaleDraft(key)).map((key) => idsIn(key).at(-1)),
    ...[...outbox, ...refused].map(({ changeId }) => changeId),
  ]);
  await removeKeys(storage, stored.filter(isStaleDraft));
  await removeKeys(
    files,
    unsent.filter((key) => !needed.has(idsIn(key)[0])),
  );
  await removeKeys(
    fileCache,
    cached.filter((key) => !rows.get('proofPhoto', idsIn(key)[0])),
  );
}
