import { EventEmitter } from 'node:events';
import type { Write } from '@crewlark/core';
import type pg from 'pg';
import type { Ports } from './ports';
import { createRateLimits, type RateLimits } from './services/rateLimits';
import { createSecrets, type Secrets } from './services/secrets';
import type { Settings } from './settings';

interface Events {
  /** This process has committed writes to a workspace. */
  written: [workspaceId: string, writes: readonly Write[]];
}

/** All that routes, services and jobs run on. */
export interface Runtime extends Ports {
  settings: Settings;
  pool: pg.Pool;
  secrets: Secrets;
  rateLimits: RateLimits;
  events: EventEmitter<Events>;
}

export function createRuntime(settings: Settings, ports: Ports, pool: pg.Pool): Runtime {
  const secrets = createSecrets(settings.SESSION_SECRET);
  const rateLimits = createRateLimits(pool, { scale: settings.RATE_LIMIT_SCALE, secrets });
  return { ...ports, settings, pool, secrets, rateLimits, events: new EventEmitter() };
}
