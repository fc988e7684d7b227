import { darkenColor } from '@crochet/calculators';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { HStack } from '../../ui/Stack';
import { RADIUS } from '../../ui/theme';
import { drawGrannySide, drawStripes, PREVIEW_SIZE, type PreviewBand } from './previewPaths';

const SIDE_ANGLES = [0, 90, 180, 270];
/** The shadow between stitches, relative to the width of the yarn. */
const SHADOW_WIDTH = 1.35;
const HEAD_WIDTH = 0.65;

export function PalettePreview({ hexes }: { hexes: string[] }): ReactElement {
  const stripes = useMemo(() => drawStripes(), []);
  const grannySide = useMemo(() => drawGrannySide(hexes.length), [hexes.length]);
  return (
    <HStack justify="center">
      <Frame label="Stripes in your colours">
        <Bands hexes={hexes} {...stripes} />
      </Frame>
      <Frame label="A granny square in your colours">
        {SIDE_ANGLES.map((angle) => (
          <G key={angle} transform={`translate(${PREVIEW_SIZE / 2} ${PREVIEW_SIZE / 2}) rotate(${angle})`}>
            <Bands hexes={hexes} {...grannySide} />
          </G>
        ))}
      </Frame>
    </HStack>
  );
}

function Frame({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PREVIEW_SIZE} ${PREVIEW_SIZE}`}>
        {children}
      </Svg>
    </View>
  );
}

function Bands({
  hexes,
  bands,
  yarnWidth,
}: {
  hexes: string[];
  bands: PreviewBand[];
  yarnWidth: number;
}): ReactElement[] {
  return bands.map(({ posts, heads }, index) => {
    const hex = hexes[index % hexes.length] ?? '';
    const shadowHex = darkenColor(hex);
    const headWidth = HEAD_WIDTH * yarnWidth;
    return (
      <G key={index} fill="none" strokeLinecap="round">
        <Path d={posts} stroke={shadowHex} strokeWidth={SHADOW_WIDTH * yarnWidth} />
        <Path d={posts} stroke={hex} strokeWidth={yarnWidth} />
        <Path d={heads} stroke={shadowHex} strokeWidth={SHADOW_WIDTH * headWidth} />
        <Path d={heads} stroke={hex} strokeWidth={headWidth} strokeDasharray={[0.7 * headWidth, 1.1 * headWidth]} />
      </G>
    );
  });
}

const styles = StyleSheet.create({
  frame: { flex: 1, maxWidth: 220, aspectRatio: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
});
