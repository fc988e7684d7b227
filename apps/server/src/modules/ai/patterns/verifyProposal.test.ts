import { SAMPLE_PROPOSAL } from '@crochet/dev-server/fakes/sampleAiOutputs';
import { patternContentSchema } from '@crochet/pattern';
import { expect, it } from 'vitest';

import { createPiece, createProposal } from '../testing/aiRequests';
import { NOTATION_EXAMPLES } from './createPatternInstructions';
import { verifyProposal } from './verifyProposal';

const OPENING = ['Rnd 1: With A, 6 sc in a magic ring (6)', 'Rnd 2: inc x 6 (12)', 'Rnd 3: [sc, inc] x 6 (18)'];
const SQUARE = [
  'With A, ch 21.',
  'Row 1: Sc in 2nd ch from hook and in each ch across, turn. (20)',
  'Rows 2-22: Ch 1, sc in each st across, turn. (20)',
];
const BORDER = NOTATION_EXAMPLES['A border on a finished piece'];

it('turns a correct proposal into valid content without findings', () => {
  const { content, findings } = verifyProposal(SAMPLE_PROPOSAL);
  expect(findings).toEqual([]);
  expect(patternContentSchema.parse(content).sections.map(({ name }) => name)).toEqual(['Fruit', 'Leaf', 'Finishing']);
});

it.each(Object.entries(NOTATION_EXAMPLES))('verifies the example of the prompt unchanged: %s', (_name, lines) => {
  const { content } = verifyProposal(createProposal(lines));
  expect(content.sections[0].rows.filter(({ text }) => !lines.some((line) => line.endsWith(text)))).toEqual([]);
});

it('applies the only fix that fits', () => {
  const { content } = verifyProposal(
    createProposal([...OPENING, 'Rnd 4: [sc 3, inc] x 6 (24)', 'Rnd 5: [sc 3, inc] x 6 (30)']),
  );
  expect(content.sections[0].rows[3].text).toBe('[sc 2, inc] x 6 (24)');
});

it('reports a row that has several fixes', () => {
  expect(verifyProposal(createProposal([...OPENING, 'Rnd 4: sc 5, hdc 5, dc 5 (18)']))).toEqual({
    findings: [expect.stringContaining('Mat, row 4: makes 15 stitches, but states 18')],
  });
});

it('reports a row that cannot be counted', () => {
  expect(verifyProposal(createProposal([...OPENING, 'Rnd 4: [twig st, sc] x 9 (36)']))).toEqual({
    findings: [expect.stringContaining('Mat, row 4: cannot count')],
  });
});

it('rejects rows that repeat until a length', () => {
  expect(verifyProposal(createProposal([...SQUARE, 'Repeat Row 2 until it measures 180 cm.']))).toEqual({
    findings: ['Mat: give row numbers in place of "Repeat Row 2 until it measures 180 cm."'],
  });
});

it('removes Markdown from the rows', () => {
  const { content } = verifyProposal(createProposal(['**Rnd 1:** With A, 6 sc in a magic ring (6)']));
  expect(content.sections[0].rows[0].text).toBe('With A, 6 sc in a magic ring (6)');
});

it('rejects a proposal without rows', () => {
  expect(verifyProposal(createProposal(['Make something pretty.']))).toEqual({
    findings: [expect.stringContaining('must have numbered rows')],
  });
});

it('rejects a proposal that exceeds an input limit', () => {
  expect(verifyProposal(createProposal([...OPENING, 'Rnds 4-90000: sc in each st around (18)']))).toEqual({
    findings: [expect.stringContaining('5000')],
  });
});

it('computes the size from the rows, the yarn and the hook', () => {
  const blanket = createProposal(SQUARE, { category: 'blankets' });
  expect(verifyProposal(blanket).content.finishedSize).toEqual({ widthCm: 11, lengthCm: 11.5 });
});

it.each([
  ['a folded bag', { shape: 'folded' }, { widthCm: 11.5, heightCm: 6.5 }],
  ['a grid of motifs', { copyCount: 12, grid: { columns: 3, rows: 4 } }, { widthCm: 34, lengthCm: 45 }],
])('computes the size of %s', (_name, fields, expectedSize) => {
  const proposal = createProposal([], { pieces: [createPiece('Square', SQUARE, fields)] });
  expect(verifyProposal(proposal).content.finishedSize).toEqual(expectedSize);
});

it('includes a piece that is sewn on in the size', () => {
  const [fruit] = SAMPLE_PROPOSAL.pieces;
  const head = { ...fruit, name: 'Head', attachment: { to: 'Fruit', by: 'end', positions: [] } };
  const { content } = verifyProposal({ ...SAMPLE_PROPOSAL, pieces: [fruit, head] });
  expect(content.finishedSize).toEqual({ widthCm: 6, heightCm: 8.5 });
});

it.each([
  ['is not attached', null],
  ['is attached to an unknown piece', { to: 'Stalk', by: 'end', positions: [] }],
  ['is attached to a round that does not exist', { to: 'Fruit', by: 'end', positions: [{ row: 90, side: 'front' }] }],
])('returns the pattern without a size when a piece %s', (_name, attachment) => {
  const [fruit, leaf] = SAMPLE_PROPOSAL.pieces;
  const { content } = verifyProposal({ ...SAMPLE_PROPOSAL, pieces: [fruit, { ...leaf, attachment }] });
  expect(content).toMatchObject({ title: 'Sample Clementine', finishedSize: undefined });
});

it('returns the pattern without a size when a piece is too small for its shape', () => {
  const bag = createPiece('Bag', BORDER, { shape: 'folded' });
  expect(verifyProposal(createProposal([], { pieces: [bag] })).content).toMatchObject({ finishedSize: undefined });
});

it('reports a border that does not suit the length of its edge', () => {
  const attachment = { to: 'Square', by: 'border', positions: [] };
  const border = createPiece('Border', BORDER, { attachment });
  const proposal = createProposal([], { pieces: [createPiece('Square', SQUARE), border] });
  expect(verifyProposal(proposal).findings).toEqual([expect.stringContaining('Border, row 1: works 172 stitches')]);
});

it('states the gauge in the main stitch', () => {
  const proposal = createProposal(NOTATION_EXAMPLES['Joined rounds']);
  expect(verifyProposal(proposal).content.gauge.stitchName).toBe('dc');
});

it('computes the amount of each yarn that the rows use', () => {
  const yarns = verifyProposal(createProposal(SQUARE)).content.materials.filter(({ colorKey }) => colorKey);
  expect(yarns).toEqual([{ name: 'Worsted (aran) cotton yarn in orange (A)', qty: 25, unit: 'm', colorKey: 'A' }]);
});

it('reports a hat that fits no head', () => {
  const hat = createProposal([...OPENING, 'Rnds 4-9: sc in each st around (18)'], { category: 'hats' });
  expect(verifyProposal(hat).findings).toContainEqual(expect.stringContaining('the circumference is 10 cm'));
});
