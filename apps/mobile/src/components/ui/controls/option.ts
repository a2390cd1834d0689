import type { ReactNode } from 'react';
import type { IconName } from '../content/Icon';

export type OptionValue = string | number | null;

/** One answer among several, for chips, segments and pickers alike. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Pickers show these under and after the label. */
  hint?: string;
  trailing?: ReactNode;
  disabled?: boolean;
}

export interface Choice<Value extends OptionValue> {
  /** What is being chosen. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export interface MultiChoice<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export const toggled = <Value>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
