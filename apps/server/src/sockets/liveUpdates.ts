import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';
import { z } from 'zod';
import { ApiError } from '../errors';
import type { Runtime } from '../runtime';
import { identifyMember } from '../services/accounts/identify';
import { TOKEN_SECONDS } from '../services/secrets';

const QUIET_MS = 50;

const handshake = z
  .object({ token: z.string(), workspaceId: z.string().optional() })
  .catch({ token: '' });

/** Calls `send` at once, and then at most once in each quiet spell for as long as calls come. */
function throttleByKey(send: (key: string) => void): (key: string) => void {
  const calledAgain = new Map<string, boolean>();
  return function call(key) {
    if (calledAgain.has(key)) return void calledAgain.set(key, true);
    calledAgain.set(key, false);
    send(key);
    setTimeout(() => {
      const again = calledAgain.get(key);
      calledAgain.delete(key);
      if (again) call(key);
    }, QUIET_MS).unref();
  };
}

/**
 * The adapter replaces a lost LISTEN connection without releasing it, so each database outage
 * would shrink `pool` by one and block `pool.end()`. It calls only `query` and `connect`.
 */
function createAdapterPool(pool: pg.Pool): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  }
  return { query: pool.query.bind(pool), connect } as pg.Pool;
}

/** Tells a workspace's devices, on any server process, to pull. The event carries no data. */
export function attachLiveUpdates(http: HttpServer, runtime: Runtime): Server {
  const io = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(createAdapterPool(runtime.pool), {
      errorHandler: (error) => runtime.log.warn(`Live updates: ${error.message}`),
    }),
  });

  io.use((socket, next) => {
    const { token, workspaceId } = handshake.parse(socket.handshake.auth);
    identifyMember(runtime, token, workspaceId).then(
      (caller) => {
        socket.data.workspaceId = caller.workspaceId;
        next();
      },
      (error: unknown) => next(new Error(error instanceof ApiError ? error.code : 'unavailable')),
    );
  });

  io.on('connection', (socket) => {
    void socket.join(socket.data.workspaceId);
    // A connection lasts no longer than a token, so whoever loses access soon stops hearing.
    const expiry = setTimeout(() => socket.conn.close(), TOKEN_SECONDS * 1000);
    socket.on('disconnect', () => clearTimeout(expiry));
  });

  runtime.events.on(
    'written',
    throttleByKey((workspaceId) => io.to(workspaceId).emit('changed')),
  );
  return io;
}
