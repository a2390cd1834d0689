import { type BonusRule, listMonths, type Member, monthOf, monthTotalId } from '@crewlark/core';
import { useMemo } from 'react';
import { useActiveMembers } from '@/components/people/members';
import { useFormat } from '@/i18n';
import { useAll, useMay, useMe, useRow, useWorkspace } from '@/store';

/** A workspace is created with exactly one bonus rule, which cannot be deleted. */
export const useBonusRule = (): BonusRule => useAll('bonusRule')[0] as BonusRule;

export const useCurrentMonth = (): string => useFormat().today.slice(0, 7);

export const useMonthPoints = (memberId: string, month: string): number =>
  useRow('monthTotal', monthTotalId(memberId, month))?.points ?? 0;

/** Lists the workspace's months, newest first. An unlisted `monthParam` selects the current one. */
export function useMonthSelection(monthParam: string | undefined): {
  months: string[];
  month: string;
} {
  const { createdAt, timezone } = useWorkspace();
  const currentMonth = useCurrentMonth();
  const months = useMemo(
    () => listMonths(monthOf(createdAt, timezone), currentMonth),
    [createdAt, timezone, currentMonth],
  );
  return { months, month: months.find((month) => month === monthParam) ?? currentMonth };
}

/** The members to whom the user may award points. Empty for an employee. */
export function useAwardRecipients(): Member[] {
  const me = useMe();
  const members = useActiveMembers();
  const canAward = useMay('points.award');
  const canAwardSelf = useMay('points.awardSelf');
  return canAward ? members.filter(({ id }) => canAwardSelf || id !== me.id) : [];
}
