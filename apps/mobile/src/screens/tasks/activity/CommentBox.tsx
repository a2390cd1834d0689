import { commentFields, createRow, limits } from '@crewlark/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { IconButton, Input, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { warnBeforeUnload } from '@/platform/page';
import { useMe, useNewId } from '@/store';

/** A comment that was begun waits here, by member and task, while its author looks elsewhere. */
const drafts = new Map<string, string>();

export function CommentBox({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const newId = useNewId();
  const draftKey = `${useMe().id} ${taskId}`;
  const [text, setText] = useState(drafts.get(draftKey) ?? '');
  const begun = text.trim() !== '';
  const sendable = commentFields.shape.text.safeParse(text).success;
  useEffect(() => (begun ? warnBeforeUnload() : undefined), [begun]);

  function write(next: string): void {
    drafts.set(draftKey, next);
    setText(next);
  }

  function send(): void {
    if (commit(createRow('activity', newId(), { taskId, text })).status === 'applied') write('');
  }

  return (
    <Stack gap={4}>
      <Input
        multiline
        variant="message"
        label={t('tasks.activity.write')}
        placeholder={t('tasks.activity.write')}
        value={text}
        invalid={begun && !sendable}
        onChangeText={write}
        trailing={
          <IconButton
            icon="arrow-up"
            variant={sendable ? 'blue' : 'plain'}
            label={t('tasks.activity.send')}
            disabled={!sendable}
            onPress={send}
          />
        }
      />
      {begun && !sendable && (
        <Text role="alert" variant="caption" color="red">
          {t('forms.tooLong', { count: limits.comment })}
        </Text>
      )}
    </Stack>
  );
}
