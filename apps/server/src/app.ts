import compression from 'compression';
import express, { type Express } from 'express';
import { SMALL_BODY_BYTES } from './middleware/bodyQueue';
import { answerErrors, unknownRoute } from './middleware/errors';
import { neverCache, securityHeaders } from './middleware/headers';
import { createAccountRoutes } from './routes/accounts';
import { recordRoutes } from './routes/records';
import { createPointsRouter } from './routes/points';
import { proofRoutes } from './routes/proof';
import { createReportRoutes } from './routes/reports';
import { rotaRoutes } from './routes/rota';
import { statusRoutes } from './routes/status';
import { syncRoutes } from './routes/sync';
import { createTimeZoneRoutes } from './routes/timeZones';
import { createVoiceRoutes } from './routes/voice';
import { webAppRoutes } from './routes/webApp';
import { workspaceRoutes } from './routes/workspaces';
import type { Runtime } from './runtime';

export function createApp(runtime: Runtime): Express {
  const app = express();
  app.set('trust proxy', runtime.settings.TRUST_PROXY);
  app.disable('etag');
  runtime.middleware?.forEach((handler) => app.use(handler));
  app.use(securityHeaders(runtime.settings), neverCache, compression());

  // POST /sync parses its own, larger body once it has authenticated the caller.
  app.use(syncRoutes(runtime));
  app.use(express.json({ limit: SMALL_BODY_BYTES }));
  app.use(recordRoutes(runtime));
  app.use(createAccountRoutes(runtime));
  app.use(workspaceRoutes(runtime));
  app.use(createTimeZoneRoutes(runtime));
  app.use(proofRoutes(runtime));
  app.use(createPointsRouter(runtime));
  app.use(rotaRoutes(runtime));
  app.use(createVoiceRoutes(runtime));
  app.use(createReportRoutes(runtime));
  app.use(statusRoutes(runtime));

  app.use(webAppRoutes());
  app.use(unknownRoute, answerErrors(runtime.log));
  return app;
}
