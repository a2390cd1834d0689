import type { Activity, ActivityKind } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { Card, Icon, type IconName, Meta, Row, Stack, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { historyWords } from './historyWords';

export const CommentRow = memo(function CommentRow({ entry }: { entry: Activity }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  return (
    <Row align="start">
      <MemberAvatar memberId={entry.createdBy} />
      <Card grow gap={2} padding={12}>
        <Text variant="caption" color="quiet">
          <Text variant="caption" weight="semibold">
            {names.short(entry.createdBy)}
          </Text>
          {` · ${format.moment(entry.createdAt)}`}
        </Text>
        {entry.kind === 'stuck' && (
          <Meta icon="hand-left" color="red" text={t('tasks.stuck.title')} />
        )}
        <Text selectable>{entry.text}</Text>
      </Card>
    </Row>
  );
});

const icons: Record<ActivityKind, IconName> = {
  comment: 'chatbubble-outline',
  stuck: 'hand-left-outline',
  created: 'add-circle-outline',
  repeated: 'repeat',
  edited: 'create-outline',
  checklist_edited: 'list-outline',
  assigned: 'person-outline',
  rescheduled: 'calendar-outline',
  taken: 'hand-right-outline',
  put_back: 'arrow-undo-outline',
  stuck_resolved: 'thumbs-up-outline',
  started: 'play-circle-outline',
  postponed: 'play-forward-outline',
  skipped: 'play-skip-forward-outline',
  completed: 'checkmark-circle-outline',
  submitted: 'camera-outline',
  approved: 'checkmark-done-outline',
  auto_approved: 'sparkles-outline',
  rejected: 'close-circle-outline',
  cancelled: 'ban-outline',
};

export const HistoryRow = memo(function HistoryRow({ entry }: { entry: Activity }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { sentence, notes } = historyWords(entry, { t, format, names: useMemberNames() });
  return (
    <Row align="start">
      <Stack align="center" style={styles.mark}>
        <Icon name={icons[entry.kind]} size={16} color="quiet" />
      </Stack>
      <Stack gap={0} grow>
        <Text variant="caption" color="quiet">
          {`${sentence} · ${format.moment(entry.createdAt)}`}
        </Text>
        {notes.length > 0 && <Text variant="caption">{notes.join('\n')}</Text>}
      </Stack>
    </Row>
  );
});

// As wide as a comment's avatar, so that the two kinds of entry line up.
const styles = StyleSheet.create({ mark: { width: 36 } });
