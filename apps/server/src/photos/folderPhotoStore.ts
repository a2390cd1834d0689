import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoRef, PhotoSize, PhotoStore } from '../ports';
import { SetupError } from '../settings';

const sizes: PhotoSize[] = ['full', 'thumb'];

/** Creates `directory` if it is missing. Throws a `SetupError` unless it is writable. */
export async function ensurePhotoDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new SetupError(`Cannot write to PHOTO_DIR: ${(error as Error).message}`);
  }
}

/** Keeps photos as `<folder>/<workspace>/<fileRef>.<size>.jpg`. The server makes every name. */
export function createFolderPhotoStore(folder: string): PhotoStore {
  const fileOf = ({ workspaceId, fileRef }: PhotoRef, size: PhotoSize): string =>
    path.join(folder, workspaceId, `${fileRef}.${size}.jpg`);

  return {
    async save(photo, jpegs) {
      await mkdir(path.join(folder, photo.workspaceId), { recursive: true });
      // Flushed, since the phone drops its copy once the upload is answered.
      await Promise.all(
        sizes.map((size) => writeFile(fileOf(photo, size), jpegs[size], { flush: true })),
      );
    },
    read: (photo, size) => readFile(fileOf(photo, size)),
    async remove(photo) {
      await Promise.all(sizes.map((size) => rm(fileOf(photo, size), { force: true })));
    },
    removeWorkspace: (workspaceId) =>
      rm(path.join(folder, workspaceId), { recursive: true, force: true }),
  };
}
