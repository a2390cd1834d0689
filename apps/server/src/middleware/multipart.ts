import { promisify } from 'node:util';
import type { Request, RequestHandler, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../errors';
import type { Runtime } from '../runtime';
import type { Caller } from '../services/accounts/identify';
import type { RateLimits } from '../services/rateLimits';
import { createBodyQueue } from './bodyQueue';
import { callerOf } from './caller';

const MEGABYTE = 1024 * 1024;
const textLimits = { fields: 10, fieldSize: 1000, fieldNameSize: 100, fieldNestingDepth: 0 };

interface Form {
  /** The one field that holds files. */
  field: string;
  maxFileCount: number;
  megabytesEach: number;
  /** Spent by the member before the body is read. */
  rateLimit: Parameters<RateLimits['spend']>[0];
}

interface Upload {
  caller: Caller;
  files: [Buffer, ...Buffer[]];
  /** The text fields, for a schema to parse. */
  fields: unknown;
  params: unknown;
}

/** Authenticates the caller, reads the form, and responds with the result of `handleUpload` as JSON. */
export function createUploadHandler(
  runtime: Runtime,
  { field, maxFileCount, megabytesEach, rateLimit }: Form,
  handleUpload: (upload: Upload) => Promise<object>,
): RequestHandler {
  const fileSize = megabytesEach * MEGABYTE;
  const maxBodyBytes = maxFileCount * fileSize + MEGABYTE;
  const queueBody = createBodyQueue(maxBodyBytes);
  const parts = maxFileCount + textLimits.fields;
  const parseForm = promisify(
    multer({ limits: { ...textLimits, fileSize, files: maxFileCount, parts } }).array(field),
  );

  const createSizeError = (): ApiError =>
    new ApiError('too_large', `A file may have at most ${megabytesEach} MB.`, { field });
  const expectedFiles = maxFileCount === 1 ? 'one file' : `1 to ${maxFileCount} files`;
  const createFormError = (problem: string): ApiError =>
    new ApiError(
      'invalid',
      `${problem}. Send a multipart form with ${expectedFiles} as "${field}".`,
      {
        field,
      },
    );

  async function readFiles(request: Request, response: Response): Promise<Upload['files']> {
    // Files are kept in memory, so any error here is caused by the request.
    await parseForm(request, response).catch((error: unknown) => {
      if (!(error instanceof MulterError)) throw createFormError('The form is broken or cut short');
      throw error.code === 'LIMIT_FILE_SIZE' ? createSizeError() : createFormError(error.message);
    });
    const [first, ...rest] = Array.isArray(request.files) ? request.files : [];
    if (!first) throw createFormError('No file was sent');
    return [first.buffer, ...rest.map(({ buffer }) => buffer)];
  }

  return async (request, response) => {
    const caller = await callerOf(runtime, request);
    if (Number(request.get('Content-Length')) > maxBodyBytes) throw createSizeError();
    await runtime.rateLimits.spend(rateLimit, caller.memberId);

    const result = await queueBody(request, caller.memberId, async () => {
      const files = await readFiles(request, response);
      return handleUpload({ caller, files, fields: request.body, params: request.params });
    });
    response.json(result);
  };
}
