import { brand, measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../content/Icon';
import { type Ink, Text, useInks } from '../content/Text';
import { makeStyles } from '../theme/theme';
import { type Action, Tappable } from './Tappable';

const inkOf = {
  primary: 'onFill',
  secondary: 'text',
  tinted: 'blue',
  ghost: 'blue',
  dashed: 'blue',
  danger: 'red',
  destructive: 'onFill',
} as const satisfies Record<string, Ink>;

interface Props extends Action {
  /** `dashed` always means "add". `destructive` is the last step of what `danger` begins. */
  variant?: keyof typeof inkOf;
  size?: 'regular' | 'small';
  /** Takes the free room in a row. */
  grow?: boolean;
  disabled?: boolean;
  /** Waiting for the server: shows a spinner and takes no press. */
  busy?: boolean;
  /** A fuller name for screen readers, such as "Approve Clean terrace". */
  spokenLabel?: string;
}

export function Button({
  label,
  spokenLabel = label,
  icon,
  variant = 'primary',
  size = 'regular',
  grow,
  disabled,
  busy,
  ...press
}: Props): ReactNode {
  const styles = useStyles();
  const inks = useInks();
  const ink = inkOf[variant];
  return (
    <Tappable
      {...press}
      label={spokenLabel}
      disabled={disabled || busy}
      style={[styles.button, styles[size], styles[variant], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inks[ink].color} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'cardTitle'}
        weight="semibold"
        color={ink}
        align="center"
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 4,
    borderRadius: radii.control,
  },
  regular: { minHeight: measures.control, paddingHorizontal: 16 },
  small: { minHeight: measures.target, paddingHorizontal: 14 },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: brand.fill, outlineOffset: 2 },
  secondary: { backgroundColor: colors.soft },
  tinted: { backgroundColor: colors.tones.blue.tint },
  ghost: {},
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fieldOutline },
  danger: { backgroundColor: colors.tones.red.tint },
  destructive: { backgroundColor: brand.dangerFill, outlineOffset: 2 },
}));
