import { expect, it } from 'vitest';

import { detectHookSystem, findAdjacentHook, findHooksByDiameter, findHooksByName } from './findHooks';

it('converts 5 mm to US H-8 and UK 6', () => {
  expect(findHooksByDiameter(5, 'regular').hooks).toEqual([{ mm: 5, us: 'H-8', uk: '6' }]);
});

it('returns both neighbors of a diameter that is not in the table', () => {
  expect(findHooksByDiameter(7.5, 'regular')).toMatchObject({ isExact: false, hooks: [{ mm: 7 }, { mm: 8 }] });
});

it('finds a thin hook among the steel ones', () => {
  expect(findHooksByDiameter(1.5, 'regular')).toMatchObject({ type: 'steel', hooks: [{ us: '8' }] });
});

it('finds the size that some manufacturers give to a diameter', () => {
  expect(findHooksByDiameter(1.25, 'steel').hooks).toEqual([{ mm: 1.25, us: '9', otherMm: [1.4] }]);
});

it.each([
  ['h8', { system: 'us', size: 'h8' }],
  ['UK 6', { system: 'uk', size: 'UK 6' }],
  ['4 1/2 mm', { system: 'mm', size: '4 1/2 mm' }],
  ['G-6 (4.25 mm)', { system: 'mm', size: '4.25 mm' }],
  ['7', undefined],
  ['5 m', undefined],
])('detects the system of "%s"', (text, expected) => {
  expect(detectHookSystem(text)).toEqual(expected);
});

it.each([
  ['us7', 'us', 'regular', [4.5]],
  ['H-8', 'us', 'regular', [5]],
  ['h', 'us', 'regular', [5]],
  ['US 8', 'us', 'regular', [5]],
  ['Size K/10½', 'us', 'regular', [6.5]],
  ['10 1/2', 'us', 'regular', [6.5]],
  ['G', 'us', 'regular', [4, 4.25]],
  ['H-9', 'us', 'regular', []],
  ['-8', 'us', 'regular', []],
  ['0', 'uk', 'regular', [8]],
  ['00', 'uk', 'regular', [9]],
  ['7', 'us', 'steel', [1.65]],
  ['5,5', 'uk', 'steel', [1.3]],
])('resolves "%s" among %s %s hooks to %j mm', (name, system, type, expected) => {
  expect(findHooksByName(name, system, type).map(({ mm }) => mm)).toEqual(expected);
});

it('continues with steel diameters below the smallest regular hook', () => {
  expect(findAdjacentHook(2, 'down')).toEqual({ mm: 1.9 });
});

it('has no hook above the largest', () => {
  expect(findAdjacentHook(25, 'up')).toBeUndefined();
});
