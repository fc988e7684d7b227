import type { ConstructionType } from '../schema/section';
import { foldText } from './foldText';
import type { DocumentSection } from './patternDocument';

const TURN = /\bturn\b/;
const FLAT_WORDING = /\b(?:across|from (?:the )?hook)\b/;
const ROUND_WORDING = /\b(?:ring|mr|magic (?:circle|loop))\b|\baround(?! (?:the |next |each )?(?:post|next))/;
const CLOSING_JOIN = /\bjoin\b|\b(?:sl ?st|ss|slip st(?:itch)?) (?:in|to|into) (?:the )?(?:top|first|1st|beg|3rd)/;

/** Infers from the labels and the wording how a section is worked. */
export function detectConstructionType({ blocks }: DocumentSection): ConstructionType {
  const rows = blocks.filter((block) => block.kind === 'row');
  const rowTexts = rows.filter((row) => row.reference === null).map((row) => foldText(row.text));
  const isCommon = (wording: RegExp): boolean =>
    rowTexts.filter((text) => wording.test(text)).length * 2 >= rowTexts.length;
  const countUnit = (unit: string): number => rows.filter((row) => row.unit === unit).length;

  const sectionText = rowTexts.join('\n');
  const isFlatByDefault = countUnit('row') > 0 || FLAT_WORDING.test(sectionText) || TURN.test(sectionText);
  const isFlat = isCommon(TURN) || (isFlatByDefault && !ROUND_WORDING.test(sectionText));
  if (isFlat && countUnit('round') <= countUnit('row')) {
    return 'flatRows';
  }
  return isCommon(CLOSING_JOIN) ? 'rounds' : 'spiral';
}
