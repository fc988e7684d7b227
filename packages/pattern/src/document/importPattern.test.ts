import { describe, expect, it } from 'vitest';

import { patternContentSchema } from '../schema/pattern';
import { importPattern } from './importPattern';
import { BLOG_PATTERN } from './testing/blogPattern';
import { createIdSequence } from './testing/createIdSequence';

const importText = (text, options = {}) => importPattern(text, { createId: createIdSequence(), ...options });

it('produces content that the schema accepts', () => {
  expect(patternContentSchema.safeParse(importText(BLOG_PATTERN)).error).toBeUndefined();
});

describe('front matter', () => {
  it.each([
    ['title', 'Pocket Hedgehog'],
    ['designerName', 'Example Studio'],
    ['difficulty', 'easy'],
    ['hookMm', 3.5],
    ['yarnWeight', 3],
    ['termsStyle', 'US'],
    ['gauge', { stitches: 18, rows: 20, sizeCm: 10, stitchName: 'sc' }],
  ])('reads %s', (field, expected) => {
    expect(importText(BLOG_PATTERN)[field]).toEqual(expected);
  });

  it('reads the materials', () => {
    expect(importText(BLOG_PATTERN).materials.map(({ qty, name }) => [qty, name])).toEqual([
      [1, 'DK yarn in brown (A) and cream (B)'],
      [1, '3,5 mm hook'],
      [2, 'safety eyes'],
    ]);
  });

  it('converts the length of a yarn to meters', () => {
    expect(importText('Materials\n- Cotton, 100 yds\nRow 1: 9 sc').materials).toEqual([
      { name: 'Cotton', qty: 91, unit: 'm' },
    ]);
  });

  it('links a yarn to the color that it names', () => {
    expect(importText('Materials\n- Cotton in caramel (A), 85 m\nRow 1: 9 sc')).toMatchObject({
      materials: [{ colorKey: 'A' }],
      colors: [{ key: 'A', hex: '#b9814a' }],
    });
  });

  it('reads a URL on a line of its own as the source', () => {
    expect(importText('Clover\nhttps://example.com/clover\nRow 1: 9 sc').sourceUrl).toBe('https://example.com/clover');
  });

  it('reads the colors', () => {
    expect(importText(BLOG_PATTERN).colors).toMatchObject([
      { key: 'A', name: 'brown' },
      { key: 'B', name: 'cream' },
    ]);
  });

  it('reads a special stitch', () => {
    expect(importText(BLOG_PATTERN).specialStitches).toMatchObject([{ name: 'Spike stitch', abbreviation: 'spk' }]);
  });

  it.each(['Picot: Ch 3, sl st in third ch from hook.', 'Picot\nCh 3, sl st in third ch from hook.'])(
    'reads the definition %j',
    (lines) => {
      expect(importText(`Special stitches\n${lines}\nScarf\nRow 1: 9 sc`).specialStitches).toEqual([
        { name: 'Picot', definition: 'Ch 3, sl st in third ch from hook.' },
      ]);
    },
  );

  it('does not read an abbreviation as a special stitch', () => {
    expect(importText('hdc = half double crochet\nRow 1: 9 hdc').specialStitches).toEqual([]);
  });

  it('keeps the remaining paragraphs as notes', () => {
    expect(importText(BLOG_PATTERN).notes).toContain('2. A ch 1 is never a stitch.');
  });

  it.each([
    'Sizes: S (M, L)',
    'Sizes\nS, M and L',
    'Directions are for size S; changes for sizes M and L are in parentheses.',
  ])('reads the sizes in %j', (line) => {
    expect(importText(`Vest\n\n${line}\nRow 1: 9 (10, 11) sc`).sizes).toEqual({
      names: ['S', 'M', 'L'],
      selectedIndex: 0,
    });
  });

  it('reads a stitch multiple', () => {
    expect(importText('Worked over a multiple of 6 sts + 1.\nRow 1: 13 sc').stitchMultiple).toEqual({
      multiple: 6,
      offset: 1,
    });
  });

  it.each(['Page footer: Ada Example Designs', '© Ada Example', 'Finished size: 11 cm tall'])(
    'does not list %j as a material',
    (line) => {
      expect(importText(`Materials\n- Cotton\n${line}\nRow 1: 9 sc`).notes).toEqual([line]);
    },
  );

  it("reads the title that follows a blog's navigation", () => {
    expect(importText('Skip to content\nHome » Patterns\n\nClover\n\nRow 1: 9 sc').title).toBe('Clover');
  });

  it.each([
    'By Ada Example | March 3, 2024 | 14 Comments',
    'Designed by Ada Example\nA rabbit with long ears, in one piece.',
  ])('reads the designer in %j', (lines) => {
    expect(importText(`Clover\n${lines}\nRow 1: 9 sc`).designerName).toBe('Ada Example');
  });

  it('names a pattern that has no title', () => {
    expect(importText('Row 1: 9 sc').title).toBe('Untitled pattern');
  });
});

