import type { Loop, StitchDefinition, StitchTarget } from '@crochet/pattern';

/** One position along the top edge of a row. */
export interface GraphNode {
  /** A `chain` lies along the edge. A `turningChain` stands upright, and is one node whatever its length. */
  kind: 'stitch' | 'chain' | 'turningChain';
  /** `null` in a row that the engine cannot read. */
  stitch: StitchDefinition | null;
  loop: Loop;
  colorKey: string | null;
  isCounted: boolean;
  /** The node stands for `stitchCount` entries of `ExpandedRow.stitches`, from `stitchIndex`. */
  stitchIndex: number;
  stitchCount: number;
  targetKind: StitchTarget['kind'];
  /** The nodes of the row below that this node is worked into. Empty for a ring or an unknown position. */
  baseIndexes: readonly number[];
}

/** Consecutive nodes with the same base, such as a shell, and the chains between them. Both indexes are inclusive. */
export interface NodeGroup {
  firstIndex: number;
  lastIndex: number;
}

/** A stitch that occupies no position along the edge. */
export interface Attachment {
  /**
   * - `picot`: on top of the node.
   * - `closingJoin`: the slip stitch that closes a round, beside the node.
   * - `openingJoin`: a slip stitch into the row below, to which `nodeIndex` then refers.
   * - `extensionChain`: a chain that lengthens the row, under the node that is worked into it.
   */
  kind: 'picot' | 'closingJoin' | 'openingJoin' | 'extensionChain';
  nodeIndex: number;
  stitchIndex: number;
  colorKey: string | null;
}

/** The stitches of a row and their connections. Equal rows on equal rows share one object. */
export interface RowStructure {
  /** In working order. */
  nodes: readonly GraphNode[];
  groups: readonly NodeGroup[];
  attachments: readonly Attachment[];
  /** For each entry of `ExpandedRow.stitches`, the index of its node or of the nearest node before it. */
  nodeIndexes: readonly number[];
}

export interface GraphRow {
  workedRowIndex: number;
  /** `null` for a foundation that is part of the first row. */
  rowNumber: number | null;
  /** 1 for a row that is worked in the direction of the first row, -1 for the opposite. */
  direction: 1 | -1;
  structure: RowStructure;
}

/** Rows that are each worked into the one before. A section has several where it starts again, as for a second leg. */
export interface Fabric {
  /** The first row is worked into a ring, along both sides of a chain (`oval`), or along a chain or an edge (`line`). */
  start: 'ring' | 'oval' | 'line';
  /** The starting chains. It has no nodes for a magic ring, foundation stitches, or the edge of another piece. */
  foundation: GraphRow;
  rows: GraphRow[];
}

export interface StitchGraph {
  isInRounds: boolean;
  /** False when the section has more rows than the graph. */
  isComplete: boolean;
  fabrics: Fabric[];
}

export function isUncountedTurningChain(node: GraphNode): boolean {
  return node.kind === 'turningChain' && !node.isCounted;
}

/** True from half double crochet upwards. An unreadable or missing stitch counts as a single crochet. */
export function isTallStitch(stitch: StitchDefinition | null | undefined): boolean {
  return (stitch?.height ?? 1) > 1;
}
