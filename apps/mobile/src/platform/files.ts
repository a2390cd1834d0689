import { Directory, File, Paths } from 'expo-file-system';
import type { Device, DeviceFiles } from '@/services/device';

const SUFFIX = '.jpg';

/** One flat folder. Keys hold ids and plain words, so `_` can stand for `/`. */
function filesIn(root: 'document' | 'cache'): DeviceFiles {
  const folder = (): Directory => new Directory(Paths[root], 'photos');
  const fileOf = (key: string): File => new File(folder(), key.replaceAll('/', '_') + SUFFIX);

  async function uriOf(key: string): Promise<string | undefined> {
    const file = fileOf(key);
    return file.exists ? file.uri : undefined;
  }

  return {
    uriOf,
    async write(key, jpeg) {
      folder().create({ idempotent: true });
      // Only a whole file ever has the key's name.
      const unfinished = fileOf(`${key}/unfinished`);
      unfinished.create({ overwrite: true });
      unfinished.write(jpeg);
      await unfinished.move(fileOf(key), { overwrite: true });
    },
    async partOf(key) {
      const uri = await uriOf(key);
      // React Native's FormData streams a file that is described like this.
      return uri ? ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob) : undefined;
    },
    async getAllKeys() {
      const files = folder().exists ? folder().list() : [];
      return files.map(({ name }) => name.slice(0, -SUFFIX.length).replaceAll('_', '/'));
    },
    async removeItem(key) {
      const file = fileOf(key);
      if (file.exists) file.delete();
    },
  };
}

export const deviceFiles: Pick<Device, 'files' | 'fileCache'> = {
  files: filesIn('document'),
  fileCache: filesIn('cache'),
};
