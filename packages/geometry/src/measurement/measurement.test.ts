import { describe, expect, it } from 'vitest';

import { BALL, createPattern, createToy, CUP, LIMB, writeRectangle, writeTube } from '../source/testing/builders';
import { estimateStuffingGrams } from './estimateStuffingGrams';
import { estimateWorkingMinutes } from './estimateWorkingMinutes';
import { measureFinishedSize } from './measureSize';
import { measureYarn } from './measureYarn';
import { estimateGauge } from './stitchSize';

function createPanel(pieceFields = {}, fields = {}) {
  return createPattern({
    category: 'home',
    pieces: [{ name: 'Panel', rows: writeRectangle(40, 80), ...pieceFields }],
    ...fields,
  });
}

const ARCH = {
  name: 'Arch',
  rows: writeRectangle(30, 2),
  direction: 'up',
  attach: { to: 'Body', by: 'ends', at: { round: 8, side: 'sides' } },
};

describe('measureFinishedSize', () => {
  it('measures a rectangle from its gauge', () => {
    expect(measureFinishedSize(createPanel())).toEqual({ widthCm: 20, lengthCm: 40 });
  });

  it('uses the rows of a gauge that names no stitch', () => {
    const pattern = { ...createPanel(), gauge: { stitches: 20, rows: 20, sizeCm: 10 } };
    expect(measureFinishedSize(pattern)).toEqual({ widthCm: 20, lengthCm: 40 });
  });

  it('measures a cowl around', () => {
    expect(measureFinishedSize(createPanel({ rows: writeTube(120, 40) }, { category: 'scarves' }))).toEqual({
      circumferenceCm: 60,
      heightCm: 20,
    });
  });

  it('subtracts a folded cuff from the height', () => {
    expect(
      measureFinishedSize(createPanel({ rows: writeTube(120, 56), cuffCm: 4 }, { category: 'scarves' })).heightCm,
    ).toBe(24);
  });

  it('takes the rows of a seamed rectangle as its circumference', () => {
    expect(measureFinishedSize(createPanel({ shape: 'tube' }, { category: 'hats' })).circumferenceCm).toBe(40);
  });

  it('measures a hat over the fabric from crown to edge', () => {
    expect(measureFinishedSize(createPanel({ rows: CUP }, { category: 'hats' })).heightCm).toBe(5);
  });

  it.each([{ bend: { degrees: 80, toward: 'back' } }, { direction: [1, 1, 0] }])(
    'ignores the pose %j of a hat',
    (pose) => {
      expect(measureFinishedSize(createPanel({ rows: writeTube(100, 40), ...pose }, { category: 'hats' }))).toEqual({
        circumferenceCm: 50,
        heightCm: 20,
      });
    },
  );

  it('adds the whole length of a bent crown to that of its band', () => {
    const crown = {
      name: 'Crown',
      rows: 'Rnd 1: work 100 sc evenly around the edge (100)\nRnds 2-60: sc in each st around (100)',
      attach: { to: 'Band', worked: true },
      bend: { degrees: 170, toward: 'right' },
    };
    const pattern = createPattern({ category: 'hats', pieces: [{ name: 'Band', rows: writeTube(100, 10) }, crown] });
    expect(measureFinishedSize(pattern).heightCm).toBe(35);
  });

  it('excludes a brim from the height of a hat', () => {
    const rows = `${CUP}\nRnd 11: [sc 4, inc] x 6 (36)\nRnd 12: [sc 5, inc] x 6 (42)`;
    expect(measureFinishedSize(createPanel({ rows }, { category: 'hats' })).heightCm).toBe(5);
  });

  it('does not take straight rounds of the crown for the band of a hat', () => {
    const rows = `${CUP}
Rnd 11: [sc, inc] x 15 (45)
Rnds 12-13: sc in each st around (45)
Rnd 14: [sc 4, inc] x 9 (54)
Rnds 15-22: sc in each st around (54)`;
    expect(measureFinishedSize(createPanel({ rows }, { category: 'hats', fit: 'head preemie' }))).toEqual({
      circumferenceCm: 27,
      heightCm: 11,
    });
  });

  it('adds the points of a crown to the height of its band', () => {
    const point = {
      name: 'Point',
      rows: writeRectangle(4, 10),
      attach: { to: 'Band', at: { landmark: 'end', around: 5 }, worked: true },
    };
    const pattern = createPattern({ category: 'hats', pieces: [{ name: 'Band', rows: writeTube(100, 10) }, point] });
    expect(measureFinishedSize(pattern).heightCm).toBe(10);
  });

  it('includes an arch in the height of a stuffed toy', () => {
    const pattern = createPattern({ category: 'baby', pieces: [{ name: 'Body', rows: BALL, shape: 'stuffed' }, ARCH] });
    expect(measureFinishedSize(pattern).heightCm).toBe(9);
  });

  it('excludes a handle from the size of a bag', () => {
    const pattern = createPattern({ category: 'bags', pieces: [{ name: 'Body', rows: CUP }, ARCH] });
    expect(measureFinishedSize(pattern)).toEqual(measureFinishedSize(createPanel({ rows: CUP }, { category: 'bags' })));
  });

  it('states the length of a curled tube that lies down', () => {
    const snake = { rows: LIMB.replace('2-8', '2-40'), direction: 'front', bend: { degrees: 200, toward: 'right' } };
    expect(measureFinishedSize(createPanel(snake))).toEqual({ widthCm: 1.5, heightCm: 1.5, lengthCm: 20 });
  });

  it('states one diameter for a scalloped circle', () => {
    const rows = `Rnd 1: With A, ch 2, 14 dc in a magic ring, join. (14)
Rnd 2: Ch 2, 2 dc in each st around, join. (28)
Rnd 3: Ch 2, [dc, 2 dc in next st] 14 times, join. (42)
Rnd 4: Ch 1, [sc, skip 2 sts, 7 dc in next st, skip 2 sts] 7 times, join. (56)`;
    const gauge = { stitch: 'sc', stitches: 1, rows: 1 };
    const { widthCm, lengthCm } = measureFinishedSize(createPanel({ rows, shape: 'flat' }, { gauge }));
    expect(widthCm).toBe(lengthCm);
  });

  it.each([
    ['dc 2', 42],
    ['FPdc, dc', 36],
    ['FPdc, BPdc', 30],
  ])('measures 40 rows of [%s] as %i cm, since post stitches overlap the row below', (stitches, lengthCm) => {
    const rows = `With A, ch 22.
Row 1: Dc in 3rd ch from hook and in each ch across, turn. (20)
Rows 2-40: Ch 2, [${stitches}] 10 times, turn. (20)`;
    expect(measureFinishedSize(createPanel({ rows }))).toEqual({ widthCm: 10, lengthCm });
  });

  it('ignores the tilt of a single tube', () => {
    expect(measureFinishedSize(createPanel({ rows: LIMB, direction: [1, 1, 0] }))).toEqual(
      measureFinishedSize(createPanel({ rows: LIMB })),
    );
  });

  it.each([{ direction: [0.7, 1, 0] }, { direction: [0, 1, 0.7] }, { facing: [0.7, 0, 1] }])(
    'ignores the pose %j of a toy of several pieces',
    (pose) => {
      const pieces = [
        { name: 'Body', rows: BALL, depth: 0.6, ...pose },
        { name: 'Stalk', rows: LIMB, attach: { to: 'Body', at: 'start' } },
      ];
      expect(measureFinishedSize(createPattern({ pieces }))).toEqual({ widthCm: 6, heightCm: 9 });
    },
  );

  it('ignores the tilt of a bag with a pocket', () => {
    const pocket = { name: 'Pocket', rows: writeRectangle(4, 3), attach: { to: 'Bag', by: 'face', at: { round: 8 } } };
    const pieces = [{ name: 'Bag', rows: CUP, direction: [0.7, -1, 0] }, pocket];
    expect(measureFinishedSize(createPattern({ category: 'bags', pieces }))).toEqual({ widthCm: 5.5, heightCm: 4 });
  });

  it('keeps the tilt of a body that stands on legs', () => {
    const body = { name: 'Body', rows: LIMB.replace('2-8', '2-40'), closeEnd: 'gather', direction: [0, 0.7, 1] };
    const leg = {
      name: 'Leg',
      rows: LIMB,
      direction: 'down',
      attach: { to: 'Body', at: { round: 38, side: 'sides' } },
    };
    expect(measureFinishedSize(createPattern({ pieces: [body, leg] })).heightCm).toBe(16);
  });

  it('states the length of a low toy that is as wide as it is long', () => {
    const arm = { name: 'Arm', rows: LIMB, attach: { to: 'Body', at: { round: 8, around: 4 } } };
    expect(measureFinishedSize(createToy(arm))).toEqual({ widthCm: 13, heightCm: 5, lengthCm: 13 });
  });

  it('measures a mitt around the palm, not the cuff', () => {
    const rows = `${writeTube(30, 20)}
Rnd 21: [sc 2, inc] x 10 (40)
Rnd 22: sc 17, ch 6, skip 6 sts, sc 17 (34 sc, 6 ch)
Rnd 23: sc in each st and ch around (40)`;
    expect(measureFinishedSize(createPanel({ rows }, { category: 'gloves' })).circumferenceCm).toBe(20);
  });

  it('adds up joined motifs', () => {
    const pattern = createPanel({ rows: writeRectangle(20, 20), motifs: { columns: 2, rows: 3 } });
    expect(measureFinishedSize(pattern)).toEqual({ widthCm: 20, lengthCm: 30 });
  });

  it('includes a border', () => {
    const border = {
      name: 'Border',
      rows: 'Rnd 1: work 240 sc evenly around (240)\nRnds 2-4: sc in each st around (240)',
      attach: { to: 'Panel', along: 'all' },
    };
    const pattern = createPattern({ pieces: [{ name: 'Panel', rows: writeRectangle(40, 80) }, border] });
    expect(measureFinishedSize(pattern)).toEqual({ widthCm: 24, lengthCm: 44 });
  });
});

