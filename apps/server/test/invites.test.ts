import { DAY } from '@crewlark/core';
import { expect, it, vi } from 'vitest';
import { createTeam, signIn } from './support/people';
import { useServer } from './support/server';

const server = useServer();

const invite = async (owner) =>
  (await owner.call('post', '/invites').send({ role: 'employee' }).expect(200)).body;

async function join(person, code) {
  const { status, body } = await person
    .call('post', '/workspaces/join')
    .send({ code, displayName: 'Newcomer' });
  return [status, body.error?.code ?? body.member.role];
}

it('makes the founder the owner of an empty workspace', async () => {
  const { owner } = await createTeam(server);
  const { changes } = await owner.pull();
  expect(changes.workspace).toMatchObject([
    { name: 'Corner Café', ownerId: owner.id, autoApprove: false },
  ]);
  expect(changes.bonusRule).toMatchObject([
    { pointsOnTime: 5, pointsLatePenalty: 3, monthlyTarget: 200 },
  ]);
  expect(changes.task).toBeUndefined();
});

it('lets one of two people in with a code, however it is typed', async () => {
  const { code } = await invite((await createTeam(server)).owner);
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  const people = [await signIn(server), await signIn(server)];
  const answers = await Promise.all(people.map((person) => join(person, typed)));
  expect(answers.sort()).toEqual([
    [200, 'employee'],
    [409, 'invite_used'],
  ]);
});

it('tells unknown, revoked and expired codes apart', async () => {
  const { owner } = await createTeam(server);
  const [revoked, old] = [await invite(owner), await invite(owner)];
  await owner.remove('invite', revoked.id);
  server.travelBy(7 * DAY);
  const person = await signIn(server);
  expect(await join(person, 'NOSUCHCODE')).toEqual([404, 'invite_unknown']);
  expect(await join(person, revoked.code)).toEqual([404, 'invite_unknown']);
  expect(await join(person, old.code)).toEqual([410, 'invite_expired']);
});

it('does not spend a code on someone who is already a member', async () => {
  const { owner, ana } = await createTeam(server);
  const { code } = await invite(owner);
  expect(await join(ana, code)).toEqual([409, 'already_member']);
  expect(await join(await signIn(server), code)).toEqual([200, 'employee']);
});

it('leaves the code unused when a join fails with a server error', async () => {
  const { pool, log } = server.runtime;
  const { code } = await invite((await createTeam(server)).owner);
  const user = await signIn(server);
  vi.spyOn(log, 'error').mockReturnValueOnce(undefined);
  await pool.query(
    `CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE ''Injected''; END';
     CREATE TRIGGER fail_insert BEFORE INSERT ON member EXECUTE FUNCTION raise_error()`,
  );
  const failedJoin = await join(user, code);
  await pool.query('DROP FUNCTION raise_error CASCADE');

  expect(failedJoin).toEqual([500, 'server_error']);
  expect(await join(user, code)).toEqual([200, 'employee']);
});

it('lets only the owner invite, and never as owner', async () => {
  const { owner, manager } = await createTeam(server);
  expect((await manager.call('post', '/invites').send({ role: 'employee' })).status).toBe(403);
  expect((await owner.call('post', '/invites').send({ role: 'owner' })).status).toBe(400);
});

it('asks a member of two workspaces to name one, and keeps others out', async () => {
  const [first, second] = [await createTeam(server), await createTeam(server)];
  first.ana.workspaceId = second.owner.workspaceId;
  expect((await first.ana.call('get', '/sync')).body.error.code).toBe('no_access');

  await join(first.ana, (await invite(second.owner)).code);
  await first.ana.call('get', '/sync').expect(200);
  first.ana.workspaceId = undefined;
  expect((await first.ana.call('get', '/sync')).status).toBe(400);
});
