import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { collapseWhitespace } from './foldText';
import { parsePattern } from './parsePattern';
import { BLOG_PATTERN } from './testing/blogPattern';
import { listBlocks, listRows } from './testing/listBlocks';

const listRowTexts = (text) => listRows(text).map((row) => collapseWhitespace(row.text));
const listStepTexts = (text) =>
  listBlocks(text)
    .filter(({ kind }) => kind === 'step')
    .map((step) => collapseWhitespace(step.text));
const listSectionNames = (text) => parsePattern(text).sections.map(({ name }) => name);

describe('row labels', () => {
  it.each([
    ['Row 3: 9 sc', [3]],
    ['Round 3. 9 sc', [3]],
    ['Rnd 3 – 9 sc', [3]],
    ['Rnds 6–9: 9 sc', [6, 7, 8, 9]],
    ['Rnd 4 to Rnd 6 (3 rounds): 9 sc', [4, 5, 6]],
    ['Rows 3+4 9 sc', [3, 4]],
    ['Rows 8 and 10: 9 sc', [8, 10]],
    ['Row 3 (WS): 9 sc', [3]],
    ['Rows 5-6 (8, 10): 9 sc', [5, 6]],
    ['3rd rnd: 9 sc', [3]],
    ['6th to 8th rows: 9 sc', [6, 7, 8]],
    ['From 6th to 8th round: 9 sc', [6, 7, 8]],
    ['2nd dec rnd: 9 sc', [2]],
    ['Rw 3: 9 sc', [3]],
    ['2nd row--9 sc', [2]],
    ['Third round: 9 sc', [3]],
    ['3) 9 sc', [3]],
    ['6,7) 9 sc', [6, 7]],
    ['7. – 8. 9 sc', [7, 8]],
    ['3.round: 9 sc', [3]],
    ['3 | 9 sc', [3]],
    ['8 – 9 rows / 2 rows / – 9 sc', [8, 9]],
    ['R3 9 sc', [3]],
    ['R6- 9 sc', [6]],
    ['R6-9 9 sc', [6, 7, 8, 9]],
    ['R6–R7: 9 sc', [6, 7]],
    ['4. Round 3: 9 sc', [3]],
    ['Dec Row 2: 9 sc', [2]],
    ['Step 3: 9 sc', [3]],
    ['(3) 9 sc', [3]],
    ['_Rnd 3:_ 9 sc', [3]],
    ['• R3: 9 sc', [3]],
    ['**Rnd 3:** 9 sc', [3]],
    ['<p><b>Rnd 3:</b> 9 sc</p>', [3]],
    ['Ｒｎｄ　３：9 sc', [3]],
  ])('parses %s', (text, rowNumbers) => {
    expect(listRows(text)).toMatchObject([{ rowNumbers, text: '9 sc' }]);
  });

  it('reads a count after a spaced dash as part of the instruction', () => {
    expect(listRows('Row 1 - 2 sc in each st')).toMatchObject([{ rowNumbers: [1], text: '2 sc in each st' }]);
  });

  it('reads a number after a spaced dash as the end of a range when the next label continues from it', () => {
    expect(listRows('Row 2 - 4 sc across\nRow 5 - sc across')[0]).toMatchObject({
      rowNumbers: [2, 3, 4],
      text: 'sc across',
    });
  });

  it('reads two numbers around a slash as a range when the next label continues from the second', () => {
    expect(listRows('Rnd 2/4: sc around\nRnd 5: 6 dec')[0].rowNumbers).toEqual([2, 3, 4]);
  });

  it('does not read a phone number or a product code as a range', () => {
    expect(listRows('555-9999.\n0116-009681\nRow 1: 9 sc')).toHaveLength(1);
  });

  it('marks a range without a last number as open-ended', () => {
    expect(listRows('Rows 3-end: ch 1, sc across')).toMatchObject([{ rowNumbers: [3], isOpenEnded: true }]);
  });

  it('numbers "Next 2 rows" after the row before', () => {
    expect(listRows('Row 4: 9 sc\nNext 2 rows: 9 sc')[1]).toMatchObject({ rowNumbers: [5, 6], isNumbered: false });
  });

  it('gives a foundation row before row 1 the number 0', () => {
    expect(listRows('Foundation row: 9 fsc\nRow 1: 9 sc').map((row) => row.rowNumbers)).toEqual([[0], [1]]);
  });

  it('splits rows that share a line', () => {
    expect(listRowTexts('Rnd 1: 6 sc (6) Rnd 2: 6 inc (12)')).toEqual(['6 sc (6)', '6 inc (12)']);
  });

  it('splits rows whose labels have no colon after a sentence', () => {
    expect(listRowTexts('Row 1—1 dc in each ch. Row 2—2 dc in each st.')).toEqual([
      '1 dc in each ch.',
      '2 dc in each st.',
    ]);
  });

  it('does not read numbered notes or assembly steps as rows', () => {
    expect(listRows(BLOG_PATTERN).map((row) => row.rowNumbers[0])).toEqual([1, 2, 3, 4, 7, 1, 2, 5]);
  });

  it('does not read a sentence about a row as that row', () => {
    expect(listStepTexts('Row 1: 9 sc (9)\nRow 2 is the right side of the sc fabric.')).toEqual([
      'Row 2 is the right side of the sc fabric.',
    ]);
  });
});

