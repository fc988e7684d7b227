import type { Detail, PatternContent, StitchId } from '@crochet/pattern';

import { buildModel } from '../assembly/buildModel';
import { countPositionsOn, listPieceUses } from '../assembly/countCopies';
import { CORD_TIP_SIZES_CM, listFringeRays } from '../assembly/details/createOrnaments';
import type { Instance } from '../assembly/instance';
import { listColorKeys } from '../assembly/listWorkedPieces';
import type { ShapedPiece } from '../assembly/piece';
import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { Fabric, GraphNode, RowStructure } from '../graph/stitchGraph';
import { getItem } from '../math/lists';
import { CM_PER_METER, MM_PER_CM, MM_PER_METER } from '../math/units';
import { getExtent } from '../surfaces/outline';
import { getStitchSize } from './stitchSize';

export interface YarnLength {
  /** `null` in a pattern that names no color. */
  colorKey: string | null;
  meters: number;
}

type AmountByColor = Map<string | null, number>;

/** A single crochet takes this many times its width in yarn, within 15% (Stacey Trock's and Interweave's swatches). */
const YARN_PER_SC_WIDTH = 6.5;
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
/** A chain of one length takes this many lengths of yarn. */
const YARN_PER_CORD_LENGTH = 5;
export const STRAND_COUNTS = { tasselWraps: 22, tuft: 4, fringe: 3 };
const POMPOM_METERS_PER_SQUARE_CM = 0.4;
const EMBROIDERY_METERS = 0.3;
const TASSEL_BINDING_METERS = 0.6;
/** The yarn that the knot of a fringe or a tuft and its trimming take from each strand. */
export const KNOT_ALLOWANCE_CM = 4;
/** A drawstring is the perimeter, rounded to the step, plus the length of its bow. */
const DRAWSTRING_STEP_CM = 10;
const DRAWSTRING_BOW_CM = 30;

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

export function getDrawstringCm({ form }: ShapedPiece, stitchWidthMm: number): number {
  const perimeter = form.kind === 'tube' ? form.getPerimeterAt(form.length / 2) : 0;
  const stepCount = Math.round((perimeter * stitchWidthMm) / (DRAWSTRING_STEP_CM * MM_PER_CM));
  return stepCount * DRAWSTRING_STEP_CM + DRAWSTRING_BOW_CM;
}

function getTasselMeters(lengthCm: number): number {
  return (2 * STRAND_COUNTS.tasselWraps * lengthCm) / CM_PER_METER + TASSEL_BINDING_METERS;
}

function getDetailMeters(detail: Detail, instance: Instance, stitchWidthMm: number): number {
  const count = 'at' in detail ? countPositionsOn(instance.piece, detail.at) : 1;
  switch (detail.kind) {
    case 'fringe':
      return (
        (listFringeRays(instance, detail).length * STRAND_COUNTS.fringe * (2 * detail.lengthCm + KNOT_ALLOWANCE_CM)) /
        CM_PER_METER
      );
    case 'drawstring':
      return (YARN_PER_CORD_LENGTH * getDrawstringCm(instance.piece, stitchWidthMm)) / CM_PER_METER;
    case 'pompom':
      return count * POMPOM_METERS_PER_SQUARE_CM * detail.sizeCm ** 2;
    case 'tassel':
      return count * getTasselMeters(detail.lengthCm);
    case 'tuft':
      return (count * STRAND_COUNTS.tuft * (2 * detail.lengthCm + KNOT_ALLOWANCE_CM)) / CM_PER_METER;
    case 'cord':
    case 'loop': {
      const hasLargeTip = 'tip' in detail && detail.tip !== 'knot';
      const tipMeters = hasLargeTip ? 2 * getTasselMeters(CORD_TIP_SIZES_CM.tassel) : 0;
      return count * ((YARN_PER_CORD_LENGTH * detail.lengthCm) / CM_PER_METER + tipMeters);
    }
    case 'embroidery':
      return count * EMBROIDERY_METERS;
    default:
      return 0;
  }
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
      addAmount(meters, replaceColor(colorKey), count * (amount * metersPerSc + 2 * TAIL_METERS)),
    );
  }
  for (const { instances, copyCount } of buildModel(content).items) {
    for (const instance of instances) {
      const { piece } = instance;
      if (piece.definition.motifs)
        addAmount(meters, getJoinColorKey(piece), copyCount * measureMotifSeams(piece) * metersPerSc);
      for (const detail of piece.definition.details ?? []) {
        const detailMeters = copyCount * getDetailMeters(detail, instance, widthMm);
        if ('color' in detail && detail.color && detailMeters > 0) addAmount(meters, detail.color, detailMeters);
      }
    }
  }
  return [...meters].map(([colorKey, length]) => ({ colorKey, meters: length }));
}
