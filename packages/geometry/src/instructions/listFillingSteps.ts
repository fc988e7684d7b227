import type { PatternContent, PieceLocations, Row } from '@crochet/pattern';

import { listChildren } from '../assembly/buildPieces';
import { getRowRange, listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { getItem, getLastItem } from '../math/lists';
import type { TubeRound } from '../surfaces/layoutTube';
import type { DerivedStep } from './derivedStep';
import { describeDetail } from './describeDetail';
import { describeDirection } from './describeDirection';
import { joinWords } from './wording';

/** Fingers, washers and stuffing no longer pass through a round with fewer stitches. */
const MIN_REACHABLE_STITCH_COUNT = 18;
/** Fingers cannot press on a washer that is more rounds than this below the opening. */
const MAX_ROUNDS_ABOVE_EYES = 10;
/** A piece that starts with more narrow rounds than this cannot be stuffed from its end. */
const MAX_SHORT_ROUND_COUNT = 10;
/** An open piece can be stuffed at the end, through this many narrow rounds. */
const MAX_NECK_ROUND_COUNT = 6;
/** A piece that is longer than this many diameters cannot be stuffed evenly from its end. */
const MAX_LENGTH_IN_DIAMETERS = 2.2;
const STUFFING_WORD = /\b(?:un)?stuff/i;

/** Returns the rounds of `piece` without its foundation. */
function listRounds({ form }: ShapedPiece): readonly TubeRound[] {
  return form.kind === 'tube' ? form.rounds.slice(1) : [];
}

function mentionsStuffing({ section }: ShapedPiece): boolean {
  return [...section.rows, ...section.steps].some(({ text }) => STUFFING_WORD.test(text));
}

/** Returns the last row from `firstRowNumber` on before the opening becomes too narrow to reach through. */
function findLastReachableRow(piece: ShapedPiece, firstRowNumber: number): Row {
  const { rows } = piece.section;
  const rounds = listRounds(piece);
  const round = rounds.find(({ rowNumber, perimeter }, index) => {
    const nextPerimeter = rounds[index + 1]?.perimeter ?? Infinity;
    return (rowNumber ?? 0) >= firstRowNumber && nextPerimeter < Math.min(perimeter, MIN_REACHABLE_STITCH_COUNT);
  });
  return rows.find(({ index }) => index === round?.rowNumber) ?? getLastItem(rows);
}

/** The face of a piece that starts with a ring is in the middle of its rounds, unless `front` moves it. */
function describeFaceSide({ definition, fabric, form }: ShapedPiece, eyeLocations: PieceLocations): string | undefined {
  const { round, apart, side } = getItem(listLocations(eyeLocations), 0);
  if (form.kind !== 'tube' || fabric.start !== 'ring' || definition.front || !round || !apart) return undefined;
  return `Hold the piece with the start of the round ${side === 'top' ? 'underneath' : 'at the back'}.`;
}

function listEyeSteps(piece: ShapedPiece, content: PatternContent): DerivedStep[] {
  const { section, definition, shape } = piece;
  const stuffedRowIds = new Set(
    section.steps.filter(({ text }) => STUFFING_WORD.test(text)).map(({ afterRowId }) => afterRowId),
  );
  const eyes = (definition.details ?? []).filter((detail) => detail.kind === 'safetyEyes');
  return eyes.map((detail) => {
    const eyeRowNumber = Math.max(...listLocations(detail.at).map((location) => getRowRange(location)?.[1] ?? 1));
    const lastRow = findLastReachableRow(piece, eyeRowNumber + 1);
    const earlierRow = section.rows
      .filter(({ index }) => index > eyeRowNumber && index < lastRow.index)
      .find(({ id, index }) => stuffedRowIds.has(id) || index >= eyeRowNumber + MAX_ROUNDS_ABOVE_EYES);
    const text = joinWords(
      describeFaceSide(piece, detail.at),
      describeDetail(detail, piece, shape === 'pillow' ? 'one piece only' : undefined, content),
    );
    return { text, afterRow: earlierRow ?? lastRow, isEarly: true };
  });
}

/** A narrow piece is stuffed lightly, unless it bears weight as a leg or a neck does. */
function describeFirmness(piece: ShapedPiece, content: PatternContent): string {
  const { direction } = piece.definition;
  const isWide = listRounds(piece).some(({ perimeter }) => perimeter >= MIN_REACHABLE_STITCH_COUNT);
  const pointsDown = direction !== undefined && describeDirection(direction, piece) === 'down';
  const supportsPiece = listChildren(piece, content).some(({ shape }) => shape === 'stuffed');
  return isWide || pointsDown || supportsPiece ? 'firmly' : 'lightly';
}

function startsLongAndNarrow(piece: ShapedPiece): boolean {
  const firstRounds = listRounds(piece).slice(0, MAX_SHORT_ROUND_COUNT + 1);
  return (
    firstRounds.length > MAX_SHORT_ROUND_COUNT &&
    firstRounds.every(({ perimeter }) => perimeter <= MIN_REACHABLE_STITCH_COUNT)
  );
}

function isLongTube(piece: ShapedPiece): boolean {
  const rounds = listRounds(piece);
  if (rounds.length <= MAX_SHORT_ROUND_COUNT) return false;
  const diameter = Math.max(...rounds.map(({ perimeter }) => perimeter)) / Math.PI;
  return getLastItem(rounds).level > MAX_LENGTH_IN_DIAMETERS * diameter;
}

function createStuffingStep(piece: ShapedPiece, firmness: string, hasEyes: boolean): DerivedStep {
  const { section, closeEnd } = piece;
  if (!hasEyes && (startsLongAndNarrow(piece) || isLongTube(piece))) {
    return { text: `Stuff this piece ${firmness} as you go, a little at a time.`, afterRow: null, isEarly: true };
  }
  const firstWideRound = listRounds(piece).find(({ perimeter }) => perimeter >= MIN_REACHABLE_STITCH_COUNT);
  const row = findLastReachableRow(piece, firstWideRound?.rowNumber ?? 1);
  const lastRow = getLastItem(section.rows);
  const remainingRowCount = lastRow.index - row.index;
  if (remainingRowCount <= (closeEnd ? 0 : MAX_NECK_ROUND_COUNT)) {
    return { text: `Stuff ${firmness}.`, afterRow: lastRow, isEarly: closeEnd !== undefined };
  }
  const frequency = remainingRowCount > MAX_NECK_ROUND_COUNT ? 'every few rounds' : 'as the opening gets smaller';
  return { text: `Start stuffing now, and add more ${frequency}.`, afterRow: row, isEarly: true };
}

/** Returns true when `piece` could be mistaken for a stuffed one, and no text says whether it is. */
export function needsUnstuffedWarning(piece: ShapedPiece, content: PatternContent): boolean {
  if (mentionsStuffing(piece)) return false;
  if (piece.shape === 'flattened') return true;
  const attachments = [piece, ...listChildren(piece, content)].map(({ definition }) => definition.attach);
  const isStuffedAtAssembly = attachments.some((attach) => STUFFING_WORD.test(attach?.note ?? ''));
  const isToyPart = content.category === 'amigurumi' && piece.parent !== null && !piece.definition.attach?.worked;
  return piece.shape === 'firm' && isToyPart && !isStuffedAtAssembly;
}

/** Returns the steps that insert safety eyes and stuffing while `piece` is still open. */
export function listFillingSteps(piece: ShapedPiece, content: PatternContent): DerivedStep[] {
  const eyeSteps = listEyeSteps(piece, content);
  if (piece.shape !== 'stuffed' || mentionsStuffing(piece)) return eyeSteps;
  return [...eyeSteps, createStuffingStep(piece, describeFirmness(piece, content), eyeSteps.length > 0)];
}
