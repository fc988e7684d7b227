import { describe, expect, it } from 'vitest';
import { parsePattern } from '../document/parsePattern';
import { checkDocument } from './checkDocument';

import { checkLines, checkRoundAfter, checkRowAfter } from './testing/checkLines';

function listIssues(lines, options) {
  return checkLines(lines, options).issues.map(({ rowIndex, rule }) => `${rowIndex} ${rule}`);
}

describe('rules', () => {
  it('reports the produced count as expected and the stated total as found', () => {
    expect(checkRoundAfter(12, 'sc 5, inc (12)').issue).toMatchObject({
      kind: 'countMismatch',
      expected: 7,
      found: 12,
      consumedCount: 6,
      previousCount: 12,
    });
  });

  it('reports a round that does not consume the previous one', () => {
    expect(checkRoundAfter(12, 'dc 6 (6)').issue).toMatchObject({ rule: 'previousRowFits', expected: 12, found: 6 });
  });

  it('reports the stitches that the nearest whole number of passes needs', () => {
    expect(checkRoundAfter(20, '(2 sc, inc) around').issue).toMatchObject({
      kind: 'badRepeat',
      expected: 21,
      found: 20,
    });
  });

  it('reports a repeat that does not fit the foundation chain', () => {
    const lines = ['Ch 15.', 'Row 1: Sc in 2nd ch from hook, *skip 1 ch, 2 sc in next ch; rep from * across, turn.'];

    expect(checkLines(lines).issues).toMatchObject([{ kind: 'badRepeat', expected: 15, found: 14 }]);
  });

  it('reports a foundation chain that is too short', () => {
    const lines = ['Ch 12.', 'Row 1: Sc in 2nd ch from hook, sc in next 10 ch, 2 sc in last ch, turn.'];

    expect(checkLines(lines).issues).toMatchObject([{ rule: 'previousRowFits', expected: 11, found: 12 }]);
  });

  it('reports the span of an unknown word and no count', () => {
    expect(checkRoundAfter(12, '(sc, zorp) x 6 (18)')).toMatchObject({
      status: 'unchecked',
      producedCount: null,
      issue: { kind: 'unknownToken', unknownSpans: [{ start: 5, end: 9 }] },
    });
  });

  it('reports a shell that the pattern does not define', () => {
    expect(checkRoundAfter(12, '(sc, shell in next st) x 6').issue.kind).toBe('unknownToken');
  });

  it.each([
    ['missing', [1, 2, 4, 5], { expected: 3, found: 4 }],
    ['duplicated', [1, 2, 2, 3], { expected: 3, found: 2 }],
    ['mistyped', [1, 2, 4, 4, 5], { expected: 3, found: 4 }],
  ])('reports a %s row number once', (_, rowNumbers, finding) => {
    const lines = rowNumbers.map((rowNumber) => `Rnd ${rowNumber}: 6 sc (6)`);

    expect(checkLines(lines).issues).toMatchObject([{ kind: 'rowNumbering', ...finding }]);
  });

  it('reports the first size that has an issue', () => {
    const lines = ['Row 1: Sc across, turn—20 (24, 28) sc.', 'Row 2: 2 sc in first st, sc across—21 (25, 30) sc.'];

    expect(checkLines(lines).issues).toMatchObject([{ sizeIndex: 2, expected: 29, found: 30 }]);
  });
});

describe('one issue for one error', () => {
  it('continues from the computed count after a wrong total', () => {
    const lines = ['Rnd 1: 6 sc in MR (6)', 'Rnd 2: 6 inc (14)', 'Rnd 3: sc around', 'Rnd 4: (sc, inc) x 6 (18)'];

    expect(listIssues(lines)).toEqual(['2 totalMatches']);
  });

  it('continues from the stated total after a wrong instruction', () => {
    expect(listIssues(['Rnd 1: 6 sc in MR (6)', 'Rnd 2: 5 inc (12)', 'Rnd 3: (sc, inc) x 6 (18)'])).toEqual([
      '2 totalMatches',
    ]);
  });

  it('reports a range once', () => {
    expect(listIssues(['Rnd 1: 8 sc in MR (8)', 'Rnds 2-5: 7 sc (8)'])).toEqual(['2 previousRowFits']);
  });

  it('resumes from the total of a row that it cannot count', () => {
    expect(listIssues(['Rnd 1: 6 zorp (12)', 'Rnd 2: sc around (13)'])).toEqual(['1 knownTokens', '2 totalMatches']);
  });
});

