import type { YarnColor } from '../../schema/pattern';

const COLOR_HEX_BY_NAME: ReadonlyMap<string, string> = new Map(
  Object.entries({
    aqua: '#7fd3d6',
    beige: '#d9c7a7',
    black: '#26242a',
    blue: '#4a78b5',
    brown: '#7a5236',
    burgundy: '#76233a',
    caramel: '#b9814a',
    charcoal: '#45464c',
    cherry: '#b52a3a',
    chocolate: '#5a3a28',
    coral: '#ee7f6b',
    cream: '#f3ead3',
    ecru: '#e6dcc3',
    fuchsia: '#c9418c',
    gold: '#d4a535',
    gray: '#97989d',
    green: '#57925a',
    grey: '#97989d',
    honey: '#d5a254',
    ivory: '#f7f2e2',
    khaki: '#a69b6a',
    lavender: '#b6a4d8',
    lilac: '#c5a8d4',
    lime: '#a5cb4a',
    magenta: '#c9418c',
    maroon: '#6e2430',
    mint: '#a9dcc3',
    mustard: '#cf9f2b',
    navy: '#24355e',
    olive: '#76793a',
    orange: '#e8853a',
    peach: '#f5bf9e',
    pink: '#eea3b8',
    plum: '#6d3a62',
    purple: '#7a4f9e',
    red: '#c43a3a',
    rose: '#d98a9a',
    rust: '#b0532e',
    sage: '#9caf8b',
    sand: '#d8c49a',
    silver: '#c0c2c6',
    tan: '#c49d6f',
    taupe: '#94836f',
    teal: '#2c8585',
    turquoise: '#47bcc0',
    violet: '#8a63b8',
    white: '#faf9f6',
    yellow: '#f2cf4a',
  }),
);
/** For shade names that contain no color word, such as "Aran Fleck". */
const UNKNOWN_COLOR_HEX = '#b8b0a4';

/** "Colour A: cream", "MC - Navy", "B is rust". */
const KEY_BEFORE_NAME =
  /(?:^|[,;:.] +|\b(?:colou?r|yarn|contrast) +)(?<key>[a-h]|mc|cc\d?)(?: *[:=] *| +(?:[-–—]|is) +)(?<name>[a-z]+(?: [a-z]+){0,2})(?= *(?:[,;.(]|$))/gi;
/** "Cream (A)", "navy (colour B)". */
const NAME_BEFORE_KEY = /\b(?<name>[a-z]+) +\((?:colou?r +)?(?<key>[a-h]|mc|cc\d?)\)/gi;
const NON_COLOR_WORD = /\b(?:colou?r|magic|crochet|hook|mm|(?:in|de)crease|dec|stitch|circle|treble)\b/i;

function getColorHex(name: string): string {
  const words = name.toLowerCase().split(' ');
  return words.map((word) => COLOR_HEX_BY_NAME.get(word)).find(Boolean) ?? UNKNOWN_COLOR_HEX;
}

/** Finds the colors that the notes assign to keys. `hex` approximates the color's name. */
export function findColors(notes: string[]): YarnColor[] {
  const colors = new Map<string, YarnColor>();
  for (const note of notes) {
    for (const { groups } of [...note.matchAll(KEY_BEFORE_NAME), ...note.matchAll(NAME_BEFORE_KEY)]) {
      const key = groups?.key?.toUpperCase();
      const name = groups?.name;
      if (key !== undefined && name !== undefined && !colors.has(key) && !NON_COLOR_WORD.test(name)) {
        colors.set(key, { key, name, hex: getColorHex(name) });
      }
    }
  }
  return [...colors.values()];
}
