import type { ReactNode } from 'react';
import { Banner, SectionHeader } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useRow } from '@/store';
import { useProofWaiting } from './useProofWaiting';

const tones = { pass: 'green', unsure: 'amber', fail: 'red', none: 'neutral' } as const;

/** A task's proof under a heading of its own. Nothing, where there is none. */
export function ProofSection({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const waiting = useProofWaiting(taskId);
  const latest = useRow('verification', useRow('task', taskId)?.submissionId);
  if (!waiting && !latest) return null;
  const verdict = latest?.verdict ?? 'none';
  return (
    <>
      <SectionHeader title={t('proof.title')} />
      {waiting ? (
        <Banner
          tone="amber"
          title={t('proof.upload.waiting')}
          message={t('proof.upload.waitingHint')}
        />
      ) : (
        <Banner
          tone={tones[verdict]}
          title={t(`proof.check.${verdict}`)}
          message={latest?.reason ?? undefined}
        />
      )}
    </>
  );
}
