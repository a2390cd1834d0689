import { DAY, HOUR, plusTime } from '@crewlark/core';
import { createOwner, hire } from '../support/people';
import { newJpeg, startedTask, upload } from '../support/proof';
import { START_TIME } from '../support/server';

/** The deadline of the fixture's tasks, and the start of its first shift. */
export const tomorrow = plusTime(START_TIME, DAY);

/** Stubs that let the photo check and transcription routes succeed. */
export const modelPorts = {
  photoVerifier: {
    verify: async () => ({ verdict: 'pass', confidence: 0.9, reason: 'Clean.', model: 'stub' }),
  },
  transcriber: { transcribe: async () => 'Create task mop' },
};

async function createMembers(server) {
  const owner = await createOwner(server);
  const [manager, employee, groupmate, colleague, deactivated] = await Promise.all([
    hire(owner, 'manager', 'Max'),
    hire(owner, 'employee', 'Ana'),
    hire(owner, 'employee', 'Ben'),
    hire(owner, 'employee', 'Cleo'),
    hire(owner, 'manager', 'Dora'),
  ]);
  await owner.edit('member', deactivated.id, { active: false });
  await employee.edit('member', employee.id, { pushToken: 'push-token-of-ana' });
  return { owner, manager, employee, groupmate, colleague, deactivated };
}

async function createTasks({ manager, employee, groupmate }, deadline) {
  const group = await manager.create('group', {
    name: 'Kitchen',
    memberIds: [employee.id, groupmate.id],
  });
  const request = await manager.create('clientRequest', { clientName: 'Marta' });
  const createTask = (fields) => manager.create('task', { title: 'Mop', ...fields });
  const task = await createTask({
    assigneeId: employee.id,
    groupId: group,
    requestId: request,
    deadline,
    repeatRule: 'daily',
  });
  const parentTask = await createTask();
  const personalTask = await employee.create('task', { title: 'Descale the boiler', deadline });
  return {
    group,
    unusedGroup: await manager.create('group', { name: 'Floor' }),
    request,
    unlinkedRequest: await manager.create('clientRequest', { clientName: 'Pavel' }),
    task,
    unassignedTask: await createTask({ groupId: group }),
    parentTask,
    subtask: await createTask({ parentTaskId: parentTask, assigneeId: employee.id }),
    personalTask,
    item: await manager.create('checklistItem', { taskId: task, text: 'Rinse' }),
    personalItem: await employee.create('checklistItem', { taskId: personalTask, text: 'Rinse' }),
    comment: await employee.create('activity', { taskId: task, text: 'On it' }),
  };
}

async function createSubmissions({ manager, employee }, groupId) {
  async function submitPhoto(assignee) {
    const taskId = await startedTask(manager, assignee, { groupId });
    return (await upload(assignee, taskId, [await newJpeg()]).expect(200)).body.photos[0];
  }
  const photo = await submitPhoto(employee);
  return {
    startedTask: await startedTask(manager, employee, { groupId, photoRequired: false }),
    submittedTask: photo.taskId,
    submission: photo.submissionId,
    photo: photo.id,
    managerSubmittedTask: (await submitPhoto(manager)).taskId,
  };
}

async function createRota({ manager, employee }, startAt) {
  const createShift = (hourOffset, fields) =>
    manager.create('shift', {
      memberId: employee.id,
      startAt: plusTime(startAt, hourOffset * HOUR),
      endAt: plusTime(startAt, (hourOffset + 4) * HOUR),
      ...fields,
    });
  const day = startAt.slice(0, 10);
  return {
    shift: await createShift(0),
    swapShift: await createShift(8, { status: 'swap_requested' }),
    dayOff: await employee.create('dayOff', { startDay: day, endDay: day }),
  };
}

async function createOtherRows({ owner, manager, employee }) {
  const invite = await owner.call('post', '/invites').send({ role: 'employee' }).expect(200);
  const command = await employee
    .call('post', '/voice/parse')
    .send({ transcript: 'Create task mop', language: 'en' })
    .expect(200);
  const { changes } = await employee.pull();
  return {
    workspace: owner.workspaceId,
    invite: invite.body.id,
    voiceCommand: command.body.id,
    notice: changes.notice[0].id,
    bonusRule: changes.bonusRule[0].id,
    oldRequest: await manager.create(
      'clientRequest',
      { clientName: 'Marta', status: 'done' },
      plusTime(tomorrow, -90 * DAY),
    ),
    template: await manager.create('template', { title: 'Closing' }),
    award: await manager.create('pointsEntry', {
      memberId: employee.id,
      amount: 5,
      reason: 'Good',
    }),
    monthTotal: (await employee.all('monthTotal'))[0].id,
  };
}

/**
 * Creates a workspace with a row of every entity. `ids` holds the ids of rows and members by name.
 * `employee` is the assignee or holder of the rows, `groupmate` is in the group of their tasks, and
 * `colleague` is an employee with no relation to either.
 */
export async function createWorkspaceFixture(server) {
  const members = await createMembers(server);
  const taskIds = await createTasks(members, tomorrow);
  const ids = {
    ...Object.fromEntries(Object.entries(members).map(([name, { id }]) => [name, id])),
    ...taskIds,
    ...(await createSubmissions(members, taskIds.group)),
    ...(await createRota(members, tomorrow)),
    ...(await createOtherRows(members)),
  };
  return { members, ids };
}

/** Replaces each `$name` in the strings of `value` with `ids[name]`. */
export const resolveIds = (value, ids) =>
  JSON.parse(JSON.stringify(value).replace(/\$(\w+)/g, (_, name) => ids[name]));
