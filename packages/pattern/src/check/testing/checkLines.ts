import { parsePattern } from '../../document/parsePattern';
import { checkDocument } from '../checkDocument';

export function checkLines(lines, options = {}) {
  return checkDocument(parsePattern(lines.join('\n')), options);
}

/** Checks `text` as round 2, after a round of `previousCount` stitches. */
export function checkRoundAfter(previousCount, text) {
  return checkLines([`Rnd 1: sc in each st around (${previousCount})`, `Rnd 2: ${text}`]).rows.at(-1);
}

/** Checks `text` as row 2, after a flat row of `previousCount` stitches. */
export function checkRowAfter(previousCount, text) {
  return checkLines([`Row 1: sc in each st across, turn (${previousCount})`, `Row 2: ${text}`]).rows.at(-1);
}
