import type { Piece } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { findFoundation } from '../rows/foundation';
import { MAX_EDGE_STITCH_COUNT } from '../rows/planStretch';

/** Smaller counts describe a stitch or an edge, which is the same in every size. */
const MIN_SIZE_DEPENDENT_COUNT = 7;
const STITCH_COUNT =
  /(?<!multiples? of |\d)\d+(?=(?:st|nd|rd|th)? ?(?:sts?|stitch(?:es)?|chains?|chs?|sc|hdc|dc|htr|tr)\b)|(?<=\b(?:sts?|stitch(?:es)?|ch|chain) )\d+/gi;
const SPELLED_COUNT = /\b(?:two|three|four|five|six|seven|eight|nine|ten) (?:skipped )?(?:stitches|chains)\b/i;
const SENTENCE_END = /(?<=[.!?])\s+(?=[A-Z])/;
const SIZE_HEADING = /^(?:(?:finished|approx\w*\.?) )?(?:sizes?|measurements?|dimensions) ?(?::|$)/i;
const LENGTH = /\d ?(?:cm\b|in\b(?! \w)|in(?:s|ch|ches)\b|["”″])/i;
const SIZE_WORD =
  /\b(?:about|approx\w*|block|pin|measur\w*|finished|size|wide|width|length(?! of)|height|tall|deep|circumference|across|around|fits?|pad|insert|zip\w*|lining|card\w*)\b|\d ?(?:cm|in|")? ?[x×] ?\d/i;
const GAUGE_WORD = /\b(?:gauge|tension|swatch)\b|\brows (?:=|to|per|in) /i;
const SIZE_IN_WORDS =
  /\d|(?<![\w-])(?:\w+teen|eleven|twelve|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|dozen|hundred|metres?|sized?|fits?|holds?|enough|lap|bab(?:y|ies)|newborn|preemie|toddler|child\w*|adult|cot|crib|pram|bed|(?:two|three|four|five|six|seven|eight|nine|ten) (?:\w+ )?(?:squares|motifs|hexagons|medallions|columns|rows|rounds|stitches))\b/i;

function listStitchCounts(text: string): number[] {
  return (text.match(STITCH_COUNT) ?? []).map(Number).filter((count) => count >= MIN_SIZE_DEPENDENT_COUNT);
}

export function mentionsStitchCount(text: string): boolean {
  return listStitchCounts(text).length > 0;
}

/** The engine does not read a step such as "Place a marker in stitch 24", so it cannot be rewritten or verified. */
export function assertNoStitchPositions(piece: Piece, context: ResizeContext): void {
  const foundation = findFoundation(piece, context);
  for (const step of piece.sections.flatMap(({ steps }) => steps)) {
    const isChainCount = (count: number): boolean =>
      step === foundation?.step && Math.abs(count - foundation.chainCount) <= MAX_EDGE_STITCH_COUNT;
    if (!GAUGE_WORD.test(step.text) && !listStitchCounts(step.text).every(isChainCount)) {
      throw new ResizeError('fixedDesign', `the step "${step.text}" counts stitches`);
    }
  }
}

const ORIGINAL_SIZE_REMARK = '(Figures are for the original size.)';

/** Marks a paragraph whose figures depend on the size. */
export function markOriginalFigures(text: string): string {
  return mentionsStitchCount(text) && !GAUGE_WORD.test(text) ? markAsOriginal(text) : markOriginalLengths(text);
}

export function markOriginalLengths(text: string): string {
  return LENGTH.test(text) && SIZE_WORD.test(text) && !GAUGE_WORD.test(text) ? markAsOriginal(text) : text;
}

export function markSpelledCounts(text: string): string {
  return SPELLED_COUNT.test(text) ? markAsOriginal(text) : text;
}

export function markAsOriginal(text: string): string {
  return text.endsWith(ORIGINAL_SIZE_REMARK) ? text : `${text} ${ORIGINAL_SIZE_REMARK}`;
}

export function isSizeStatement(note: string): boolean {
  return SIZE_HEADING.test(note);
}

/** Removes the sentences that state or imply a size. */
export function removeSizeSentences(description: string): string {
  return description
    .split(SENTENCE_END)
    .filter((sentence) => !SIZE_IN_WORDS.test(sentence))
    .join(' ');
}
