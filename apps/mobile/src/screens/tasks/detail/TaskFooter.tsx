import {
  END_OF_DAY,
  type Instant,
  plusDays,
  type Task,
  type TaskChoices,
  type TaskMove,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { Banner, Button, type IconName, Row } from '@/components/ui';
import { type Format, useFormat, useTranslation } from '@/i18n';
import type { TaskChanges } from '../changing/useTaskChanges';
import { Blockers } from './Blockers';
import type { Moves } from './useMoves';

const icons: Record<TaskMove, IconName> = {
  assign: 'person-add',
  reassign: 'swap-horizontal',
  take: 'hand-right',
  start: 'play',
  resume: 'play',
  doTodays: 'play',
  complete: 'checkmark-circle',
  submitProof: 'camera',
  review: 'eye',
};

/** A round that follows a deadline given as a day alone opens with the next day. */
const openingWords = (opensAt: Instant, format: Format): string =>
  format.timeOf(opensAt) === END_OF_DAY
    ? format.day(plusDays(format.dayOf(opensAt), 1))
    : format.dayAndTime(opensAt);

interface Props {
  task: Task;
  choices: TaskChoices;
  changes: TaskChanges;
  moves: Moves;
  onShowItem: (itemId: string) => void;
}

export function TaskFooter({ task, choices, changes, moves, onShowItem }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { main } = moves;
  if (!main) return null;
  if ('opensAt' in main) {
    return (
      <Banner
        tone="blue"
        icon="hourglass"
        title={t('tasks.detail.opens', { when: openingWords(main.opensAt, format) })}
        message={t('tasks.detail.opensHint')}
      />
    );
  }

  const secondaryAction =
    main.move === 'assign'
      ? { label: t('tasks.action.take'), onPress: () => moves.make('take') }
      : choices.postpone && { label: t('tasks.action.postpone'), onPress: changes.postpone };
  return (
    <>
      {moves.showsBlockers && <Blockers taskId={task.id} onShowItem={onShowItem} />}
      <Row align="stretch">
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        <Button
          grow
          icon={icons[main.move]}
          label={t(`tasks.action.${main.move}`)}
          onPress={() => moves.make(main.move)}
        />
      </Row>
    </>
  );
}
