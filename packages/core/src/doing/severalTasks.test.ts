import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { applyChange, editSeveral, toChange } from '../index';
import { berlin, createTeam } from '../test/team';

function editAll(team, person, edit) {
  const context = { workspaceId: team.workspaceId, actorId: person.id, now: team.now };
  const preview = (steps) => applyChange(team, context, toChange(randomUUID(), team.now, steps));
  const { steps, leftOut } = editSeveral(team.all('task'), () => edit, preview);
  person.do(steps);
  return leftOut.map(({ task, reason }) => [task.title, reason]);
}

test('a task that cannot be changed is named, and holds up no other', () => {
  const team = createTeam();
  const groupId = team.manager.create('group', { name: 'Bar', memberIds: [team.ana.id] });
  const own = team.ana.create('task', { title: 'Own' });
  team.manager.create('task', { title: "Ben's", groupId, assigneeId: team.ben.id });
  team.ana.complete(team.ana.create('task', { title: 'Done' }));

  expect(editAll(team, team.ana, { postponedTo: berlin('01-09 10:00') })).toEqual([
    ["Ben's", 'taken'],
    ['Done', 'closed'],
  ]);
  expect(team.get('task', own).deadline).toBe(berlin('01-09 10:00'));
});

test('a task and its subtask can be cancelled together', () => {
  const team = createTeam();
  const parentTaskId = team.manager.create('task', { title: 'Party' });
  team.manager.create('task', { title: 'Cake', parentTaskId });
  expect(editAll(team, team.manager, { status: 'cancelled' })).toEqual([]);
  expect(team.all('task').map(({ status }) => status)).toEqual(['cancelled', 'cancelled']);
});
