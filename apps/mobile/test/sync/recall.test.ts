import { DAY } from '@crewlark/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTeam } from '../../../server/test/support/people';
import { useServer } from '../../../server/test/support/server';
import { phoneOf } from './support/phone';

const server = useServer();
let manager, id;
beforeEach(async () => {
  ({ manager } = await createTeam(server));
  id = await manager.create('task', { title: 'Mop', status: 'cancelled' });
  server.travelBy(31 * DAY);
  await manager.refresh();
  await manager.create('task', { title: 'Sweep' });
});

describe('an older task', () => {
  it('joins the copy when opened, stays current, and is pruned again', async () => {
    const phone = await phoneOf(manager);
    expect(phone.state.rows.get('task', id)).toBeUndefined();

    await phone.replica.recall({ entity: 'task', id });
    await manager.create('activity', { taskId: id, text: 'Why?' });
    await phone.sync();
    expect(phone.state.rows.get('task', id).title).toBe('Mop');
    const kinds = phone.state.rows.list('activity', id).map(({ kind }) => kind);
    expect(kinds.sort()).toEqual(['cancelled', 'comment', 'created']);

    await phone.putAway();
    await phone.restart();
    expect(phone.state.rows.get('task', id)).toBeUndefined();
  });

  it('stays deleted when the pull that removes it overtakes the answer', async () => {
    const phone = await phoneOf(manager);
    phone.network.afterReply = async (call) => {
      if (!call.includes('/records/')) return;
      phone.network.afterReply = () => undefined;
      await manager.remove('task', id);
      await phone.sync();
    };
    await phone.replica.recall({ entity: 'task', id });
    expect(phone.state.rows.get('task', id)).toBeUndefined();
  });
});
