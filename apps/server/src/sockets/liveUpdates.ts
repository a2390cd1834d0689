import type { Server as HttpServer } from 'node:http';
import { writesOf } from '@crewlark/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import throttle from 'lodash/throttle.js';
import type pg from 'pg';
import { Server } from 'socket.io';
import { z } from 'zod';
import { ApiError } from '../errors';
import type { Runtime } from '../runtime';
import { identifyMember } from '../services/accounts/identify';
import { TOKEN_SECONDS } from '../services/secrets';

const EMIT_INTERVAL_MS = 50;

const handshake = z
  .object({ token: z.string(), workspaceId: z.string().optional() })
  .catch({ token: '' });

/** Emitting costs a PostgreSQL NOTIFY, so one event covers all workspaces changed in an interval. */
function createChangeEmitter(io: Server): (workspaceId: string) => void {
  const workspaceIds = new Set<string>();
  const emitChanged = throttle(() => {
    io.to([...workspaceIds]).emit('changed');
    workspaceIds.clear();
  }, EMIT_INTERVAL_MS);
  return (workspaceId) => {
    workspaceIds.add(workspaceId);
    emitChanged();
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
        socket.data.rooms = [caller.workspaceId, caller.memberId];
        next();
      },
      (error: unknown) => next(new Error(error instanceof ApiError ? error.code : 'unavailable')),
    );
  });

  io.on('connection', (socket) => {
    void socket.join(socket.data.rooms);
    // A connection expires like a token, which bounds how long it can outlive a sign-out.
    const expiry = setTimeout(() => socket.conn.close(), TOKEN_SECONDS * 1000);
    socket.on('disconnect', () => clearTimeout(expiry));
  });

  const emitChanged = createChangeEmitter(io);
  runtime.events.on('written', (workspaceId, writes) => {
    emitChanged(workspaceId);
    for (const { id, before, row } of writesOf(writes, 'member')) {
      if (before?.active && !row?.active) io.in(id).disconnectSockets(true);
    }
  });
  return io;
}
