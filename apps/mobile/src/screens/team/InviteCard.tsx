import { deleteRow, type Invite } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Share } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import {
  Button,
  Card,
  IconButton,
  makeStyles,
  Meta,
  Row,
  Text,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { pathOf } from '@/navigation';
import { hasShareSheet } from '@/platform/shareSheet';
import { useClient, useWorkspace } from '@/store';
import { RolePill } from './RolePill';

/** Groups the code as `ABCD-EFGH`. The server ignores the hyphen. */
export const formatInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const commit = useCommit();
  const confirm = useConfirm();
  const toast = useToast();
  const workspace = useWorkspace();
  const code = formatInviteCode(invite.code);
  // The API server also serves the web app, so the link works without the phone app installed.
  const link = useClient().device.apiUrl + pathOf('Join', { code: invite.code });

  async function copyText(text: string, successMessage: string): Promise<void> {
    const isCopied = await setStringAsync(text);
    toast(isCopied ? successMessage : { tone: 'red', message: t('team.invites.copyFailed') });
  }

  const copyLink = (): Promise<void> => copyText(link, t('team.invites.linkCopied'));

  async function shareLink(): Promise<void> {
    try {
      await Share.share({
        message: t('team.invites.message', { workspace: workspace.name, link, code }),
      });
    } catch (error) {
      // Browsers reject with an AbortError when the user dismisses the share sheet.
      if (!(error instanceof Error && error.name === 'AbortError')) await copyLink();
    }
  }

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('team.invites.revoke.title', { code }),
      message: t('team.invites.revoke.message'),
      confirmLabel: t('team.invites.revoke.confirm'),
      danger: true,
    });
    if (isConfirmed)
      commit(deleteRow('invite', invite.id), { done: t('team.invites.revoke.done') });
  }

  return (
    <Card>
      <Row justify="between" wrap>
        <RolePill role={invite.role} />
        <Meta
          icon="time-outline"
          text={t('team.invites.expires', {
            date: format.shortDate(format.dayOf(invite.expiresAt)),
            time: format.time(invite.expiresAt),
          })}
        />
      </Row>
      <Row style={styles.codeBox}>
        <Text variant="title" selectable grow>
          {code}
        </Text>
        <IconButton
          icon="copy-outline"
          variant="plain"
          label={t('team.invites.copyCode')}
          onPress={() => copyText(invite.code, t('team.invites.codeCopied'))}
        />
      </Row>
      <Row wrap>
        <Button
          size="small"
          variant="secondary"
          label={t('team.invites.revoke.action')}
          onPress={revokeInvite}
        />
        {hasShareSheet() ? (
          <Button
            grow
            size="small"
            variant="tinted"
            icon="share-outline"
            label={t('team.invites.share')}
            onPress={shareLink}
          />
        ) : (
          <Button
            grow
            size="small"
            variant="tinted"
            icon="link"
            label={t('team.invites.copyLink')}
            onPress={copyLink}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  codeBox: {
    padding: 6,
    paddingLeft: 16,
    borderRadius: radii.control,
    backgroundColor: colors.soft,
  },
}));
