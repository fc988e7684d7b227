import { CM_PER_INCH } from '@crochet/pattern';

import { formatTapeReading, type Units } from './formatMeasurements';

const NUMBER = /\d{1,4}(?:[.,]\d{1,2})?/g;
/** One number, a range such as "10-12" or a pair such as "10 x 12". It is not the end of a fraction. */
const NUMBERS = String.raw`(?<![\w/.,–-])${NUMBER.source}(?: ?(?:[-–x×]|to|by) ?${NUMBER.source}){0,2}`;
/** A quotation mark means inches unless it closes a quotation, as in `"ch 3"`. */
const INCH_MARK = String.raw`(?<!(?:^|[\s(])["“][^"”]{0,200})["”]`;
const UNIT_NAMES: Record<Units, string> = {
  cm: String.raw`cm\b`,
  in: String.raw`(?:inch(?:es)?\b|ins\b|″|(?=["”])${INCH_MARK})`,
};

function createLengthPatterns(units: Units, otherUnits: Units): { statedLength: RegExp; otherLength: RegExp } {
  return {
    statedLength: new RegExp(String.raw`[\d¼-¾] ?(?:${UNIT_NAMES[units]}|${units}\.?[)\]/])`),
    otherLength: new RegExp(`(${NUMBERS}) ?${UNIT_NAMES[otherUnits]}`, 'g'),
  };
}

const LENGTH_PATTERNS = { cm: createLengthPatterns('cm', 'in'), in: createLengthPatterns('in', 'cm') };

/** Appends the length in `units` to each length that `text` gives only in the other unit. */
export function annotateLengths(text: string, units: Units): string {
  const { statedLength, otherLength } = LENGTH_PATTERNS[units];
  if (statedLength.test(text)) {
    return text;
  }
  const convertNumber = (digits: string): string =>
    formatTapeReading(Number(digits.replace(',', '.')) * (units === 'cm' ? CM_PER_INCH : 1), units);
  return text.replace(
    otherLength,
    (match, numbers: string) => `${match} (${numbers.replace(NUMBER, convertNumber)} ${units})`,
  );
}
