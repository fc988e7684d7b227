import { findMaximum } from '@crochet/geometry/math';

import { parseNumber } from '../numbers/parseNumber';
import { HOOK_SIZES, type HookSize, type HookType } from './hookSizes';

/** Labels round 3.125 mm to 3.12 or 3.13. */
const DIAMETER_TOLERANCE_MM = 0.01;
const NAME_FILLER = /\b(?:us|old|uk|size|no|hook|steel)(?![a-z])\.?/g;
const WRITTEN_HALF = / ?(?:1\/2|½|,5)/;
const NAME_PART = /[a-z]+|\d+(?:\.\d+)?/g;
const NEGATIVE_NUMBER = /^\s*-/;
const STATED_DIAMETER = /\d*[.,]?\d+ ?mm\b/i;
const UK_MARK = /\buk/i;
const US_MARK = /\bus|\b[b-x](?![a-z])/i;

type HookSystem = 'mm' | 'us' | 'uk';

export interface HookMatch {
  type: HookType;
  /** False when `hooks` are only the nearest sizes. */
  isExact: boolean;
  hooks: HookSize[];
}

/** Returns the system that `text` itself names, as "h8", "UK 6" and "H-8 (5 mm)" do, and the size in that system. */
export function detectHookSystem(text: string): { system: HookSystem; size: string } | undefined {
  const diameter = STATED_DIAMETER.exec(text)?.[0];
  if (parseNumber(text, 'mm') !== undefined) {
    return diameter === undefined ? undefined : { system: 'mm', size: text };
  }
  if (!UK_MARK.test(text) && !US_MARK.test(text)) {
    return undefined;
  }
  if (diameter !== undefined) {
    return { system: 'mm', size: diameter };
  }
  return { system: UK_MARK.test(text) ? 'uk' : 'us', size: text };
}

/** Only steel hooks are thinner than every regular one, and only regular hooks thicker than every steel one. */
function chooseHookType(mm: number, preferredType: HookType): HookType {
  if (HOOK_SIZES.regular.every((hook) => mm < hook.mm)) {
    return 'steel';
  }
  return HOOK_SIZES.steel.every((hook) => mm > hook.mm) ? 'regular' : preferredType;
}

/** Returns the hooks that are sold with diameter `mm` or, if there are none, its neighbors in the table. */
export function findHooksByDiameter(mm: number, preferredType: HookType): HookMatch {
  const type = chooseHookType(mm, preferredType);
  const sizes = HOOK_SIZES[type];
  const isEqual = (otherMm: number): boolean => Math.abs(otherMm - mm) <= DIAMETER_TOLERANCE_MM;
  const exactHook = sizes.find((hook) => isEqual(hook.mm));
  if (exactHook) {
    return { type, isExact: true, hooks: [exactHook] };
  }
  const variants = sizes
    .filter((hook) => hook.otherMm?.some(isEqual))
    .map((hook) => ({ mm, us: hook.us, otherMm: [hook.mm] }));
  if (variants.length > 0) {
    return { type, isExact: true, hooks: variants };
  }
  const neighbors = [sizes.findLast((hook) => hook.mm < mm), sizes.find((hook) => hook.mm > mm)];
  return { type, isExact: false, hooks: neighbors.filter((hook) => hook !== undefined) };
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
