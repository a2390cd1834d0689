import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createRow } from '@crewlark/core';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { useDeployment } from '../../../server/test/support/deployment';
import { createOwner, lastCode, signIn } from '../../../server/test/support/people';
import { newJpeg, startedTask } from '../../../server/test/support/proof';
import { waitUntil } from '../../../server/test/support/waitUntil';
import { phoneOf } from './support/phone';

const deployment = useDeployment();
let server, owner, phone;
beforeAll(async () => void (server = await deployment.startServer()));
beforeEach(async () => {
  deployment.databaseProxy.endOutage();
  deployment.smtpProxy.endOutage();
  await server.start();
  owner = await createOwner(server);
  phone = await phoneOf(owner);
});

const createTask = (title) => createRow('task', randomUUID(), { title });
const getStoredTitles = async () => (await owner.all('task')).map(({ title }) => title).sort();
const requestCode = (email) => owner.call('post', '/auth/request-code').send({ email });

/** Commits a task, and blocks its transaction at the write. Returns the function that unblocks it. */
async function startBlockedWrite(title) {
  const client = await deployment.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; LOCK change_receipt IN SHARE MODE');
  phone.commit(createTask(title));
  const findBlockedWrites = () =>
    client.query(
      `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`,
    );
  await waitUntil(findBlockedWrites).toMatchObject({ rowCount: 1 });
  return () => client.query('ROLLBACK');
}

async function expectRecovery(expectedTitles) {
  await phone.sync();
  await waitUntil(() => phone.state).toMatchObject({
    connection: 'online',
    outbox: [],
    refused: [],
  });
  expect(await getStoredTitles()).toEqual(expectedTitles);
}

it('loses no edit when the server is killed during a write', async () => {
  await owner.do(createTask('Acknowledged'));
  const unblockWrite = await startBlockedWrite('Interrupted');
  await server.stop('SIGKILL');
  await unblockWrite();
  await waitUntil(() => phone.state).toMatchObject({ connection: 'offline', outbox: [{}] });

  await server.start();
  await expectRecovery(['Acknowledged', 'Interrupted']);
});

it('answers the requests in progress before it exits on SIGTERM', async () => {
  const unblockWrite = await startBlockedWrite('Drained');
  const exitCode = server.stop('SIGTERM');
  const getConnectionError = () => fetch(`${server.url}/health`).catch(({ cause }) => cause.code);
  await waitUntil(getConnectionError).toBe('ECONNREFUSED');
  await unblockWrite();

  expect(await exitCode).toBe(0);
  await waitUntil(() => phone.state.copy.confirmed.all('task')).toMatchObject([
    { title: 'Drained' },
  ]);
});

describe('a database outage', () => {
  it('during a write loses no edit', async () => {
    await owner.do(createTask('Acknowledged'));
    const unblockWrite = await startBlockedWrite('Interrupted');
    deployment.databaseProxy.startOutage();
    await unblockWrite();
    await waitUntil(() => phone.state).toMatchObject({ connection: 'trouble', outbox: [{}] });

    deployment.databaseProxy.endOutage();
    await expectRecovery(['Acknowledged', 'Interrupted']);
  });

  it('is reported as "unavailable", and never as an ended sign-in', async () => {
    const { refreshToken, email } = owner;
    deployment.databaseProxy.startOutage();
    const responses = await Promise.all([
      owner.call('get', '/health'),
      owner.call('get', '/sync'),
      owner.call('post', '/auth/refresh').send({ refreshToken }),
      requestCode(email),
    ]);
    for (const { status, body } of responses)
      expect([status, body.error.code]).toEqual([503, 'unavailable']);
  });
});

describe('an SMTP outage', () => {
  it('fails code requests with "delivery_failed" until it ends', async () => {
    deployment.smtpProxy.startOutage();
    const { body } = await requestCode(owner.email).expect(503);
    expect(body.error.code).toBe('delivery_failed');

    deployment.smtpProxy.endOutage();
    expect((await signIn(server, owner.email)).user).toEqual(owner.user);
  });

  it('does not affect sync', async () => {
    deployment.smtpProxy.startOutage();
    phone.commit(createTask('Synced'));
    await expectRecovery(['Synced']);
  });
});

it('keeps a photo on the device until the photo directory is writable', async () => {
  const taskId = await startedTask(owner, owner);
  await phone.sync();
  // A file in the directory's position fails for root too, unlike a permission.
  const workspaceDirectory = path.join(deployment.photoDirectory, owner.workspaceId);
  await mkdir(deployment.photoDirectory, { recursive: true });
  await writeFile(workspaceDirectory, '');

  const { drafts } = phone.replica.proofs;
  const photo = { jpeg: await newJpeg(), source: 'camera' };
  await drafts.send(await drafts.put(await drafts.open(taskId), 0, photo));
  await waitUntil(() => Object.values(phone.replica.store.getState().uploads)).toEqual(['trouble']);
  expect((await owner.get('task', taskId)).status).toBe('in_progress');

  await rm(workspaceDirectory);
  await waitUntil(() => owner.get('task', taskId)).toMatchObject({ status: 'review' });
});

it('logs failures without codes, tokens, addresses or client details', async () => {
  const client = { clientName: 'Marta Ruiz', clientPhone: '+34 600 123 456' };
  const createRequest = () => createRow('clientRequest', randomUUID(), client);
  const { body: invite } = await owner.call('post', '/invites').send({ role: 'employee' });
  const { email, token, refreshToken } = owner;
  const code = lastCode(server, email);

  // PostgreSQL quotes the whole row in the details of a constraint violation.
  await deployment.pool.query('ALTER TABLE client_request ADD CONSTRAINT injected CHECK (false)');
  await owner.attempt(createRequest());
  await owner.call('post', '/auth/refresh').type('json').send(`{"refreshToken": ${refreshToken}`);
  deployment.smtpProxy.startOutage();
  await requestCode(email);
  deployment.databaseProxy.startOutage();
  await owner.call('post', '/auth/verify-code').send({ email, code });
  await owner.call('post', '/auth/refresh').send({ refreshToken });
  await owner.call('post', '/workspaces/join').send({ code: invite.code, displayName: 'Ana' });
  await owner.call('get', '/records/search').query({ q: client.clientPhone });
  deployment.databaseProxy.endOutage();
  await server.stop('SIGTERM');

  expect(server.output).toContain('violates check constraint "injected"');
  for (const secret of [email, code, token, refreshToken, invite.code, ...Object.values(client)])
    expect(server.output).not.toContain(secret);
});
