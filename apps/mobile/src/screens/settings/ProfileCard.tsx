import { editRow, limits } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Avatar, GradientCard, Icon, Row, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMe, useSession } from '@/store';
import { addressOf } from '../auth/contact';
import { RenameSheet } from './RenameSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const me = useMe();
  const { account } = useSession();
  const [isRenameOpen, setRenameOpen] = useState(false);
  return (
    <>
      <GradientCard onPress={() => setRenameOpen(true)}>
        <Row gap={12}>
          <Avatar name={me.displayName} size="large" />
          <Stack gap={0} grow>
            <Text variant="heading" color="onFill">
              {me.displayName}
            </Text>
            <Text variant="caption" color="onFill" lines={1}>
              {account && addressOf(account.user)}
            </Text>
          </Stack>
          <Icon name="create-outline" color="onFill" label={t('settings.profile.rename')} />
        </Row>
      </GradientCard>
      {isRenameOpen && (
        <RenameSheet
          title={t('settings.profile.rename')}
          label={t('auth.yourName')}
          hint={t('auth.yourNameHint')}
          name={me.displayName}
          maxLength={limits.displayName}
          onSave={(displayName) =>
            commit(editRow('member', me.id, { displayName }), { done: t('settings.renamed') })
          }
          onClose={() => setRenameOpen(false)}
        />
      )}
    </>
  );
}
