import { type LeftOut, reasons } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Button, ListCard, ListRow, Sheet, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';

const MOST_SHOWN = 30;

export function LeftOutSheet({
  leftOut,
  onClose,
}: {
  leftOut: LeftOut[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <Sheet
      open={leftOut.length > 0}
      onClose={onClose}
      title={t('tasks.several.leftOut', { count: leftOut.length })}
      footer={<Button label={t('tasks.several.understood')} onPress={onClose} />}
    >
      <ListCard>
        {leftOut.slice(0, MOST_SHOWN).map(({ task, reason }) => (
          <ListRow
            key={task.id}
            icon="warning"
            tone="amber"
            title={task.title}
            subtitle={reasons[reason][language]}
          />
        ))}
      </ListCard>
      {leftOut.length > MOST_SHOWN && (
        <Text color="quiet" align="center">
          {t('tasks.andMore', { count: leftOut.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}
