import { createHash } from 'node:crypto';
import { limits } from '@crewlark/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../errors';
import type { PhotoSize } from '../ports';

const THUMB_EDGE = 640;
const ACCEPTED = ['jpg', 'png', 'apng', 'webp'];
const MAX_DECODER_BYTES = 150_000_000;
/** An upper estimate of the rows that libvips allocates for an image of any height. */
const STREAMED_ROW_COUNT = 2048;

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

function estimateDecoderBytes(metadata: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = metadata;
  if (format === 'webp') return width * height * 4;
  const bufferedRowCount = Math.max(isProgressive ? height : 0, STREAMED_ROW_COUNT);
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return width * bufferedRowCount * samplesPerPixel * bytesPerSample;
}

/** Reads only the magic bytes and the header, so a refused `upload` is never decoded. */
async function validateUpload(upload: Buffer): Promise<void> {
  const format = (await fileTypeFromBuffer(upload).catch(damaged))?.ext;
  if (!format || !ACCEPTED.includes(format)) {
    const problem = format ? `${format.toUpperCase()} is not accepted` : 'That file is not a photo';
    throw new ApiError('unsupported_format', `${problem}. Send JPEG, PNG or WebP.`, { format });
  }
  const metadata = await sharp(upload, { limitInputPixels: false }).metadata().catch(damaged);
  if (metadata.width * metadata.height > limits.photoMegapixels * 1e6) {
    throw new ApiError(
      'too_large',
      `A photo may have at most ${limits.photoMegapixels} megapixels.`,
      { field: 'photos' },
    );
  }
  if (estimateDecoderBytes(metadata) > MAX_DECODER_BYTES) {
    throw new ApiError(
      'too_large',
      'A photo has too many pixels for its encoding. Scale it down, or send a baseline JPEG.',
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
  await validateUpload(upload);
  // One at a time, since a progressive picture is held in memory whole.
  const prepared = lastInLine.then(() => redraw(upload));
  lastInLine = prepared.catch(() => undefined);
  return prepared;
}
