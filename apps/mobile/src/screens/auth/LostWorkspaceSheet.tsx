import type { ReactNode } from 'react';
import { Button, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useClient, useSession } from '@/store';

/** Explains why a workspace was removed from the device. */
export function LostWorkspaceSheet(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { lostWorkspace } = useSession();
  if (lostWorkspace === null) return null;
  const closeSheet = (): void => client.acknowledgeLostWorkspace();
  return (
    <Sheet
      open
      title={t('auth.lost.title', { name: lostWorkspace })}
      onClose={closeSheet}
      footer={<Button label={t('auth.lost.acknowledge')} onPress={closeSheet} />}
    >
      <Text color="quiet">{t('auth.lost.hint')}</Text>
    </Sheet>
  );
}
