import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createRow } from '@crewlark/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import which from 'which';
import { dropDatabase, ensureDatabase } from '../../../../dev/database';
import { useDeployment } from '../../../server/test/support/deployment';
import { createOwner, signIn } from '../../../server/test/support/people';
import { newJpeg, startedTask, upload } from '../../../server/test/support/proof';
import { openPhone } from './support/phone';

const runProgram = promisify(execFile);
const hasPgDump = which.sync('pg_dump', { nothrow: true }) !== null;
const getTitles = (tasks) => tasks.map(({ title }) => title).sort();

describe.runIf(hasPgDump)('after a restore', () => {
  const deployment = useDeployment();
  let server, phone, owner, beforeRestore;

  async function createBackup() {
    const dumpFile = path.join(deployment.directory, 'crewlark.dump');
    const photoCopy = path.join(deployment.directory, 'photo-backup');
    await runProgram('pg_dump', ['--format=custom', `--file=${dumpFile}`, deployment.database.url]);
    await cp(deployment.photoDirectory, photoCopy, { recursive: true });
    return { dumpFile, photoCopy };
  }

  async function destroyData() {
    await server.stop('SIGKILL');
    await dropDatabase(deployment.database.url);
    await rm(deployment.photoDirectory, { recursive: true });
  }

  async function restoreBackup({ dumpFile, photoCopy }) {
    const { url } = deployment.database;
    await ensureDatabase(url);
    await runProgram('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${url}`,
      dumpFile,
    ]);
    await cp(photoCopy, deployment.photoDirectory, { recursive: true });
    const [exitCode] = await once(deployment.spawnEntryPoint('finishRestore.ts'), 'exit');
    expect(exitCode).toBe(0);
    await server.start();
  }

  beforeAll(async () => {
    server = await deployment.startServer();
    owner = await createOwner(server);
    const taskId = await startedTask(owner, owner, { title: 'Before the backup' });
    const { photos } = (await upload(owner, taskId, [await newJpeg()])).body;
    const photoPath = `/photos/${photos[0].id}`;
    const jpeg = (await owner.call('get', photoPath)).body;
    const invite = (await owner.call('post', '/invites').send({ role: 'manager' })).body;
    phone = await openPhone(owner);
    const backup = await createBackup();

    await owner.create('task', { title: 'After the backup' });
    await owner.remove('invite', invite.id);
    await owner.call('post', '/auth/sign-out').expect(204);
    await phone.sync();
    phone.network.offline = true;
    phone.commit(createRow('task', randomUUID(), { title: 'Unsent' }));
    beforeRestore = {
      signedOutOwner: owner,
      cursor: phone.state.copy.cursor,
      invite,
      photoPath,
      jpeg,
    };

    await destroyData();
    await restoreBackup(backup);
    owner = await signIn(server, owner.email);
    // Moves the clock past the old cursor, which would otherwise be reset for lying in the future.
    await owner.create('task', { title: 'After the restore' });
  }, 180_000);
  afterAll(() => phone?.close());

  it('a device signs in again, drops the lost rows and sends its outbox', async () => {
    phone.network.offline = false;
    await phone.sync();
    expect(phone.session).toMatchObject({ account: null, expired: true });
    await phone.signIn();

    const expected = ['After the restore', 'Before the backup', 'Unsent'];
    expect(getTitles(phone.state.rows.all('task'))).toEqual(expected);
    expect(getTitles(await owner.all('task'))).toEqual(expected);
  });

  it('an earlier cursor gets a reset', async () => {
    expect((await owner.pull(beforeRestore.cursor)).reset).toBe(true);
  });

  it('photos are intact', async () => {
    const { body } = await owner.call('get', beforeRestore.photoPath).expect(200);
    expect(body).toEqual(beforeRestore.jpeg);
  });

  it('a sign-in that ended after the backup stays ended', () =>
    beforeRestore.signedOutOwner.call('get', '/me').expect(401));

  it('an invite that was revoked after the backup stays revoked', async () => {
    const stranger = await signIn(server);
    const body = { code: beforeRestore.invite.code, displayName: 'Stranger' };
    await stranger.call('post', '/workspaces/join').send(body).expect(404);
  });
});
