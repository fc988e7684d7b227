import { calculateGauge, compareTension, findHooksByDiameter, resizeStitchCount } from '@crochet/calculators';
import { expect, it } from 'vitest';

import { describeGauge, describeHook, describeResizedCount, describeTension, describeYardage } from './describeResults';
import { createLengthSchema } from './numberFields';
import { createHookForm, createResizerForm, createYardageForm } from './toolForms';

function parseForm({ schema, defaultValues }, values) {
  return schema.safeParse({ ...defaultValues, ...values });
}

it.each([
  ['', 'Enter a number.'],
  ['0', 'Enter a number above 0.'],
  ['-4', 'Enter a number above 0.'],
  ['99999', 'Enter 1 to 1000 cm.'],
  ['wide', 'Enter a number, such as 5.5 or 5 1/2.'],
])('rejects the length "%s" with "%s"', (text, expected) => {
  expect(createLengthSchema('cm').safeParse(text).error.issues[0].message).toBe(expected);
});

it('parses inches to centimeters', () => {
  expect(createLengthSchema('in').parse('5 1/2')).toBeCloseTo(13.97);
});

it('converts a weighed swatch with the figures of the skein', () => {
  const values = {
    method: 'weight',
    swatchGrams: '5',
    skeinGrams: '50',
    skeinLength: '120',
    projectWidth: '20',
    projectLength: '150',
  };

  expect(parseForm(createYardageForm('cm'), values).data.swatchMeters).toBe(12);
});

it('gives yardage in yards and skeins to a user of inches', () => {
  expect(describeYardage({ fabricMeters: 360, totalMeters: 396 }, 150, 'in').headline).toBe('434 yd · 3 balls');
});

it('describes a resized count with the width that results', () => {
  const { data } = parseForm(createResizerForm('cm'), {
    stitchCount: '61',
    originalWidth: '50',
    targetWidth: '80',
    multiple: '6',
    offset: '1',
  });

  expect(describeResizedCount(data, resizeStitchCount(data), 'cm').sentence).toBe(
    'Start with 97 stitches. It will be about 79.5 cm wide. That is 16 repeats of 6, plus 1 more.',
  );
});

it('names the direction and the hook for a tight swatch', () => {
  expect(describeTension(compareTension({ targetCount: 14, measuredCount: 16, hookMm: 5 }))).toEqual({
    headline: 'Go up a hook size',
    sentence:
      'You have 14% more stitches than the pattern, so you crochet tighter. Swatch again with the 5.5 mm hook (US I-9).',
  });
});

it.each([
  [7, 'regular', 'The 7 mm hook is UK 2. It has no standard US size.'],
  [4, 'regular', 'The 4 mm hook is US G-6 and UK 8. Makers differ: G can also be 4.25 mm.'],
  [1.4, 'steel', 'The 1.4 mm steel hook is US 9 and UK 5. Makers differ: this US size can also be 1.25 mm.'],
])('describes the %d mm %s hook', (mm, type, expected) => {
  expect(describeHook(findHooksByDiameter(mm, type).hooks[0], type).sentence).toBe(expected);
});

it.each([
  { diameter: 'h8' },
  { diameter: 'uk6' },
  { system: 'us', name: '5mm' },
  { system: 'uk', name: 'H/8 5.00 MM' },
])('finds the 5 mm hook from %j', (values) => {
  expect(parseForm(createHookForm(), values).data.hooks).toMatchObject([{ mm: 5 }]);
});

it('rejects more yarn than a swatch can hold', () => {
  const values = { swatchYarn: '1.250', projectWidth: '20', projectLength: '150' };

  expect(parseForm(createYardageForm('cm'), values).error.issues[0].message).toBe('Enter 0.1 to 900 m.');
});

it('headlines the counts for a target size', () => {
  const { headline } = describeGauge(calculateGauge(14, 10, 50), calculateGauge(16, 10, 120), 'cm');

  expect(headline).toBe('70 stitches · 192 rows');
});
