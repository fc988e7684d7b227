import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type StackProps, VStack } from './Stack';

interface WrappingColumnProps extends Omit<StackProps, 'flex' | 'style'> {
  /** In points at the default text size. It grows with the text, and is also the column's share of the free space. */
  minWidth: number;
}

/** A column of a wrapping `HStack`, which moves to a line of its own where it would be narrower than `minWidth`. */
export function WrappingColumn({ minWidth, ...props }: WrappingColumnProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <VStack gap="none" style={{ flexGrow: minWidth, flexShrink: 1, flexBasis: minWidth * fontScale }} {...props} />
  );
}
