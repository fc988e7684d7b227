import { createPlacement, createRepeatNode, flattenNodes, isPlaceable } from '../parser/nodes';
import type { InstructionNode, RepeatCount, StitchNode } from '../parser/syntaxTree';
import { STITCHES } from '../stitches/stitchTable';
import { type Execution, RING_TARGET } from './Execution';
import type { Tail } from './findLimit';
import { ANY_STITCH, takeTarget } from './takeTarget';
import { findRecipe, type PlaceableNode, workInTarget } from './workInTarget';
import { workEach, workPlacement, workRun } from './workPlacement';

/** True when `node` is in a repeat of one plain stitch, "(sc, 2 sc) x 6", which is pointless unless it increases. */
function isPlainRepeat(nodes: readonly InstructionNode[], node: StitchNode): boolean {
  const isPlain = (child: InstructionNode): boolean =>
    child.kind === 'stitch' &&
    child.stitch === node.stitch &&
    !child.loop &&
    (child === node || child.quantity?.values[0] !== 2) &&
    !(child.placements.length > 0 && (child.quantity?.values[0] ?? 1) > 1);
  return nodes.some(
    (other) => other.kind === 'repeat' && other.children.includes(node) && other.children.every(isPlain),
  );
}

function isTripleShaping({ stitch, stitchSpan, quantity }: StitchNode): boolean {
  return (stitch.id === 'inc' || stitch.id === 'dec') && quantity?.values[0] === 3 && quantity.start === stitchSpan.end;
}

/** Returns the run and the shaping of "3 sc inc" when they are read as two instructions. */
function splitShaping(execution: Execution, node: StitchNode): StitchNode[] | null {
  const { id, baseId } = node.stitch;
  if (!baseId || (id !== 'inc' && id !== 'dec' && id !== 'invdec') || !execution.choose('commaIsOmitted', false)) {
    return null;
  }
  return [
    { ...node, stitch: STITCHES[baseId] },
    { ...node, quantity: null },
  ];
}

/** True for the dc3tog of "dc3tog, ch 1" and of "sc 4, dc3tog, sc 4". Among stitches of its own height it decreases. */
function mayBeCluster({ setup: { plan } }: Execution, { stitch }: StitchNode, { nodes: [next] }: Tail): boolean {
  if (stitch.consumedCount <= 2 || stitch.height <= 1) {
    return false;
  }
  const heights = plan.stitchNodes.filter((node) => node.stitch.group === 'basic').map((node) => node.stitch.height);
  const isTallest = heights.length > 0 && heights.every((height) => height < stitch.height);
  return isTallest || (next?.kind === 'chain' && plan.hasInnerChain);
}

function workUnplacedStitch(execution: Execution, node: StitchNode, tail: Tail): void {
  const { stitchNodes, nodes } = execution.setup.plan;
  const isAlone =
    !node.quantity &&
    nodes.includes(node) &&
    stitchNodes.every((other) => other === node || other.stitch.id === 'slst');
  const isPair = node.quantity?.values[0] === 2 && stitchNodes.every(({ stitch }) => stitch.group === 'basic');
  if (execution.isInRing) {
    workInTarget(execution, node, execution.cursor.setTarget(RING_TARGET), execution.getValue(node.quantity));
  } else if (isAlone && node.stitch.consumedCount > 0) {
    workEach(execution, node, createPlacement('each', 'stitch', node), tail);
  } else if (isPair && execution.choose('pairIsIncrease', isPlainRepeat(nodes, node))) {
    workInTarget(execution, node, takeTarget(execution, ANY_STITCH), 2);
  } else if (mayBeCluster(execution, node, tail) && execution.choose('togetherIsCluster', false)) {
    workRun(execution, { ...node, stitch: { ...node.stitch, consumedCount: 1 } });
  } else if (isTripleShaping(node) && execution.choose('quantityIsSize', false)) {
    const stitch = node.stitch.id === 'inc' ? { ...node.stitch, producedCount: 3 } : STITCHES.sc3tog;
    workRun(execution, { ...node, stitch, quantity: null });
  } else {
    (splitShaping(execution, node) ?? [node]).forEach((run) => workRun(execution, run));
  }
}

/** True for the definition of a special stitch that spans several positions, such as a crossed stitch. */
function isSequence(recipe: readonly InstructionNode[]): boolean {
  const nodes = flattenNodes(recipe);
  const advances = nodes.filter((node) => isPlaceable(node) && node.placements[0]?.position === 'next');
  return (
    advances.length > 1 ||
    nodes.some(
      (node) => node.kind === 'skip' || (advances.includes(node) && isPlaceable(node) && node.placements[0]?.count),
    )
  );
}

function workSequence(execution: Execution, node: StitchNode, recipe: readonly InstructionNode[], tail: Tail): void {
  const { quantity, placements, start, end } = node;
  const extent = placements[0]?.extent;
  const count: RepeatCount = extent
    ? { kind: 'open', extent }
    : { kind: 'total', quantity: quantity ?? { values: [1], start, end } };
  execution.isGuess = true;
  execution.output.isRunLocked = true;
  tail.workNodes(execution, [createRepeatNode('bare', [...recipe], { count, start, end }, start)]);
  execution.output.isRunLocked = false;
}

export function workStitch(execution: Execution, node: PlaceableNode, tail: Tail): void {
  if (node.kind === 'stitch') {
    const recipe = findRecipe(execution, node.stitch);
    execution.output.startRun(node, node.stitch);
    if (recipe && isSequence(recipe) && !execution.output.isRunLocked) {
      workSequence(execution, node, recipe, tail);
      return;
    }
    // "Sc2tog in same st and next st" names the legs of one decrease.
    const namesLegs = node.stitch.consumedCount > 1 && node.placements.length > 1 && !node.placements.at(-1)?.extent;
    if (node.placements.length === 0 || namesLegs) {
      workUnplacedStitch(execution, node, tail);
      return;
    }
  }
  for (const placement of node.placements) {
    workPlacement(execution, node, placement, tail);
  }
}
