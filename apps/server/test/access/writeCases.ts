import { randomUUID } from 'node:crypto';
import { HOUR, plusTime } from '@crewlark/core';
import { resolveIds, tomorrow } from './workspaceFixture';

// The expected answers are written out here, and must not be derived from the permission table.

const nobody = [];
const owner = ['owner'];
const employee = ['employee'];
const managers = ['owner', 'manager'];
const managersAndEmployee = [...managers, 'employee'];
const managersAndGroup = [...managersAndEmployee, 'groupmate'];
const everyone = [...managersAndGroup, 'colleague'];

export const audiences = {
  owner,
  employee,
  managers,
  managersAndEmployee,
  managersAndGroup,
  everyone,
};

const getInstant = (hourOffset) => plusTime(tomorrow, hourOffset * HOUR);
const getDay = (dayOffset) => getInstant(dayOffset * 24).slice(0, 10);

const editCase = (entity, row, set, allowed) => ({ entity, row, set, allowed });
const createCase = (entity, fields, allowed) =>
  editCase(entity, 'new', { created: true, ...fields }, allowed);
const deleteCase = (entity, row, allowed) => editCase(entity, row, { deleted: true }, allowed);
/** One case for each of `fields`. */
const fieldCases = (entity, row, fields, allowed) =>
  Object.entries(fields).map(([field, value]) =>
    editCase(entity, row, { [field]: value }, allowed),
  );

const personalTaskFields = {
  title: 'Sweep',
  description: 'All of it',
  priority: 'high',
  repeatRule: 'weekly',
  repeatEvery: 2,
  repeatDays: [1, 3],
};
const rewardFields = { photoRequired: true, bonusPoints: 50 };
const taskLinks = {
  assigneeId: '$manager',
  groupId: '$unusedGroup',
  requestId: '$unlinkedRequest',
};
const managedTaskFields = { ...rewardFields, ...taskLinks, parentTaskId: '$parentTask' };
const award = { memberId: '$employee', amount: 5, reason: 'Good' };

