import type { ReactNode } from 'react';
import { WorkspaceList } from '@/components/account/WorkspaceList';
import { ErrorState, LoadingState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMembership, useReplica, useSession, useSyncStatus } from '@/store';
import { isDisconnected } from '../sync/isDisconnected';
import { AccountFooter } from './AccountFooter';

/** Shown until the replica's first pull has completed. */
export function FirstLoadScreen(): ReactNode {
  const { t } = useTranslation();
  const replica = useReplica();
  const membership = useMembership();
  const hasOtherWorkspaces = (useSession().account?.memberships.length ?? 0) > 1;
  const { connection } = useSyncStatus();
  const failed = isDisconnected(connection);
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
      {failed && hasOtherWorkspaces && <WorkspaceList />}
      {failed && <AccountFooter />}
    </Screen>
  );
}
