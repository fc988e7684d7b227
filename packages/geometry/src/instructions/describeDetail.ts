import type { Detail, PatternContent } from '@crochet/pattern';

import { countInstances, countPositionsOn } from '../assembly/countCopies';
import { CORD_TIP_SIZES_CM, FRINGE_SPACING } from '../assembly/details/createOrnaments';
import type { ShapedPiece } from '../assembly/piece';
import { countTasselWraps, getDrawstringCm, getStrandCm, STRAND_COUNTS } from '../measurement/measureDetailYarn';
import { getStitchSize } from '../measurement/stitchSize';
import { describeEmbroidery } from './describeEmbroidery';
import { describeLocations } from './describeLocation';
import { addNote } from './notes';
import { formatQuantity, joinWords } from './wording';

type PlacedDetail = Extract<Detail, { at: unknown }>;

const EDGE_WORDING = {
  all: 'every edge',
  ends: 'both ends',
  sides: 'both side edges',
  top: 'the last row',
  bottom: 'the starting edge',
  left: 'the left edge',
  right: 'the right edge',
};
/** These are made first and sewn on afterwards, so their number must be stated for each copy of a piece. */
const SEWN_TRIM_KINDS: readonly Detail['kind'][] = ['pompom', 'tassel', 'cord', 'loop'];
const LEADING_WITH = /^With/;

function describeTasselMethod(lengthCm: number): string {
  return `wind the yarn ${countTasselWraps(lengthCm)} times around ${formatQuantity(1, `${lengthCm} cm card`)}, tie the top, cut the bottom and bind the neck`;
}

function describeCordTip(tip: 'knot' | 'tassel' | 'pompom' | undefined, count: number): string | undefined {
  const end = `${count > 1 ? 'each' : 'the'} free end`;
  if (tip === 'knot') return `Tie a firm knot in ${end}.`;
  if (tip === 'tassel') return `Finish ${end} with a tassel: ${describeTasselMethod(CORD_TIP_SIZES_CM.tassel)}.`;
  return tip && `Finish ${end} with a ${CORD_TIP_SIZES_CM.pompom} cm pompom.`;
}

function describePlacedDetail(detail: PlacedDetail, count: number, position: string, content: PatternContent): string {
  const purpose = detail.name ? ` for the ${detail.name}` : '';
  const pronoun = count > 1 ? 'them' : 'it';
  switch (detail.kind) {
    case 'safetyEyes':
      return `Insert ${formatQuantity(count, `${detail.sizeMm} mm safety eye`)} ${position}. ${count > 1 ? 'Check that they sit evenly on the face, then press on the washers' : 'Check the position, then press on the washer'}.`;
    case 'blush':
      return `For the ${detail.name ?? (count > 1 ? 'cheeks' : 'colouring')}, brush a little blusher ${position}.`;
    case 'embroidery':
      return describeEmbroidery(detail, count, position, content);
    case 'button':
      return `Sew ${formatQuantity(count, `${detail.sizeMm} mm button`)}${purpose} ${position}.`;
    case 'pompom':
      return `With ${detail.color}, make ${formatQuantity(count, `${detail.sizeCm} cm pompom`)}${purpose}, trim ${pronoun} round and sew ${pronoun} securely ${position}.`;
    case 'tassel':
      return `With ${detail.color}, make ${formatQuantity(count, 'tassel')}${purpose}: ${describeTasselMethod(detail.lengthCm)}. Sew ${pronoun} securely ${position}.`;
    case 'tuft':
      return `With ${detail.color}, add ${formatQuantity(count, 'tuft')}${purpose} ${position}. ${count > 1 ? 'For each, fold' : 'Fold'} ${STRAND_COUNTS.tuft} strands of ${getStrandCm(detail.lengthCm)} cm in half, pull the fold under a stitch and the ends through the fold, and trim to ${detail.lengthCm} cm.`;
    case 'cord':
      return joinWords(
        `With ${detail.color}, crochet ${formatQuantity(count, `${detail.lengthCm} cm chain`)}${purpose} and sew one end${count > 1 ? ' of each' : ''} ${position}.`,
        describeCordTip(detail.tip, count),
      );
    case 'loop':
      return `With ${detail.color}, crochet ${formatQuantity(count, `${detail.lengthCm} cm chain`)}${purpose}. Fold ${count > 1 ? 'each' : 'it'} in half and sew both ends ${position}.`;
  }
}

/** Returns the instruction for `detail` on `piece`, which the phrase `owner` names unless the context does. */
export function describeDetail(
  detail: Detail,
  piece: ShapedPiece,
  owner: string | undefined,
  content: PatternContent,
): string {
  const stitchWidthMm = getStitchSize(content).widthMm;
  const ofOwner = owner ? ` of ${owner}` : '';
  if (detail.kind === 'drawstring') {
    return addNote(
      `With ${detail.color}, crochet a chain ${getDrawstringCm(piece, stitchWidthMm)} cm long for the drawstring. Weave it in and out of Rnd ${detail.round}${ofOwner}, starting and ending at the centre front, and knot each end.`,
      detail.note,
    );
  }
  if (detail.kind === 'fringe') {
    const edge =
      piece.form.kind === 'tube'
        ? `the ${detail.along === 'top' ? 'upper' : 'lower'} edge`
        : EDGE_WORDING[detail.along];
    return addNote(
      `Add a fringe in ${detail.color} along ${edge}${ofOwner}, with one knot about every ${FRINGE_SPACING} stitches. For each knot, fold ${STRAND_COUNTS.fringe} strands of ${getStrandCm(detail.lengthCm)} cm in half, pull the fold through the edge and the ends through the fold. Trim to ${detail.lengthCm} cm.`,
      detail.note,
    );
  }
  const isForEachCopy =
    owner !== undefined && SEWN_TRIM_KINDS.includes(detail.kind) && countInstances(piece, content) > 1;
  const position = describeLocations(piece, detail.at, {
    stitchWidthMm,
    owner: isForEachCopy ? undefined : owner,
    isBetweenRows: detail.kind === 'safetyEyes',
  });
  const text = describePlacedDetail(detail, countPositionsOn(piece, detail.at), position, content);
  return addNote(isForEachCopy ? text.replace(LEADING_WITH, `For ${owner}, with`) : text, detail.note);
}
