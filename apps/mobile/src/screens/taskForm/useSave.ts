import type { Step } from '@crewlark/core';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useCommit } from '@/components/changes/useCommit';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** Saves a form once, and until then keeps its input: through errors, refusals and Back. */
export function useSave<Input extends FieldValues, Valid>(
  form: UseFormReturn<Input, unknown, Valid>,
  changeOf: (valid: Valid) => { steps: Step[]; done: string },
): (then: (saved: Valid) => void) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const commit = useCommit();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  // The form stays under the thumb while it slides away, where a second tap would save again.
  const isSaved = useRef(false);

  return (then) => {
    function save(valid: Valid): void {
      if (isSaved.current) return;
      const { steps, done } = changeOf(valid);
      if (commit(steps, { done }).status === 'refused') return;
      isSaved.current = true;
      allowLeaving();
      then(valid);
    }
    void form.handleSubmit(save, () => toast({ tone: 'red', message: t('taskForm.fix') }))();
  };
}
