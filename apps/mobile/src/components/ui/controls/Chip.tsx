import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { makeStyles } from '../theme/theme';
import { type Action, Tappable } from './Tappable';

interface Props extends Action {
  selected?: boolean;
  disabled?: boolean;
  /** In place of an icon, such as a small avatar. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  role?: 'radio' | 'checkbox';
  spokenLabel?: string;
}

export function Chip({
  label,
  spokenLabel = label,
  icon,
  leading,
  trailingIcon,
  selected,
  ...press
}: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onFill' : 'text';
  return (
    <Tappable
      {...press}
      slim
      label={spokenLabel}
      active={selected}
      style={[styles.chip, !!leading && styles.led, selected && styles.selected]}
    >
      {icon ? <Icon name={icon} size={16} color={ink} /> : leading}
      <Text variant="label" color={ink} lines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  led: { paddingLeft: 4 },
  selected: { backgroundColor: brand.fill, borderColor: brand.fill },
}));
