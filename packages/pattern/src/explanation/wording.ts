const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];
const SIBILANT_ENDING = /(?:ch|sh|s|x)$/;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function pluralize(noun: string, count: number): string {
  if (count === 1) {
    return noun;
  }
  return SIBILANT_ENDING.test(noun) ? `${noun}es` : `${noun}s`;
}

/** Returns "1 stitch" or "6 stitches". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralize(noun, count)}`;
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES.at(value % 10) ?? 'th')}`;
}

/** Returns "once", "twice" or "6 times". */
export function formatTimes(count: number): string {
  if (count === 1) {
    return 'once';
  }
  return count === 2 ? 'twice' : `${count} times`;
}

export function formatSentence(phrase: string): string {
  return `${capitalize(phrase)}.`;
}
