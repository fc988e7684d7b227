import { YARN_OVER_COUNTS } from '../explanation/stitchSteps';
import type { BaseStitchId } from '../stitches/stitchTable';
import type { InsertHook, Motion, PullThroughLoops } from './motion';

export type Insertion = Partial<Omit<InsertHook, 'kind'>>;

export const WRAP_YARN: Motion = { kind: 'wrapYarn' };
export const PULL_UP_LOOP: Motion = { kind: 'pullUpLoop' };

export function repeatItem<Item>(item: Item, count: number): Item[] {
  return Array.from({ length: count }, () => item);
}

export function setSpeed(motions: Motion[], speed: number): Motion[] {
  return motions.map((motion) => ({ ...motion, speed }));
}

export function insertHook(insertion: Insertion = {}): Motion {
  return { kind: 'insertHook', target: 'next', part: 'both', skipCount: 0, leanDegrees: 0, ...insertion };
}

/** "Yarn over and pull through `loopCount` loops." */
export function closeLoops(loopCount: number): Motion[] {
  return [WRAP_YARN, { kind: 'pullThroughLoops', loopCount }];
}

export function workChains(count: number, chainDirection?: PullThroughLoops['chainDirection']): Motion[] {
  return repeatItem<Motion[]>([WRAP_YARN, { kind: 'pullThroughLoops', loopCount: 1, chainDirection }], count).flat();
}

/** Returns the steps of a stitch before its last yarn over. */
export function listUnfinishedSteps(baseId: BaseStitchId, insertion?: Insertion): Motion[][] {
  const yarnOverCount = YARN_OVER_COUNTS[baseId];
  return [
    [...repeatItem(WRAP_YARN, yarnOverCount), insertHook(insertion)],
    [WRAP_YARN, PULL_UP_LOOP],
    ...repeatItem(closeLoops(2), baseId === 'hdc' ? 0 : yarnOverCount),
  ];
}

export function listStitchSteps(baseId: BaseStitchId, insertion?: Insertion): Motion[][] {
  return [...listUnfinishedSteps(baseId, insertion), closeLoops(baseId === 'hdc' ? 3 : 2)];
}

export function listSlipStitchSteps(insertion?: Insertion): [Motion[], Motion[], Motion[]] {
  return [[insertHook(insertion)], [WRAP_YARN], [PULL_UP_LOOP, { kind: 'pullThroughLoops', loopCount: 1 }]];
}

export function workStitches(baseId: BaseStitchId, count: number, insertion?: Insertion): Motion[] {
  return repeatItem(listStitchSteps(baseId, insertion), count).flat(2);
}

/** Returns `count` insertions into one stitch, `spacingDegrees` apart. */
export function listFanInsertions(count: number, spacingDegrees: number, skipCount = 0): Insertion[] {
  return Array.from({ length: count }, (_, index) => ({
    ...(index === 0 ? { skipCount } : { target: 'same' }),
    leanDegrees: ((count - 1) / 2 - index) * spacingDegrees,
  }));
}

/** Returns the motions of one finished stitch for each of `insertions`. */
export function workFan(baseId: BaseStitchId, insertions: Insertion[]): Motion[][] {
  return insertions.map((insertion) => workStitches(baseId, 1, insertion));
}
