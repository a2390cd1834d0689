import type { z } from 'zod';
import { changedFields } from '../changes/steps';
import { type Task, taskSettings } from '../entities/task';
import { templateFields, type TemplateFields } from '../entities/template';
import type { Rows } from '../rows/rows';
import { END_OF_DAY, timeOf } from '../time/zoned';
import { type DraftContext, firstDeadline } from './firstDeadline';
import { draftOfWholeTask } from './sources';
import { blankDraft, taskDraft, type TaskDraft } from './taskDraft';

/** A template as a form holds it. */
export const templateDraft = templateFields.extend({
  checklist: taskDraft.shape.checklist,
  subtasks: taskDraft.shape.subtasks,
});
export type TemplateDraft = z.infer<typeof templateDraft>;

type SavedTask = TemplateFields['subtasks'][number];

const savedTaskOf = (draft: Omit<TemplateDraft, 'dueTime' | 'subtasks'>): SavedTask => ({
  ...taskSettings.parse({ ...draft, description: draft.description || null }),
  checklist: draft.checklist.map((item) => item.text),
});

export const templateOfDraft = (draft: TemplateDraft): TemplateFields => ({
  ...savedTaskOf(draft),
  dueTime: draft.dueTime,
  subtasks: draft.subtasks.map(savedTaskOf),
});

/** Keeps what the task is and its time of day, and neither its people nor its dates. */
export const templateFromTask = (rows: Rows, task: Task, zone: string): TemplateFields =>
  templateOfDraft({
    ...draftOfWholeTask(rows, task),
    dueTime: task.deadline && timeOf(task.deadline, zone),
  });

function undatedDraft(template: TemplateFields, newId: () => string): TaskDraft {
  const draftOf = (saved: SavedTask): TaskDraft => ({
    ...blankDraft(newId()),
    ...taskSettings.parse(saved),
    checklist: saved.checklist.map((text) => ({ id: newId(), text })),
  });
  return { ...draftOf(template), subtasks: template.subtasks.map(draftOf) };
}

/** For editing the template itself. */
export const draftOfTemplate = (template: TemplateFields, newId: () => string): TemplateDraft =>
  templateDraft.parse({ ...undatedDraft(template, newId), dueTime: template.dueTime });

/** A new task made from the template, due when its time next comes round. */
export function draftFromTemplate(template: TemplateFields, context: DraftContext): TaskDraft {
  const time = template.dueTime ?? (template.repeatRule === 'none' ? null : END_OF_DAY);
  return {
    ...undatedDraft(template, context.newId),
    deadline: time && firstDeadline(template, time, context),
  };
}

/**
 * Lays a template's draft under what the user has entered. What is still as the `previous` template
 * left it gives way, so that a wrong pick is put right by picking again.
 */
export function withTemplate(draft: TaskDraft, next: TaskDraft, previous?: TaskDraft): TaskDraft {
  const given = previous ?? blankDraft(draft.id);
  const givenIds = new Set([...given.checklist, ...given.subtasks].map(({ id }) => id));
  const isOwn = ({ id }: { id: string }): boolean => !givenIds.has(id);
  const own = changedFields(given, draft);
  const { repeatRule, repeatEvery, repeatDays } = own.repeatRule ? draft : next;
  return {
    ...next,
    ...own,
    id: draft.id,
    title: own.title?.trim() ? own.title : next.title,
    deadline: own.deadline ?? next.deadline ?? (repeatRule === 'none' ? null : draft.deadline),
    repeatRule,
    repeatEvery,
    repeatDays,
    checklist: [...next.checklist, ...draft.checklist.filter(isOwn)],
    subtasks: [
      ...next.subtasks.map((subtask) => ({ ...subtask, assigneeId: draft.assigneeId })),
      ...draft.subtasks.filter(isOwn),
    ],
  };
}

export const byTitle = (a: { title: string }, b: { title: string }): number =>
  a.title.localeCompare(b.title);