describe('sections', () => {
  it('expands a range into rows that refer to its first row', () => {
    expect(importText('Rnds 4-5: 18 sc (18)').sections[0].rows).toEqual([
      { id: 'id-2', index: 4, text: '18 sc (18)', expectedStitches: 18 },
      { id: 'id-3', index: 5, text: '18 sc (18)', expectedStitches: 18, repeatOf: 4 },
    ]);
  });

  it.each(['<A 3, B 2> x 4', '<B> 9 sc'])('does not take %j for HTML', (text) => {
    expect(importText(`Row 1: ${text}`).sections[0].rows[0].text).toBe(text);
  });

  it('does not take a wrapped count for a row number', () => {
    expect(importText('Rnd 1: hdc 3, 2 hdc in next st, hdc\n17, 2 hdc in next st (24)').sections[0].rows).toHaveLength(
      1,
    );
  });

  it('anchors each step to the row before it', () => {
    expect(importText('Ch 10.\nRow 1: 9 sc (9)\nFasten off.').sections[0].steps).toEqual([
      { id: 'id-2', text: 'Ch 10.', afterRowId: null },
      { id: 'id-4', text: 'Fasten off.', afterRowId: 'id-3' },
    ]);
  });

  it('stores a counted row repeat', () => {
    expect(importText('Row 1: 9 sc\nRow 2: 9 dc\nRep Rows 1-2 twice.').sections[0].rowRepeats).toEqual([
      { stepId: 'id-4', firstRowId: 'id-2', lastRowId: 'id-3', rowCount: 4 },
    ]);
  });

  it('stores a labelled repeat up to a length as an open row repeat', () => {
    expect(importText('Row 1: 9 sc\nRows 2-end: Rep Row 1 until it is 30 cm long.').sections[0].rowRepeats).toEqual([
      { stepId: 'id-3', firstRowId: 'id-2', lastRowId: 'id-2', rowCount: null, untilLengthCm: 30 },
    ]);
  });

  it('stores an open range as a row and an open repeat of it', () => {
    expect(importText('3-n) ch 1, turn, sc 10 (10)').sections[0].rowRepeats).toEqual([
      { stepId: 'id-3', firstRowId: 'id-2', lastRowId: 'id-2', rowCount: null },
    ]);
  });

  it('inserts the rows that "and alt rows" implies', () => {
    const { rows } = importText('2nd and alt rows: 9 sc.\n3rd row: 9 dc.\n5th row: 9 tr.').sections[0];
    expect(rows.map(({ index, text }) => `${index}: ${text}`)).toEqual([
      '2: 9 sc.',
      '3: 9 dc.',
      '4: 9 sc.',
      '5: 9 tr.',
    ]);
  });

  it('turns an opening reference to another piece into rows', () => {
    const text = 'Head\nRnd 1: 6 sc in ring\nRnd 2: 6 inc\nBody\nWork Rnds 1-2 of Head.\nRnd 3: 12 sc';
    expect(importText(text).sections[1].rows.map(({ index }) => index)).toEqual([1, 2, 3]);
  });

  it.each([
    ['flatRows', 'Row 1: sc in each ch across, turn'],
    ['rounds', 'Rnd 1: ch 3, 11 dc in ring, join'],
    ['spiral', '1) 6 sc in mr (6)\n2) 6 inc (12)'],
    ['spiral', '1 row: 6 sc in magic ring\n2 row: 6 inc'],
  ])('detects %s in %j', (constructionType, text) => {
    expect(importText(text).sections[0].constructionType).toBe(constructionType);
  });
});
