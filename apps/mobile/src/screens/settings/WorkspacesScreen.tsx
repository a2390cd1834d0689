import type { ReactNode } from 'react';
import { useAccountRefresh } from '@/components/account/useAccountRefresh';
import { WorkspaceList } from '@/components/account/WorkspaceList';
import { ListCard, ListRow, Screen, SectionHeader } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

export function WorkspacesScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  useAccountRefresh();
  return (
    <Screen title={t('nav.titles.Workspaces')}>
      <WorkspaceList />
      <SectionHeader title={t('settings.workspaces.add')} />
      <ListCard>
        <ListRow
          {...nav.link('Join')}
          icon="people"
          tone="green"
          title={t('auth.join.title')}
          subtitle={t('settings.workspaces.joinHint')}
        />
        <ListRow
          {...nav.link('CreateWorkspace')}
          icon="add-circle"
          title={t('auth.create.title')}
          subtitle={t('settings.workspaces.createHint')}
        />
      </ListCard>
    </Screen>
  );
}
