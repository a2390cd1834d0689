import { field, limits, recordEntities } from '@crewlark/core';
import { Router } from 'express';
import { z } from 'zod';
import { callerOf } from '../middleware/caller';
import type { Runtime } from '../runtime';
import { clientHistory, familyOf, olderClients, searchOlder } from '../services/records';
import { pageIndex } from './pageIndex';

const typedQuery = z.object({ q: field.text(limits.search) });
const searchQuery = typedQuery.extend({
  entity: z.enum(recordEntities).optional(),
  page: pageIndex,
});
const clientQuery = z.object({ name: field.requiredText(limits.clientName) });
const recordKey = z.object({ entity: z.enum(recordEntities), id: field.id });

export const recordRoutes = (runtime: Runtime): Router =>
  Router()
    .get('/records/search', async (request, response) => {
      const caller = await callerOf(runtime, request);
      response.json(await searchOlder(runtime, caller, searchQuery.parse(request.query)));
    })
    .get('/records/clients', async (request, response) => {
      const caller = await callerOf(runtime, request);
      response.json(await olderClients(runtime, caller, typedQuery.parse(request.query).q));
    })
    .get('/records/client', async (request, response) => {
      const caller = await callerOf(runtime, request);
      response.json(await clientHistory(runtime, caller, clientQuery.parse(request.query).name));
    })
    .get('/records/:entity/:id', async (request, response) => {
      const caller = await callerOf(runtime, request);
      response.json(await familyOf(runtime, caller, recordKey.parse(request.params)));
    });
