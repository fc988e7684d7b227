import type { Detail, EmbroideryShape } from '@crochet/pattern';

import { countPositionsOn } from '../assembly/countCopies';
import { CORD_TIP_SIZES_CM, FRINGE_SPACING } from '../assembly/details/createOrnaments';
import { getEmbroideryWidth } from '../assembly/details/embroidery';
import type { ShapedPiece } from '../assembly/piece';
import { getDrawstringCm, STRAND_COUNTS } from '../measurement/measureYarn';
import { describeLocations } from './describeLocation';
import { formatQuantity, formatStitches, joinWords } from './wording';

type PlacedDetail = Extract<Detail, { at: unknown }>;

const EMBROIDERY_WORDING: Record<EmbroideryShape, [noun: string, method: string]> = {
  eye: ['eye', 'upright satin stitches, side by side'],
  sleepingEye: ['closed eye', 'a loose straight stitch, pulled down into a curve and caught at the middle'],
  happyEye: ['smiling eye', 'a loose straight stitch, pushed up into an arch and caught at the middle'],
  nose: ['nose', 'satin stitches that fan upwards from one point'],
  noseAndMouth: [
    'nose',
    'satin stitches that fan upwards from one point. Below it, add a short upright stitch and a curve to each side for the mouth',
  ],
  smile: ['smile', 'a loose straight stitch, pulled down into a curve and caught at the middle'],
  whiskers: ['whisker group', 'three straight stitches that fan outwards'],
  eyebrow: ['eyebrow', 'one slanting straight stitch'],
  oval: ['oval', 'satin stitches, side by side'],
  dash: ['line', 'one horizontal straight stitch'],
  bar: ['line', 'one upright straight stitch'],
  toes: ['toe marking', 'two upright straight stitches'],
  cross: ['cross', 'two diagonal straight stitches'],
  star: ['star', 'six straight stitches from one centre'],
  vee: ['V shape', 'two straight stitches that meet at the bottom'],
  knot: ['dot', 'a French knot, wrapped twice'],
};

const EDGE_WORDING = {
  all: 'every edge',
  ends: 'both ends',
  sides: 'both side edges',
  top: 'the last row',
  bottom: 'the starting edge',
  left: 'the left edge',
  right: 'the right edge',
};

function describeEmbroidery(
  { shape, size, color, name }: Extract<Detail, { kind: 'embroidery' }>,
  count: number,
  position: string,
): string {
  const opening = `With ${color ?? 'dark brown embroidery thread'}, embroider`;
  if (typeof shape !== 'string') {
    const [width = 1, height = 1] = [0, 1].map((axis) => {
      const coordinates = shape.flat().map((point) => point[axis] ?? 0);
      return Math.max(...coordinates) - Math.min(...coordinates);
    });
    return `${opening} the ${name ?? 'markings'} ${position}. Follow the picture, in backstitch, about ${formatStitches(width)} wide and ${formatStitches(height)} tall.`;
  }
  const [noun, method] = EMBROIDERY_WORDING[shape];
  const extent =
    shape !== 'knot' &&
    `about ${formatStitches(getEmbroideryWidth(shape, size))} ${shape === 'bar' ? 'long' : 'wide'},`;
  return joinWords(
    `${opening} ${name ? `the ${name}` : formatQuantity(count, noun)} ${position}.`,
    `Make ${count > 1 ? 'each' : 'it'}`,
    extent,
    `with ${method}.`,
  );
}

function describeCordTip(tip: 'knot' | 'tassel' | 'pompom' | undefined): string | undefined {
  if (tip === 'knot') return 'Tie a firm knot in the free end.';
  return tip && `Finish the free end with a ${CORD_TIP_SIZES_CM[tip]} cm ${tip}.`;
}

function describePlacedDetail(detail: PlacedDetail, count: number, position: string): string {
  const purpose = detail.name ? ` for the ${detail.name}` : '';
  const pronoun = count > 1 ? 'them' : 'it';
  switch (detail.kind) {
    case 'safetyEyes':
      return `Insert ${formatQuantity(count, `${detail.sizeMm} mm safety eye`)} ${position}. Check the position, then press on the ${count > 1 ? 'washers' : 'washer'}.`;
    case 'blush':
      return `Brush a little blusher ${position}.`;
    case 'embroidery':
      return describeEmbroidery(detail, count, position);
    case 'button':
      return `Sew ${formatQuantity(count, `${detail.sizeMm} mm button`)}${purpose} ${position}.`;
    case 'pompom':
      return `With ${detail.color}, make ${formatQuantity(count, `${detail.sizeCm} cm pompom`)}${purpose}, trim ${pronoun} round and sew ${pronoun} on ${position}.`;
    case 'tassel':
      return `With ${detail.color}, make ${formatQuantity(count, 'tassel')}${purpose}: wind the yarn ${STRAND_COUNTS.tasselWraps} times around ${formatQuantity(1, `${detail.lengthCm} cm card`)}, tie the top, cut the bottom and bind the neck. Sew ${pronoun} on ${position}.`;
    case 'tuft':
      return `With ${detail.color}, add ${formatQuantity(count, 'tuft')}${purpose} ${position}. For a tuft, fold ${STRAND_COUNTS.tuft} strands in half, pull the fold under a stitch and the ends through the fold, and trim to ${detail.lengthCm} cm.`;
    case 'cord':
      return joinWords(
        `With ${detail.color}, crochet ${formatQuantity(count, `${detail.lengthCm} cm chain`)}${purpose} and sew ${pronoun} on by one end ${position}.`,
        describeCordTip(detail.tip),
      );
    case 'loop':
      return `With ${detail.color}, crochet ${formatQuantity(count, `${detail.lengthCm} cm chain`)}${purpose}. Fold ${pronoun} in half and sew both ends ${position}.`;
  }
}

/** Returns the instruction for `detail` on `piece`, which the phrase `owner` names unless the context does. */
export function describeDetail(
  detail: Detail,
  piece: ShapedPiece,
  owner: string | undefined,
  stitchWidthMm: number,
): string {
  const ofOwner = owner ? ` of ${owner}` : '';
  if (detail.kind === 'drawstring') {
    return joinWords(
      `With ${detail.color}, crochet a chain ${getDrawstringCm(piece, stitchWidthMm)} cm long for the drawstring. Weave it in and out of Rnd ${detail.round}${ofOwner}, starting and ending at the centre front, and knot each end.`,
      detail.note,
    );
  }
  if (detail.kind === 'fringe') {
    const edge =
      piece.form.kind === 'tube'
        ? `the ${detail.along === 'top' ? 'upper' : 'lower'} edge`
        : EDGE_WORDING[detail.along];
    return joinWords(
      `Add a fringe in ${detail.color} along ${edge}${ofOwner}, with one knot about every ${FRINGE_SPACING} stitches. For each knot, fold ${STRAND_COUNTS.fringe} strands of ${2 * detail.lengthCm + 4} cm in half, pull the fold through the edge and the ends through the fold. Trim to ${detail.lengthCm} cm.`,
      detail.note,
    );
  }
  const position = describeLocations(piece, detail.at, { owner, isBetweenRows: detail.kind === 'safetyEyes' });
  return joinWords(describePlacedDetail(detail, countPositionsOn(piece, detail.at), position), detail.note);
}
