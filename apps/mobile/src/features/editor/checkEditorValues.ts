import { checkPattern, type CheckSummary, type Pattern } from '@crochet/pattern';

import { getErrorMessage } from '../../errors/getErrorMessage';
import { type CheckEntry, listCheckEntries } from '../check/listCheckEntries';
import { applyEditorValues } from './applyEditorValues';
import type { EditorValues } from './editorForm';

type EditorCheck = { pattern: Pattern; summary: CheckSummary; entries: CheckEntry[] } | { errorMessage: string };

export function checkEditorValues(original: Pattern, values: EditorValues): EditorCheck {
  // This pattern is never stored, so its new rows need no random ids.
  let idCount = 0;
  const createId = (): string => `unsaved-${(idCount += 1)}`;
  try {
    const pattern = applyEditorValues(original, values, createId);
    const check = checkPattern(pattern);
    return { pattern, summary: check.summary, entries: listCheckEntries(check) };
  } catch (error) {
    return { errorMessage: getErrorMessage(error) };
  }
}
