import type { ReactNode } from 'react';
import { Button, ListCard, ListRow, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

export type RequestAction = 'cancel' | 'delete';
export type LinkedTasksChoice = 'unlink' | 'cancel';

interface Props {
  action: RequestAction;
  openTaskCount: number;
  onSelect: (choice: LinkedTasksChoice) => void;
  onClose: () => void;
}

/** Asks what happens to a request's open tasks when it is cancelled or deleted. */
export function LinkedTasksSheet({
  action,
  openTaskCount: count,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      open
      title={t(`requests.${action}.title`)}
      subtitle={t(`requests.${action}.message`)}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('requests.ending.keep')} onPress={onClose} />}
    >
      <Text variant="label">{t('requests.ending.question', { count })}</Text>
      <ListCard>
        <ListRow
          icon="unlink"
          title={t('requests.ending.unlink', { count })}
          subtitle={t('requests.ending.unlinkHint')}
          onPress={() => onSelect('unlink')}
        />
        <ListRow
          danger
          icon="ban"
          title={t('requests.ending.cancel', { count })}
          subtitle={t('requests.ending.cancelHint')}
          onPress={() => onSelect('cancel')}
        />
      </ListCard>
    </Sheet>
  );
}
