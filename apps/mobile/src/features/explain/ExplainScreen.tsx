import type { RowChip } from '@crochet/pattern';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useStoredValue } from '../../hooks/useStoredValue';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { AlternateDraftNotice } from '../account/AlternateDraftNotice';
import { TokenAssistance } from '../ai/tokens/TokenAssistance';
import { PatternTextField } from '../check/PatternTextField';
import { TermsChoice } from '../check/TermsChoice';
import { EXPLAIN_DRAFT } from './explainDraft';
import { ExplanationSheet } from './ExplanationSheet';
import { RowChips } from './RowChips';
import { RowCountNotice } from './RowCountNotice';
import { getChipExplanation, useAssistedExplanation } from './useAssistedExplanation';

export function ExplainScreen(): ReactElement {
  const [draft, setDraft] = useStoredValue(EXPLAIN_DRAFT);
  const [selectedChip, setSelectedChip] = useState<RowChip>();
  const { explanation, assumedTermsStyle, textError, previousCountError, termsStyle, definitions, unknownRows } =
    useAssistedExplanation(draft);
  return (
    <Screen>
      <AlternateDraftNotice draftKey={EXPLAIN_DRAFT} />
      <VStack gap="none">
        <PatternTextField
          label="Row"
          placeholder="[sc, inc] × 6 (18)"
          value={draft.text}
          onChangeText={(text) => setDraft({ ...draft, text })}
          error={textError}
          style={styles.input}
        />
        <TextField
          label="Stitches in the row before (optional)"
          inputMode="numeric"
          returnKeyType="done"
          value={draft.previousCountText}
          onChangeText={(previousCountText) => setDraft({ ...draft, previousCountText })}
          error={previousCountError}
        />
      </VStack>
      {assumedTermsStyle && (
        <TermsChoice value={assumedTermsStyle} onChange={(termsStyle) => setDraft({ ...draft, termsStyle })} />
      )}
      {explanation ? (
        <>
          <VStack gap="sm">
            <Heading>Tap any part</Heading>
            <RowChips
              chips={explanation.chips}
              onSelect={(chip) => {
                Keyboard.dismiss();
                setSelectedChip(chip);
              }}
            />
          </VStack>
          {explanation.description !== '' && (
            <Card gap="xs">
              <Heading variant="captionBold" color="textSecondary">
                In plain English
              </Heading>
              <Text>{explanation.description}</Text>
            </Card>
          )}
          <RowCountNotice explanation={explanation} />
        </>
      ) : (
        <Text color="textSecondary">
          Paste or type one row. It is split into parts that you can tap for steps, tips and the chart symbol.
        </Text>
      )}
      {termsStyle && (
        <TokenAssistance tool="explain" rows={unknownRows} termsStyle={termsStyle} definitions={definitions} />
      )}
      {selectedChip && (
        <ExplanationSheet
          explanation={getChipExplanation(selectedChip, definitions)}
          onClose={() => setSelectedChip(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 72, maxHeight: 160 } });
