import { skipSlot, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Menu } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';

interface Props {
  /** Undefined where several tasks are being cancelled. */
  task?: Task;
  onSkip: () => void;
  onEnd: () => void;
  onClose: () => void;
}

export function CancelRepeatMenu({ task, onSkip, onEnd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const next = task && skipSlot(task, format, now);
  return (
    <Menu
      open
      onClose={onClose}
      title={t(task ? 'tasks.series.title' : 'tasks.series.titleOfSeveral')}
      items={[
        {
          label: t('tasks.action.skip'),
          hint: next
            ? t('tasks.series.next', { when: format.deadline(next) })
            : t('tasks.series.skipSeveral'),
          icon: 'play-skip-forward',
          onPress: onSkip,
        },
        {
          label: t('tasks.series.end'),
          hint: t('tasks.series.endHint'),
          icon: 'stop-circle',
          danger: true,
          onPress: onEnd,
        },
      ]}
    />
  );
}
