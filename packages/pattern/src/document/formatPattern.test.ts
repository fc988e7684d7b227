import { expect, it } from 'vitest';

import { formatPattern, formatSection, formatSectionHeading } from './formatPattern';
import { importPattern } from './importPattern';
import { BLOG_PATTERN } from './testing/blogPattern';
import { createIdSequence } from './testing/createIdSequence';

const importText = (text) => importPattern(text, { createId: createIdSequence() });

it('writes the heading, steps, remarks and unnumbered labels of a section', () => {
  expect(formatSection(importText(BLOG_PATTERN).sections[1]).split('\n')).toEqual([
    'FEET (make 4)',
    'With B, ch 4.',
    'Row 1 (RS): sc in 2nd ch from hook and in each ch across, turn (3)',
    'Row 2: ch 1, sc in each st across, turn (3)',
    'Repeat Row 2 twice more.',
    'Next row: ch 1, sc3tog (1)',
  ]);
});

it('splits a range at a row that was edited', () => {
  const [section] = importText('Rnds 1-5: 9 sc').sections;
  section.rows[2].text = '9 hdc';
  expect(formatSection(section)).toBe('Rnds 1-2: 9 sc\nRnd 3: 9 hdc\nRnds 4-5: 9 sc');
});

it('writes text that imports as the same content', () => {
  const content = importText(BLOG_PATTERN);
  expect(importText(formatPattern(content))).toEqual(content);
});

it.each([
  ['Ears', 'Ears (make 2)'],
  ['Ears (make 2, in pink)', 'Ears (make 2, in pink)'],
])('states the copy count of %j once', (name, expected) => {
  expect(formatSectionHeading(name, 2)).toBe(expected);
});

it('writes the hook when a note names only another hook', () => {
  const content = { ...importText('Rnd 1: 6 sc in ring'), hookMm: 4, notes: ['For a larger hat, use a 4.5 mm hook.'] };
  expect(formatPattern(content)).toContain('Hook: 4 mm');
});
