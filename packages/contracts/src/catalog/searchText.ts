const ACCENT_OR_APOSTROPHE = /[\p{M}'‘’`]/gu;
const SEPARATORS = /[\s\p{P}]+/gu;
/** Without this ending, a word is a prefix of both "bunny" and "bunnies", or of "scarf" and "scarves". */
const PLURAL_ENDING = /(?<=[a-z]{3})(?:(?<=[a-z]{4})ies|(?<=[alr])ves|(?<=x|[cs]h)es|s)$/;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ł: 'l', đ: 'd', ı: 'i' };
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns the words of `text` in lower case, without accents or punctuation, separated by single spaces. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE, '')
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns a test of whether a folded text contains every word of `query` or its singular, in any order. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = foldSearchText(query)
    .split(' ')
    .map((word) => word.replace(PLURAL_ENDING, ''));
  return (searchText) => words.every((word) => searchText.includes(word));
}
