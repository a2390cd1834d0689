import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import pg from 'pg';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { createScratchDatabase } from '../../../../dev/database';
import { startMailbox } from '../../../../e2e/support/mailbox';
import { findFreePort } from '../../../../e2e/support/ports';
import { startTcpProxy } from './tcpProxy';

const POSTGRES_PORT = 5432;
const START_TIMEOUT_MS = 50_000;
const serverDirectory = path.join(import.meta.dirname, '../..');
const tsxLoader = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** The production entry point as a child process. `createTeam` accepts it as a server. */
class ServerProcess {
  /** The stdout and stderr of all runs. */
  output = '';

  constructor(deployment, env) {
    Object.assign(this, { deployment, env, url: `http://127.0.0.1:${env.PORT}` });
  }

  get mail() {
    return this.deployment.mailbox.messages.toReversed();
  }

  now = () => new Date().toISOString();

  /** Does nothing if the process is running. */
  async start() {
    if (this.child) return;
    const outputOffset = this.output.length;
    this.child = this.deployment.spawnEntryPoint('index.ts', this.env);
    this.exitCode = once(this.child, 'close').then(([code]) => code);
    for (const stream of [this.child.stdout, this.child.stderr])
      stream.on('data', (text) => (this.output += text));
    await vi.waitFor(
      () => expect(this.output.slice(outputOffset)).toContain('is listening'),
      START_TIMEOUT_MS,
    );
  }

  /** Sends `signal`, and resolves to the exit code. */
  stop(signal) {
    this.child?.kill(signal);
    this.child = undefined;
    return this.exitCode;
  }
}

/** A database and an SMTP server, each behind a proxy, and a photo directory. */
class Deployment {
  processes = [];

  async open() {
    this.database = await createScratchDatabase();
    this.pool = new pg.Pool({ connectionString: this.database.url });
    // Dropping the database terminates the connections that are still closing.
    this.pool.on('error', () => undefined);
    this.mailbox = await startMailbox();
    this.databaseProxy = await startTcpProxy(this.database.url, POSTGRES_PORT);
    this.smtpProxy = await startTcpProxy(this.mailbox.url);
    this.directory = await mkdtemp(path.join(tmpdir(), 'crewlark-deployment-'));
    this.photoDirectory = path.join(this.directory, 'photos');
  }

  spawnEntryPoint(fileName, env) {
    return spawn(process.execPath, ['--import', tsxLoader, path.join(serverDirectory, fileName)], {
      // This directory has no .env file.
      cwd: this.directory,
      env: {
        DATABASE_URL: this.databaseProxy.url,
        SMTP_URL: this.smtpProxy.url,
        PHOTO_DIR: this.photoDirectory,
        SESSION_SECRET: 'a secret that only the tests know about',
        MAIL_FROM: 'crewlark@example.test',
        PUBLIC_URL: 'http://crewlark.test',
        HOST: '127.0.0.1',
        RATE_LIMIT_SCALE: '1000',
        ...env,
      },
    });
  }

  async startServer(env) {
    const server = new ServerProcess(this, { PORT: await findFreePort(), ...env });
    this.processes.push(server);
    await server.start();
    return server;
  }

  async close() {
    await Promise.all(this.processes.map((server) => server.stop('SIGKILL')));
    this.databaseProxy.close();
    this.smtpProxy.close();
    await Promise.all([this.mailbox.close(), this.pool.end()]);
    await Promise.all([this.database.drop(), rm(this.directory, { recursive: true })]);
  }
}

/** Provides a deployment to the tests of one file. */
export function useDeployment() {
  const deployment = new Deployment();
  beforeAll(() => deployment.open());
  afterAll(() => deployment.close());
  return deployment;
}
