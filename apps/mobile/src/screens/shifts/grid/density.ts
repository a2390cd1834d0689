import { useWindowDimensions } from 'react-native';

/** The width class of a day's column. Only `roomy` has a name column and one-line times. */
export type Density = 'tight' | 'compact' | 'roomy';

export const NAME_COLUMN_WIDTH = 150;

export function useDensity(): Density {
  const { width } = useWindowDimensions();
  if (width >= 1200) return 'roomy';
  return width < 375 ? 'tight' : 'compact';
}
