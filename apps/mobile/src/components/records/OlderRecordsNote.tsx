import type { ReactNode } from 'react';
import { Banner, Button, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { Reach } from '@/store/remote/records';

/** Ends a list that the server adds older records to, and says when some may be missing. */
export function OlderRecordsNote({ reach }: { reach: Reach }): ReactNode {
  const { t } = useTranslation();
  const { status, retry, more } = reach;
  if (status === 'ready') {
    return more && <Button variant="secondary" label={t('search.older.more')} onPress={more} />;
  }
  if (status === 'loading') {
    return (
      <Text color="quiet" align="center" role="status">
        {t('search.older.loading')}
      </Text>
    );
  }
  return (
    <Banner
      tone={status === 'failed' ? 'amber' : 'neutral'}
      icon="cloud-offline"
      title={t(`search.older.${status}`)}
      message={t('search.older.hint')}
      action={status === 'failed' ? { label: t('common.retry'), onPress: retry } : undefined}
    />
  );
}
