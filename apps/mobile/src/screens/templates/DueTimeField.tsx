import { END_OF_DAY, type TemplateDraft } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceChips, Field, TimeField } from '@/components/ui';
import { useTranslation } from '@/i18n';

const USUAL_TIME = '09:00';

export function DueTimeField(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<TemplateDraft, 'dueTime'>({ name: 'dueTime' }).field;
  const time = value === END_OF_DAY ? null : value;
  const label = t('templates.due.label');
  return (
    <Field label={label}>
      <ChoiceChips
        label={label}
        options={[
          { value: null, label: t('templates.due.none') },
          { value: END_OF_DAY, label: t('templates.due.endOfDay') },
          { value: time ?? USUAL_TIME, label: t('templates.due.atTime') },
        ]}
        value={value}
        onChange={onChange}
      />
      {time !== null && (
        <TimeField
          label={t('forms.time')}
          hint={t('templates.due.hint')}
          value={time}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
