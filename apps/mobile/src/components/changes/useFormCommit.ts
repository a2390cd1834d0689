import type { Step } from '@crewlark/core';
import { useRef } from 'react';
import { useDiscardGuard } from '@/components/ui';
import { useCommit } from './useCommit';

/**
 * Guards a form's unsaved input while `isDirty`, and returns a function that commits it at most
 * once. That function returns whether the caller should now leave the form.
 */
export function useFormCommit(isDirty: boolean): (steps: Step[], toastMessage: string) => boolean {
  const commit = useCommit();
  const disableDiscardGuard = useDiscardGuard(isDirty);
  // The form stays mounted during its exit animation, when a second tap would commit again.
  const isCommitted = useRef(false);

  return (steps, toastMessage) => {
    if (isCommitted.current) return false;
    if (commit(steps, { done: toastMessage }).status === 'refused') return false;
    isCommitted.current = true;
    disableDiscardGuard();
    return true;
  };
}
