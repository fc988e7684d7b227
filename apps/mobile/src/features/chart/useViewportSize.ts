import type { ViewportSize } from '@crochet/geometry';
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { SPACING } from '../../ui/theme';

/** Measures a view that spans the screen's content. Until its first layout, the size is an estimate. */
export function useViewportSize(estimatedHeight: number): [ViewportSize, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width - 2 * SPACING.screen, height: estimatedHeight });
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, handleLayout];
}
