import {
  END_OF_DAY,
  isComment,
  isOpen,
  isOverdue,
  MANY_POSTPONEMENTS,
  type Task,
  taskProgress,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { Meta } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useRows } from '@/store';
import { repeatWords } from './repeatWords';

function Due({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { deadline, finishedAt, onTime } = task;
  if (!deadline) return null;

  if (isOverdue(task, now)) {
    return <Meta icon="alert-circle-outline" color="red" text={format.late(deadline, now)} />;
  }
  if (finishedAt && task.status !== 'cancelled') {
    const text = onTime ? t('tasks.card.onTime') : format.late(deadline, finishedAt);
    return <Meta icon="checkmark-circle-outline" color={onTime ? 'green' : 'amber'} text={text} />;
  }
  const text = format[format.timeOf(deadline) === END_OF_DAY ? 'deadline' : 'moment'](deadline);
  return <Meta icon="time-outline" label={t('tasks.card.due')} text={text} />;
}

/** The small facts at the foot of a task's card, for a row that wraps. */
export function TaskFacts({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, ticked, subtasks, subtasksDone } = useRows((rows) => taskProgress(rows, task.id));
  const comments = useRows((rows) => rows.list('activity', task.id).filter(isComment).length);
  const repeat = repeatWords(task, t, format);
  const { bonusPoints, postponeCount } = task;

  return (
    <>
      <Due task={task} />
      {items > 0 && (
        <Meta
          icon="checkbox-outline"
          label={t('tasks.card.checklist')}
          text={`${ticked}/${items}`}
        />
      )}
      {subtasks > 0 && (
        <Meta
          icon="git-branch-outline"
          label={t('tasks.card.subtasks')}
          text={`${subtasksDone}/${subtasks}`}
        />
      )}
      {comments > 0 && (
        <Meta icon="chatbubble-outline" label={t('tasks.card.comments')} text={String(comments)} />
      )}
      {!!repeat && <Meta icon="repeat" label={t('tasks.card.repeats')} text={repeat} />}
      {bonusPoints > 0 && !task.bornOverdue && (
        <Meta
          icon="star-outline"
          label={t('tasks.card.points')}
          text={format.signed(bonusPoints)}
        />
      )}
      {task.photoRequired && <Meta icon="camera-outline" label={t('tasks.card.photo')} />}
      {postponeCount > 0 && isOpen(task) && (
        <Meta
          icon="play-forward-outline"
          color={postponeCount >= MANY_POSTPONEMENTS ? 'amber' : 'quiet'}
          text={t('tasks.card.postponed', { count: postponeCount })}
        />
      )}
      {!!task.stuckAt && <Meta icon="hand-left-outline" color="red" text={t('tasks.card.stuck')} />}
    </>
  );
}
