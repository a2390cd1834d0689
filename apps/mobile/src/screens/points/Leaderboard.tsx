import { buildLeaderboard, type LeaderboardRow } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import {
  Button,
  EmptyState,
  Icon,
  ListCard,
  Pill,
  ProgressBar,
  Row,
  SectionHeader,
  Stack,
  Tappable,
  Text,
} from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll, useMay, useMe } from '@/store';
import { useBonusRule, useCurrentMonth } from './hooks';

const COLLAPSED_ROW_COUNT = 15;

export const Leaderboard = memo(function Leaderboard({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useFormat();
  const me = useMe();
  const members = useAll('member');
  const totals = useAll('monthTotal');
  const target = useBonusRule().monthlyTarget;
  const isCurrentMonth = useCurrentMonth() === month;
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = useMemo(
    () => buildLeaderboard({ members, totals, month, timezone }),
    [members, totals, month, timezone],
  );
  const visibleRows = rows.filter(
    ({ member }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || member.id === me.id,
  );
  const maxPoints = rows[0]?.points ?? 0;

  return (
    <>
      <SectionHeader
        title={t('points.leaderboard.title')}
        note={!isCurrentMonth && target > 0 ? t('points.leaderboard.currentTarget') : undefined}
      />
      {maxPoints === 0 && isCurrentMonth && <NoPointsYet />}
      <ListCard>
        {visibleRows.map((row) => (
          <MemberRow
            key={row.member.id}
            {...row}
            month={month}
            target={target}
            maxPoints={maxPoints}
          />
        ))}
      </ListCard>
      {visibleRows.length < rows.length && (
        <Button
          variant="secondary"
          label={t('common.seeAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
});

function NoPointsYet(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const canAssign = useMay('task.manage');
  return (
    <EmptyState
      compact
      icon="trophy"
      tone="violet"
      title={t('points.leaderboard.empty')}
      hint={t('points.leaderboard.emptyHint')}
      action={
        canAssign
          ? {
              label: t('points.leaderboard.createTask'),
              icon: 'add',
              ...nav.link('TaskForm', { draft: { bonusPoints: 10 } }),
            }
          : { label: t('points.leaderboard.openTasks'), ...nav.link('Tasks') }
      }
    />
  );
}

interface MemberRowProps extends LeaderboardRow {
  month: string;
  target: number;
  /** The progress bar's maximum if `target` is 0. */
  maxPoints: number;
}

function MemberRow({ member, points, rank, month, target, maxPoints }: MemberRowProps): ReactNode {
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
