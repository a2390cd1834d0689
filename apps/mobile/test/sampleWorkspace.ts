import { randomUUID } from 'node:crypto';
import {
  activityRow,
  checklistItemRow,
  dayOffRow,
  groupRow,
  inviteRow,
  monthTotalId,
  monthTotalRow,
  noticeRow,
  pointsEntryRow,
  proofPhotoRow,
  requestRow,
  shiftRow,
  taskRow,
  templateRow,
  verificationRow,
  voiceCommandRow,
} from '@crewlark/core';
import { memberWith, NOW, rowOf } from './renderApp';

const MONTH = '2027-03';

function createWorkRows({ me, colleague, group }) {
  const request = rowOf(requestRow, {
    clientName: 'Hotel Sol',
    clientPhone: '+34 600 123 456',
    description: 'Breakfast for twenty',
    status: 'in_progress',
    createdBy: me.id,
  });
  const createTask = (fields) => rowOf(taskRow, { createdBy: me.id, groupId: group.id, ...fields });
  const overdueTask = createTask({
    title: 'Clean terrace',
    status: 'in_progress',
    assigneeId: me.id,
    requestId: request.id,
    deadline: '2027-03-10T08:00:00.000Z',
    photoRequired: true,
    bonusPoints: 10,
  });
  const subtask = createTask({
    title: 'Stack chairs',
    assigneeId: me.id,
    parentTaskId: overdueTask.id,
  });
  const personalTask = createTask({
    title: 'Wash apron',
    assigneeId: me.id,
    groupId: null,
    personal: true,
  });
  const submissionId = randomUUID();
  const submittedTask = createTask({
    title: 'Descale machine',
    status: 'review',
    assigneeId: colleague.id,
    photoRequired: true,
    submissionId,
    finishedAt: NOW,
    finishedBy: colleague.id,
  });
  const submission = { taskId: submittedTask.id, submissionId };
  return {
    clientRequest: [request],
    task: [overdueTask, subtask, personalTask, submittedTask],
    checklistItem: [rowOf(checklistItemRow, { taskId: overdueTask.id, text: 'Wipe tables' })],
    activity: [
      rowOf(activityRow, {
        taskId: overdueTask.id,
        text: 'Use the blue cloth',
        createdBy: colleague.id,
      }),
    ],
    template: [rowOf(templateRow, { title: 'Open the cafe', checklist: ['Unlock the door'] })],
    verification: [
      rowOf(verificationRow, {
        ...submission,
        id: submissionId,
        submittedBy: colleague.id,
        submittedAt: NOW,
        checkState: 'checked',
        verdict: 'pass',
        confidence: 0.9,
        reason: 'The machine is clean.',
      }),
    ],
    proofPhoto: [
      rowOf(proofPhotoRow, {
        ...submission,
        fileRef: 'photo',
        digest: 'digest',
        width: 1600,
        height: 1200,
        order: 0,
        source: 'camera',
        takenAt: NOW,
        uploadedBy: colleague.id,
      }),
    ],
    notice: [
      rowOf(noticeRow, {
        memberId: me.id,
        actorId: colleague.id,
        kind: 'task_commented',
        taskId: overdueTask.id,
        details: { title: overdueTask.title },
      }),
    ],
  };
}

function createRotaRows({ me, colleague, group }) {
  const createShift = (day, fields) =>
    rowOf(shiftRow, {
      groupId: group.id,
      startAt: `${day}T07:00:00.000Z`,
      endAt: `${day}T15:00:00.000Z`,
      ...fields,
    });
  return {
    shift: [
      createShift('2027-03-10', { memberId: me.id, note: 'Bring the keys' }),
      createShift('2027-03-11', { memberId: colleague.id, status: 'swap_requested' }),
    ],
    dayOff: [
      rowOf(dayOffRow, {
        memberId: me.id,
        startDay: '2027-03-13',
        endDay: '2027-03-14',
        note: 'Wedding',
      }),
    ],
  };
}

function createPointsRows({ me }) {
  const account = { memberId: me.id, month: MONTH };
  return {
    monthTotal: [rowOf(monthTotalRow, { ...account, id: monthTotalId(me.id, MONTH), points: 15 })],
    pointsEntry: [
      rowOf(pointsEntryRow, {
        ...account,
        kind: 'on_time',
        reason: 'Mop floor',
        bonus: 10,
        timing: 5,
        amount: 15,
      }),
    ],
  };
}

/** `renderApp` options with rows of every entity, for a user with `role`. */
export function createSampleWorkspace(role) {
  const me = memberWith(role, 'Maya Reyes');
  const colleague = memberWith('employee', 'Jonas Lind');
  const group = rowOf(groupRow, { name: 'Kitchen', memberIds: [me.id, colleague.id] });
  const team = { me, colleague, group };
  const voiceAction = {
    type: 'task.create',
    fields: { title: 'Order milk' },
    allowed: true,
    status: 'proposed',
  };
  const rows = {
    member: [colleague],
    group: [group],
    invite: [
      rowOf(inviteRow, {
        code: 'FW4T39E7',
        role: 'employee',
        expiresAt: '2027-03-17T09:00:00.000Z',
      }),
    ],
    voiceCommand: [
      rowOf(voiceCommandRow, {
        memberId: me.id,
        transcript: 'Add a task: order milk',
        actions: [voiceAction],
      }),
    ],
    ...createWorkRows(team),
    ...createRotaRows(team),
    ...createPointsRows(team),
  };
  return { me, rows };
}
