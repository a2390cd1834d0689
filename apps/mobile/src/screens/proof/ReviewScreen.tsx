import { reviewQueue, type Task } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { EmptyState, List, Pill, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll } from '@/store';
import { ReviewCard } from './ReviewCard';

function useQueue(): Task[] {
  const tasks = useAll('task');
  return useMemo(() => reviewQueue(tasks), [tasks]);
}

export const useReviewCount = (): number => useQueue().length;

// Keyed, so that a recycled row carries no comment or open photo over to another proof.
const renderCard = (task: Task): ReactNode => <ReviewCard key={task.submissionId} task={task} />;

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const queue = useQueue();
  return (
    <Screen
      title={t('proof.review.title')}
      body="list"
      actions={
        queue.length > 0 && (
          <Pill tone="amber" label={t('proof.review.waiting', { count: queue.length })} />
        )
      }
    >
      <List
        items={queue}
        renderItem={renderCard}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('proof.review.empty')}
            hint={t('proof.review.emptyHint')}
            action={{
              label: t('proof.review.create'),
              icon: 'add',
              ...nav.link('TaskForm', { draft: { photoRequired: true } }),
            }}
          />
        }
      />
    </Screen>
  );
}
