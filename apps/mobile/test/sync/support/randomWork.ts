import { randomUUID } from 'node:crypto';
import {
  completeSteps,
  createRow,
  deleteRow,
  editRow,
  HOUR,
  isOpen,
  plusTime,
  startSteps,
} from '@crewlark/core';
import fc from 'fast-check';

export function createDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 50_021 });
  let turn = 0;
  const below = (limit) => rolls[turn++ % rolls.length] % limit;
  return {
    below,
    percent: (share) => below(100) < share,
    pick: (list) => list[below(list.length || 1)],
  };
}

/** Something that this device's user might do with what they see. The rules may well refuse it. */
export function randomSteps(dice, { rows, now, memberId }) {
  const any = (entity) => dice.pick(rows.all(entity))?.id ?? randomUUID();
  const maybe = (entity) => (dice.percent(50) && dice.pick(rows.all(entity))?.id) || null;
  const hours = (most) => plusTime(now, (dice.below(most) - 4) * HOUR);
  const open = rows.all('task').filter(isOpen);
  const task = dice.pick(open) ?? { id: randomUUID() };
  const onTask = (fields) => editRow('task', task.id, fields);
  const span = (startAt = hours(200)) => ({
    startAt,
    endAt: plusTime(startAt, (1 + dice.below(10)) * HOUR),
  });
  const create = (entity, fields) => createRow(entity, randomUUID(), fields);

  function newTask() {
    const step = create('task', {
      title: `Task ${dice.below(1000)} 🧹`,
      assigneeId: maybe('member'),
      groupId: maybe('group'),
      requestId: maybe('clientRequest'),
      deadline: hours(48),
      bonusPoints: dice.below(3) * 5,
      repeatRule: dice.pick(['none', 'none', 'daily']),
    });
    return [
      step,
      ...Array.from({ length: dice.below(3) }, () =>
        create('checklistItem', { taskId: step.id, text: 'Step' }),
      ),
    ];
  }

  const tickAll = () =>
    rows.list('checklist', task.id).map(({ id }) => editRow('checklistItem', id, { done: true }));

  const weighted = [
    [open.length < 30 ? 14 : 3, newTask],
    [2, () => create('task', { title: 'Personal' })],
    [
      4,
      () =>
        create('task', { title: 'Subtask', parentTaskId: task.id, assigneeId: maybe('member') }),
    ],
    [6, () => onTask({ title: `Renamed ${dice.below(1000)}` })],
    [7, () => onTask({ assigneeId: maybe('member') })],
    [3, () => onTask({ groupId: maybe('group') })],
    [3, () => onTask({ requestId: maybe('clientRequest') })],
    [2, () => onTask({ parentTaskId: dice.percent(50) ? null : dice.pick(open)?.id })],
    [3, () => onTask({ take: true })],
    [3, () => startSteps(task)],
    [9, () => [...tickAll(), ...completeSteps(task)]],
    [3, () => onTask({ postponedTo: hours(100) })],
    [5, () => onTask({ skip: true })],
    [2, () => onTask({ status: 'cancelled' })],
    [3, () => deleteRow('task', any('task'))],
    [3, () => editRow('checklistItem', any('checklistItem'), { done: dice.percent(70) })],
    [3, () => create('activity', { taskId: task.id, text: 'A comment' })],
    [2, () => create('clientRequest', { clientName: 'Client' })],
    [
      2,
      () =>
        editRow('clientRequest', any('clientRequest'), {
          status: dice.pick(['done', 'cancelled', 'in_progress']),
        }),
    ],
    [
      1,
      () =>
        deleteRow('clientRequest', any('clientRequest'), {
          linkedTasks: dice.pick(['cancel', 'unlink']),
        }),
    ],
    [
      rows.all('group').length < 3 ? 3 : 0,
      () => create('group', { name: 'Group', memberIds: [any('member')] }),
    ],
    [
      3,
      () =>
        editRow('group', any('group'), {
          [dice.pick(['addMember', 'removeMember'])]: any('member'),
        }),
    ],
    [1, () => deleteRow('group', any('group'))],
    [5, () => create('shift', { memberId: any('member'), groupId: maybe('group'), ...span() })],
    [
      4,
      () => editRow('shift', any('shift'), dice.percent(50) ? span() : { memberId: any('member') }),
    ],
    [
      4,
      () =>
        editRow('shift', any('shift'), {
          status: dice.pick(['confirmed', 'swap_requested', 'declined', 'planned']),
        }),
    ],
    [1, () => editRow('shift', any('shift'), { offerCover: true })],
    [2, () => deleteRow('shift', any('shift'))],
    [
      2,
      () =>
        create('pointsEntry', {
          memberId: any('member'),
          amount: dice.pick([-20, 5]),
          reason: 'Award',
        }),
    ],
    [
      2,
      () =>
        editRow('member', any('member'), { role: dice.pick(['manager', 'employee', 'employee']) }),
    ],
    [1, () => editRow('member', memberId, { pushToken: randomUUID() })],
    [1, () => editRow('workspace', any('workspace'), { shareRota: dice.percent(50) })],
    [1, () => editRow('notice', any('notice'), { read: true })],
  ];
  return [dice.pick(weighted.flatMap(([weight, make]) => Array(weight).fill(make)))()].flat();
}
