import { MANY_POSTPONEMENTS, type Task } from '@crewlark/core';
import type { ComponentProps, ReactNode } from 'react';
import { repeatWords } from '@/components/tasks/repeatWords';
import { Pill, Row, Stack, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useRow } from '@/store';

/** From this length a title is set smaller, so that it leaves a phone room for the work. */
const LONG_TITLE = 48;

const priorityLooks = {
  high: { icon: 'flag', tone: 'red' },
  low: { icon: 'arrow-down' },
} as const;

export function TaskHeading({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const repeat = repeatWords(task, t, useFormat());
  const group = useRow('group', task.groupId);
  const { title, priority, bonusPoints, postponeCount } = task;

  const pills: (ComponentProps<typeof Pill> | false)[] = [
    priority !== 'normal' && { ...priorityLooks[priority], label: t(`tasks.priority.${priority}`) },
    !!group && { icon: 'albums', label: group.name },
    task.personal && { icon: 'person', label: t('tasks.card.personal') },
    task.photoRequired && { icon: 'camera', label: t('tasks.card.photo') },
    !!repeat && { icon: 'repeat', label: repeat },
    bonusPoints > 0 &&
      (task.bornOverdue
        ? { icon: 'star-outline', label: t('tasks.detail.noPoints') }
        : {
            icon: 'star',
            tone: 'violet',
            label: t('tasks.detail.points', { count: bonusPoints, points: `+${bonusPoints}` }),
          }),
    postponeCount > 0 && {
      icon: 'play-forward',
      tone: postponeCount >= MANY_POSTPONEMENTS ? 'amber' : 'neutral',
      label: t('tasks.card.postponed', { count: postponeCount }),
    },
  ];

  return (
    <Stack gap={8}>
      <Text variant={title.length < LONG_TITLE ? 'title' : 'heading'} level={2} selectable>
        {title}
      </Text>
      {pills.some(Boolean) && (
        <Row wrap>{pills.map((pill) => pill && <Pill key={pill.icon} {...pill} />)}</Row>
      )}
    </Stack>
  );
}
