import { createHash } from 'node:crypto';
import { limits } from '@crewlark/core';
import { Mutex } from 'async-mutex';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../errors';
import type { PhotoSize } from '../ports';

const THUMB_EDGE = 640;
const ACCEPTED = ['jpg', 'png', 'apng', 'webp'];
/** JPEG's own limit. A PNG can be wider, and the decoder's memory grows with the width. */
const MAX_WIDTH = 65_535;

// No upload is decoded twice, so a cache would only hold memory.
sharp.cache(false);

export interface PreparedPhoto {
  jpegs: Record<PhotoSize, Buffer>;
  /** Of the stored picture, so a copy with other metadata has the same one. */
  digest: string;
  width: number;
  height: number;
}

function damaged(): never {
  throw new ApiError('invalid', 'A photo is damaged and cannot be read.', { field: 'photos' });
}

/** Reads only the magic bytes and the header, so a refused `upload` is never decoded. */
async function validateUpload(upload: Buffer): Promise<void> {
  const format = (await fileTypeFromBuffer(upload).catch(damaged))?.ext;
  if (!format || !ACCEPTED.includes(format)) {
    const problem = format ? `${format.toUpperCase()} is not accepted` : 'That file is not a photo';
    throw new ApiError('unsupported_format', `${problem}. Send JPEG, PNG or WebP.`, { format });
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(damaged);
  if (width * height > limits.photoMegapixels * 1e6 || width > MAX_WIDTH) {
    throw new ApiError(
      'too_large',
      `A photo may have at most ${limits.photoMegapixels} megapixels and a width of ${MAX_WIDTH} pixels.`,
      { field: 'photos' },
    );
  }
}

const within = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

async function redraw(upload: Buffer): Promise<PreparedPhoto> {
  // Some cameras write JPEGs that decode well but raise warnings.
  const { data: full, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(within(limits.photoEdge))
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const thumb = await sharp(full).resize(within(THUMB_EDGE)).jpeg({ quality: 70 }).toBuffer();
  const digest = createHash('sha256').update(full).digest('hex');
  return { jpegs: { full, thumb }, digest, width: info.width, height: info.height };
}

/** A progressive image is decoded whole, which takes up to 500 MB, so only one is at a time. */
const decoderMutex = new Mutex();

/** Converts `upload` to an upright sRGB JPEG without metadata, and a thumbnail. */
export async function preparePhoto(upload: Buffer): Promise<PreparedPhoto> {
  await validateUpload(upload);
  return decoderMutex.runExclusive(() => redraw(upload));
}
