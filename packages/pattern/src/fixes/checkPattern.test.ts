import { describe, expect, it } from 'vitest';

import { formatSection } from '../document/formatPattern';
import { importPattern } from '../document/importPattern';
import { BLOG_PATTERN } from '../document/testing/blogPattern';
import { createIdSequence } from '../document/testing/createIdSequence';
import { applyFirstFixes, applyFix, applyFixToPattern } from './applyFix';
import { checkPattern, checkPatternText } from './checkPattern';

const getFirstFix = (text) => checkPatternText(text).issues[0]?.fixes[0];
const correctText = (text) => applyFirstFixes(text, checkPatternText(text).issues);
const importText = (text) => importPattern(text, { createId: createIdSequence() });

describe('the first fix', () => {
  it.each([
    ['a run inside a repeat', 24, '(2 sc, inc) x 6 (30)', '(3 sc, inc) x 6 (30)'],
    ['a doubled increase', 12, '(1 sc, 2 inc) around (18)', '(1 sc, 1 inc) around (18)'],
    ['a multiplier', 24, '(3 sc, inc) x 5 (30)', '(3 sc, inc) x 6 (30)'],
    ['a total', 24, '(3 sc, inc) x 6 (32)', '(3 sc, inc) x 6 (30)'],
    [
      'the only written 1',
      8,
      '[sc in next st, 1 sc in next st] 4 times (12)',
      '[sc in next st, 2 sc in next st] 4 times (12)',
    ],
    [
      'the total of a symmetric row',
      3,
      '2 sc in first st, 3 sc in next st, 2 sc in last st (8)',
      '2 sc in first st, 3 sc in next st, 2 sc in last st (7)',
    ],
    [
      'a run that should not increase',
      12,
      '3 dc in first st, 2 dc in each of next 10 sts, 3 dc in last st (16)',
      '3 dc in first st, 1 dc in each of next 10 sts, 3 dc in last st (16)',
    ],
    [
      'the run that has no equal at the other end',
      50,
      '6 sc, inc, 7 sc, inc, 21 sc, inc, 7 sc, inc, 6 sc (54)',
      '6 sc, inc, 7 sc, inc, 20 sc, inc, 7 sc, inc, 6 sc (54)',
    ],
    ['the run before "sc 2 tog"', 20, '[sc 2, sc 2 tog] around (16)', '[sc 3, sc 2 tog] around (16)'],
    ['transposed digits', 45, '54 sc (45)', '45 sc (45)'],
    ['inc written for dec', 32, '(6sc, inc) x 4 [28]', '(6sc, dec) x 4 [28]'],
    ['dc written for dec', 12, 'dc 6 (6)', 'dec 6 (6)'],
    ['an omitted count', 18, '(sc, inc) x 6 (24)', '(2 sc, inc) x 6 (24)'],
    ['an omitted increase', 24, '(3 sc) x 6 (30)', '(3 sc, inc) x 6 (30)'],
    [
      'an open repeat',
      35,
      '*sc in next 5 sts, inc; rep from * around (42)',
      '*sc in next 4 sts, inc; rep from * around (42)',
    ],
    [
      'a run that should be one stitch',
      18,
      '[sc in next 2 sts, sc2tog] 6 times (12)',
      '[sc in next st, sc2tog] 6 times (12)',
    ],
    [
      'one stitch that should be a run',
      24,
      '[sc in next st, sc2tog] 6 times (18)',
      '[sc in next 2 sts, sc2tog] 6 times (18)',
    ],
    ['"twice"', 12, '(3 sc, inc) twice (15)', '(3 sc, inc) 3 times (15)'],
    ['two errors', 12, 'sc 5, inc (12)', 'sc 12 (12)'],
  ])('corrects %s', (_, previousCount, row, expected) => {
    expect(getFirstFix(`Rnd 4: ${previousCount} sc (${previousCount})\nRnd 5: ${row}`)?.text).toBe(expected);
  });

  it('changes the instruction when the next row fits the stated total', () => {
    expect(getFirstFix('Rnd 1: 6 sc in ring (8)\nRnd 2: 8 inc (16)').text).toBe('8 sc in ring (8)');
  });

  it('changes the total when the next row fits the instruction', () => {
    expect(getFirstFix('Rnd 1: 6 sc in ring (8)\nRnd 2: 6 inc (12)').text).toBe('6 sc in ring (6)');
  });

  it('changes only the size that is wrong', () => {
    const text =
      'Row 1: Ch 1, sc across, turn—20 (24, 28) sc.\nRow 2: Ch 1, 2 sc in first st, sc in each st, turn—21 (25, 30) sc.';
    expect(getFirstFix(text).text).toBe('Ch 1, 2 sc in first st, sc in each st, turn—21 (25, 29) sc.');
  });

  it('spans the whole number that changed', () => {
    expect(getFirstFix('Rnd 4: 18 sc (18)\nRnd 5: sc 19 (18)').editedSpan).toEqual({ start: 3, end: 5 });
  });
});

describe('applying fixes to text', () => {
  it('keeps the line breaks of a wrapped row', () => {
    const text = 'Rnd 4: 24 sc (24)\r\nRnd 5: (3 sc,\r\ninc) x 5 (30)\r\n';
    expect(applyFix(text, getFirstFix(text))).toBe('Rnd 4: 24 sc (24)\r\nRnd 5: (3 sc,\r\ninc) x 6 (30)\r\n');
  });

  it('corrects several rows at once', () => {
    const text = BLOG_PATTERN.replace('(sc, inc) x 6', '(sc, inc) x 16').replace('(sc, dec)', '(sc, inc)');
    expect(correctText(text)).toBe(BLOG_PATTERN);
  });

  it('renumbers one mistyped row', () => {
    expect(correctText('2nd row: 9 sc\n2nd row: 9 sc\n4th row: 9 sc')).toBe(
      '2nd row: 9 sc\n3rd row: 9 sc\n4th row: 9 sc',
    );
  });

  it('renumbers the rows after a skipped number', () => {
    expect(correctText('R2: 9 sc\nR4: 9 sc\nR5-6: 9 sc')).toBe('R2: 9 sc\nR3: 9 sc\nR4-5: 9 sc');
  });

  it('corrects the start of a range', () => {
    expect(correctText('R5: 9 sc\nR5-8: 9 sc\nR9: 9 sc')).toBe('R5: 9 sc\nR6-8: 9 sc\nR9: 9 sc');
  });
});

describe('a stored pattern', () => {
  it('has the same counts as its text', () => {
    const listCounts = ({ rows }) =>
      rows.map(({ rowIndex, producedCount, status }) => [rowIndex, producedCount, status]);
    expect(listCounts(checkPattern(importText(BLOG_PATTERN)))).toEqual(listCounts(checkPatternText(BLOG_PATTERN)));
  });

  it.each([
    ['every row of a range', 'Rnd 4: 9 sc (9)\nRnds 5-7: sc around (8)', 'Rnd 4: 9 sc (9)\nRnds 5-7: sc around (9)'],
    ['row numbers', 'Rnd 4: 9 sc\nRnds 6-7: 9 sc', 'Rnd 4: 9 sc\nRnds 5-6: 9 sc'],
  ])('takes a fix of %s', (_, text, expected) => {
    const pattern = importText(text);
    const [issue] = checkPattern(pattern).issues;
    expect(formatSection(applyFixToPattern(pattern, issue, issue.fixes[0]).sections[0])).toBe(expected);
  });
});

it('prefers an even count for a ring that no later round confirms', () => {
  expect(getFirstFix('Rnd 1: 6 sc in ring (7)').text).toBe('6 sc in ring (6)');
});
