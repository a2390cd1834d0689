import { expect, it } from 'vitest';
import { berlin, createTeam } from '../test/team';
import { movesWithRequest } from './moving';

function scene(wasDue) {
  const team = createTeam(berlin('03-20 08:00'));
  const requestId = team.manager.create('clientRequest', {
    clientName: 'Ada',
    dueAt: wasDue && berlin(wasDue),
  });
  return {
    team,
    add: (fields) => team.manager.create('task', { title: 'Task', requestId, ...fields }),
    moveTo: (due) =>
      movesWithRequest(team, team.get('clientRequest', requestId), {
        dueAt: berlin(due),
        now: team.now,
        zone: 'Europe/Berlin',
      }),
  };
}

// prettier-ignore
it.each([
  ['keeps its time over a clock change', '03-26 23:59', '03-30 23:59', '03-25 09:00', '03-29 09:00'],
  ['stays due together with the request', '03-26 23:59', '03-27 10:00', '03-26 23:59', '03-27 10:00'],
  ['stays ahead of a request due earlier in the day', '03-26 18:00', '03-26 12:00', '03-26 16:00', '03-26 12:00'],
  ['stays behind a request that it follows up', '03-24 18:00', '03-25 18:00', '03-26 09:00', '03-27 09:00'],
  ['is not moved into the past', '03-26 23:59', '03-22 23:59', '03-21 09:00', '03-20 23:59'],
  ['comes forward to a first date', null, '03-22 12:00', '03-25 09:00', '03-22 12:00'],
  ['is left where it already fits a first date', null, '03-22 12:00', '03-21 09:00', undefined],
])('a task %s', (_, wasDue, due, deadline, expected) => {
  const { add, moveTo } = scene(wasDue);
  add({ deadline: berlin(deadline) });
  expect(moveTo(due)[0]?.to).toBe(expected && berlin(expected));
});

it('moves subtasks too, and leaves finished and undated tasks', () => {
  const { team, add, moveTo } = scene('03-26 23:59');
  const parentTaskId = add({ deadline: berlin('03-25 12:00') });
  const subtask = add({ deadline: berlin('03-25 09:00'), parentTaskId, requestId: null });
  team.ana.complete(add({ deadline: berlin('03-25 09:00'), assigneeId: team.ana.id }));
  add({});
  expect(moveTo('03-27 23:59').map(({ taskId }) => taskId)).toEqual([subtask, parentTaskId]);
});

it('does not move a subtask past its parent', () => {
  const { add, moveTo } = scene('03-21 18:00');
  const parentTaskId = add({ deadline: berlin('03-21 16:00') });
  const taskId = add({ deadline: berlin('03-21 07:00'), parentTaskId, requestId: null });
  expect(moveTo('03-20 18:00')[0]).toMatchObject({ taskId, to: berlin('03-20 16:00') });
});
