import { type ChatRowContext, MAX_CHAT_TEXT_LENGTH } from '@crochet/contracts';
import { capitalize } from '@crochet/pattern';

import { joinLabelParts } from '../../formatting/formatText';
import { type Cursor, getAnchorRowIndex } from '../tracker/position/cursor';
import { formatRowName, getSectionCopyName } from '../tracker/position/positionLabels';

const ROW_OFFSETS = [-1, 0, 1];
/** The title and the three rows share the limit. */
const MAX_LINE_LENGTH = MAX_CHAT_TEXT_LENGTH / 4 - 1;

/** Quotes the cursor's row and its neighbors. Returns `undefined` where there are no written rows. */
export function createRowContext(cursor: Cursor): ChatRowContext | undefined {
  const { sequence } = cursor;
  if (!sequence?.workedRows.length) {
    return undefined;
  }
  const rowLines = ROW_OFFSETS.flatMap((offset) => {
    const workedRowIndex = getAnchorRowIndex(cursor) + offset;
    const workedRow = sequence.workedRows[workedRowIndex];
    return workedRow ? `${capitalize(formatRowName({ ...cursor, workedRowIndex }))}: ${workedRow.row.text}` : [];
  });
  return {
    label: joinLabelParts([getSectionCopyName(cursor), formatRowName(cursor)]).slice(0, MAX_LINE_LENGTH),
    text: [sequence.pattern.title, ...rowLines].map((line) => line.slice(0, MAX_LINE_LENGTH)).join('\n'),
  };
}
