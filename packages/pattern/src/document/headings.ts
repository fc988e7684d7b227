import { readNumber } from './readRowNumbers';
import { Scanner } from './scanner';
import type { Line } from './splitLines';
import { isFoundation, isInstruction, namesSpecialStitch, startsMidSentence, startsPiece } from './vocabulary';

const MAX_HEADING_WORD_COUNT = 6;
const MAX_HEADING_LENGTH = 80;

const COPY_COUNT_FORMS = [
  /[-,(]? *\b(?:make|work|crochet|create)(?: and join)? +x?(\d{1,3}|[a-z]{3,6})(?: *(?:x|alike|the same|pieces|times|total))? *(?:\)|(?=[-,.:;]|$|(?:in|with|using|each|of|or)\b))/,
  /[-,(]? *\b(\d{1,3}|[a-z]{3,6}) *(?:pieces|parts|pcs|details)\b\.?\)?/,
  // Excludes the measurement "20 x 30 cm".
  /\(? *(?<!\d ?(?:cm|in|")? )\bx ?(\d{1,2})\b *\)?/,
  /\( *([2-8]|\d{1,2}(?= ?x)) ?x? *\)/,
];
const BRACKETED_TEXT = /\([^()]*\)/g;
const SENTENCE_PUNCTUATION = /[.!?;,=]$|[.!?;=] /;
/** The opening words of short remarks such as "Stuff firmly" and "With pink yarn". */
const REMARK_OPENING =
  /^(?:[({*[]|\d+ ?(?!(?:st|nd|rd|th) (?:[a-z]+:|(?!r(?:ow|nd|ound)|chain|stitch|loop|hdc|colou?r)[a-z]{3,})$)[a-z]|(?:add|and|any|attach|begin|bind|break|by|designed|change|close|continue|cut|do|don't|embroider|fasten|fill|finish off|fo|f\/o|flatten|fold|if|in|insert|join|leave|make|mark|now|or|place|pull|put|rep|repeat|set aside|sew|start|starting|stuff|switch|then|tie|to|turn|use|using|weave|with|work|working|you)\b)/;
/** "sc: single crochet" and "Level: Beginner", but not "Part 1: Head". */
const DEFINITION = /^(?!stage|part|step|section)(?:[^:(]+: +[^ (].*[^:]$|[a-z ()]{1,6} - (?!make))/;
const COLOR_REMARK = /\b(?:yarn|colou?r(?: \w)?|change)\W*$/;
const FRONT_MATTER_HEADING =
  /\b(?:materials?|supplies|tools|notions|need|abbreviations?|notes?|tips?|gauge|tension|measurements?|sizes?|sizing|terms|terminology|key|stitches|level|difficulty|hooks?|yarns?|scissors|needles?|stuffing|fib(?:er|re)fill|markers?|safety eyes)\b/;
/** "Ears (make 2): " or "HEAD: " before an instruction on the same line. */
const INLINE_HEADING = /^[a-z][a-z' &/-]{1,40}(?::? *\([^()]{1,40}\) *[:.]?|:) *(?=\S)/;

/** The "Pants " of "Pants With F, ch 7". */
const HEADING_BEFORE_COLOR = /^(?!beg)(?:[a-z'&/-]+ ){1,3}(?=(?:with|using) [a-z]{1,2}, (?:ch|chain) ?\d)/;

export interface Heading {
  name: string;
  copyCount: number | null;
}

function findCopyCount(foldedText: string): { copyCount: number; start: number; end: number } | null {
  for (const form of COPY_COUNT_FORMS) {
    const match = form.exec(foldedText);
    const copyCount = match && readNumber(new Scanner(match[1] ?? ''));
    if (match && copyCount) {
      return { copyCount, start: match.index, end: match.index + match[0].length };
    }
  }
  return null;
}

function trimHeading(text: string): string {
  return text.replace(/[\s:：.,–-]+$/, '').trim();
}

/** Splits "Arms (make 2):" into its name and its copy count. `foldedText` has the same offsets as `text`. */
export function parseHeading(text: string, foldedText: string): Heading {
  const found = findCopyCount(foldedText);
  if (found === null) {
    return { name: trimHeading(text), copyCount: null };
  }
  // A count that is part of a longer remark, as in "(make 2 in pink)", stays in the name.
  const countText = foldedText.slice(found.start, found.end);
  const isSeparable = countText.includes('(')
    ? countText.includes(')')
    : !countText.includes(')') && trimHeading(text.slice(found.end)) === '';
  const name = isSeparable ? text.slice(0, found.start).trimEnd() + text.slice(found.end) : text;
  return { name: trimHeading(name), copyCount: found.copyCount };
}

export function isHeadingText(foldedText: string): boolean {
  if (foldedText.length > MAX_HEADING_LENGTH || REMARK_OPENING.test(foldedText) || DEFINITION.test(foldedText)) {
    return false;
  }
  const { name, copyCount } = parseHeading(foldedText, foldedText);
  const words = name.replace(BRACKETED_TEXT, '').trim();
  if (words.split(/ +/).length > MAX_HEADING_WORD_COUNT || !/\p{L}/u.test(words)) {
    return false;
  }
  if (
    startsMidSentence(foldedText) ||
    isFoundation(words) ||
    (isInstruction(words) && /\d| (?:in|around|across)\b/.test(foldedText))
  ) {
    return false;
  }
  return (
    copyCount !== null || !(SENTENCE_PUNCTUATION.test(foldedText.replace(/^\d+\./, '')) || COLOR_REMARK.test(words))
  );
}

/** Letter case is not evidence, so that it never changes a result. */
export function isHeading(line: Line): boolean {
  return line.marker === 'heading' || isHeadingText(line.foldedText);
}

/** Returns the length of a heading that shares its line with the start of a piece, or 0. */
export function measureInlineHeading(foldedText: string): number {
  const headingText = (INLINE_HEADING.exec(foldedText) ?? HEADING_BEFORE_COLOR.exec(foldedText))?.[0];
  if (
    headingText === undefined ||
    isFrontMatterHeading(headingText) ||
    namesSpecialStitch(headingText) ||
    !isHeadingText(headingText.trimEnd())
  ) {
    return 0;
  }
  const remainingText = foldedText.slice(headingText.length);
  const isPieceStart = headingText.includes('make') ? /[a-z]/.test(remainingText) : startsPiece(remainingText);
  return isPieceStart ? headingText.length : 0;
}

/** Matches headings such as "Materials" and "Pattern notes", under which no row is expected. */
export function isFrontMatterHeading(foldedText: string): boolean {
  return FRONT_MATTER_HEADING.test(foldedText.replace(BRACKETED_TEXT, ''));
}
