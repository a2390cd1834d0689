import { expect, test } from 'vitest';
import { berlin, createTeam } from '../test/team';
import { candidatesFor } from './candidates';

const team = createTeam();
const plan = (person, from, to) =>
  team.manager.create('shift', { memberId: person.id, startAt: berlin(from), endAt: berlin(to) });
plan(team.owner, '01-04 07:00', '01-04 15:00');
plan(team.ben, '01-05 09:00', '01-05 13:00');
plan(team.manager, '01-05 20:00', '01-06 02:00');
team.manager.create('dayOff', {
  memberId: team.ana.id,
  startDay: '2027-01-05',
  endDay: '2027-01-05',
  status: 'approved',
});
team.manager.create('task', { title: 'Mop', assigneeId: team.ben.id });
team.ben.complete(team.manager.create('task', { title: 'Sweep', assigneeId: team.ben.id }));

const candidates = (task) =>
  candidatesFor(team, task, { workspace: team.get('workspace', team.workspaceId), now: team.now });
const names = (people) => people.map(({ member }) => member.displayName);

test.each([
  [null, ['Olga']],
  ['01-01 12:00', ['Olga']],
  ['01-05 13:00', ['Ben']],
  ['01-05 15:00', []],
  ['01-05 23:59', ['Ben', 'Max']],
  ['01-06 01:00', ['Max']],
])('on shift for the deadline %s: %j', (deadline, expected) => {
  const people = candidates({ deadline: deadline && berlin(deadline) });
  expect(names(people.filter(({ onShift }) => onShift))).toEqual(expected);
});

test('the group comes first, then who works, and who is off comes last', () => {
  const groupId = team.manager.create('group', { name: 'Office', memberIds: [team.owner.id] });
  const people = candidates({ groupId, deadline: berlin('01-05 21:00') });
  expect(names(people)).toEqual(['Olga', 'Max', 'Ben', 'Ana']);
  expect(people).toMatchObject([
    { inGroup: true },
    { onShift: true },
    { openTasks: 1 },
    { dayOff: true },
  ]);
});
