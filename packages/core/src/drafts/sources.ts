import type { ClientRequest } from '../entities/clientRequest';
import type { Task } from '../entities/task';
import { limits } from '../limits';
import type { Rows } from '../rows/rows';
import { awaitsWork, isOpen } from '../rules/tasks/state';
import { clip } from '../text/clip';
import { daysBetween } from '../time/days';
import { dayOf, moveByDays, timeOf } from '../time/zoned';
import { type DraftContext, firstDeadline } from './firstDeadline';
import { listLines } from './lines';
import { blankDraft, draftOfTask, type SubtaskDraft, type TaskDraft } from './taskDraft';

export const draftFromRequest = (request: ClientRequest, id: string): TaskDraft => ({
  ...blankDraft(id),
  title: clip(listLines(request.description)[0] ?? request.clientName, limits.taskTitle),
  description: request.description || null,
  deadline: request.dueAt,
  requestId: request.id,
});

/** A task as it was planned, with the subtasks that are already done. */
export const draftOfWholeTask = (rows: Rows, task: Task): TaskDraft =>
  draftOfTask(rows, task, (subtask) => subtask.status !== 'cancelled');

/**
 * A fresh task like this one. A deadline that has passed moves on, its subtasks' with it, and
 * nothing points at a person who has left or at work that is closed.
 */
export function duplicateDraft(rows: Rows, task: Task, context: DraftContext): TaskDraft {
  const { now, zone, newId } = context;
  const ahead = ({ deadline, ...repeat }: SubtaskDraft): string | null =>
    deadline && deadline <= now ? firstDeadline(repeat, timeOf(deadline, zone), context) : deadline;

  const copyOf = (draft: SubtaskDraft): SubtaskDraft => {
    const request = rows.get('clientRequest', draft.requestId);
    return {
      ...draft,
      id: newId(),
      deadline: ahead(draft),
      assigneeId: rows.get('member', draft.assigneeId)?.active ? draft.assigneeId : null,
      requestId: request && isOpen(request) ? request.id : null,
      checklist: draft.checklist.map(({ text }) => ({ id: newId(), text })),
    };
  };

  const original = draftOfWholeTask(rows, task);
  const copy = copyOf(original);
  const parent = rows.get('task', task.parentTaskId);
  const days =
    task.deadline && copy.deadline
      ? daysBetween(dayOf(task.deadline, zone), dayOf(copy.deadline, zone))
      : 0;
  return {
    ...copy,
    parentTaskId: parent && awaitsWork(parent) ? parent.id : null,
    subtasks: original.subtasks.map(({ deadline, ...subtask }) =>
      copyOf({ ...subtask, deadline: deadline && moveByDays(deadline, days, zone) }),
    ),
  };
}

/** The next of several tasks that are handed out together: new work for the same people and day. */
export function followingDraft(saved: TaskDraft, id: string): TaskDraft {
  const { assigneeId, groupId, deadline, requestId, parentTaskId } = saved;
  return { ...blankDraft(id), assigneeId, groupId, deadline, requestId, parentTaskId };
}
