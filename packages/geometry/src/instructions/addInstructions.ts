import type { PatternContent, Section, Step } from '@crochet/pattern';

import { buildPieces, listChildren } from '../assembly/buildPieces';
import { countSectionCopies } from '../assembly/countCopies';
import { isSewnOn, type ShapedPiece } from '../assembly/piece';
import { CLOSING_SECTION_ID, createDerivedStepId, createMotifSectionId, type DerivedStep } from './derivedStep';
import { describeAttachment } from './describeAttachment';
import { describeBend } from './describeBend';
import { describeDetail } from './describeDetail';
import { referToPiece } from './describeLocation';
import { describeMotifJoining, describeMotifVariants, findLastSection, getMotifNoun } from './describeMotifs';
import { describeShaping } from './describeShaping';
import { describeFasteningOff, listPieceSteps } from './listPieceSteps';
import { addNote } from './notes';
import { joinWords } from './wording';

const WEAVING_WORDS = /\bweave in\b/i;

/** A piece is seamed in its own section when another is crocheted onto the result. */
function isShapedEarly(piece: ShapedPiece, content: PatternContent): boolean {
  return piece.sheet !== null && listChildren(piece, content).some(({ definition }) => definition.attach?.worked);
}

function describeEarlyShaping(piece: ShapedPiece, content: PatternContent): string[] {
  return isShapedEarly(piece, content) ? describeShaping(piece, content) : [];
}

function listDerivedSteps(section: Section, content: PatternContent): DerivedStep[] {
  const afterRow = section.rows.at(-1);
  if (!afterRow) return [];
  const toClosingSteps = (text: string | undefined): DerivedStep[] =>
    text ? [{ text, afterRow, isEarly: false }] : [];
  const piece = buildPieces(content).shapedPieces.find((candidate) => candidate.section === section);
  if (!piece) return toClosingSteps(describeFasteningOff(section));
  const shapingTexts = piece.definition.motifs ? [] : describeEarlyShaping(piece, content);
  return [...listPieceSteps(piece, content), ...shapingTexts.flatMap(toClosingSteps)];
}

function completeSection(section: Section, content: PatternContent): Section {
  const derivedSteps = listDerivedSteps(section, content).map(({ text, afterRow, isEarly }, index) => ({
    isEarly,
    step: { id: createDerivedStepId(section, index), text, afterRowId: afterRow?.id ?? null },
  }));
  const selectSteps = (isEarly: boolean): Step[] =>
    derivedSteps.filter((entry) => entry.isEarly === isEarly).map(({ step }) => step);
  const copyCount = countSectionCopies(section, content);
  return {
    ...section,
    copyCount: Math.max(1, copyCount),
    steps: [...selectSteps(true), ...section.steps, ...selectSteps(false)],
  };
}

function createStepSection(id: string, name: string, texts: readonly string[]): Section {
  const steps = texts.map((text, index) => ({ id: `${id}-${index + 1}`, text, afterRowId: null }));
  return { id, name, constructionType: 'flatRows', copyCount: 1, rows: [], steps, rowRepeats: [] };
}

function createColorwaySection(piece: ShapedPiece, content: PatternContent): Section {
  const id = createMotifSectionId(piece.section, 'colorways');
  return createStepSection(id, `${piece.section.name} versions`, describeMotifVariants(piece, content));
}

function createJoiningSection(piece: ShapedPiece, content: PatternContent): Section {
  const texts = [...describeMotifJoining(piece, content), ...describeEarlyShaping(piece, content)];
  const id = createMotifSectionId(piece.section, 'joining');
  return createStepSection(id, `Joining the ${getMotifNoun(piece, content)}`, texts);
}

/** The steps of a section apply to each copy, so those that concern all its motifs get sections of their own. */
function addMotifSections(section: Section, content: PatternContent): Section[] {
  const motifPieces = buildPieces(content).shapedPieces.filter(({ definition }) => definition.motifs);
  const colorwaySections = motifPieces
    .filter((piece) => piece.section === section)
    .map((piece) => createColorwaySection(piece, content));
  const joiningSections = motifPieces
    .filter((piece) => findLastSection(piece, content) === section)
    .map((piece) => createJoiningSection(piece, content));
  return [
    ...colorwaySections.filter(({ steps }) => steps.length > 0),
    completeSection(section, content),
    ...joiningSections,
  ];
}

function listAssemblyTexts(content: PatternContent): string[] {
  const { shapedPieces } = buildPieces(content);
  const pieces = content.sections.flatMap((section) => shapedPieces.filter((piece) => piece.section === section));
  const attachments = pieces.map((piece) => {
    const { parent, definition } = piece;
    const sewingText = parent && isSewnOn(definition.attach) ? describeAttachment(piece, parent, content) : undefined;
    return joinWords(addNote(sewingText, definition.attach?.note), describeBend(piece, content));
  });
  const details = pieces.flatMap((piece) =>
    (piece.definition.details ?? [])
      .filter(({ kind }) => kind !== 'safetyEyes')
      .map((detail) => describeDetail(detail, piece, referToPiece(piece, content), content)),
  );
  const shaping = pieces.flatMap((piece) => (isShapedEarly(piece, content) ? [] : describeShaping(piece, content)));
  return [...shaping, ...attachments.filter(Boolean), ...details];
}

/**
 * Returns the sections of `content` with everything that its assembly data implies: the number of copies, the steps
 * among the rows, and a last section that puts the item together and ends with `finishingTexts`.
 */
export function addInstructions(content: PatternContent, finishingTexts: readonly string[]): Section[] {
  const hasSewnPiece = content.assembly?.pieces.some(({ attach }) => isSewnOn(attach));
  const weavesInEnds = finishingTexts.some((text) => WEAVING_WORDS.test(text));
  const texts = [...listAssemblyTexts(content), ...(weavesInEnds ? [] : ['Weave in all the ends.']), ...finishingTexts];
  const closingSection = createStepSection(CLOSING_SECTION_ID, hasSewnPiece ? 'Assembly' : 'Finishing', texts);
  return [...content.sections.flatMap((section) => addMotifSections(section, content)), closingSection];
}
