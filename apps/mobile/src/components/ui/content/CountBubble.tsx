import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A red count of what needs attention, which is not drawn at zero. */
export function CountBubble({ count, corner }: { count: number; corner?: boolean }): ReactNode {
  if (count <= 0) return null;
  return (
    <View style={[styles.bubble, corner && styles.corner]}>
      <Text variant="micro" weight="semibold" color="onFill" lines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: brand.dangerFill,
  },
  corner: { position: 'absolute', top: -4, right: -4 },
});
