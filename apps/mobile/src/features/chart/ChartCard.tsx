import { type ChartPosition, continueRounds, getFollowingCamera, getPreviewCamera } from '@crochet/geometry';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Spinner } from '../../ui/Spinner';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { ChartCanvas, type ChartMark, type ChartScene } from './ChartCanvas';
import { describeChart } from './describeChart';
import { FullScreenChart } from './FullScreenChart';
import { type ChartSource, useStyledChart } from './useStyledChart';
import { useViewportSize } from './useViewportSize';

interface ChartCardProps {
  /** The heading of the full-screen chart. */
  title: string;
  source: ChartSource;
  /** The number of rows to lay out in the card, and in full screen. */
  rowCount: number;
  fullRowCount: number;
  position?: ChartPosition;
  marks?: readonly ChartMark[];
  style: ViewStyle;
}

const ESTIMATED_HEIGHT = 200;

const ExpandBadge = memo(function ExpandBadge(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.surface }]}>
      <Icon icon={Maximize2} color="textSecondary" size={16} />
    </View>
  );
});

/** Fills its parent, and shows the current stitch or, without one, the start of the chart. */
function FollowingCanvas({ scene }: { scene: ChartScene }): ReactElement {
  const [size, handleLayout] = useViewportSize(ESTIMATED_HEIGHT);
  const { styledChart, position } = scene;
  const chart = position ? continueRounds(styledChart.chart, position) : styledChart.chart;
  const camera = position ? getFollowingCamera(chart, position, size) : getPreviewCamera(chart, size);
  return (
    <View style={styles.canvas} onLayout={handleLayout}>
      <ChartCanvas scene={{ ...scene, styledChart: { ...styledChart, chart } }} camera={camera} size={size} />
    </View>
  );
}

/** A chart in a card, which opens in full screen when pressed. */
export function ChartCard({
  title,
  source,
  rowCount,
  fullRowCount,
  position,
  marks,
  style,
}: ChartCardProps): ReactElement {
  const colors = useColors();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const styledChart = useStyledChart(source, isFullScreen ? fullRowCount : rowCount);
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style];
  if (!styledChart) {
    return (
      <View style={cardStyle}>
        <Spinner label="Drawing the chart" />
      </View>
    );
  }
  const scene = { styledChart, position, marks };
  return (
    <>
      <Touchable
        label={describeChart(scene)}
        accessibilityHint="Opens the chart and its key in full screen"
        onPress={() => setIsFullScreen(true)}
        style={cardStyle}
      >
        <FollowingCanvas scene={scene} />
        <ExpandBadge />
      </Touchable>
      {isFullScreen && <FullScreenChart title={title} scene={scene} onClose={() => setIsFullScreen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, padding: 6, borderRadius: RADIUS.pill },
});
