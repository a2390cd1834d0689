import { promisify } from 'node:util';
import { limits } from '@crewlark/core';
import { json, Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../errors';
import { createBodyQueue } from '../middleware/bodyQueue';
import { callerOf } from '../middleware/caller';
import type { Runtime } from '../runtime';
import type { Caller } from '../services/accounts/identify';
import { cursorSchema, pageToken } from '../services/sync/pageToken';
import { pull, pullUnlessCurrent } from '../services/sync/pull';
import { push } from '../services/sync/push';
import { replyJson } from '../services/sync/reply';

const pullQuery = z.object({ since: cursorSchema.optional(), page: pageToken.optional() });

const pushBody = z.object({
  since: cursorSchema.nullish(),
  edits: z.custom<unknown[]>(Array.isArray, 'Must be a list of edits'),
});

const parsePushBody = promisify(json({ limit: limits.bytesPerPush }));

async function handlePush(runtime: Runtime, caller: Caller, body: unknown): Promise<string> {
  const { since, edits } = pushBody.parse(body);
  if (edits.length > limits.editsPerPush) {
    throw new ApiError('too_large', `Send at most ${limits.editsPerPush} edits at a time.`);
  }
  const results = await push(runtime, caller, edits);
  if (!since) return JSON.stringify({ results });
  return replyJson({ results, ...(await pull(runtime, caller, { since })) });
}

export function syncRoutes(runtime: Runtime): Router {
  const queueBody = createBodyQueue(limits.bytesPerPush);
  return Router()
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
      const reply = await queueBody(request, caller.memberId, async () => {
        await parsePushBody(request, response);
        return handlePush(runtime, caller, request.body);
      });
      response.type('json').send(reply);
    });
}
