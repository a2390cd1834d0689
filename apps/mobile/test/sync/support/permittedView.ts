import { entityNames } from '@crewlark/core';

// A second statement of the visibility rules. It must not import the product's access code.

function createEmployeeFilters(rows, member) {
  const isOwn = (row) => row.memberId === member.id;
  const isOwnTask = (task) =>
    task?.assigneeId === member.id ||
    rows.get('group', task?.groupId)?.memberIds.includes(member.id);
  const tasks = rows
    .all('task')
    .filter((task) =>
      [task, rows.get('task', task.parentTaskId), ...rows.list('subtasks', task.id)].some(
        isOwnTask,
      ),
    );
  const taskIds = new Set(tasks.map(({ id }) => id));
  const requestIds = new Set(tasks.map(({ requestId }) => requestId));
  const hasVisibleTask = (row) => taskIds.has(row.taskId);
  const [{ shareRota }] = rows.all('workspace');
  return {
    workspace: () => true,
    member: () => true,
    group: () => true,
    bonusRule: () => true,
    monthTotal: () => true,
    template: () => false,
    task: (task) => taskIds.has(task.id),
    clientRequest: (request) => requestIds.has(request.id),
    checklistItem: hasVisibleTask,
    activity: hasVisibleTask,
    verification: hasVisibleTask,
    proofPhoto: hasVisibleTask,
    shift: (shift) =>
      shareRota || isOwn(shift) || ['swap_requested', 'declined'].includes(shift.status),
    dayOff: isOwn,
    pointsEntry: isOwn,
  };
}

/** Entities of which the owner receives every row. */
export const sharedEntities = entityNames.filter(
  (entity) => entity !== 'notice' && entity !== 'voiceCommand',
);

/** Returns the rows of `entity` in the owner's snapshot `rows` that `member` may receive. */
export function getPermittedRows(rows, member, entity) {
  if (entity === 'invite') return member.role === 'owner' ? rows.all(entity) : [];
  if (member.role !== 'employee') return rows.all(entity);
  return rows.all(entity).filter(createEmployeeFilters(rows, member)[entity]);
}
