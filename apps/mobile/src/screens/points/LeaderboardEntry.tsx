import type { LeaderboardRow } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { Icon, Pill, ProgressBar, Row, Stack, Tappable, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMay, useMe } from '@/store';

interface Props extends LeaderboardRow {
  month: string;
  target: number;
  /** The progress bar's maximum if `target` is 0. */
  maxPoints: number;
}

export function LeaderboardEntry({
  member,
  points,
  rank,
  month,
  target,
  maxPoints,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const name = useMemberNames().short(member.id);
  const isOwn = useMe().id === member.id;
  const canOpenStatement = useMay('workspace.seeAll') || isOwn;
  const hasReachedTarget = target > 0 && points >= target;
  const accessibilityLabel = [
    points > 0 && t('points.leaderboard.rank', { rank }),
    name,
    t('points.amount', { count: points, points: format.number(points) }),
    hasReachedTarget && t('points.targetReached'),
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <Row gap={12} style={styles.content}>
      <Stack style={styles.rank}>
        <Text
          variant="label"
          weight="semibold"
          color={rank === 1 && points > 0 ? 'violet' : 'quiet'}
          align="center"
        >
          {points > 0 ? rank : '–'}
        </Text>
      </Stack>
      <MemberAvatar memberId={member.id} />
      <Stack gap={4} grow>
        <Row gap={4}>
          <Row grow>
            <Text variant="label" weight="semibold" lines={1}>
              {name}
            </Text>
            {isOwn && <Pill tone="blue" label={t('common.you')} />}
          </Row>
          {hasReachedTarget && <Icon name="checkmark-circle" size={16} color="green" />}
          <Text variant="label" weight="semibold">
            {format.number(points)}
          </Text>
        </Row>
        <ProgressBar value={points / (target || maxPoints)} label={name} />
      </Stack>
    </Row>
  );

  return canOpenStatement ? (
    <Tappable
      {...nav.link('Statement', { memberId: member.id, month })}
      label={accessibilityLabel}
      style={styles.row}
    >
      {content}
    </Tappable>
  ) : (
    <Stack accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -8, borderRadius: radii.control },
  content: { paddingLeft: 4, paddingRight: 8, paddingVertical: 10 },
  rank: { minWidth: 18 },
});