describe('estimateStuffingGrams', () => {
  it('packs a toy 1.6 times as firmly as an item for the home', () => {
    const ball = { rows: BALL, shape: 'stuffed' };
    const toyGrams = estimateStuffingGrams(createPanel(ball, { category: 'amigurumi' }));
    expect(toyGrams / estimateStuffingGrams(createPanel(ball))).toBeCloseTo(1.6);
  });

  it('fills a 40 cm square cushion with about 450 g', () => {
    const pattern = createPanel({ rows: writeRectangle(80, 80), shape: 'pillow' });
    expect(estimateStuffingGrams(pattern)).toBeCloseTo(450, -2);
  });

  it('fills a triangular cushion of the same extent with about 200 g', () => {
    const rows = `${writeRectangle(80, 3)}
Rows 4-80: Ch 1, dec, sc in each st across, turn. (3)`;
    expect(estimateStuffingGrams(createPanel({ rows, shape: 'pillow' }))).toBeCloseTo(200, -2);
  });
});

describe('measureYarn', () => {
  it('is within 5% of the published 1,237 m for a square meter of worsted single crochet on a 5 mm hook', () => {
    const pattern = createPanel({}, { yarn: { weight: 4, fiber: 'wool' }, hookMm: 5, gauge: undefined });
    const squareMeters = (40 / 140) * (80 / 160);
    expect(measureYarn(pattern)[0].meters / squareMeters / 1237).toBeCloseTo(1, 1);
  });

  it.each([
    [2, 48],
    [4, 27.2],
    [6, 12.8],
  ])('measures an 8 cm pompom in yarn of weight %i as %f m', (weight, expectedMeters) => {
    const details = [{ kind: 'pompom', color: 'B', sizeCm: 8, at: 'center' }];
    const pattern = createPanel({ details }, { yarn: { weight, fiber: 'wool' }, colors: { A: 'red', B: 'sky' } });
    expect(measureYarn(pattern)[1].meters).toBeCloseTo(expectedMeters);
  });

  it('doubles for a pair', () => {
    expect(measureYarn(createPanel({}, { pair: true }))[0].meters).toBeCloseTo(
      2 * measureYarn(createPanel())[0].meters,
    );
  });

  it('counts the tails of each stripe', () => {
    const stripes = `${writeRectangle(2, 3)}
Rows 4-5: With B, ch 1, sc in each st across, turn. (2)
Rows 6-7: With A, ch 1, sc in each st across, turn. (2)
Rows 8-43: Repeat Rows 4-7. (2)`;
    const pattern = createPanel({ rows: stripes }, { colors: { A: 'red', B: 'sky' } });
    expect(measureYarn(pattern)[1].meters).toBeCloseTo(4.8, 1);
  });

  it('counts a short tuft at the length that its step cuts', () => {
    const details = [{ kind: 'tuft', color: 'B', lengthCm: 1, at: { row: [5, 70], scatter: 50 } }];
    expect(measureYarn(createPanel({ details }, { colors: { A: 'red', B: 'sky' } }))[1].meters).toBe(20);
  });

  it('assigns a colorway to its own color', () => {
    const motifs = { columns: 2, rows: 1, variants: [{}, { colors: ['B'] }] };
    const pattern = createPanel({ rows: writeRectangle(10, 10), motifs }, { colors: { A: 'red', B: 'sky' } });
    expect(measureYarn(pattern).map(({ colorKey, meters }) => [colorKey, Math.round(meters)])).toEqual([
      ['A', 5],
      ['B', 4],
    ]);
  });
});

it('estimates the label gauge of worsted yarn', () => {
  expect(estimateGauge({ yarnWeight: 4, hookMm: 5.5 }, 'sc')).toEqual({
    stitches: 13,
    rows: 15,
    sizeCm: 10,
    stitchName: 'sc',
  });
});

describe('estimateWorkingMinutes', () => {
  it('estimates about three hours for 3,200 single crochets', () => {
    expect(estimateWorkingMinutes(createPanel()) / 60).toBeCloseTo(3, 0);
  });

  it('estimates about seven hours when their color changes every second stitch', () => {
    const rows = `${writeRectangle(40, 3)}\nRows 4-80: Ch 1, [sc 2 in A, sc 2 in B] 10 times, turn. (40)`;
    expect(estimateWorkingMinutes(createPanel({ rows }, { colors: { A: 'red', B: 'sky' } })) / 60).toBeCloseTo(7, 0);
  });

  it('adds an hour for four pompoms', () => {
    const details = [{ kind: 'pompom', color: 'A', sizeCm: 5, at: 'corners' }];
    expect(estimateWorkingMinutes(createPanel({ details })) - estimateWorkingMinutes(createPanel())).toBe(60);
  });
});
