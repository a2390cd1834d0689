import { monthTotalId } from '@crewlark/core';
import { useMemo } from 'react';
import { useFormat } from '@/i18n';
import { useRow } from '@/store';

/** Returns the member's points in the workspace's current month. */
export function useMonthPoints(memberId: string): number {
  const month = useFormat().today.slice(0, 7);
  const totalId = useMemo(() => monthTotalId(memberId, month), [memberId, month]);
  return useRow('monthTotal', totalId)?.points ?? 0;
}
