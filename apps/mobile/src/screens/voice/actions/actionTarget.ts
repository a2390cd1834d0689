import {
  type ActionFields,
  type ClientRequest,
  getActionEntity,
  type Group,
  type Rows,
  type Shift,
  type StoredAction,
  type Task,
} from '@crewlark/core';

/** The existing row that an action changes, or that it created. At most one property is set. */
export interface ActionTarget {
  task?: Task;
  request?: ClientRequest;
  shift?: Shift;
  group?: Group;
}

export function getActionTarget(rows: Rows, action: StoredAction): ActionTarget {
  const { taskId, requestId, shiftId, groupId }: ActionFields = action.fields;
  switch (getActionEntity(action.type)) {
    case 'task':
      return { task: rows.get('task', action.rowId ?? taskId) };
    case 'clientRequest':
      return { request: rows.get('clientRequest', action.rowId ?? requestId) };
    case 'shift':
      return { shift: rows.get('shift', action.rowId ?? shiftId) };
    case 'group':
      return { group: rows.get('group', action.rowId ?? groupId) };
  }
}
