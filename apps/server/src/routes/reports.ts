import { pipeline } from 'node:stream/promises';
import { reportFileOptions, reportFiles, reportFilter, reportRange } from '@crewlark/core';
import { Router } from 'express';
import { callerOf } from '../middleware/caller';
import type { Runtime } from '../runtime';
import { exportReport } from '../services/reports/csv';
import { readReportEvents, readReportSummary } from '../services/reports/figures';
import { pageIndex } from './pageIndex';

const eventQuery = reportFilter.safeExtend({ page: pageIndex });

export function createReportRoutes(runtime: Runtime): Router {
  const router = Router();

  router.get('/reports/summary', async (request, response) => {
    const caller = await callerOf(runtime, request);
    response.json(await readReportSummary(runtime, caller, reportRange.parse(request.query)));
  });

  router.get('/reports/events', async (request, response) => {
    const caller = await callerOf(runtime, request);
    response.json(await readReportEvents(runtime, caller, eventQuery.parse(request.query)));
  });

  for (const file of reportFiles) {
    router.get(`/reports/${file}.csv`, async (request, response) => {
      const caller = await callerOf(runtime, request);
      const options = reportFileOptions.parse(request.query);
      const csv = await exportReport(runtime, caller, { ...options, file });
      await pipeline(csv, response.attachment(`${file}_${options.from}_${options.to}.csv`));
    });
  }
  return router;
}
