import type { Row, Section, Step } from '@crochet/pattern';

export interface DerivedStep {
  text: string;
  /** `null` for a step before the first row. */
  afterRow: Row | null;
  /** True when it precedes the designer's steps after the same row. */
  isEarly: boolean;
}

/** The id of the section that `addInstructions` appends. */
export const CLOSING_SECTION_ID = 'assembly';
const DERIVED_STEP_ID = /-step-\d+$/;
const MOTIF_SECTION_KINDS = ['colorways', 'joining'] as const;

export function createDerivedStepId(section: Section, index: number): string {
  return `${section.id}-step-${index + 1}`;
}

export function isDerivedStep({ id }: Step): boolean {
  return DERIVED_STEP_ID.test(id);
}

export function createMotifSectionId(motifSection: Section, kind: (typeof MOTIF_SECTION_KINDS)[number]): string {
  return `${motifSection.id}-${kind}`;
}

/** True for a section that `addInstructions` adds. */
export function isDerivedSection({ id, rows }: Section): boolean {
  const isMotifSection = rows.length === 0 && MOTIF_SECTION_KINDS.some((kind) => id.endsWith(`-${kind}`));
  return isMotifSection || id === CLOSING_SECTION_ID;
}

/** Returns true for the section that lists a motif's colorways in words. */
export function isColorwaySection({ id, rows }: Section): boolean {
  return rows.length === 0 && id.endsWith('-colorways');
}
