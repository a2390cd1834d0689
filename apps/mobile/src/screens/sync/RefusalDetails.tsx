import type { ReactNode } from 'react';
import { useDismissRefusal } from '@/components/changes/useDismissRefusal';
import { useFailureWords } from '@/components/changes/useFailureWords';
import { Banner, Button, Row, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { type RefusedEntry, useRow } from '@/store';

const textFields = new Set([
  'title',
  'description',
  'text',
  'note',
  'reason',
  'reviewComment',
  'name',
  'clientName',
  'clientPhone',
  'address',
]);

/** Why `entry` was refused, and the text that it contained, which the user can copy. */
export function RefusalDetails({ entry }: { entry: RefusedEntry }): ReactNode {
  const { t } = useTranslation();
  const describeFailure = useFailureWords();
  const dismissRefusal = useDismissRefusal(entry);
  const nav = useNav();
  const task = useRow('task', entry.proof?.taskId ?? entry.taskIds[0]);
  const typedText = entry.edits
    .filter(({ field, value }) => textFields.has(field) && value)
    .map(({ value }) => value)
    .join('\n');

  return (
    <>
      <Banner
        tone="red"
        title={describeFailure(entry.refusal)}
        message={entry.refusal.details?.items?.map(({ text }) => text).join('\n')}
      />
      {typedText !== '' && (
        <Stack gap={2}>
          <Text variant="caption" color="quiet">
            {t('sync.youWrote')}
          </Text>
          <Text selectable>{typedText}</Text>
        </Stack>
      )}
      <Row>
        <Button
          grow
          size="small"
          variant="secondary"
          label={t('common.dismiss')}
          onPress={dismissRefusal}
        />
        {task && (
          <Button
            grow
            size="small"
            variant="tinted"
            label={t('sync.openTask')}
            {...nav.link('Task', { id: task.id })}
          />
        )}
      </Row>
    </>
  );
}
