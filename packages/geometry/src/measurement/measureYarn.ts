import type { PatternContent, StitchId } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import { countPanels, listPieceUses } from '../assembly/countCopies';
import { listColorKeys } from '../assembly/listWorkedPieces';
import { isSewnOn, type ShapedPiece, type WorkedPiece } from '../assembly/piece';
import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { Fabric, GraphNode, RowStructure } from '../graph/stitchGraph';
import { getItem, getLastItem } from '../math/lists';
import { CM_PER_METER, MM_PER_METER } from '../math/units';
import { getExtent } from '../surfaces/outline';
import { listDetailUses } from './listDetailUses';
import { measureDetailYarn } from './measureDetailYarn';
import { getStitchSize } from './stitchSize';

export interface YarnLength {
  /** `null` in a pattern that names no color. */
  colorKey: string | null;
  meters: number;
}

type AmountByColor = Map<string | null, number>;

/** A single crochet takes this many times its width in yarn. Most published swatches and patterns give 6.5 to 9.5. */
const YARN_PER_SC_WIDTH = 7.5;
/** Yarn relative to a single crochet, by `StitchDefinition.height`: slip stitch, sc, hdc, dc, tr, dtr, trtr. */
const RELATIVE_YARN_BY_HEIGHT = [0.5, 1, 1.45, 2, 2.7, 3.4, 4.1];
const RELATIVE_YARN_BY_ID: Partial<Record<StitchId, number>> = {
  ch: 0.42,
  bobble: 7.5,
  popcorn: 10,
  puff: 4.5,
  cluster: 5,
  loop: 2.5,
  spike: 1.5,
};
const PICOT_YARN = 1.8;
const JOIN_YARN = 0.5;
/** Each leg of a decrease lacks the closing loop of a whole stitch. */
const DECREASE_LEG_FRACTION = 0.75;
const TAIL_METERS = 0.15;
const SEWING_TAIL_METERS = 0.5;

function addAmount(amounts: AmountByColor, colorKey: string | null, amount: number): void {
  amounts.set(colorKey, (amounts.get(colorKey) ?? 0) + amount);
}

function getRelativeYarn({ stitch, stitchCount }: GraphNode): number {
  if (!stitch) return 1;
  const legCount = stitch.group === 'decrease' ? stitch.consumedCount * DECREASE_LEG_FRACTION : 1;
  return stitchCount * legCount * (RELATIVE_YARN_BY_ID[stitch.id] ?? getItem(RELATIVE_YARN_BY_HEIGHT, stitch.height));
}

const measureRowYarn = memoizeByIdentity(({ nodes, attachments }: RowStructure): AmountByColor => {
  const amounts: AmountByColor = new Map();
  nodes.forEach((node) => addAmount(amounts, node.colorKey, getRelativeYarn(node)));
  attachments.forEach(({ kind, colorKey }) => addAmount(amounts, colorKey, kind === 'picot' ? PICOT_YARN : JOIN_YARN));
  // Each color of a row is carried behind the stitches of the others.
  for (const colorKey of new Set(nodes.filter(({ kind }) => kind === 'stitch').map((node) => node.colorKey))) {
    addAmount(amounts, colorKey, nodes.filter((node) => node.colorKey !== colorKey).length / YARN_PER_SC_WIDTH);
  }
  return amounts;
});

/** Returns the yarn in `fabric` for each color, as a number of single crochets. */
export function measureFabricYarn({ foundation, rows }: Fabric): AmountByColor {
  const amounts: AmountByColor = new Map();
  for (const { structure } of [foundation, ...rows]) {
    measureRowYarn(structure).forEach((amount, colorKey) => addAmount(amounts, colorKey, amount));
  }
  return amounts;
}

/** Returns the meters of tails in each color. A color that skips a row is cut and joined again. */
function measureTails({ fabric: { rows }, definition: { attach } }: WorkedPiece): AmountByColor {
  const meters: AmountByColor = new Map();
  const amountsByRow = rows.map(({ structure }) => measureRowYarn(structure));
  amountsByRow.forEach((amounts, index) => {
    const joinedKeys = [...amounts.keys()].filter((colorKey) => !amountsByRow[index - 1]?.has(colorKey));
    joinedKeys.forEach((colorKey) => addAmount(meters, colorKey, 2 * TAIL_METERS));
  });
  const lastNode = getLastItem(rows).structure.nodes.at(-1);
  if (lastNode && isSewnOn(attach)) addAmount(meters, lastNode.colorKey, SEWING_TAIL_METERS - TAIL_METERS);
  return meters;
}

export function getJoinColorKey({ definition, fabric }: ShapedPiece): string | null {
  const { joinColor, variants } = definition.motifs ?? {};
  return joinColor ?? variants?.[0]?.colors?.at(-1) ?? listColorKeys(fabric).at(-1) ?? null;
}

/** Returns the length of the seams between motifs, in stitch widths. */
function measureMotifSeams({ definition: { motifs }, sheet }: ShapedPiece): number {
  if (!motifs || !sheet) return 0;
  const { width, height } = getExtent(sheet.outline);
  return (motifs.rows - 1) * width + (motifs.columns - 1) * height;
}

/** Estimates the yarn that `content` takes in each color, with its tails, seams and trims and without a margin. */
export function measureYarn(content: PatternContent): YarnLength[] {
  const { widthMm } = getStitchSize(content);
  const metersPerSc = (YARN_PER_SC_WIDTH * widthMm) / MM_PER_METER;
  const meters: AmountByColor = new Map();
  for (const { piece, count, replaceColor } of listPieceUses(content)) {
    measureFabricYarn(piece.fabric).forEach((amount, colorKey) =>
      addAmount(meters, replaceColor(colorKey), count * amount * metersPerSc),
    );
    measureTails(piece).forEach((tailMeters, colorKey) =>
      addAmount(meters, replaceColor(colorKey), count * tailMeters),
    );
  }
  const assembledPieces = content.assembly ? buildPieces(content).shapedPieces : [];
  for (const piece of assembledPieces.filter(({ definition }) => definition.motifs)) {
    addAmount(meters, getJoinColorKey(piece), countPanels(piece, content) * measureMotifSeams(piece) * metersPerSc);
  }
  for (const { detail, piece, count } of listDetailUses(content)) {
    const detailMeters = (count * measureDetailYarn(detail, piece, content)) / CM_PER_METER;
    if ('color' in detail && detail.color && detailMeters > 0) addAmount(meters, detail.color, detailMeters);
  }
  return [...meters].map(([colorKey, length]) => ({ colorKey, meters: length }));
}
