import { z } from 'zod';
import { baseRow, day, flag, id, instant, orNull } from './fields';

export const noticeKinds = [
  'task_assigned',
  'task_commented',
  'task_stuck',
  'task_due_soon',
  'task_overdue',
  'task_postponed',
  'proof_waiting',
  'proof_approved',
  'proof_rejected',
  'request_ready',
  'shift_added',
  'shift_changed',
  'shift_removed',
  'shift_declined',
  'swap_asked',
  'swap_approved',
  'swap_refused',
  'cover_offered',
  'days_off_asked',
  'days_off_approved',
  'days_off_declined',
  'points_awarded',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** What a notice needs in order to be worded. People are named by id alone, never by name. */
const noticeDetails = z
  .object({
    /** The task's title or the client's name. */
    title: z.string(),
    /** The comment, or the reason for an award. */
    text: z.string(),
    /** Postponements so far, shifts added in the week, or points. */
    count: z.int(),
    deadline: instant,
    startAt: instant,
    endAt: instant,
    startDay: day,
    endDay: day,
  })
  .partial();

export const noticeFields = z.object({ read: flag });

export const noticeRow = baseRow.extend({
  ...noticeFields.shape,
  /** Who is told. */
  memberId: id,
  kind: z.enum(noticeKinds),
  /** Who caused it, or null for Crewlark itself. */
  actorId: orNull(id),
  taskId: orNull(id),
  requestId: orNull(id),
  shiftId: orNull(id),
  details: noticeDetails.default({}),
  /** Mailed at once instead of waiting to be read. */
  urgent: flag,
});
export type Notice = z.infer<typeof noticeRow>;
