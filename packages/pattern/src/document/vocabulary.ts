// These tests classify folded lines before any row is parsed, so they also accept rows that the row parser rejects.

const STITCH_CODE =
  /(?:^|[^a-z])(?:(?:[fb][pl]|f|e|ex|rev)?(?:sc|hdc|dc|htr|dtr|trc?|tc)s?(?:[fb][pl]o?|inc|dec)?|chs?|sl ?sts?|ss|inc|(?:inv)?dec|mr)(?![a-z])/;
const STITCH_NAME =
  /\b(?:chains?|(?:single|double) crochets?|trebles?|doubles|slip st(?:itch)?|(?:in|de)creases?|magic (?:ring|circle|loop)|unchanged)\b/;
const SPECIAL_STITCH_NAME = /\b(?:bobble|cl|cluster|fan|picot|popcorn|puff|shell|st|stitch)(?: *\([^()]*\))?\W*$/;
const LETTER_SHORTHAND = /(?:^|[(,.+] ?)\d*[xva] ?(?:[(),.+]|$)/;
const MID_SENTENCE_OPENING =
  /^(?:(?:across|and|around|from|into|next(?! r)|of|off|sts?|through|times|to (?:end|first|last|the|top))\b|in (?:any|each|first|last|next|same|the|top)\b|(?:sc|hdc|dc|tr|ch|stitch|stitches)[.,;)\]]|\d+[-;,])/;
const WORD = /[a-z]{2,}/g;

const BRACKETED_TOTAL_AT_END = /(?:[([{] *=? *\d+ *(?!x\b)[a-z]*\.? *[)\]}]|= *\d+ *[a-z]*)[.;,]? *$/;
const SENTENCE_TOTAL_AT_END = /[-.] *\d+ *(?:\([\d, -]+\) *)?(?:sts|stitches|sc|hdc|dc|htr|tr)(?: rem)?\.? *$/;

const FOUNDATION_CHAIN =
  /\b(?:ch|chain|chaining)(?: of|:| \(ch\))? *\d+|\d ?(?:ch|chs|chains?)\b|\b(?:magic|adjustable) (?:ring|circle|loop)\b/;
const WORKED_STITCH = /(?:^|[^a-z])(?:[fb]p)?(?:sc|hdc|dc|htr|dtr|tr|inc|dec)(?:[fb][pl])?(?![a-z])/;
const ROW_WORDING =
  /\b(?:skip|miss|rep|repeat|counts?|counted|top of (?:beg|ch)|(?:ch|chain) ?[1-4]\W+(?:and )?turn)\b/;
const RING_START = /\b(?:in|into) (?:a |the )?(?:magic )?(?:ring|circle|mr|mc)\b|\bmagic (?:ring|circle)\b/;
/** The "ch 2, 6 sc in" of a ring that is made of one chain. */
const CHAIN_RING_START = /\b(?:(?:ch|chain) ?2|2 ?(?:ch|chains?))\b\D{1,20}\d+ ?[a-z]{2,3} in/;

const INSTRUCTION_WORDS: ReadonlySet<string> = new Set(
  `across after again all along and any are around as at back before beg beginning below between blo bobble both bpdc
  break by center centre ch chain chains change chs circle cl cluster clusters corner corners count counts crochet
  crochets dc dcs dec decrease decreases do does double doubles draw dtr each edge end ending evenly every fi final
  first flo following for fpdc from front group half hdc hook htr in inc increase increases into inv invdec join
  joining last leave leaving loop loops made magic make marked marker mc miss more mr nd next not of on once one
  only opposite other over pat picot popcorn post previous puff rd rem remaining rep repeat ring rnd rnds round
  rounds row rows rpt rst same sc scs second shell shells side single sk skip skipped sl slip slst sp space spaces
  sps ss st stitch stitches sts th the then third three through time times to tog together top total tr treble
  trebles turn turning twice two until unworked up with work working yo yoh`.split(/\s+/),
);
const MIN_INSTRUCTION_WORD_SHARE = 0.75;
/** A remark can follow an instruction, so only its opening is examined. */
const EXAMINED_WORD_COUNT = 12;

export function namesStitch(foldedText: string): boolean {
  return STITCH_CODE.test(foldedText) || STITCH_NAME.test(foldedText) || LETTER_SHORTHAND.test(foldedText);
}

/** Matches a term such as "Beg shell:" or "Puff stitch (ps)". */
export function namesSpecialStitch(foldedText: string): boolean {
  return SPECIAL_STITCH_NAME.test(foldedText);
}

/** Whether the opening of the text consists mostly of the words of row instructions. */
export function usesInstructionWords(foldedText: string): boolean {
  const words = (foldedText.match(WORD) ?? []).slice(0, EXAMINED_WORD_COUNT);
  const knownWordCount = words.filter((word) => INSTRUCTION_WORDS.has(word) || STITCH_CODE.test(word)).length;
  return knownWordCount >= words.length * MIN_INSTRUCTION_WORD_SHARE;
}

/** Whether the text opens with words that cannot begin a sentence. */
export function startsMidSentence(foldedText: string): boolean {
  return MID_SENTENCE_OPENING.test(foldedText);
}

export function isInstruction(foldedText: string): boolean {
  return namesStitch(foldedText) && usesInstructionWords(foldedText);
}

/** Matches "(18)", "[18 sts]" and "= 18". */
export function endsWithBracketedTotal(foldedText: string): boolean {
  return BRACKETED_TOTAL_AT_END.test(foldedText);
}

export function endsWithTotal(foldedText: string): boolean {
  return endsWithBracketedTotal(foldedText) || SENTENCE_TOTAL_AT_END.test(foldedText);
}

/** Chains and slip stitches do not qualify. */
export function worksStitch(foldedText: string): boolean {
  return WORKED_STITCH.test(foldedText);
}

/** Whether the text makes a foundation chain or a ring and works no stitch into it. */
export function isFoundation(foldedText: string): boolean {
  return FOUNDATION_CHAIN.test(foldedText) && !worksStitch(foldedText) && !ROW_WORDING.test(foldedText);
}

/** Whether the text makes a foundation or works the first stitches into a ring. */
export function startsPiece(foldedText: string): boolean {
  const startsRing =
    RING_START.test(foldedText) || (CHAIN_RING_START.test(foldedText) && !ROW_WORDING.test(foldedText));
  return isFoundation(foldedText) || (worksStitch(foldedText) && startsRing);
}
