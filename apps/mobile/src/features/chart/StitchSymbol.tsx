import { getStitchSymbol } from '@crochet/geometry';
import type { Loop, StitchDefinition } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

interface StitchSymbolProps {
  stitch: StitchDefinition | null;
  loop?: Loop;
  size?: number;
  color?: ColorName;
  /** The accessible name. Without one, screen readers skip the symbol. */
  label?: string;
}

/** The standard chart symbol of one stitch, in a square. */
export function StitchSymbol({ stitch, loop, size = 40, color = 'text', label }: StitchSymbolProps): ReactElement {
  const colors = useColors();
  const { path, viewBox, strokeWidth } = getStitchSymbol(stitch, loop);
  const hasLabel = label !== undefined;
  return (
    <View role="img" accessible={hasLabel} aria-hidden={!hasLabel} aria-label={label}>
      <Svg width={size} height={size} viewBox={viewBox} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} stroke={colors[color]} strokeWidth={strokeWidth} />
      </Svg>
    </View>
  );
}
