import type { ReactNode } from 'react';
import { Banner, EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ReportRequest } from '@/store/remote/reports';

/** Replaces a report that has no data yet. */
export function ReportPlaceholder({ status, retry }: ReportRequest): ReactNode {
  const { t } = useTranslation();
  if (status === 'failed') return <ErrorState onRetry={retry} />;
  if (status !== 'offline') return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="neutral"
      title={t('reports.offline.title')}
      hint={t('reports.offline.hint')}
    />
  );
}

/** Marks cached data that could not be refreshed. */
export function StaleReportBanner({ status, retry }: ReportRequest): ReactNode {
  const { t } = useTranslation();
  if (status === 'loading' || status === 'ready') return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-offline"
      title={t('reports.stale')}
      action={status === 'failed' ? { label: t('common.retry'), onPress: retry } : undefined}
    />
  );
}
