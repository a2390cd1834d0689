import { dayStart } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Row, StatCard } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll, useMay, useMe } from '@/store';
import { useCurrentMonth, useMonthPoints } from '../points/hooks';
import { useOverdueCount } from './useOverdueCount';

export function Counts({ grow }: { grow?: boolean }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const overdueCount = useOverdueCount();
  const isManager = useMay('task.manage');
  return (
    <Row align="stretch" grow={grow}>
      <StatCard
        icon="alert-circle"
        tone={overdueCount > 0 ? 'red' : 'neutral'}
        value={overdueCount}
        label={t('today.counts.overdue')}
        {...nav.link('Tasks', { overdue: true })}
      />
      {isManager ? <TeamCounts /> : <OwnCounts />}
    </Row>
  );
}

function TeamCounts(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const requests = useAll('clientRequest');
  const tasks = useAll('task');
  return (
    <>
      <StatCard
        icon="file-tray"
        tone="blue"
        value={requests.filter(({ status }) => status === 'new').length}
        label={t('today.counts.requests')}
        {...nav.link('Requests', { status: 'new' })}
      />
      <StatCard
        icon="camera"
        tone="amber"
        value={tasks.filter(({ status }) => status === 'review').length}
        label={t('today.counts.review')}
        {...nav.link('Review')}
      />
    </>
  );
}

function OwnCounts(): ReactNode {
  const { t } = useTranslation();
  const { today, timezone, number } = useFormat();
  const nav = useNav();
  const { id } = useMe();
  const midnight = dayStart(today, timezone);
  const done = useAll('task').filter(
    ({ assigneeId, status, closedAt }) =>
      assigneeId === id && status === 'done' && (closedAt ?? '') >= midnight,
  );
  const monthPoints = useMonthPoints(id, useCurrentMonth());
  return (
    <>
      <StatCard
        icon="checkmark-circle"
        tone="green"
        value={done.length}
        label={t('today.counts.done')}
        {...nav.link('Tasks', { scope: 'mine', status: 'done' })}
      />
      <StatCard
        icon="star"
        tone="violet"
        value={number(monthPoints)}
        label={t('today.counts.points')}
        {...nav.link('Bonuses')}
      />
    </>
  );
}
