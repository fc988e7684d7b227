import type { ReactElement, ReactNode } from 'react';

import { preventLineBreaks } from '../../formatting/formatText';
import { Card } from '../../ui/Card';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type Tone, TONES } from '../../ui/theme';
import type { ResultText } from './describeResults';

const FIGURE_WITH_UNIT = /\b(?:US|UK) \S|\d (?:mm|cm|m|in|yd|balls?|rows?|stitches)\b/g;

function keepUnitsWithFigures(text: string): string {
  return text.replace(FIGURE_WITH_UNIT, preventLineBreaks);
}

export function ResultCard({
  headline,
  sentence,
  tone = 'primary',
  children,
}: ResultText & { tone?: Tone; children?: ReactNode }): ReactElement {
  return (
    <Card tone={tone}>
      <VStack accessible aria-live="polite" gap="xs">
        <Text variant="title" color={TONES[tone].foreground}>
          {keepUnitsWithFigures(headline)}
        </Text>
        <Text>{keepUnitsWithFigures(sentence)}</Text>
      </VStack>
      {children}
    </Card>
  );
}
