import { editRow, getNoticeTopics, type NoticeKind } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { ListCard, Screen, SectionHeader, Stack, SwitchRow, Text, toggled } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMe, useSession } from '@/store';

export function NoticeSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const member = useMe();
  const hasEmail = Boolean(useSession().account?.user.email);

  function setMailEnabled(mailNotices: boolean): void {
    commit(editRow('member', member.id, { mailNotices }));
  }

  function toggleKind(kind: NoticeKind): void {
    commit(editRow('member', member.id, { mutedNotices: toggled(member.mutedNotices, kind) }));
  }

  return (
    <Screen title={t('nav.titles.NoticeSettings')}>
      <ListCard>
        <SwitchRow
          title={t('notices.settings.mail')}
          subtitle={t(hasEmail ? 'notices.settings.mailHint' : 'notices.settings.noAddress')}
          value={hasEmail && member.mailNotices}
          disabled={!hasEmail}
          onChange={setMailEnabled}
        />
      </ListCard>
      <Text variant="caption" color="quiet">
        {t('notices.settings.kindsHint')}
      </Text>
      {getNoticeTopics(member).map(({ name, kinds }) => (
        <Stack key={name}>
          <SectionHeader title={t(`notices.settings.topics.${name}`)} />
          <ListCard>
            {kinds.map((kind) => (
              <SwitchRow
                key={kind}
                title={t(`notices.settings.kinds.${kind}`)}
                value={!member.mutedNotices.includes(kind)}
                onChange={() => toggleKind(kind)}
              />
            ))}
          </ListCard>
        </Stack>
      ))}
    </Screen>
  );
}
