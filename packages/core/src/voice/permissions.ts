import { hasOnlyPersonalFields, isAssigneeOnlyEdit } from '../access/employeeFields';
import { may } from '../access/roles';
import { mayOnTask } from '../access/taskAccess';
import { mayTake } from '../doing/choices';
import type { Member } from '../entities/member';
import type { Task, TaskFields, TaskStatus } from '../entities/task';
import type { Rows } from '../rows/rows';
import { mayReview } from '../rules/proof/review';
import type { ActionFields, UnlabelledAction } from './storedActions';

/** `action.fields[name]`, or the ids of its choices. Empty if the field is missing. */
function getCandidateIds(action: UnlabelledAction, name: 'taskId' | 'shiftId'): string[] {
  const fields: ActionFields = action.fields;
  const id = fields[name];
  return id ? [id] : (action.choices?.[name]?.map((choice) => choice.id) ?? []);
}

function mayUpdateTask(
  rows: Rows,
  member: Member,
  task: Task,
  fields: Partial<TaskFields>,
): boolean {
  if (!isAssigneeOnlyEdit(fields)) {
    return mayOnTask(rows, member, 'edit', task) && hasOnlyPersonalFields(member.id, fields);
  }
  if (fields.assigneeId === null) return task.taken && mayOnTask(rows, member, 'work', task);
  return fields.assigneeId === member.id && mayStartTask(rows, member, task);
}

const mayStartTask = (rows: Rows, member: Member, task: Task): boolean =>
  mayOnTask(rows, member, 'work', task) || mayTake(rows, member, task);

function maySetStatus(rows: Rows, member: Member, task: Task, status?: TaskStatus): boolean {
  if (status === 'cancelled') return mayOnTask(rows, member, 'cancel', task);
  const isReviewDecision = status === 'rejected' || (status === 'done' && task.status === 'review');
  return isReviewDecision ? mayReview(rows, member, task) : mayStartTask(rows, member, task);
}

/**
 * Whether `member` could perform `action` through the forms. An incomplete action is allowed if
 * some answer would make it so. The rules check the completed change again when it is applied.
 */
export function isActionAllowed(rows: Rows, member: Member, action: UnlabelledAction): boolean {
  function allowsSomeTask(isAllowed: (task: Task) => boolean): boolean {
    if (may(member, 'task.manage')) return true;
    const tasks = getCandidateIds(action, 'taskId').flatMap((id) => rows.get('task', id) ?? []);
    return tasks.length === 0 || tasks.some(isAllowed);
  }

  const assigneeChoices = action.choices?.assigneeId;
  const assignsColleague = assigneeChoices?.every(({ id }) => id !== member.id);
  if (assignsColleague) return may(member, 'task.manage');

  switch (action.type) {
    case 'task.create':
      return may(member, 'task.manage') || hasOnlyPersonalFields(member.id, action.fields);
    case 'task.update': {
      const { taskId, ...fields } = action.fields;
      return allowsSomeTask((task) => mayUpdateTask(rows, member, task, fields));
    }
    case 'task.postpone':
      return allowsSomeTask((task) => mayOnTask(rows, member, 'work', task));
    case 'task.status':
      return allowsSomeTask((task) => maySetStatus(rows, member, task, action.fields.status));
    case 'request.create':
    case 'request.update':
      return may(member, 'request.manage');
    case 'shift.swap':
    case 'shift.decline': {
      if (may(member, 'shift.manage')) return true;
      const shifts = getCandidateIds(action, 'shiftId').flatMap(
        (id) => rows.get('shift', id) ?? [],
      );
      return shifts.length === 0 || shifts.some((shift) => shift.memberId === member.id);
    }
    case 'shift.create':
    case 'shift.update':
    case 'shift.delete':
      return may(member, 'shift.manage');
    case 'group.create':
    case 'group.rename':
    case 'group.delete':
    case 'group.addMember':
    case 'group.removeMember':
      return may(member, 'group.manage');
  }
}
