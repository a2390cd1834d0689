import { measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../content/Icon';
import { type Ink, Text } from '../content/Text';
import { type Action, Tappable } from './Tappable';

/** A word or two to press, such as "See all", which lines up with the text around it. */
export function TextButton({
  label,
  icon,
  color = 'blue',
  ...press
}: Action & { color?: Ink; disabled?: boolean }): ReactNode {
  return (
    <Tappable {...press} label={label} style={styles.button}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: measures.target,
    minWidth: measures.target,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: radii.control,
  },
});
