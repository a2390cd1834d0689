import { upcomingShifts } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import { ListCard, SectionHeader, Stack } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll, useMe } from '@/store';

const MAX_ROW_COUNT = 3;

/** Lists the user's shifts after the first, which MyShiftCard shows. */
export function NextShifts(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const now = useNow();
  const memberId = useMe().id;
  const allShifts = useAll('shift');
  const shifts = useMemo(
    () => upcomingShifts(allShifts, memberId, now).slice(1, 1 + MAX_ROW_COUNT),
    [allShifts, memberId, now],
  );
  if (shifts.length === 0) return null;

  const title = t('today.nextShifts');
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader
        title={title}
        action={{ label: t('common.seeAll'), ...nav.link('Shifts', { view: 'mine' }) }}
      />
      <ListCard>
        {shifts.map(({ id }) => (
          <ShiftRow key={id} shiftId={id} />
        ))}
      </ListCard>
    </Stack>
  );
}
