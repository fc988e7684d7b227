const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
const INVISIBLE_CHARACTER = /[\s\u00ad\u200b-\u200f\u2060]/;
/** Text from a PDF can hold a ligature's name in its place: "/f_irst". */
const LIGATURE_GLYPH_NAME = /\/f_(?=[il])/g;
const FULL_WIDTH_FIRST_CODE = 0xff01;
const FULL_WIDTH_LAST_CODE = 0xff5e;
const FULL_WIDTH_CODE_OFFSET = 0xfee0;

/** Each ASCII character with its typographic forms and its Cyrillic, Greek and Turkish look-alikes. */
const VARIANTS = {
  '-': '‐‑‒–—―−',
  "'": '‘’′´',
  '"': '“”„″',
  '*': '∗✱⁎★',
  '(': '【〔〈《',
  ')': '】〕〉》',
  ',': '、',
  '.': '。…',
  '=': '→⇒',
  ' ': '•·▪●◦',
  x: '×✕хХ',
  a: 'аАΛλ∧ʌɅ',
  c: 'сС',
  e: 'еЕ',
  i: 'ıİіІι',
  o: 'оОο',
  p: 'рР',
  s: 'ѕЅ',
  u: 'υ',
  v: 'ν',
  y: 'у',
};

const REPLACEMENTS = new Map(
  Object.entries(VARIANTS).flatMap(([ascii, variants]) => variants.split('').map((variant) => [variant, ascii])),
);

function normalizeCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if (code >= FULL_WIDTH_FIRST_CODE && code <= FULL_WIDTH_LAST_CODE) {
    return String.fromCharCode(code - FULL_WIDTH_CODE_OFFSET);
  }
  return REPLACEMENTS.get(character) ?? (INVISIBLE_CHARACTER.test(character) ? ' ' : character);
}

/** Returns `text` in lower case with ASCII punctuation. The length is preserved, so offsets apply to both texts. */
export function normalizeCharacters(text: string): string {
  const normalized = text.replace(NON_ASCII_CHARACTER, normalizeCharacter).toLowerCase();
  return normalized.includes('/f_') ? normalized.replace(LIGATURE_GLYPH_NAME, '  f') : normalized;
}
