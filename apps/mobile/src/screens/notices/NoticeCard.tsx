import type { Notice, NoticeKind } from '@crewlark/core';
import { measures } from '@crewlark/theme';
import { memo, type ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import {
  Card,
  IconBadge,
  IconButton,
  type IconName,
  Row,
  Stack,
  Text,
  type Tone,
} from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { getNoticeLink } from './getNoticeLink';
import { useMarkRead } from './useMarkRead';
import { useNoticeFormatter } from './useNoticeFormatter';

const BADGES: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  task_assigned: { icon: 'checkbox', tone: 'blue' },
  task_commented: { icon: 'chatbubble', tone: 'blue' },
  task_stuck: { icon: 'hand-left', tone: 'red' },
  task_due_soon: { icon: 'time', tone: 'amber' },
  task_overdue: { icon: 'alert-circle', tone: 'red' },
  task_postponed: { icon: 'play-forward', tone: 'amber' },
  proof_waiting: { icon: 'camera', tone: 'amber' },
  proof_approved: { icon: 'checkmark-circle', tone: 'green' },
  proof_rejected: { icon: 'close-circle', tone: 'red' },
  request_ready: { icon: 'file-tray', tone: 'green' },
  shift_added: { icon: 'calendar', tone: 'blue' },
  shift_changed: { icon: 'calendar', tone: 'amber' },
  shift_removed: { icon: 'calendar', tone: 'red' },
  shift_declined: { icon: 'calendar', tone: 'red' },
  swap_asked: { icon: 'swap-horizontal', tone: 'amber' },
  swap_approved: { icon: 'swap-horizontal', tone: 'green' },
  swap_refused: { icon: 'swap-horizontal', tone: 'red' },
  cover_offered: { icon: 'hand-right', tone: 'blue' },
  days_off_asked: { icon: 'sunny', tone: 'amber' },
  days_off_approved: { icon: 'sunny', tone: 'green' },
  days_off_declined: { icon: 'sunny', tone: 'red' },
  points_awarded: { icon: 'star', tone: 'violet' },
};

export const NoticeCard = memo(function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const now = useNow();
  const markRead = useMarkRead();
  const formatNotice = useNoticeFormatter();
  const { title, body } = formatNotice(notice);
  const link = getNoticeLink(notice, nav, format);

  function openNotice(event?: GestureResponderEvent): void {
    link.onPress(event);
    markRead([notice]);
  }

  return (
    <View>
      <Card href={link.href} onPress={openNotice} padding={12}>
        <Row gap={12} align="start" style={!notice.read && styles.unreadContent}>
          <IconBadge {...BADGES[notice.kind]} />
          <Stack gap={2} grow>
            <Text weight={notice.read ? 'regular' : 'semibold'}>{title}</Text>
            <Text variant="caption" color={notice.read ? 'quiet' : 'text'} lines={3}>
              {body}
            </Text>
            <Text variant="caption" color={notice.read ? 'quiet' : 'blue'}>
              {format.ago(notice.createdAt, now)}
            </Text>
          </Stack>
        </Row>
      </Card>
      {/* Overlays the card, because pressables must not be nested. */}
      {!notice.read && (
        <View style={styles.markReadButton}>
          <IconButton
            icon="checkmark"
            variant="plain"
            label={t('notices.markRead', { title })}
            onPress={() => markRead([notice])}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  unreadContent: { paddingRight: measures.target - 8 },
  markReadButton: { position: 'absolute', top: 4, right: 4 },
});
