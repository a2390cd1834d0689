import type { DeadlineMove, Instant } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Button, ListCard, ListRow, Sheet } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';

export interface MoveQuestion {
  dueAt: Instant;
  moves: DeadlineMove[];
  /** Takes the moves to make. */
  onAnswer: (moves: DeadlineMove[]) => void;
  onClose: () => void;
}

export function MoveTasksSheet({ dueAt, moves, onAnswer, onClose }: MoveQuestion): ReactNode {
  const { t } = useTranslation();
  const { deadline } = useFormat();
  const count = moves.length;
  return (
    <Sheet
      open
      title={t('requests.move.title', { count })}
      subtitle={t('requests.move.subtitle', { due: deadline(dueAt) })}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label={t('requests.move.no')} onPress={() => onAnswer([])} />
          <Button label={t('requests.move.yes', { count })} onPress={() => onAnswer(moves)} />
        </>
      }
    >
      <ListCard>
        {moves.map(({ taskId, title, from, to }) => (
          <ListRow
            key={taskId}
            icon="calendar"
            title={title}
            subtitle={t('requests.move.change', { from: deadline(from), to: deadline(to) })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
