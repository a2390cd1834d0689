import type { ReactNode } from 'react';
import { useServerCall } from '@/components/changes/useServerCall';
import { Banner, Row, Stack, Text, TextButton, useConfirm } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useClient, useSession } from '@/store';
import { addressOf } from './contact';

/** The ways out for someone who cannot reach Settings. */
export function AccountFooter(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const client = useClient();
  const { account } = useSession();
  const { run, busy, error } = useServerCall();
  if (!account) return null;

  async function deleteAccount(): Promise<void> {
    const sure = await confirm({
      title: t('auth.deleteAccount.title'),
      message: t('auth.deleteAccount.message'),
      confirmLabel: t('auth.deleteAccount.action'),
      danger: true,
    });
    if (sure) await run(() => client.deleteAccount());
  }

  return (
    <Stack gap={0}>
      <Text variant="caption" color="quiet" align="center">
        {t('auth.signedInAs', { address: addressOf(account.user) })}
      </Text>
      <Row justify="center" gap={24}>
        <TextButton
          label={t('auth.signOut')}
          disabled={busy}
          onPress={() => run(() => client.signOut())}
        />
        {account.memberships.length === 0 && (
          <TextButton
            label={t('auth.deleteAccount.action')}
            color="quiet"
            disabled={busy}
            onPress={deleteAccount}
          />
        )}
      </Row>
      {error && <Banner tone="red" title={error} />}
    </Stack>
  );
}
