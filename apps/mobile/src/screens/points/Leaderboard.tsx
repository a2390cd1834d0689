import { buildLeaderboard } from '@crewlark/core';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { Button, EmptyState, ListCard, SectionHeader } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll, useMay, useMe, useMembers } from '@/store';
import { useBonusRule, useCurrentMonth } from './hooks';
import { LeaderboardEntry } from './LeaderboardEntry';

const COLLAPSED_ROW_COUNT = 15;

export const Leaderboard = memo(function Leaderboard({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useFormat();
  const me = useMe();
  const members = useMembers();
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
          <LeaderboardEntry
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
