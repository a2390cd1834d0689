import type { ShiftStatus } from '@crewlark/core';
import type { IconName, Tone } from '@/components/ui';

export const statusLook: Record<ShiftStatus, { tone: Tone; icon?: IconName }> = {
  planned: { tone: 'blue' },
  confirmed: { tone: 'green', icon: 'checkmark' },
  swap_requested: { tone: 'amber', icon: 'swap-horizontal' },
  declined: { tone: 'red', icon: 'close' },
  done: { tone: 'green', icon: 'checkmark-done' },
};
