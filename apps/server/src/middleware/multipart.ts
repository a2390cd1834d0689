import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../errors';
import type { Runtime } from '../runtime';
import type { Caller } from '../services/accounts/identify';
import type { RateLimits } from '../services/rateLimits';
import { callerOf } from './caller';

const MEGABYTE = 1024 * 1024;
const textLimits = { fields: 10, fieldSize: 1000, fieldNameSize: 100, fieldNestingDepth: 0 };

interface Form {
  /** The one field that holds files. */
  field: string;
  mostFiles: number;
  megabytesEach: number;
  /** Spent by the member before the body is read. */
  rateLimit: Parameters<RateLimits['spend']>[0];
}

interface Upload {
  caller: Caller;
  files: [Buffer, ...Buffer[]];
  /** The text fields, for a schema to parse. */
  fields: unknown;
}

/** Makes the reader of one kind of form. It reads no body before it knows who is calling. */
export function multipart(
  runtime: Runtime,
  { field, mostFiles, megabytesEach, rateLimit }: Form,
): (request: Request, response: Response) => Promise<Upload> {
  const fileSize = megabytesEach * MEGABYTE;
  const parts = mostFiles + textLimits.fields;
  const parse = promisify(
    multer({ limits: { ...textLimits, fileSize, files: mostFiles, parts } }).array(field),
  );

  const tooLarge = (): ApiError =>
    new ApiError('too_large', `A file may have at most ${megabytesEach} MB.`, { field });
  const wanted = mostFiles === 1 ? 'one file' : `1 to ${mostFiles} files`;
  const unreadable = (fault: string): ApiError =>
    new ApiError('invalid', `${fault}. Send a multipart form with ${wanted} as "${field}".`, {
      field,
    });

  return async (request, response) => {
    const caller = await callerOf(runtime, request);
    if (Number(request.get('Content-Length')) > mostFiles * fileSize + MEGABYTE) throw tooLarge();
    await runtime.rateLimits.spend(rateLimit, caller.memberId);

    // Files are kept in memory, so whatever goes wrong here is the request's fault.
    await parse(request, response).catch((fault: unknown) => {
      if (!(fault instanceof MulterError)) throw unreadable('The form is broken or cut short');
      throw fault.code === 'LIMIT_FILE_SIZE' ? tooLarge() : unreadable(fault.message);
    });
    const [first, ...rest] = Array.isArray(request.files) ? request.files : [];
    if (!first) throw unreadable('No file was sent');
    const files: Upload['files'] = [first.buffer, ...rest.map(({ buffer }) => buffer)];
    return { caller, files, fields: request.body };
  };
}
