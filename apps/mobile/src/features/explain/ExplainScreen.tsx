import type { RowChip } from '@crochet/pattern';
import TextSearch from 'lucide-react-native/icons/text-search';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useStoredValue } from '../../hooks/useStoredValue';
import { AlternateDraftNotice } from '../../ui/AlternateDraftNotice';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { TokenAssistance } from '../ai/tokens/TokenAssistance';
import { PatternTextField } from '../check/PatternTextField';
import { TermsChoice } from '../check/TermsChoice';
import { describeRowCounts } from './describeRowCounts';
import { EXPLAIN_DRAFT } from './explainDraft';
import { ExplanationSheet } from './ExplanationSheet';
import { RowChips } from './RowChips';
import { RowStepsCard } from './RowStepsCard';
import { getChipExplanation, useAssistedExplanation } from './useAssistedExplanation';

export function ExplainScreen(): ReactElement {
  const [draft, setDraft] = useStoredValue(EXPLAIN_DRAFT);
  const [selectedChip, setSelectedChip] = useState<RowChip>();
  const {
    explanation,
    assumedTermsStyle,
    hasOmittedLines,
    textError,
    previousCountError,
    termsStyle,
    definitions,
    unknownRows,
  } = useAssistedExplanation(draft);
  return (
    <Screen>
      <AlternateDraftNotice draftKey={EXPLAIN_DRAFT} />
      <VStack gap="none">
        <PatternTextField
          label="Row"
          placeholder="[sc, inc] × 6 (18)"
          value={draft.text}
          onChangeText={(text) => setDraft({ ...draft, text })}
          hint={hasOmittedLines ? 'This explains the first numbered row. For a whole pattern, use Check.' : undefined}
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
          <Notice {...describeRowCounts(explanation)} />
          {termsStyle && (
            <TokenAssistance tool="explain" rows={unknownRows} termsStyle={termsStyle} definitions={definitions} />
          )}
          {explanation.steps.length > 0 && <RowStepsCard explanation={explanation} rowTermsStyle={termsStyle} />}
        </>
      ) : (
        <EmptyState
          icon={TextSearch}
          title="Stuck on a row?"
          message="Paste or type it above. Then tap any part of it for steps, tips and the chart symbol."
        />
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
