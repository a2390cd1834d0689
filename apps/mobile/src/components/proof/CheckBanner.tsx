import { mayOnTask, type Verification } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useServerCall } from '@/components/changes/useServerCall';
import { Banner, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useMe, useReplica, useRows, useSession } from '@/store';

const looks = {
  pass: { tone: 'green', icon: 'checkmark-circle' },
  unsure: { tone: 'amber', icon: 'help-circle' },
  fail: { tone: 'red', icon: 'close-circle' },
} as const;

/** What the AI made of a submission, or why it has said nothing. */
export function CheckBanner({ submission }: { submission: Verification }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { verdict, confidence, reason, reusedPhoto } = submission;
  if (!verdict) return <NoVerdict submission={submission} />;
  return (
    <Banner
      {...looks[verdict]}
      title={t(`proof.check.${verdict}`)}
      note={confidence === null ? undefined : format.percent(confidence)}
      message={[reusedPhoto && t('proof.check.reused'), reason].filter(Boolean).join(' ')}
    />
  );
}

function NoVerdict({
  submission: { id, taskId, checkState },
}: {
  submission: Verification;
}): ReactNode {
  const { t } = useTranslation();
  const { proofs } = useReplica();
  const { capabilities } = useSession();
  const me = useMe();
  const call = useServerCall();
  const { undecided, mayAsk } = useRows((rows) => {
    const task = rows.get('task', taskId);
    return {
      undecided: task?.status === 'review' && task.submissionId === id,
      mayAsk: !!task && mayOnTask(rows, me, 'work', task),
    };
  });

  if (!undecided)
    return <Banner tone="neutral" icon="remove-circle" title={t('proof.check.none')} />;
  if (checkState === 'pending' || call.busy)
    return <Banner tone="blue" icon="sparkles" title={t('proof.check.pending')} />;

  const retry = {
    label: t('proof.check.retry'),
    icon: 'refresh',
    onPress: () => void call.run(() => proofs.check(taskId)),
  } as const;
  return (
    <Banner
      tone="neutral"
      icon="remove-circle"
      title={t('proof.check.none')}
      message={t(checkState === 'failed' ? 'proof.check.failed' : 'proof.check.unavailable')}
      action={mayAsk && capabilities?.photoCheck ? retry : undefined}
    >
      {!!call.error && (
        <Text role="alert" color="red">
          {call.error}
        </Text>
      )}
    </Banner>
  );
}
