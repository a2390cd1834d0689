import { isAssigneeOnlyEdit } from '../access/employeeFields';
import { may } from '../access/roles';
import { refuse } from '../changes/refusal';
import { changedFields, createRow, deleteRow, editRow, type Step } from '../changes/steps';
import type { Transaction } from '../changes/transaction';
import { openDraft } from '../drafts/opening';
import { draftSteps } from '../drafts/taskDraft';
import type { ClientRequest } from '../entities/clientRequest';
import type { Shift } from '../entities/shift';
import type { Task, TaskFields, TaskStatus } from '../entities/task';
import { isGroupNameTaken } from '../rules/people/groupNames';
import { completeSteps, startSteps } from '../rules/tasks/taskSteps';
import type { VoiceActionOf, VoiceActionType } from './actions';
import { isActionAllowed } from './permissions';
import { isActionComplete, type UnlabelledAction } from './storedActions';

type NewId = () => string;

/** `Required` holds for the fields that the type needs. A builder passes the others through. */
type StepBuilder<Type extends VoiceActionType> = (
  fields: Required<VoiceActionOf<Type>['fields']>,
  tx: Transaction,
  newId: NewId,
) => Step | Step[];

/** The steps of opening the task form with `source.draft` and saving it unchanged. */
function buildTaskFormSteps(
  tx: Transaction,
  source: { id?: string; draft: Partial<TaskFields> },
  newId: NewId,
): Step[] {
  const context = { member: tx.actor, now: tx.now, zone: tx.workspace.timezone, newId };
  const { draft, before } = openDraft(tx, source, context) ?? refuse('closed');
  return draftSteps(tx, draft, before);
}

function buildStatusSteps(task: Task, status: TaskStatus): Step | Step[] {
  if (task.status === 'review') {
    return editRow('task', task.id, { status, submissionId: task.submissionId ?? undefined });
  }
  if (task.closedAt) refuse('closed');
  if (status === 'review') refuse(task.photoRequired ? 'photo_needed' : 'photo_not_needed');
  if (status === 'in_progress') return startSteps(task);
  if (status === 'done') return completeSteps(task);
  return editRow('task', task.id, { status });
}

function checkGroupName(tx: Transaction, name: string, groupId?: string): void {
  if (isGroupNameTaken(tx.list('groups', tx.workspaceId), name, groupId)) refuse('name_taken');
}

const stepBuilders: { [Type in VoiceActionType]: StepBuilder<Type> } = {
  'task.create': (draft, tx, newId) => buildTaskFormSteps(tx, { draft }, newId),
  'task.update'({ taskId, ...draft }, tx, newId) {
    const { id } = tx.find('task', taskId);
    const isTakeOrPutBack = isAssigneeOnlyEdit(draft) && !may(tx.actor, 'task.manage');
    if (isTakeOrPutBack) return editRow('task', id, draft);
    return buildTaskFormSteps(tx, { id, draft }, newId);
  },
  'task.postpone': ({ taskId, deadline }) => editRow('task', taskId, { postponedTo: deadline }),
  'task.status': ({ taskId, status }, tx) => buildStatusSteps(tx.find('task', taskId), status),

  'request.create': (fields, _tx, newId) => createRow('clientRequest', newId(), fields),
  'request.update'({ requestId, ...fields }, tx) {
    const request = tx.find('clientRequest', requestId);
    return editRow('clientRequest', requestId, changedFields<ClientRequest>(request, fields));
  },

  'shift.create': ({ day, ...fields }, _tx, newId) => createRow('shift', newId(), fields),
  'shift.update': ({ shiftId, ...fields }, tx) =>
    editRow('shift', shiftId, changedFields<Shift>(tx.find('shift', shiftId), fields)),
  'shift.delete': ({ shiftId }) => deleteRow('shift', shiftId),
  'shift.swap': ({ shiftId, memberId }) =>
    editRow('shift', shiftId, { status: 'swap_requested', coverById: memberId }),
  'shift.decline': ({ shiftId }) => editRow('shift', shiftId, { status: 'declined' }),

  'group.create'(fields, tx, newId) {
    checkGroupName(tx, fields.name);
    return createRow('group', newId(), fields);
  },
  'group.rename'({ groupId, name }, tx) {
    checkGroupName(tx, name, groupId);
    return editRow('group', groupId, { name });
  },
  'group.delete': ({ groupId }) => deleteRow('group', groupId),
  'group.addMember': ({ groupId, memberId }) => editRow('group', groupId, { addMember: memberId }),
  'group.removeMember': ({ groupId, memberId }) =>
    editRow('group', groupId, { removeMember: memberId }),
};

/** The steps that the form of `action` would commit. Reads `tx` and writes nothing to it. */
export function buildActionSteps(tx: Transaction, action: UnlabelledAction, newId: NewId): Step[] {
  if (!isActionAllowed(tx, tx.actor, action)) refuse('role');
  if (!isActionComplete(action)) refuse('malformed');
  const buildSteps = stepBuilders[action.type] as StepBuilder<VoiceActionType>;
  return [buildSteps(action.fields as Required<typeof action.fields>, tx, newId)].flat();
}
