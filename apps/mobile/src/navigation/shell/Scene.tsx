import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { createContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SCREENS_KEPT_BELOW = 2;

/**
 * In browsers, takes a covered screen out of the keyboard's reach. It keeps its size, because under
 * `display: none` every row of a FlashList measures zero, and so all of them would be drawn.
 */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsFocused() ? styles.shown : styles.covered}>{children}</View>;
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
  shown: { flex: 1 },
  covered: { flex: 1, ...(Platform.OS === 'web' && { visibility: 'hidden' }) },
});
