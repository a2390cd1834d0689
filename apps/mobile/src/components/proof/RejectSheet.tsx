import { field, limits, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMemberNames } from '@/components/people/members';
import { Button, Chip, FormTextField, Row, Sheet } from '@/components/ui';
import { useSchemaForm, useTranslation } from '@/i18n';

const rejection = z.object({ comment: field.requiredText(limits.comment) });
const usualComments = ['unclear', 'partial', 'unfinished'] as const;

interface Props {
  task: Task;
  open: boolean;
  onClose: () => void;
  onReject: (comment: string) => void;
}

/** Asks for the rejection comment. The draft is kept while the sheet is closed. */
export function RejectSheet({ task, open, onClose, onReject }: Props): ReactNode {
  const { t } = useTranslation();
  const names = useMemberNames();
  const { control, getValues, setValue, handleSubmit } = useSchemaForm(rejection, { comment: '' });

  function appendSentence(sentence: string): void {
    const comment = getValues('comment').trim();
    if (comment.includes(sentence)) return;
    setValue('comment', `${comment} ${sentence}.`.trim(), { shouldValidate: true });
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('proof.review.rejectTitle')}
      subtitle={task.title}
      footer={
        <Button
          variant="destructive"
          label={t('proof.review.sendBack')}
          onPress={() => handleSubmit(({ comment }) => onReject(comment))()}
        />
      }
    >
      <FormTextField
        control={control}
        name="comment"
        label={t('proof.review.comment')}
        hint={
          task.assigneeId
            ? t('proof.review.commentHint', { name: names.short(task.assigneeId) })
            : undefined
        }
        limit={limits.comment}
        multiline
      />
      <Row wrap style={{ rowGap: 0 }}>
        {usualComments.map((key) => {
          const sentence = t(`proof.review.usual.${key}`);
          return <Chip key={key} label={sentence} onPress={() => appendSentence(sentence)} />;
        })}
      </Row>
    </Sheet>
  );
}
