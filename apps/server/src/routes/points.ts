import { statementQuery } from '@crewlark/core';
import { Router } from 'express';
import { callerOf } from '../middleware/caller';
import type { Runtime } from '../runtime';
import { readStatement } from '../services/points';

export const createPointsRouter = (runtime: Runtime): Router =>
  Router().get('/points', async (request, response) => {
    const caller = await callerOf(runtime, request);
    response.json(await readStatement(runtime, caller, statementQuery.parse(request.query)));
  });
