import type { TokenDefinition } from '@crochet/contracts';
import {
  type CheckedRow,
  collapseWhitespace,
  type ExtraStitch,
  type PatternCheck,
  PatternError,
} from '@crochet/pattern';
import { useMemo } from 'react';

import { useTokenDefinitions } from '../ai/tokens/tokenDefinitions';

export type CheckWithStitches = (extraStitches: ExtraStitch[]) => PatternCheck;

interface AssistedCheck {
  check: PatternCheck;
  definitions: TokenDefinition[];
  /** The rows whose status rests on `definitions`. */
  assistedRows: Set<CheckedRow>;
  /** The text of each row that still has an unknown token. */
  unknownRows: string[];
}

function listUnknownRows({ issues }: PatternCheck): string[] {
  const texts = issues.flatMap(({ unknownSpans, source }) =>
    unknownSpans.length > 0 ? collapseWhitespace(source.text) : [],
  );
  return [...new Set(texts)];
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

/** A definition can take a row past the stitch limit. */
function checkWithinLimits(runCheck: () => PatternCheck): PatternCheck | undefined {
  try {
    return runCheck();
  } catch (error) {
    if (error instanceof PatternError) {
      return undefined;
    }
    throw error;
  }
}
