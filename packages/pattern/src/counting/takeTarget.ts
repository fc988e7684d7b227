import type { StitchTarget } from '../expansion/expandedRow';
import { createTarget } from '../parser/nodes';
import type { Placement, TargetNoun } from '../parser/syntaxTree';
import { createUnknownTarget } from './Cursor';
import { type Execution, RING_TARGET } from './Execution';
import type { Fabric } from './fabric';
import { matchesStitch } from './Layout';

export const ANY_STITCH = createTarget('stitch');
export const ANY_SPACE = createTarget('space');

/** True for a noun that names part of a lace or shell pattern, and so passes over the stitches before it. */
export function isLandmark({ kind, isCenter }: TargetNoun): boolean {
  return kind === 'space' || kind === 'group' || kind === 'corner' || kind === 'between' || isCenter;
}

/** Some designers write "sp" for a stitch. A group of three or more stitches goes into a gap instead. */
function isStitchCalledSpace(execution: Execution, noun: TargetNoun, fabric: Fabric): boolean {
  if (
    noun.kind !== 'space' ||
    noun.chainLength !== null ||
    noun.isCorner ||
    fabric.hasChains ||
    fabric.stitches.length === 0
  ) {
    return false;
  }
  const { stitchNodes, hasInnerChain } = execution.setup.plan;
  const isPlainRow =
    !hasInnerChain &&
    stitchNodes.every(({ stitch, quantity }) => stitch.group !== 'special' && (quantity?.values[0] ?? 1) < 3);
  return execution.choose('spaceMeansStitch', isPlainRow);
}

/** Returns the noun to search the previous row for, or `null` when `noun` simply means the next slot. */
export function resolveSearch(execution: Execution, noun: TargetNoun): TargetNoun | null {
  const { cursor, setup } = execution;
  const fabric = cursor.track?.fabric;
  if (!fabric || fabric.isFoundation) {
    return isLandmark(noun) ? noun : null;
  }
  if (isLandmark(noun)) {
    // Only a chain space is identified beyond doubt.
    execution.isGuess ||= noun.kind !== 'space' || !fabric.hasChains;
    return isStitchCalledSpace(execution, noun, fabric) ? null : noun;
  }
  if (noun.kind === 'chain' || noun.kind === 'stitchOrSpace' || noun.kind === 'stitchOrChain') {
    // A row of which only the total is known may have chains that the total omits.
    execution.isGuess ||= !fabric.hasChains && fabric.stitches.length === 0;
    return fabric.hasChains ? noun : null;
  }
  const { stitch: named } = noun;
  const matchCount = named ? fabric.stitches.filter((stitch) => matchesStitch(stitch, named)).length : 0;
  const isMixed = matchCount > 0 && matchCount < fabric.stitches.length;
  if (isMixed && execution.choose('seeksNamedStitch', setup.plan.hasSpaceTarget || cursor.hasJumped)) {
    return noun;
  }
  if (!fabric.hasChains) {
    return null;
  }
  const isChainInTotal = fabric.slotCount === fabric.stitchCount;
  const isLikely = named ? isChainInTotal && !setup.plan.hasSpaceTarget : isChainInTotal || !setup.plan.hasSpaceTarget;
  return execution.choose('chainsAreStitches', isLikely) ? null : ANY_STITCH;
}

/** Continues along the other side of the foundation chain. */
export function turnToOppositeSide(execution: Execution): void {
  const { cursor } = execution;
  if (!cursor.track || !cursor.isOnChain() || execution.isOval) {
    cursor.leaveTrack();
    return;
  }
  const skippedCount = cursor.track.fabric.slotCount - cursor.workableCount;
  // Several stitches in the end chain already turn the corner. After a single one, the other side starts in that chain.
  const position = execution.choose('reusesEndChain', cursor.targetStitchCount === 1) ? 0 : 1;
  cursor.enterTrack(cursor.track.reverse(), position, cursor.end - skippedCount);
  execution.isOval = true;
}

/** Several stitches in the last chain turn the work, as at the end of an oval. In a flat row two are only an increase. */
function turnsAtChainEnd({ cursor, setup, repeatShortfall }: Execution): boolean {
  const { plan, isRound } = setup;
  const isCurved = cursor.targetStitchCount > (plan.hasClosingTurn ? 2 : 1);
  return repeatShortfall === 0 && (isCurved || (isRound && plan.stitchNodes.length > 1));
}

