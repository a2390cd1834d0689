import { leadingConcerns } from '@crewlark/core';
import type { ReactNode } from 'react';
import { ListCard, SectionHeader, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { ConcernRow } from './ConcernRow';
import { useConcerns } from './useConcerns';
import { useMyTasks, useTasksToTake } from './useOwnWork';

const MOST_SHOWN = 4;

export function NeedsAttention(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const concerns = useConcerns();
  // No task stands twice on the screen.
  const cards = new Set([...useMyTasks().shown, ...useTasksToTake().shown].map(({ id }) => id));
  const others = concerns.filter(({ id }) => !cards.has(id));
  if (others.length === 0) return null;

  const title = t('nav.titles.Attention');
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader
        title={title}
        count={concerns.length}
        countTone="amber"
        action={{ label: t('common.seeAll'), ...nav.link('Attention') }}
      />
      <ListCard>
        {leadingConcerns(others, MOST_SHOWN).map((concern) => (
          <ConcernRow key={concern.id} concern={concern} />
        ))}
      </ListCard>
    </Stack>
  );
}
