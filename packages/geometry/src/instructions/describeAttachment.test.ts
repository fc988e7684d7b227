import { describe, expect, it } from 'vitest';

import { BALL, createPattern, createToy, CUP, DISC, LIMB, writeRectangle } from '../source/testing/builders';
import { listAssemblySteps } from './testing/listAssemblySteps';

const BACK = { round: 8, side: 'back' };

function createPiece(name, at, { attach, ...fields } = {}) {
  return { name, rows: LIMB, attach: { to: 'Body', at, ...attach }, ...fields };
}

function getStep(...pieceArguments) {
  return listAssemblySteps(createToy(createPiece(...pieceArguments)))[0];
}

describe('positions', () => {
  it('describes the position and the pose of a pair', () => {
    expect(getStep('Foot', { round: [10, 11], side: 'front', apart: 6 }, { direction: [1, 0, 1] })).toBe(
      'Pin the feet on the front of the body, over Rnds 10–11, with centres 6 stitches apart, pointing forwards and outwards. Sew each on by the open end.',
    );
  });

  it('names the right-hand side, which is not the right side of the fabric', () => {
    expect(getStep('Tail', { round: 8, side: 'right' })).toContain('on the right-hand side of the body');
  });

  it('puts a pair on each side', () => {
    expect(getStep('Leg', { round: 8, side: 'sides', apart: 4 })).toContain('in pairs on opposite sides of the body');
  });

  it('states a long rise in centimeters', () => {
    expect(getStep('Tail', { ...BACK, rise: 6 })).toContain('centred 3 cm above Rnd 8.');
  });

  it('counts the copies at each of several locations', () => {
    expect(
      getStep('Spike', [
        { round: 5, around: 4 },
        { round: 9, around: 5 },
      ]),
    ).toContain('on the body, evenly spaced: four on Rnd 5 and five on Rnd 9.');
  });

  it('merges locations that differ only in their round', () => {
    expect(
      getStep(
        'Spike',
        [5, 7, 9].map((round) => ({ round, side: 'back' })),
      ),
    ).toContain('on the back of the body, on Rnds 5, 7 and 9.');
  });

  it('names the round of each end of a handle', () => {
    expect(
      getStep('Handle', { round: [6, 10], side: 'right' }, { rows: writeRectangle(2, 12), attach: { by: 'ends' } }),
    ).toContain('on Rnds 6 and 10.');
  });

  it('calls the left of a mirrored parent its inner side', () => {
    const claw = createPiece('Claw', { round: 8, side: 'sides' }, { direction: 'up' });
    const pincer = createPiece('Pincer', { round: 4, side: 'left' }, { attach: { to: 'Claw' } });
    expect(listAssemblySteps(createToy(claw, pincer))[1]).toContain('on the inner side of each claw');
  });

  it.each(['front', 'back', 'left', 'right'])('points a radial set that starts at the %s outwards', (side) => {
    expect(getStep('Arm', { round: 8, side, around: 3 }, { direction: side })).toContain('pointing outwards.');
  });
});

describe('seams', () => {
  it('states the facing of a flattened piece', () => {
    expect(getStep('Fin', BACK, { shape: 'flattened', facing: 'right' })).toContain(
      'Sew it on through both layers of the last round, with a flat side facing sideways.',
    );
  });

  it('cups an ear', () => {
    expect(getStep('Ear', BACK, { shape: 'flattened', cup: 0.6 })).toContain('so that the piece cups.');
  });

  it('sews a flat piece that rests against its parent where they touch', () => {
    expect(getStep('Sail', BACK, { rows: writeRectangle(4, 4), attach: { by: 'side' }, direction: 'up' })).toBe(
      'Pin the sail on the back of the body, on Rnd 8. Sew it on firmly where the two pieces touch.',
    );
  });

  it('leaves the top of a pocket open', () => {
    expect(getStep('Front pocket', BACK, { rows: writeRectangle(4, 4), attach: { by: 'face' } })).toContain(
      'along its sides and bottom, leaving the top open.',
    );
  });

  it.each([{ round: 9 }, { round: 9, stitch: undefined }])('sews a lid to the whole round of %o', (location) => {
    const lid = createPiece('Soil', location, { rows: DISC, shape: 'firm', attach: { to: 'Pot' } });
    const pattern = createPattern({ pieces: [{ name: 'Pot', rows: CUP, shape: 'firm' }, lid] });
    expect(listAssemblySteps(pattern)[0]).toBe('Centre the soil on Rnd 9 of the pot, and sew it on all the way round.');
  });
});

describe('notes', () => {
  it('prepends a sentence that starts with "First"', () => {
    expect(getStep('Tail', BACK, { attach: { note: 'First stand the toy up. Check its balance.' } })).toBe(
      'First stand the toy up. Pin the tail on the back of the body, on Rnd 8. Sew it on by the open end. Check its balance.',
    );
  });

  it('replaces the derived seam with a note that starts with "Sew"', () => {
    expect(getStep('Hood', BACK, { attach: { note: 'Sew on only its upper half.' } })).toBe(
      'Pin the hood on the back of the body, on Rnd 8. Sew on only its upper half.',
    );
  });
});

describe('bends', () => {
  const bend = { degrees: 90, toward: 'up' };

  it('holds a sharp bend with a thread', () => {
    expect(getStep('Tail', BACK, { bend })).toContain('To curve the tail up, weave matching yarn');
  });

  it('only names a slight bend', () => {
    expect(getStep('Tail', BACK, { bend: { ...bend, degrees: 20 } })).toBe(
      'Pin the tail on the back of the body, on Rnd 8, curving up. Sew it on by the open end.',
    );
  });

  it('adds no thread to a wired toy', () => {
    const pieces = [{ name: 'Body', rows: BALL }, createPiece('Tail', BACK, { bend })];
    expect(listAssemblySteps(createPattern({ pieces, notes: ['The tail is wired.'] }))[0]).not.toContain('weave');
  });

  it('adds no thread to the drape of a hat', () => {
    const pattern = createPattern({
      category: 'hats',
      pieces: [{ name: 'Hat', rows: CUP, bend: { degrees: 70, toward: 'back' } }],
    });
    expect(listAssemblySteps(pattern)).toEqual(['Weave in all the ends.']);
  });
});
