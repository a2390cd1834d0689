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

/** Generates one user action on the device's `rows`. The rules may refuse it. */
export function generateSteps(random, { rows, now, memberId }) {
  const pickId = (entity) => random.pick(rows.all(entity))?.id ?? randomUUID();
  const pickIdOrNull = (entity) =>
    (random.hasChance(50) && random.pick(rows.all(entity))?.id) || null;
  const pickInstant = (rangeHours) => plusTime(now, (random.getInteger(rangeHours) - 4) * HOUR);
  const openTasks = rows.all('task').filter(isOpen);
  const task = random.pick(openTasks) ?? { id: randomUUID() };
  const editTask = (fields) => editRow('task', task.id, fields);
  const pickSpan = (startAt = pickInstant(200)) => ({
    startAt,
    endAt: plusTime(startAt, (1 + random.getInteger(10)) * HOUR),
  });
  const createEntity = (entity, fields) => createRow(entity, randomUUID(), fields);

  function createTask() {
    const step = createEntity('task', {
      title: `Task ${random.getInteger(1000)} 🧹`,
      assigneeId: pickIdOrNull('member'),
      groupId: pickIdOrNull('group'),
      requestId: pickIdOrNull('clientRequest'),
      deadline: pickInstant(48),
      bonusPoints: random.getInteger(3) * 5,
      photoRequired: random.hasChance(20),
      repeatRule: random.pick(['none', 'none', 'daily']),
    });
    return [
      step,
      ...Array.from({ length: random.getInteger(3) }, () =>
        createEntity('checklistItem', { taskId: step.id, text: 'Step' }),
      ),
    ];
  }

  const tickChecklist = () =>
    rows.list('checklist', task.id).map(({ id }) => editRow('checklistItem', id, { done: true }));

  function reviewProof() {
    const submitted = random.pick(openTasks.filter(({ status }) => status === 'review'));
    if (!submitted) return [];
    return editRow('task', submitted.id, {
      status: random.pick(['done', 'done', 'rejected']),
      submissionId: submitted.submissionId,
      reviewComment: 'Reviewed',
    });
  }

  function requestDayOff() {
    const day = pickInstant(200).slice(0, 10);
    return createEntity('dayOff', { startDay: day, endDay: day });
  }

  const weightedActions = [
    [openTasks.length < 30 ? 14 : 3, createTask],
    [2, () => createEntity('task', { title: 'Personal' })],
    [
      4,
      () =>
        createEntity('task', {
          title: 'Subtask',
          parentTaskId: task.id,
          assigneeId: pickIdOrNull('member'),
        }),
    ],
    [6, () => editTask({ title: `Renamed ${random.getInteger(1000)}` })],
    [7, () => editTask({ assigneeId: pickIdOrNull('member') })],
    [3, () => editTask({ groupId: pickIdOrNull('group') })],
    [3, () => editTask({ requestId: pickIdOrNull('clientRequest') })],
    [2, () => editTask({ parentTaskId: random.hasChance(50) ? null : random.pick(openTasks)?.id })],
    [3, () => editTask({ take: true })],
    [3, () => startSteps(task)],
    [9, () => [...tickChecklist(), ...completeSteps(task)]],
    [3, () => editTask({ postponedTo: pickInstant(100) })],
    [5, () => editTask({ skip: true })],
    [2, () => editTask({ status: 'cancelled' })],
    [3, () => deleteRow('task', pickId('task'))],
    [3, () => editRow('checklistItem', pickId('checklistItem'), { done: random.hasChance(70) })],
    [3, () => createEntity('activity', { taskId: task.id, text: 'A comment' })],
    [2, () => createEntity('clientRequest', { clientName: 'Client' })],
    [
      2,
      () =>
        editRow('clientRequest', pickId('clientRequest'), {
          status: random.pick(['done', 'cancelled', 'in_progress']),
        }),
    ],
    [
      1,
      () =>
        deleteRow('clientRequest', pickId('clientRequest'), {
          linkedTasks: random.pick(['cancel', 'unlink']),
        }),
    ],
    [
      rows.all('group').length < 3 ? 3 : 0,
      () => createEntity('group', { name: 'Group', memberIds: [pickId('member')] }),
    ],
    [
      3,
      () =>
        editRow('group', pickId('group'), {
          [random.pick(['addMember', 'removeMember'])]: pickId('member'),
        }),
    ],
    [1, () => deleteRow('group', pickId('group'))],
    [
      5,
      () =>
        createEntity('shift', {
          memberId: pickId('member'),
          groupId: pickIdOrNull('group'),
          ...pickSpan(),
        }),
    ],
    [
      4,
      () =>
        editRow(
          'shift',
          pickId('shift'),
          random.hasChance(50) ? pickSpan() : { memberId: pickId('member') },
        ),
    ],
    [
      4,
      () =>
        editRow('shift', pickId('shift'), {
          status: random.pick(['confirmed', 'swap_requested', 'declined', 'planned']),
        }),
    ],
    [1, () => editRow('shift', pickId('shift'), { offerCover: true })],
    [2, () => deleteRow('shift', pickId('shift'))],
    [
      2,
      () =>
        createEntity('pointsEntry', {
          memberId: pickId('member'),
          amount: random.pick([-20, 5]),
          reason: 'Award',
        }),
    ],
    [
      2,
      () =>
        editRow('member', pickId('member'), {
          role: random.pick(['manager', 'employee', 'employee']),
        }),
    ],
    [1, () => editRow('member', memberId, { pushToken: randomUUID() })],
    [1, () => editRow('workspace', pickId('workspace'), { shareRota: random.hasChance(50) })],
    [1, () => editRow('notice', pickId('notice'), { read: true })],
    [6, reviewProof],
    [1, requestDayOff],
    [
      1,
      () => editRow('dayOff', pickId('dayOff'), { status: random.pick(['approved', 'declined']) }),
    ],
    [1, () => deleteRow('dayOff', pickId('dayOff'))],
    [1, () => createEntity('template', { title: 'Template', checklist: ['Step'] })],
    [1, () => deleteRow('template', pickId('template'))],
    [1, () => editRow('workspace', pickId('workspace'), { ownerId: pickId('member') })],
  ];
  return [
    random.pick(weightedActions.flatMap(([weight, action]) => Array(weight).fill(action)))(),
  ].flat();
}
