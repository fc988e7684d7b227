import type { Detail, MaterialItem, PatternContent } from '@crochet/pattern';

import { joinClauses, pluralize } from '../instructions/wording';
import { getSum } from '../math/numbers';
import { estimateStuffingGrams } from '../measurement/estimateStuffingGrams';
import { listDetailUses } from '../measurement/listDetailUses';
import { measureYarn } from '../measurement/measureYarn';
import { getYarnWeight } from '../tables/yarnWeights';
import type { PatternSource } from './patternSource';

/** Covers the spread between published patterns of one gauge, and a gauge swatch. */
const YARN_MARGIN = 1.25;
/** A fiber that ends with one of these needs no "yarn" after it. */
const YARN_NOUN = /\b(?:cord|raffia|string|thread|twine|yarn)$/i;
const MARKER_WORD = /\bmark(?:ers?)?\b/i;
const COUNTED_NOTION_NOUNS = { safetyEyes: 'Safety eye', button: 'Button' };

function roundUpAmount(amount: number): number {
  const step = amount < 100 ? 5 : 10;
  return Math.ceil(amount / step) * step;
}

function listYarns(content: PatternContent, { weight, fiber }: PatternSource['yarn']): MaterialItem[] {
  const lengths = measureYarn(content);
  return content.colors.flatMap(({ key, name }, index) => {
    const meters = getSum(
      lengths
        .filter(({ colorKey }) => colorKey === key || (colorKey === null && index === 0))
        .map((length) => length.meters),
    );
    const label = content.colors.length > 1 ? ` (${key})` : '';
    const yarnName = `${getYarnWeight(weight).commonName} ${YARN_NOUN.test(fiber) ? fiber : `${fiber} yarn`} in ${name.toLowerCase()}${label}`;
    return meters > 0 ? { name: yarnName, qty: roundUpAmount(meters * YARN_MARGIN), unit: 'm', colorKey: key } : [];
  });
}

function listStuffing(content: PatternContent): MaterialItem[] {
  const grams = estimateStuffingGrams(content);
  return grams > 0 ? [{ name: 'Polyester stuffing', qty: roundUpAmount(grams), unit: 'g' }] : [];
}

function getSupplyName(detail: Detail): string | undefined {
  if (detail.kind === 'blush') return 'Pink blusher';
  if (detail.kind === 'button') return 'Sewing needle and thread';
  if (detail.kind === 'tassel' || (detail.kind === 'cord' && detail.tip === 'tassel'))
    return 'Card for winding tassels';
  if (detail.kind === 'pompom') return `${detail.sizeCm} cm pompom maker`;
  return detail.kind === 'embroidery' && !detail.color ? 'Dark brown embroidery thread' : undefined;
}

function listCountedNotions(content: PatternContent): MaterialItem[] {
  const notions = new Map<string, MaterialItem>();
  for (const { detail, count } of listDetailUses(content)) {
    if (detail.kind !== 'safetyEyes' && detail.kind !== 'button') continue;
    const color = content.colors.find(({ key }) => detail.kind === 'button' && key === detail.color);
    const specification = joinClauses(`${detail.sizeMm} mm`, color && `in ${color.name.toLowerCase()}`);
    const key = `${detail.kind} ${specification}`;
    const qty = (notions.get(key)?.qty ?? 0) + count;
    const noun = COUNTED_NOTION_NOUNS[detail.kind];
    notions.set(key, { name: `${qty > 1 ? pluralize(noun) : noun}, ${specification}`, qty, unit: '' });
  }
  return [...notions.values()];
}

/** A spiral needs one marker. Text that marks stitches in rows or joined rounds can need several. */
function listMarkerNames({ notes, sections }: PatternContent): string[] {
  if (sections.some(({ constructionType }) => constructionType === 'spiral')) return ['Stitch marker'];
  const texts = [...notes, ...sections.flatMap(({ steps }) => steps.map(({ text }) => text))];
  return texts.some((text) => MARKER_WORD.test(text)) ? ['Stitch markers'] : [];
}

function listNotions(content: PatternContent, statedNotions: readonly string[]): MaterialItem[] {
  const statesMarker = statedNotions.some((name) => MARKER_WORD.test(name));
  const names = new Set([
    ...listDetailUses(content).flatMap(({ detail }) => getSupplyName(detail) ?? []),
    ...statedNotions,
    ...(statesMarker ? [] : listMarkerNames(content)),
    'Yarn needle',
  ]);
  return [...listCountedNotions(content), ...[...names].map((name) => ({ name, qty: 1, unit: '' }))];
}

/** Computes the list of materials from the rows and the assembly data. */
export function listMaterials(
  content: PatternContent,
  { yarn, notions }: Pick<PatternSource, 'yarn' | 'notions'>,
): MaterialItem[] {
  return [...listYarns(content, yarn), ...listStuffing(content), ...listNotions(content, notions)];
}
