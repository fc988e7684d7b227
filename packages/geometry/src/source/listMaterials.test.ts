import { describe, expect, it } from 'vitest';

import { BALL, createPattern, writeRectangle } from './testing/builders';

function listNames(fields) {
  return createPattern(fields).materials.map(({ name }) => name);
}

describe('listMaterials', () => {
  it.each([
    [1, 'Button, 18 mm'],
    [2, 'Buttons, 18 mm'],
  ])('names %i of a button "%s"', (qty, name) => {
    const details = Array(qty).fill({ kind: 'button', sizeMm: 18, at: { round: 8 } });
    expect(createPattern({ pieces: [{ name: 'Body', rows: BALL, details }] }).materials).toContainEqual({
      name,
      qty,
      unit: '',
    });
  });

  it('names the color of a button, and lists no yarn for it', () => {
    const details = [{ kind: 'button', sizeMm: 18, color: 'B', at: { row: 2 } }];
    const pieces = [{ name: 'Cuff', rows: writeRectangle(8, 8), details }];
    expect(listNames({ pieces, colors: { A: 'red', B: 'sky' } })).toEqual([
      'DK cotton yarn in red (A)',
      'Button, 18 mm, in sky',
      'Sewing needle and thread',
      'Yarn needle',
    ]);
  });

  it.each([
    [[], 'Stitch markers'],
    [['Stitch marker or safety pin'], 'Stitch marker or safety pin'],
  ])('lists the markers of a note once with the notions %j', (notions, name) => {
    const pieces = [{ name: 'Scarf', rows: writeRectangle(8, 8) }];
    expect(listNames({ pieces, notions, notes: ['Mark the first stitch.'] }).slice(1)).toEqual([name, 'Yarn needle']);
  });

  it('lists card for the tassel of a cord', () => {
    const details = [{ kind: 'cord', color: 'A', lengthCm: 8, tip: 'tassel', at: 'end' }];
    const pieces = [{ name: 'Flap', rows: writeRectangle(8, 8), details }];
    expect(listNames({ pieces })).toContain('Card for winding tassels');
  });

  it('omits "yarn" after a fiber that is a thread', () => {
    expect(createPattern({ yarn: { weight: 3, fiber: 'cotton thread' } }).materials[0].name).toBe(
      'DK cotton thread in red',
    );
  });
});
