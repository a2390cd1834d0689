import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  byOrder,
  dayOf,
  editRow,
  instantAt,
  isOpen,
  isStaleRepeat,
  nextSlot,
  plusDays,
  successorId,
  timeOf,
  weekdayOf,
} from '../../index';
import { berlin, createTeam } from '../../test/team';

function repeating(repeatRule, deadline, fields = {}) {
  const team = createTeam();
  const id = team.manager.create('task', {
    title: 'Bins',
    assigneeId: team.ana.id,
    bonusPoints: 10,
    repeatRule,
    deadline,
    ...fields,
  });
  return { ...team, team, id, next: () => team.get('task', successorId(id)) };
}

function deadlinesAfter(rounds, ...task) {
  const { manager, get, id: first } = repeating(...task);
  let id = first;
  return Array.from({ length: rounds }, () => {
    manager.complete(id);
    id = successorId(id);
    return get('task', id).deadline;
  });
}

describe('the next instance', () => {
  it('falls on the last day of a short month, and then goes back', () => {
    expect(deadlinesAfter(1, 'monthly', berlin('01-30 09:00'))).toEqual([berlin('02-28 09:00')]);
    expect(deadlinesAfter(1, 'monthly', '2028-01-30T08:00:00Z')).toEqual([
      '2028-02-29T08:00:00.000Z',
    ]);
    expect(deadlinesAfter(3, 'monthly', berlin('01-31 09:00'))).toEqual(
      ['02-28 09:00', '03-31 09:00', '04-30 09:00'].map(berlin),
    );
  });

  it('keeps its wall-clock time when the clocks change', () => {
    expect(deadlinesAfter(1, 'daily', '2027-03-27T08:00:00Z')).toEqual([
      '2027-03-28T07:00:00.000Z',
    ]);
    expect(deadlinesAfter(2, 'daily', berlin('03-27 02:30'))).toEqual(
      ['03-28 03:30', '03-29 02:30'].map(berlin),
    );
  });

  it('follows intervals and weekdays', () => {
    const monday = berlin('01-04 09:00');
    const on = (...days) => days.map((day) => berlin(`${day} 09:00`));
    expect(deadlinesAfter(2, 'weekly', monday, { repeatEvery: 2 })).toEqual(on('01-18', '02-01'));
    expect(deadlinesAfter(3, 'daily', monday, { repeatDays: [1, 3, 5] })).toEqual(
      on('01-06', '01-08', '01-11'),
    );
    expect(deadlinesAfter(3, 'daily', monday, { repeatDays: [1, 0], repeatEvery: 2 })).toEqual(
      on('01-10', '01-18', '01-24'),
    );
  });

  it('is the only open task after an early finish, and is made once', () => {
    const { team, ana, id } = repeating('weekly', berlin('01-08 12:00'));
    team.now = berlin('01-06 10:00');
    ana.complete(id);
    ana.edit('task', id, { status: 'done' });
    expect(team.all('task').filter(isOpen)).toMatchObject([
      { deadline: berlin('01-15 12:00'), status: 'todo' },
    ]);
  });

  it('has the checklist unticked in order, and subtasks to do, but no comments', () => {
    const { manager, ana, id, list, next, history } = repeating('daily', berlin('01-04 18:00'));
    for (const text of ['A', 'B', 'C']) {
      ana.edit('checklistItem', manager.create('checklistItem', { taskId: id, text }), {
        done: true,
      });
    }
    const subtask = manager.create('task', {
      title: 'Lid',
      parentTaskId: id,
      assigneeId: ana.id,
      deadline: berlin('01-04 12:00'),
    });
    ana.edit('task', subtask, { postponedTo: berlin('01-04 13:00') });
    ana.create('activity', { taskId: id, text: 'Heavy today' });
    ana.complete(subtask);
    ana.complete(id);

    const ticks = (taskId) =>
      list('checklist', taskId)
        .toSorted(byOrder)
        .map(({ text, done }) => `${text} ${done}`);
    expect(ticks(id)).toEqual(['A true', 'B true', 'C true']);
    expect(ticks(next().id)).toEqual(['A false', 'B false', 'C false']);
    expect(list('subtasks', next().id)).toMatchObject([
      { title: 'Lid', status: 'todo', deadline: berlin('01-05 12:00'), postponeCount: 0 },
    ]);
    expect(history(next().id).map(({ kind }) => kind)).toEqual(['repeated']);
    expect(next().createdBy).toBe(manager.id);
  });

  it('is not moved by a postponement, but is by a new deadline', () => {
    const postponed = repeating('weekly', berlin('01-09 10:00'));
    postponed.ana.edit('task', postponed.id, { postponedTo: berlin('01-10 10:00') });
    postponed.ana.complete(postponed.id);
    expect(postponed.next()).toMatchObject({ deadline: berlin('01-16 10:00'), postponeCount: 0 });

    const moved = repeating('weekly', berlin('01-09 10:00'));
    moved.manager.edit('task', moved.id, { deadline: berlin('01-10 11:00') });
    moved.ana.complete(moved.id);
    expect(moved.next().deadline).toBe(berlin('01-17 11:00'));
  });

  it('is unassigned again where the task was taken from a group', () => {
    const { manager, ana, id, next } = repeating('daily', berlin('01-04 18:00'), {
      assigneeId: null,
    });
    const groupId = manager.create('group', { name: 'Bar', memberIds: [ana.id] });
    manager.edit('task', id, { groupId });
    ana.complete(id);
    expect(next()).toMatchObject({ assigneeId: null, groupId });
  });

  it('cannot be started by an employee before the last deadline has passed', () => {
    const { team, ana, id, next } = repeating('daily', berlin('01-04 18:00'));
    ana.complete(id);
    const start = editRow('task', next().id, { status: 'in_progress' });
    expect(ana.attempt(start).error.code).toBe('not_yet');
    expect(ana.points()).toBe(15);
    team.now = berlin('01-04 18:01');
    ana.do(start);
  });

  it('pays nothing when born overdue, unless it is skipped forward', () => {
    const { team, ana, id, next } = repeating('daily', berlin('01-04 18:00'));
    team.now = berlin('01-08 09:00');
    ana.complete(id);
    ana.complete(next().id);
    expect(ana.points()).toBe(7);

    const third = successorId(next().id);
    expect(isStaleRepeat(team.get('task', third), team.all('workspace')[0], team.now)).toBe(true);
    ana.edit('task', third, { skip: true, status: 'in_progress' });
    ana.complete(third);
    expect(ana.points()).toBe(22);
  });

  it('pays for each day of a week worked offline', () => {
    const { team, ana, id } = repeating('daily', berlin('01-04 18:00'));
    team.now = berlin('01-09 09:00');
    ana.complete(id, berlin('01-04 17:00'));
    ana.complete(successorId(id), berlin('01-05 17:00'));
    expect(ana.points()).toBe(30);
  });

  it('is always later, at the same time of day, on a chosen weekday', () => {
    const series = fc.record({
      timezone: fc.constantFrom(
        'Europe/Berlin',
        'America/Santiago',
        'Australia/Lord_Howe',
        'Asia/Kolkata',
      ),
      start: fc.nat(730),
      delay: fc.nat(90),
      repeatRule: fc.constantFrom('daily', 'weekly', 'monthly'),
      repeatEvery: fc.integer({ min: 1, max: 5 }),
      repeatDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    });
    const holds = fc.property(series, ({ timezone, start, delay, ...repeat }) => {
      const on = (offset) => instantAt(plusDays('2027-01-01', offset), '09:30', timezone);
      const slot = nextSlot(
        { ...repeat, anchorAt: on(start), deadline: on(start + delay) },
        { timezone, weekStartsOn: 1 },
      );
      expect(slot > on(start + delay)).toBe(true);
      expect(timeOf(slot, timezone)).toBe('09:30');
      if (repeat.repeatRule === 'daily' && repeat.repeatDays.length > 0) {
        expect(repeat.repeatDays).toContain(weekdayOf(dayOf(slot, timezone)));
      }
    });
    fc.assert(holds, { seed: 2027, numRuns: 300 });
  });
});

