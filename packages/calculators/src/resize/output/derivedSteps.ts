import type { Task } from '@crochet/geometry';
import {
  addInstructions,
  isDerivedSection,
  isDerivedStep,
  listWorkedPiecesInSteps,
  reuseWorkedPieces,
} from '@crochet/geometry/model';
import type { PatternContent, Section } from '@crochet/pattern';

import { ResizeError } from '../ResizeError';

/** A pattern as it was before `addInstructions`. */
export interface BareContent {
  content: PatternContent;
  /** `null` for a pattern without derived steps. */
  finishingTexts: string[] | null;
}

const WEAVING_STEP = /^Weave in\b/;

function listStepTexts(sections: readonly Section[]): string[] {
  return sections.flatMap(({ steps }) => steps.map(({ text }) => text));
}

/**
 * Removes the steps that follow from the assembly data, so that they can be derived again for the new size.
 *
 * @throws {ResizeError} When the user has reworded one of them, since deriving it again would lose the edit.
 */
export function* removeDerivedSteps(original: PatternContent): Task<BareContent> {
  const derivedSections = original.sections.filter(isDerivedSection);
  if (!original.assembly || derivedSections.length === 0) {
    return { content: original, finishingTexts: null };
  }
  const sections = original.sections
    .filter((section) => !isDerivedSection(section))
    .map((section) => ({ ...section, steps: section.steps.filter((step) => !isDerivedStep(step)) }));
  const content = { ...original, sections };
  yield* listWorkedPiecesInSteps(original);
  reuseWorkedPieces(content, original);
  const derivedTexts = listStepTexts(addInstructions(content, []));
  const originalTexts = listStepTexts(original.sections);
  const editedText = derivedTexts.find((text) => !originalTexts.includes(text) && !WEAVING_STEP.test(text));
  if (editedText !== undefined) {
    throw new ResizeError('fixedDesign', `the derived step "${editedText}" was edited`);
  }
  return { content, finishingTexts: listStepTexts(derivedSections).filter((text) => !derivedTexts.includes(text)) };
}
