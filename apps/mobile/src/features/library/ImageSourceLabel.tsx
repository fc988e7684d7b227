import type { Pattern } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

const LABELS = { rendered: 'Drawn from the instructions', ai: 'AI illustration' };

/** Marks an image that is not a photograph, in its lower corner. */
export function ImageSourceLabel({ imageSource = 'photo' }: Pick<Pattern, 'imageSource'>): ReactElement | null {
  const colors = useColors();
  if (imageSource === 'photo') {
    return null;
  }
  return (
    <Caption maxFontSizeMultiplier={1.5} style={[styles.label, { backgroundColor: colors.background }]}>
      {LABELS[imageSource]}
    </Caption>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.screen,
    borderTopLeftRadius: RADIUS.control,
  },
});
