import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, day, id, instant, orNull, requiredText } from './fields';
import { taskFields } from './task';

/** `stuck` is the comment "I can't finish this". */
const commentKinds = ['comment', 'stuck'] as const;

const activityKinds = [
  ...commentKinds,
  'created',
  'repeated',
  'edited',
  'checklist_edited',
  'assigned',
  'rescheduled',
  'taken',
  'put_back',
  'stuck_resolved',
  'started',
  'postponed',
  'skipped',
  'completed',
  'submitted',
  'approved',
  'auto_approved',
  'rejected',
  'cancelled',
] as const;
export type ActivityKind = (typeof activityKinds)[number];

export const commentFields = z.object({
  taskId: id,
  text: requiredText(limits.comment),
  kind: z.enum(commentKinds).default('comment'),
});

const activityDetails = z
  .object({
    /** edited: what changed. */
    fields: z.array(taskFields.keyof()),
    /** assigned: the new assignee, or null for nobody. */
    assigneeId: id.nullable(),
    /** The assignee for whom a manager moved the task. */
    onBehalfOf: id,
    /** rescheduled, postponed, skipped: the deadline before and after. */
    from: instant.nullable(),
    to: instant.nullable(),
    /** skipped: the days that were not done. */
    missed: z.array(day),
  })
  .partial();
export type ActivityDetails = z.infer<typeof activityDetails>;

export const activityRow = baseRow.extend({
  taskId: id,
  kind: z.enum(activityKinds).default('comment'),
  text: orNull(commentFields.shape.text),
  details: activityDetails.default({}),
  /** Null where Crewlark itself acted. */
  createdBy: orNull(id),
  /** Orders the entries that one change wrote at the same instant. */
  order: z.int().default(0),
});
export type Activity = z.infer<typeof activityRow>;
