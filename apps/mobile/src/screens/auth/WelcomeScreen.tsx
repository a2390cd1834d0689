import type { ReactNode } from 'react';
import { useAccountRefresh } from '@/components/account/useAccountRefresh';
import { ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { AccountFooter } from './AccountFooter';
import { AuthLayout } from './layout/AuthLayout';

/** Offers to create or join a workspace. */
export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  useAccountRefresh();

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
          {...nav.link('CreateWorkspace')}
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
