import { reasons } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

/** Follows one proof from the camera to its verdict. Which step shows depends on the store alone. */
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

  function step(): ReactNode {
    if (queued)
      return (
        <Card>
          <QueuedProof entry={queued} />
        </Card>
      );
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

  const hasMoreToDo = !queued && (!!refused || obstacle === 'unfinished');
  return (
    <ProofPage
      task={task}
      footer={!hasMoreToDo && <Button label={t('common.done')} onPress={() => nav.back()} />}
    >
      {step()}
    </ProofPage>
  );
}

const outcomes = {
  review: { icon: 'paper-plane', tone: 'blue', words: 'waiting' },
  done: { icon: 'checkmark-done', tone: 'green', words: 'approved' },
} as const;

function Outcome({ status }: { status: keyof typeof outcomes }): ReactNode {
  const { t } = useTranslation();
  const { words, ...look } = outcomes[status];
  return (
    <Stack align="center" style={styles.outcome}>
      <IconBadge {...look} size="large" />
      <Stack gap={4} role="status">
        <Text variant="heading" align="center">
          {t(`proof.decision.${words}`)}
        </Text>
        <Text color="quiet" align="center">
          {t(`proof.decision.${words}Hint`)}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ outcome: { padding: 16 } });
