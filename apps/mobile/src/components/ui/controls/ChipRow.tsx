import { measures } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWide } from '../theme/useWide';
import { Chip } from './Chip';
import { type Choice, type MultiChoice, type OptionValue, toggled } from './option';

interface Layout {
  /** On phones, one line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
}

interface Props extends Layout {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', scroll, children }: Props): ReactNode {
  const wraps = useWide() || !scroll;
  const chips = (
    <View role={role} aria-label={label} style={[styles.row, wraps ? styles.wrap : styles.inset]}>
      {children}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

export function ChoiceChips<Value extends OptionValue>({
  options,
  value: chosen,
  onChange,
  ...row
}: Choice<Value> & Layout): ReactNode {
  return (
    <ChipRow {...row} role="radiogroup">
      {options.map(({ value, hint, trailing, ...chip }) => (
        <Chip
          key={String(value)}
          {...chip}
          role="radio"
          selected={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

export function MultiChips<Value extends OptionValue>({
  options,
  values,
  onChange,
  ...row
}: MultiChoice<Value> & Layout): ReactNode {
  return (
    <ChipRow {...row}>
      {options.map(({ value, hint, trailing, ...chip }) => (
        <Chip
          key={String(value)}
          {...chip}
          role="checkbox"
          selected={values.includes(value)}
          onPress={() => onChange(toggled(values, value))}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: measures.margin },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -measures.margin },
});
