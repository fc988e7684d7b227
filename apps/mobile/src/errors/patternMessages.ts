import {
  MAX_NESTING_DEPTH,
  MAX_ROW_COUNT,
  MAX_STITCHES_PER_ROW,
  MAX_TEXT_LENGTH,
  type PatternErrorCode,
} from '@crochet/pattern';

import { formatInteger } from '../formatting/formatText';

export const PATTERN_MESSAGES: Record<PatternErrorCode, string> = {
  emptyText: 'There is no text yet. Paste or type your pattern.',
  noRows: 'No rows were found in this text. Put each row on its own line, such as “Rnd 2: inc in each st (12)”.',
  textTooLong: `This text is longer than ${formatInteger(MAX_TEXT_LENGTH)} characters. Try one part at a time.`,
  tooManyRows: `This pattern has more than ${formatInteger(MAX_ROW_COUNT)} rows. Look for a typo in a row number, or try one part at a time.`,
  tooManyStitches: `A row has more than ${formatInteger(MAX_STITCHES_PER_ROW)} stitches. Look for a typo in a number.`,
  nestingTooDeep: `A row has brackets more than ${MAX_NESTING_DEPTH} levels deep. Look for a missing closing bracket.`,
};
