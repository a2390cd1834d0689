import { useEffect, useEffectEvent } from 'react';
import { useNav } from '@/navigation';
import { useReplica } from '@/store';

/** Android may close the app while its camera is open. This goes back to that task's proof. */
export function ResumeCapture(): null {
  const nav = useNav();
  const { drafts } = useReplica().proofs;
  const reopen = useEffectEvent((taskId: string) => nav.open('Proof', { taskId }));
  useEffect(
    () => void drafts.findInterrupted().then((draft) => draft && reopen(draft.taskId)),
    [drafts],
  );
  return null;
}
