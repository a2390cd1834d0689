import { useEffect, useEffectEvent } from 'react';
import { useNav } from '@/navigation';
import { useReplica } from '@/store';

/** Reopens the Proof screen if Android killed the app while the picker was open. */
export function ResumeCapture(): null {
  const nav = useNav();
  const { drafts } = useReplica().proofs;
  const openProof = useEffectEvent((taskId: string) => nav.open('Proof', { taskId }));
  useEffect(
    () => void drafts.findInterruptedDraft().then((draft) => draft && openProof(draft.taskId)),
    [drafts],
  );
  return null;
}
