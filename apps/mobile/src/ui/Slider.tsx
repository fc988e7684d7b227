import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE } from './theme';
import { useColors } from './useColors';

export function Slider({ label, style, ...props }: Omit<SliderProps, 'ref'> & { label: string }): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={[{ height: MIN_TARGET_SIZE }, style]}
      {...props}
    />
  );
}
