import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from '@/i18n';
import { Text } from '../content/Text';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

const NEAR_LIMIT = 0.8;

interface Props extends FieldProps, Omit<InputProps, 'invalid'> {
  /** Shows a counter as the text nears this length. Longer text is kept, for the user to cut. */
  limit?: number;
  optional?: boolean;
}

export function TextField({ hint, error, grow, limit, optional, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const length = input.value?.length ?? 0;
  const counting = limit !== undefined && length >= limit * NEAR_LIMIT;
  const note = (counting || optional) && (
    <Text variant="caption" color={counting && length > limit ? 'red' : 'quiet'}>
      {counting ? `${length}/${limit}` : t('forms.optional')}
    </Text>
  );
  return (
    <Field label={input.label} note={note} hint={hint} error={error} grow={grow}>
      <Input {...input} invalid={!!error} />
    </Field>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Omit<Props, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a form, which gives it its value and its error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? props.error}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={(event) => {
        onBlur();
        props.onBlur?.(event);
      }}
    />
  );
}
