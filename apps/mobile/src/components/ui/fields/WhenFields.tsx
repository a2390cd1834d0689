import type { ReactNode } from 'react';
import { WhenInput, type WhenInputProps } from '@/platform/WhenInput';
import { Field, type FieldProps } from './Field';

type Props = FieldProps & Omit<WhenInputProps, 'invalid'>;

function WhenField({ hint, error, grow, ...input }: Props): ReactNode {
  return (
    <Field label={input.label} hint={hint} error={error} grow={grow}>
      <WhenInput {...input} invalid={!!error} />
    </Field>
  );
}

/** Takes and gives core's `Day`. */
export function DayField(props: Omit<Props, 'mode'>): ReactNode {
  return <WhenField {...props} mode="date" />;
}

/** Takes and gives core's `WallTime`. */
export function TimeField(props: Omit<Props, 'mode' | 'min' | 'max'>): ReactNode {
  return <WhenField {...props} mode="time" />;
}
