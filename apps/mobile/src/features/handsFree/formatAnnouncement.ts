import { capitalize } from '@crochet/pattern';

import { type Cursor, isAfterLastRow } from '../tracker/position/cursor';
import { formatRowName } from '../tracker/position/positionLabels';
import type { Prompt } from '../tracker/Prompt';

/** Returns the text to say aloud. The row's name and notes are said once, when the row comes up. */
export function formatAnnouncement(
  cursor: Cursor,
  { spokenText, instruction }: Prompt,
  rowNotes: readonly string[],
): string {
  const isRowStart = cursor.stitchIndex === 0 && cursor.stepIndex === 0 && !isAfterLastRow(cursor);
  const introduction = isRowStart ? [capitalize(formatRowName(cursor)), ...rowNotes] : [];
  return [...introduction, spokenText ?? instruction].filter(Boolean).join('. ');
}
