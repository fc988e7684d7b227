import { formatSection } from '@crochet/pattern';
import { describe, expect, it } from 'vitest';

import { BALL, createPattern, createToy, LIMB, writeRectangle } from '../source/testing/builders';

const EYES = { kind: 'safetyEyes', sizeMm: 8, at: { round: 7, apart: 5 } };

function listLines(piece) {
  return formatSection(createPattern({ pieces: [{ name: 'Head', rows: BALL, ...piece }] }).sections[0]).split('\n');
}

function getFirstAssemblyStep(pattern) {
  return pattern.sections.at(-1).steps[0].text;
}

describe('steps within a piece', () => {
  it('inserts eyes and stuffing while the head is still open', () => {
    expect(listLines({ details: [EYES] }).slice(-6)).toEqual([
      'Rnd 12: [sc 2, dec] x 6 (18)',
      'Insert two 8 mm safety eyes between Rnds 7 and 8, 5 stitches apart. Check the position, then press on the washers.',
      'Start stuffing now, and add more as the opening gets smaller.',
      'Rnd 13: [sc, dec] x 6 (12)',
      'Rnd 14: dec x 6 (6)',
      'Fasten off, leaving a long tail. Weave the tail through the front loops of the last round and pull it tight.',
    ]);
  });

  it("inserts eyes before the designer's own stuffing step", () => {
    const lines = listLines({ rows: BALL.replace('Rnd 12', 'Stuff the head.\nRnd 12'), details: [EYES] });
    expect(lines[lines.indexOf('Stuff the head.') - 1]).toContain('safety eyes');
  });

  it('does not fasten off twice', () => {
    expect(
      listLines({ rows: `${writeRectangle(4, 4)}\nFasten off.` }).filter((line) => line.includes('Fasten off')),
    ).toHaveLength(1);
  });

  it('counts the motifs of each colorway', () => {
    const motifs = { columns: 3, rows: 3, variants: [{}, { colors: ['B'] }] };
    expect(listLines({ name: 'Square', rows: writeRectangle(8, 8), motifs })).toContain(
      'For version 2, crochet 4 squares with B in place of A.',
    );
  });
});

describe('assembly steps', () => {
  const foot = {
    name: 'Foot',
    rows: LIMB,
    attach: { to: 'Body', at: { round: [10, 11], side: 'front', apart: 6 } },
    direction: [1, 0, 1],
  };

  it('describes the position and the pose of a pair', () => {
    expect(getFirstAssemblyStep(createToy(foot))).toBe(
      'Pin the feet on the front of the body, over Rnds 10–11, 6 stitches apart, pointing forwards and outwards. Sew each on by the open end.',
    );
  });

  it('derives the number of copies', () => {
    expect(createToy(foot).sections[1].copyCount).toBe(2);
  });

  it('sews nothing for a piece that is crocheted on', () => {
    expect(getFirstAssemblyStep(createToy({ ...foot, attach: { ...foot.attach, worked: true } }))).toBe(
      'Weave in all the ends.',
    );
  });
});
