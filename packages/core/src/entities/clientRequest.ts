import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, id, instant, orNull, requiredText, text } from './fields';

export const requestStatuses = ['new', 'in_progress', 'done', 'cancelled'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const requestFields = z.object({
  clientName: requiredText(limits.clientName),
  clientPhone: orNull(text(limits.clientPhone)),
  address: orNull(text(limits.address)),
  description: text(limits.requestDescription).default(''),
  dueAt: orNull(instant),
});

export const requestIntents = z.object({
  status: z.enum(requestStatuses),
  /** What becomes of the open tasks of a request that is cancelled or deleted. */
  linkedTasks: z.enum(['cancel', 'unlink']),
});

export const requestRow = baseRow.extend({
  ...requestFields.shape,
  status: z.enum(requestStatuses).default('new'),
  createdBy: id,
  closedAt: orNull(instant),
});
export type ClientRequest = z.infer<typeof requestRow>;
