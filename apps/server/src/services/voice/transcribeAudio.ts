import type { Language, TranscribeReply } from '@crewlark/core';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../errors';
import type { Runtime } from '../../runtime';

// Android writes its m4a files with a generic MP4 brand.
const ACCEPTED_FORMATS = ['m4a', 'mp4', 'webm'];

/** Detects the type from the bytes of `audio`, ignoring the declared name and content type. */
async function detectMimeType(audio: Buffer): Promise<string> {
  // A truncated header makes file-type throw.
  const fileType = await fileTypeFromBuffer(audio).catch(() => undefined);
  if (fileType && ACCEPTED_FORMATS.includes(fileType.ext)) return fileType.mime;
  const format = fileType?.ext;
  const message = `"audio" must be an m4a or WebM file, but its format is ${format ?? 'unknown'}.`;
  throw new ApiError('unsupported_format', message, { format });
}

/** `audio` stays in memory and is never stored. */
export async function transcribeAudio(
  { transcriber, log }: Runtime,
  audio: Buffer,
  language: Language,
): Promise<TranscribeReply> {
  if (!transcriber) throw new ApiError('not_set_up', 'This server has no SPEECH_URL set.');
  const mimeType = await detectMimeType(audio);
  try {
    return { transcript: await transcriber.transcribe({ audio, mimeType, language }) };
  } catch (error) {
    log.warn(`A transcription failed. ${String(error)}`);
    throw new ApiError('speech_failed', 'The speech server returned no transcript. Try again.');
  }
}
