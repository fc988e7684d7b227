import type { PatternContent, Section, Step } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import { listPieceUses } from '../assembly/countCopies';
import type { ShapedPiece } from '../assembly/piece';
import { getSum } from '../chart/numbers';
import { getStitchSize } from '../measurement/stitchSize';
import type { DerivedStep } from './derivedStep';
import { describeAttachment } from './describeAttachment';
import { describeBend } from './describeBend';
import { describeDetail } from './describeDetail';
import { referToPiece } from './describeLocation';
import { describeMotifJoining, findLastSection } from './describeMotifs';
import { describeShaping } from './describeShaping';
import { listChildren } from './listChildren';
import { describeFasteningOff, listPieceSteps } from './listPieceSteps';
import { joinWords } from './wording';

/** A piece is seamed in its own section when another is crocheted onto the result. */
function isShapedEarly(piece: ShapedPiece, content: PatternContent): boolean {
  return piece.sheet !== null && listChildren(piece, content).some(({ definition }) => definition.attach?.worked);
}

function listDerivedSteps(section: Section, content: PatternContent): DerivedStep[] {
  const { shapedPieces } = buildPieces(content);
  const afterRow = section.rows.at(-1);
  if (!afterRow) return [];
  const toClosingSteps = (text: string | undefined): DerivedStep[] =>
    text ? [{ text, afterRow, isEarly: false }] : [];
  const ownPiece = shapedPieces.find((piece) => piece.section === section);
  const joiningTexts = shapedPieces
    .filter((piece) => findLastSection(piece, content) === section)
    .flatMap((piece) => [
      ...describeMotifJoining(piece, content),
      ...(isShapedEarly(piece, content) ? describeShaping(piece, content) : []),
    ]);
  return [
    ...(ownPiece ? listPieceSteps(ownPiece, content) : toClosingSteps(describeFasteningOff(section))),
    ...joiningTexts.flatMap(toClosingSteps),
  ];
}

function completeSection(section: Section, content: PatternContent): Section {
  const derivedSteps = listDerivedSteps(section, content).map(({ text, afterRow, isEarly }, index) => ({
    isEarly,
    step: { id: `${section.id}-step-${index + 1}`, text, afterRowId: afterRow?.id ?? null },
  }));
  const selectSteps = (isEarly: boolean): Step[] =>
    derivedSteps.filter((entry) => entry.isEarly === isEarly).map(({ step }) => step);
  const copyCount = getSum(listPieceUses(content).map(({ piece, count }) => (piece.section === section ? count : 0)));
  return {
    ...section,
    copyCount: Math.max(1, copyCount),
    steps: [...selectSteps(true), ...section.steps, ...selectSteps(false)],
  };
}

function listAssemblyTexts(content: PatternContent): string[] {
  const { shapedPieces } = buildPieces(content);
  const pieces = content.sections.flatMap((section) => shapedPieces.filter((piece) => piece.section === section));
  const attachments = pieces.map((piece) => {
    const { parent, definition } = piece;
    return joinWords(
      parent !== null && !definition.attach?.worked && describeAttachment(piece, parent, content),
      definition.attach?.note,
      describeBend(piece, content),
    );
  });
  const details = pieces.flatMap((piece) =>
    (piece.definition.details ?? [])
      .filter(({ kind }) => kind !== 'safetyEyes')
      .map((detail) => describeDetail(detail, piece, referToPiece(piece, content), getStitchSize(content).widthMm)),
  );
  const shaping = pieces.flatMap((piece) => (isShapedEarly(piece, content) ? [] : describeShaping(piece, content)));
  return [...shaping, ...attachments.filter(Boolean), ...details];
}

/**
 * Returns the sections of `content` with everything that its assembly data implies: the number of copies, the steps
 * among the rows, and a last section that puts the item together and ends with `finishingTexts`.
 */
export function addInstructions(content: PatternContent, finishingTexts: readonly string[]): Section[] {
  const hasSewnPiece = content.assembly?.pieces.some(({ attach }) => attach && !attach.worked && !attach.along);
  const weavesInEnds = finishingTexts.some((text) => /\bweave in\b/i.test(text));
  const texts = [...listAssemblyTexts(content), ...(weavesInEnds ? [] : ['Weave in all the ends.']), ...finishingTexts];
  const closingSection: Section = {
    id: 'assembly',
    name: hasSewnPiece ? 'Assembly' : 'Finishing',
    constructionType: 'flatRows',
    copyCount: 1,
    rows: [],
    steps: texts.map((text, index) => ({ id: `assembly-${index + 1}`, text, afterRowId: null })),
    rowRepeats: [],
  };
  return [...content.sections.map((section) => completeSection(section, content)), closingSection];
}
