import { MAX_NESTING_DEPTH } from '../document/limits';
import { PatternError } from '../document/patternError';
import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import type { Token } from '../tokenizer/token';
import { createRepeatNode, hasOwnChildren, isStitchWork, type Multiplier } from './nodes';
import type { InstructionNode, RepeatNode } from './syntaxTree';

/** An asterisk, or a run of them, that no repeat has used yet. */
export interface Marker {
  token: Token;
  /** The index of the node that follows it. */
  nodeIndex: number;
}

function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new PatternError('nestingTooDeep', `Nesting depth exceeds ${MAX_NESTING_DEPTH}`);
  }
}

function measureDepth(nodes: readonly InstructionNode[]): number {
  return nodes.reduce(
    (depth, node) => (hasOwnChildren(node) ? Math.max(depth, 1 + measureDepth(node.children)) : depth),
    0,
  );
}

/** The nodes of a row or of one pair of brackets, while they are being parsed. */
export class Sequence {
  readonly nodes: InstructionNode[] = [];
  readonly depth: number;
  markers: Marker[] = [];
  hasStitches: boolean;
  /** The stitch that "2 in next" refers to. */
  impliedStitch: StitchDefinition;
  /** The nodes between two markers, by the markers' texts. They outlive the markers, for "then from * to ** once". */
  private readonly segments: { from: string; to: string; nodes: InstructionNode[] }[] = [];

  constructor(parent?: Sequence) {
    this.depth = parent ? parent.depth + 1 : 0;
    assertNestingDepth(this.depth);
    this.hasStitches = parent?.hasStitches ?? false;
    this.impliedStitch = parent?.impliedStitch ?? STITCHES.sc;
  }

  push(node: InstructionNode): void {
    this.nodes.push(node);
    this.hasStitches ||= isStitchWork(node);
    if (node.kind === 'stitch' && node.stitch.id === node.stitch.baseId) {
      this.impliedStitch = node.stitch;
    }
  }

  findMarker(text: string): Marker | undefined {
    return this.markers.findLast(({ token }) => token.text === text);
  }

  addMarker(token: Token): void {
    for (const from of new Set(this.markers.map((marker) => marker.token.text))) {
      this.segments.push({ from, to: token.text, nodes: this.nodes.slice(this.findMarker(from)?.nodeIndex) });
    }
    this.markers = [...this.markers.slice(-2 * MAX_NESTING_DEPTH), { token, nodeIndex: this.nodes.length }];
  }

  findSegment(from: string, to: string): InstructionNode[] | undefined {
    return this.segments.findLast((segment) => segment.from === from && segment.to === to)?.nodes;
  }

  /** Replaces the nodes from `nodeIndex` on with a repeat of them. */
  wrapNodes(nodeIndex: number, notation: RepeatNode['notation'], multiplier: Multiplier, start?: number): void {
    const children = this.nodes.splice(nodeIndex);
    assertNestingDepth(this.depth + measureDepth(children) + (notation === 'bare' ? 0 : 1));
    this.markers = this.markers.filter((marker) => marker.nodeIndex <= nodeIndex);
    this.push(createRepeatNode(notation, children, multiplier, start ?? children[0]?.start ?? multiplier.start));
  }

  /** Replaces the nodes after `marker` with a repeat of them. */
  wrapFromMarker(marker: Marker, multiplier: Multiplier): void {
    this.markers = this.markers.slice(0, this.markers.indexOf(marker));
    this.wrapNodes(marker.nodeIndex, 'asterisk', multiplier, marker.token.start);
  }
}
