import { memoizeByIdentity } from '../../caching/memoizeByIdentity';
import { haveSameBase } from '../../graph/buildRowStructure';
import type { GraphNode } from '../../graph/stitchGraph';
import { type Bounds, getBounds, intersectsBounds } from '../../math/bounds';
import { getItem } from '../../math/lists';
import { listNodePoints, type RowShape } from '../layout/rowShape';
import type { ChartRow } from '../layoutChart';
import type { ChartSymbol } from './chartSymbol';
import { placeAttachment } from './placeAttachment';
import { placeSymbols } from './placeSymbols';

/** Consecutive nodes of a row: the unit in which a chart is culled, and its symbols are placed and cached. */
export interface SymbolChunk {
  shape: RowShape;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The joins, picots and extension chains that are worked among the nodes. They can lie far from them. */
  attachedSymbols: readonly ChartSymbol[];
  bounds: Bounds;
}

const CHUNK_NODE_COUNT = 16;
const CHUNK_MARGIN = 1.2;

/** A chunk does not end within an increase, whose nodes can share one symbol. */
function findChunkEnd(nodes: readonly GraphNode[], startIndex: number): number {
  const continuesIncrease = (node: GraphNode, previous: GraphNode): boolean =>
    node.baseIndexes.length > 0 && haveSameBase(previous, node);
  let endIndex = Math.min(startIndex + CHUNK_NODE_COUNT, nodes.length);
  while (endIndex < nodes.length && continuesIncrease(getItem(nodes, endIndex), getItem(nodes, endIndex - 1))) {
    endIndex++;
  }
  return endIndex;
}

function createChunk(shape: RowShape, startIndex: number): SymbolChunk {
  const { nodes, attachments, nodeIndexes } = shape.structure;
  const endIndex = findChunkEnd(nodes, startIndex);
  const isInChunk = (nodeIndex: number): boolean => nodeIndex >= startIndex && nodeIndex < endIndex;
  const attachedSymbols = attachments
    .filter(({ stitchIndex }) => isInChunk(getItem(nodeIndexes, stitchIndex)))
    .map((attachment) => placeAttachment(attachment, shape));
  const placedNodes = shape.nodes.slice(startIndex, endIndex).concat(attachedSymbols);
  const legFeet = placedNodes.flatMap((node) => node.legFeet);
  // A magic ring has no nodes.
  const points = nodes.length > 0 ? listNodePoints(placedNodes).concat(legFeet) : shape.band.points;
  return { shape, startIndex, endIndex, attachedSymbols, bounds: getBounds(points, CHUNK_MARGIN) };
}

export const getChunks = memoizeByIdentity((shape: RowShape): SymbolChunk[] => {
  let chunk = createChunk(shape, 0);
  const chunks = [chunk];
  while (chunk.endIndex < shape.nodes.length) {
    chunk = createChunk(shape, chunk.endIndex);
    chunks.push(chunk);
  }
  return chunks;
});

/** Returns the symbols of a chunk in working order. */
export const getSymbols = memoizeByIdentity(
  ({ shape, startIndex, endIndex, attachedSymbols }: SymbolChunk): ChartSymbol[] =>
    placeSymbols(shape, startIndex, endIndex)
      .concat(attachedSymbols)
      .sort((first, second) => first.stitchIndex - second.stitchIndex),
);

export function findVisibleChunks({ shape, offsetY }: ChartRow, region: Bounds): SymbolChunk[] {
  return getChunks(shape).filter(({ bounds }) => intersectsBounds(bounds, offsetY, region));
}
