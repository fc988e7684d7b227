import { formatSection } from '@crochet/pattern';
import { describe, expect, it } from 'vitest';

import { BALL, createPattern, createToy, CUP, DISC, LIMB, writeRectangle } from '../source/testing/builders';
import { listAssemblySteps } from './testing/listAssemblySteps';

const EYES = { kind: 'safetyEyes', sizeMm: 8, at: { round: 7, apart: 5 } };

function listLines(piece) {
  return formatSection(createPattern({ pieces: [{ name: 'Head', rows: BALL, ...piece }] }).sections[0]).split('\n');
}

describe('steps within a piece', () => {
  it('inserts eyes and stuffing while the head is still open', () => {
    expect(listLines({ details: [EYES] }).slice(-6)).toEqual([
      'Rnd 12: [sc 2, dec] x 6 (18)',
      'Hold the piece with the start of the round at the back. Insert two 8 mm safety eyes between Rnds 7 and 8, 5 stitches apart. Check that they sit evenly on the face, then press on the washers.',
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

  it('inserts the eyes of a long piece while they are within reach', () => {
    const rows = `${DISC}\nRnds 6-17: sc in each st around (30)\nRnds 18-40: sc in back loop only of each st around (30)`;
    const lines = listLines({ rows, details: [EYES] });
    expect(lines[lines.indexOf('Rnds 6-17: sc in each st around (30)') + 1]).toContain('safety eyes');
  });

  it('turns the start of the round underneath for eyes on the top', () => {
    const lines = listLines({ direction: 'front', details: [{ ...EYES, at: { ...EYES.at, side: 'top' } }] });
    expect(lines.at(-5)).toContain('with the start of the round underneath.');
  });

  it('does not fasten off twice', () => {
    expect(
      listLines({ rows: `${writeRectangle(4, 4)}\nFasten off.` }).filter((line) => line.includes('Fasten off')),
    ).toHaveLength(1);
  });
});

describe('stuffing', () => {
  const LONG_LIMB = LIMB.replace('2-8', '2-12');
  const attach = { to: 'Body', at: { round: 8, side: 'front' } };

  function listPartLines(piece) {
    return formatSection(createToy({ name: 'Part', rows: LIMB, attach, ...piece }).sections[1]).split('\n');
  }

  it('announces the stuffing of a long narrow piece before its first round', () => {
    expect(listPartLines({ rows: `${LONG_LIMB}\nRnd 13: [sc, dec] x 2 (4)` })[1]).toBe(
      'Stuff this piece lightly as you go, a little at a time.',
    );
  });

  it('announces the stuffing of a long wide piece before its first round', () => {
    expect(listLines({ rows: `${DISC}\nRnds 6-40: sc in each st around (30)` })[1]).toBe(
      'Stuff this piece firmly as you go, a little at a time.',
    );
  });

  it('stuffs a narrow piece firmly when it points down', () => {
    expect(listPartLines({ direction: 'down' }).at(-1)).toBe('Stuff firmly.');
  });

  it('ignores a decrease before the first wide round', () => {
    const rows = `Rnd 1: With A, 12 sc in a magic ring (12)
Rnd 2: [sc 2, dec] x 3 (9)
Rnd 3: inc x 9 (18)
Rnds 4-6: sc in each st around (18)
Rnd 7: dec x 9 (9)`;
    expect(listLines({ rows }).at(-3)).toBe('Start stuffing now, and add more as the opening gets smaller.');
  });

  it('leaves a closed flattened piece unstuffed', () => {
    expect(listPartLines({ rows: BALL, shape: 'flattened', attach: { ...attach, by: 'side' } }).at(-1)).toBe(
      'Fasten off, leaving a long tail. Do not stuff. Weave the tail through the front loops of the last round and pull it tight. Press the piece flat.',
    );
  });

  it('leaves a firm part of a toy unstuffed', () => {
    expect(listPartLines({ shape: 'firm' }).at(-1)).toBe('Fasten off, leaving a long tail for sewing. Do not stuff.');
  });

  it('does not contradict an attachment note that stuffs a firm piece', () => {
    const lines = listPartLines({ shape: 'firm', attach: { ...attach, note: 'Stuff it first.' } });
    expect(lines.at(-1)).toBe('Fasten off, leaving a long tail for sewing.');
  });
});

describe('the pattern as a whole', () => {
  const foot = { name: 'Foot', rows: LIMB, attach: { to: 'Body', at: { round: [10, 11], side: 'front', apart: 6 } } };

  it('derives the number of copies', () => {
    expect(createToy(foot).sections[1].copyCount).toBe(2);
  });

  it('sews nothing for a piece that is crocheted on', () => {
    const pattern = createToy({ ...foot, attach: { ...foot.attach, worked: true } });
    expect(listAssemblySteps(pattern)).toEqual(['Weave in all the ends.']);
  });

  it('leaves a sewing tail on a neck that a closed head rests on', () => {
    const pieces = [
      { name: 'Neck', rows: CUP },
      { name: 'Head', rows: BALL, attach: { to: 'Neck', by: 'side' } },
    ];
    expect(formatSection(createPattern({ pieces }).sections[0])).toContain('leaving a long tail for sewing');
  });

  it('leaves the sewing tail at the start of a piece that is sewn on by that edge', () => {
    const wing = { name: 'Wing', rows: writeRectangle(4, 8), attach: { ...foot.attach, by: 'start' } };
    expect(createToy(wing).sections[1].steps.map(({ text }) => text)).toEqual([
      'Leave a long tail at the start, for sewing this piece on.',
      'With A, ch 5.',
      'Fasten off.',
    ]);
  });

  it('replaces the seam of a pillow with a note that starts with "Sew"', () => {
    const pieces = [{ name: 'Panel', rows: writeRectangle(10, 10), shape: 'pillow', note: 'Sew three sides.' }];
    expect(listAssemblySteps(createPattern({ pieces }))[0]).toBe('Sew three sides.');
  });

  it('leaves no sewing tail at the tip of a flap', () => {
    expect(listLines({ rows: writeRectangle(10, 30), shape: 'folded', flapRows: 6 }).at(-1)).toBe('Fasten off.');
  });

  it('pinches a seamed band opposite its seam', () => {
    const pieces = [{ name: 'Band', rows: writeRectangle(6, 40), shape: 'tube', pinch: true }];
    expect(listAssemblySteps(createPattern({ pieces }))[1]).toContain('the front of the band, opposite the seam,');
  });

  it('warns that safety eyes are small parts', () => {
    expect(createPattern({ pieces: [{ name: 'Head', rows: BALL, details: [EYES] }] }).notes).toContain(
      'Safety eyes are small parts. For a child under three, embroider the eyes instead.',
    );
  });
});
