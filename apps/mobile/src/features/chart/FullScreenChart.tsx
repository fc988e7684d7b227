import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/IconButton';
import { HStack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import type { ChartScene } from './ChartCanvas';
import { ChartLegend } from './ChartLegend';
import { ZoomableChart } from './ZoomableChart';

interface FullScreenChartProps {
  title: string;
  scene: ChartScene;
  onClose: () => void;
}

export function FullScreenChart({ title, scene, onClose }: FullScreenChartProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      {/* On Android a modal is outside the app's root view, so gestures need a root of their own. */}
      <GestureHandlerRootView
        style={[styles.screen, safeAreaPadding, { backgroundColor: colors.background }]}
        onAccessibilityEscape={onClose}
      >
        <HStack style={styles.header}>
          <Heading numberOfLines={1} style={styles.title}>
            {title}
          </Heading>
          <IconButton icon={X} label="Close chart" onPress={onClose} />
        </HStack>
        {/* Further rows can move the earlier ones, so their arrival resets the camera. */}
        <ZoomableChart key={scene.styledChart.chart.rows.length} scene={scene} />
        <ScrollView
          style={styles.legend}
          contentContainerStyle={[styles.legendContent, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <ChartLegend styledChart={scene.styledChart} />
        </ScrollView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingLeft: SPACING.screen, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  title: { flex: 1 },
  legend: { flexGrow: 0, maxHeight: '30%' },
  legendContent: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
});
