import { brand } from '@crewlark/theme';
import { Checkbox } from 'expo-checkbox';
import { type CSSProperties, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabelledCheckboxProps } from './LabelledCheckbox';

const row: CSSProperties = { display: 'flex', flex: 1, minWidth: 0, alignItems: 'center' };

/**
 * In browsers expo-checkbox puts `aria-label` on a wrapper, so only a real label names its input.
 * It also paints an unticked box white, even on a dark page, so that state is drawn here.
 */
export function LabelledCheckbox(props: LabelledCheckboxProps): ReactNode {
  const { checked, onChange, disabled, color, boxStyle, children } = props;
  const [ringed, setRinged] = useState(false);
  return (
    <label
      style={{ ...row, cursor: disabled ? 'default' : 'pointer' }}
      onFocus={({ target }) => setRinged(target.matches(':focus-visible'))}
      onBlur={() => setRinged(false)}
    >
      <View
        style={[
          boxStyle,
          styles.box,
          !checked && { borderWidth: 2, borderColor: color },
          disabled && styles.disabled,
          ringed && styles.ringed,
        ]}
      >
        <Checkbox
          value={checked}
          onValueChange={onChange}
          disabled={disabled}
          color={color}
          style={[styles.input, !checked && styles.unseen]}
        />
      </View>
      {children}
    </label>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
  disabled: { opacity: 0.6 },
  ringed: { outlineColor: brand.blue, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 2 },
  input: { width: '100%', height: '100%' },
  unseen: { opacity: 0 },
});
