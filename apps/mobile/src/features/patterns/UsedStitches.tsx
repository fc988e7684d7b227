import { capitalize, explainStitch, type PatternContent, type StitchDefinition } from '@crochet/pattern';
import { type ReactElement, useMemo, useState } from 'react';

import { Chip } from '../../ui/Chip';
import { HStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { TitledGroup } from '../../ui/TitledGroup';
import { ExplanationSheet } from '../explain/ExplanationSheet';
import { listUsedStitches } from './listUsedStitches';
import { formatStitchName } from './patternLabels';

export function UsedStitches({ pattern }: { pattern: PatternContent }): ReactElement | null {
  const { termsStyle, specialStitches } = pattern;
  const stitches = useMemo(() => listUsedStitches(pattern), [pattern]);
  const [selectedStitch, setSelectedStitch] = useState<StitchDefinition>();
  if (stitches.length + specialStitches.length === 0) {
    return null;
  }
  return (
    <TitledGroup title="Stitches used">
      {stitches.length > 0 && <Caption>Tap a stitch to see how it is made.</Caption>}
      <HStack gap="sm" wrap>
        {stitches.map((stitch) => {
          const label = capitalize(formatStitchName(stitch.terms[termsStyle]));
          return <Chip key={label} label={label} onPress={() => setSelectedStitch(stitch)} />;
        })}
      </HStack>
      {specialStitches.map((specialStitch, index) => (
        <Text key={index}>
          <Text variant="bodyBold">{formatStitchName(specialStitch)}:</Text> {specialStitch.definition}
        </Text>
      ))}
      {selectedStitch && (
        <ExplanationSheet
          explanation={explainStitch(selectedStitch, termsStyle)}
          onClose={() => setSelectedStitch(undefined)}
        />
      )}
    </TitledGroup>
  );
}
