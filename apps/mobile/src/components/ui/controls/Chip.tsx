import { brand, radii, type Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { makeStyles } from '../theme/theme';
import { useTints } from '../theme/tints';
import { type Action, Tappable } from './Tappable';

interface Props extends Action {
  selected?: boolean;
  disabled?: boolean;
  /** Tints a chip that needs attention. */
  tone?: Tone;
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
  tone,
  ...press
}: Props): ReactNode {
  const styles = useStyles();
  const tints = useTints();
  const ink = selected ? 'onFill' : (tone ?? 'text');
  return (
    <Tappable
      {...press}
      slim
      label={spokenLabel}
      active={selected}
      style={[
        styles.chip,
        !!leading && styles.led,
        tone && tints[tone],
        selected && styles.selected,
      ]}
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
