import type { Detail, MaterialItem, PatternContent } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import { countInstances, countPositionsOn } from '../assembly/countCopies';
import { sampleForm } from '../assembly/sampleForm';
import { getSum } from '../chart/numbers';
import { measureYarn } from '../measurement/measureYarn';
import { getStitchSize } from '../measurement/stitchSize';
import { getBox } from '../surfaces/vector';
import { getYarnWeight } from '../tables/yarnWeights';
import type { PatternSource } from './patternSource';

/** Covers the error of the estimate and a gauge swatch. */
const YARN_MARGIN = 1.15;
const STUFFING_GRAMS_PER_CUBIC_CM = 0.05;
/** The fraction of its bounding box that a stuffed piece fills. */
const BOX_FILL = 0.55;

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
    const yarnName = `${getYarnWeight(weight).commonName} ${fiber} yarn in ${name.toLowerCase()}${label}`;
    return meters > 0 ? { name: yarnName, qty: roundUpAmount(meters * YARN_MARGIN), unit: 'm', colorKey: key } : [];
  });
}

function listStuffing(content: PatternContent): MaterialItem[] {
  const volumes = buildPieces(content)
    .shapedPieces.filter(({ shape }) => shape === 'stuffed' || shape === 'ring' || shape === 'pillow')
    .map((piece) =>
      getBox(sampleForm(piece.form)).size.reduce(
        (product, size) => product * size,
        BOX_FILL * countInstances(piece, content),
      ),
    );
  const grams = getSum(volumes) * (getStitchSize(content).widthMm / 10) ** 3 * STUFFING_GRAMS_PER_CUBIC_CM;
  return grams > 0 ? [{ name: 'Polyester stuffing', qty: roundUpAmount(grams), unit: 'g' }] : [];
}

function getSupplyName(detail: Detail): string | undefined {
  if (detail.kind === 'blush') return 'Pink blusher';
  if (detail.kind === 'pompom') return `${detail.sizeCm} cm pompom maker`;
  return detail.kind === 'embroidery' && !detail.color ? 'Dark brown embroidery thread' : undefined;
}

function listNotions(content: PatternContent, statedNotions: readonly string[]): MaterialItem[] {
  const counts = new Map<string, number>();
  for (const piece of buildPieces(content).shapedPieces) {
    for (const detail of piece.definition.details ?? []) {
      const supplyName = getSupplyName(detail);
      if (supplyName) counts.set(supplyName, 1);
      if (detail.kind !== 'safetyEyes' && detail.kind !== 'button') continue;
      const name = `${detail.kind === 'button' ? 'Button' : 'Safety eyes'}, ${detail.sizeMm} mm`;
      counts.set(name, (counts.get(name) ?? 0) + countPositionsOn(piece, detail.at) * countInstances(piece, content));
    }
  }
  const hasSpiral = content.sections.some(({ constructionType }) => constructionType === 'spiral');
  [...statedNotions, ...(hasSpiral ? ['Stitch marker'] : []), 'Yarn needle'].forEach((name) => counts.set(name, 1));
  return [...counts].map(([name, qty]) => ({ name, qty, unit: '' }));
}

/** Computes the list of materials from the rows and the assembly data. */
export function listMaterials(
  content: PatternContent,
  { yarn, notions }: Pick<PatternSource, 'yarn' | 'notions'>,
): MaterialItem[] {
  return [...listYarns(content, yarn), ...listStuffing(content), ...listNotions(content, notions)];
}
