import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Device, DeviceFiles } from '@/services/device';

/** Stores bytes, since Safari's private windows take no Blob into IndexedDB. */
function filesIn(database: string): DeviceFiles {
  const store = createStore(database, 'files');
  const uris = new Map<string, string>();

  async function partOf(key: string): Promise<Blob | undefined> {
    const jpeg = await get<Uint8Array<ArrayBuffer>>(key, store);
    return jpeg && new File([jpeg], 'photo.jpg', { type: 'image/jpeg' });
  }

  return {
    partOf,
    write: (key, jpeg) => set(key, jpeg, store),
    async uriOf(key) {
      const file = uris.has(key) ? undefined : await partOf(key);
      if (file && !uris.has(key)) uris.set(key, URL.createObjectURL(file));
      return uris.get(key);
    },
    getAllKeys: () => keys<string>(store),
    async removeItem(key) {
      await del(key, store);
      const uri = uris.get(key);
      if (uri) URL.revokeObjectURL(uri);
      uris.delete(key);
    },
  };
}

export const deviceFiles: Pick<Device, 'files' | 'fileCache'> = {
  files: filesIn('crewlark-photos'),
  fileCache: filesIn('crewlark-photo-cache'),
};
