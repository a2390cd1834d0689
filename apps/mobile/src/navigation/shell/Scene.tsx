import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { createContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PausableWorkspace } from '@/store';

const SCREENS_KEPT_BELOW = 2;

/**
 * Pauses an unfocused screen's store updates and, in browsers, removes it from the focus order.
 * Under `display: none` a FlashList would measure zero-height rows and render all of them, and
 * toggling the inherited `visibility` would recalculate the style of every descendant.
 */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, !isFocused && styles.hidden]}>
      <PausableWorkspace isPaused={!isFocused}>{children}</PausableWorkspace>
    </View>
  );
}

/** Whether a screen lies so far down the stack that it need not be kept up to date. */
export const BuriedContext = createContext(false);

export function StackScene({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const buried = useNavigationState(({ routes }) =>
    routes.slice(0, -1 - SCREENS_KEPT_BELOW).some(({ key }) => key === routeKey),
  );
  return (
    <BuriedContext value={buried}>
      <Scene>{children}</Scene>
    </BuriedContext>
  );
}

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    ...(Platform.OS === 'web' && { contain: 'strict' }),
  },
  hidden: Platform.select<object>({ web: { contentVisibility: 'hidden' }, default: {} }),
});
