import { type ReactNode, useState } from 'react';
import { useAccountRefresh } from '@/components/account/useAccountRefresh';
import { ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMembership } from '@/store';
import { AccountFooter } from './AccountFooter';
import { AuthLayout } from './AuthLayout';
import { CreateWorkspaceStep } from './CreateWorkspaceStep';

/** Offers to create or join a workspace. A user with a membership gets the creation form. */
export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const membership = useMembership();
  const [creating, setCreating] = useState(false);
  useAccountRefresh();

  if (membership) return <CreateWorkspaceStep onBack={nav.back} />;
  if (creating) return <CreateWorkspaceStep onBack={() => setCreating(false)} />;
  return (
    <AuthLayout
      title={t('auth.welcome.title')}
      hint={t('auth.welcome.hint')}
      footer={<AccountFooter />}
    >
      <ListCard>
        <ListRow
          icon="storefront"
          title={t('auth.create.title')}
          subtitle={t('auth.welcome.createHint')}
          onPress={() => setCreating(true)}
        />
        <ListRow
          icon="people"
          tone="green"
          title={t('auth.join.title')}
          subtitle={t('auth.welcome.joinHint')}
          {...nav.link('Join')}
        />
      </ListCard>
    </AuthLayout>
  );
}
