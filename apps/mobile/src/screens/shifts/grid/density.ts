import { StyleSheet, useWindowDimensions } from 'react-native';

/** How much room a day's column has: only `roomy` fits both times on one line. */
export type Density = 'tight' | 'compact' | 'roomy';

export function useDensity(): Density {
  const { width } = useWindowDimensions();
  if (width >= 1200) return 'roomy';
  return width < 375 ? 'tight' : 'compact';
}

export const nameColumn = StyleSheet.create({
  tight: { width: 46 },
  compact: { width: '14%' },
  roomy: { width: 150 },
});
