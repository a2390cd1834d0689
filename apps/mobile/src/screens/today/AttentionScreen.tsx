import { type Concern, concernReasons } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { EmptyState, ListCard, Screen, SectionedList } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { concernLooks, ConcernRow } from './ConcernRow';
import { useConcerns } from './useConcerns';

const renderConcern = (concern: Concern): ReactNode => (
  <ListCard>
    <ConcernRow concern={concern} />
  </ListCard>
);

export function AttentionScreen(): ReactNode {
  const { t } = useTranslation();
  const concerns = useConcerns();
  const sections = useMemo(
    () =>
      concernReasons.map((key) => ({
        key,
        title: t(`today.attention.reasons.${key}`),
        tone: concernLooks[key].tone,
        items: concerns.filter(({ reason }) => reason === key),
      })),
    [concerns, t],
  );
  return (
    <Screen title={t('nav.titles.Attention')} body="list">
      <SectionedList
        sections={sections}
        renderItem={renderConcern}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('today.attention.none')}
            hint={t('today.attention.noneHint')}
          />
        }
      />
    </Screen>
  );
}
