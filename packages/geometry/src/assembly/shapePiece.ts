import type { PatternContent, PieceShape } from '@crochet/pattern';

import { getClampedItem, getItem, getLastItem } from '../math/lists';
import { MM_PER_CM } from '../math/units';
import { getStitchSize } from '../measurement/stitchSize';
import { createCoil, createFlatForm, createPillow, createRoll } from '../surfaces/createFlatForm';
import { createRoundForm, MAX_CLOSING_STITCH_COUNT } from '../surfaces/createRoundForm';
import { createFoldedBag, createPouch, createSeamedTube } from '../surfaces/createSewnForm';
import type { TubeOptions, TubeShape } from '../surfaces/createTube';
import type { Form } from '../surfaces/form';
import { layoutTube, type TubeRound } from '../surfaces/layoutTube';
import { listCorners } from '../surfaces/outline';
import type { Sheet } from '../surfaces/sheet';
import { AssemblyError } from './AssemblyError';
import { buildSheet } from './buildSheet';
import { chooseJoin, chooseShape } from './chooseShape';
import { listWorkedPieces } from './listWorkedPieces';
import { getWholeRound, listLocations } from './locations';
import type { Join, ShapedPiece, WorkedPiece } from './piece';
import { findRow } from './tracks';

const TUBE_SHAPES: readonly PieceShape[] = ['stuffed', 'firm', 'soft', 'flattened', 'ring'] satisfies TubeShape[];
const PILLOW_DEPTH = 0.36;
const ROUND_POUCH_DEPTH = 0.2;
/** The distance of a drawstring below the top of its round, in stitch widths. */
const DRAWSTRING_DEPTH = 0.7;

function isTubeShape(shape: PieceShape): shape is TubeShape {
  return TUBE_SHAPES.includes(shape);
}

function hasFlap({ definition }: WorkedPiece, { assembly }: PatternContent): boolean {
  const attachments = assembly?.pieces.map(({ attach }) => attach) ?? [];
  return (
    definition.flapRows !== undefined ||
    attachments.some((attach) => attach?.to === definition.name && attach.by === 'flap')
  );
}

function getTubeOptions(piece: WorkedPiece, shape: TubeShape, content: PatternContent): TubeOptions {
  const { depth, lobes, closeStart, closeEnd, cuffCm = 0 } = piece.definition;

  const cuffLength = (cuffCm * MM_PER_CM) / getStitchSize(content).widthMm;
  // A flap holds the opening shut, as a seam does.
  return { shape, depth, lobes, cuffLength, closeStart, closeEnd: hasFlap(piece, content) ? 'seam' : closeEnd };
}

/** A piece that decreases to a few stitches is drawn closed, unless it is sewn on by that end. */
function chooseEndClosure(
  { definition }: WorkedPiece,
  join: Join | null,
  rounds: readonly TubeRound[],
): ShapedPiece['closeEnd'] {
  const { perimeter } = getLastItem(rounds);
  const closes =
    join !== 'end' && perimeter <= MAX_CLOSING_STITCH_COUNT && perimeter < getItem(rounds, rounds.length - 2).perimeter;
  return definition.closeEnd ?? (closes ? 'gather' : undefined);
}

/** Returns the perimeter of the whole round of `parent` that `piece` is crocheted onto, as a frill is. */
function getBasePerimeter({ definition }: WorkedPiece, parent: ShapedPiece | null): number | undefined {
  const round = getWholeRound(getItem(listLocations(definition.attach?.at), 0));
  if (!definition.attach?.worked || round === undefined || parent?.form.kind !== 'tube') return undefined;
  return parent.form.getPerimeterAt(findRow(parent.form.rounds, round, parent.definition.name).level);
}

function shapeRounds(
  piece: WorkedPiece,
  shape: TubeShape,
  parent: ShapedPiece | null,
  content: PatternContent,
): Pick<ShapedPiece, 'form' | 'closeEnd'> {
  const { name, front, details } = piece.definition;
  if (!piece.isInRounds) throw new AssemblyError(name, `shape "${shape}" needs rounds, but the piece is in rows`);
  const rounds = layoutTube(piece.fabric, getStitchSize(content).aspectRatio);
  const closeEnd = chooseEndClosure(piece, chooseJoin(piece, shape), rounds);
  const options = getTubeOptions(piece, shape, content);
  const drawstring = details?.find((detail) => detail.kind === 'drawstring');
  const form = createRoundForm(piece.fabric, rounds, {
    ...options,
    closeEnd: options.closeEnd ?? closeEnd,
    drawstringLevel: drawstring && findRow(rounds, drawstring.round, name).level - DRAWSTRING_DEPTH,
    statedFrontTurn:
      front && getClampedItem(findRow(rounds, front.round, name).stitches, Math.round(front.stitch) - 1).top.x,
    basePerimeter: getBasePerimeter(piece, parent),
  });
  return { form, closeEnd };
}

function shapeSheet(
  piece: WorkedPiece,
  shape: Exclude<PieceShape, TubeShape>,
  sheet: Sheet,
  content: PatternContent,
): Form {
  const { depth, seam, flapRows = 0 } = piece.definition;
  const options = getTubeOptions(piece, 'soft', content);
  switch (shape) {
    case 'flat':
      return createFlatForm(sheet);
    case 'tube':
      return createSeamedTube(sheet, piece.definition.motifs ? 'sides' : seam, options);
    case 'folded':
      return createFoldedBag(sheet, flapRows, options);
    case 'pouch':
      return listCorners(sheet.outline).length === 4
        ? createPouch(sheet, options)
        : createPillow(sheet, depth ?? ROUND_POUCH_DEPTH);
    case 'pillow':
      return createPillow(sheet, depth ?? PILLOW_DEPTH);
    case 'coil':
    case 'rolled':
      return (shape === 'coil' ? createCoil : createRoll)(layoutTube(piece.fabric, getStitchSize(content).aspectRatio));
  }
}

/** @throws {AssemblyError} When the assembly data of `piece` does not fit its rows. */
export function shapePiece(piece: WorkedPiece, parent: ShapedPiece | null, content: PatternContent): ShapedPiece {
  const { aspectRatio } = getStitchSize(content);
  const shape = chooseShape(piece, content.category, aspectRatio);
  const common = { ...piece, shape, parent, join: chooseJoin(piece, shape), hasFlap: hasFlap(piece, content) };
  if (isTubeShape(shape)) return { ...common, ...shapeRounds(piece, shape, parent, content), sheet: null, borders: [] };
  const { sheet, borders } = buildSheet(piece, listWorkedPieces(content), aspectRatio);
  return {
    ...common,
    sheet,
    borders,
    form: shapeSheet(piece, shape, sheet, content),
    closeEnd: piece.definition.closeEnd,
  };
}