/** Leaves a chain that is used up, or that `noun` does not name. */
export function leaveFinishedChain(execution: Execution, noun: TargetNoun): void {
  const { cursor, setup } = execution;
  if (!cursor.isOnChain()) {
    return;
  }
  const isFinished = cursor.position >= cursor.end;
  if (cursor.suspended && (isFinished || noun.stitch || isLandmark(noun))) {
    cursor.leaveChain();
  } else if (isFinished && noun.stitch && !setup.isRound) {
    cursor.leaveTrack();
  } else if (isFinished && turnsAtChainEnd(execution) && !execution.isOval && cursor.track?.isReversed) {
    turnToOppositeSide(execution);
  }
}

function takeSearchedTarget({ cursor }: Execution, noun: TargetNoun, slotCount: number): StitchTarget {
  const targets: StitchTarget[] = [];
  cursor.hasJumped ||= noun !== ANY_STITCH;
  for (let index = 0; index < slotCount; index++) {
    const feature = cursor.findFeature(noun);
    if (!feature && noun === ANY_STITCH) {
      cursor.position = Math.max(cursor.position, cursor.end);
    }
    targets.push(feature || noun !== ANY_STITCH ? cursor.takeFeature(feature) : cursor.takeSlots(1));
  }
  const [first = createUnknownTarget()] = targets;
  return slotCount === 1 ? first : cursor.setTarget({ ...first, indexes: targets.flatMap(({ indexes }) => indexes) });
}

function takeGap(execution: Execution): StitchTarget {
  const { cursor, setup } = execution;
  const target = cursor.takeSlots(2, 'between');
  const isOnePerGap =
    !setup.plan.hasInnerChain && setup.plan.stitchNodes.every(({ quantity }) => execution.getValue(quantity) === 1);
  const namesEachGap = setup.plan.stitchNodes.some(
    ({ placements: [first] }) => first?.position === 'each' && first.target.kind === 'between',
  );
  cursor.position -= execution.choose('gapsAreAdjacent', isOnePerGap || namesEachGap) ? 1 : 0;
  cursor.hasJumped = true;
  execution.isGuess = true;
  return target;
}

/** Returns the gap between the stitch before the cursor and the one after it, and consumes neither. */
function takeGapAtHook({ cursor }: Execution): StitchTarget {
  const start = Math.max(0, Math.min(cursor.position - 1, cursor.end - 2));
  return cursor.setTarget(cursor.track?.createTarget('between', start, 2) ?? createUnknownTarget());
}

/** Moves to the next position that `noun` names and returns it. A decrease takes a `slotCount` above 1. */
export function takeTarget(execution: Execution, noun: TargetNoun, slotCount = 1): StitchTarget {
  const { cursor } = execution;
  if (noun.kind === 'ring' || execution.isInRing) {
    return cursor.setTarget(RING_TARGET);
  }
  if (noun.kind === 'skipped') {
    return cursor.setTarget(cursor.skippedTarget ?? createUnknownTarget());
  }
  if (noun.kind === 'elsewhere') {
    cursor.leaveTrack();
  }
  leaveFinishedChain(execution, noun);
  if (noun.isAtHook) {
    return takeGapAtHook(execution);
  }
  if (noun.kind === 'between' && noun.stitch) {
    return takeGap(execution);
  }
  const search = resolveSearch(execution, noun);
  return search ? takeSearchedTarget(execution, search, slotCount) : cursor.takeSlots(slotCount);
}

/** Returns the position at which the last `count` of `noun` begin. */
export function findLastPosition(execution: Execution, noun: TargetNoun, count: number): number {
  const { cursor } = execution;
  const search = resolveSearch(execution, noun);
  return search ? (cursor.listFeatures(search).at(-count)?.start ?? cursor.position) : cursor.end - count;
}

/** Returns the target of "same st" or "same sp" at the start of a row, where the previous round was joined. */
function takeStartingTarget(execution: Execution, noun: TargetNoun): StitchTarget {
  const { cursor, setup } = execution;
  if (!isLandmark(noun) || !cursor.track?.fabric.hasChains) {
    return takeTarget(execution, ANY_STITCH);
  }
  const spaces = cursor.listFeatures(noun);
  const lastSpace = spaces.at(-1);
  if (setup.isRound && lastSpace && spaces[0]?.start !== 0 && lastSpace.start + lastSpace.length === cursor.end) {
    const target = cursor.takeFeature(lastSpace);
    cursor.enterTrack(cursor.track, 0, lastSpace.start);
    cursor.hasJumped = true;
    return target;
  }
  return takeTarget(execution, noun.chainLength === null && !noun.isCorner ? ANY_STITCH : noun);
}

/** Returns the target of a placement that does not advance: "same st", "same sp as join". */
export function takeSameTarget(execution: Execution, { position, target: noun }: Placement): StitchTarget {
  const { cursor } = execution;
  const target = position === 'same' ? cursor.target : cursor.firstTarget;
  return target ? cursor.setTarget(target) : takeStartingTarget(execution, noun);
}
