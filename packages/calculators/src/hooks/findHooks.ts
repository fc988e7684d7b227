import { findMaximum } from '@crochet/geometry/math';

import { HOOK_SIZES, type HookSize, type HookType } from './hookSizes';

/** Labels round 3.125 mm to 3.12 or 3.13. */
const DIAMETER_TOLERANCE_MM = 0.01;
const NAME_FILLER = /\b(?:us|uk|size|no|hook|steel)\b\.?/g;
const WRITTEN_HALF = / ?(?:1\/2|½|,5)/;
const NAME_PART = /[a-z]+|\d+(?:\.\d+)?/g;
const NEGATIVE_NUMBER = /^\s*-/;

/** Returns the hook of diameter `mm` or, if there is none, its neighbors in the table. */
export function findHooksByDiameter(mm: number, type: HookType): { isExact: boolean; hooks: HookSize[] } {
  const sizes = HOOK_SIZES[type];
  const exactHook = sizes.find((hook) => Math.abs(hook.mm - mm) <= DIAMETER_TOLERANCE_MM);
  if (exactHook) {
    return { isExact: true, hooks: [exactHook] };
  }
  const neighbors = [sizes.findLast((hook) => hook.mm < mm), sizes.find((hook) => hook.mm > mm)];
  return { isExact: false, hooks: neighbors.filter((hook) => hook !== undefined) };
}

/** Splits "Size K/10½" into "k" and "10.5". */
function splitName(name: string): string[] {
  return name.toLowerCase().replace(NAME_FILLER, '').replace(WRITTEN_HALF, '.5').match(NAME_PART) ?? [];
}

/** Returns every hook that is sold under `name`, which can be a letter, a number or both. */
export function findHooksByName(name: string, system: 'us' | 'uk', type: HookType): HookSize[] {
  const parts = splitName(name);
  if (parts.length === 0 || NEGATIVE_NUMBER.test(name)) {
    return [];
  }
  return HOOK_SIZES[type].filter((hook) => parts.every((part) => splitName(hook[system] ?? '').includes(part)));
}

/** Below the regular hooks, the list continues with the diameters of the steel ones. */
function listCommonHooks(): HookSize[] {
  const regularHooks = HOOK_SIZES.regular.filter(({ isUncommon }) => !isUncommon);
  const thinHooks = HOOK_SIZES.steel.filter((steel) => regularHooks.every((regular) => steel.mm < regular.mm));
  return [...thinHooks.map(({ mm }) => ({ mm })), ...regularHooks];
}

export function findNearestHook(mm: number): HookSize {
  return findMaximum(listCommonHooks(), (hook) => -Math.abs(hook.mm - mm));
}

export function findAdjacentHook(mm: number, direction: 'up' | 'down'): HookSize | undefined {
  const hooks = listCommonHooks();
  return direction === 'up'
    ? hooks.find((hook) => hook.mm > mm + DIAMETER_TOLERANCE_MM)
    : hooks.findLast((hook) => hook.mm < mm - DIAMETER_TOLERANCE_MM);
}
