import { isHeading, measureInlineHeading } from './headings';
import { startsRowRepeat } from './parseRowReference';
import type { Line } from './splitLines';
import {
  endsWithBracketedTotal,
  endsWithTotal,
  isFoundation,
  isInstruction,
  namesStitch,
  startsMidSentence,
  usesInstructionWords,
} from './vocabulary';

export interface RowContext {
  /** In such a text, a row is unfinished until a full stop. */
  endsRowsWithFullStop: boolean;
  /** A chain before a `firstRow` is the foundation of a new piece. */
  nextLabel: 'firstRow' | 'laterRow' | 'none';
  /** Whether this line, or a later one before the next blank line or label, ends with a total in brackets. */
  leadsToTotal: boolean;
}

const UNFINISHED_ENDING =
  /(?:[-,([{&+*]|(?:^|\. )repeat|ﬁrst|\brep(?:eat)? last \d+|\b(?:a|and|as|at|beg|between|each|every|first|following|for|from|in|into|last|miss|next|of|on|or|over|rep|same|sk|skip|the|then|to|until|with|work))$/;
/** "ch" after a comma or a full stop awaits its count. */
const AWAITS_NUMBER = /(?:[,.;:]|\btop of(?: beg| beginning)?) *(?:ch|chain)$/;
const TOTAL_ONLY =
  /^[-=([{ ]*(?:total:? *|stitch count:? *|you (?:should |will |now )*have +)?\d[\d,()[\] -]{0,40}(?:sts?|stitches|sc|hdc|dc|htr|tr)?(?: (?:worked|made|total|in all))?[)\]}.;! ]{0,4}$/;
/** What can follow "(44)" at the end of a line: the noun of a size list, or the turn. */
const OPENING_AFTER_TOTAL =
  /^(?:(?:sts|stitches|times|more times|(?:ch ?\d\W+(?:and )?)?turn(?=\W*$))\b|(?:sc|hdc|dc|tr|ch)[.,;]|[,;])/;
const FINISHING_REMARK = /\b(?:fasten off|finish off|break yarn|cut yarn)\.?$/;
const FINISHING_OPENING = /^(?:fasten|finish off)\b/;
const SENTENCE_END = /[.!?](?:["')]|\*\*)?$/;
const BRACKET_PAIRS = [
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
] as const;
const PAGE_FOOTER =
  /\bpage \d+ of \d+|^page \d+$|^\d+ (?:of|\/) \d+$|^\d+ \| p ?a ?g ?e|©|\ball rights reserved|^copyright\b|^https?:\/\/\S+$|(?:^| )www\.|^advertisements?$|^continued\W*(?:on next page\W*)?$/;
/** As `arrangeDocumentText` writes it. */
const LABELLED_RUNNING_TEXT = /^page (?:header|footer): /;
const WEB_NAVIGATION =
  /^(?:(?:skip|jump) to (?:\w+ )?(?:content|navigation|pattern|sidebar|footer)|share this|pin (?:it|this)(?: for later)?)\W*$|^home [»›>/] /;
/** "Note:", "All sizes:", "Work from ** to **" and "First 4 rows are complete". */
const STEP_OPENING = /^(?!end|work)[a-z ]{1,24}:|^work from \*\*|^(?:first|these) \d+ r/;
const STITCH_OPENING = /^[([*]*(?:\d+ ?(?:sts|sc|hdc|dc|tr)|[a-z]+\dtog|yoh?\b|pm\b)/;
const DEFINITION = /^[^.,]{1,40}(?:[:=]| - )/;
const BYLINE = /^(?:designed|design|pattern|written|created) by:?(?: \S+){1,4}$/;
const MAX_FOOTER_LENGTH = 120;
/** Only the end of a line decides whether it is unfinished. */
const ENDING_LENGTH = 40;
/** A shorter line of prose was ended by its author, not by wrapping. */
const MIN_WRAPPED_LINE_LENGTH = 22;

export function isPageFooter({ foldedText }: Pick<Line, 'foldedText'>): boolean {
  if (LABELLED_RUNNING_TEXT.test(foldedText) || WEB_NAVIGATION.test(foldedText)) {
    return true;
  }
  return foldedText.length <= MAX_FOOTER_LENGTH && PAGE_FOOTER.test(foldedText) && !isInstruction(foldedText);
}

export function isTotalOnly({ foldedText }: Line): boolean {
  return TOTAL_ONLY.test(foldedText);
}

export function endsWithFullStop({ foldedText }: Line): boolean {
  return SENTENCE_END.test(foldedText.slice(-3));
}

/** Whether the line stops at a point where no sentence can end. */
export function isUnfinished(line: Line): boolean {
  const ending = line.foldedText.slice(-ENDING_LENGTH);
  return (UNFINISHED_ENDING.test(ending) || AWAITS_NUMBER.test(ending)) && !endsWithFullStop(line);
}

function hasOpenBracket({ foldedText }: Line): boolean {
  return BRACKET_PAIRS.some(([open, close]) => foldedText.lastIndexOf(open) > foldedText.lastIndexOf(close));
}

/** After a full stop, only a further instruction or the total belongs to the row. */
function continuesAfterSentence(line: Line): boolean {
  const text = line.foldedText;
  const isShortHeading = isHeading(line) && !namesStitch(text) && !isUnfinished(line);
  const isRowText = usesInstructionWords(text) || endsWithTotal(text) || STITCH_OPENING.test(text);
  return isRowText && !line.followsBlankLine && !isShortHeading && !STEP_OPENING.test(text);
}

/** Decides for a `previousLine` that ends without punctuation, at a point where the row could be complete. */
function continuesAfterWord(previousLine: Line, line: Line, context: RowContext): boolean {
  const text = line.foldedText;
  const followsTotal = endsWithTotal(previousLine.foldedText.slice(-ENDING_LENGTH));
  if (line.followsBlankLine || line.marker === 'bullet') {
    // In "sc⏎– shell made" the dash is not a bullet.
    const isWrappedDash = context.endsRowsWithFullStop && !line.followsBlankLine && text.includes(' made');
    return (isInstruction(text) || isWrappedDash) && !followsTotal;
  }
  if (followsTotal && !context.endsRowsWithFullStop) {
    return OPENING_AFTER_TOTAL.test(text) || endsWithBracketedTotal(text);
  }
  if (context.nextLabel !== 'laterRow' && isHeading(line)) {
    return isInstruction(text) || isUnfinished(line);
  }
  const hasSentences = previousLine.foldedText.includes('. ', previousLine.label?.end);
  const isMidSentence = context.endsRowsWithFullStop || (hasSentences && !followsTotal);
  return isMidSentence || (usesInstructionWords(text) && !FINISHING_OPENING.test(text)) || endsWithBracketedTotal(text);
}

/** Whether `line`, which has no label, is the rest of the row whose text so far ends with `previousLine`. */
export function continuesRow(previousLine: Line, line: Line, context: RowContext): boolean {
  const ending = previousLine.foldedText.slice(-ENDING_LENGTH);
  const text = line.foldedText;
  const isSeparated = line.followsBlankLine || line.marker !== null;
  const followsSentence = endsWithFullStop(previousLine);
  if (isTotalOnly(line)) {
    const isPageNumber = /^\d+$/.test(text) && context.endsRowsWithFullStop && followsSentence;
    return !isPageNumber && !endsWithBracketedTotal(ending);
  }
  if (isUnfinished(previousLine) || hasOpenBracket(previousLine)) {
    return !isSeparated || (line.marker !== 'heading' && usesInstructionWords(text));
  }
  if (line.label?.form === 'worded' && line.label.end === text.length) {
    // "Round 3" alone is the caption of a photo.
    return false;
  }
  if (endsWithBracketedTotal(ending)) {
    return !isSeparated && OPENING_AFTER_TOTAL.test(text);
  }
  if (!followsSentence && !isSeparated && startsMidSentence(text)) {
    return true;
  }
  const isNextFoundation = context.nextLabel === 'firstRow' && isFoundation(text);
  if (isNextFoundation || startsRowRepeat(text) || FINISHING_REMARK.test(ending)) {
    return false;
  }
  if (context.leadsToTotal && context.nextLabel !== 'firstRow' && !isSeparated && !endsWithTotal(ending)) {
    return true;
  }
  return followsSentence ? continuesAfterSentence(line) : continuesAfterWord(previousLine, line, context);
}

/** Whether `line` is the rest of a hard-wrapped sentence of prose. */
export function continuesProse(previousLine: Line, line: Line): boolean {
  if (line.followsBlankLine || line.marker !== null) {
    return false;
  }
  if (isUnfinished(previousLine) || hasOpenBracket(previousLine)) {
    return true;
  }
  if (BYLINE.test(previousLine.foldedText)) {
    return false;
  }
  const text = line.foldedText;
  if (startsMidSentence(text) && !endsWithFullStop(previousLine) && !DEFINITION.test(text)) {
    return true;
  }
  const isWrapped =
    previousLine.foldedText.length >= MIN_WRAPPED_LINE_LENGTH && !/[.!?:;)*]$/.test(previousLine.foldedText);
  return (
    isWrapped && !DEFINITION.test(text) && !isHeading(line) && !isFoundation(text) && measureInlineHeading(text) === 0
  );
}
