import { expect, it } from 'vitest';

import { getFocus } from './position/focus';
import { getProjectProgress } from './position/projectProgress';
import { getPrompt } from './prompts';
import { advanceTimes, createCursorAtRow, createPattern } from './testing/builders';
import { BALL } from './testing/patternTexts';

function getPromptAt(cursor, tapUnit = 'stitch') {
  return getPrompt(cursor, getFocus(cursor, tapUnit));
}

it('names the stitch, its repeat and the stitches made', () => {
  expect(getPromptAt(advanceTimes(createCursorAtRow(BALL, 3), 7))).toMatchObject({
    status: 'Repeat 2 of 3 · 8 of 15 stitches made',
    title: 'Increase',
    instruction: '2 single crochet in the next stitch',
  });
});

const STRIPES = `Stripes
Colour A: teal
Colour B: cream

With A, ch 5.
Row 1: sc in 2nd ch from hook and in each ch across, turn. (4)
Row 2: With B, ch 1, sc in each st across, turn. (4)`;

it('names the color that a step refers to by its key', () => {
  expect(getPromptAt(createCursorAtRow(STRIPES, 1)).instruction).toBe('With A (teal), ch 5.');
});

it('says to turn at the start of a turned row', () => {
  expect(getPromptAt(createCursorAtRow(STRIPES, 2)).instruction).toBe('Turn your work. 1 chain to gain height');
});

it('says to make the magic ring before the first stitch', () => {
  expect(getPromptAt(createCursorAtRow(BALL, 1)).instruction).toBe('Make a magic ring. 1 single crochet in the ring');
});

it('says to make the magic ring before a turning chain', () => {
  const cursor = createCursorAtRow('Rnd 1: ch 1, 8 hdc in a magic ring, join (8)');

  expect(getPromptAt(cursor).instruction).toBe('Make a magic ring. 1 chain to gain height');
});

/** Returns the instruction of each run of a second round. */
function listRunInstructions(roundText, runCount) {
  const cursor = createCursorAtRow(`Rnd 1: With red, 6 sc in magic ring (6)\nRnd 2: ${roundText}`, 2);
  return Array.from(
    { length: runCount },
    (_, index) => getPromptAt(advanceTimes(cursor, index, 'run'), 'run').instruction,
  );
}

const THREE_STITCHES = '1 single crochet in each of the next 3 stitches';

it('announces a color change in the stitch before it', () => {
  expect(listRunInstructions('sc 3, change to white, sc 3 (6)', 2)).toEqual([
    `${THREE_STITCHES}. Make the last yarn over with white`,
    THREE_STITCHES,
  ]);
});

it("announces the next row's color in the last stitch of a row", () => {
  expect(getPromptAt(advanceTimes(createCursorAtRow(STRIPES, 1), 4)).instruction).toBe(
    '1 single crochet in the next chain. Make the last yarn over with cream',
  );
});

it('gives the directions that end a row before the row disappears', () => {
  expect(listRunInstructions('sc 3, sc 3 (6). Fasten off. Start stuffing.', 2)).toEqual([
    THREE_STITCHES,
    `${THREE_STITCHES}. Then: fasten off, start stuffing`,
  ]);
});

it('passes over a remark that asks for nothing', () => {
  expect(listRunInstructions('sc 3 for the chin, sc 3 (6)', 1)).toEqual([THREE_STITCHES]);
});

it('gives a direction within a repeat in every pass', () => {
  expect(listRunInstructions('[sc 3, place marker] x 2 (6)', 2)).toEqual([
    `${THREE_STITCHES}. Then: place marker`,
    `${THREE_STITCHES}. Then: place marker`,
  ]);
});

it('says when to continue along the other side of the chain', () => {
  const cursor = createCursorAtRow(
    'Ch 4.\nRnd 1: sc in 2nd ch from hook, sc, 3 sc in last ch, working along the other side of the chain, sc, inc (8)',
  );

  expect(getPromptAt(advanceTimes(cursor, 6)).instruction).toBe(
    'Working along the other side of the chain. 1 single crochet in the next chain',
  );
});

it("gives a step in the user's size", () => {
  const text = 'Top\nSizes: S (M, L)\n\nCh 11 (13, 15).\nRow 1: sc in 2nd ch from hook and in each ch across';
  const { latestCursor } = getProjectProgress(createPattern(text, { sizeIndex: 1 }), []);

  expect(getPromptAt(latestCursor).instruction).toBe('Ch 13.');
});

it('counts through a run of chains', () => {
  const cursor = createCursorAtRow(STRIPES.replace('ch 1, sc', 'ch 3, dc'), 2);

  expect(getPromptAt(advanceTimes(cursor, 1)).instruction).toBe('2nd of 3 chains to gain height');
});

it("adds the user's units to a length in a step", () => {
  const cursor = createCursorAtRow(BALL.replace('Stuff firmly.', 'Cut a 12.7 cm tail.'), 19);

  expect(getPrompt(cursor, getFocus(cursor, 'stitch'), undefined, 'in').instruction).toBe('Cut a 12.7 cm (5 in) tail.');
});

it('shortens a status that has both a color and a repeat', () => {
  const cursor = createCursorAtRow(
    STRIPES.replace('sc in each st across', '[sc, inc] × 2').replace(/\(4\)$/, '(6)'),
    2,
  );

  expect(getPromptAt(advanceTimes(cursor, 2)).status).toBe('Cream · repeat 1 of 2 · 1 of 6 made');
});

it("does not ask the user to work the list of a motif's colorways", () => {
  const pattern = createPattern(BALL);
  const steps = [{ id: 'step', text: 'For version 1, crochet 22 squares as written.', afterRowId: null }];
  const sections = [{ ...pattern.sections[0], id: 'square-colorways', rows: [], steps }];

  expect(getPromptAt(getProjectProgress({ ...pattern, sections }, []).latestCursor).actionLabel).toBe(
    'Tap to continue',
  );
});

it('shows a color change', () => {
  expect(getPromptAt(createCursorAtRow(STRIPES, 2)).status).toBe('Change to cream · 0 of 4 stitches made');
});

it('does not spread an increase over two stitches when its target is unknown', () => {
  const cursor = createCursorAtRow('Rnd 1: [inc, sc] × 6 (18)', 1);

  expect(getPromptAt(cursor).instruction).toBe('2 single crochet where the row says');
});

it('says which row a step precedes', () => {
  expect(getPromptAt(createCursorAtRow(BALL, 19))).toMatchObject({
    status: 'Before round 19',
    instruction: 'Stuff firmly.',
  });
});

it('moves a long step out of the target without shortening it', () => {
  const stepText = 'Insert the safety eyes six stitches apart, then stuff the head firmly and keep stuffing as you go.';

  expect(getPromptAt(createCursorAtRow(BALL.replace('Stuff firmly.', stepText), 19)).longText).toBe(stepText);
});

it('asks the user to count an unreadable row by hand', () => {
  const cursor = createCursorAtRow('Rnd 1: 6 sc in magic ring (6)\nRnd 2: zigzag flourish all the way (9)', 2);

  expect(getPromptAt(advanceTimes(cursor, 4))).toMatchObject({
    status: 'Count this round by hand',
    title: '4',
    instruction: 'of 9 stitches made',
  });
});

it('offers to finish the project after the last section copy', () => {
  expect(getPromptAt(advanceTimes(createCursorAtRow(BALL, 20), 1)).actionLabel).toBe('Finish project');
});
