import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, day, id, orNull, text } from './fields';

const status = z.enum(['requested', 'approved', 'declined']);

export const dayOffFields = z.object({
  memberId: id,
  startDay: day,
  /** The last day off, inclusive. */
  endDay: day,
  note: orNull(text(limits.note)),
});

export const dayOffIntents = z.object({ status });

export const dayOffRow = baseRow.extend({
  ...dayOffFields.shape,
  status: status.default('requested'),
  answeredBy: orNull(id),
});
export type DayOff = z.infer<typeof dayOffRow>;
