import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { openDatabase } from './db/open';
import { startUrgentMailer } from './jobs/mailNotices';
import { startJobs } from './jobs/runner';
import type { Ports } from './ports';
import { createRuntime, type Runtime } from './runtime';
import type { Settings } from './settings';
import { attachLiveUpdates } from './sockets/liveUpdates';

export interface RunningServer {
  port: number;
  runtime: Runtime;
  /** Stops listening, and resolves once the requests in progress are answered. */
  drainRequests(): Promise<void>;
  /** Drains requests and jobs, then closes the database pool. */
  close(): Promise<void>;
}

/** Migrates the database, then serves the API, the web app and live updates on one port. */
export async function listen(settings: Settings, ports: Ports): Promise<RunningServer> {
  const pool = await openDatabase(settings.DATABASE_URL, ports.log);
  const runtime = createRuntime(settings, ports, pool);
  const http = createServer(createApp(runtime));
  const sockets = attachLiveUpdates(http, runtime);
  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  async function drainRequests(): Promise<void> {
    // A keep-alive connection becomes idle only once its request is answered.
    const timer = setInterval(() => http.closeIdleConnections(), 100);
    await sockets.close();
    clearInterval(timer);
  }

  return {
    port: (http.address() as AddressInfo).port,
    runtime,
    drainRequests,
    close: () => drainRequests().then(() => pool.end()),
  };
}

/** Calls `listen`, then starts the urgent mailer and the scheduled jobs. */
export async function startServer(settings: Settings, ports: Ports): Promise<RunningServer> {
  const server = await listen(settings, ports);
  const urgentMailer = startUrgentMailer(server.runtime);
  const jobs = await startJobs(server.runtime);
  return {
    ...server,
    async close() {
      // Concurrently, so that a slow job does not use up the time for draining requests.
      await Promise.all([jobs.stop(), server.drainRequests().then(urgentMailer.stop)]);
      await server.runtime.pool.end();
    },
  };
}
