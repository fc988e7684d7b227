import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** A share of a wrapping `HStack`, in proportion to `minWidth`, which grows with the text size. */
export function FieldColumn({ minWidth, children }: { minWidth: number; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <View style={{ flexGrow: minWidth, flexShrink: 1, flexBasis: minWidth * fontScale }}>{children}</View>;
}
