import { fold } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { DeletionSheet } from '@/components/account/DeletionSheet';
import { TextField, useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useClient, useWorkspace } from '@/store';

export function DeleteWorkspaceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { id, name } = useWorkspace();
  const [typedName, setTypedName] = useState('');
  const showToast = useToast();

  async function deleteWorkspace(): Promise<void> {
    await client.deleteWorkspace(id);
    showToast(t('settings.deleteWorkspace.done'));
  }

  return (
    <DeletionSheet
      title={t('settings.deleteWorkspace.title', { name })}
      consequences={[
        { icon: 'file-tray-full', text: t('settings.deleteWorkspace.data') },
        { icon: 'people', text: t('settings.deleteWorkspace.access') },
      ]}
      confirmLabel={t('settings.deleteWorkspace.action')}
      disabled={fold(typedName) !== fold(name)}
      onDelete={deleteWorkspace}
      onClose={onClose}
      confirmationField={
        <TextField
          label={t('settings.deleteWorkspace.typeName', { name })}
          value={typedName}
          onChangeText={setTypedName}
          autoComplete="off"
          autoCorrect={false}
        />
      }
    />
  );
}
