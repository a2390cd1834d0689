import type { RecordEntity } from '@crewlark/core';
import type { ReactNode } from 'react';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import type { Lookup } from '@/store';

/** What a screen shows while `useRecord` has no row. */
export function MissingRecord({
  entity,
  lookup,
}: {
  entity: RecordEntity;
  lookup: Lookup;
}): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  if (lookup.status === 'loading') return <LoadingState />;
  if (lookup.status === 'offline') {
    return <ErrorState hint={t(`search.missing.${entity}.offline`)} onRetry={lookup.retry} />;
  }
  return (
    <EmptyState
      icon="eye-off"
      tone="neutral"
      title={t(`search.missing.${entity}.gone`)}
      hint={t('search.missing.hint')}
      action={{ label: t('search.missing.back'), onPress: () => nav.back() }}
    />
  );
}
