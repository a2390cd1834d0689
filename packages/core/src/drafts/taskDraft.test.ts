import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  blankDraft,
  deadlineForRepeat,
  draftFromTemplate,
  draftOfTemplate,
  draftSteps,
  editRow,
  openDraft,
  taskDraft,
  templateFields,
  templateFromTask,
  templateOfDraft,
  withTemplate,
} from '../index';
import { berlin, createTeam } from '../test/team';

// The clock starts on Monday 4 January, at 08:00.
let team;
beforeEach(() => {
  team = createTeam();
});

const context = () => ({ now: team.now, zone: 'Europe/Berlin', newId: randomUUID });
const open = (source, person = team.manager) =>
  openDraft(team, source, { ...context(), member: team.get('member', person.id) });
const save = ({ draft, before }, changes = {}, person = team.manager) => {
  person.do(draftSteps(team, taskDraft.parse({ ...draft, ...changes }), before));
  return team.get('task', draft.id);
};
const items = (...texts) => texts.map((text) => ({ id: randomUUID(), text }));
const subtask = (title, fields) => ({ ...blankDraft(randomUUID()), title, ...fields });
const titles = (tasks) => tasks.map(({ title }) => title).sort();

describe('editing', () => {
  test('sends only what changed since the form opened', () => {
    const id = team.manager.create('task', { title: 'Mop', description: '' });
    const { draft, before } = open({ id });
    team.owner.edit('task', id, { assigneeId: team.ben.id });

    expect(draftSteps(team, draft, before)).toEqual([]);
    expect(draftSteps(team, { ...draft, title: ' Mop up ' }, before)).toEqual([
      editRow('task', id, { title: 'Mop up' }),
    ]);
  });

  test('what was said by voice counts as a change', () => {
    const id = team.manager.create('task', { title: 'Mop' });
    const saved = save(open({ id, draft: { title: undefined, repeatRule: 'daily' } }));
    expect(saved).toMatchObject({
      title: 'Mop',
      repeatRule: 'daily',
      deadline: berlin('01-04 23:59'),
    });
  });

  test('removing subtasks spares one that was finished or added meanwhile', () => {
    const subtasks = [subtask('Bake', { assigneeId: team.ana.id }), subtask('Pack')];
    const { id } = save(open({}), { title: 'Order', subtasks });
    const opened = open({ id });
    team.ana.complete(subtasks[0].id);
    team.owner.create('task', { title: 'Invoice', parentTaskId: id });

    save(opened, { subtasks: [subtask('Deliver')] });
    expect(titles(team.list('subtasks', id))).toEqual(['Bake', 'Deliver', 'Invoice']);
  });

  test('does not open on what is gone, closed or someone else’s', () => {
    const id = team.manager.create('task', { title: 'Mop', assigneeId: team.ana.id });
    expect(open({ id }, team.ana)).toBeUndefined();
    team.ana.complete(id);
    for (const source of [{ id }, { parentTaskId: id }, { templateId: 'typo' }]) {
      expect(open(source)).toBeUndefined();
    }
  });
});

test.each([
  ['- Fix sink\r\nSecond floor', 'Fix sink'],
  ['', 'Harbour Offices'],
  ['x'.repeat(200), `${'x'.repeat(119)}…`],
])('a task from the request %j', (description, title) => {
  const dueAt = berlin('01-08 12:00');
  const requestId = team.manager.create('clientRequest', {
    clientName: 'Harbour Offices',
    description,
    dueAt,
  });
  expect(save(open({ requestId }))).toMatchObject({ title, requestId, deadline: dueAt });
});

