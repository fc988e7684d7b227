/** Words of the grammar that are often mistyped. Stitch codes are absent, since one letter turns them into each other. */
const CORRECTABLE_WORDS =
  `across around chain crochet decrease double each first increase next previous remaining repeat
  second single stitch stitches together`.split(/\s+/);
const MIN_LENGTH = 4;
/** One letter turns a shorter word into another English word, so only two swapped letters are corrected in it. */
const MIN_EDITABLE_LENGTH = 6;

function isMistyped(word: string, intended: string): boolean {
  if (word[0] !== intended[0] || word.startsWith(intended)) {
    return false;
  }
  let index = 1;
  while (word[index] === intended[index]) {
    index += 1;
  }
  const hasSameEnding = (wordOffset: number, intendedOffset: number): boolean =>
    word.slice(index + wordOffset) === intended.slice(index + intendedOffset);
  const isSwap = word[index] === intended[index + 1] && word[index + 1] === intended[index] && hasSameEnding(2, 2);
  const isEdit = hasSameEnding(1, 1) || hasSameEnding(1, 0) || hasSameEnding(0, 1);
  return isSwap || (isEdit && intended.length >= MIN_EDITABLE_LENGTH);
}

/** Returns the word of the grammar from which `word` differs by one typing error, or else `word`. */
export function correctSpelling(word: string): string {
  return word.length < MIN_LENGTH ? word : (CORRECTABLE_WORDS.find((intended) => isMistyped(word, intended)) ?? word);
}
