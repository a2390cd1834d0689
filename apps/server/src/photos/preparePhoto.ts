import { createHash } from 'node:crypto';
import { limits } from '@crewlark/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../errors';
import type { PhotoSize } from '../ports';

const THUMB_EDGE = 640;
const ACCEPTED = ['jpg', 'png', 'apng', 'webp'];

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

/** Goes by the first bytes and the header, so nothing that is refused is ever decoded. */
async function demandAcceptable(upload: Buffer): Promise<void> {
  const format = (await fileTypeFromBuffer(upload).catch(damaged))?.ext;
  if (!format || !ACCEPTED.includes(format)) {
    const what = format ? `${format.toUpperCase()} is not accepted` : 'That file is not a photo';
    throw new ApiError('unsupported_format', `${what}. Send JPEG, PNG or WebP.`, { format });
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(damaged);
  if (width * height > limits.photoMegapixels * 1e6) {
    throw new ApiError(
      'too_large',
      `A photo may have at most ${limits.photoMegapixels} megapixels.`,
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

let lastInLine: Promise<unknown> = Promise.resolve();

/** An upload as an upright sRGB JPEG without metadata, and its thumbnail. */
export async function preparePhoto(upload: Buffer): Promise<PreparedPhoto> {
  await demandAcceptable(upload);
  // One at a time, since a progressive picture is held in memory whole.
  const prepared = lastInLine.then(() => redraw(upload));
  lastInLine = prepared.catch(() => undefined);
  return prepared;
}
