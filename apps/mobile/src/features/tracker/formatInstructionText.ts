import type { PatternContent, YarnColor } from '@crochet/pattern';

import { annotateLengths } from '../../formatting/annotateLengths';
import type { Units } from '../../formatting/formatMeasurements';
import { selectSize } from './selectSize';

/** The color code in "With A" or "Join colour MC". */
const COLOR_REFERENCE = /\b(?:[Ww]ith|[Uu]sing|[Jj]oin|[Cc]hange to)(?: colou?r| yarn)? ([A-Z]{1,2}\d?)\b(?! \()/g;

function appendColorNames(text: string, colors: readonly YarnColor[]): string {
  return text.replace(COLOR_REFERENCE, (match, colorKey: string) => {
    const name = colors.find(({ key }) => key === colorKey)?.name;
    return name ? `${match} (${name})` : match;
  });
}

/** Returns the text of a step or a row in the user's size and units, with the names of its colors. */
export function formatInstructionText(text: string, pattern: PatternContent | undefined, units: Units): string {
  return appendColorNames(annotateLengths(selectSize(text, pattern?.sizes), units), pattern?.colors ?? []);
}
