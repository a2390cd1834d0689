import { toNestErrors } from '@hookform/resolvers';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { wordIssue } from './wordIssue';

/** A react-hook-form whose rules are a zod schema, with errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    // zodResolver would let the English messages in core's schemas through.
    resolver(values, _context, options) {
      const result = schema.safeParse(values, { reportInput: true });
      if (result.success) return { values: result.data, errors: {} };

      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errors[issue.path.join('.')] ??= { type: issue.code, message: wordIssue(issue) };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}
