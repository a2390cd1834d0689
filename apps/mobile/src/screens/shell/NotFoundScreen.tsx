import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Screen title={t('nav.titles.NotFound')}>
      <EmptyState
        icon="compass"
        title={t('nav.notFound.title')}
        hint={t('nav.notFound.hint')}
        action={{ label: t('nav.notFound.action'), ...nav.link('Today') }}
      />
    </Screen>
  );
}
