import type { PatternCheck } from '@crochet/pattern';
import { useState } from 'react';

import { getErrorMessage } from '../../errors/getErrorMessage';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { ValueKey } from '../../storage/ValueStore';
import { checkDraft, type PatternTextDraft } from './patternTextDraft';

interface DraftCheck<Draft> {
  draft: Draft;
  /** `undefined` while the user edits the text. */
  check?: PatternCheck;
  /** Why the text could not be checked. */
  errorMessage?: string;
  /** Stores `draft` and returns to editing. */
  editDraft: (draft: Draft) => void;
  /** Stores `changes` and checks the result. */
  submitDraft: (changes?: Partial<PatternTextDraft>) => void;
  /** Stores `draft` and keeps the current check, for a change that does not affect it. */
  setDraft: (draft: Draft) => void;
}

/** Alternates between editing pattern text and showing its check. The draft survives a restart. */
export function useDraftCheck<Draft extends PatternTextDraft>(key: ValueKey<Draft>): DraftCheck<Draft> {
  const [draft, setDraft] = useStoredValue(key);
  const [outcome, setOutcome] = useState<{ check?: PatternCheck; errorMessage?: string }>({});

  function editDraft(nextDraft: Draft): void {
    setDraft(nextDraft);
    setOutcome({});
  }

  function submitDraft(changes?: Partial<PatternTextDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    try {
      setOutcome({ check: checkDraft(nextDraft) });
    } catch (error) {
      setOutcome({ errorMessage: getErrorMessage(error) });
    }
  }

  return { draft, ...outcome, editDraft, submitDraft, setDraft };
}
