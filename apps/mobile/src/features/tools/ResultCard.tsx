import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type Tone, TONES } from '../../ui/theme';
import type { ResultText } from './describeResults';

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
          {headline}
        </Text>
        <Text>{sentence}</Text>
      </VStack>
      {children}
    </Card>
  );
}
