import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from './theme';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** The share of the parent's free space. */
  flex?: number;
}

/** Lays its children out from top to bottom. */
export function VStack({ gap = 'md', align, justify, flex, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap: SPACING[gap], alignItems: align, justifyContent: justify, flex }, style]} {...props} />;
}

/** Lays its children out side by side. */
export function HStack({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <VStack align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...props} />
  );
}
