import { type OutcomeCounts, type ReportOutcome, reportOutcomes } from '../contract/reports';

export const doneOutcomes = ['onTime', 'noDeadline', 'late'] as const;

/** The outcomes of tasks whose deadline was either met or missed. */
export const ratedOutcomes = ['onTime', 'late', 'overdue'] as const;

/** Mutually exclusive, so their sum is a number of tasks. */
export const taskOutcomes = [...doneOutcomes, 'overdue'] as const;

export const countOutcomes = (counts: OutcomeCounts, outcomes: readonly ReportOutcome[]): number =>
  outcomes.reduce((total, outcome) => total + counts[outcome], 0);

export function sumCounts(rows: readonly OutcomeCounts[]): OutcomeCounts {
  const totals = { onTime: 0, noDeadline: 0, late: 0, overdue: 0, rejected: 0 };
  for (const row of rows) {
    for (const outcome of reportOutcomes) totals[outcome] += row[outcome];
  }
  return totals;
}

/**
 * From 0 to 1, or null without any rated task. Overdue tasks count against it, since otherwise
 * leaving a task unfinished would score better than finishing it late.
 */
export function getOnTimeRate(counts: OutcomeCounts): number | null {
  const ratedCount = countOutcomes(counts, ratedOutcomes);
  return ratedCount === 0 ? null : counts.onTime / ratedCount;
}
