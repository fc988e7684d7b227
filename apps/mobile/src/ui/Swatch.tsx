import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from './theme';
import { useColors } from './useColors';

export function Swatch({ hex, size }: { hex: string; size: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor: hex, borderColor: colors.outline }]} />
  );
}

const styles = StyleSheet.create({ swatch: { borderRadius: RADIUS.pill, borderWidth: StyleSheet.hairlineWidth } });
