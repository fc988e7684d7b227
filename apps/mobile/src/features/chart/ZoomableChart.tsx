import { getCenter, getFollowingCamera, getPreviewCamera, READING_SCALE, type ViewportSize } from '@crochet/geometry';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '../../ui/IconButton';
import { HStack } from '../../ui/Stack';
import { RADIUS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { ChartCanvas, type ChartScene } from './ChartCanvas';
import { describeChart } from './describeChart';
import { MAX_SCALE, useCameraGestures } from './useCameraGestures';
import { useViewportSize } from './useViewportSize';

const ESTIMATED_HEIGHT = 400;
const ZOOM_STEP = 1.6;

function ChartViewport({ scene, size }: { scene: ChartScene; size: ViewportSize }): ReactElement {
  const colors = useColors();
  const { position, styledChart } = scene;
  const { chart, isMirrored } = styledChart;
  const signX = isMirrored ? -1 : 1;
  const homeCamera = position ? getFollowingCamera(chart, position, size) : getPreviewCamera(chart, size);
  const { liveCamera, drawnCamera, gesture, moveCamera, minScale } = useCameraGestures(
    homeCamera,
    chart.bounds,
    size,
    signX,
  );

  function zoomBy(factor: number): void {
    const scale = drawnCamera.scale * factor;
    moveCamera({ ...(scale > minScale ? drawnCamera : getCenter(chart.bounds)), scale });
  }

  // The inner view undoes the drawn camera and the outer view applies the live one. The inner transform changes in
  // the same commit as the drawing, so the chart does not jump when it is redrawn during a gesture.
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get();
    return {
      transform: [{ translateX: -signX * x * scale }, { translateY: -y * scale }, { scale: scale / READING_SCALE }],
    };
  });
  const drawnTransform = [
    { translateX: signX * drawnCamera.x * READING_SCALE },
    { translateY: drawnCamera.y * READING_SCALE },
    { scale: READING_SCALE / drawnCamera.scale },
  ];

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeChart(scene)}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.layer, liveStyle]}>
            <View style={[styles.layer, { transform: drawnTransform }]}>
              <ChartCanvas scene={scene} camera={drawnCamera} size={size} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <HStack gap="xs" style={[styles.controls, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          tone="primary"
          disabled={drawnCamera.scale <= minScale}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          tone="primary"
          disabled={drawnCamera.scale >= MAX_SCALE}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon={LocateFixed}
          label={position ? 'Show the current stitch' : 'Show the start'}
          tone="primary"
          onPress={() => moveCamera(homeCamera)}
        />
      </HStack>
    </>
  );
}

/** A chart that fills its parent, with pan, pinch and zoom buttons. */
export function ZoomableChart({ scene }: { scene: ChartScene }): ReactElement {
  const colors = useColors();
  const [size, handleLayout] = useViewportSize(ESTIMATED_HEIGHT);
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.border }]}
      onLayout={handleLayout}
    >
      {/* A new size resets the camera. */}
      <ChartViewport key={`${size.width} ${size.height}`} scene={scene} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderTopWidth: 1, borderBottomWidth: 1 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    right: SPACING.md,
    top: SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
