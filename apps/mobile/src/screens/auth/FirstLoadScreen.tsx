import type { ReactNode } from 'react';
import { ErrorState, LoadingState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMembership, useReplica, useSyncStatus } from '@/store';
import { AccountFooter } from './AccountFooter';

/** Stands in for the app until the device has its first copy of the workspace. */
export function FirstLoadScreen(): ReactNode {
  const { t } = useTranslation();
  const replica = useReplica();
  const membership = useMembership();
  const { connection, waiting } = useSyncStatus();
  const failed = connection === 'offline' || connection === 'trouble';
  return (
    <Screen title={membership?.workspaceName ?? 'Crewlark'} eyebrow={t('sync.opening')}>
      {failed ? (
        <ErrorState
          hint={t(connection === 'offline' ? 'failures.unreachable' : 'failures.unavailable')}
          onRetry={() => void replica.sync()}
        />
      ) : (
        <LoadingState cards={4} />
      )}
      {failed && waiting === 0 && <AccountFooter />}
    </Screen>
  );
}
