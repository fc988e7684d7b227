import { drawShapes, type ShapeDrawing } from '@crochet/geometry';
import { formatSectionHeading, type PatternContent } from '@crochet/pattern';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { Caption, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { TitledGroup } from '../../ui/TitledGroup';
import { listSizeLines } from './listPatternFacts';

const DRAWING_HEIGHTS = { only: 220, oneOfSeveral: 110 };

function describeSizeBasis({ gauge, hookMm, yarnWeight }: PatternContent): string {
  if (gauge) {
    return 'Sizes are estimated from the gauge.';
  }
  return hookMm === undefined && yarnWeight === undefined
    ? 'Sizes assume medium-weight yarn, as the pattern gives no yarn, hook or gauge.'
    : 'Sizes are estimated from the yarn and hook.';
}

/** Shows what the rows of a pattern make. The drawing is kept for as long as `pattern` is the same object. */
export function ShapePreview({ pattern }: { pattern: PatternContent }): ReactElement | null {
  const drawings = useMemo(() => drawShapes(pattern), [pattern]);
  if (drawings.length === 0) {
    return null;
  }
  const height = drawings.length === 1 ? DRAWING_HEIGHTS.only : DRAWING_HEIGHTS.oneOfSeveral;
  return (
    <TitledGroup title="What it makes">
      <View style={styles.grid}>
        {drawings.map((drawing, index) => (
          <ShapeCard key={index} drawing={drawing} height={height} />
        ))}
      </View>
      <Caption>Drawn from the stitch counts. {describeSizeBasis(pattern)}</Caption>
    </TitledGroup>
  );
}

function ShapeCard({ drawing, height }: { drawing: ShapeDrawing; height: number }): ReactElement {
  const { units } = useSettings();
  const isLargeText = useIsLargeText();
  const { name, copyCount, size, viewBox, paths } = drawing;
  const title = formatSectionHeading(name, copyCount);
  const sizeLines = size ? listSizeLines(size, units) : ['The first rows only'];
  return (
    <Card
      accessible
      role="img"
      aria-label={[`Shape of ${title || 'the piece'}`, ...sizeLines].join(', ')}
      gap="xs"
      style={[styles.card, isLargeText && styles.wideCard]}
    >
      <Svg width="100%" height={height} viewBox={viewBox}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {paths.map(({ data, hex, strokeWidth }, index) => (
            <Path key={index} d={data} fill="none" stroke={hex} strokeWidth={strokeWidth} />
          ))}
        </G>
      </Svg>
      {title !== '' && (
        <Text variant="bodyBold" align="center">
          {title}
        </Text>
      )}
      <Caption align="center">{sizeLines.join('\n')}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, flexBasis: '40%', padding: SPACING.md },
  wideCard: { flexBasis: '100%' },
});
