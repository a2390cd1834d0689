import { timeZonesQuery } from '@crewlark/core';
import { Router } from 'express';
import { userOf } from '../middleware/caller';
import type { Runtime } from '../runtime';
import { listTimeZones } from '../services/timeZones';

// Served rather than bundled: Hermes can neither list time zones nor translate country names.
export const createTimeZoneRoutes = (runtime: Runtime): Router =>
  Router().get('/time-zones', async (request, response) => {
    await userOf(runtime, request);
    const { language } = timeZonesQuery.parse(request.query);
    response.json({ timeZones: listTimeZones(language, runtime.clock()) });
  });
