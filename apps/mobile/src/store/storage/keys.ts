import type { DeviceStorage } from '@/services/device';

/**
 * The layout of a device's storage, format 1. Below `crewlark/1/<user>/<workspace>/` are
 * `outbox/<change>` and `refused/<change>`, one entry each, and `copy/…`, the confirmed rows.
 */
export const userPrefix = (userId: string): string => `crewlark/1/${userId}/`;

export const seatPrefix = (seat: { userId: string; workspaceId: string }): string =>
  `${userPrefix(seat.userId)}${seat.workspaceId}/`;

export const folders = { outbox: 'outbox/', refused: 'refused/', copy: 'copy/' } as const;

export const keysBelow = async (storage: DeviceStorage, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function removeKeys(storage: DeviceStorage, keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
