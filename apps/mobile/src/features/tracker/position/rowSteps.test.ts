import { buildStitchGraph, layoutChart } from '@crochet/geometry';
import { describe, expect, it } from 'vitest';

import { advanceTimes, createCursorAtRow, createPattern } from '../testing/builders';
import { getCurrentStep, getPosition, isComplete, resolvePosition } from './cursor';
import { getFocus } from './focus';
import { moveToRow } from './moves';
import { formatRowLabel } from './positionLabels';
import { getProjectProgress } from './projectProgress';
import { findOpenEndedRepeat, listRepeatEndings, reopenRepeat } from './rowRepeats';

const WORK_EVEN = 'Work even until piece measures 30 cm.';
const SCARF = `Ch 21.
Row 1: sc in 2nd ch from hook and in each ch across, turn (20)
Row 2: ch 1, sc in each st across, turn (20)

${WORK_EVEN}`;
const BACK = `${SCARF}\n\nNext row: ch 1, sc2tog, sc in each st across, turn (19)`;
const FRONT = `Jumper\n\nBack\n${BACK}\n\nFront\nWork same as Back.`;

function createCursorInLastSection(text) {
  return getProjectProgress(createPattern(text), []).cursors.at(-1);
}

function endStep(cursor) {
  return listRepeatEndings(cursor, findOpenEndedRepeat(cursor))[0].destination;
}

function reload(cursor) {
  return resolvePosition(cursor.sequence.pattern, getPosition(cursor));
}

it('restores a stored row of a row step', () => {
  expect(formatRowLabel(reload(createCursorAtRow(BACK, 37)))).toBe('Row 37 · row 35 of this step');
});

it('counts rows in a section that has only a row step', () => {
  expect(formatRowLabel(reload(moveToRow(createCursorInLastSection(FRONT), 11)))).toBe('Row 12');
});

it('counts the stitches of a step row by hand', () => {
  expect(advanceTimes(createCursorAtRow(BACK, 37), 25)).toMatchObject({ workedRowIndex: 36, stitchIndex: 25 });
});

it('continues the row numbers after an ended step', () => {
  expect(formatRowLabel(reload(endStep(createCursorAtRow(BACK, 37))))).toBe('Row 37 of 37');
});

it("names the designer's row number after an ended step", () => {
  const cursor = endStep(createCursorAtRow(BACK.replace('Next row', 'Row 3'), 37));

  expect(formatRowLabel(cursor)).toBe('Row 37 of 37 · pattern row 3');
});

it('turns after each step row of a flat piece', () => {
  const { expansion } = endStep(createCursorAtRow(BACK, 6)).sequence;

  const { rows } = buildStitchGraph(expansion, 'flatRows').fabrics[0];

  expect(rows.map(({ direction }) => direction)).toEqual([1, -1, 1, -1, 1, -1]);
});

it('expands the written row after an ended step', () => {
  const cursor = advanceTimes(endStep(createCursorAtRow(BACK, 37)), 1);

  expect(getFocus(cursor, 'stitch').run.stitch.id).toBe('sc2tog');
});

it('charts the step rows between the written rows', () => {
  const { expansion } = endStep(createCursorAtRow(BACK, 6)).sequence;

  const { rows } = layoutChart(buildStitchGraph(expansion, 'flatRows'));

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([null, 1, 2, 3, 4, 5, 6]);
});

it('numbers the chart symbols of a step row, so that the chart follows each tap', () => {
  const { expansion } = createCursorAtRow(BACK).sequence;

  const { nodes } = buildStitchGraph(expansion, 'flatRows', 3).fabrics[0].rows[2].structure;

  expect(nodes.slice(0, 3).map(({ stitchIndex }) => stitchIndex)).toEqual([0, 1, 2]);
});

it('completes a step that is ended without rows', () => {
  expect(isComplete(reload(endStep(createCursorAtRow(SCARF, 3))))).toBe(true);
});

describe('a position that release 1.0.0 stored', () => {
  function resolveReleasedPosition(text, rowIndex, fields) {
    const { pattern, section, key } = createCursorInLastSection(text).sequence;
    const anchor = { ...key, rowId: section.rows[rowIndex]?.id ?? null, repeatIndex: 0, rowNumber: rowIndex + 1 };
    const progress = { stepIndex: 0, stitchIndex: 0, isRowComplete: false, repeatRowCounts: {} };
    return resolvePosition(pattern, { ...anchor, ...progress, ...fields });
  }

  it('keeps its stitch after a row step', () => {
    const cursor = resolveReleasedPosition(BACK, 2, { stepIndex: 1, stitchIndex: 7 });

    expect([formatRowLabel(cursor), cursor.stitchIndex]).toEqual(['Row 3 of 3', 7]);
  });

  it('keeps its row in a row repeat after a row step', () => {
    const text = `${SCARF}\n\nRepeat row 2 until piece measures 60 cm.`;

    const cursor = resolveReleasedPosition(text, 1, { repeatIndex: 18, rowNumber: 20 });

    expect(formatRowLabel(cursor)).toBe('Row 20 · pattern row 2 · repeat 19');
  });

  it('stays on a row step', () => {
    expect(getCurrentStep(resolveReleasedPosition(BACK, 2)).text).toBe(WORK_EVEN);
  });

  it('can start counting the row step that it is on', () => {
    const cursor = resolveReleasedPosition(BACK, 2);

    const reopened = reload(reopenRepeat(cursor, findOpenEndedRepeat(cursor)));

    expect(formatRowLabel(reopened)).toBe('Row 3 · row 1 of this step');
  });

  it.each([
    ['ends with a row step', SCARF, 1],
    ['has only a row step', FRONT, 0],
  ])('stays complete in a section that %s', (_, text, rowIndex) => {
    expect(isComplete(resolveReleasedPosition(text, rowIndex, { isRowComplete: true, stepIndex: 1 }))).toBe(true);
  });
});
