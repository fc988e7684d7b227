import type { Placement, SkipNode } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import type { Execution } from './Execution';
import { findLimit, type Tail } from './findLimit';
import { isLandmark, takeTarget } from './takeTarget';

/** True for "skip sl st" or "skip the turning ch" when the previous row's total does not include it. */
function namesNoSlot({ cursor }: Execution, { target }: Placement): boolean {
  const fabric = cursor.track?.fabric;
  if (target.kind === 'turningChain') {
    return cursor.position === 0 && !cursor.isOnChain();
  }
  return (
    target.stitch?.id === 'slst' &&
    fabric !== undefined &&
    fabric.stitches.length > 0 &&
    !fabric.stitches.includes(STITCHES.slst)
  );
}

function skipPlacement(execution: Execution, placement: Placement, tail: Tail): void {
  const { cursor, phase } = execution;
  const { position, target, extent } = placement;
  if (extent) {
    cursor.position = findLimit(execution, extent, tail) ?? cursor.position;
    cursor.hasJumped = true;
    return;
  }
  const canBeChainBase = phase === 'chainBase' && !isLandmark(target) && target.kind !== 'chain';
  const isChainBase =
    position === 'same' || (canBeChainBase && execution.choose('firstIsChainBase', position === 'first'));
  const count = position === 'fromHook' ? 0 : execution.getValue(placement.count) - (isChainBase ? 1 : 0);
  const workedTarget = cursor.target;
  execution.repeat(count, () => {
    cursor.skippedTarget = takeTarget(execution, target);
  });
  cursor.target = workedTarget;
  execution.phase = phase === 'chainBase' ? 'body' : phase;
}

export function workSkip(execution: Execution, node: SkipNode, tail: Tail): void {
  for (const placement of node.placements) {
    if (!namesNoSlot(execution, placement)) {
      skipPlacement(execution, placement, tail);
    }
  }
}
