import fc from 'fast-check';
import { expect, it } from 'vitest';

import { arrangePageText } from './arrangePageText';
import { arrangePhotoText } from './arrangePhotoText';

const CHARACTER_WIDTH = 5;
const LEFT_COLUMN = ['Rnd 1: 6 sc in ring (6)', 'Rnd 2: inc around (12)', 'Rnd 3: sc around (12)'];
const RIGHT_COLUMN = ['Rnd 4: sc around (12)', 'Rnd 5: sc around (12)', 'Rnd 6: dec around (6)'];

function createColumn(texts, left, top = 100) {
  return texts.map((text, index) => ({
    text,
    left,
    right: left + text.length * CHARACTER_WIDTH,
    baseline: top + index * 14,
    fontSize: 10,
  }));
}

it('reads down each column under a title that spans both', () => {
  const title = 'A title that is wide enough to span both columns';
  const fragments = [
    ...createColumn(RIGHT_COLUMN, 300),
    ...createColumn(LEFT_COLUMN, 50),
    ...createColumn([title], 150, 86),
  ];

  expect(arrangePageText(fragments).split('\n')).toEqual([title, ...LEFT_COLUMN, ...RIGHT_COLUMN]);
});

it('reads across each row of a table', () => {
  const fragments = [
    ...createColumn(['Rnd 1', 'Rnd 2', 'Rnd 3'], 50),
    ...createColumn(['6 sc in magic ring', 'inc in each st around', 'sc in each st around'], 120),
    ...createColumn(['(6)', '(12)', '(12)'], 400),
  ];

  expect(arrangePageText(fragments).split('\n')[1]).toBe('Rnd 2 inc in each st around (12)');
});

it('moves the total of a table row after its wrapped instruction', () => {
  const fragments = [
    ...createColumn(['Rnd 2'], 50),
    ...createColumn(['inc in each', 'st around'], 120),
    ...createColumn(['(12)'], 400),
  ];

  expect(arrangePageText(fragments)).toBe('Rnd 2 inc in each\nst around (12)');
});

it('keeps the total in a table row that stands above two columns', () => {
  const tableRow = [...createColumn(['Rnd 9 sc around'], 50, 86), ...createColumn(['(24)'], 500, 86)];
  const fragments = [...tableRow, ...createColumn(LEFT_COLUMN, 50), ...createColumn(RIGHT_COLUMN, 300)];

  expect(arrangePageText(fragments).split('\n')).toEqual(['Rnd 9 sc around (24)', ...LEFT_COLUMN, ...RIGHT_COLUMN]);
});

it('keeps a short heading with the wide paragraph below two columns', () => {
  const ending = ['Assembly', 'Sew the ears to the head, then attach the arms and the legs.'];
  const fragments = [
    ...createColumn(LEFT_COLUMN, 50),
    ...createColumn(RIGHT_COLUMN, 300),
    ...createColumn(ending, 50, 160),
  ];

  expect(arrangePageText(fragments).split('\n').slice(-2)).toEqual(ending);
});

it('joins the adjacent fragments of one word', () => {
  expect(arrangePageText([...createColumn(['fi'], 50), ...createColumn(['rst'], 60)])).toBe('first');
});

it('separates paragraphs with an empty line', () => {
  expect(arrangePageText([...createColumn(['Head'], 50), ...createColumn(['Body'], 50, 130)])).toBe('Head\n\nBody');
});

it.each([0.1, Math.PI / 2])('reads the columns of a photo that is rotated by %f radians', (angle) => {
  const rotate = (x, y) => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  });
  const lines = [...createColumn(RIGHT_COLUMN, 300), ...createColumn(LEFT_COLUMN, 50)].map(
    ({ text, left, right, baseline }) => ({
      text,
      corners: [
        rotate(left, baseline - 10),
        rotate(right, baseline - 10),
        rotate(right, baseline),
        rotate(left, baseline),
      ],
    }),
  );

  expect(arrangePhotoText([lines]).pageTexts[0].split('\n')).toEqual([...LEFT_COLUMN, ...RIGHT_COLUMN]);
});

it('returns every fragment exactly once, wherever the fragments are', () => {
  const positions = fc.array(fc.tuple(fc.constantFrom(50, 52, 150, 300, 450), fc.integer({ min: 0, max: 400 })), {
    maxLength: 60,
    size: 'max',
  });

  fc.assert(
    fc.property(positions, (points) => {
      const fragments = points.flatMap(([left, top], index) => createColumn([`fragment-number-${index}`], left, top));
      const words = arrangePageText(fragments).match(/fragment-number-\d+/g) ?? [];
      expect(words.sort()).toEqual(fragments.map(({ text }) => text).sort());
    }),
    { seed: 1 },
  );
});

it('separates columns whose gap is one em', () => {
  const fragments = [...createColumn(LEFT_COLUMN, 50), ...createColumn(RIGHT_COLUMN, 175)];

  expect(arrangePageText(fragments).split('\n')).toEqual([...LEFT_COLUMN, ...RIGHT_COLUMN]);
});

it('joins the wrapped prose of a narrow column', () => {
  const fragments = createColumn(['Block the squares to the', 'same size and lay them', 'flat.', 'Border'], 50);

  expect(arrangePageText(fragments)).toBe('Block the squares to the same size and lay them flat.\nBorder');
});

it('does not join short lines in lower case', () => {
  const texts = ['You will need all of these things before you start.', 'two balls of cotton', 'yarn needle'];

  expect(arrangePageText(createColumn(texts, 50)).split('\n')).toEqual(texts);
});
