import { foldText } from '../document/foldText';
import type { TermsStyle } from '../schema/pattern';

type Evidence = Record<TermsStyle, RegExp>;

/** From the strongest to the weakest. A code counts only in an instruction, since glossaries often list both styles. */
const CONCLUSIVE_EVIDENCE: readonly Evidence[] = [
  {
    US: /\d ?(?:sc|hdc|single crochets?)\b|\b(?:sc|hdc|single crochet) ?(?:\d|,|x ?\d|(?:in|into|around|across)\b(?! (?:the )?us\b))/,
    UK: /\d ?(?:htr|half trebles?)\b|\b(?:htr|half treble) ?(?:\d|,|x ?\d|(?:in|into|around|across)\b(?! (?:the )?uk\b))/,
  },
  {
    US: /\b(?:us|u\.s\.|usa|american)\)? (?:crochet |stitch |standard )?(?:terms|terminology|abbreviations|notation)/,
    UK: /\b(?:uk|u\.k\.|british)\)? (?:crochet |stitch |standard )?(?:terms|terminology|abbreviations|notation)/,
  },
  {
    US: /(?:ch ?3|3 ?ch)\W+(?:counts? )?as (?:a |one |the |first |1st |1 ?)*dc\b/,
    UK: /(?:ch ?3|3 ?ch)\W+(?:counts? )?as (?:a |one |the |first |1st |1 ?)*tr/,
  },
  {
    US: /dc (?:in|into) (?:the )?(?:3rd|4th|third|fourth) ch(?:ain)? from/,
    UK: /(?:dc (?:in|into) (?:the )?(?:2nd|second)|tr (?:in|into) (?:the )?(?:4th|fourth)) ch(?:ain)? from/,
  },
  { US: /(?:\b|\d)(?:sc|hdc)(?![a-z])/, UK: /(?:\b|\d)htr(?![a-z])/ },
  // The turning chain at the start of a row.
  {
    US: /[:-] *(?:ch ?3|3 ?ch)[,.] *\d? ?dc\b/,
    UK: /[:-] *(?:(?:ch ?1|1 ?ch)[,.] *\d? ?dc|(?:ch ?3|3 ?ch)[,.] *\d? ?tr)\b/,
  },
];

const STYLE_DEPENDENT_TERM = /(?:\b|\d)(?:[fb]p)?(?:dc|tr|dtr|doubles?|trebles?)(?![a-z])/;
const BRITISH_WORDING = /\b(?:miss|tension|yrh|yoh)\b|\dch\b|\bdoubles? (?:in|into)\b/;
const TALL_TURNING_CHAIN = /\bch(?:ain)? ?[2-4]\b|\b[2-4] ch/;
/** A ring of so few dc without a chain before them is made of the short UK dc. */
const SPIRAL_RING =
  /(?:[:)-]|\bwork) *(?:[4-8] ?dc|dc ?[4-8]) in(?:to)? (?:a |the )?(?:magic|mr|mc|ring)\b|\bmagic (?:ring|circle)(?: with| of|,) [4-8] ?dc\b/;
const SPIRAL_WORDING = /\b(?:rnd|round)s? ?\d/;

function detectInFoldedText(foldedText: string): TermsStyle | 'ambiguous' {
  for (const evidence of CONCLUSIVE_EVIDENCE) {
    const isUs = evidence.US.test(foldedText);
    if (isUs !== evidence.UK.test(foldedText)) {
      return isUs ? 'US' : 'UK';
    }
  }
  return STYLE_DEPENDENT_TERM.test(foldedText) ? 'ambiguous' : 'US';
}

/** Returns "ambiguous" when the text uses only terms that both styles have, such as dc and tr. */
export function detectTermsStyle(text: string): TermsStyle | 'ambiguous' {
  return detectInFoldedText(foldText(text));
}

/** Like `detectTermsStyle`, but picks the more likely style for ambiguous text. Counts are the same in both. */
export function guessTermsStyle(text: string): TermsStyle {
  const foldedText = foldText(text);
  const termsStyle = detectInFoldedText(foldedText);
  if (termsStyle !== 'ambiguous') {
    return termsStyle;
  }
  // Rounds of dc without a beginning chain are a spiral, which is worked in the short UK dc.
  const isSpiral = SPIRAL_WORDING.test(foldedText) && !TALL_TURNING_CHAIN.test(foldedText);
  return isSpiral || SPIRAL_RING.test(foldedText) || BRITISH_WORDING.test(foldedText) ? 'UK' : 'US';
}
