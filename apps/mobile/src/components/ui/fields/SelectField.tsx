import { type ReactNode, useState } from 'react';
import { useTranslation } from '@/i18n';
import type { Choice, OptionValue } from '../controls/option';
import { OptionSheet } from '../overlays/OptionSheet';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';

interface Props<Value extends OptionValue> extends Choice<Value>, FieldProps {
  placeholder?: string;
  disabled?: boolean;
}

/** One answer from a list too long for chips. */
export function SelectField<Value extends OptionValue>({
  hint,
  error,
  grow,
  placeholder,
  disabled,
  ...choice
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <Field label={choice.label} hint={hint} error={error} grow={grow}>
      <FieldButton
        label={choice.label}
        text={chosen?.label}
        leading={chosen?.leading}
        placeholder={placeholder ?? t('forms.choose')}
        icon="chevron-down"
        invalid={!!error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <OptionSheet {...choice} open={open} onClose={() => setOpen(false)} />
    </Field>
  );
}
