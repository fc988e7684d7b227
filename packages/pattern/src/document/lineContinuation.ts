import { isHeading } from './headings';
import { startsWithRowReference } from './parseRowReference';
import type { Line } from './splitLines';
import { endsWithBracketedTotal, endsWithTotal, isFoundation, isInstruction, usesInstructionWords } from './vocabulary';

const UNFINISHED_ENDING =
  /(?:[-,([{&+*]|\b(?:a|and|as|at|between|each|every|first|following|for|from|in|into|last|miss|next|of|on|or|over|rep|same|sk|skip|the|then|to|until|with|work))$/;
/** "ch" after a comma or a full stop awaits its count, and "repeat" there may await a row number. */
const AWAITS_NUMBER = /[,.;:] *(?:ch|chain)$/;
const TOTAL_ONLY =
  /^[-=([{ ]*(?:total:? *|stitch count:? *)?\d[\d,()[\] -]*(?:sts?|stitches|sc|hdc|dc|htr|tr)?[)\]}.; ]*$/;
const COUNTED_NOUN_OPENING = /^(?:sts|stitches|times|more times)\b/;
const FINISHING_REMARK = /\b(?:fasten off|finish off|break yarn|cut yarn)\.?$/;
const SENTENCE_END = /[.!?]["')]?$/;
const PAGE_FOOTER =
  /\bpage \d+(?: of \d+|$)|^\d+ (?:of|\/) \d+$|^\d+ \| p ?a ?g ?e|©|\ball rights reserved|^copyright\b|^(?:https?:\/\/|www\.)\S+$|^advertisements?$|^continued\W*(?:on next page\W*)?$/;
/** Only the end of a line decides whether it is unfinished. */
const ENDING_LENGTH = 40;
/** A shorter line of prose was ended by its author, not by wrapping. */
const MIN_WRAPPED_LINE_LENGTH = 30;

export function isPageFooter(line: Line): boolean {
  return PAGE_FOOTER.test(line.foldedText);
}

/** Whether the line stops at a point where no sentence can end. */
export function isUnfinished(line: Line): boolean {
  const ending = line.foldedText.slice(-ENDING_LENGTH);
  return (UNFINISHED_ENDING.test(ending) || AWAITS_NUMBER.test(ending)) && !endsWithBracketedTotal(ending);
}

function hasOpenBracket(foldedText: string): boolean {
  return (
    foldedText.lastIndexOf('(') > foldedText.lastIndexOf(')') ||
    foldedText.lastIndexOf('[') > foldedText.lastIndexOf(']')
  );
}

/** Whether `line`, which has no label, is the rest of the row whose text so far ends with `previousLine`. */
export function continuesRow(previousLine: Line, line: Line): boolean {
  const ending = previousLine.foldedText.slice(-ENDING_LENGTH);
  const text = line.foldedText;
  if (line.marker === 'heading') {
    return false;
  }
  if (TOTAL_ONLY.test(text)) {
    return !endsWithBracketedTotal(ending) && !(endsWithTotal(ending) && SENTENCE_END.test(ending));
  }
  if (isUnfinished(previousLine) || hasOpenBracket(previousLine.foldedText)) {
    return usesInstructionWords(text) || !(line.followsBlankLine || line.marker === 'bullet');
  }
  if (endsWithBracketedTotal(ending)) {
    return COUNTED_NOUN_OPENING.test(text);
  }
  if (startsWithRowReference(text) || FINISHING_REMARK.test(ending)) {
    return false;
  }
  if (SENTENCE_END.test(ending)) {
    return !line.followsBlankLine && usesInstructionWords(text) && !isFoundation(text) && !isHeading(line);
  }
  if (line.followsBlankLine || line.marker === 'bullet') {
    return isInstruction(text) && !isFoundation(text) && !endsWithTotal(ending);
  }
  if (isHeading(line)) {
    return isInstruction(text);
  }
  const isMidSentence = previousLine.foldedText.includes('. ') && !endsWithTotal(ending);
  return isMidSentence || usesInstructionWords(text);
}

/** Whether `line` is the rest of a hard-wrapped sentence of prose. */
export function continuesProse(previousLine: Line, line: Line): boolean {
  if (line.followsBlankLine || line.marker !== null) {
    return false;
  }
  if (isUnfinished(previousLine) || hasOpenBracket(previousLine.foldedText)) {
    return true;
  }
  const isDefinition = /^[^.,]{1,40}(?:[:=]| - )/.test(line.foldedText);
  const isWrapped =
    previousLine.foldedText.length >= MIN_WRAPPED_LINE_LENGTH && !/[.!?:)]$/.test(previousLine.foldedText);
  return isWrapped && !isDefinition && !isHeading(line) && !isFoundation(line.foldedText);
}
