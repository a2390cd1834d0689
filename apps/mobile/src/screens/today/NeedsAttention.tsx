import { leadingConcerns } from '@crewlark/core';
import type { ReactNode } from 'react';
import { ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { ConcernRow } from './ConcernRow';
import { useConcerns } from './useConcerns';

interface Props {
  maxRowCount: number;
  showEmptyState?: boolean;
}

export function NeedsAttention({ maxRowCount, showEmptyState }: Props): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const concerns = useConcerns();
  if (concerns.length === 0 && !showEmptyState) return null;

  const title = t('nav.titles.Attention');
  const totalCount = concerns.length;
  const seeAllAction = { label: t('common.seeAll'), ...nav.link('Attention') };
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader
        title={title}
        countTone="amber"
        {...(totalCount > 0 && { count: totalCount, action: seeAllAction })}
      />
      <ListCard>
        {leadingConcerns(concerns, maxRowCount).map((concern) => (
          <ConcernRow key={concern.id} concern={concern} />
        ))}
        {concerns.length === 0 && (
          <ListRow icon="checkmark-done" tone="green" title={t('today.attention.none')} />
        )}
      </ListCard>
    </Stack>
  );
}
