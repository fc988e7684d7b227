import { foldText } from '../foldText';

const SIZE_LIST_PREFIX =
  /^(?:sizes?|to fit)\b *[:-]? *|^(?:directions|instructions) are (?:given |written )?for (?:sizes? )?/;
const OTHER_SIZES_CLAUSE = /[.;,] *changes for (?:sizes? )?| are (?:given )?in (?:parenthes[ie]s|brackets).*/gi;
const SIZE_SEPARATOR = /[,;()[\]（），]|\b(?:and|or)\b/i;
const MEASUREMENT = /\d *(?:cm|mm|"|in\b|inch)|\b(?:approx|about|wide|tall|long|hook)/;
/** "Sizes M, L and XL only:" is not the list of the pattern's sizes. */
const PASSAGE_TITLE = /\bonly\b/i;
const MAX_SIZE_NAME_LENGTH = 24;

function parseSizeList(text: string): string[] {
  const names = text
    .replace(OTHER_SIZES_CLAUSE, ',')
    .split(SIZE_SEPARATOR)
    .map((name) => name.trim().replace(/\.$/, ''))
    .filter((name) => name !== '');
  const isList = names.length >= 2 && names.every((name) => name.length <= MAX_SIZE_NAME_LENGTH);
  return isList && !MEASUREMENT.test(foldText(text)) ? names : [];
}

/** Finds a list such as "Sizes: S (M, L)", on one line or under a heading. */
export function findSizeNames(paragraphs: string[]): string[] {
  for (const [index, paragraph] of paragraphs.entries()) {
    const prefix = SIZE_LIST_PREFIX.exec(foldText(paragraph))?.[0];
    if (prefix !== undefined && !PASSAGE_TITLE.test(paragraph)) {
      const isHeading = prefix.length === paragraph.length;
      const names = parseSizeList(isHeading ? (paragraphs[index + 1] ?? '') : paragraph.slice(prefix.length));
      if (names.length > 0) {
        return names;
      }
    }
  }
  return [];
}
