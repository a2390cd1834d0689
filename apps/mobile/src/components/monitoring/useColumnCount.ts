import { measures } from '@crewlark/theme';
import { useWindowDimensions } from 'react-native';
import { useWide } from '@/components/ui';

const MIN_COLUMN_WIDTH = 325;
const MAX_COLUMN_COUNT = 4;

/** Returns how many columns of cards fit beside the side bar. Phones have one. */
export function useColumnCount(): number {
  const isWide = useWide();
  const contentWidth = useWindowDimensions().width - measures.sideBar - 2 * measures.wideMargin;
  return isWide ? Math.min(Math.floor(contentWidth / MIN_COLUMN_WIDTH), MAX_COLUMN_COUNT) : 1;
}
