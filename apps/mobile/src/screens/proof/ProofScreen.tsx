import { reasons } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Decision } from '@/components/proof/Decision';
import { Evidence } from '@/components/proof/Evidence';
import { QueuedProof } from '@/components/proof/QueuedProof';
import { RefusedProof } from '@/components/proof/RefusedProof';
import { useObstacle } from '@/components/proof/useObstacle';
import { Button, Card, EmptyState, IconBadge, Stack, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useQueuedProof, useRefusedProof, useRow } from '@/store';
import { Blockers } from './Blockers';
import { Capture } from './Capture';
import { ProofPage } from './ProofPage';

/** The proof flow from capture to verdict. The current step is derived from store state. */
export function ProofScreen({ params: { taskId } }: ScreenProps<'Proof'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const nav = useNav();
  const task = useRow('task', taskId);
  const submission = useRow('verification', task?.submissionId);
  const queued = useQueuedProof(taskId);
  const refused = useRefusedProof(taskId);
  const obstacle = useObstacle(taskId);

  if (task && !queued && !refused && !obstacle) return <Capture key={taskId} task={task} />;

  function renderStep(): ReactNode {
    if (queued) {
      return (
        <>
          <Outcome status="queued" />
          <Card>
            <QueuedProof entry={queued} />
          </Card>
        </>
      );
    }
    if (refused)
      return (
        <Card>
          <RefusedProof entry={refused} />
        </Card>
      );
    if (obstacle === 'unfinished') return <Blockers taskId={taskId} />;
    if (submission && (task?.status === 'review' || task?.status === 'done')) {
      return (
        <>
          <Outcome status={task.status} />
          <Card>
            <Evidence submission={submission} />
            <Decision submission={submission} />
          </Card>
        </>
      );
    }
    return (
      <EmptyState
        icon="camera"
        tone="neutral"
        title={t('proof.capture.impossible')}
        hint={reasons[obstacle ?? 'gone'][language]}
      />
    );
  }

  const needsUserAction = !queued && (!!refused || obstacle === 'unfinished');
  return (
    <ProofPage
      task={task}
      footer={!needsUserAction && <Button label={t('common.done')} onPress={() => nav.back()} />}
    >
      {renderStep()}
    </ProofPage>
  );
}

const outcomes = {
  queued: { icon: 'cloud-upload', tone: 'blue', textKey: 'queued' },
  review: { icon: 'paper-plane', tone: 'blue', textKey: 'waiting' },
  done: { icon: 'checkmark-done', tone: 'green', textKey: 'approved' },
} as const;

function Outcome({ status }: { status: keyof typeof outcomes }): ReactNode {
  const { t } = useTranslation();
  const { textKey, ...badgeProps } = outcomes[status];
  return (
    <Stack align="center" style={styles.outcome}>
      <IconBadge {...badgeProps} size="large" />
      <Stack gap={4} role="status">
        <Text variant="heading" align="center">
          {t(`proof.decision.${textKey}`)}
        </Text>
        <Text color="quiet" align="center">
          {t(`proof.decision.${textKey}Hint`)}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ outcome: { padding: 16 } });
