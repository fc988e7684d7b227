/** Bounds the backtracking of the expressions below. */
const MAX_SENTENCE_LENGTH = 300;
const SENTENCE_END = /[.;!](?:\s|$)/;
/** A note, or the introduction to rows that are written out. */
const REMARK = /^\W*(?:note|tip)\b|\bas follows:?$/i;
/** The verb that opens a clause, and the rest of its sentence. */
const WORK_CLAUSE =
  /(?:^|[,:)] |\b(?:then|and|now|just|simply) )\W*(?:work|cont|continue|keep(?= \w+ing)|proceed|carry on|crochet|rep|repeat|make(?! a ch))\b(?! (?:stuff|sew|wrap|wind|chain))(.*)/i;

/** What follows the verb in an instruction to work several rows. */
const ROW_PHRASES = {
  withoutShaping:
    /^(?: working| crocheting)? (?:even|straight(?! (?:across|along|into|through))|without (?:further )?(?:shaping|inc|dec)\w*)\b/i,
  inPattern: /^(?: working| to work)? (?:in (?:[\w-]+ ){0,3}(?:patt?(?:ern)?|manner|way)|as (?:est\w*|set))\b/i,
  shaping: /^ (?:to )?(?:inc|dec)(?:rease|reasing)?\b.*\b(?:until|every)\b/i,
  untilSize:
    /\b(?:until|till)\b.*(?:\b(?:measures?|meas|length|long|tall|wide|rows|rounds|rnds)\b|\d ?(?:cm|inch|ins?\b|["”]))/i,
  rowCount:
    /(?:^|\bfor|\bover)(?: a further| another| a total of)? \d+ (?:[([][\d, -]+[)\]] )?(?:more )?(?:row|round|rnd)\(?s\b/i,
  otherPiece:
    /^(?: \w+){0,2}? (?:(?:the )?same as|as (?:given )?for|as (?:the )?(?:back|front|first|left|right)|to correspond)\b/i,
  passage: /^ from \*+ to \*+ as\b/i,
  otherRows: /^ (?:the )?(?:(?:last|these) \w+ (?:rows|rounds|rnds)|(?:rows|rounds|rnds) \d)/i,
};

/** Instructions to work several rows that have no such verb. */
const VERBLESS_ROWS = {
  shaping: /^\W*(?:inc|dec)(?:rease)? .*\b(?:every|following|next \d).*\b(?:row|round|rnd)/i,
  untilSize: /^\W*(?:sc|hdc|dc|htr|tr) .*\buntil\b.*\bmeas/i,
  rowCount: /^\W*patt? \d.* rows\b/i,
  otherPiece: /^\W*(?:same as|as (?:given )?for) /i,
};

function matchesAny(expressions: Record<string, RegExp>, text: string): boolean {
  return Object.values(expressions).some((expression) => expression.test(text));
}

/** True for the text of a step that instructs the user to work several rows. */
export function describesRows(text: string): boolean {
  return text
    .split(SENTENCE_END)
    .map((sentence) => sentence.slice(0, MAX_SENTENCE_LENGTH))
    .filter((sentence) => !REMARK.test(sentence))
    .some(
      (sentence) =>
        matchesAny(ROW_PHRASES, WORK_CLAUSE.exec(sentence)?.[1] ?? '') || matchesAny(VERBLESS_ROWS, sentence),
    );
}