describe('rows without labels', () => {
  it('reads a single bare row', () => {
    expect(listRows('sc 5, inc (12)')).toMatchObject([{ rowNumbers: [1], text: 'sc 5, inc (12)' }]);
  });

  it('reads one row a line', () => {
    expect(listRowTexts('sc 12\n[sc, inc] × 6 (18)\nsc in each st')).toEqual([
      'sc 12',
      '[sc, inc] × 6 (18)',
      'sc in each st',
    ]);
  });

  it('reads a row without a total between bare rows in a text that has labels', () => {
    expect(listRowTexts('R1: 6 sc in ring (6)\n- 6 inc (12)\n- sc around\n- 6 dec (6)')).toContain('sc around');
  });

  it('reads a bare row after a labelled one', () => {
    expect(listRows('Rnd 2: 6 inc (12)\n[sc, inc] × 6 (18)').map((row) => row.rowNumbers)).toEqual([[2], [3]]);
  });

  it.each(['Foundation chain: 21', 'Start by chaining 21'])('keeps %j on the first line as a step', (line) => {
    expect(listStepTexts(`${line}\nRow 1: 20 sc`)).toEqual([line]);
  });

  it('keeps a foundation chain as a step', () => {
    expect(listStepTexts('Ch 11\nsc in 2nd ch from hook and in each ch across')).toEqual(['Ch 11']);
  });
});

describe('hard-wrapped lines', () => {
  it.each([
    ['after "next"', 'Row 2: sc in next\n6 sts, turn.'],
    ['before a number that resembles a label', '5th row: With A, ch\n1. Sc2tog. Turn.'],
    ['before a reference that resembles a label', 'Row 5: Work as\nRow 2.'],
    ['before an asterisk', 'Rnd 2: *sc, inc; rep from\n* around.'],
    ['between sentences', '2nd rnd: Ch 1. 2 sc in each sc around.\nJoin with sl st to first sc.'],
    ['before a bracketed total', 'Rnd 2: 6 inc.\n(12 sts)'],
    ['before a bare total', 'Rnd 2: 6 inc\n12'],
    ['after the label', 'Round 2.\n\n6 inc (12)'],
    ['inside the label', 'Row 1: 6 sc.\nShape top: 2nd\nrow: 6 inc.'],
    ['around a remark before the total', 'Rnd 2: 6 inc.\nThe first one is tight.\n(12)'],
  ])('joins a break %s', (_, text) => {
    expect(listRowTexts(text)).toEqual(listRowTexts(text.replace(/\n+(?!Shape)/g, ' ')));
  });

  it('leaves a page footer out of the row that it interrupts', () => {
    expect(listRowTexts('Row 2: sc in each of next\nPage 1 of 2\n6 sts.')).toEqual(['sc in each of next 6 sts.']);
  });

  it('keeps a page footer as a note', () => {
    expect(parsePattern('Row 2: sc in next\nPage 1 of 2\n6 sts.').notes).toEqual(['Page 1 of 2']);
  });

  it('keeps a remark after a complete row as a step', () => {
    expect(listStepTexts('Rnd 9: 6 dec (6)\nstuff firmly\nRnd 10: 6 sc (6)')).toEqual(['stuff firmly']);
  });

  it.each(['3. Leave a long tail', 'Fasten and repeat for the second leg'])(
    'keeps %j out of the row before it',
    (line) => {
      expect(listRowTexts(`1. 6 sc in ring\n2. 6 inc\n${line}`).at(-1)).toBe('6 inc');
    },
  );

  it('moves a row repeat at the end of a row to a step', () => {
    expect(listStepTexts('1st row: Ch 1. Sc2tog. 1 sc in each sc. Turn. Rep last row once more.')).toEqual([
      'Rep last row once more.',
    ]);
  });
});

