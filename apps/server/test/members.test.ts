import { once } from 'node:events';
import { io } from 'socket.io-client';
import { beforeEach, expect, it } from 'vitest';
import { createTeam } from './support/people';
import { useServer } from './support/server';

const server = useServer();
let owner, manager, ana;

beforeEach(async () => {
  ({ owner, manager, ana } = await createTeam(server));
});

const postInvite = (member) => member.call('post', '/invites').send({ role: 'employee' });

it('denies a deactivated member’s next call', async () => {
  await owner.edit('member', ana.id, { active: false });
  expect((await ana.call('get', '/sync').expect(403)).body.error.code).toBe('no_access');
});

it('disconnects a deactivated member’s socket', async () => {
  const socket = io(server.url, { transports: ['websocket'], auth: { token: ana.token } });
  await once(socket, 'connect');
  const disconnection = once(socket, 'disconnect');
  await owner.edit('member', ana.id, { active: false });
  expect(await disconnection).toContain('io server disconnect');
});

it('does not let a deactivated member rejoin with an invite', async () => {
  await owner.edit('member', ana.id, { active: false });
  const { code } = (await postInvite(owner)).body;
  const { body } = await ana.call('post', '/workspaces/join').send({ code, displayName: 'Ana' });
  expect(body.error.code).toBe('member_deactivated');
});

it('restores a reactivated member’s membership', async () => {
  await owner.edit('member', ana.id, { active: false });
  await owner.edit('member', ana.id, { active: true });
  expect((await ana.call('get', '/me')).body.memberships).toMatchObject([{ memberId: ana.id }]);
});

it('resets a demoted manager’s replica to the employee view', async () => {
  await owner.create('clientRequest', { clientName: 'Harbour Offices' });
  const { cursor } = await manager.pull();
  await owner.edit('member', manager.id, { role: 'employee' });
  const { reset, changes } = await manager.pull(cursor);
  expect(reset).toBe(true);
  expect(changes.clientRequest).toBeUndefined();
});

it('moves the permission to invite with the ownership', async () => {
  await owner.edit('workspace', owner.workspaceId, { ownerId: ana.id });
  expect((await postInvite(owner)).status).toBe(403);
  expect((await postInvite(ana)).status).toBe(200);
});
