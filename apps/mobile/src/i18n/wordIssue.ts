import type { z } from 'zod';
import { i18n } from './i18n';

/** Says what is wrong with a field, in the user's language. The issue must carry its input. */
export function wordIssue(issue: z.core.$ZodIssue): string {
  const { t } = i18n;
  // A form's own refinement gives a text key as its message.
  if (issue.code === 'custom') return t(issue.message, { defaultValue: t('forms.invalid') });
  if ((issue.input ?? '') === '') return t('forms.required');

  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin === 'string') return t('forms.tooShort', { count });
      return t(issue.origin === 'array' ? 'forms.tooFew' : 'forms.tooSmall', { count });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      if (issue.origin === 'string') return t('forms.tooLong', { count });
      return t(issue.origin === 'array' ? 'forms.tooMany' : 'forms.tooBig', { count });
    }
    case 'invalid_type':
      return t(['int', 'number'].includes(issue.expected) ? 'forms.wholeNumber' : 'forms.invalid');
    case 'invalid_format':
      if (issue.format === 'email') return t('forms.email');
      return t(issue.format.startsWith('date') ? 'forms.date' : 'forms.invalid');
    default:
      return t('forms.invalid');
  }
}
