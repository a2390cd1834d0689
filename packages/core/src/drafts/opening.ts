import { may } from '../access/roles';
import { mayOnTask } from '../access/taskAccess';
import { changedFields } from '../changes/steps';
import type { Member } from '../entities/member';
import type { TaskFields } from '../entities/task';
import type { Rows } from '../rows/rows';
import { awaitsWork, isOpen } from '../rules/tasks/state';
import { END_OF_DAY } from '../time/zoned';
import { type DraftContext, firstDeadline } from './firstDeadline';
import { draftFromRequest, duplicateDraft } from './sources';
import { blankDraft, draftOfTask, personalDraft, type TaskDraft } from './taskDraft';
import { draftFromTemplate } from './templateDraft';

interface Source {
  /** The task to edit. */
  id?: string;
  requestId?: string;
  parentTaskId?: string;
  templateId?: string;
  copyOf?: string;
  /** Laid over any of the others. */
  draft?: Partial<TaskFields>;
}

export interface OpenedDraft {
  draft: TaskDraft;
  /** The existing task as it stood, for `draftSteps`. */
  before?: TaskDraft;
}

type Opener = DraftContext & { member: Member };

function sourceDraft(rows: Rows, source: Source, context: Opener): TaskDraft | undefined {
  const { member, newId } = context;
  if (source.id) {
    const task = rows.get('task', source.id);
    const editable = task && isOpen(task) && mayOnTask(rows, member, 'edit', task);
    return editable ? draftOfTask(rows, task) : undefined;
  }
  if (source.parentTaskId) {
    const parent = rows.get('task', source.parentTaskId);
    if (!parent || !awaitsWork(parent) || !may(member, 'task.manage')) return undefined;
    return { ...blankDraft(newId()), parentTaskId: parent.id, assigneeId: parent.assigneeId };
  }
  if (source.copyOf) {
    const task = rows.get('task', source.copyOf);
    return task && duplicateDraft(rows, task, context);
  }
  if (source.templateId) {
    const template = rows.get('template', source.templateId);
    return template && draftFromTemplate(template, context);
  }
  if (source.requestId) {
    const request = rows.get('clientRequest', source.requestId);
    return request && draftFromRequest(request, newId());
  }
  return blankDraft(newId());
}

/** What the task form opens with. Undefined where its source is gone, closed or someone else's. */
export function openDraft(rows: Rows, source: Source, context: Opener): OpenedDraft | undefined {
  const base = sourceDraft(rows, source, context);
  if (!base) return undefined;
  const draft = { ...base, ...changedFields<TaskFields>(base, source.draft ?? {}) };
  if (draft.repeatRule !== 'none') draft.deadline ??= firstDeadline(draft, END_OF_DAY, context);

  const allowed = (whole: TaskDraft): TaskDraft =>
    may(context.member, 'task.manage') ? whole : personalDraft(whole);
  return { draft: allowed(draft), before: source.id ? allowed(base) : undefined };
}
