import { type AssemblyPiece, formatCount } from '@crochet/pattern';

const IRREGULAR_PLURALS: readonly (readonly [ending: RegExp, plural: string])[] = [
  [/foot$/, 'feet'],
  [/tooth$/, 'teeth'],
  [/antenna$/, 'antennae'],
  [/(lea|hoo|hal)f$/, '$1ves'],
  [/([^aeiou])y$/, '$1ies'],
  [/(ss|us|x|ch|sh)$/, '$1es'],
  [/s$/, 's'],
];
const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const LEADING_VOWEL_SOUND = /^(?:[aeiou]|8|11\b|18\b)/;

export function pluralize(noun: string): string {
  const irregular = IRREGULAR_PLURALS.find(([ending]) => ending.test(noun));
  return irregular ? noun.replace(...irregular) : `${noun}s`;
}

export function getPieceNoun({ name, plural }: AssemblyPiece, count = 1): string {
  return (count > 1 ? (plural ?? pluralize(name.toLowerCase())) : name).toLowerCase();
}

export function spellNumber(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

/** Returns "a pompom" or "two pompoms". */
export function formatQuantity(count: number, noun: string): string {
  if (count > 1) return `${spellNumber(count)} ${pluralize(noun)}`;
  return `${LEADING_VOWEL_SOUND.test(noun) ? 'an' : 'a'} ${noun}`;
}

export function formatStitches(count: number): string {
  return formatCount(Math.max(1, Math.round(count)), 'stitch');
}

export function joinPhrases(phrases: readonly string[]): string {
  const separator = phrases.some((phrase) => phrase.includes(',')) ? '; ' : ', ';
  const conjunction = separator === '; ' ? '; and ' : ' and ';
  return [phrases.slice(0, -1).join(separator), ...phrases.slice(-1)].filter(Boolean).join(conjunction);
}

/** Joins the parts that are present with spaces. */
export function joinWords(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Joins the parts that are present with commas. */
export function joinClauses(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
