import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createPattern } from '../tracker/testing/builders';
import { applyEditorValues } from './applyEditorValues';
import { editorFormSchema } from './editorForm';
import { toEditorValues } from './toEditorValues';

const ROWS = ['Row 1: sc 10 (10)', 'Row 2: hdc 10 (10)', 'Row 3: dc 10 (10)', 'Repeat rows 2-3 until 50 cm.'];
const PATTERN = createPattern(`Scarf\n\nHook: 5 mm\n\n${ROWS.join('\n')}`);
const VALUES = toEditorValues(PATTERN, randomUUID);
const TEAL = { key: 'A', name: 'teal', hex: '#2c8585' };
const [FIRST_ID, SECOND_ID, THIRD_ID] = PATTERN.sections[0].rows.map(({ id }) => id);

function editSection(lines, pattern = PATTERN) {
  const values = toEditorValues(pattern, randomUUID);
  const sections = [{ ...values.sections[0], text: lines.join('\n') }];
  return applyEditorValues(pattern, { ...values, sections }, randomUUID).sections[0];
}

function listRowIds(lines) {
  return editSection(lines).rows.map(({ id }) => id);
}

it('changes nothing when nothing was edited', () => {
  expect(applyEditorValues(PATTERN, VALUES, randomUUID)).toEqual(PATTERN);
});

it('keeps the id of a corrected row', () => {
  expect(listRowIds(ROWS.with(1, 'Row 2: hdc 10 BLO (10)'))).toEqual([FIRST_ID, SECOND_ID, THIRD_ID]);
});

it('keeps the ids of rows that an insertion renumbers', () => {
  const rowIds = listRowIds([ROWS[0], 'Row 2: tr 10 (10)', 'Row 3: hdc 10 (10)', 'Row 4: dc 10 (10)']);

  expect(rowIds.toSpliced(1, 1)).toEqual([FIRST_ID, SECOND_ID, THIRD_ID]);
});

it('keeps the id of a row that a deletion renumbers', () => {
  expect(listRowIds([ROWS[0], 'Row 2: dc 10 (10)'])).toEqual([FIRST_ID, THIRD_ID]);
});

it('keeps the id of a row that is corrected while another is added', () => {
  expect(listRowIds([ROWS[0], 'Row 2: hdc 10 BLO (10)', ROWS[2], 'Row 4: tr 10 (10)'])[1]).toBe(SECOND_ID);
});

it('keeps the ids of rows between an insertion and a deletion', () => {
  expect(listRowIds(['Row 1: tr 10 (10)', 'Row 2: sc 10 (10)', 'Row 3: hdc 10 (10)']).slice(1)).toEqual([
    FIRST_ID,
    SECOND_ID,
  ]);
});

it('keeps the order of the ids in a range that an insertion renumbers', () => {
  const pattern = createPattern('Rows 1-3: sc 10 (10)');

  const { rows } = editSection(['Row 1: tr 10 (10)', 'Rows 2-4: sc 10 (10)'], pattern);

  expect(rows.slice(1).map(({ id }) => id)).toEqual(pattern.sections[0].rows.map(({ id }) => id));
});

it('keeps the ids in a row repeat', () => {
  const { rowRepeats } = editSection(ROWS.with(3, 'Repeat rows 2-3 until 80 cm.'));

  expect(rowRepeats).toEqual([{ ...PATTERN.sections[0].rowRepeats[0], untilLengthCm: 80 }]);
});

it('does not turn an edited sewing step into a row', () => {
  const steps = [{ id: 'tail', text: 'Crochet a 3 cm chain for the tail.', afterRowId: null }];
  const pattern = { ...PATTERN, sections: [{ ...PATTERN.sections[0], rows: [], steps, rowRepeats: [] }] };

  expect(editSection(['With A, crochet a 4 cm chain for the tail.'], pattern).rows).toEqual([]);
});

it('keeps the counts of a special stitch', () => {
  const specialStitches = [{ name: 'Fan', definition: 'A fan.', counts: { consumedCount: 1, producedCount: 5 } }];
  const pattern = { ...PATTERN, specialStitches };
  const values = editorFormSchema.parse(toEditorValues(pattern, randomUUID));

  expect(applyEditorValues(pattern, values, randomUUID).specialStitches).toEqual(specialStitches);
});

it('repeats the number of rows of a newly chosen size', () => {
  const pattern = createPattern('Vest\nSizes: S (M, L)\nRow 1: sc 10 (10)\nRep last row 4 (6, 8) times.');
  const values = { ...toEditorValues(pattern, randomUUID), sizeIndex: 2 };

  expect(applyEditorValues(pattern, values, randomUUID).sections[0].rowRepeats).toMatchObject([{ rowCount: 8 }]);
});

it('reads a decimal comma', () => {
  expect(applyEditorValues(PATTERN, { ...VALUES, hookMm: ' 3,5 ' }, randomUUID).hookMm).toBe(3.5);
});

it('stores a gauge and a finished size entered in inches as centimeters', () => {
  const values = toEditorValues(PATTERN, randomUUID, 'in');
  const changes = {
    gaugeStitches: '8',
    gaugeRows: '9',
    gaugeSize: '2',
    finishedSize: { ...values.finishedSize, widthCm: '10' },
  };

  const { gauge, finishedSize } = applyEditorValues(PATTERN, { ...values, ...changes }, randomUUID);

  expect(gauge.sizeCm).toBeCloseTo(5.08);
  expect(finishedSize).toEqual({ widthCm: expect.closeTo(25.4) });
});

it('keeps unedited lengths exact when the form shows inches', () => {
  const pattern = { ...PATTERN, gauge: { stitches: 14, rows: 16, sizeCm: 10 }, finishedSize: { lengthCm: 150 } };

  expect(applyEditorValues(pattern, toEditorValues(pattern, randomUUID, 'in'), randomUUID)).toEqual(pattern);
});

it('stores an added color', () => {
  expect(applyEditorValues(PATTERN, { ...VALUES, colors: [TEAL] }, randomUUID).colors).toEqual([TEAL]);
});

it('adds the scheme to a link', () => {
  const { sourceUrl } = applyEditorValues(PATTERN, { ...VALUES, sourceUrl: 'example.com/scarf' }, randomUUID);

  expect(sourceUrl).toBe('https://example.com/scarf');
});

it.each([
  [{ title: ' ' }, 'title'],
  [{ sourceUrl: 'javascript:alert(1)' }, 'sourceUrl'],
  [{ sourceUrl: 'a magazine' }, 'sourceUrl'],
  [{ hookMm: '-3' }, 'hookMm'],
  [{ gaugeStitches: '16' }, 'gaugeRows'],
  [{ finishedSize: { ...VALUES.finishedSize, widthCm: 'wide' } }, 'finishedSize,widthCm'],
  [{ colors: [TEAL, { ...TEAL, key: 'a' }] }, 'colors,1,key'],
])('rejects %o at %s', (changes, field) => {
  const { error } = editorFormSchema.safeParse({ ...VALUES, ...changes });

  expect(error.issues.map(({ path }) => path.join())).toEqual([field]);
});
