import { leadingConcerns } from '@crewlark/core';
import type { ReactNode } from 'react';
import { ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { ConcernRow } from './ConcernRow';
import { useConcerns } from './useConcerns';
import { useStaffingPrompts } from './useStaffingPrompts';

interface Props {
  maxRowCount: number;
  showEmptyState?: boolean;
}

export function NeedsAttention({ maxRowCount, showEmptyState }: Props): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const concerns = useConcerns();
  const staffingPrompts = useStaffingPrompts();
  const totalCount = concerns.length + staffingPrompts.length;
  if (totalCount === 0 && !showEmptyState) return null;

  const title = t('nav.titles.Attention');
  // One row is reserved for staffing, so that many late tasks cannot hide an uncovered shift.
  const shownConcerns = leadingConcerns(
    concerns,
    maxRowCount - Math.min(staffingPrompts.length, 1),
  );
  const shownPrompts = staffingPrompts.slice(0, maxRowCount - shownConcerns.length);
  const seeAllAction = { label: t('common.seeAll'), ...nav.link('Attention') };
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader
        title={title}
        countTone="amber"
        {...(totalCount > 0 && { count: totalCount, action: seeAllAction })}
      />
      <ListCard>
        {shownConcerns.map((concern) => (
          <ConcernRow key={concern.id} concern={concern} />
        ))}
        {shownPrompts.map((prompt) => (
          <ListRow key={prompt.icon} {...prompt} lines={1} />
        ))}
        {totalCount === 0 && (
          <ListRow icon="checkmark-done" tone="green" title={t('today.attention.none')} />
        )}
      </ListCard>
    </Stack>
  );
}
