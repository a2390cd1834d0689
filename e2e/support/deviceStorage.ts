import { expect, type Page } from '@playwright/test';

// The names that apps/mobile/src/platform/storage.web.ts uses.
const LOCATION = { databaseName: 'crewlark', storeName: 'storage' };

/** Returns all items in the app's IndexedDB store, after the writes that have already started. */
export const readDeviceStorage = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(async ({ databaseName, storeName }) => {
    const opening = indexedDB.open(databaseName);
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const store = opening.result.transaction(storeName).objectStore(storeName);
    const [keys, values] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
    opening.result.close();
    return Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]]));
  }, LOCATION);

/** Opens `path` on a new device, and stores `items` before the app's first read. */
export async function openWithStoredItems(
  page: Page,
  path: string,
  items: Record<string, string>,
): Promise<void> {
  const initScript = await page.addInitScript(
    ({ databaseName, storeName, entries }) => {
      const opening = indexedDB.open(databaseName);
      opening.addEventListener('upgradeneeded', () => {
        const store = opening.result.createObjectStore(storeName);
        for (const [key, value] of entries) store.put(value, key);
      });
    },
    { ...LOCATION, entries: Object.entries(items) },
  );
  await page.goto(path);
  await initScript.dispose();
}

/** Waits until the app has pulled a workspace and stored its first copy. */
export const waitForStoredCopy = (page: Page): Promise<void> =>
  expect
    .poll(async () => Object.keys(await readDeviceStorage(page)), { intervals: [100] })
    .toContainEqual(expect.stringContaining('/copy/manifest'));

/** Waits until two consecutive reads are equal, with no lock held on a copy between them. */
export const waitForStorageIdle = (page: Page): Promise<void> =>
  expect(async () => {
    const items = await readDeviceStorage(page);
    expect(await page.evaluate(() => navigator.locks.query())).toEqual({ held: [], pending: [] });
    expect(await readDeviceStorage(page)).toEqual(items);
  }).toPass({ intervals: [20] });
