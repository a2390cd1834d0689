import { expect, test } from 'vitest';
import { getTaskChoices, successorId } from '../index';
import { berlin, createTeam } from '../test/team';

function listChoices(team, person, id) {
  const choices = getTaskChoices(
    team,
    team.get('member', person.id),
    team.get('task', id),
    team.now,
  );
  return Object.keys(choices).filter((choice) => choices[choice]);
}

test('whoever took a group task works on it, and the rest of the group only ticks', () => {
  const team = createTeam();
  const groupId = team.manager.create('group', {
    name: 'Bar',
    memberIds: [team.ana.id, team.ben.id],
  });
  const id = team.manager.create('task', {
    title: 'Mop',
    groupId,
    repeatRule: 'daily',
    deadline: berlin('01-04 17:00'),
  });
  team.ana.edit('task', id, { take: true });
  expect(listChoices(team, team.ana, id)).toEqual([
    'tick',
    'postpone',
    'skip',
    'putBack',
    'sayStuck',
  ]);
  expect(listChoices(team, team.ben, id)).toEqual(['tick']);
});

test('a personal task is edited by its author, and once done is only copied or deleted', () => {
  const team = createTeam();
  const id = team.ana.create('task', { title: 'Practise latte art' });
  expect(listChoices(team, team.ana, id)).toEqual([
    'tick',
    'postpone',
    'edit',
    'editChecklist',
    'duplicate',
    'delete',
  ]);
  team.ana.complete(id);
  expect(listChoices(team, team.manager, id)).toEqual(['duplicate', 'delete']);
});

test('an employee cannot tick the next round of a repeat before it opens', () => {
  const team = createTeam();
  const id = team.manager.create('task', {
    title: 'Check the fridges',
    assigneeId: team.ana.id,
    repeatRule: 'daily',
    deadline: berlin('01-04 17:00'),
  });
  team.ana.complete(id);
  expect(listChoices(team, team.ana, successorId(id))).not.toContain('tick');
  team.now = berlin('01-04 17:01');
  expect(listChoices(team, team.ana, successorId(id))).toContain('tick');
});
