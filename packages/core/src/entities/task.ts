import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, flag, id, instant, orNull, requiredText, text, weekday } from './fields';

export const taskStatuses = [
  'todo',
  'in_progress',
  'review',
  'rejected',
  'done',
  'cancelled',
] as const;
export type TaskStatus = (typeof taskStatuses)[number];

export const priorities = ['low', 'normal', 'high'] as const;

export const repeatRules = ['none', 'daily', 'weekly', 'monthly'] as const;
export type RepeatRule = (typeof repeatRules)[number];

/** What a task is, apart from who does it and when. Templates and repeats copy exactly this. */
export const taskSettings = z.object({
  title: requiredText(limits.taskTitle),
  description: orNull(text(limits.taskDescription)),
  priority: z.enum(priorities).default('normal'),
  photoRequired: flag,
  bonusPoints: z.int().min(0).max(limits.bonusPoints).default(0),
  repeatRule: z.enum(repeatRules).default('none'),
  /** Days, weeks or months between slots. Beside `repeatDays` it counts weeks. */
  repeatEvery: z.int().min(1).max(limits.repeatEvery).default(1),
  /** The weekdays of a daily repeat, 0 being Sunday. */
  repeatDays: orNull(z.array(weekday).max(7)),
});
export type TaskSettings = z.infer<typeof taskSettings>;
export type RepeatSettings = Pick<TaskSettings, 'repeatRule' | 'repeatEvery' | 'repeatDays'>;

export const taskFields = taskSettings.extend({
  assigneeId: orNull(id),
  groupId: orNull(id),
  deadline: orNull(instant),
  requestId: orNull(id),
  parentTaskId: orNull(id),
});
export type TaskFields = z.infer<typeof taskFields>;

/** The default of every field. `title` has none, so it is empty. */
export const defaultTaskFields: TaskFields = {
  title: '',
  ...taskFields.omit({ title: true }).parse({}),
};

export const taskIntents = z.object({
  status: z.enum(taskStatuses),
  postponedTo: instant,
  skip: z.literal(true),
  /** Assigns the task to the actor, unless someone else got there first. */
  take: z.literal(true),
  /** Clears `stuckAt`. */
  resolveStuck: z.literal(true),
  reviewComment: text(limits.comment),
  submissionId: id,
});

export const taskRow = baseRow.extend({
  ...taskFields.shape,
  status: z.enum(taskStatuses).default('todo'),
  postponeCount: z.int().default(0),
  createdBy: id,
  /** An employee's own to-do, which earns no points. */
  personal: flag,
  /** The assignee took it, so it can be put back and its next instance is unassigned. */
  taken: flag,
  /** The slots of a series count from here. */
  anchorAt: orNull(instant),
  /** The slot that this instance stands for, however far it is postponed. */
  slotAt: orNull(instant),
  previousTaskId: orNull(id),
  /** Employees cannot start this instance before then. */
  opensAt: orNull(instant),
  /** Already past due when its series made it, so it pays and costs nothing. */
  bornOverdue: flag,
  startedAt: orNull(instant),
  /** When someone said "I can't finish this", until the task moves on. */
  stuckAt: orNull(instant),
  finishedAt: orNull(instant),
  finishedBy: orNull(id),
  onTime: orNull(z.boolean()),
  /** The latest proof, which is also the id of its verification. */
  submissionId: orNull(id),
  rejectedAt: orNull(instant),
  /** Why the latest proof was rejected. */
  reviewComment: orNull(text(limits.comment)),
  closedAt: orNull(instant),
});
export type Task = z.infer<typeof taskRow>;
