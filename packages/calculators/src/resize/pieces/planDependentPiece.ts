import { getItem } from '@crochet/geometry/math';
import { buildPieces, getExtent, type ShapedPiece } from '@crochet/geometry/model';
import { flattenNodes } from '@crochet/pattern';

import { assertNoStitchPositions, mentionsStitchCount } from '../output/prose';
import { createUnchangedDraft, getProducedCount, type Piece } from '../piece';
import type { ResizeContext } from '../ResizeContext';
import { ResizeError } from '../ResizeError';
import { assertVerified } from '../verifyResized';
import { type DependentResizer, planBorder } from './planBorder';
import { planStraightPiece } from './planStraightPiece';

/** A sewn piece that is wider than this share of the main piece is made to fit it, as a band, a lid or a flap is. */
const MAX_DECORATION_SHARE = 0.7;
const DECORATION_NAME =
  /\b(?:flowers?|lea(?:f|ves)|bows?|pom-? ?poms?|tassels?|ears?$|handles?|straps?|ties?|buttons?|appliqu|hearts?|stars?)/i;

function isWorkedEvenly({ rows }: Piece): boolean {
  return flattenNodes(getItem(rows, 0).syntax.nodes).some(
    (node) => node.kind === 'stitch' && node.placements.some(({ position }) => position === 'evenly'),
  );
}

/** Returns the diameter of a tube, or the width and height of flat fabric, in stitch widths. */
function listSpans({ form, sheet }: ShapedPiece): number[] {
  if (form.kind === 'tube') {
    return [Math.max(...[0, form.length / 2, form.length].map(form.getPerimeterAt)) / Math.PI];
  }
  const { width, height } = getExtent(sheet?.outline ?? []);
  return [width, height];
}

/** Returns the share of the main piece's width that `shaped` covers. A handle or a curl covers none. */
function getCoveredShare(shaped: ShapedPiece, main: ShapedPiece): number {
  const isHandleOrCurl = shaped.join === 'ends' || shaped.shape === 'rolled' || shaped.shape === 'coil';
  return isHandleOrCurl || shaped.parent !== main ? 0 : Math.max(...listSpans(shaped)) / Math.min(...listSpans(main));
}

function planDecoration(piece: Piece, coveredShare: number): DependentResizer {
  return ({ stitches, rows }) => {
    if (coveredShare > Math.min(stitches, rows)) {
      throw new ResizeError('sizeUnavailable', `"${piece.name}" would be wider than the piece that it is sewn to`);
    }
    return createUnchangedDraft(piece);
  };
}

/** Returns the width of a flat piece divided by its height. */
export function getAspectRatio({ sheet }: ShapedPiece): number {
  const { width, height } = sheet ? getExtent(sheet.outline) : { width: 1, height: 1 };
  return width / height;
}

function isDecoration(shaped: ShapedPiece, main: ShapedPiece): boolean {
  const { parent, join, definition } = shaped;
  if (parent !== main) {
    return parent !== null && isDecoration(parent, main);
  }
  return !definition.attach?.worked && join !== 'flap' && getCoveredShare(shaped, main) < MAX_DECORATION_SHARE;
}

/** Without assembly data, only its name or the absence of any count shows that a piece fits every size. */
function isIndependentByText({ name, rows }: Piece): boolean {
  return (
    DECORATION_NAME.test(name) ||
    rows.every(
      (row) => getProducedCount(row) === 0 && row.syntax.totals.length === 0 && !mentionsStitchCount(row.stored.text),
    )
  );
}

/** True for the back of a cushion or a bag, which starts with as many stitches and has as many rows as its front. */
function isTwin({ rows, isInRounds }: Piece, { pieces }: ResizeContext): boolean {
  const main = getItem(pieces, 0);
  const hasSameWidth = getProducedCount(getItem(rows, 0)) === getProducedCount(getItem(main.rows, 0));
  return !isInRounds && !main.isInRounds && hasSameWidth && rows.length === main.rows.length;
}

/** Plans a further item of a set or, with `mustMatch`, a panel that is sewn to the main piece edge to edge. */
function planSibling(piece: Piece, mustMatch: boolean, context: ResizeContext): DependentResizer {
  assertVerified(piece);
  assertNoStitchPositions(piece, context);
  const resizer = planStraightPiece(piece, { isHat: false, statedMultiple: 1 }, context);
  return (scales, lengthScale) => {
    const draft = resizer.resize(scales, lengthScale);
    if (mustMatch && (draft.scales.stitches !== scales.stitches || draft.scales.rows !== scales.rows)) {
      throw new ResizeError('dependentPiece', `the repeats of "${piece.name}" do not give the size of the main piece`);
    }
    return draft;
  };
}

/** @throws {ResizeError} When `piece` has to fit `main` and cannot be resized with it. */
export function planDependentPiece(
  piece: Piece,
  main: ShapedPiece,
  isHat: boolean,
  context: ResizeContext,
): DependentResizer {
  const { assembly } = context.content;
  const shaped =
    assembly && buildPieces(context.content).shapedPieces.find(({ definition }) => definition.name === piece.name);
  if (assembly ? shaped && isDecoration(shaped, main) : isIndependentByText(piece)) {
    return planDecoration(piece, shaped ? getCoveredShare(shaped, main) : 0);
  }
  if (main.definition.motifs?.variants?.some((variant) => variant.piece === piece.name)) {
    return () => createUnchangedDraft(piece);
  }
  const isSetItem = shaped?.parent === null && shaped.definition.separate !== undefined && shaped.shape === main.shape;
  if (!isHat && (assembly ? isSetItem : isTwin(piece, context))) {
    return planSibling(piece, !assembly, context);
  }
  const { to, along, worked, at = 'end' } = assembly?.pieces.find(({ name }) => name === piece.name)?.attach ?? {};
  const continuesTube = worked && piece.isInRounds && main.form.kind === 'tube' && (at === 'start' || at === 'end');
  if (to !== main.definition.name || !isWorkedEvenly(piece) || !(along ?? continuesTube)) {
    throw new ResizeError('dependentPiece', `"${piece.name}" depends on the size of "${main.definition.name}"`);
  }
  assertVerified(piece);
  assertNoStitchPositions(piece, context);
  if (along) {
    return planBorder(piece, along, getAspectRatio(main), context);
  }
  const resizer = planStraightPiece(piece, { isHat, statedMultiple: 1 }, context);
  return ({ stitches, rows }) =>
    isSeamedEndToEnd(main)
      ? resizer.resize({ stitches: rows, rows: stitches }, stitches)
      : resizer.resize({ stitches, rows }, rows);
}

/** Where only the length of `main` changes, every attached piece other than a border keeps its size. */
export function planFixedWidthDependent(piece: Piece, main: ShapedPiece, context: ResizeContext): DependentResizer {
  const attach = context.content.assembly?.pieces.find(({ name }) => name === piece.name)?.attach;
  return attach && !attach.along ? () => createUnchangedDraft(piece) : planDependentPiece(piece, main, false, context);
}

/** True for a rectangle whose last row is sewn to its first, so that its rows set the circumference. */
export function isSeamedEndToEnd({ shape, definition }: ShapedPiece): boolean {
  return shape === 'tube' && definition.seam !== 'sides' && !definition.motifs;
}
