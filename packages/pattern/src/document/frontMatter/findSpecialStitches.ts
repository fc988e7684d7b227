import type { SpecialStitch } from '../../schema/pattern';
import { foldText } from '../foldText';
import { namesSpecialStitch, namesStitch } from '../vocabulary';

const DEFINED_TERM = /^(?:\* )?([a-z\d][a-z\d' /-]{0,40}?) *(?:[([]([^()[\]]{1,40})[)\]])? *(?:[:=]| - |(?<=\))-) */;
const METHOD_WORDING = /\b(?:yo|yoh|yrh|yarn (?:over|round)|insert|pull|draw)\b/;
const PLACEMENT_WORDING = /\d|\b(?:same|indicated|next|skipped)\b/;
const NON_STITCH_TERM =
  /\b(?:notes?|tips?|gauge|tension|sizes?|hooks?|yarn|materials|optional|rows?|rounds?|rnds?|step|multiple|pattern|example|way|adaptation|finishing|foundation|edging|border|important)\b/;
const MAX_TERM_LENGTH = 40;
const BASIC_STITCH =
  /^(?:ch|chain|sl ?st|ss|slip stitch|sc|hdc|dc|htr|tr|(?:single|half double|double|treble) crochet)$/;
const SPECIAL_STITCHES_PREFIX = /^special (?:stitch(?:es)?|abbreviations?) *(?::|$) */;

function parseDefinition(paragraph: string): SpecialStitch | null {
  const text = paragraph.slice(SPECIAL_STITCHES_PREFIX.exec(foldText(paragraph))?.[0].length);
  const foldedText = foldText(text);
  const [prefix, foldedTerm, foldedAlias] = DEFINED_TERM.exec(foldedText) ?? [];
  if (
    prefix === undefined ||
    foldedTerm === undefined ||
    NON_STITCH_TERM.test(foldedTerm) ||
    BASIC_STITCH.test(foldedTerm)
  ) {
    return null;
  }
  // "sc = single crochet" expands an abbreviation; a definition says how the stitch is worked.
  const foldedDefinition = foldedText.slice(prefix.length);
  const isComposite = namesStitch(foldedDefinition) && PLACEMENT_WORDING.test(foldedDefinition);
  if (!isComposite && !METHOD_WORDING.test(foldedDefinition)) {
    return null;
  }
  const sliceOriginal = (foldedPart: string, start: number): string => text.slice(start, start + foldedPart.length);
  const term = sliceOriginal(foldedTerm, prefix.indexOf(foldedTerm));
  const definition = text.slice(prefix.length);
  if (foldedAlias === undefined) {
    return { name: term, definition };
  }
  const alias = sliceOriginal(foldedAlias, prefix.lastIndexOf(foldedAlias));
  return alias.length < term.length
    ? { name: term, abbreviation: alias, definition }
    : { name: alias, abbreviation: term, definition };
}

/** Whether `paragraph` is a definition or the heading above the definitions. */
export function isSpecialStitchText(paragraph: string): boolean {
  return parseDefinition(paragraph) !== null || foldText(paragraph).replace(SPECIAL_STITCHES_PREFIX, '') === '';
}

/** Finds definitions such as "V-stitch (V-st): (dc, ch 1, dc) in the same st", on one line or under the term. */
export function findSpecialStitches(paragraphs: string[]): SpecialStitch[] {
  return paragraphs.flatMap((paragraph, index) => {
    const isTermOnly =
      paragraph.length <= MAX_TERM_LENGTH && !/[.=]|: ./.test(paragraph) && namesSpecialStitch(foldText(paragraph));
    const nextParagraph = paragraphs[index + 1] ?? '';
    const isDefinedBelow = isTermOnly && parseDefinition(nextParagraph) === null;
    return parseDefinition(isDefinedBelow ? `${paragraph.replace(/:$/, '')}: ${nextParagraph}` : paragraph) ?? [];
  });
}