describe('a duplicate', () => {
  const original = () =>
    save(open({}), {
      title: 'Order',
      assigneeId: team.ana.id,
      bonusPoints: 20,
      deadline: berlin('01-05 14:00'),
      checklist: items('Call'),
      subtasks: [subtask('Bake', { assigneeId: team.ben.id, deadline: berlin('01-05 10:00') })],
    });

  test('starts afresh: not late, not ticked, and without those who left', () => {
    const { id } = original();
    team.ana.edit('checklistItem', team.list('checklist', id)[0].id, { done: true });
    team.ben.complete(team.list('subtasks', id)[0].id);
    team.owner.edit('member', team.ben.id, { active: false });
    team.now = berlin('01-20 15:00');

    const copy = save(open({ copyOf: id }));
    expect(copy).toMatchObject({ assigneeId: team.ana.id, deadline: berlin('01-21 14:00') });
    expect(team.list('checklist', copy.id)).toMatchObject([{ text: 'Call', done: false }]);
    expect(team.list('subtasks', copy.id)).toMatchObject([
      { status: 'todo', assigneeId: null, deadline: berlin('01-21 10:00') },
    ]);
  });

  test('by an employee is a personal task', () => {
    const copy = save(open({ copyOf: original().id }, team.ana), {}, team.ana);
    expect(copy).toMatchObject({ title: 'Order', personal: true, bonusPoints: 0 });
    expect(team.list('subtasks', copy.id)).toEqual([]);
  });
});

describe('templates', () => {
  const from = (fields) =>
    draftFromTemplate(templateFields.parse({ title: 'Open', ...fields }), context());

  test('keep a task’s parts through saving and editing', () => {
    const task = save(open({}), {
      title: 'Order',
      deadline: berlin('01-05 14:00'),
      checklist: items('Call', 'Bill'),
      subtasks: [subtask('Bake', { bonusPoints: 5, checklist: items('Label') })],
    });
    const template = templateFromTask(team, task, 'Europe/Berlin');
    expect(template).toMatchObject({
      dueTime: '14:00',
      checklist: ['Call', 'Bill'],
      subtasks: [{ title: 'Bake', bonusPoints: 5, checklist: ['Label'] }],
    });
    team.manager.create('template', template);
    expect(templateOfDraft(draftOfTemplate(template, randomUUID))).toEqual(template);
  });

  test.each([
    [{}, null],
    [{ dueTime: '09:00' }, berlin('01-04 09:00')],
    [{ dueTime: '07:00' }, berlin('01-05 07:00')],
    [{ repeatRule: 'weekly' }, berlin('01-04 23:59')],
    [{ dueTime: '07:00', repeatRule: 'daily', repeatDays: [1, 5] }, berlin('01-08 07:00')],
  ])('%j is first due at %s', (fields, deadline) => {
    expect(from(fields).deadline).toBe(deadline);
  });

  test('a second pick replaces the first, and neither replaces what was typed', () => {
    const typed = {
      ...blankDraft(randomUUID()),
      assigneeId: team.ana.id,
      checklist: items('Mine'),
    };
    const first = from({ checklist: ['Lights'], repeatRule: 'weekly', repeatEvery: 2 });
    const second = from({ title: 'Close', checklist: ['Till'] });
    const once = withTemplate(typed, first);
    expect(once).toMatchObject({ title: 'Open', repeatRule: 'weekly', repeatEvery: 2 });

    expect(withTemplate(once, second, first)).toEqual({
      ...typed,
      title: 'Close',
      checklist: [...second.checklist, ...typed.checklist],
    });
    expect(withTemplate({ ...typed, title: 'Fix sink' }, first).title).toBe('Fix sink');
  });
});

test('a new repeat starts on one of its weekdays', () => {
  const on = (...repeatDays) => ({ repeatRule: 'daily', repeatEvery: 1, repeatDays });
  const moved = (deadline, before, after) =>
    deadlineForRepeat(berlin(deadline), { before, after }, context());

  expect(moved('01-04 18:00', on(1, 3), on(3))).toBe(berlin('01-06 18:00'));
  expect(moved('01-06 18:00', on(3), on(1, 3))).toBe(berlin('01-04 18:00'));
  expect(moved('02-01 18:00', on(1, 3), on(3))).toBe(berlin('02-03 18:00'));
});
