import type { DeviceStorage } from '@/services/device';

/**
 * The layout of a device's storage, format 1. Below `crewlark/1/<user>/<workspace>/` are
 * `outbox/<change>` and `refused/<change>`, one entry each, and `copy/…`, the confirmed rows.
 * `draft/<task>/<submission>` is proof that is being put together. Its files, until the server has
 * them, are `proof/<submission>/<photo>`, and cached ones are `copy/<photo>/<size>`.
 */
export const userPrefix = (userId: string): string => `crewlark/1/${userId}/`;

export const seatPrefix = (seat: { userId: string; workspaceId: string }): string =>
  `${userPrefix(seat.userId)}${seat.workspaceId}/`;

export const folders = {
  outbox: 'outbox/',
  refused: 'refused/',
  copy: 'copy/',
  draft: 'draft/',
  proof: 'proof/',
} as const;

/** Stores the `createdAt` of the newest points entry that the user has been shown. */
export const POINTS_SEEN_KEY = 'pointsSeenUntil';

type Keyed = Pick<DeviceStorage, 'getAllKeys' | 'removeItem'>;

export const keysBelow = async (storage: Keyed, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function removeKeys(storage: Keyed, keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