describe('sections', () => {
  it('starts a section at each heading', () => {
    expect(listSectionNames(BLOG_PATTERN)).toEqual(['BODY', 'FEET', 'Assembly']);
  });

  it.each(['Ears (make 2)', 'Ears - make two:', 'Ears (work 2 alike)', 'Ears x2', 'Ears (2 pieces):', 'Ears\nMake 2'])(
    'reads the copy count of %j',
    (heading) => {
      expect(parsePattern(`Mouse\n\n${heading}\nRnd 1: 6 sc in ring`).sections).toMatchObject([
        { name: 'Ears', copyCount: 2 },
      ]);
    },
  );

  it('reads a heading on the line of the foundation chain', () => {
    const { sections } = parsePattern('Row 9: 4 sc.\nStrap: With A, ch 5.\nRow 1: 4 sc.');
    expect(sections[1]).toMatchObject({ name: 'Strap', blocks: [{ text: 'With A, ch 5.' }, { text: '4 sc.' }] });
  });

  it('keeps a foundation chain with its rows across a subheading', () => {
    expect(parsePattern('Mitt (make 2)\nCh 9.\nFirst Side\nRow 1: 8 sc').sections).toMatchObject([
      { name: 'Mitt', copyCount: 2, blocks: [{ text: 'Ch 9.' }, { text: 'First Side' }, { text: '8 sc' }] },
    ]);
  });

  it('starts a section where the numbering restarts', () => {
    const { sections } = parsePattern('Row 9: 4 sc (4)\nFasten off.\nCh 5.\nRow 1: 4 sc (4)');
    expect(sections.map(({ blocks }) => blocks.map(({ text }) => text))).toEqual([
      ['4 sc (4)', 'Fasten off.'],
      ['Ch 5.', '4 sc (4)'],
    ]);
  });

  it('stays in the section when the numbering continues after a heading', () => {
    expect(listSectionNames('Rnd 9: 40 sc (40)\nBrim\nRnd 10: 40 inc (80)')).toEqual(['']);
  });

  it('keeps commentary after the last row as notes', () => {
    expect(parsePattern('Rnd 1: 6 sc (6)\n\nUsage\nIt makes a good coaster.').notes).toEqual([
      'Usage',
      'It makes a good coaster.',
    ]);
  });

  it('stays in the section when the rounds count down', () => {
    expect(listSectionNames('Round 3: 18 sc\nRound 2: (sc, dec) x 6\nRound 1: 6 dec')).toEqual(['']);
  });
});

describe('rejected input', () => {
  it.each([
    ['emptyText', ' \n\ufeff'],
    ['noRows', 'Preheat the oven.\n1. Mix the flour.\n2. Add 2 eggs.'],
    ['textTooLong', 'a'.repeat(200_001)],
    ['tooManyRows', 'Rows 1-5001: 9 sc'],
    ['tooManyRows', 'Row 1: 9 sc\nRep last row 999999 times.'],
  ])('throws %s', (code, text) => {
    expect(() => parsePattern(text)).toThrow(expect.objectContaining({ code }));
  });
});

it('maps every visible character of a block to the same character of the source', () => {
  const lines = fc.shuffledSubarray([
    ...BLOG_PATTERN.split('\n'),
    'sc in next',
    '**Rnd 9:** 6 sc',
    'Page 1 of 2',
    '(12)',
  ]);
  fc.assert(
    fc.property(lines, fc.constantFrom('\n', '\r\n', ' '), (shuffledLines, separator) => {
      const source = `Row 1: 9 sc\n${shuffledLines.join(separator)}`;
      for (const { text, start } of listBlocks(source)) {
        expect(text.replace(/\S/g, (_, offset) => source[start + offset])).toBe(text);
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
