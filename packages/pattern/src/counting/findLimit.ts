import type { DirectiveNode, Extent, InstructionNode } from '../parser/syntaxTree';
import type { Execution, WorkNodes } from './Execution';
import { findFirstPlacement, isMovement } from './planRow';
import { findLastPosition, isLandmark, resolveSearch } from './takeTarget';

/** The instructions after an open-ended one, for which it leaves room. */
export interface Tail {
  nodes: readonly InstructionNode[];
  workNodes: WorkNodes;
}

function isOpenEnded(node: InstructionNode): boolean {
  if (node.kind === 'repeat') {
    return node.count.kind === 'open' || node.children.some(isOpenEnded);
  }
  return 'placements' in node && node.placements.some(({ position }) => position === 'each');
}

/** Returns the leading nodes of `tail` that continue along the same slots and have a fixed length. */
export function listFixedNodes({ nodes }: Tail): readonly InstructionNode[] {
  const endIndex = nodes.findIndex((node) => node.kind === 'directive' || node.kind === 'join' || isOpenEnded(node));
  return endIndex === -1 ? nodes : nodes.slice(0, endIndex);
}

function findEndLimit(execution: Execution, tail: Tail): number {
  const { cursor } = execution;
  const nodes = listFixedNodes(tail);
  if (!nodes.some(isMovement)) {
    return cursor.end;
  }
  const placement = findFirstPlacement(nodes);
  if (placement?.position === 'last' || placement?.target.kind === 'turningChain') {
    return findLastPosition(execution, placement.target, execution.getValue(placement.count));
  }
  if (cursor.suspended || (placement && isLandmark(placement.target))) {
    return cursor.end;
  }
  const trial = execution.createTrial();
  trial.phase = 'body';
  trial.cursor.takeSlots(0);
  tail.workNodes(trial, nodes);
  return trial.cursor.track === cursor.track ? cursor.end - (trial.cursor.position - cursor.position) : cursor.end;
}

/** Returns the position at which an instruction with `extent` stops, or `null` when that cannot be determined. */
export function findLimit(execution: Execution, extent: Extent, tail: Tail): number | null {
  const { cursor } = execution;
  execution.dependsOnPrevious ||= !cursor.isOnChain();
  if (!cursor.track || cursor.hasFailed) {
    return null;
  }
  // When no stitch follows, a marker or the beginning chain is the end of the round.
  const isEndMarker =
    extent.kind !== 'end' &&
    (extent.target.kind === 'marker' || extent.target.kind === 'turningChain') &&
    execution.setup.isRound;
  if (extent.kind === 'end' || (isEndMarker && !tail.nodes.some(isMovement))) {
    const unworkedCount = tail.nodes.find((node): node is DirectiveNode => 'unworkedCount' in node)?.unworkedCount;
    return findEndLimit(execution, tail) - (unworkedCount ? execution.getValue(unworkedCount) : 0);
  }
  if (extent.target.kind === 'elsewhere' || extent.target.kind === 'marker') {
    return null;
  }
  if (extent.kind === 'toLast') {
    return findLastPosition(execution, extent.target, execution.getValue(extent.count));
  }
  const search = resolveSearch(execution, extent.target);
  const isFindable = search !== null || cursor.track.fabric.stitches.length > 1;
  // After a round's last corner, "to next corner" ends at the join.
  const fallback = execution.setup.isRound && cursor.hasJumped ? cursor.end : null;
  return isFindable ? (cursor.findFeature(extent.target)?.start ?? fallback) : null;
}
