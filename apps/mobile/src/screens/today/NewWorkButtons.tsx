import type { ReactNode } from 'react';
import { Button, Row } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

const look = { icon: 'add', variant: 'tinted', size: 'small', grow: true } as const;

export function NewWorkButtons(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Row align="stretch">
      <Button {...look} label={t('today.newRequest')} {...nav.link('RequestForm')} />
      <Button {...look} label={t('today.newTask')} {...nav.link('TaskForm')} />
    </Row>
  );
}
