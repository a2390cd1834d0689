import type { Notice } from '@crewlark/core';
import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  type Section,
  SectionedList,
} from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useRow } from '@/store';
import { getNoticeLink } from './getNoticeLink';
import { NoticeCard } from './NoticeCard';
import { useMarkRead } from './useMarkRead';
import { useNotices } from './useNotices';

const renderNotice = (notice: Notice): ReactNode => <NoticeCard notice={notice} />;

/** Follows an e-mail link: once the notice `params.open` has synced, opens its subject. */
function useNoticeDeepLink({ params, setParams }: ScreenProps<'Notices'>): void {
  const nav = useNav();
  const format = useFormat();
  const markRead = useMarkRead();
  const notice = useRow('notice', params.open);

  const openNotice = useEffectEvent(() => {
    if (!notice) return;
    setParams({ open: undefined });
    markRead([notice]);
    getNoticeLink(notice, nav, format).onPress();
  });
  useEffect(() => openNotice(), [notice?.id]);
}

export function NoticesScreen(props: ScreenProps<'Notices'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const markRead = useMarkRead();
  const notices = useNotices();
  useNoticeDeepLink(props);

  const sections = useMemo(
    (): Section<Notice>[] => [
      {
        key: 'unread',
        title: t('notices.unread'),
        tone: 'blue',
        items: notices.filter(({ read }) => !read),
      },
      { key: 'read', title: t('notices.read'), items: notices.filter(({ read }) => read) },
    ],
    [notices, t],
  );
  const hasUnread = notices.some(({ read }) => !read);
  const settingsAction = { label: t('notices.settings.open'), ...nav.link('NoticeSettings') };

  return (
    <Screen
      title={t('nav.titles.Notices')}
      body="list"
      actions={<IconButton icon="options-outline" {...settingsAction} />}
      footer={
        hasUnread && (
          <Button
            variant="tinted"
            icon="checkmark-done"
            label={t('notices.markAllRead')}
            onPress={() => markRead(notices)}
          />
        )
      }
    >
      <SectionedList
        sections={sections}
        renderItem={renderNotice}
        empty={
          <EmptyState
            icon="notifications"
            title={t('notices.empty')}
            hint={t('notices.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
