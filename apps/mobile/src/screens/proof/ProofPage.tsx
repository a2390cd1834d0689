import type { Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props {
  task: Task | undefined;
  footer?: ReactNode;
  children: ReactNode;
}

export function ProofPage({ task, ...rest }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen {...rest} eyebrow={task && t('proof.title')} title={task?.title ?? t('proof.title')} />
  );
}
