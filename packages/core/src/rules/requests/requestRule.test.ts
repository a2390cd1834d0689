import { expect, it } from 'vitest';
import { deleteRow, editRow } from '../../index';
import { createTeam } from '../../test/team';

function requestWithTasks() {
  const team = createTeam();
  const id = team.manager.create('clientRequest', { clientName: 'Harbour' });
  const status = () => team.get('clientRequest', id)?.status;
  const link = () =>
    team.manager.create('task', { title: 'Part', assigneeId: team.ana.id, requestId: id });
  return { ...team, id, status, link };
}

it('is in progress from its first task, and ready once none is open', () => {
  const { manager, ana, id, status, link } = requestWithTasks();
  expect(status()).toBe('new');
  const [first, second] = [link(), link()];
  expect(status()).toBe('in_progress');

  ana.complete(first);
  expect(manager.heard('request_ready')).toBe(0);
  expect(manager.attempt(editRow('clientRequest', id, { status: 'done' })).error).toMatchObject({
    code: 'blocked',
    details: { items: [{ id: second }] },
  });

  ana.complete(second);
  expect([manager.heard('request_ready'), status()]).toEqual([1, 'in_progress']);
  manager.edit('clientRequest', id, { status: 'done' });
  link();
  expect(status()).toBe('in_progress');
});

it.each([
  [{ deleted: true, linkedTasks: 'cancel' }, 'cancelled', false],
  [{ deleted: true, linkedTasks: 'unlink' }, 'todo', false],
  [{ deleted: true }, 'todo', false],
  [{ status: 'cancelled', linkedTasks: 'cancel' }, 'cancelled', true],
  [{ status: 'cancelled', linkedTasks: 'unlink' }, 'todo', false],
])('with %j leaves an open task %s', (fields, status, linked) => {
  const { owner, manager, ana, get, id, link } = requestWithTasks();
  const [open, done] = [link(), link()];
  ana.complete(done);
  manager.edit('clientRequest', id, fields);
  expect(get('task', open)).toMatchObject({ status, requestId: linked ? id : null });
  expect(get('task', done).status).toBe('done');
  expect(owner.heard('request_ready')).toBe(0);
});

it('is not an employee’s to change', () => {
  const { ana, id, link } = requestWithTasks();
  link();
  expect(ana.refusal(editRow('clientRequest', id, { clientName: 'Other' }))).toBe('role');
  expect(ana.refusal(deleteRow('clientRequest', id))).toBe('role');
});
