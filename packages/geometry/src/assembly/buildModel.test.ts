import { describe, expect, it } from 'vitest';

import { getSeparation } from '../math/vector';
import { BALL, createPattern, createToy, CUP, DISC, LIMB, OVAL_CUP, writeRectangle } from '../source/testing/builders';
import { buildModel } from './buildModel';

/** Returns where Rnd 1 of each copy of a piece is, in whole stitch widths. */
function listTips(pattern, name) {
  return buildModel(pattern)
    .items[0].instances.filter(({ piece }) => piece.section.name === name)
    .map(({ surface }) => surface({ x: 0, y: 0 }).map((value) => Math.round(value) + 0));
}

function createArm(at, fields = {}) {
  return { name: 'Arm', rows: LIMB, attach: { to: 'Body', at }, ...fields };
}

describe('placement', () => {
  it('points a piece away from its parent', () => {
    expect(listTips(createToy(createArm({ round: 8, side: 'back' })), 'Arm')).toEqual([[0, 0, -12]]);
  });

  it('mirrors the direction of a pair', () => {
    const [right, left] = listTips(createToy(createArm({ round: 8, side: 'sides' }, { direction: [1, -1, 1] })), 'Arm');
    expect(left).toEqual([-right[0], right[1], right[2]]);
  });

  it('resolves a side in the finished item when the parent lies down', () => {
    const pattern = createPattern({
      pieces: [{ name: 'Body', rows: BALL, direction: 'front' }, createArm({ round: 8, side: 'bottom' })],
    });
    expect(listTips(pattern, 'Arm')).toEqual([[0, -12, 0]]);
  });

  it('rotates the direction of radial copies', () => {
    const tips = listTips(createToy(createArm({ round: 8, around: 4 }, { direction: 'front' })), 'Arm');
    expect(tips).toEqual([
      [0, 0, 12],
      [-12, 0, 0],
      [0, 0, -12],
      [12, 0, 0],
    ]);
  });

  it('bends a piece towards a direction', () => {
    const toy = createToy(createArm({ round: 8, side: 'right' }, { bend: { degrees: 90, toward: 'up' } }));
    expect(listTips(toy, 'Arm')).toEqual([[10, 5, 0]]);
  });

  it('puts a child on every copy of its parent', () => {
    const toy = createToy(createArm({ round: 8, around: 3 }), {
      name: 'Claw',
      rows: LIMB,
      attach: { to: 'Arm', at: { round: 2, apart: 2 } },
    });
    expect(listTips(toy, 'Claw')).toHaveLength(6);
  });

  it('wraps an appliqué over its parent', () => {
    const toy = createToy({ name: 'Patch', rows: DISC, attach: { to: 'Body', at: { round: 8, side: 'front' } } });
    const { piece, surface } = buildModel(toy).items[0].instances[1];
    expect(Math.max(...piece.form.outline.map((point) => getSeparation(surface(point), [0, 0, 0])))).toBeLessThan(6.2);
  });

  it('spaces safety eyes by their stitch count', () => {
    const details = [{ kind: 'safetyEyes', sizeMm: 6, at: { round: 7, apart: 4 } }];
    const [right, left] = buildModel(
      createPattern({ pieces: [{ name: 'Body', rows: BALL, details }] }),
    ).items[0].listOrnaments();
    expect(getSeparation(right.center, left.center)).toBeCloseTo(4, 0);
  });

  it('finds the four corners of a rectangle', () => {
    const details = [{ kind: 'pompom', color: 'A', sizeCm: 3, at: 'corners' }];
    const pattern = createPattern({ pieces: [{ name: 'Scarf', rows: writeRectangle(12, 300), details }] });
    expect(buildModel(pattern).items[0].listOrnaments()).toHaveLength(4);
  });
});

describe('a pair on the start of an oval', () => {
  /** Returns the centers of two blushes on a piece that points forwards, in whole stitch widths. */
  function listCenters(location, fields = {}) {
    const details = [{ kind: 'blush', at: { landmark: 'start', ...location } }];
    const piece = { name: 'Muzzle', rows: OVAL_CUP, shape: 'firm', direction: 'front', details, ...fields };
    const ornaments = buildModel(createPattern({ pieces: [piece] })).items[0].listOrnaments();
    return ornaments.map(({ center }) => center.map((value) => Math.round(value) + 0).join(' '));
  }

  it('lies along the chain', () => {
    expect(listCenters({ apart: 6 })).toEqual(['3 0 4', '-3 0 4']);
  });

  it('points straight out of the chain', () => {
    const pieces = [{ name: 'Body', rows: OVAL_CUP, direction: 'up' }, createArm({ landmark: 'start', apart: 6 })];
    expect(listTips(createPattern({ pieces }), 'Arm').map(([x, , z]) => `${x} ${z}`)).toEqual(['3 0', '-3 0']);
  });

  it('follows the fabric beyond the ends of the chain', () => {
    expect(listCenters({ apart: 22 })).toEqual(['7 0 -1', '-7 0 -1']);
  });

  it('lies below the chain with a negative rise', () => {
    expect(listCenters({ apart: 6, rise: -2 })).toEqual(['3 -2 3', '-3 -2 3']);
  });

  it('straddles the middle of an upright chain', () => {
    expect(listCenters({ apart: 4, rise: 1 }, { front: { round: 1, stitch: 9 } })).toEqual(['2 1 3', '-2 1 3']);
  });
});

describe('default shapes', () => {
  it.each([
    ['a disc', DISC, 'amigurumi', 'flat'],
    ['a toy in rounds', CUP, 'amigurumi', 'stuffed'],
    ['a bag in rounds', CUP, 'bags', 'soft'],
  ])('shapes %s', (_, rows, category, shape) => {
    expect(buildModel(createPattern({ category, pieces: [{ name: 'Body', rows }] })).items[0].root.shape).toBe(shape);
  });
});

describe('invalid assembly data', () => {
  it('rejects an unknown parent', () => {
    expect(() => createToy({ name: 'Arm', rows: LIMB, attach: { to: 'Torso' } })).toThrow('refers to "Torso"');
  });

  it('rejects a round that the parent lacks', () => {
    expect(() => createToy(createArm({ round: 40 }))).toThrow('has no row or round 40');
  });

  it('rejects a piece that is attached to itself', () => {
    expect(() => createToy({ name: 'Arm', rows: LIMB, attach: { to: 'Arm' } })).toThrow('cannot be attached');
  });
});
