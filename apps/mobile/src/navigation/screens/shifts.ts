import { usePendingRequestCount } from '@/components/shifts/pendingCounts';
import { CoverScreen } from '@/screens/shifts/CoverScreen';
import { DaysOffScreen } from '@/screens/shifts/DaysOffScreen';
import { ShiftFormScreen } from '@/screens/shifts/ShiftFormScreen';
import { ShiftScreen } from '@/screens/shifts/ShiftScreen';
import { ShiftsScreen } from '@/screens/shifts/ShiftsScreen';
import type { Screens } from '../registration';

export const shifts: Screens = {
  Shifts: { component: ShiftsScreen, useCount: usePendingRequestCount },
  Shift: { component: ShiftScreen },
  ShiftForm: { component: ShiftFormScreen, needs: 'shift.manage' },
  Cover: { component: CoverScreen },
  DaysOff: { component: DaysOffScreen },
};
