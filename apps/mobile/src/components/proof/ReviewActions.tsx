import { editRow, mayReview, type Task } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Banner, Button, Row, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { haptics } from '@/platform/haptics';
import { useMay, useMe, useRows } from '@/store';
import { RejectSheet } from './RejectSheet';

/** Approve and Reject, for a manager and a task in review. Nothing otherwise. */
export function ReviewActions({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const me = useMe();
  const reviews = useMay('proof.review');
  const mayDecide = useRows((rows) => mayReview(rows, me, task));
  const [rejecting, setRejecting] = useState(false);
  const { id, title, status, submissionId } = task;

  if (!reviews || status !== 'review' || !submissionId) return null;
  if (!mayDecide)
    return (
      <Banner
        tone="neutral"
        icon="person"
        title={t('proof.review.own')}
        message={t('proof.review.ownHint')}
      />
    );

  const approve = (): void => {
    const step = editRow('task', id, { status: 'done', submissionId });
    const result = commit(step, { done: t('proof.review.approved', { title }), undoable: true });
    if (result.status === 'applied') haptics.success();
  };
  const reject = (reviewComment: string): void => {
    setRejecting(false);
    const step = editRow('task', id, { status: 'rejected', submissionId, reviewComment });
    commit(step, { done: t('proof.review.rejected', { title }) });
  };

  return (
    <Row>
      <Stack grow>
        <Button
          variant="danger"
          label={t('proof.review.reject')}
          spokenLabel={`${t('proof.review.reject')} ${title}`}
          onPress={() => setRejecting(true)}
        />
      </Stack>
      <Stack grow>
        <Button
          label={t('proof.review.approve')}
          spokenLabel={`${t('proof.review.approve')} ${title}`}
          onPress={approve}
        />
      </Stack>
      <RejectSheet
        task={task}
        open={rejecting}
        onClose={() => setRejecting(false)}
        onReject={reject}
      />
    </Row>
  );
}
