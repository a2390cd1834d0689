import { randomUUID } from 'node:crypto';
import {
  createRow,
  editRow,
  type Instant,
  MINUTE,
  plusTime,
  type TaskFields,
} from '@crewlark/core';
import type { Cafe } from './cafe';
import type { GroupName, Person } from './people';

export interface Assignment extends Partial<TaskFields> {
  title: string;
  to?: Person;
  group?: GroupName;
  checklist?: string[];
  by?: Person;
  at?: Instant;
}

export interface DemoTask {
  id: string;
  itemIds: string[];
  to: Person;
}

/** By default Maya assigned it at the start of her shift yesterday. */
export async function assignTask(cafe: Cafe, assignment: Assignment): Promise<DemoTask> {
  const {
    to,
    group,
    checklist = [],
    by = 'maya',
    at = cafe.on(-1, '14:15'),
    ...fields
  } = assignment;
  const id = randomUUID();
  const items = checklist.map((text) =>
    createRow('checklistItem', randomUUID(), { taskId: id, text }),
  );
  const assigneeId = to && cafe.members[to];
  const groupId = group && cafe.groups[group];
  await cafe.act(by, at, [createRow('task', id, { ...fields, assigneeId, groupId }), ...items]);
  return { id, itemIds: items.map((item) => item.id), to: to ?? by };
}

/** The assignee starts the task, and ticks its first items three minutes apart. */
export async function startTask(
  cafe: Cafe,
  task: DemoTask,
  at: Instant,
  ticks = task.itemIds.length,
): Promise<void> {
  await cafe.act(task.to, at, [editRow('task', task.id, { status: 'in_progress' })]);
  for (const [index, id] of task.itemIds.slice(0, ticks).entries()) {
    const tickedAt = plusTime(at, (index + 1) * 3 * MINUTE);
    await cafe.act(task.to, tickedAt, [editRow('checklistItem', id, { done: true })]);
  }
}

export async function completeTask(cafe: Cafe, task: DemoTask, at: Instant): Promise<void> {
  await startTask(cafe, task, plusTime(at, -25 * MINUTE));
  await cafe.act(task.to, at, [editRow('task', task.id, { status: 'done' })]);
}

interface Comment {
  by: Person;
  at: Instant;
  text: string;
  kind?: 'stuck';
}

export const addComment = (
  cafe: Cafe,
  task: DemoTask,
  { by, at, ...fields }: Comment,
): Promise<void> =>
  cafe.act(by, at, [createRow('activity', randomUUID(), { taskId: task.id, ...fields })]);
