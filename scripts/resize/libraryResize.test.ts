import { planResize, ResizeError, resizePattern } from '@crochet/calculators';
import { checkPattern, formatPattern, patternContentSchema } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { listPatternFiles, loadPattern } from '../content/patternFiles';

/** Toys are rejected by their category, so they need not be compiled. */
const FILES = listPatternFiles().filter(({ sourcePath }) => !sourcePath.includes('amigurumi'));

function planFile(file) {
  return planResize(loadPattern(file).pattern);
}

function resizeSlug(slug, widthScale, lengthScale = widthScale) {
  const plan = planFile(FILES.find((file) => file.slug === slug));
  const { widthCm, lengthCm } = plan.original;
  const resized = resizePattern(plan, { widthCm: widthScale * widthCm, lengthCm: lengthScale * lengthCm });
  return { ...resized, widthScale: resized.widthCm / widthCm, lengthScale: resized.lengthCm / lengthCm };
}

it.each(FILES)('$slug, if it is resizable, passes the checker at 70% and at 150%', (file) => {
  const plan = planFile(file);
  const scales = plan instanceof ResizeError ? [] : [0.7, 1.5];

  const results = scales.map((scale) => resizePattern(plan, { widthCm: scale * plan.original.widthCm }));

  expect(results.filter((result) => result instanceof ResizeError)).toEqual([]);
  const rows = results.flatMap(({ content }) => checkPattern(patternContentSchema.parse(content)).rows);
  expect(rows.filter(({ status }) => status !== 'verified').map(({ source }) => source.text)).toEqual([]);
});

it.each([
  ['a rectangle of lace', 'heather-moss-scarf'],
  ['a tube', 'cloudberry-puff-cowl'],
  ['a top-down hat', 'harvest-stripe-beanie'],
  ['a hat with a brim', 'rose-garden-sun-hat'],
  ['a hat that is worked sideways', 'fisherman-rib-beanie'],
  ['a mitten', 'ladybird-mittens'],
  ['a set', 'top-and-tail-washcloths'],
  ['an oval base', 'sweetheart-tote'],
  ['a square base', 'square-shelf-basket'],
  ['a triangle', 'seafoam-lace-shawl'],
  ['joined motifs', 'honeycomb-hexagon-throw'],
])('brings %s close to the requested size', (_, slug) => {
  const { widthScale, lengthScale } = resizeSlug(slug, 0.7);

  expect(Math.abs(widthScale - 0.7)).toBeLessThan(0.08);
  expect(Math.abs(lengthScale - 0.7)).toBeLessThan(0.08);
});

it('derives the number and the layout of motifs again', () => {
  const text = formatPattern(resizeSlug('cottage-garden-granny-blanket', 1.5, 1).content);

  expect(text).toContain('Square (make 132)');
  expect(text).toContain('in 11 lines of 12');
});

it('replaces the sections that count and join the motifs', () => {
  const { content } = resizeSlug('cottage-garden-granny-blanket', 1.5, 1);

  expect(content.sections.map(({ name }) => name)).toEqual([
    'Square versions',
    'Square',
    'Joining the squares',
    'Border',
    'Finishing',
  ]);
});

it('lengthens only the sides of a border that have grown', () => {
  const text = formatPattern(resizeSlug('cottage-garden-granny-blanket', 1.5, 1).content);

  expect(text).toContain('at the start of a long side');
  expect(text).toContain('[work 192 sc evenly along the edge, 3 sc in corner, work 174 sc evenly');
});

it('moves a sewn piece with its round', () => {
  const { content } = resizeSlug('rose-garden-sun-hat', 0.7);

  const bandRound = content.sections[0].rows.find(({ text }) => text.startsWith('With B'));
  expect(content.sections.at(-1).steps.map(({ text }) => text)).toContainEqual(
    expect.stringMatching(`the rose .* Rnd ${bandRound.index}\\b`),
  );
});

it('keeps a sewn piece at its distance from the end of a scarf', () => {
  const text = formatPattern(resizeSlug('bamboo-panda-scarf', 1, 0.7).content);

  expect(text).toMatch(/Rows 18-107:[^]*Lay the face on Row 100 /);
});