describe('skipping', () => {
  it('goes to the first slot from today, and records what was missed', () => {
    const { team, ana, id } = repeating('weekly', berlin('01-04 10:00'));
    team.now = berlin('01-20 12:00');
    ana.edit('task', id, { skip: true });
    expect(team.get('task', id)).toMatchObject({
      deadline: berlin('01-25 10:00'),
      postponeCount: 1,
    });
    expect(team.history(id).at(-1).details.missed).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-01-18',
    ]);
  });

  it('leaves the task to do, and pays nothing', () => {
    const { team, ana, id } = repeating('daily', berlin('01-04 10:00'));
    ana.edit('task', id, { skip: true });
    expect(team.all('task')).toMatchObject([{ deadline: berlin('01-05 10:00'), status: 'todo' }]);
    expect(team.all('pointsEntry')).toEqual([]);
  });

  it('unticks the checklist of the skipped round and of its subtasks', () => {
    const { team, manager, ana, id } = repeating('daily', berlin('01-04 10:00'));
    const subtaskId = manager.create('task', { title: 'Lid', parentTaskId: id });
    for (const taskId of [id, subtaskId]) {
      manager.create('checklistItem', { taskId, text: 'Rinse', done: true });
    }
    ana.edit('task', id, { skip: true });
    const expected = { done: false, doneBy: null, doneAt: null };
    expect(team.all('checklistItem')).toMatchObject([expected, expected]);
  });

  it('keeps a tick that was made on the day of the new slot', () => {
    const { team, manager, ana, id } = repeating('daily', berlin('01-04 10:00'));
    const itemId = manager.create('checklistItem', { taskId: id, text: 'Rinse' });
    team.now = berlin('01-06 08:00');
    ana.edit('checklistItem', itemId, { done: true });
    ana.edit('task', id, { skip: true });
    expect(team.get('checklistItem', itemId).done).toBe(true);
  });
});

it('refuses a repeat without a deadline, also after merging an edit', () => {
  const { manager, id } = repeating('daily', berlin('01-04 10:00'));
  expect(manager.refusal(editRow('task', id, { deadline: null }))).toBe('repeat_needs_deadline');
});
