import { expect, test } from 'vitest';
import { taskChoices } from '../index';
import { berlin, createTeam } from '../test/team';

function choicesOf(team, person, id) {
  const choices = taskChoices(team, team.get('member', person.id), team.get('task', id));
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
  expect(choicesOf(team, team.ana, id)).toEqual([
    'tick',
    'postpone',
    'skip',
    'putBack',
    'sayStuck',
  ]);
  expect(choicesOf(team, team.ben, id)).toEqual(['tick']);
});

test('a personal task is edited by its author, and once done is only copied or deleted', () => {
  const team = createTeam();
  const id = team.ana.create('task', { title: 'Practise latte art' });
  expect(choicesOf(team, team.ana, id)).toEqual([
    'tick',
    'postpone',
    'edit',
    'editChecklist',
    'duplicate',
    'delete',
  ]);
  team.ana.complete(id);
  expect(choicesOf(team, team.manager, id)).toEqual(['duplicate', 'delete']);
});
