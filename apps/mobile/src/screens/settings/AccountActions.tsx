import { type ReactNode, useState } from 'react';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { useSignOut } from '@/components/account/useSignOut';
import { Banner, ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const { signOut, busy, error } = useSignOut();
  const [isDeleteOpen, setDeleteOpen] = useState(false);
  return (
    <>
      {error && <Banner tone="red" title={error} />}
      <ListCard>
        <ListRow
          icon="log-out"
          tone="neutral"
          title={t('auth.signOut')}
          chevron={false}
          disabled={busy}
          onPress={() => signOut('here')}
        />
        <ListRow
          icon="phone-portrait"
          tone="neutral"
          title={t('settings.signOut.everywhere.action')}
          subtitle={t('settings.signOut.everywhere.hint')}
          chevron={false}
          disabled={busy}
          onPress={() => signOut('everywhere')}
        />
        <ListRow
          icon="trash"
          danger
          title={t('settings.deleteAccount.action')}
          chevron={false}
          disabled={busy}
          onPress={() => setDeleteOpen(true)}
        />
      </ListCard>
      {isDeleteOpen && <DeleteAccountSheet onClose={() => setDeleteOpen(false)} />}
    </>
  );
}
