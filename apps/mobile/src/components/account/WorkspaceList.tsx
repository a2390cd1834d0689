import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard, OptionRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useClient, useMembership, useSession } from '@/store';

/** Lists the user's workspaces. Selecting one opens it. */
export function WorkspaceList(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { account } = useSession();
  const openWorkspaceId = useMembership()?.workspaceId;
  return (
    <View role="radiogroup" aria-label={t('nav.switchWorkspace')}>
      <ListCard>
        {account?.memberships.map(({ workspaceId, workspaceName, displayName, role }) => (
          <OptionRow
            key={workspaceId}
            icon="storefront"
            tone={workspaceId === openWorkspaceId ? 'blue' : 'neutral'}
            title={workspaceName}
            subtitle={`${t(`common.roles.${role}`)} · ${displayName}`}
            active={workspaceId === openWorkspaceId}
            onPress={() => client.switchWorkspace(workspaceId)}
          />
        ))}
      </ListCard>
    </View>
  );
}
