import { type ReactNode, useState } from 'react';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { useSignOut } from '@/components/account/useSignOut';
import { Banner, Row, Stack, Text, TextButton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useSession } from '@/store';
import { addressOf } from './contact';

/** Sign-out and account deletion, for the screens from which Settings is unreachable. */
export function AccountFooter(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession();
  const { signOut, busy, error } = useSignOut();
  const [isDeleteOpen, setDeleteOpen] = useState(false);
  if (!account) return null;

  return (
    <Stack gap={0}>
      <Text variant="caption" color="quiet" align="center">
        {t('auth.signedInAs', { address: addressOf(account.user) })}
      </Text>
      <Row justify="center" gap={24}>
        <TextButton label={t('auth.signOut')} disabled={busy} onPress={() => signOut('here')} />
        {account.memberships.length === 0 && (
          <TextButton
            label={t('settings.deleteAccount.action')}
            color="quiet"
            disabled={busy}
            onPress={() => setDeleteOpen(true)}
          />
        )}
      </Row>
      {error && <Banner tone="red" title={error} />}
      {isDeleteOpen && <DeleteAccountSheet onClose={() => setDeleteOpen(false)} />}
    </Stack>
  );
}
