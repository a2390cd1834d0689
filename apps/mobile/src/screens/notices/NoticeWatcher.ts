import type { Notice } from '@crewlark/core';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from '@/i18n';
import { NotifierContext, useList, useMe, useWorkspace } from '@/store';
import { useNoticeFormatter } from './useNoticeFormatter';

/** A sync that brings more notices than this shows one summary instead. */
const MAX_INDIVIDUAL_COUNT = 3;

/** Includes `createdAt`, because an aggregated notice is replaced under the same id. */
const getVersionKey = ({ id, createdAt }: Notice): string => `${id} ${createdAt}`;

/** Passes each newly synced, unread notice to the entry point's Notifier, if there is one. */
export function NoticeWatcher(): null {
  const { t } = useTranslation();
  const notifier = use(NotifierContext);
  const formatNotice = useNoticeFormatter();
  const workspaceName = useWorkspace().name;
  const { id: memberId, mutedNotices } = useMe();
  const notices = useList('memberNotices', memberId);
  const previousNotices = useRef(notices);

  useEffect(() => {
    void notifier?.register();
  }, [notifier]);

  useEffect(() => {
    if (!notifier) return;
    const previousKeys = new Set(previousNotices.current.map(getVersionKey));
    previousNotices.current = notices;
    const newNotices = notices.filter(
      (notice) =>
        !notice.read &&
        !mutedNotices.includes(notice.kind) &&
        !previousKeys.has(getVersionKey(notice)),
    );

    if (newNotices.length > MAX_INDIVIDUAL_COUNT) {
      notifier.show(t('notices.summary', { count: newNotices.length }), workspaceName);
    } else {
      for (const { title, body } of newNotices.map(formatNotice)) notifier.show(title, body);
    }
  }, [notifier, notices, mutedNotices, workspaceName, formatNotice, t]);

  return null;
}
