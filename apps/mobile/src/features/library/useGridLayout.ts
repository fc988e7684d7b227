import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';

export const GRID_GAP = SPACING.md;
const MIN_CARD_WIDTH = 120;
const MAX_COLUMN_COUNT = 3;
const MAX_PHONE_WIDTH = 480;

interface GridLayout {
  /** The width between the screen's margins. */
  contentWidth: number;
  columnCount: number;
  cardWidth: number;
}

/** Gives a phone two columns and a tablet three, or fewer when large text needs wider cards. */
export function useGridLayout(): GridLayout {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
  const fittingCount = Math.max(1, Math.floor(contentWidth / (MIN_CARD_WIDTH * fontScale)));
  const columnCount = Math.min(fittingCount, width > MAX_PHONE_WIDTH ? MAX_COLUMN_COUNT : 2);
  return { contentWidth, columnCount, cardWidth: (contentWidth - GRID_GAP * (columnCount - 1)) / columnCount };
}
