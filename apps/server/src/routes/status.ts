import type { Capabilities } from '@crewlark/core';
import { Router } from 'express';
import type { Runtime } from '../runtime';

export function statusRoutes(runtime: Runtime): Router {
  const capabilities: Capabilities = {
    sms: runtime.sms !== undefined,
    photoCheck: runtime.photoVerifier !== undefined,
    speech: runtime.transcriber !== undefined,
  };
  return Router()
    .get('/health', async (_request, response) => {
      await runtime.pool.query('SELECT 1');
      response.json({ status: 'ok' });
    })
    .get('/capabilities', (_request, response) => {
      response.json(capabilities);
    });
}
