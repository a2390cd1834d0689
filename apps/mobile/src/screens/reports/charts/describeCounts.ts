import { type OutcomeCounts, taskOutcomes } from '@crewlark/core';
import type { TFunction } from '@/i18n';

const NO_BREAK_SPACE = '\u00a0';

/** "12 on time · 2 late". Outcomes with a count of 0 are omitted. */
export const describeCounts = (t: TFunction, counts: OutcomeCounts): string =>
  taskOutcomes
    .filter((outcome) => counts[outcome] > 0)
    .map((outcome) => t(`reports.counts.${outcome}`, { count: counts[outcome] }))
    .map((phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ') || t('reports.list.empty');
