import { z } from 'zod';
import { personalTaskFields } from '../access/employeeFields';
import { changedFields, createRow, deleteRow, editRow, type Step } from '../changes/steps';
import { id } from '../entities/fields';
import { defaultTaskFields, type Task, taskFields, type TaskFields } from '../entities/task';
import { limits } from '../limits';
import type { Rows } from '../rows/rows';
import { byDeadline, isOpen } from '../rules/tasks/state';
import { checklistDraft, checklistSteps, draftOfChecklist } from './checklistDraft';

const subtaskDraft = taskFields.extend({ id, checklist: checklistDraft });
export type SubtaskDraft = z.infer<typeof subtaskDraft>;

/** A task with its checklist and subtasks, as a form holds it. */
export const taskDraft = subtaskDraft.extend({
  subtasks: z.array(subtaskDraft).max(limits.subtasks),
});
export type TaskDraft = z.infer<typeof taskDraft>;

export const blankDraft = (id: string): TaskDraft => ({
  ...defaultTaskFields,
  id,
  checklist: [],
  subtasks: [],
});

/** Of its subtasks, it takes the open ones unless told otherwise: the rest cannot be edited. */
export function draftOfTask(
  rows: Rows,
  task: Task,
  takesSubtask: (subtask: Task) => boolean = isOpen,
): TaskDraft {
  const draftOf = (row: Task): SubtaskDraft => ({
    ...taskFields.parse(row),
    id: row.id,
    checklist: draftOfChecklist(rows, row.id),
  });
  const subtasks = rows.list('subtasks', task.id).filter(takesSubtask).sort(byDeadline);
  return { ...draftOf(task), subtasks: subtasks.map(draftOf) };
}

/** The part of a draft that an employee's own task can hold. */
export const personalDraft = (draft: TaskDraft): TaskDraft => ({
  ...blankDraft(draft.id),
  ...Object.fromEntries(personalTaskFields.map((field) => [field, draft[field]])),
  checklist: draft.checklist,
});

const fieldsOfDraft = (draft: SubtaskDraft): TaskFields =>
  taskFields.parse({ ...draft, description: draft.description || null });

function ownSteps(rows: Rows, after: SubtaskDraft, before: SubtaskDraft | undefined): Step[] {
  const set = changedFields(
    before ? fieldsOfDraft(before) : defaultTaskFields,
    fieldsOfDraft(after),
  );
  const write = before ? editRow : createRow;
  return [
    ...(Object.keys(set).length > 0 ? [write('task', after.id, set)] : []),
    ...checklistSteps(rows, after.id, { before: before?.checklist ?? [], after: after.checklist }),
  ];
}

/**
 * The steps that save a valid draft. `before` is the draft of an existing task as its form opened:
 * only what differs from it is sent, so that what others have done since then survives.
 */
export function draftSteps(rows: Rows, draft: TaskDraft, before?: TaskDraft): Step[] {
  const opened = new Map(before?.subtasks.map((subtask) => [subtask.id, subtask]));
  const kept = new Set(draft.subtasks.map((subtask) => subtask.id));
  const removed = rows
    .list('subtasks', draft.id)
    .filter((subtask) => opened.has(subtask.id) && !kept.has(subtask.id) && isOpen(subtask));
  return [
    ...ownSteps(rows, draft, before),
    ...removed.map((subtask) => deleteRow('task', subtask.id)),
    ...draft.subtasks
      .filter((subtask) => !opened.has(subtask.id) || rows.get('task', subtask.id))
      .flatMap((subtask) =>
        ownSteps(rows, { ...subtask, parentTaskId: draft.id }, opened.get(subtask.id)),
      ),
  ];
}
