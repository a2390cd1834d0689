import { limits, parseCommandBody } from '@crewlark/core';
import { Router } from 'express';
import { callerOf } from '../middleware/caller';
import { multipart } from '../middleware/multipart';
import type { Runtime } from '../runtime';
import { parseCommand } from '../services/voice/parseCommand';
import { transcribeAudio } from '../services/voice/transcribeAudio';

const transcribeFields = parseCommandBody.pick({ language: true });

export function createVoiceRoutes(runtime: Runtime): Router {
  const readUpload = multipart(runtime, {
    field: 'audio',
    mostFiles: 1,
    megabytesEach: limits.recordingMegabytes,
    rateLimit: 'modelCallsByMember',
  });
  return Router()
    .post('/voice/transcribe', async (request, response) => {
      const { files, fields } = await readUpload(request, response);
      const { language } = transcribeFields.parse(fields);
      response.json(await transcribeAudio(runtime, files[0], language));
    })
    .post('/voice/parse', async (request, response) => {
      const caller = await callerOf(runtime, request);
      response.json(await parseCommand(runtime, caller, parseCommandBody.parse(request.body)));
    });
}
