import type { GraphNode, RowStructure } from '../../graph/stitchGraph';
import type { Point } from '../../math/point';

const EDGE_TOLERANCE = 0.02;
/** The longest stitch pattern, in rows, whose repeats are recognized. */
const RECENT_VALUE_COUNT = 24;

function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  areEqual: (first: Item, second: Item) => boolean,
): boolean {
  if (first.length !== second.length) return false;
  return first.every((item, index) => {
    const other = second[index];
    return other !== undefined && areEqual(item, other);
  });
}

function arePointsNear(first: Point, second: Point): boolean {
  return Math.abs(first.x - second.x) + Math.abs(first.y - second.y) < EDGE_TOLERANCE;
}

export function areEdgesEqual(first: readonly Point[], second: readonly Point[]): boolean {
  return areListsEqual(first, second, arePointsNear);
}

function areNodesCongruent(first: GraphNode, second: GraphNode): boolean {
  return (
    first.stitch === second.stitch &&
    first.kind === second.kind &&
    first.isCounted === second.isCounted &&
    first.stitchCount === second.stitchCount &&
    first.targetKind === second.targetKind &&
    areListsEqual(first.baseIndexes, second.baseIndexes, Object.is)
  );
}

/** True for rows that differ at most in their colors and loops. */
export function areStructuresCongruent(first: RowStructure, second: RowStructure): boolean {
  return first === second || areListsEqual(first.nodes, second.nodes, areNodesCongruent);
}

/** Returns a function that maps a value to an equal one that it has seen recently, so that identity can be a cache key. */
export function createInterner<Value>(areEqual: (first: Value, second: Value) => boolean): (value: Value) => Value {
  let recentValues: Value[] = [];
  return (value) => {
    const interned = recentValues.find((recent) => areEqual(recent, value)) ?? value;
    recentValues = [interned, ...recentValues.filter((recent) => recent !== interned)].slice(0, RECENT_VALUE_COUNT);
    return interned;
  };
}
