import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * In browsers, takes a covered screen out of the keyboard's reach. It keeps its size, because under
 * `display: none` every row of a FlashList measures zero, and so all of them would be drawn.
 */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsFocused() ? styles.shown : styles.covered}>{children}</View>;
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  covered: { flex: 1, ...(Platform.OS === 'web' && { visibility: 'hidden' }) },
});
