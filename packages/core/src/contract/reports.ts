import { z } from 'zod';
import { day, id, language } from '../entities/fields';
import type { Task } from '../entities/task';
import { limits } from '../limits';
import { type Day, daysBetween } from '../time/days';
import type { Instant } from '../time/instants';

/** Calendar days in the workspace's time zone. Both ends are inclusive. */
const dayRange = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before `from`' });

/** Limited in length, because a summary has one row per day. */
export const reportRange = dayRange.refine(
  ({ from, to }) => daysBetween(from, to) < limits.reportDays,
  { path: ['to'], error: `The range must not exceed ${limits.reportDays} days` },
);
export type ReportRange = z.infer<typeof reportRange>;

/** What a report counts. A task has at most one of the first four, and any number of rejections. */
export const reportOutcomes = ['onTime', 'noDeadline', 'late', 'overdue', 'rejected'] as const;
export type ReportOutcome = (typeof reportOutcomes)[number];
export type OutcomeCounts = Record<ReportOutcome, number>;

export interface ReportDay extends OutcomeCounts {
  day: Day;
}

export interface ReportMember extends OutcomeCounts {
  /** Null for tasks without an assignee. */
  memberId: string | null;
  plannedMs: number;
}

export interface ReportSummary {
  /** The figures are at least as new as a pull with this cursor. */
  cursor: string;
  days: ReportDay[];
  members: ReportMember[];
}

/** One counted occurrence: a completion, a missed deadline or a rejection. */
export interface ReportEvent extends Pick<Task, 'title' | 'deadline'> {
  id: string;
  taskId: string;
  outcome: ReportOutcome;
  at: Instant;
  memberId: string | null;
  /** The reviewer's comment on a rejection. */
  comment: string | null;
}

export interface ReportEventPage {
  cursor: string;
  events: ReportEvent[];
  nextPage: number | null;
}

/** `done` selects `onTime`, `noDeadline` and `late`. */
export const reportKind = z.enum(['done', ...reportOutcomes]);

export const reportMemberFilter = id.or(z.literal('unassigned'));

export const reportFilter = reportRange.safeExtend({
  /** Omitted, it selects every outcome except `rejected`. */
  kind: reportKind.optional(),
  memberId: reportMemberFilter.optional(),
});
export type ReportFilter = z.infer<typeof reportFilter>;

export const reportFiles = ['tasks', 'hours', 'points'] as const;
export type ReportFile = (typeof reportFiles)[number];

export const reportFileOptions = dayRange.safeExtend({
  language: language.default('en'),
  /** `comma` also makes `;` the delimiter, as Excel expects in locales with a decimal comma. */
  decimal: z.enum(['point', 'comma']).default('point'),
});
export type ReportFileOptions = z.infer<typeof reportFileOptions>;
