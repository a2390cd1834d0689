import type {
  ActionFields,
  ClientRequest,
  Group,
  Rows,
  Shift,
  Task,
  UnlabelledAction,
} from '@crewlark/core';

/** The existing row that an action changes. At most one property is set. */
export interface ActionTarget {
  task?: Task;
  request?: ClientRequest;
  shift?: Shift;
  group?: Group;
}

export function getActionTarget(rows: Rows, action: UnlabelledAction): ActionTarget {
  const { taskId, requestId, shiftId, groupId }: ActionFields = action.fields;
  return {
    task: rows.get('task', taskId),
    request: rows.get('clientRequest', requestId),
    shift: rows.get('shift', shiftId),
    // In a task action, `groupId` is a value and not the target.
    group: action.type.startsWith('group.') ? rows.get('group', groupId) : undefined,
  };
}
