import { randomUUID } from 'node:crypto';
import { createRow, MINUTE, startSteps } from '@crewlark/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTeam } from '../../../server/test/support/people';
import { newJpeg } from '../../../server/test/support/proof';
import { useServer } from '../../../server/test/support/server';
import { waitUntil } from '../../../server/test/support/waitUntil';
import { phoneOf } from './support/phone';

const pass = { verdict: 'pass', confidence: 0.9, reason: 'It is clean.', model: 'test' };
const server = useServer({ ports: { photoVerifier: { verify: async () => pass } } });

let manager, ana, taskId, phone;
beforeEach(async () => {
  ({ manager, ana } = await createTeam(server));
  taskId = await manager.create('task', { title: 'Mop', assigneeId: ana.id, photoRequired: true });
  phone = await phoneOf(ana);
});

const isUpload = (call) => call.endsWith('/photos');
const uploads = () => phone.network.calls.filter(isUpload).length;
const drafts = () => phone.replica.proofs.drafts;
const comment = (id) => createRow('activity', randomUUID(), { taskId: id, text: 'Hello' });

async function takePhoto(index = 0) {
  const photo = { jpeg: await newJpeg(), source: 'camera' };
  return drafts().put(await drafts().open(taskId), index, photo);
}

async function submit() {
  const draft = await takePhoto();
  phone.commit(startSteps(phone.state.rows.get('task', taskId)));
  await drafts().send(draft);
}

async function expectOneCheckedProof() {
  await waitUntil(() => phone.state.rows.all('verification')).toMatchObject([pass]);
  await waitUntil(() => phone.disk.files.size).toBe(0);
  expect(phone.state).toMatchObject({ outbox: [], refused: [] });
  expect(await manager.all('proofPhoto')).toHaveLength(1);
}

describe('queued photos', () => {
  it('survive a restart, and go once, behind their task’s edits', async () => {
    phone.network.offline = true;
    await submit();
    const { at } = phone.state.outbox.at(-1);
    await phone.restart();
    await phone.replica.proofs.tidy();
    phone.network.offline = false;
    await phone.sync();
    await expectOneCheckedProof();
    expect(uploads()).toBe(1);
    expect(await manager.get('task', taskId)).toMatchObject({ status: 'review', finishedAt: at });
  });

  it('hold up only their own task, and leave the outbox as it goes to review', async () => {
    const otherId = await manager.create('task', { title: 'Dust', assigneeId: ana.id });
    let letThrough;
    phone.network.fate = (call) =>
      isUpload(call) && new Promise((resolve) => (letThrough = resolve));
    await submit();
    await waitUntil(() => letThrough).toBeDefined();
    phone.commit(comment(taskId));
    phone.commit(comment(otherId));
    await phone.sync();
    expect(phone.state.outbox.map(({ taskIds }) => taskIds)).toEqual([[taskId], [taskId]]);

    const seen = new Set();
    phone.replica.store.subscribe(() => {
      const { outbox, rows } = phone.state;
      seen.add(`${rows.get('task', taskId).status} ${outbox[0]?.proof ? 'queued' : 'sent'}`);
    });
    letThrough();
    await waitUntil(() => phone.state.outbox).toEqual([]);
    expect([...seen].filter((state) => state !== 'in_progress queued')).toEqual(['review sent']);
  });

  it.each([
    ['lost'],
    ['reply lost'],
    ['repeated'],
    [{ status: 503 }],
    [{ status: 429, body: '{"error":{"code":"rate_limited"}}' }],
  ])('arrive once after a first try that is %j', async (fate) => {
    const fates = [fate];
    phone.network.fate = (call) => isUpload(call) && fates.pop();
    await submit();
    await expectOneCheckedProof();
  });

  it('share one renewal with a sync when the token has run out', async () => {
    let tries = 0;
    phone.network.fate = (call) => {
      if (!isUpload(call) || tries++ > 0) return;
      server.travelBy(20 * MINUTE);
      void phone.sync();
    };
    await submit();
    await waitUntil(() => phone.state.outbox).toEqual([]);
    await manager.refresh();
    await expectOneCheckedProof();
    expect(phone.network.calls.filter((call) => call.endsWith('/refresh'))).toHaveLength(1);
  });
});

describe('a refused upload', () => {
  beforeEach(async () => {
    phone.network.fate = (call) => isUpload(call) && { status: 413, body: '<h1>Too large</h1>' };
    await submit();
    await waitUntil(() => phone.state.refused).toMatchObject([{ refusal: { code: 'too_large' } }]);
    await phone.putAway();
  });

  it('is not tried again, and keeps its photo for when the user does', async () => {
    await phone.restart();
    await phone.sync();
    await phone.replica.proofs.tidy();
    expect([uploads(), phone.disk.files.size]).toEqual([1, 1]);
    expect((await manager.get('task', taskId)).status).toBe('in_progress');

    phone.network.fate = () => undefined;
    await drafts().reopen(phone.state.refused[0]);
    await phone.replica.proofs.tidy();
    await drafts().send(await drafts().open(taskId));
    await expectOneCheckedProof();
  });

  it('loses its photo when it is dismissed', async () => {
    phone.replica.dismissRefusal(phone.state.refused[0].changeId);
    await waitUntil(() => phone.disk.files.size).toBe(0);
  });
});

it('keeps a draft through a restart, but no retaken photo, and none for a cancelled task', async () => {
  await takePhoto();
  const draft = await drafts().save({
    ...(await takePhoto()),
    picking: { source: 'camera', index: 1 },
  });
  await phone.restart();
  await phone.replica.proofs.tidy();
  expect(await drafts().findInterruptedDraft()).toEqual(draft);
  expect([...phone.disk.files.keys()]).toEqual([draft.photos[0].fileRef]);

  await manager.edit('task', taskId, { status: 'cancelled' });
  await phone.restart();
  await waitUntil(() => phone.disk.files.size).toBe(0);
});

it('downloads a photo once, with a renewed token, and clears every photo on signing out', async () => {
  await submit();
  await expectOneCheckedProof();
  const [photo] = phone.state.rows.all('proofPhoto');
  const load = () => phone.replica.proofs.uriOf(photo, 'thumb');
  server.travelBy(20 * MINUTE);
  const uri = await load();
  phone.network.offline = true;
  expect(await load()).toBe(uri);
  expect([...phone.disk.fileCache.get(uri).slice(0, 2)]).toEqual([0xff, 0xd8]);

  await takePhoto();
  await phone.client.signOut();
  expect([phone.disk.files.size, phone.disk.fileCache.size]).toEqual([0, 0]);
});
