import { commentFields, createRow, limits } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Button, Chip, ChipRow, FormTextField, Sheet } from '@/components/ui';
import { useSchemaForm, useTranslation } from '@/i18n';
import { useNewId } from '@/store';

const usualReasons = ['supplies', 'broken', 'access', 'time'] as const;

interface Props {
  taskId: string;
  open: boolean;
  onClose: () => void;
}

/** "I can't finish this". What was typed is still there when the sheet is opened again. */
export function StuckSheet({ taskId, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const newId = useNewId();
  const form = useSchemaForm(commentFields, { taskId, kind: 'stuck', text: '' });

  const send = form.handleSubmit((comment) => {
    const { status } = commit(createRow('activity', newId(), comment), {
      done: t('tasks.stuck.sent'),
    });
    if (status === 'applied') onClose();
  });

  function add(reason: string): void {
    const text = `${form.getValues('text').trim()} ${reason}.`.trim();
    form.setValue('text', text, { shouldValidate: true });
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('tasks.stuck.title')}
      footer={<Button icon="hand-left" label={t('tasks.stuck.send')} onPress={() => send()} />}
    >
      <FormTextField
        control={form.control}
        name="text"
        multiline
        label={t('tasks.stuck.why')}
        limit={limits.comment}
      />
      <ChipRow label={t('tasks.stuck.usual')}>
        {usualReasons.map((key) => {
          const reason = t(`tasks.stuck.reasons.${key}`);
          return <Chip key={key} label={reason} onPress={() => add(reason)} />;
        })}
      </ChipRow>
    </Sheet>
  );
}
