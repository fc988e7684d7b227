import type { PatternContent } from '@crochet/pattern';

const NUMBER = String.raw`\d+(?:\.\d+| \d\/\d| ?[¼½¾])?(?:st|nd|rd|th)?`;
/** A dash stands for a size to which the instruction does not apply. */
const VALUE = String.raw`(?:${NUMBER}(?: times\b| ?cm\b|["”″])?|once|twice|[-–—])`;
const SEPARATOR = '[,;:/–-]';
const BRACKETED_VALUES = String.raw` ?[([] ?${VALUE}(?: ?${SEPARATOR} ?${VALUE})* ?[)\]]`;
/** "40 (44, 48)" or "40 (44, 48) (52, 56)". */
const SIZE_LIST = new RegExp(String.raw`(?<![\w.])(${VALUE}${BRACKETED_VALUES})(${BRACKETED_VALUES})?`, 'gi');
const LISTED_VALUE = new RegExp(String.raw`(?:^|[([]|${SEPARATOR}) ?(${VALUE})`, 'gi');
const DASH = /^[-–—]$/;

function listValues(sizeList: string): string[] {
  return [...sizeList.matchAll(LISTED_VALUE)].map(([, value = '']) => value.replace(DASH, '0'));
}

/** Replaces each list of one value a size, such as "61 (67, 73)", with the value of the selected size. */
export function selectSize(text: string, sizes: PatternContent['sizes']): string {
  if (!sizes) {
    return text;
  }
  const findValue = (sizeList: string): string | undefined => {
    const values = listValues(sizeList);
    return values.length === sizes.names.length ? values[sizes.selectedIndex] : undefined;
  };
  // The second bracket either continues the list or is the row's total.
  return text.replace(
    SIZE_LIST,
    (match, firstPart: string) => findValue(match) ?? match.replace(firstPart, findValue(firstPart) ?? firstPart),
  );
}
