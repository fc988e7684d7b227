import type { TokenDefinition } from '@crochet/contracts';
import { capitalize, type Explanation, type RowChip } from '@crochet/pattern';
import { useMemo } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { containsToken } from '../ai/tokens/tokenDefinitions';
import { useTokenDefinitions } from '../ai/tokens/useTokenDefinitions';
import { type DraftExplanation, explainDraft, type RowDraft } from './explainDraft';

interface AssistedExplanation extends DraftExplanation {
  definitions: TokenDefinition[];
  /** Holds the row while it has an unknown token. */
  unknownRows: string[];
}

function listUnknownRows({ explanation, instruction = '' }: DraftExplanation): string[] {
  return explanation?.finding?.kind === 'unknownToken' ? [instruction] : [];
}

/** Explains `draft`, with the model's definitions of the tokens that the engine cannot count. */
export function useAssistedExplanation(draft: RowDraft): AssistedExplanation {
  const { termsStyle } = useSettings();
  const plainResult = useMemo(() => explainDraft(draft, termsStyle), [draft, termsStyle]);
  const definitions = useTokenDefinitions(listUnknownRows(plainResult).join());
  const result = definitions.length > 0 ? explainDraft(draft, termsStyle, definitions) : plainResult;
  return { ...result, definitions, unknownRows: listUnknownRows(result) };
}

export function getChipExplanation(chip: RowChip, definitions: TokenDefinition[]): Explanation {
  const definition = definitions.find((candidate) => chip.kind === 'stitch' && containsToken(chip.text, candidate));
  return definition
    ? {
        title: capitalize(definition.token),
        summary: definition.meaning,
        steps: [],
        tips: ['This explanation comes from an AI, and can be wrong.'],
      }
    : chip.explanation;
}
