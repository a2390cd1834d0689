import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createRow } from '../../changes/steps';
import { createTeam } from '../../test/team';
import { buildCancelSteps, buildConfirmStep, buildResolveStep, storeCommand } from './commandRule';

const createTask = { type: 'task.create', fields: { title: 'Mop' } };
const createGroup = { type: 'group.create', fields: { name: 'Bar' } };

let team, commandId;

beforeEach(() => {
  team = createTeam();
  commandId = randomUUID();
});

const storeActions = (actions) =>
  team.run(team.ana.id, (tx) => storeCommand(tx, { id: commandId, transcript: 'Mop', actions }));
const getCommand = () => team.get('voiceCommand', commandId);
const resolveAction = (index, status) => buildResolveStep({ commandId, index }, status);

test.each([
  ['no action', [], 'failed'],
  ['only a forbidden action', [createGroup], 'failed'],
  ['an allowed action', [createGroup, createTask], 'proposed'],
])('a new command with %s', (_name, actions, expectedStatus) => {
  storeActions(actions);
  expect(getCommand().status).toBe(expectedStatus);
});

test.each([
  [['cancelled'], 'proposed'],
  [['cancelled', 'cancelled'], 'cancelled'],
  [['cancelled', 'failed'], 'failed'],
  [['confirmed', 'cancelled'], 'confirmed'],
])('two actions resolved as %j leave the command %s', (statuses, expectedStatus) => {
  storeActions([createTask, createTask]);
  team.ana.do(statuses.map((status, index) => resolveAction(index, status)));
  expect(getCommand().status).toBe(expectedStatus);
});

test('a confirmed action stores the id of the row that it created', () => {
  storeActions([createTask]);
  const step = createRow('task', randomUUID(), createTask.fields);
  team.ana.do([step, buildConfirmStep({ commandId, index: 0 }, createTask.type, [step])]);
  expect(getCommand().actions).toMatchObject([{ status: 'confirmed', rowId: step.id }]);
});

test('a second confirmation is refused together with its change', () => {
  storeActions([createTask]);
  const buildChange = () => [
    createRow('task', randomUUID(), createTask.fields),
    resolveAction(0, 'confirmed'),
  ];
  team.ana.do(buildChange());
  expect(team.ana.refusal(buildChange())).toBe('action_resolved');
  expect(team.all('task')).toHaveLength(1);
});

test('cancelling a command leaves its confirmed actions confirmed', () => {
  storeActions([createTask, createTask]);
  team.ana.do(resolveAction(0, 'confirmed'));
  team.ana.do(buildCancelSteps(getCommand()));
  expect(getCommand().actions).toMatchObject([{ status: 'confirmed' }, { status: 'cancelled' }]);
});

test('only the speaker can resolve an action', () => {
  storeActions([createTask]);
  expect(team.owner.refusal(resolveAction(0, 'cancelled'))).toBe('gone');
});

test('an index out of range is refused', () => {
  storeActions([createTask]);
  expect(team.ana.refusal(resolveAction(1, 'confirmed'))).toBe('gone');
});
