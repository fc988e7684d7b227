import type { PatternContent, Section } from '@crochet/pattern';

import { listChildren } from '../assembly/buildPieces';
import { isSewnOn, type ShapedPiece } from '../assembly/piece';
import { getLastItem } from '../math/lists';
import type { DerivedStep } from './derivedStep';
import { closesParent } from './describeAttachment';
import { listFillingSteps, needsUnstuffedWarning } from './listFillingSteps';
import { joinWords } from './wording';

const FASTEN_OFF_WORDS = /\bfasten off\b/i;
const CLOSING_WORDS = /\bpull\b.*\btight|\bthrough both layers\b/i;
const CLOSURE_WORDING = {
  gather: 'Weave the tail through the front loops of the last round and pull it tight.',
  seam: 'Press the opening flat and sew it closed.',
};
const STARTING_TAIL_STEP: DerivedStep = {
  text: 'Leave a long tail at the start, for sewing this piece on.',
  afterRow: null,
  isEarly: true,
};

/** Returns the last row of `section` and the steps after it. */
function getClosingText({ rows, steps }: Section): string {
  const lastRow = getLastItem(rows);
  return [lastRow, ...steps.filter(({ afterRowId }) => afterRowId === lastRow.id)].map(({ text }) => text).join(' ');
}

export function describeFasteningOff(section: Section, tailPurpose?: string): string | undefined {
  if (FASTEN_OFF_WORDS.test(getClosingText(section))) return undefined;
  return tailPurpose === undefined ? 'Fasten off.' : `${joinWords('Fasten off, leaving a long tail', tailPurpose)}.`;
}

function isSewnByStart({ definition, join }: ShapedPiece): boolean {
  return isSewnOn(definition.attach) && !definition.motifs && (join === 'start' || join === 'flap');
}

function needsSewingTail(piece: ShapedPiece, content: PatternContent): boolean {
  const { definition, shape, sheet } = piece;
  // The last row of a flap is far from the side seams.
  if (definition.motifs ?? definition.flapRows) return false;
  // A closed piece that rests on this one's open end has no tail of its own at the seam.
  if (listChildren(piece, content).some((child) => child.join === 'side' && closesParent(child, piece))) return true;
  if (definition.attach && !isSewnByStart(piece)) return !definition.attach.worked;
  return shape === 'ring' || (sheet !== null && shape !== 'flat');
}

function describeEnding(piece: ShapedPiece, content: PatternContent): string {
  const { section, shape, sheet, closeEnd } = piece;
  const warning = needsUnstuffedWarning(piece, content) && 'Do not stuff.';
  const flattening = shape === 'flattened' && 'Press the piece flat.';
  if (closeEnd && !sheet) {
    const closure = !CLOSING_WORDS.test(getClosingText(section)) && CLOSURE_WORDING[closeEnd];
    return joinWords(describeFasteningOff(section, ''), warning, closure, closeEnd === 'gather' && flattening);
  }
  return joinWords(
    describeFasteningOff(section, needsSewingTail(piece, content) ? 'for sewing' : undefined),
    warning,
    flattening,
    shape === 'ring' && 'Sew the last round to the starting chain, stuffing the ring as you go.',
  );
}

/** Returns the steps that belong among the rows of `piece`: closing, safety eyes, stuffing and sewing tails. */
export function listPieceSteps(piece: ShapedPiece, content: PatternContent): DerivedStep[] {
  const text = describeEnding(piece, content);
  const endingSteps = text ? [{ text, afterRow: getLastItem(piece.section.rows), isEarly: false }] : [];
  const openingSteps = isSewnByStart(piece) ? [STARTING_TAIL_STEP] : [];
  return [...endingSteps, ...listFillingSteps(piece, content), ...openingSteps];
}
