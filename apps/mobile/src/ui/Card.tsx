import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type StackProps, VStack } from './Stack';
import { RADIUS, SPACING, type Tone, TONES } from './theme';
import { useColors } from './useColors';

/** A bordered surface or, with `tone`, a tinted one. */
export function Card({ tone, style, ...props }: StackProps & { tone?: Tone }): ReactElement {
  const colors = useColors();
  const backgroundColor = tone ? colors[TONES[tone].background] : colors.surface;
  const borderColor = tone ? backgroundColor : colors.border;
  return <VStack style={[styles.card, { backgroundColor, borderColor }, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 } });
