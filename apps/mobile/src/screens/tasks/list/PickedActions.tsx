import type { ReactNode } from 'react';
import { Button, Row } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMay } from '@/store';
import type { TaskChanges } from '../changing/useTaskChanges';

export function PickedActions({
  changes,
  disabled,
}: {
  changes: TaskChanges;
  disabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const manages = useMay('task.manage');
  const look = { grow: true, size: 'small', variant: 'tinted', disabled } as const;
  return (
    <Row wrap>
      {manages && (
        <Button {...look} label={t('tasks.action.reassign')} onPress={changes.reassign} />
      )}
      <Button {...look} label={t('tasks.action.postpone')} onPress={changes.postpone} />
      {manages && (
        <Button
          {...look}
          variant="danger"
          label={t('tasks.several.cancel')}
          onPress={changes.cancel}
        />
      )}
    </Row>
  );
}
