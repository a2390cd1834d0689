import { CoverScreen } from '@/screens/shifts/CoverScreen';
import { DaysOffScreen } from '@/screens/shifts/DaysOffScreen';
import { ShiftFormScreen } from '@/screens/shifts/ShiftFormScreen';
import { ShiftScreen } from '@/screens/shifts/ShiftScreen';
import { ShiftsScreen } from '@/screens/shifts/ShiftsScreen';
import { useAnswersOwed } from '@/screens/shifts/useAnswersOwed';
import type { Screens } from '../registration';

export const shifts: Screens = {
  Shifts: { component: ShiftsScreen, useCount: useAnswersOwed },
  Shift: { component: ShiftScreen },
  ShiftForm: { component: ShiftFormScreen, needs: 'shift.manage' },
  Cover: { component: CoverScreen },
  DaysOff: { component: DaysOffScreen },
};
