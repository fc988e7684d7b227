import { describe, expect, it } from 'vitest';

import { BALL, createPattern } from './testing/builders';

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

  it('omits "yarn" after a fiber that is a thread', () => {
    expect(createPattern({ yarn: { weight: 3, fiber: 'cotton thread' } }).materials[0].name).toBe(
      'DK cotton thread in red',
    );
  });
});
