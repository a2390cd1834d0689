import { expect, test } from 'vitest';
import { filterTasks, NOBODY } from '../index';
import { berlin, createTeam } from '../test/team';

const team = createTeam();
const { owner, manager, ana, ben } = team;
const bar = manager.create('group', { name: 'Bar', memberIds: [ana.id, manager.id] });
const floor = manager.create('group', { name: 'Floor', memberIds: [ben.id] });
manager.create('task', { title: 'Late', assigneeId: ana.id, deadline: berlin('01-03 10:00') });
manager.create('task', { title: 'Free', groupId: bar });
ben.complete(manager.create('task', { title: 'Swept', groupId: floor, assigneeId: ben.id }));

test.each([
  ['an employee starts with their own', ana, {}, ['Late']],
  ['a manager starts with all', manager, {}, ['Late', 'Free', 'Swept']],
  ['a link gives an employee no All', ana, { scope: 'all' }, ['Late']],
  ['Group is the groups that one is in', manager, { scope: 'group' }, ['Free']],
  ['Group is every group for a manager in none', owner, { scope: 'group' }, ['Free', 'Swept']],
  ['a manager may pick any group', manager, { scope: 'group', groupId: floor }, ['Swept']],
  ['a link to a group opens Group', ana, { groupId: bar }, ['Free']],
  ['by assignee', manager, { assigneeId: ben.id }, ['Swept']],
  ['unassigned', manager, { assigneeId: NOBODY }, ['Free']],
  ['by status', manager, { status: 'done' }, ['Swept']],
  ['overdue', manager, { overdue: true }, ['Late']],
  ['filters add up', manager, { overdue: true, groupId: bar }, []],
])('%s', (_, person, filter, titles) => {
  const viewpoint = {
    member: team.get('member', person.id),
    groups: team.all('group'),
    now: team.now,
  };
  expect(filterTasks(team.all('task'), filter, viewpoint).map(({ title }) => title)).toEqual(
    titles,
  );
});
