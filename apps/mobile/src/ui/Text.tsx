import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TEXT_VARIANTS } from './theme';
import { useColors } from './useColors';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** As in the system's own text styles, large type grows less, so that a long word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_VARIANTS, number>> = {
  title: 1.5,
  heading: 1.75,
  cardTitle: 1.75,
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Text that screen readers offer as a navigation point. */
export function Heading({ variant = 'heading', ...props }: TextProps): ReactElement {
  return <Text role="heading" variant={variant} {...props} />;
}

/** Small secondary text. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="textSecondary" {...props} />;
}
