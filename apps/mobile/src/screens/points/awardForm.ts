import { awardFields } from '@crewlark/core';
import { z } from 'zod';

/** Core's award fields with the sign of `amount` as `direction`: numeric keypads have no minus key. */
export const awardForm = awardFields.extend({
  direction: z.enum(['award', 'deduct']),
  amount: z
    .string()
    .trim()
    .min(1)
    .refine((text) => /^\+?\d+$/.test(text), 'forms.wholeNumber')
    .transform(Number)
    .pipe(z.number().min(1))
    .pipe(awardFields.shape.amount),
});
