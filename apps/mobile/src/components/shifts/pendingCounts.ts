import { useFormat } from '@/i18n';
import { useAll, useMay } from '@/store';
import { useShiftsToCover } from './cover';

/** How many requests for days off wait for the user's answer. */
export function usePendingDaysOffCount(): number {
  const { today } = useFormat();
  const daysOff = useAll('dayOff');
  if (!useMay('shift.manage')) return 0;
  return daysOff.filter(({ status, endDay }) => status === 'requested' && endDay >= today).length;
}

/** The count on a manager's Shifts tab. */
export function usePendingRequestCount(): number {
  const pendingCount = useShiftsToCover().length + usePendingDaysOffCount();
  return useMay('shift.manage') ? pendingCount : 0;
}
