import { brand, measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { CountBubble } from '../content/CountBubble';
import { Icon, type IconName } from '../content/Icon';
import type { Ink } from '../content/Text';
import { makeStyles } from '../theme/theme';
import { type Press, Tappable } from './Tappable';

const inkOf = {
  outlined: 'text',
  plain: 'quiet',
  primary: 'onFill',
  blue: 'blue',
  green: 'green',
  red: 'red',
} as const satisfies Record<string, Ink>;

interface Props extends Press {
  icon: IconName;
  label: string;
  variant?: keyof typeof inkOf;
  /** Shown in a red bubble, and read out after the label. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  count = 0,
  ...press
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      {...press}
      label={count > 0 ? `${label}, ${count}` : label}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={inkOf[variant]} />
      <CountBubble count={count} corner />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: measures.target,
    height: measures.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  plain: {},
  primary: { backgroundColor: brand.fill, outlineOffset: 2 },
  blue: { backgroundColor: colors.tones.blue.tint },
  green: { backgroundColor: colors.tones.green.tint },
  red: { backgroundColor: colors.tones.red.tint },
}));
