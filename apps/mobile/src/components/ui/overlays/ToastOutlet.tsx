import { measures, palettes, radii, shadows } from '@crewlark/theme';
import { type ReactNode, use, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tween } from '@/platform/Tween';
import { Icon } from '../content/Icon';
import { Row } from '../content/layout';
import { Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { toneIcons } from '../feedback/Banner';
import { useEntrance, useReducedMotion } from '../theme/motion';
import { SchemeContext } from '../theme/theme';
import { type ShownToast, ShownToastContext } from './toast';
import { useIsTopmostOutlet } from './useIsTopmostOutlet';

/** Renders the toast, unless a later outlet is mounted. `Screen` positions it above its buttons. */
export function ToastOutlet(): ReactNode {
  const toast = use(ShownToastContext);
  if (!useIsTopmostOutlet()) return null;
  return (
    <View role="status" style={styles.outlet}>
      {/* Dark in both schemes, to stand apart from the cards under it. */}
      <SchemeContext value="dark">
        {toast && <Toast key={toast.shownAt} {...toast} />}
      </SchemeContext>
    </View>
  );
}

/** Renders toasts raised while an overlay covers the screen's outlet, at the top of the window. */
export function OverlayToastOutlet(): ReactNode {
  const toast = use(ShownToastContext);
  const [initialToast] = useState(toast);
  const insets = useSafeAreaInsets();
  if (!toast || toast === initialToast) return null;
  return (
    <View style={[styles.overlayOutlet, { top: insets.top + 8 }]}>
      <ToastOutlet />
    </View>
  );
}

function Toast({ message, tone = 'green', icon, action, dismiss, ...time }: ShownToast): ReactNode {
  const still = useReducedMotion();
  const translateY = useEntrance().interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  return (
    <Animated.View style={[styles.toast, { transform: [{ translateY }] }]}>
      <Row grow style={styles.words}>
        <Icon name={icon ?? toneIcons[tone]} color={tone} />
        <Text variant="label" lines={4} grow>
          {message}
        </Text>
      </Row>
      {action && (
        <View style={styles.action}>
          <TextButton
            label={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        </View>
      )}
      {action && !still && <Countdown {...time} />}
    </Animated.View>
  );
}

function Countdown({ shownAt, duration }: Pick<ShownToast, 'shownAt' | 'duration'>): ReactNode {
  const [remainingTime] = useState(() => Math.max(shownAt + duration - Date.now(), 0));
  return (
    <Tween
      property="scaleX"
      from={remainingTime / duration}
      to={0}
      duration={remainingTime}
      style={styles.countdown}
    />
  );
}

const styles = StyleSheet.create({
  outlet: { alignItems: 'center', pointerEvents: 'box-none' },
  overlayOutlet: {
    position: 'absolute',
    left: measures.margin,
    right: measures.margin,
    pointerEvents: 'box-none',
  },
  // Only its action takes a press: the rest lets presses through to what it covers.
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    width: '100%',
    maxWidth: measures.dialog,
    minHeight: 52,
    paddingHorizontal: 16,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palettes.dark.fieldOutline,
    backgroundColor: palettes.dark.soft,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  words: { paddingVertical: 12, pointerEvents: 'none' },
  action: { pointerEvents: 'auto' },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: palettes.dark.tones.blue.ink,
  },
});
