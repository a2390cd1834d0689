import { field } from '@crewlark/core';
import { Router } from 'express';
import { z } from 'zod';
import { callerOf } from '../middleware/caller';
import type { Runtime } from '../runtime';
import { readRota } from '../services/rota';

const rotaParams = z.object({ day: field.day });

export const rotaRoutes = (runtime: Runtime): Router =>
  Router().get('/rota/:day', async (request, response) => {
    const caller = await callerOf(runtime, request);
    response.json(await readRota(runtime, caller, rotaParams.parse(request.params).day));
  });
