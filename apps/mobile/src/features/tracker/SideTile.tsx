import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COUNTING_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

/** A control beside the chart, in a window that is too low for a banner or a card. */
export function SideTile(props: Omit<ComponentProps<typeof Touchable>, 'style'>): ReactElement {
  const colors = useColors();
  return <Touchable {...props} style={[styles.tile, { backgroundColor: colors.primaryContainer }]} />;
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    width: COUNTING_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
