import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useColors } from './useColors';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  /** The accessible name. Omit it where text beside the spinner says what is happening. */
  label?: string;
}

export function Spinner({ label, ...props }: SpinnerProps): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator accessible={label !== undefined} accessibilityLabel={label} color={colors.primary} {...props} />
  );
}
