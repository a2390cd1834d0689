import { leadingConcerns } from '@crewlark/core';
import type { ReactNode } from 'react';
import { ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { ConcernRow } from './ConcernRow';
import { useConcerns } from './useConcerns';
import { useMyTasks, useTasksToTake } from './useOwnWork';

const MAX_ROW_COUNT = 4;

export function NeedsAttention({ showEmptyState }: { showEmptyState?: boolean }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const allConcerns = useConcerns();
  // Tasks that Today already shows as cards are not repeated here.
  const cardIds = new Set([...useMyTasks().shown, ...useTasksToTake().shown].map(({ id }) => id));
  const concerns = allConcerns.filter(({ id }) => !cardIds.has(id));
  if (concerns.length === 0 && !showEmptyState) return null;

  const title = t('nav.titles.Attention');
  const totalCount = allConcerns.length;
  const seeAllAction = { label: t('common.seeAll'), ...nav.link('Attention') };
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader
        title={title}
        countTone="amber"
        {...(totalCount > 0 && { count: totalCount, action: seeAllAction })}
      />
      <ListCard>
        {leadingConcerns(concerns, MAX_ROW_COUNT).map((concern) => (
          <ConcernRow key={concern.id} concern={concern} />
        ))}
        {concerns.length === 0 && (
          <ListRow
            icon="checkmark-done"
            tone="green"
            title={t(totalCount > 0 ? 'today.attention.noOthers' : 'today.attention.none')}
          />
        )}
      </ListCard>
    </Stack>
  );
}
