import type { TaskStatus } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '@/components/ui';
import { useTranslation } from '@/i18n';

export const taskStatusTones: Record<TaskStatus, Tone> = {
  todo: 'neutral',
  in_progress: 'blue',
  review: 'amber',
  rejected: 'red',
  done: 'green',
  cancelled: 'neutral',
};

export function TaskStatusPill({ status }: { status: TaskStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`tasks.status.${status}`)} tone={taskStatusTones[status]} />;
}
