import { Checkbox } from 'expo-checkbox';
import type { CSSProperties, ReactNode } from 'react';
import type { LabelledCheckboxProps } from './LabelledCheckbox';

const row: CSSProperties = { display: 'flex', flex: 1, minWidth: 0, alignItems: 'center' };

// expo-checkbox puts `aria-label` on a wrapper, so only a real label names its input.
export function LabelledCheckbox(props: LabelledCheckboxProps): ReactNode {
  const { checked, onChange, disabled, color, boxStyle, children } = props;
  return (
    <label style={{ ...row, cursor: disabled ? 'default' : 'pointer' }}>
      <Checkbox
        value={checked}
        onValueChange={onChange}
        disabled={disabled}
        color={color}
        style={boxStyle}
      />
      {children}
    </label>
  );
}
