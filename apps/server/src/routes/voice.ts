import { limits, parseCommandBody } from '@crewlark/core';
import { Router } from 'express';
import { callerOf } from '../middleware/caller';
import { createUploadHandler } from '../middleware/multipart';
import type { Runtime } from '../runtime';
import { parseCommand } from '../services/voice/parseCommand';
import { transcribeAudio } from '../services/voice/transcribeAudio';

const transcribeFields = parseCommandBody.pick({ language: true });

const audioForm = {
  field: 'audio',
  maxFileCount: 1,
  megabytesEach: limits.recordingMegabytes,
  rateLimit: 'modelCallsByMember',
} as const;

export function createVoiceRoutes(runtime: Runtime): Router {
  const transcribeUpload = createUploadHandler(runtime, audioForm, ({ files, fields }) =>
    transcribeAudio(runtime, files[0], transcribeFields.parse(fields).language),
  );
  return Router()
    .post('/voice/transcribe', transcribeUpload)
    .post('/voice/parse', async (request, response) => {
      const caller = await callerOf(runtime, request);
      response.json(await parseCommand(runtime, caller, parseCommandBody.parse(request.body)));
    });
}
