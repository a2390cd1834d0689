import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

export function MissingShift(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Screen title={t('nav.titles.Shift')}>
      <EmptyState
        icon="calendar"
        tone="neutral"
        title={t('shifts.detail.gone')}
        hint={t('shifts.detail.goneHint')}
        action={{ label: t('shifts.detail.seeWeek'), onPress: () => nav.replace('Shifts') }}
      />
    </Screen>
  );
}
