import { expect, it } from 'vitest';

import { formatSectionCopyName } from './sectionCopies';

it.each([
  ['Arms', 'Arm 1 of 2'],
  ['ARMS', 'ARM 1 of 2'],
  ['Back legs', 'Back leg 1 of 2'],
  ['Feet', 'Foot 1 of 2'],
  ['Berries', 'Berry 1 of 2'],
  ['Eye patches', 'Eye patch 1 of 2'],
  ['Goggle lens', 'Goggle lens 1 of 2'],
  ['Cactus', 'Cactus 1 of 2'],
  ['', 'Piece 1 of 2'],
])('names the first copy of "%s" "%s"', (name, expected) => {
  expect(formatSectionCopyName({ name, copyCount: 2 }, 0, 0)).toBe(expected);
});
