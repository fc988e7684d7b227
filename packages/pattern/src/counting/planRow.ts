import { findLastInstruction, flattenNodes, isPlaceable, isStitchWork } from '../parser/nodes';
import { isStitchGroup } from '../parser/parseTargetNoun';
import type {
  ChainNode,
  ChainRuleNode,
  DirectiveNode,
  EvenShapingNode,
  InstructionNode,
  Placement,
  StitchNode,
  TargetNoun,
} from '../parser/syntaxTree';
import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import { isCountedMesh } from './isCountedMesh';
import { mayKeepCount } from './mayKeepCount';
import { NO_NODES } from './rowContext';

/** The facts about a row's instructions that do not depend on the rows before it. */
export interface RowPlan {
  /** The nodes up to the last stitch or skip. */
  nodes: readonly InstructionNode[];
  /** The chains, join and turn after it. */
  closingNodes: readonly InstructionNode[];
  /** The chain at the end of `closingNodes` and its rule, which may be the turning chain of the next row. */
  trailingChainNodes: readonly InstructionNode[];
  /** The stitch nodes at any depth. */
  stitchNodes: readonly StitchNode[];
  /** The plain stitch of the first stitch that has one. */
  baseStitch: StitchDefinition | null;
  chainRule: ChainRuleNode | null;
  evenShaping: EvenShapingNode | null;
  /** The special stitches that the row defines, as in "(shell made)". */
  recipes: [string, InstructionNode[]][];
  /** The 3 of "in each st of Rnd 3". */
  namedRowNumber: number | null;
  /** True when no stitch says where it goes, as in "3 sc, inc". */
  isTerse: boolean;
  hasSpaceTarget: boolean;
  /** True when a chain follows the first stitch. */
  hasInnerChain: boolean;
  /** True for "1 dc in next st. Ch 2. Skip next 2 sts", whose house style includes the chains in the total. */
  isCountedMesh: boolean;
  hasRing: boolean;
  hasOpeningTurn: boolean;
  hasClosingTurn: boolean;
  hasClosingJoin: boolean;
  isFastenedOff: boolean;
  leavesStitchesUnworked: boolean;
  /** True when a remark among the stitches may change what they are worked into. */
  hasInstructiveRemark: boolean;
  /** True when a remark says that the row is worked through two layers. */
  joinsLayers: boolean;
  isReadable: boolean;
  /** True for an unreadable row that names no shaping. */
  mayKeepCount: boolean;
}

const LACE_TARGET_KINDS: readonly TargetNoun['kind'][] = ['space', 'chain', 'group', 'corner'];
const RING_TARGET_KINDS: readonly TargetNoun['kind'][] = ['ring'];

function hasTarget(nodes: readonly { placements: Placement[] }[], kinds: readonly TargetNoun['kind'][]): boolean {
  return nodes.some(({ placements }) => placements.some(({ target }) => kinds.includes(target.kind)));
}

export function hasDirective(nodes: readonly InstructionNode[], directive: DirectiveNode['directive']): boolean {
  return nodes.length > 0 && nodes.some((node) => node.kind === 'directive' && node.directive === directive);
}

/** True for a node that moves along the previous row. */
export function isMovement(node: InstructionNode): boolean {
  return isStitchWork(node) || node.kind === 'skip';
}

/** Returns the first stitch, group or skip of `nodes`, looking inside repeats. */
export function findFirstMovement(
  nodes: readonly InstructionNode[],
): Extract<InstructionNode, { placements: unknown }> | undefined {
  const node = nodes.find(isMovement);
  if (node?.kind === 'repeat') {
    return findFirstMovement(node.children);
  }
  return isPlaceable(node) || node?.kind === 'skip' ? node : undefined;
}

export function findFirstPlacement(nodes: readonly InstructionNode[]): Placement | undefined {
  return findFirstMovement(nodes)?.placements[0];
}

