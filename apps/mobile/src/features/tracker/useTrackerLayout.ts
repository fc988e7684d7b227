import { useWindowDimensions } from 'react-native';

/** The limit for text in the tracker's controls, which never scroll. */
export const MAX_FONT_SCALE = 1.3;

const COMPACT_WINDOW_HEIGHT = 700;

interface TrackerLayout {
  isCompact: boolean;
  /** Independent of the content, so that the main target never moves under the user's thumb. */
  targetHeight: number;
}

export function useTrackerLayout(): TrackerLayout {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const compactTargetHeight = fontScale > 1 ? 196 : 176;
  return { isCompact, targetHeight: isCompact ? compactTargetHeight : 244 };
}
