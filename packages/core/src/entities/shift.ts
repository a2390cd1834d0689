import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, id, instant, orNull, text } from './fields';

const shiftStatuses = ['planned', 'confirmed', 'swap_requested', 'declined', 'done'] as const;
export type ShiftStatus = (typeof shiftStatuses)[number];

export const shiftFields = z.object({
  memberId: id,
  groupId: orNull(id),
  startAt: instant,
  endAt: instant,
  note: orNull(text(limits.note)),
  /** The colleague suggested for a swap, or else the first who offered. */
  coverById: orNull(id),
});
export type ShiftFields = z.infer<typeof shiftFields>;

export const shiftIntents = z.object({
  status: z.enum(shiftStatuses),
  /** False withdraws the actor's offer. */
  offerCover: z.boolean(),
  /** The times that an answer was given to. It is refused if the shift has moved since. */
  seenTimes: z.object({ startAt: instant, endAt: instant }),
});

export const shiftRow = baseRow.extend({
  ...shiftFields.shape,
  status: z.enum(shiftStatuses).default('planned'),
  /** The colleagues who offered to cover, in the order that they did. */
  coverOfferIds: z.array(id).default([]),
});
export type Shift = z.infer<typeof shiftRow>;
