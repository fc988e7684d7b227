import { diffWordsWithSpace } from 'diff';
import type { ReactElement } from 'react';

import { Text } from '../../ui/Text';
import { FONTS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

interface RowDiffProps {
  originalText: string;
  correctedText: string;
  side: 'original' | 'corrected';
}

/** One side of a correction, with the words that differ from the other side highlighted. */
export function RowDiff({ originalText, correctedText, side }: RowDiffProps): ReactElement {
  const colors = useColors();
  const isOriginal = side === 'original';
  const parts = diffWordsWithSpace(originalText, correctedText).filter(
    (part) => !(isOriginal ? part.added : part.removed),
  );
  const highlightStyle = {
    fontFamily: FONTS.bold,
    textDecorationLine: 'underline',
    backgroundColor: isOriginal ? colors.warningContainer : undefined,
  } as const;
  return (
    <Text variant="bodyLarge">
      {parts.map(({ value, added, removed }, index) => (
        <Text key={index} variant="bodyLarge" style={(added || removed) && highlightStyle}>
          {value}
        </Text>
      ))}
    </Text>
  );
}
