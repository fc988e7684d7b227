import type { RowAnchor } from '@crochet/contracts';
import type { PatternContent, Section } from '@crochet/pattern';

import { getSectionName } from '../../patterns/patternLabels';

/** Identifies one copy of a section, such as the second arm. */
export type SectionCopyKey = Pick<RowAnchor, 'sectionId' | 'copyIndex'>;

const IRREGULAR_SINGULARS = new Map([
  ['antennae', 'antenna'],
  ['booties', 'bootie'],
  ['feet', 'foot'],
  ['halves', 'half'],
  ['hooves', 'hoof'],
  ['leaves', 'leaf'],
  ['lens', 'lens'],
  ['lenses', 'lens'],
  ['teeth', 'tooth'],
]);
const LAST_WORD = /[a-z]+$/i;
const IES_SUFFIX = /(?<=r|d)ies$/;
const PLURAL_SUFFIX = /(?<=ch|sh|x)es$|(?<![su])s$/;

/** Returns every copy of every section in written order. A blank project (`pattern` is `null`) has one entry. */
export function listSectionCopies(pattern: PatternContent | null): SectionCopyKey[] {
  if (!pattern) {
    return [{ sectionId: null, copyIndex: 0 }];
  }
  return pattern.sections.flatMap(({ id, copyCount }) =>
    Array.from({ length: copyCount }, (_, copyIndex) => ({ sectionId: id, copyIndex })),
  );
}

export function isSameSectionCopy(first: SectionCopyKey, second: SectionCopyKey): boolean {
  return first.sectionId === second.sectionId && first.copyIndex === second.copyIndex;
}

/** Returns "Head", "Arm 1 of 2", or "Piece 3" for a section without a heading. */
export function formatSectionCopyName(section: Section, sectionIndex: number, copyIndex: number): string {
  if (section.copyCount === 1) {
    return getSectionName(section, sectionIndex);
  }
  const name = section.name.replace(LAST_WORD, singularizeWord) || 'Piece';
  return `${name} ${copyIndex + 1} of ${section.copyCount}`;
}

function singularizeWord(word: string): string {
  const plural = word.toLowerCase();
  const singular = IRREGULAR_SINGULARS.get(plural) ?? plural.replace(IES_SUFFIX, 'y').replace(PLURAL_SUFFIX, '');
  return word === word.toUpperCase() ? singular.toUpperCase() : word.charAt(0) + singular.slice(1);
}
