import { type Shift, shiftStatusAt } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { statusLook } from './statusLook';

export function ShiftStatusPill({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const status = shiftStatusAt(shift, useNow());
  return <Pill label={t(`shifts.status.${status}`)} tone={statusLook[status].tone} />;
}
