import fc from 'fast-check';
import { expect, it } from 'vitest';

import { importPattern } from '../document/importPattern';
import { PatternError } from '../document/patternError';
import { BLOG_PATTERN } from '../document/testing/blogPattern';
import { createIdSequence } from '../document/testing/createIdSequence';
import { patternContentSchema } from '../schema/pattern';
import { applyFirstFixes } from './applyFix';
import { checkPatternText } from './checkPattern';

const OPTIONS = { seed: 1, numRuns: 150 };

const NOTATIONS = [
  (round) => `Rnd ${round.index}: (${round.runLength} sc, inc) x ${round.passCount} (${round.total})`,
  (round) => `${round.index}) [sc ${round.runLength}, inc] × ${round.passCount} [${round.total}]`,
  (round) =>
    `Round ${round.index}: [Sc in next ${round.runLength} sts, 2 sc in next st] ${round.passCount} times—${round.total} sc.`,
  (round) =>
    `${round.index}th rnd: Ch 1. (1 sc in each of next ${round.runLength} sc. 2 sc in next sc) ${round.passCount} times. Join. ${round.total} sc.`,
];

/** Rounds 6 to 11 of a flat circle, and the position of a round that has a neighbor on each side. */
const circleArbitrary = fc.record({
  rounds: fc
    .integer({ min: 5, max: 12 })
    .map((passCount) =>
      [6, 7, 8, 9, 10, 11].map((index) => ({ index, runLength: index - 2, passCount, total: index * passCount })),
    ),
  formatRound: fc.constantFrom(...NOTATIONS),
  position: fc.integer({ min: 1, max: 4 }),
});
const offsetArbitrary = fc.constantFrom(-2, -1, 1, 2);

function formatCircle({ rounds, formatRound, position }, field = 'total', offset = 0) {
  const changedRound = { ...rounds[position], [field]: rounds[position][field] + offset };
  return rounds.with(position, changedRound).map(formatRound).join('\n');
}

function summarize(text) {
  return checkPatternText(text).rows.map((row) => [
    row.sectionIndex,
    row.rowIndex,
    row.producedCount,
    row.statedCount,
    row.status,
  ]);
}

function ignorePatternError(action) {
  try {
    action();
  } catch (error) {
    if (!(error instanceof PatternError)) {
      throw error;
    }
  }
}

const FRAGMENTS = [
  ...new Set(BLOG_PATTERN.split(' ')),
  '\n',
  '*',
  '**',
  'rep from *',
  '0',
  '9999',
  '-',
  'last',
  '\nRow 0:',
  'İ',
  '😀',
];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(fc.constantFrom(...FRAGMENTS), { size: 'medium' }).map((fragments) => `Row 1: ${fragments.join(' ')}`),
);

it('throws nothing but a PatternError for any text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(() => ignorePatternError(() => checkPatternText(text))).not.toThrow();
    }),
    OPTIONS,
  );
});

it('imports any accepted text as valid content', () => {
  fc.assert(
    fc.property(textArbitrary, (text) =>
      ignorePatternError(() => {
        const content = importPattern(text, { createId: createIdSequence() });
        expect(patternContentSchema.safeParse(content).error).toBeUndefined();
      }),
    ),
    OPTIONS,
  );
});

it('finds no issue in a correct pattern', () => {
  fc.assert(
    fc.property(circleArbitrary, (circle) => {
      expect(checkPatternText(formatCircle(circle)).issues).toEqual([]);
    }),
    OPTIONS,
  );
});

it('finds exactly one issue, in the row whose total was changed', () => {
  fc.assert(
    fc.property(circleArbitrary, offsetArbitrary, (circle, offset) => {
      const { issues } = checkPatternText(formatCircle(circle, 'total', offset));
      expect(issues.map((issue) => issue.rowIndex)).toEqual([circle.rounds[circle.position].index]);
    }),
    OPTIONS,
  );
});

it('restores a pattern in which one number was changed', () => {
  fc.assert(
    fc.property(
      circleArbitrary,
      fc.constantFrom('runLength', 'passCount', 'total'),
      offsetArbitrary,
      (circle, field, offset) => {
        const text = formatCircle(circle, field, offset);
        expect(applyFirstFixes(text, checkPatternText(text).issues)).toBe(formatCircle(circle));
      },
    ),
    OPTIONS,
  );
});

it('gives the same result at any wrapping width', () => {
  fc.assert(
    fc.property(circleArbitrary, fc.integer({ min: 20, max: 70 }), (circle, width) => {
      const text = formatCircle(circle);
      const wrappedText = text.replace(new RegExp(`(.{1,${width}})(?: |\n|$)`, 'g'), '$1\n');
      expect(summarize(wrappedText)).toEqual(summarize(text));
    }),
    OPTIONS,
  );
});

it.each([
  ['upper case', (text) => text.toUpperCase()],
  ['lower case', (text) => text.toLowerCase()],
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['blank lines', (text) => text.replaceAll('\n', '\n\n')],
  ['indentation and trailing spaces', (text) => text.replaceAll('\n', '  \n\t')],
  ['double spaces', (text) => text.replaceAll(' ', '  ')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['smart punctuation', (text) => text.replaceAll('-', '–').replaceAll(' x ', ' × ').replaceAll('"', '”')],
  [
    'full-width characters',
    (text) => text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)),
  ],
])('gives the same result with %s', (_, transform) => {
  const text = BLOG_PATTERN.replace('x 6 (18)', 'x 6 (19)');
  expect(summarize(transform(text))).toEqual(summarize(text));
});
