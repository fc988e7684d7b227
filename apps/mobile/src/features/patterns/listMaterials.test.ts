import { expect, it } from 'vitest';

import { listMaterials } from './listMaterials';

const YARN = { name: 'Cotton', qty: 80, unit: 'm', colorKey: 'A' };

it('lists the hook after the yarn', () => {
  const materials = listMaterials({ hookMm: 9, materials: [YARN, { name: 'Scissors', qty: 1, unit: '' }] });

  expect(materials.map(({ name }) => name)).toEqual(['Cotton', '9 mm crochet hook', 'Scissors']);
});

it('does not repeat a hook that the designer lists', () => {
  const materials = listMaterials({ hookMm: 5, materials: [YARN, { name: 'Size H hook', qty: 1, unit: '' }] });

  expect(materials.map(({ name }) => name)).toEqual(['Cotton', 'Size H hook']);
});
