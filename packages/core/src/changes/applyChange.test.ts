import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { createRow, editRow } from '../index';
import { plan, span } from '../test/shifts';
import { berlin, createTeam } from '../test/team';

let team, manager, ana, ben;
beforeEach(() => {
  team = createTeam();
  ({ manager, ana, ben } = team);
});

const splitByField = ({ entity, id, set }) =>
  Object.entries(set).map(([field, value]) => editRow(entity, id, { [field]: value }));

it('creates related rows from edits in any order', () => {
  const [requestId, taskId] = [randomUUID(), randomUUID()];
  const steps = [
    createRow('clientRequest', requestId, { clientName: 'Harbour Offices' }),
    createRow('task', taskId, { title: 'Fix sink', requestId }),
    createRow('task', randomUUID(), { title: 'Buy washer', parentTaskId: taskId }),
    createRow('checklistItem', randomUUID(), { taskId, text: 'Close the valve' }),
  ].flatMap(splitByField);

  fc.assert(
    fc.property(fc.shuffledSubarray(steps, { minLength: steps.length }), (shuffledSteps) => {
      expect(createTeam().manager.refusal(shuffledSteps)).toBeUndefined();
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('validates the merged row when the fields of two rows are interleaved', () => {
  const shiftIds = [ana, ben].map((member) => plan(team, member, '01-11 09:00-17:00'));
  const { startAt, endAt } = span('01-12 09:00-17:00');
  manager.do([
    ...shiftIds.map((id) => editRow('shift', id, { startAt })),
    ...shiftIds.map((id) => editRow('shift', id, { endAt })),
  ]);
  expect(team.all('shift')).toMatchObject(Array(2).fill({ startAt, endAt }));
});

it('applies an intent after the preceding edits of other rows', () => {
  const taskId = manager.create('task', { title: 'Mop', status: 'in_progress' });
  const itemId = manager.create('checklistItem', { taskId, text: 'Corners' });
  manager.do([
    editRow('task', taskId, { priority: 'high' }),
    editRow('checklistItem', itemId, { done: true }),
    editRow('task', taskId, { status: 'done' }),
  ]);
  expect(team.get('task', taskId).status).toBe('done');
});

it.each(['deadline', 'postponedTo'])('reads a date-only %s as 23:59 in the workspace', (field) => {
  const taskId = manager.create('task', { title: 'Mop', [field]: '2027-03-28' });
  expect(team.get('task', taskId).deadline).toBe(berlin('03-28 23:59'));
});
