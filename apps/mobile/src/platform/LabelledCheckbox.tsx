import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

export interface LabelledCheckboxProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  color: string;
  boxStyle: StyleProp<ViewStyle>;
  /** The label, which is one target with the box. */
  children: ReactNode;
}

export function LabelledCheckbox(props: LabelledCheckboxProps): ReactNode {
  const { checked, onChange, disabled, color, boxStyle, children } = props;
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View aria-hidden style={styles.box}>
        <Checkbox value={checked} disabled={disabled} color={color} style={boxStyle} />
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.7 },
  box: { pointerEvents: 'none' },
});
