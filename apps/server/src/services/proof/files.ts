import { findVisiblePhoto, markLoose, unmarkLoose } from '../../db/proof/photos';
import { inTransaction } from '../../db/query';
import { ApiError } from '../../errors';
import type { PreparedPhoto } from '../../photos/preparePhoto';
import type { PhotoRef, PhotoSize } from '../../ports';
import type { Runtime } from '../../runtime';
import type { Caller } from '../accounts/identify';

/** Marked before they are written, so that whatever a crash leaves behind can be found. */
export async function saveLoosePhotos(
  { pool, clock, photos: store, log }: Runtime,
  photos: readonly (PhotoRef & PreparedPhoto)[],
): Promise<void> {
  await markLoose(pool, photos, clock());
  try {
    for (const photo of photos) await store.save(photo, photo.jpegs);
  } catch (error) {
    log.error(error);
    throw new ApiError(
      'unavailable',
      'The server cannot store photos right now. Try again shortly.',
    );
  }
}

/** Removes the files of those that no row owns. What cannot be removed stays marked, for the job. */
export async function removeLoosePhotos(
  { pool, photos: store, log }: Runtime,
  photos: readonly PhotoRef[],
): Promise<void> {
  if (photos.length === 0) return;
  await inTransaction(pool, async (db) => {
    for (const photo of await unmarkLoose(db, photos)) await store.remove(photo);
  }).catch((error: unknown) => log.error(error));
}

export async function readPhoto(
  { pool, photos: store, log }: Runtime,
  caller: Caller,
  { id, size }: { id: string; size: PhotoSize },
): Promise<Buffer> {
  const photo = await findVisiblePhoto(pool, caller, id);
  if (!photo) throw new ApiError('not_found', 'There is no such photo.');
  return store.read(photo, size).catch((error: unknown) => {
    log.error(error);
    throw new ApiError('unavailable', 'The server cannot read this photo’s file.');
  });
}