function listRecipes(nodes: readonly InstructionNode[]): RowPlan['recipes'] {
  return nodes.flatMap((node, index): RowPlan['recipes'] => {
    if (node.kind === 'repeat') {
      return listRecipes(node.children);
    }
    const preceding = node.kind === 'definition' && node.stitch.group === 'special' ? nodes.slice(0, index) : [];
    const last = findLastInstruction(preceding);
    if (node.kind !== 'definition' || !isPlaceable(last) || node.stitch.id === 'picot') {
      return [];
    }
    const firstIndex = preceding.findLastIndex(
      (other) => isPlaceable(other) && other.placements[0]?.position !== 'same',
    );
    const recipe = last.kind === 'stitch' && firstIndex !== -1 ? preceding.slice(firstIndex) : [last];
    const isPlain = flattenNodes(recipe).every(
      (part) =>
        part.kind !== 'stitch' ||
        part.stitch.group !== 'special' ||
        (last.kind === 'group' && !isStitchGroup(part.stitch)),
    );
    return isPlain && firstIndex !== -1 ? [[node.stitch.terms.US.name, recipe]] : [];
  });
}

function listTrailingChainNodes(closingNodes: readonly InstructionNode[]): readonly InstructionNode[] {
  if (closingNodes.length === 0) {
    return NO_NODES;
  }
  const joinIndex = closingNodes.findLastIndex((node) => node.kind === 'join');
  const nodes = closingNodes.slice(joinIndex + 1).filter((node) => node.kind === 'chain' || node.kind === 'chainRule');
  return nodes[0]?.kind === 'chain' ? nodes : NO_NODES;
}

export function planRow(allNodes: readonly InstructionNode[]): RowPlan {
  const descendants = flattenNodes(allNodes);
  const bodyLength = allNodes.findLastIndex(isMovement) + 1 || allNodes.length;
  const nodes = allNodes.slice(0, bodyLength);
  const closingNodes = allNodes.slice(bodyLength);
  const trailingChainNodes = listTrailingChainNodes(closingNodes);
  const stitchNodes = descendants.filter((node) => node.kind === 'stitch');
  const placeables = descendants.filter(isPlaceable);
  const baseId = stitchNodes.find(({ stitch }) => stitch.baseId !== null)?.stitch.baseId;
  const firstMovementIndex = nodes.findIndex(isMovement);
  const chainRule = descendants.find((node) => node.kind === 'chainRule');
  const innerChains = descendants.filter(
    (node): node is ChainNode =>
      node.kind === 'chain' && node.start > (stitchNodes[0]?.start ?? 0) && !trailingChainNodes.includes(node),
  );
  const isReadable = descendants.every((node) => node.kind !== 'unknown' && node.kind !== 'reference');
  return {
    nodes,
    closingNodes,
    trailingChainNodes,
    stitchNodes,
    baseStitch: baseId ? STITCHES[baseId] : null,
    chainRule: chainRule && !trailingChainNodes.includes(chainRule) ? chainRule : null,
    evenShaping: descendants.find((node) => node.kind === 'evenShaping') ?? null,
    recipes: descendants.some((node) => node.kind === 'definition') ? listRecipes(allNodes) : [],
    namedRowNumber: placeables.find(({ placements }) => placements[0]?.rowNumber)?.placements[0]?.rowNumber ?? null,
    isTerse: placeables.every(({ placements }) => placements.length === 0),
    hasSpaceTarget: hasTarget(placeables, LACE_TARGET_KINDS),
    hasInnerChain: innerChains.length > 0,
    isCountedMesh: innerChains.length > 0 && isCountedMesh(descendants, innerChains),
    hasRing: hasTarget(placeables, RING_TARGET_KINDS) || allNodes.some((node) => node.kind === 'ring'),
    hasOpeningTurn: hasDirective(firstMovementIndex === -1 ? nodes : nodes.slice(0, firstMovementIndex), 'turn'),
    hasClosingTurn: hasDirective(closingNodes, 'turn'),
    hasClosingJoin: closingNodes.some((node) => node.kind === 'join'),
    isFastenedOff: hasDirective(closingNodes, 'fastenOff'),
    leavesStitchesUnworked: hasDirective(descendants, 'leaveUnworked'),
    hasInstructiveRemark: descendants.some(
      (node) => node.kind === 'remark' && node.isInstruction && !closingNodes.includes(node),
    ),
    joinsLayers: descendants.some(
      (node) => node.kind === 'remark' && node.joinsLayers === true && closingNodes.indexOf(node) <= 0,
    ),
    mayKeepCount: !isReadable && innerChains.length === 0 && mayKeepCount(descendants),
    isReadable,
  };
}
