import type { MaterialItem } from '../../schema/pattern';
import { foldText } from '../foldText';
import { isPageFooter } from '../lineContinuation';
import { METERS_PER_YARD } from '../units';
import { findColors } from './findColors';

const MATERIALS_HEADING =
  /^(?:(?:materials?|supplies|tools|notions)(?: (?:and|&) [a-z]+| needed| required| used| list)?|(?:what )?you(?: will|'ll)? need) *(?::|$) */;
const OTHER_HEADING =
  /^(?:[a-z]+ )?(?:abbreviations?|notes?|gauge|tension|measurements?|dimensions|sizes?:?$|finished size|stitches|terms|terminology|key|level|difficulty|instructions|pattern)\b/;
const LEADING_COUNT = /^([1-9]\d?) +(?!mm|cm|g\b|oz|ply|yd|yards|m\b|met|inch|x\b|to\b|or\b)(?=[a-z])/i;
const TRAILING_LENGTH = /[,:] +([1-9]\d{0,4}) ?(m|met(?:er|re)s|yds?|yards)\.?$/i;
const LIST_SEPARATOR = /[,;] +(?![^()]*\)|\d+ ?(?:m|yds?)\b)/;
const MAX_ITEM_LENGTH = 160;

function parseMaterial(text: string): MaterialItem {
  const length = TRAILING_LENGTH.exec(text);
  if (length !== null) {
    const metersPerUnit = length[2]?.toLowerCase().startsWith('y') ? METERS_PER_YARD : 1;
    return { name: text.slice(0, length.index), qty: Math.round(Number(length[1]) * metersPerUnit), unit: 'm' };
  }
  const match = LEADING_COUNT.exec(text);
  return { name: text.slice(match?.[0].length).replace(/[.;,]$/, ''), qty: Number(match?.[1] ?? 1), unit: '' };
}

function addColorKey(material: MaterialItem): MaterialItem {
  const [color, ...otherColors] = findColors([material.name]);
  return color && otherColors.length === 0 ? { ...material, colorKey: color.key } : material;
}

/** Moves the list under a "Materials" heading out of `notes`. */
export function extractMaterials(notes: string[]): { materials: MaterialItem[]; remainingNotes: string[] } {
  const items: string[] = [];
  const remainingNotes: string[] = [];
  let isInList = false;
  for (const note of notes) {
    const foldedNote = foldText(note);
    const heading = MATERIALS_HEADING.exec(foldedNote)?.[0];
    if (heading !== undefined) {
      const inlineList = note.slice(heading.length);
      isInList ||= inlineList === '';
      items.push(...inlineList.split(LIST_SEPARATOR).filter(Boolean));
    } else {
      isInList &&=
        note.length <= MAX_ITEM_LENGTH && !OTHER_HEADING.test(foldedNote) && !isPageFooter({ foldedText: foldedNote });
      (isInList ? items : remainingNotes).push(note);
    }
  }
  return { materials: items.map(parseMaterial).map(addColorKey), remainingNotes };
}
