import { describe, expect, it } from 'vitest';

import {
  BALL,
  createPattern,
  createToy,
  CUP,
  importText,
  LIMB,
  writeRectangle,
  writeTube,
} from '../source/testing/builders';
import { checkContent, formatViolation } from './checkContent';
import { findDuplicates } from './findDuplicates';

function listMessages(pattern, rule) {
  return checkContent(pattern)
    .filter((violation) => violation.rule === rule)
    .map(formatViolation);
}

function createBody(pieceFields, fields = {}) {
  return createPattern({ pieces: [{ name: 'Body', rows: BALL, ...pieceFields }], ...fields });
}

const BORDER = { name: 'Border', rows: 'Rnd 1: work 40 sc evenly around (40)', attach: { to: 'Body', along: 'all' } };
const EYES = { kind: 'safetyEyes', sizeMm: 8, at: { round: 7, apart: 5 } };

it('accepts a correct pattern', () => {
  expect(checkContent(createPattern())).toEqual([]);
});

it.each([
  [
    'rowsAreVerified',
    'Body, row 2: makes 12 stitches, but states 13; try "inc x 6 (12)"',
    () => createBody({ rows: BALL.replace('(12)', '(13)') }),
  ],
  ['assemblyIsValid', 'Body: has no row or round 30', () => createBody({ details: [{ ...EYES, at: { round: 30 } }] })],
  [
    'edgeCountsFit',
    'Border, row 1: works 40 stitches along an edge that takes 68 to 94, ideally 81',
    () => createPattern({ pieces: [{ name: 'Body', rows: writeRectangle(20, 20) }, BORDER] }),
  ],
  ['gaugeIsPlausible', 'a 12 mm hook is too large for yarn weight 3', () => createPattern({ hookMm: 12 })],
  [
    'gaugeIsPlausible',
    'the gauge has 10 stitches, but this yarn and hook give about 22',
    () => createPattern({ gauge: { stitch: 'sc', stitches: 10, rows: 11 } }),
  ],
  [
    'flatPiecesLieFlat',
    'Body, row 8: has too few stitches to lie flat',
    () => createBody({ rows: CUP, shape: 'flat' }),
  ],
  [
    'closedPiecesClose',
    'Body, row 10: is stuffed, but ends with an opening of 30 stitches',
    () => createBody({ rows: CUP }),
  ],
  [
    'sizeMatches',
    'the stated width is 20 cm, but the rows make 5 cm',
    () => ({ ...createPattern(), finishedSize: { widthCm: 20 } }),
  ],
  [
    'fitsStandardSize',
    'the circumference is 30 cm, but must be 42.4 to 60.3 cm to fit',
    () => createBody({ rows: writeTube(60, 10) }, { category: 'hats', fit: 'head woman' }),
  ],
  [
    'fitsStandardSize',
    'the circumference is 40 cm, but must be at least 52.0 cm to fit',
    () => createBody({ rows: writeTube(80, 10) }, { category: 'scarves' }),
  ],
  [
    'glovesHaveThumbs',
    'has no opening for the thumb',
    () => createBody({ rows: writeTube(38, 30) }, { category: 'gloves' }),
  ],
  [
    'materialsCoverYarn',
    'needs 12 m of colour A, but the materials list 5 m',
    () => ({ ...createPattern(), materials: [{ name: 'Yarn', qty: 5, unit: 'm', colorKey: 'A' }] }),
  ],
  [
    'notesMatchRounds',
    'Body: is worked in a spiral, but a note says to join each round',
    () => createPattern({ notes: ['Join each round with a sl st.'] }),
  ],
  [
    'notesFitDerivedSteps',
    'Body: a note says what to do first, but follows its step; start it with "First"',
    () => createBody({ details: [{ ...EYES, note: 'Find the middle of the face first.' }] }),
  ],
  [
    'notesFitDerivedSteps',
    'Tail: a note leaves open a seam that the derived step closes; start it with "Sew"',
    () => createToy({ name: 'Tail', rows: LIMB, attach: { to: 'Body', note: 'Leave the top open.' } }),
  ],
  ['piecesAreAttached', 'Tail: is never attached', () => createToy({ name: 'Tail', rows: LIMB })],
  ['piecesAreAttached', 'Tail: is never attached', () => importText(`Toy\n\nBody\n${BALL}\n\nTail\n${LIMB}`)],
  [
    'difficultyFits',
    'is marked beginner, but uses bobble, which is at least easy',
    () => createBody({ rows: `${LIMB}\nRnd 9: sc 5, bobble (6)` }, { difficulty: 'beginner' }),
  ],
  [
    'difficultyFits',
    'is marked advanced, but has only basic stitches and few different rows',
    () => createPattern({ difficulty: 'advanced' }),
  ],
  [
    'isSafeForBabies',
    'is for a baby, so it must not have "safetyEyes"',
    () => createBody({ details: [EYES] }, { category: 'baby' }),
  ],
  [
    'isSafeForBabies',
    'is for a baby, so it must not have "ribbon"',
    () => createPattern({ category: 'blankets', title: 'Baby Blanket', finishing: ['Tie on a ribbon.'] }),
  ],
  [
    'isComplete',
    'the sections "Ear A" and "Ear-a" get the same id; rename one',
    () => createToy({ name: 'Ear A', rows: LIMB }, { name: 'Ear-a', rows: LIMB }),
  ],
  ['isComplete', 'Body, row 2: states no total', () => createBody({ rows: BALL.replace(' (12)', '') })],
  [
    'isComplete',
    'colour B is never used, or is missing from the materials',
    () => createPattern({ colors: { A: 'red', B: 'sky' } }),
  ],
  [
    'statesStitchMultiple',
    'Body: starts with 21 chains, which is not a multiple of 6 plus 2',
    () => createBody({ rows: writeRectangle(20, 20) }, { stitchMultiple: { multiple: 6, offset: 2 } }),
  ],
])('%s reports: %s', (rule, message, createInput) => {
  expect(listMessages(createInput(), rule)).toEqual([message]);
});

it('accepts a piece that a written step sews on', () => {
  const pattern = importText(`Toy\n\nBody\n${BALL}\n\nTail\n${LIMB}\nSew the tail to the body.`);
  expect(listMessages(pattern, 'piecesAreAttached')).toEqual([]);
});

it('accepts a color that only a button uses', () => {
  const details = [{ kind: 'button', sizeMm: 18, color: 'B', at: { round: 8 } }];
  expect(checkContent(createBody({ details }, { colors: { A: 'red', B: 'sky' } }))).toEqual([]);
});

it('accepts a warning against buttons in a baby pattern', () => {
  expect(
    listMessages(createPattern({ category: 'baby', finishing: ['Do not add buttons.'] }), 'isSafeForBabies'),
  ).toEqual([]);
});

describe('findDuplicates', () => {
  function compareRows(...texts) {
    return findDuplicates(texts.map((rows) => ({ pattern: createBody({ rows }) })));
  }

  it('groups patterns that differ only in color', () => {
    expect(compareRows(BALL, BALL.replace('Rnd 3:', 'Rnd 3: With B,')).duplicateGroups).toHaveLength(1);
  });

  it('counts two sizes of a design once', () => {
    expect(compareRows(writeRectangle(10, 10), writeRectangle(30, 50), BALL)).toMatchObject({
      duplicateGroups: [],
      distinctCount: 2,
    });
  });
});
