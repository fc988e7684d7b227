import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SPACING } from './theme';

/** A row that scrolls sideways through the margins of its screen. */
export function Carousel({ gap, ...props }: ScrollViewProps & { gap: number }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={[styles.content, { gap }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  content: { paddingHorizontal: SPACING.screen },
});
