import type { ReactNode } from 'react';
import { Card, SectionHeader } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useQueuedProof, useRefusedProof, useRow } from '@/store';
import { Decision } from './Decision';
import { EarlierAttempts } from './EarlierAttempts';
import { Evidence } from './Evidence';
import { QueuedProof } from './QueuedProof';
import { RefusedProof } from './RefusedProof';
import { SentLine } from './SentLine';

/** A task's proof under a heading of its own. Nothing, where there is none. */
export function ProofSection({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const queued = useQueuedProof(taskId);
  const refused = useRefusedProof(taskId);
  const latest = useRow('verification', useRow('task', taskId)?.submissionId);
  const isSuperseded = !!(queued ?? refused) && latest?.finalDecision === 'rejected';
  const shown = isSuperseded ? undefined : latest;
  if (!queued && !refused && !latest) return null;

  return (
    <>
      <SectionHeader title={t('proof.title')} />
      <Card>
        {queued && <QueuedProof entry={queued} />}
        {refused && (
          <RefusedProof entry={refused} onReopened={() => nav.open('Proof', { taskId })} />
        )}
        {shown && (
          <>
            <SentLine submission={shown} />
            <Evidence submission={shown} />
            <Decision submission={shown} />
          </>
        )}
        <EarlierAttempts taskId={taskId} shownId={shown?.id} />
      </Card>
    </>
  );
}
