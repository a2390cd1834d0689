import type { ReactNode } from 'react';
import { Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useClient, useSession } from '@/store';

/** Says why a workspace has just vanished from the device. */
export function LostWorkspaceSheet(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { lostWorkspace } = useSession();
  if (lostWorkspace === null) return null;
  return (
    <Sheet
      open
      title={t('auth.lost.title', { name: lostWorkspace })}
      onClose={() => client.acknowledgeLostWorkspace()}
    >
      <Text color="quiet">{t('auth.lost.hint')}</Text>
    </Sheet>
  );
}
