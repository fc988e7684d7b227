import type { PatternContent, Section } from '@crochet/pattern';

import type { ContentRule, RuleViolation } from './contentRule';

const REQUIRED_FIELDS = [
  'description',
  'category',
  'difficulty',
  'yarnWeight',
  'hookMm',
  'gauge',
  'finishedSize',
] as const;
const SENTENCE_END = /[.!?](?:\s|$)/g;
/** A total in any unit, such as "(6 shells)". */
const BRACKETED_TOTAL = /\(\d+[^()]*\)\W*$/;
const WORD_SEPARATOR = /\W+/;

function checkSection(
  { name, rows, steps, rowRepeats }: Section,
  { colors, assembly }: PatternContent,
): RuleViolation[] {
  const openingWords = [...steps.filter(({ afterRowId }) => afterRowId === null), ...rows.slice(0, 1)].flatMap(
    ({ text }) => text.split(WORD_SEPARATOR),
  );
  const lacksColor = rows.length > 0 && colors.length > 1 && !colors.some(({ key }) => openingWords.includes(key));
  const hasOpenRepeat = assembly !== undefined && rowRepeats.some(({ rowCount }) => rowCount === null);
  return [
    ...rows
      .filter(
        ({ repeatOf, expectedStitches, text }) =>
          repeatOf === undefined && expectedStitches === undefined && !BRACKETED_TOTAL.test(text),
      )
      .map(({ index }) => ({ rowIndex: index, message: 'states no total' })),
    ...(lacksColor ? [{ message: 'does not say which colour it starts with' }] : []),
    ...(hasOpenRepeat ? [{ message: 'repeats rows without saying how many; give the range, as in "Rows 4-90"' }] : []),
  ].map((violation) => ({ sectionName: name, ...violation }));
}

/** Positions and notes refer to a section by its id, which is derived from the letters and digits of its name. */
function listNameConflicts(sections: readonly Section[]): string[] {
  return sections.flatMap(({ id, name }, index) => {
    const earlier = sections.slice(0, index).find((other) => other.name === name || other.id === id);
    if (!earlier) return [];
    return earlier.name === name
      ? `two sections are named "${name}"`
      : `the sections "${earlier.name}" and "${name}" get the same id; rename one`;
  });
}

/** The color of a button takes no yarn, so no material has its key. */
function listUnusedColorKeys({ colors, materials, assembly }: PatternContent): string[] {
  const details = assembly?.pieces.flatMap((piece) => piece.details ?? []) ?? [];
  const buttons = details.filter((detail) => detail.kind === 'button');
  const usedKeys = new Set([...materials.map(({ colorKey }) => colorKey), ...buttons.map(({ color }) => color)]);
  return colors.length > 1 ? colors.map(({ key }) => key).filter((key) => !usedKeys.has(key)) : [];
}

/** A library pattern can be made from its text alone. */
export const checkCompleteness: ContentRule = (content) => {
  const { description, sections } = content;
  const messages = [
    ...REQUIRED_FIELDS.filter((field) => content[field] === undefined).map((field) => `has no ${field}`),
    ...(description && (description.match(SENTENCE_END)?.length ?? 0) < 2
      ? ['the description needs two sentences']
      : []),
    ...listUnusedColorKeys(content).map((key) => `colour ${key} is never used, or is missing from the materials`),
    ...listNameConflicts(sections),
  ];
  return [
    ...messages.map((message) => ({ message })),
    ...sections.flatMap((section) => checkSection(section, content)),
  ];
};
