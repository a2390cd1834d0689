import type { z } from 'zod';
import type { Instant } from '../time/instants';
import { type Reason, reasons, type RefusalCode } from './reasons';

/** Something that has to be finished first. */
export interface Blocker {
  entity: 'checklistItem' | 'task';
  id: string;
  text: string;
}

export interface RefusalDetails {
  reason: Reason;
  /** The task, request or group that the change was about. */
  title?: string;
  field?: string;
  /** What is wrong with `field`, in English, for those who call the API. */
  problem?: string;
  from?: string;
  to?: string;
  items?: Blocker[];
  shift?: { id: string; memberId: string; startAt: Instant; endAt: Instant };
  assigneeId?: string;
  opensAt?: Instant;
}

export interface RefusalError {
  code: RefusalCode;
  message: string;
  details: RefusalDetails;
}

/** Thrown by a rule to stop its change. `transact` turns it into an outcome. */
export class Refusal extends Error {
  constructor(readonly details: RefusalDetails) {
    super(details.reason);
  }
}

export function refuse(reason: Reason, details?: Omit<RefusalDetails, 'reason'>): never {
  throw new Refusal({ reason, ...details });
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, value: unknown, field?: string): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  refuse('malformed', { field: field ?? issue?.path.join('.'), problem: issue?.message });
}

export function refusalError(details: RefusalDetails): RefusalError {
  const { reason, title, field, problem, from, to, shift } = details;
  const parts = [
    title && `"${title}" was not changed.`,
    reasons[reason].en,
    problem && `(${field ? `${field}: ` : ''}${problem})`,
    from && `(${from} → ${to})`,
    shift && `(${shift.startAt} – ${shift.endAt})`,
  ];
  return { code: reasons[reason].code, message: parts.filter(Boolean).join(' '), details };
}
