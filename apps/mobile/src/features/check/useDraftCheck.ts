import type { PatternCheck } from '@crochet/pattern';
import { useState } from 'react';

import { getErrorMessage } from '../../errors/getErrorMessage';
import { useSettings } from '../../hooks/useSettings';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useStores } from '../../hooks/useStores';
import type { ValueKey } from '../../storage/ValueStore';
import { addAssumedTerms, appendDraftText, checkDraft, type PatternTextDraft } from './patternTextDraft';

interface DraftCheck<Draft> {
  draft: Draft;
  /** `undefined` while the user edits the text. */
  check?: PatternCheck;
  /** Why the text could not be checked. */
  errorMessage?: string;
  /** Stores `draft` and returns to editing. */
  editDraft: (draft: Draft) => void;
  /** Stores `changes` and checks the result. */
  submitDraft: (changes?: Partial<Draft>) => void;
  /** Adds lines to the text as it is when this is called, which can be long after the render. */
  appendText: (text: string) => void;
}

/** Alternates between editing pattern text and showing its check. The draft survives a restart. */
export function useDraftCheck<Draft extends PatternTextDraft>(key: ValueKey<Draft>): DraftCheck<Draft> {
  const { accountValueStore } = useStores();
  const { termsStyle } = useSettings();
  const [draft, setDraft] = useStoredValue(key);
  const [outcome, setOutcome] = useState<{ check?: PatternCheck; errorMessage?: string }>({});

  function editDraft(nextDraft: Draft): void {
    setDraft(nextDraft);
    setOutcome({});
  }

  function submitDraft(changes?: Partial<Draft>): void {
    const nextDraft = addAssumedTerms({ ...accountValueStore.getValue(key), ...changes }, termsStyle);
    setDraft(nextDraft);
    try {
      setOutcome({ check: checkDraft(nextDraft) });
    } catch (error) {
      setOutcome({ errorMessage: getErrorMessage(error) });
    }
  }

  function appendText(text: string): void {
    editDraft(appendDraftText(accountValueStore.getValue(key), text));
  }

  return { draft, ...outcome, editDraft, submitDraft, appendText };
}
