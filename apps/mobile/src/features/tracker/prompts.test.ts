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

it('counts through a run of chains', () => {
  const cursor = createCursorAtRow(STRIPES.replace('ch 1, sc', 'ch 3, dc'), 2);

  expect(getPromptAt(advanceTimes(cursor, 1)).instruction).toBe('2nd of 3 chains to gain height');
});

it("adds the user's units to a length in a step", () => {
  const cursor = createCursorAtRow(BALL.replace('Stuff firmly.', 'Cut a 30 cm tail.'), 19);

  expect(getPrompt(cursor, getFocus(cursor, 'stitch'), undefined, 'in').instruction).toBe(
    'Cut a 30 cm (11.8 in) tail.',
  );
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
