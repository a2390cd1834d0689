import type { Step } from '@crewlark/core';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormCommit } from '@/components/changes/useFormCommit';
import { useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** Returns a function that validates `form`, and commits its change or reports its errors. */
export function useSave<Input extends FieldValues, Valid>(
  form: UseFormReturn<Input, unknown, Valid>,
  buildChange: (valid: Valid) => { steps: Step[]; done: string },
): (onSaved: (saved: Valid) => void) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const commitForm = useFormCommit(form.formState.isDirty);

  return (onSaved) => {
    function saveValues(values: Valid): void {
      const { steps, done } = buildChange(values);
      if (commitForm(steps, done)) onSaved(values);
    }
    void form.handleSubmit(saveValues, () => toast({ tone: 'red', message: t('taskForm.fix') }))();
  };
}
