import { randomUUID } from 'node:crypto';
import { completeSteps, createRow, DAY, editRow, HOUR, MINUTE, plusTime } from '@crewlark/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTeam } from '../../../server/test/support/people';
import { useServer } from '../../../server/test/support/server';
import { phoneOf } from './support/phone';

const server = useServer();
let owner, manager, ana, taskId;
beforeEach(async () => {
  ({ owner, manager, ana } = await createTeam(server));
  taskId = await manager.create('task', { title: 'Mop', assigneeId: ana.id });
});

const edit = (fields) => editRow('task', taskId, fields);
const shown = (phone) => phone.state.rows.get('task', taskId);
const stored = () => owner.get('task', taskId);

describe('edits', () => {
  it('made during a long sync stay, and are sent next', async () => {
    const phone = await phoneOf(manager);
    await owner.edit('task', taskId, { priority: 'high' });
    const titles = new Set();
    phone.network.afterReply = () => {
      phone.network.afterReply = () => undefined;
      phone.commit(edit({ title: 'Renamed' }));
      phone.replica.store.subscribe(() => titles.add(shown(phone).title));
    };
    await phone.sync();
    expect([...titles]).toEqual(['Renamed']);
    expect(await stored()).toMatchObject({ title: 'Renamed', priority: 'high' });
  });

  it('made offline survive a restart and arrive in order', async () => {
    const phone = await phoneOf(ana);
    const [id, itemId] = [randomUUID(), randomUUID()];
    phone.network.offline = true;
    phone.commit([
      createRow('task', id, { title: 'Mine' }),
      createRow('checklistItem', itemId, { taskId: id, text: 'A' }),
    ]);
    phone.commit(editRow('task', id, { status: 'in_progress' }));
    phone.commit(editRow('checklistItem', itemId, { done: true }));
    phone.commit(editRow('task', id, { status: 'done' }), { undoable: true });
    await phone.restart();
    await phone.sync();
    expect(phone.state.rows.get('task', id).status).toBe('done');
    expect(phone.state.connection).toBe('offline');

    phone.network.offline = false;
    await phone.sync();
    expect(phone.state).toMatchObject({ outbox: [], refused: [], connection: 'online' });
    expect((await owner.get('task', id)).status).toBe('done');
  });

  it('win by when they were really made, whatever the device’s clock says', async () => {
    const [fast, slow] = [
      await phoneOf(manager, { clockError: DAY }),
      await phoneOf(owner, { clockError: -DAY }),
    ];
    fast.network.offline = true;
    fast.commit(edit({ title: 'Earlier', description: 'Kept' }));
    server.travelBy(MINUTE);
    slow.commit(edit({ title: 'Later' }));
    await slow.sync();
    fast.network.offline = false;
    await fast.sync();
    expect(shown(fast)).toMatchObject({ title: 'Later', description: 'Kept' });
  });

  it('that are refused roll back alone, and stay listed until dismissed', async () => {
    const phone = await phoneOf(manager);
    phone.network.offline = true;
    phone.commit(edit({ priority: 'low' }));
    const refusedId = phone.commit(completeSteps(shown(phone)));
    phone.commit(createRow('activity', randomUUID(), { taskId, text: 'Done!' }));
    await owner.create('checklistItem', { taskId, text: 'Rinse' });
    phone.network.offline = false;
    await phone.sync();
    await phone.restart();
    await phone.sync();

    expect(shown(phone)).toMatchObject({ priority: 'low', status: 'todo' });
    expect(phone.state.rows.all('activity').map(({ text }) => text)).toContain('Done!');
    expect(phone.state.refused).toMatchObject([{ title: 'Mop', refusal: { code: 'blocked' } }]);
    await phone.putAway();
    phone.replica.dismissRefusal(refusedId);
    await phone.restart();
    await phone.sync();
    expect(phone.state.refused).toEqual([]);
  });

  it('behind Undo are not sent, so complete, undo, complete makes one successor', async () => {
    await manager.edit('task', taskId, {
      repeatRule: 'daily',
      deadline: plusTime(server.now(), HOUR),
    });
    const phone = await phoneOf(ana);
    const first = phone.commit(completeSteps(shown(phone)), { undoable: true });
    await phone.sync();
    expect(phone.replica.editor.undo(first)).toBe(true);
    await phone.restart();
    expect(phone.state.rows.all('task')).toMatchObject([{ status: 'todo' }]);

    const second = phone.commit(completeSteps(shown(phone)), { undoable: true });
    phone.commit(createRow('activity', randomUUID(), { taskId, text: 'Done' }));
    expect(phone.replica.editor.undo(second)).toBe(false);
    await phone.sync();
    expect((await owner.all('task')).map(({ status }) => status).sort()).toEqual(['done', 'todo']);
  });

  it('of a week offline all arrive, a thousand of them, after one renewal of the token', async () => {
    const phone = await phoneOf(manager);
    phone.network.offline = true;
    for (let count = 0; count < 1000; count++) {
      server.travelBy(10 * MINUTE);
      phone.commit(
        createRow('task', randomUUID(), {
          title: `Task ${count}`,
          assigneeId: ana.id,
          priority: 'low',
        }),
      );
    }
    await phone.restart();
    await phone.sync();
    Object.assign(phone.network, { offline: false, calls: [] });
    await Promise.all([phone.sync(), phone.client.refresh()]);
    expect(phone.state).toMatchObject({ outbox: [], refused: [] });
    expect(phone.state.copy.confirmed.all('task')).toHaveLength(1001);
    expect(phone.network.calls.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
  });
});

describe('something in the way', () => {
  it.each([200, 401, 403, 502])('that answers %i with a page loses nothing', async (status) => {
    const phone = await phoneOf(manager);
    phone.network.fate = () => ({ status, body: '<h1>Welcome to our Wi-Fi</h1>' });
    phone.commit(edit({ title: 'Kept' }));
    await phone.sync();
    expect(phone.state.outbox).toHaveLength(1);
    phone.network.fate = () => undefined;
    await phone.sync();
    expect((await stored()).title).toBe('Kept');
  });

  it('that takes only small requests gets smaller ones, and an entry too large for it is refused', async () => {
    const phone = await phoneOf(manager);
    phone.network.fate = (_, body) => body.length > 1500 && { status: 413, body: 'Too large' };
    for (const length of [900, 2000, 800]) phone.commit(edit({ description: 'x'.repeat(length) }));
    await phone.sync();
    expect(phone.state).toMatchObject({
      outbox: [],
      refused: [{ refusal: { code: 'too_large' } }],
    });
    expect((await stored()).description).toHaveLength(800);
  });
});

describe('access', () => {
  it('that has expired clears the copy, but keeps the outbox for the next sign-in', async () => {
    const phone = await phoneOf(manager);
    await manager.call('post', '/auth/sign-out').send({ everywhere: true });
    phone.commit(edit({ title: 'Kept' }));
    await phone.sync();
    expect(phone.session).toMatchObject({ account: null, expired: true });
    await expect.poll(() => phone.storedKeys('copy')).toEqual([]);

    await phone.signIn();
    expect((await stored()).title).toBe('Kept');
  });

  it('that is taken away clears the device, and says so', async () => {
    const phone = await phoneOf(ana);
    await owner.edit('member', ana.id, { active: false });
    await phone.sync();
    expect([phone.replica, phone.session.lostWorkspace]).toEqual([undefined, 'Corner Café']);
    await expect.poll(() => phone.storedKeys('copy')).toEqual([]);
  });

  it('that was taken away while the app was closed clears the device too', async () => {
    const phone = await phoneOf(ana);
    await phone.kill();
    await owner.edit('member', ana.id, { active: false });
    phone.network.fate = (call) => call === 'GET /sync' && 'lost';
    await phone.start();
    await phone.client.refresh();
    expect(phone.session.lostWorkspace).toBe('Corner Café');
    await expect.poll(() => phone.storedKeys('copy')).toEqual([]);
  });

  it('is given up by signing out, which counts unsent work first and leaves nothing', async () => {
    const phone = await phoneOf(manager);
    phone.network.offline = true;
    phone.commit(edit({ title: 'Unsent' }));
    expect(await phone.client.countUnsent()).toBe(1);
    await phone.client.signOut();
    await expect
      .poll(() => [...phone.disk.values.values(), ...phone.disk.secrets.values()].join())
      .not.toMatch(/Mop|Unsent|Café|oken|@/);
  });
});
