import type { TokenDefinition } from '@crochet/contracts';
import type { CheckedRow, ExtraStitch, PatternCheck } from '@crochet/pattern';
import { useMemo } from 'react';

import { checkWithinLimits, listUnknownRows } from '../ai/tokens/tokenDefinitions';
import { useTokenDefinitions } from '../ai/tokens/useTokenDefinitions';

export type CheckWithStitches = (extraStitches: ExtraStitch[]) => PatternCheck;

interface AssistedCheck {
  check: PatternCheck;
  definitions: TokenDefinition[];
  /** The rows whose status rests on `definitions`. */
  assistedRows: Set<CheckedRow>;
  /** The text of each row that still has an unknown token. */
  unknownRows: string[];
}

/** Counts again with the model's definitions of the tokens that `plainCheck` could not count. */
export function useAssistedCheck(plainCheck: PatternCheck, checkWithStitches: CheckWithStitches): AssistedCheck {
  const definitions = useTokenDefinitions(listUnknownRows(plainCheck).join('\n'));
  return useMemo(() => {
    const check =
      definitions.length > 0 ? (checkWithinLimits(() => checkWithStitches(definitions)) ?? plainCheck) : plainCheck;
    const assistedRows = new Set(check.rows.filter(({ status }, index) => status !== plainCheck.rows[index]?.status));
    return { check, definitions, assistedRows, unknownRows: listUnknownRows(check) };
  }, [plainCheck, checkWithStitches, definitions]);
}
