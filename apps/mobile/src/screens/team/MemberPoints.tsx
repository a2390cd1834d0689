import type { Member } from '@crewlark/core';
import type { ReactNode } from 'react';
import { ListCard, ListRow, ProgressBar } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useBonusRule, useCurrentMonth, useMonthPoints } from '../points/hooks';

interface Props {
  member: Member;
  /** Adds the all-time total, and links to the points statement instead of the leaderboard. */
  showDetails: boolean;
}

export function MemberPoints({ member, showDetails }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const monthPoints = useMonthPoints(member.id, useCurrentMonth());
  const target = useBonusRule().monthlyTarget;
  const hasTarget = member.active && target > 0;
  return (
    <ListCard>
      <ListRow
        {...(showDetails ? nav.link('Statement', { memberId: member.id }) : nav.link('Bonuses'))}
        icon="star"
        tone="violet"
        title={t('team.monthPoints', { count: monthPoints })}
        subtitle={joinDetails(
          hasTarget && t('team.points.target', { points: format.number(target) }),
          showDetails && t('team.points.total', { points: format.number(member.points) }),
        )}
      >
        {hasTarget && (
          <ProgressBar value={monthPoints / target} label={t('team.points.progress')} />
        )}
      </ListRow>
    </ListCard>
  );
}