/** Each case is a valid edit of a fixture row, with the members who may make it. */
export const writeCases = [
  createCase('workspace', { name: 'Other' }, nobody),
  fieldCases(
    'workspace',
    'workspace',
    { name: 'Other', timezone: 'Europe/Madrid', weekStartsOn: 0 },
    owner,
  ),
  fieldCases(
    'workspace',
    'workspace',
    { autoApprove: true, shareRota: true, ownerId: '$manager' },
    owner,
  ),
  deleteCase('workspace', 'workspace', nobody),

  createCase('member', { displayName: 'Eve', role: 'manager' }, nobody),
  fieldCases('member', 'employee', { role: 'manager', active: false }, owner),
  fieldCases('member', 'employee', { displayName: 'Anna' }, ['owner', 'employee']),
  fieldCases('member', 'employee', { pushToken: 'token', language: 'es' }, employee),
  fieldCases(
    'member',
    'employee',
    { mutedNotices: ['task_assigned'], mailNotices: false },
    employee,
  ),
  fieldCases('member', 'manager', { role: 'employee' }, owner),
  fieldCases('member', 'deactivated', { active: true }, owner),
  deleteCase('member', 'employee', nobody),

  createCase('invite', {}, nobody),
  deleteCase('invite', 'invite', owner),

  createCase('group', { name: 'Bar', memberIds: ['$employee'] }, managers),
  fieldCases('group', 'group', { name: 'Bar', memberIds: ['$colleague'] }, managers),
  fieldCases('group', 'group', { addMember: '$colleague', removeMember: '$employee' }, managers),
  deleteCase('group', 'unusedGroup', managers),

  createCase('bonusRule', {}, nobody),
  fieldCases('bonusRule', 'bonusRule', { name: 'Generous', monthlyTarget: 1 }, owner),
  fieldCases('bonusRule', 'bonusRule', { pointsOnTime: 100, pointsLatePenalty: 0 }, owner),
  deleteCase('bonusRule', 'bonusRule', nobody),

  createCase('clientRequest', { clientName: 'Iris' }, managers),
  fieldCases(
    'clientRequest',
    'request',
    { clientName: 'Iris', clientPhone: '1', address: 'A' },
    managers,
  ),
  fieldCases('clientRequest', 'request', { description: 'Cake', dueAt: tomorrow }, managers),
  editCase('clientRequest', 'request', { status: 'cancelled', linkedTasks: 'cancel' }, managers),
  deleteCase('clientRequest', 'request', managers),

  createCase('task', { ...personalTaskFields, deadline: tomorrow }, everyone),
  Object.entries(managedTaskFields).map(([field, value]) =>
    createCase('task', { title: 'Sweep', [field]: value }, managers),
  ),
  fieldCases('task', 'task', { ...personalTaskFields, deadline: getInstant(1) }, managers),
  fieldCases('task', 'task', { ...rewardFields, ...taskLinks, status: 'cancelled' }, managers),
  fieldCases('task', 'task', { assigneeId: null }, managers),
  fieldCases('task', 'task', { status: 'in_progress', skip: true }, managersAndEmployee),
  fieldCases(
    'task',
    'task',
    { postponedTo: getInstant(1), resolveStuck: true },
    managersAndEmployee,
  ),
  fieldCases('task', 'startedTask', { status: 'done' }, managersAndEmployee),
  fieldCases('task', 'unassignedTask', { take: true, status: 'in_progress' }, managersAndGroup),
  fieldCases('task', 'parentTask', { take: true, status: 'in_progress' }, managers),
  fieldCases('task', 'subtask', { parentTaskId: null }, managers),
  fieldCases(
    'task',
    'personalTask',
    { ...personalTaskFields, deadline: null },
    managersAndEmployee,
  ),
  fieldCases('task', 'personalTask', managedTaskFields, managers),
  editCase('task', 'submittedTask', { status: 'done' }, managers),
  editCase('task', 'submittedTask', { status: 'done', submissionId: '$submission' }, managers),
  editCase('task', 'submittedTask', { status: 'rejected', reviewComment: 'Blurred' }, managers),
  editCase('task', 'managerSubmittedTask', { status: 'done' }, owner),
  deleteCase('task', 'task', managers),
  deleteCase('task', 'personalTask', managersAndEmployee),

  createCase('checklistItem', { taskId: '$task', text: 'Dry' }, managers),
  createCase('checklistItem', { taskId: '$personalTask', text: 'Dry' }, managersAndEmployee),
  fieldCases('checklistItem', 'item', { done: true }, managersAndGroup),
  fieldCases('checklistItem', 'item', { text: 'Dry', order: 5 }, managers),
  fieldCases('checklistItem', 'personalItem', { text: 'Dry', done: true }, managersAndEmployee),
  fieldCases('checklistItem', 'personalItem', { taskId: '$task' }, nobody),
  deleteCase('checklistItem', 'item', managers),
  deleteCase('checklistItem', 'personalItem', managersAndEmployee),

  createCase('activity', { taskId: '$task', text: 'Hello' }, managersAndGroup),
  createCase('activity', { taskId: '$parentTask', text: 'Hello' }, managersAndEmployee),
  fieldCases('activity', 'comment', { taskId: '$subtask', text: 'Other', kind: 'stuck' }, nobody),
  deleteCase('activity', 'comment', nobody),

  createCase('verification', {}, nobody),
  deleteCase('verification', 'submission', nobody),

  createCase('proofPhoto', {}, nobody),
  deleteCase('proofPhoto', 'photo', nobody),

  createCase('template', { title: 'Opening' }, managers),
  fieldCases(
    'template',
    'template',
    { ...personalTaskFields, ...rewardFields, dueTime: '09:00' },
    managers,
  ),
  fieldCases(
    'template',
    'template',
    { checklist: ['Dry'], subtasks: [{ title: 'Sweep' }] },
    managers,
  ),
  deleteCase('template', 'template', managers),

  createCase(
    'shift',
    { memberId: '$employee', startAt: getInstant(48), endAt: getInstant(50) },
    managers,
  ),
  fieldCases(
    'shift',
    'shift',
    { memberId: '$colleague', groupId: '$group', note: 'Keys' },
    managers,
  ),
  fieldCases('shift', 'shift', { startAt: getInstant(1), endAt: getInstant(3) }, managers),
  ['confirmed', 'declined', 'swap_requested'].map((status) =>
    editCase('shift', 'shift', { status }, managersAndEmployee),
  ),
  fieldCases(
    'shift',
    'shift',
    { coverById: '$colleague', seenTimes: { startAt: tomorrow, endAt: getInstant(4) } },
    managersAndEmployee,
  ),
  fieldCases('shift', 'swapShift', { offerCover: false }, everyone),
  fieldCases('shift', 'swapShift', { memberId: '$colleague' }, managers),
  fieldCases('shift', 'swapShift', { status: 'declined' }, managersAndEmployee),
  deleteCase('shift', 'shift', managers),

  createCase('dayOff', { startDay: getDay(5), endDay: getDay(6) }, everyone),
  createCase('dayOff', { startDay: getDay(5), endDay: getDay(6), status: 'approved' }, managers),
  createCase(
    'dayOff',
    { startDay: getDay(5), endDay: getDay(6), memberId: '$employee' },
    managersAndEmployee,
  ),
  fieldCases(
    'dayOff',
    'dayOff',
    { startDay: getDay(-1), endDay: getDay(1), note: 'Dentist' },
    managersAndEmployee,
  ),
  fieldCases('dayOff', 'dayOff', { status: 'approved' }, managers),
  fieldCases('dayOff', 'dayOff', { memberId: '$colleague' }, nobody),
  deleteCase('dayOff', 'dayOff', managersAndEmployee),

  createCase('pointsEntry', award, managers),
  createCase('pointsEntry', { ...award, memberId: '$manager' }, owner),
  fieldCases('pointsEntry', 'award', award, nobody),
  deleteCase('pointsEntry', 'award', nobody),

  createCase('monthTotal', {}, nobody),
  deleteCase('monthTotal', 'monthTotal', nobody),

  createCase('notice', {}, nobody),
  fieldCases('notice', 'notice', { read: true }, employee),
  deleteCase('notice', 'notice', nobody),

  createCase('voiceCommand', {}, nobody),
  fieldCases(
    'voiceCommand',
    'voiceCommand',
    { status: 'cancelled', resolveAction: { index: 0, status: 'cancelled' } },
    employee,
  ),
  deleteCase('voiceCommand', 'voiceCommand', nobody),
].flat();

export const buildStep = ({ entity, row, set }, ids) => ({
  entity,
  id: set.created ? randomUUID() : ids[row],
  set: resolveIds(set, ids),
});

export const describeCase = ({ entity, row, set }) => `${entity} (${row}) ${JSON.stringify(set)}`;
