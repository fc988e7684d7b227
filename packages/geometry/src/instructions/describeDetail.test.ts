import { describe, expect, it } from 'vitest';

import { BALL, createPattern, writeRectangle } from '../source/testing/builders';
import { listAssemblySteps } from './testing/listAssemblySteps';

const POMPOM = { kind: 'pompom', color: 'A', sizeCm: 5 };
const SMILE = { kind: 'embroidery', shape: 'smile', size: 3, at: { round: 8 } };

function getStep(detail, fields = {}) {
  return listAssemblySteps(createPattern({ ...fields, pieces: [{ name: 'Body', rows: BALL, details: [detail] }] }))[0];
}

describe('describeDetail', () => {
  it('sews a pompom to a side', () => {
    expect(getStep({ ...POMPOM, at: { round: 8, side: 'back' } })).toBe(
      'With A, make a 5 cm pompom, trim it round and sew it securely on the back of the body, on Rnd 8.',
    );
  });

  it('calls a seamed and gathered rectangle a hat', () => {
    const piece = {
      name: 'Rectangle',
      rows: writeRectangle(20, 40),
      shape: 'tube',
      closeEnd: 'gather',
      details: [{ ...POMPOM, at: 'end' }],
    };
    expect(listAssemblySteps(createPattern({ category: 'hats', pieces: [piece] })).at(-2)).toContain(
      'at the top of the hat.',
    );
  });

  it.each(['around', 'scatter'])('counts named embroidery that is placed with %s', (key) => {
    expect(getStep({ kind: 'embroidery', name: 'seeds', shape: 'knot', at: { round: [5, 9], [key]: 14 } })).toContain(
      'embroider 14 seeds',
    );
  });

  it('gives only the length of a straight embroidered line', () => {
    expect(
      getStep({
        kind: 'embroidery',
        name: 'stripe',
        shape: [
          [
            [0, -3],
            [0, 3],
          ],
        ],
        at: { round: 8 },
      }),
    ).toContain('about 6 stitches long.');
  });

  it('embroiders a small smile with one strand', () => {
    expect(getStep(SMILE)).toContain('with a loose straight stitch');
  });

  it('backstitches a wide smile', () => {
    expect(getStep({ ...SMILE, size: 9 })).toContain('with short backstitches');
  });

  it('backstitches a small smile for a baby', () => {
    expect(getStep(SMILE, { category: 'baby' })).toContain('with short backstitches');
  });

  it('makes the trims of a pair once for each copy', () => {
    expect(getStep({ ...POMPOM, at: { round: 8, apart: 4 } }, { pair: true })).toBe(
      'For each body, with A, make two 5 cm pompoms, trim them round and sew them securely on Rnd 8, 4 stitches apart.',
    );
  });

  it('explains the tassel at the tip of a cord', () => {
    expect(getStep({ kind: 'cord', color: 'A', lengthCm: 8, tip: 'tassel', at: 'start' })).toContain(
      'with a tassel: wind the yarn',
    );
  });

  it('states the strand length of a tuft', () => {
    expect(getStep({ kind: 'tuft', color: 'A', lengthCm: 5, at: 'start' })).toContain(
      'Fold 4 strands of 14 cm in half',
    );
  });

  it('reduces the wrap count of a short tassel', () => {
    expect(getStep({ kind: 'tassel', color: 'A', lengthCm: 2, at: 'start' })).toContain('wind the yarn 10 times');
  });
});
