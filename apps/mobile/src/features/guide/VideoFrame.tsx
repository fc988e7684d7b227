import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIGHT_COLORS, RADIUS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

/** Leaves room for the controls on a small phone or a tablet. */
const MAX_WINDOW_HEIGHT_SHARE = 0.42;

/** The rounded square around a video or its poster. Both have a light background in either theme. */
export function VideoFrame({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  return (
    <View style={[styles.frame, { maxWidth, borderColor: colors.border }]}>
      <View style={styles.square}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  square: { aspectRatio: 1, backgroundColor: LIGHT_COLORS.background },
});
