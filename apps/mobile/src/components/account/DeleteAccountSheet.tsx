import type { ReactNode } from 'react';
import { type Action, Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useClient, useMembership, useSession } from '@/store';
import { DeletionSheet } from './DeletionSheet';
import { useAccountRefresh } from './useAccountRefresh';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const openWorkspaceId = useMembership()?.workspaceId;
  const client = useClient();
  const memberships = useSession().account?.memberships ?? [];
  const ownedWorkspaces = memberships.filter(({ role }) => role === 'owner');
  useAccountRefresh();

  function openWorkspaceSettings(): void {
    onClose();
    nav.open('WorkspaceSettings');
  }

  /** Only the open workspace has a settings screen, so any other must be opened first. */
  const getOwnershipAction = (workspaceId: string): Action =>
    workspaceId === openWorkspaceId
      ? { label: t('nav.titles.WorkspaceSettings'), onPress: openWorkspaceSettings }
      : { label: t('nav.switchWorkspace'), onPress: () => client.switchWorkspace(workspaceId) };

  return (
    <DeletionSheet
      title={t('settings.deleteAccount.title')}
      consequences={[
        { icon: 'person-remove', text: t('settings.deleteAccount.erased') },
        { icon: 'checkbox', text: t('settings.deleteAccount.openWork') },
        { icon: 'time', text: t('settings.deleteAccount.history') },
      ]}
      confirmLabel={t('settings.deleteAccount.action')}
      disabled={ownedWorkspaces.length > 0}
      onDelete={() => client.deleteAccount()}
      onClose={onClose}
    >
      {ownedWorkspaces.map(({ workspaceId, workspaceName }) => (
        <Banner
          key={workspaceId}
          tone="amber"
          title={t('settings.deleteAccount.owned', { name: workspaceName })}
          message={t('settings.deleteAccount.ownedHint')}
          action={getOwnershipAction(workspaceId)}
        />
      ))}
    </DeletionSheet>
  );
}
