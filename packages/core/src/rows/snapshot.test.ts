import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { agedOut, editRow, replay, toChange } from '../index';
import { berlin, createTeam } from '../test/team';

it('keeps the identity of all that a change leaves alone', () => {
  const team = createTeam();
  const [first, second] = ['A', 'B'].map((title) => team.manager.create('task', { title }));
  const [item] = [first, second].map((taskId) =>
    team.manager.create('checklistItem', { taskId, text: 'Step' }),
  );
  const before = team.rows;
  team.manager.edit('checklistItem', item, { done: true });

  expect(team.list('checklist', first)).toMatchObject([{ done: true }]);
  expect(before.list('checklist', first)).toMatchObject([{ done: false }]);
  expect(team.list('checklist', second)).toBe(before.list('checklist', second));
  expect(team.all('task')).toBe(before.all('task'));
});

it('replays unsent changes, passing over one that no longer fits and others’ notices', () => {
  const team = createTeam();
  const id = team.manager.create('task', { title: 'A' });
  const changes = [{ status: 'done' }, { assigneeId: team.ana.id }].map((fields) =>
    toChange(randomUUID(), team.now, [editRow('task', id, fields)]),
  );
  const shown = replay(
    team.rows,
    { workspaceId: team.workspaceId, actorId: team.manager.id, now: team.now },
    changes,
  );
  expect(shown.get('task', id)).toMatchObject({ status: 'todo', assigneeId: team.ana.id });
  expect(shown.all('notice')).toEqual([]);
});

it('ages out closed work after 30 days, unless open work still counts it', () => {
  const team = createTeam();
  const open = team.manager.create('task', { title: 'Open' });
  team.manager.create('task', { title: 'Counted', parentTaskId: open, status: 'cancelled' });
  const old = team.manager.create('task', { title: 'Old', status: 'cancelled' });

  expect(agedOut(team.rows, berlin('02-03 08:00'))).toEqual([]);
  const gone = agedOut(team.rows, berlin('02-03 08:01')).map(({ id }) => id);
  expect(gone).toEqual([old, ...team.list('activity', old).map(({ id }) => id)]);
});
