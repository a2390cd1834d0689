import { groupBy, type PointsEntry, type StatementQuery } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { Banner, EmptyState, LoadingState, Screen, SectionedList } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useMay, useMe, useRow, useStatement } from '@/store';
import { AwardButton } from './AwardButton';
import { EntryCard } from './EntryCard';
import { useAwardRecipients, useMonthSelection } from './hooks';
import { MonthScreen } from './MonthScreen';
import { PointsCard } from './PointsCard';

export function StatementScreen({ params, setParams }: ScreenProps<'Statement'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const member = useRow('member', params.memberId ?? me.id);
  const canSeeAll = useMay('workspace.seeAll');
  const canAward = useAwardRecipients().some(({ id }) => id === member?.id);
  const { months, month } = useMonthSelection(params.month);
  const showCurrentMonth = (): void => setParams({ month: undefined });

  if (!member || (member.id !== me.id && !canSeeAll)) {
    return (
      <Screen title={t('points.statement.title')}>
        <EmptyState
          icon="lock-closed"
          tone="neutral"
          title={t('nav.notFound.title')}
          hint={t('nav.notFound.hint')}
          action={{
            label: t('points.statement.openOwn'),
            onPress: () => setParams({ memberId: undefined }),
          }}
        />
      </Screen>
    );
  }
  return (
    <MonthScreen
      title={t('points.statement.title')}
      body="list"
      picker={{ months, value: month, onChange: (value) => setParams({ month: value }) }}
      footer={canAward && <AwardButton initialMemberId={member.id} onSaved={showCurrentMonth} />}
    >
      <EntryList memberId={member.id} month={month} />
    </MonthScreen>
  );
}

const renderEntry = (entry: PointsEntry): ReactNode => <EntryCard entry={entry} />;

function EntryList({ memberId, month }: StatementQuery): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { entries, status, refetch } = useStatement({ memberId, month });
  const sections = useMemo(
    () =>
      [...groupBy(entries, ({ createdAt }) => format.dayOf(createdAt))].map(([day, items]) => ({
        key: day,
        title: format.day(day),
        items,
      })),
    [entries, format],
  );

  return (
    <SectionedList
      sections={sections}
      renderItem={renderEntry}
      subject={`${memberId}/${month}`}
      header={
        <>
          <PointsCard memberId={memberId} month={month} />
          {(status === 'offline' || status === 'failed') && (
            <Banner
              tone="amber"
              icon="cloud-offline"
              title={t('points.statement.incomplete')}
              message={t(`points.statement.${status}Hint`)}
              action={
                status === 'failed' ? { label: t('common.retry'), onPress: refetch } : undefined
              }
            />
          )}
        </>
      }
      footer={status === 'loading' && <LoadingState />}
      empty={
        status === 'complete' && (
          <EmptyState
            icon="star"
            tone="violet"
            title={t('points.statement.empty')}
            hint={t('points.statement.emptyHint')}
          />
        )
      }
    />
  );
}
