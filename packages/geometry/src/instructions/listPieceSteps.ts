import type { PatternContent, Row, Section } from '@crochet/pattern';

import { getRowRange, listLocations } from '../assembly/locations';
import type { ShapedPiece } from '../assembly/piece';
import { getStitchSize } from '../measurement/stitchSize';
import { getLastItem } from '../surfaces/sequences';
import { describeDetail } from './describeDetail';
import { describeMotifJoining } from './describeShaping';
import { joinWords } from './wording';

/** A derived step. One that is `isEarly` precedes the designer's steps after the same row. */
export interface DerivedStep {
  text: string;
  afterRow: Row;
  isEarly: boolean;
}

/** Fingers, washers and stuffing no longer pass through a round with fewer stitches. */
const MIN_REACHABLE_STITCH_COUNT = 18;
/** A narrow piece with more rounds than this cannot be stuffed from its end. */
const MAX_SHORT_ROUND_COUNT = 14;
/** An open piece can be stuffed at the end, through this many narrow rounds. */
const MAX_NECK_ROUND_COUNT = 6;
const STUFFING_WORD = /\bstuff/i;
const FASTEN_OFF_WORDS = /\bfasten off\b/i;
const CLOSING_WORDS = /\bpull\b.*\btight/i;

/** Returns the last row from `firstRowNumber` on before the opening becomes too narrow to reach through. */
function findLastReachableRow({ section, form }: ShapedPiece, firstRowNumber: number): Row {
  const rounds = form.kind === 'tube' ? form.rounds : [];
  const round = rounds.find(({ rowNumber, perimeter }, index) => {
    const nextPerimeter = rounds[index + 1]?.perimeter ?? Infinity;
    return (rowNumber ?? 0) >= firstRowNumber && nextPerimeter < Math.min(perimeter, MIN_REACHABLE_STITCH_COUNT);
  });
  return section.rows.find(({ index }) => index === round?.rowNumber) ?? getLastItem(section.rows);
}

function listEyeSteps(piece: ShapedPiece, content: PatternContent): DerivedStep[] {
  const { section, definition, shape } = piece;
  const stuffedRowIds = new Set(section.steps.filter(({ text }) => STUFFING_WORD.test(text)).map(({ afterRowId }) => afterRowId));
  const eyes = (definition.details ?? []).filter((detail) => detail.kind === 'safetyEyes');
  return eyes.map((detail) => {
    const eyeRowNumber = Math.max(...listLocations(detail.at).map((location) => getRowRange(location)?.[1] ?? 1));
    const lastRow = findLastReachableRow(piece, eyeRowNumber + 1);
    const stuffedRow = section.rows.find(({ id, index }) => stuffedRowIds.has(id) && index > eyeRowNumber && index < lastRow.index);
    const text = describeDetail(detail, piece, shape === 'pillow' ? 'the front piece' : undefined, getStitchSize(content).widthMm);
    return { text, afterRow: stuffedRow ?? lastRow, isEarly: true };
  });
}

function describeStuffing(piece: ShapedPiece): DerivedStep {
  const { section, form, closeEnd } = piece;
  const row = findLastReachableRow(piece, 1);
  const isNarrow = form.kind === 'tube' && form.rounds.every(({ perimeter }) => perimeter < MIN_REACHABLE_STITCH_COUNT);
  if (isNarrow && row.index > MAX_SHORT_ROUND_COUNT) {
    const afterRow = section.rows.find((_, index) => section.rows[index + 2]?.repeatOf !== undefined) ?? row;
    return { text: 'Stuff a little at a time, every few rounds.', afterRow, isEarly: true };
  }
  const lastRow = getLastItem(section.rows);
 if (lastRow.index - row.index <= (closeEnd ? 0 : MAX_NECK_ROUND_COUNT)) { return { text: isNarrow ? 'Stuff lightly.' : 'Stuff firmly.', afterRow: lastRow, isEarly: closeEnd !== undefined }; }
  return { text: 'Start stuffing now, and add more as the opening gets smaller.', afterRow: row, isEarly: true };
}

/** Returns the last row of `section` and the steps after it. */
function getClosingText({ rows, steps }: Section): string {
  const lastRow = getLastItem(rows);
  return [lastRow, ...steps.filter(({ afterRowId }) => afterRowId === lastRow.id)].map(({ text }) => text).join(' ');
}

export function describeFasteningOff(section: Section, tailPurpose?: string): string | undefined {
  if (FASTEN_OFF_WORDS.test(getClosingText(section))) return undefined;
  return tailPurpose === undefined ? 'Fasten off.' : `${joinWords('Fasten off, leaving a long tail', tailPurpose)}.`;
}

function describeEnding({ section, definition, shape, sheet, closeEnd }: ShapedPiece): string {
  const closures = {
    gather: 'Weave the tail through the front loops of the last round and pull it tight.',
    seam: 'Press the opening flat and sew it closed.',
  };
  if (closeEnd && !sheet) return joinWords(describeFasteningOff(section, ''), !CLOSING_WORDS.test(getClosingText(section)) && closures[closeEnd]);
  const isSewn = definition.attach ? !definition.attach.worked : shape === 'ring' || (sheet !== null && shape !== 'flat');
  return joinWords(
    describeFasteningOff(section, isSewn && !definition.motifs ? 'for sewing' : undefined),
    shape === 'flattened' && 'Do not stuff. Press the piece flat.',
    shape === 'ring' && 'Sew the last round to the starting chain, stuffing the ring as you go.',
  );
}

/** Returns the steps that belong among the rows of `piece`: safety eyes, stuffing, closing and joining motifs. */
export function listPieceSteps(piece: ShapedPiece, content: PatternContent): DerivedStep[] {
  const { section, shape, definition } = piece;
  const mentionsStuffing = [...section.rows, ...section.steps].some(({ text }) => STUFFING_WORD.test(text));
  const closingTexts = [describeEnding(piece), ...(definition.motifs ? describeMotifJoining(piece, definition.motifs, content) : [])];
  return [
    ...listEyeSteps(piece, content),
    ...closingTexts.filter(Boolean).map((text) => ({ text, afterRow: getLastItem(section.rows), isEarly: false })),
    ...(shape === 'stuffed' && !mentionsStuffing ? [describeStuffing(piece)] : []),
  ];
}
