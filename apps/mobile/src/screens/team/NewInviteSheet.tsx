import { type Invite, INVITE_DAYS } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useServerCall } from '@/components/changes/useServerCall';
import { Banner, Button, Sheet } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useClient } from '@/store';
import { RolePicker } from './RolePicker';

interface Props {
  onCreated?: () => void;
  onClose: () => void;
}

export function NewInviteSheet({ onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { run, busy, error } = useServerCall();
  const [role, setRole] = useState<Invite['role']>('employee');

  async function createInvite(): Promise<void> {
    if (!(await run(() => client.createInvite(role)))) return;
    onClose();
    onCreated?.();
  }

  return (
    <Sheet
      open
      title={t('team.invites.new')}
      subtitle={t('team.invites.validity', { days: INVITE_DAYS })}
      onClose={onClose}
      footer={<Button label={t('team.invites.create')} busy={busy} onPress={createInvite} />}
    >
      <RolePicker value={role} onChange={setRole} />
      {error && <Banner tone="red" title={error} />}
    </Sheet>
  );
}
