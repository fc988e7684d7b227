import type { StitchTarget } from '../expansion/expandedRow';
import type { ChainNode, GroupNode, InstructionNode, StitchNode } from '../parser/syntaxTree';
import { deriveTogetherStitch, type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import type { Execution } from './Execution';
import { NO_TARGET } from './RowOutput';

export type PlaceableNode = StitchNode | GroupNode;

const PLAIN_DECREASES = [STITCHES.sc2tog, STITCHES.hdc2tog, STITCHES.dc2tog, STITCHES.tr2tog];

export function findRecipe({ setup }: Execution, stitch: StitchDefinition): readonly InstructionNode[] | undefined {
  return stitch.group === 'special' ? setup.context.recipes.get(stitch.terms.US.name) : undefined;
}

/** Adds a turning chain of `length` whose top stands for `stitch`, worked into `target`. */
export function addCountingChain(
  { output }: Execution,
  length: number,
  target: StitchTarget,
  stitch: StitchDefinition,
): void {
  output.addChains(length - 1, 'turningChain');
  output.addCounted(STITCHES.ch, 'turningChain', target, stitch);
}

export function addSpace(execution: Execution, node: ChainNode): void {
  const { plan, baseStitch } = execution.setup;
  const isAmigurumi = plan.isTerse && baseStitch.height < STITCHES.dc.height;
  const isCounted = execution.choose('totalIncludesChains', plan.isCountedMesh || (isAmigurumi && !execution.isInRing));
  execution.output.addSpace(execution.getValue(node.quantity), isCounted);
}

/** True for "sl st in side of that row", which only attaches the row to other fabric. */
function isAttachment({ quantity, placements: [placement] }: StitchNode): boolean {
  return placement?.target.kind === 'elsewhere' && !quantity && !placement.count && !placement.extent;
}

function addSlipStitch(execution: Execution, target: StitchTarget): void {
  const { stitchNodes, hasSpaceTarget } = execution.setup.plan;
  const slipStitchNodes = stitchNodes.filter(({ stitch }) => stitch.id === 'slst');
  const isOnlyStitch = slipStitchNodes.length === stitchNodes.length;
  const isAttachedOnly = slipStitchNodes.length > 0 && slipStitchNodes.every(isAttachment);
  const isLikelyCounted = (!hasSpaceTarget || execution.hasUsedChain) && !isAttachedOnly;
  if (isOnlyStitch || execution.choose('totalIncludesSlipStitches', isLikelyCounted)) {
    execution.output.addCounted(STITCHES.slst, 'fabric', target);
  } else {
    execution.output.addUncounted(STITCHES.slst, 'fabric', target);
  }
}

/** Adds the stitches that one `stitch` makes: two for an increase, five dc for a shell. */
function addStitch(execution: Execution, stitch: StitchDefinition, target: StitchTarget): void {
  const { output, setup } = execution;
  const base = stitch.baseId ? STITCHES[stitch.baseId] : setup.baseStitch;
  if (stitch.producedCount === null) {
    execution.isCountable = false;
  } else if (stitch.id === 'slst') {
    addSlipStitch(execution, target);
  } else if (stitch.id === 'dec' || stitch.id === 'invdec') {
    const decrease = PLAIN_DECREASES.find(({ baseId }) => baseId === base.id) ?? deriveTogetherStitch(base, 2);
    output.addCounted(decrease, 'fabric', target);
  } else if (stitch.id === 'vst') {
    output.addCounted(base, 'fabric', target);
    output.addSpace(1, false);
    output.addCounted(base, 'fabric', target);
  } else if (stitch.producedCount === 0) {
    output.addUncounted(stitch, 'fabric', NO_TARGET);
  } else if (stitch.producedCount === 1) {
    output.addCounted(stitch, 'fabric', target);
  } else {
    for (let index = 0; index < stitch.producedCount; index++) {
      output.addCounted(base, 'fabric', target);
    }
  }
}

function startsWithJoin([first, second]: readonly InstructionNode[]): boolean {
  return first?.kind === 'stitch' && first.stitch.id === 'slst' && second?.kind === 'chain';
}

function addOpeningChain(execution: Execution, node: ChainNode, target: StitchTarget): void {
  const { plan, baseStitch } = execution.setup;
  const length = execution.getValue(node.quantity);
  if (plan.chainRule?.rule.isCounted ?? length > 1) {
    addCountingChain(execution, length, target, baseStitch);
    execution.phase = 'body';
  } else {
    execution.output.addChains(length, 'turningChain');
  }
}

function addMembers(
  execution: Execution,
  nodes: readonly InstructionNode[],
  target: StitchTarget,
  isRecipe: boolean,
): void {
  const { output } = execution;
  // "(Sl st, ch 3, 3 dc)" starts a round, or a block of corner-to-corner crochet.
  const isBlock =
    startsWithJoin(nodes) && nodes.length === 3 && nodes[2]?.kind === 'stitch' && nodes[2].stitch.height > 1;
  for (const [index, node] of nodes.entries()) {
    if (!isRecipe && (node.kind === 'stitch' || node.kind === 'chain')) {
      output.startRun(node, node.kind === 'stitch' ? node.stitch : STITCHES.ch);
    }
    if (node.kind === 'chain' && (execution.phase === 'start' || (isBlock && index === 1))) {
      addOpeningChain(execution, node, target);
    } else if (node.kind === 'chain') {
      addSpace(execution, node);
    } else if (index === 0 && startsWithJoin(nodes) && (execution.phase === 'start' || isBlock)) {
      output.addUncounted(STITCHES.slst, 'join', target);
    } else if (node.kind === 'stitch') {
      addStitches(execution, node, target, execution.getValue(node.quantity), isRecipe);
    } else if (node.kind === 'group' || node.kind === 'repeat') {
      const quantity = node.kind === 'repeat' && 'quantity' in node.count ? node.count.quantity : null;
      execution.repeat(execution.getValue(quantity), () => addMembers(execution, node.children, target, isRecipe));
    }
  }
}

function addStitches(
  execution: Execution,
  node: StitchNode,
  target: StitchTarget,
  count: number,
  isRecipe: boolean,
): void {
  const { output } = execution;
  const rowLoop = output.loop;
  const recipe = isRecipe ? undefined : findRecipe(execution, node.stitch);
  output.loop = node.loop ?? rowLoop;
  execution.isGuess ||= !recipe && (node.stitch === STITCHES.cluster || node.stitch === STITCHES.vst);
  execution.repeat(count, () => {
    if (recipe) {
      addMembers(execution, recipe, target, true);
    } else {
      addStitch(execution, node.stitch, target);
    }
  });
  output.loop = rowLoop;
  execution.phase = 'body';
}

/** Works `count` of the stitch of `node`, or the members of its group, into one `target`. */
export function workInTarget(execution: Execution, node: PlaceableNode, target: StitchTarget, count: number): void {
  execution.cursor.targetStitchCount = count * ((node.kind === 'stitch' ? node.stitch.producedCount : null) ?? 3);
  if (node.kind === 'group') {
    addMembers(execution, node.children, target, false);
  } else {
    addStitches(execution, node, target, count, false);
  }
}
