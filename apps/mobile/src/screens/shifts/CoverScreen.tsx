import type { Shift } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useShiftsToCover } from '@/components/shifts/cover';
import { EmptyState, List, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { CoverCard } from './CoverCard';

const renderShift = (shift: Shift): ReactNode => <CoverCard shift={shift} />;

export function CoverScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Screen title={t('nav.titles.Cover')} body="list">
      <List
        items={useShiftsToCover()}
        renderItem={renderShift}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('shifts.cover.empty')}
            hint={t('shifts.cover.emptyHint')}
            action={{ label: t('shifts.detail.seeWeek'), onPress: () => nav.replace('Shifts') }}
          />
        }
      />
    </Screen>
  );
}
