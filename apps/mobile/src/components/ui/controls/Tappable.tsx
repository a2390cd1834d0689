import { brand, measures, radii } from '@crewlark/theme';
import type { KeyboardEvent, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableStateCallbackType,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../content/Icon';
import { makeStyles } from '../theme/theme';

/** What a press does. `nav.link()` gives one that is also a real link in the browser. */
export interface Press {
  onPress: (event?: GestureResponderEvent) => void;
  onLongPress?: () => void;
  href?: string;
}

export interface Action extends Press {
  label: string;
  icon?: IconName;
}

export interface TappableState {
  role?: 'checkbox' | 'radio' | 'tab' | 'menuitem';
  /** Ticked, chosen, or the page that is open, according to the role. */
  active?: boolean;
  disabled?: boolean;
}

interface Props extends Partial<Press>, TappableState {
  /** The accessible name, unless the text inside is that. */
  label?: string;
  /** For what is drawn lower than a thumb needs: pads the target, not the look. */
  slim?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function stateProps({ role, active, href }: Props): object {
  if (role === 'tab') return { 'aria-selected': !!active };
  if (role === 'checkbox' || role === 'radio') return { 'aria-checked': !!active };
  if (active === undefined) return {};
  if (Platform.OS !== 'web') return { 'aria-selected': active };
  return href ? { 'aria-current': active && 'page' } : { 'aria-pressed': active };
}

/** react-native-web presses only buttons on Space. */
function spaceKeyProps({ role, disabled, onPress }: Props): object {
  if (Platform.OS !== 'web' || !role || disabled) return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    },
  };
}

/** Gives anything its role and its pressed, hover and focus looks. Without `onPress`, a plain view. */
export function Tappable(props: Props): ReactNode {
  const { onPress, onLongPress, href, role, label, disabled, slim, style, children } = props;
  const styles = useStyles();
  if (!onPress) return <View style={style}>{children}</View>;

  const look = (
    state: PressableStateCallbackType & { hovered?: boolean },
  ): StyleProp<ViewStyle> => [
    styles.focusRing,
    (state.hovered || state.pressed) && styles.hovered,
    style,
    state.pressed && styles.pressed,
    disabled && styles.disabled,
  ];

  return (
    <Pressable
      role={role ?? (href ? 'link' : 'button')}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={slim ? [styles.focusRing, styles.target] : look}
      {...(href && !disabled && { href })}
      {...stateProps(props)}
      {...spaceKeyProps(props)}
    >
      {/* Without `collapsable={false}`, the opacity change would remount the touched native view. */}
      {slim
        ? (state) => (
            <View collapsable={false} style={look(state)}>
              {children}
            </View>
          )
        : children}
    </Pressable>
  );
}

const useStyles = makeStyles((colors, scheme) => ({
  target: {
    minHeight: measures.target,
    minWidth: measures.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  focusRing: { outlineColor: brand.blue },
  // The fill shows on what has no background, and the filter on what has one.
  hovered: {
    backgroundColor: colors.hover,
    ...(Platform.OS === 'web' && { filter: `brightness(${scheme === 'dark' ? 1.08 : 0.98})` }),
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
