import { isAnnotation } from '../parser/nodes';
import type { InstructionNode, StitchNode } from '../parser/syntaxTree';
import { MAX_TURNING_CHAIN_LENGTH } from '../stitches/stitchTable';

function isOneToOne({ stitch, quantity, placements }: StitchNode): boolean {
  return (
    stitch.consumedCount === 1 &&
    stitch.producedCount === 1 &&
    stitch.id !== 'slst' &&
    (quantity?.values[0] ?? 1) === 1 &&
    placements.every(
      ({ position, target }) => position !== 'evenly' && (target.kind === 'stitch' || target.kind === 'turningChain'),
    )
  );
}

function isCountNeutral(node: InstructionNode): boolean {
  switch (node.kind) {
    case 'unknown':
      return node.likelyMeaning !== undefined;
    case 'stitch':
      return isOneToOne(node);
    case 'chain':
      return (node.quantity?.values[0] ?? 1) <= MAX_TURNING_CHAIN_LENGTH;
    case 'directive':
      return node.directive === 'turn' || node.directive === 'fastenOff';
    default:
      return node.kind === 'join' || node.kind === 'repeat' || isAnnotation(node);
  }
}

function reachesRowEnd(node: InstructionNode): boolean {
  switch (node.kind) {
    case 'unknown':
      return node.likelyMeaning === 'plainRow';
    case 'repeat':
      return node.count.kind === 'open' && node.count.extent.kind === 'end';
    case 'stitch':
      return node.placements.some(({ position, extent }) => position === 'last' || extent?.kind === 'end');
    default:
      return false;
  }
}

/** True when the `descendants` of a row with unknown text span the previous row and name no shaping. */
export function mayKeepCount(descendants: readonly InstructionNode[]): boolean {
  return descendants.every(isCountNeutral) && descendants.some(reachesRowEnd);
}
