import { field } from '@crewlark/core';
import { type CSSProperties, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { useFieldStyles } from '@/components/ui/fields/Field';
import { useWhenWords } from '@/components/ui/fields/useWhenWords';
import type { WhenInputProps } from './WhenInput';

const bare: CSSProperties = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};

const { cover } = StyleSheet.create({
  cover: { position: 'absolute', left: 12, right: 32, pointerEvents: 'none' },
});

export function WhenInput(props: WhenInputProps): ReactNode {
  const { mode, label, value, onChange, min, max, invalid } = props;
  const styles = useFieldStyles();
  const words = useWhenWords(mode, value);
  const [focused, setFocused] = useState(false);
  // Typing passes through values such as the year 0002, which the form must never see.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  const isFinished = (text: string): boolean =>
    mode === 'time'
      ? text !== ''
      : field.day.safeParse(text).success && text >= (min ?? text) && text <= (max ?? text);

  function change(text: string): void {
    if (!isFinished(text)) return setUnfinished(text);
    setUnfinished(null);
    onChange(text);
  }

  return (
    <View style={[styles.box, invalid && styles.invalid, focused && styles.focused]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        min={min}
        max={max}
        value={unfinished ?? value ?? ''}
        onChange={(event) => change(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setUnfinished(null);
        }}
        style={{
          ...bare,
          ...StyleSheet.flatten(styles.text),
          ...(!focused && { color: 'transparent' }),
        }}
      />
      {/* At rest it reads "Sat 9 January" and not 01/09, which could be September. */}
      {!focused && (
        <View aria-hidden style={cover}>
          <Text variant="section" weight="regular" color={words.text ? 'text' : 'quiet'} lines={1}>
            {words.text ?? words.placeholder}
          </Text>
        </View>
      )}
    </View>
  );
}