describe('interpretations', () => {
  it('leaves an open-ended first row unchecked, without copying its total', () => {
    expect(checkLines(['Rnd 7: sc in each st (30)']).rows).toMatchObject([
      { status: 'unchecked', issue: null, producedCount: null, statedCount: 30 },
    ]);
  });

  it('accepts a flat row that turns early', () => {
    expect(checkRowAfter(20, 'Ch 1, sc in next 8 sts, turn (8)').status).toBe('verified');
  });

  it('applies a note about the turning chain', () => {
    const lines = ['Note: Ch 3 at beg of rnd does not count as a stitch.', 'Rnd 1: Ch 3, 12 dc in magic ring, join.'];

    expect(checkLines(lines).rows[0].producedCount).toBe(12);
  });

  it('does not take the chain of a note for a foundation', () => {
    const lines = [
      'Ch 20.',
      'Ch 3 at beg of row counts as dc.',
      'Row 1: Dc in 4th ch from hook and in each ch across.',
    ];

    expect(checkLines(lines).rows[0].producedCount).toBe(18);
  });

  it('holds a designer to the meaning of "repeat N times" that two totals confirmed', () => {
    const lines = [
      'Rnd 2: 6 inc (12)',
      'Rnd 3: (sc, inc) repeat 6 times (18)',
      'Rnd 4: (2 sc, inc) repeat 6 times (24)',
      'Rnd 5: (3 sc, inc) repeat 5 times (30)',
    ];

    expect(listIssues(lines)).toEqual(['5 totalMatches']);
  });

  it('reports nothing after prose that may change the count', () => {
    const lines = ['Rnd 1: 8 sc in MR (8)', 'Ch 3 and join to the other leg.', 'Rnd 2: sc in each st around (22)'];

    expect(listIssues(lines)).toEqual([]);
  });

  it('reports nothing for a row with a step in unfamiliar words', () => {
    expect(checkRoundAfter(7, 'sc 3, do a twirl, sc 3 (7)')).toMatchObject({ status: 'unchecked', issue: null });
  });

  it('counts the selected size', () => {
    const lines = ['Ch 21 (25, 29).', 'Row 1: Sc in 2nd ch from hook and in each ch across.'];

    expect(checkLines(lines, { sizeIndex: 1 }).rows[0].producedCount).toBe(24);
  });

  it('counts a stitch that the options define', () => {
    const extraStitches = [{ token: 'Zorp st', consumedCount: 2, producedCount: 3 }];

    const { rows } = checkLines(['Rnd 1: 6 sc in MR', 'Rnd 2: (sc, zorp st) x 2'], { extraStitches });

    expect(rows[1]).toMatchObject({ status: 'verified', producedCount: 8, consumedCount: 6 });
  });
});

it('summarizes the rows by status', () => {
  const { summary } = checkLines(['Rnd 1: 6 sc in MR (6)', 'Rnds 2-3: 6 sc (6)', 'Rnd 4: 6 inc (13)', 'Rnd 5: zorp']);

  expect(summary).toEqual({ verifiedCount: 3, issueCount: 1, uncheckedCount: 1 });
});

it('checks a replacement against the first following row that has a total', () => {
  const result = checkLines(['Rnd 1: 6 sc in MR (6)', 'Rnd 2: 5 inc (12)', 'Rnd 3: sc around', 'Rnd 4: 12 sc (12)']);

  const replacement = result.checkReplacement(result.issues[0].source, '5 inc, sc (11)');

  expect(replacement.rows).toMatchObject([{ status: 'verified' }]);
  expect(replacement.checkNextRow()).toMatchObject({ rowIndex: 4, status: 'issue' });
});

describe('limits', () => {
  it.each([
    ['[[sc] × 9999] × 9999', 'tooManyStitches'],
    ['[[skip 1] × 9999] × 9999, sc', 'tooManyStitches'],
    ['sc, repeat, '.repeat(12), 'nestingTooDeep'],
    ['sc 10001', 'tooManyStitches'],
    ['ch 99999999999, sc in 2nd ch from hook', 'tooManyStitches'],
    [`${'('.repeat(9)}sc${') x 1'.repeat(9)}`, 'nestingTooDeep'],
  ])('rejects %s', (text, code) => {
    expect(() => checkLines([`Rnd 2: ${text}`])).toThrow(expect.objectContaining({ code }));
  });

  it('counts a row of exactly 10,000 stitches', () => {
    const lines = ['Ch 10001.', 'Row 1: Sc in 2nd ch from hook and in each ch, turn.', 'Row 2: (sc, dc) across.'];

    expect(checkLines(lines).rows[1].producedCount).toBe(10_000);
  });
});

it('counts a special stitch by its stored counts and not by its definition', () => {
  const specialStitches = [
    { name: 'zorp', definition: '5 dc in next st', counts: { consumedCount: 2, producedCount: 3 } },
  ];
  const document = { ...parsePattern('Rnd 1: 6 sc in MR\nRnd 2: (sc, zorp) x 2'), specialStitches };
  expect(checkDocument(document).rows[1]).toMatchObject({ consumedCount: 6, producedCount: 8 });
});
