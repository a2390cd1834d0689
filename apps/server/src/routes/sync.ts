import { limits } from '@crewlark/core';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../errors';
import { callerOf } from '../middleware/caller';
import type { Runtime } from '../runtime';
import { cursorSchema, pageToken } from '../services/sync/pageToken';
import { pull, pullUnlessCurrent } from '../services/sync/pull';
import { push } from '../services/sync/push';
import { replyJson } from '../services/sync/reply';

const pullQuery = z.object({ since: cursorSchema.optional(), page: pageToken.optional() });

const pushBody = z.object({
  since: cursorSchema.nullish(),
  edits: z.custom<unknown[]>(Array.isArray, 'Must be a list of edits'),
});

export const syncRoutes = (runtime: Runtime): Router =>
  Router()
    .get('/sync', async (request, response) => {
      const caller = await callerOf(runtime, request);
      const { since, page } = pullQuery.parse(request.query);
      const pulled = await (page
        ? pull(runtime, caller, page)
        : pullUnlessCurrent(runtime, caller, since));
      response.type('json').send(replyJson(pulled));
    })
    .post('/sync', async (request, response) => {
      const caller = await callerOf(runtime, request);
      const { since, edits } = pushBody.parse(request.body);
      if (edits.length > limits.editsPerPush) {
        throw new ApiError('too_large', `Send at most ${limits.editsPerPush} edits at a time.`);
      }
      const results = await push(runtime, caller, edits);
      if (since)
        response
          .type('json')
          .send(replyJson({ results, ...(await pull(runtime, caller, { since })) }));
      else response.json({ results });
    });
