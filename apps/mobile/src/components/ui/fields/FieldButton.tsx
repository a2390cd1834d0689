import type { ReactNode } from 'react';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Tappable } from '../controls/Tappable';
import { useFieldStyles } from './Field';

interface Props {
  label: string;
  /** The current answer, in words. */
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  leading?: ReactNode;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text box, and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon,
  leading,
  invalid,
  ...press
}: Props): ReactNode {
  const styles = useFieldStyles();
  return (
    <Tappable
      {...press}
      label={`${label}: ${text ?? placeholder}`}
      style={[styles.box, invalid && styles.invalid]}
    >
      {leading}
      <Text variant="section" weight="regular" color={text ? 'text' : 'quiet'} lines={1} grow>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} size={18} color="quiet" />
    </Tappable>
  );
}
