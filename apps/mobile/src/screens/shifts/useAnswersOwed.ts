import { useShiftsToCover } from '@/components/shifts/cover';
import { useFormat } from '@/i18n';
import { useAll, useMay } from '@/store';

/** How many requests for days off wait for the user's answer. */
export function useDaysOffToAnswer(): number {
  const { today } = useFormat();
  const daysOff = useAll('dayOff');
  if (!useMay('shift.manage')) return 0;
  return daysOff.filter(({ status, endDay }) => status === 'requested' && endDay >= today).length;
}

/** The count on a manager's Shifts tab. */
export function useAnswersOwed(): number {
  const owed = useShiftsToCover().length + useDaysOffToAnswer();
  return useMay('shift.manage') ? owed : 0;
}
