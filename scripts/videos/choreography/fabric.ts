import { createSequence, getMean } from '@crochet/geometry/math';
import type { Foundation } from '@crochet/pattern';

import { type FabricNode, HOLE_OFFSET, LEVEL_HEIGHT, STITCH_PITCH, type TargetLoop } from '../scene';
import { createTracks } from '../Track';

const POST_PITCH = 140;
const POST_TOP_Y = 24;
/** Three stitches and one chain. */
const GRANNY_PERIOD = 4;

export interface Row {
  /** From the end of the row to its start, as they were worked. */
  tops: TargetLoop[];
  posts: TargetLoop[];
}

export function createNode(x: number, y: number): FabricNode {
  return createTracks({ x, y, pullX: 0, pullY: 0 });
}

export function createOffsetNode(node: FabricNode, offsetX: number, offsetY: number): FabricNode {
  return createNode(node.x.finalValue + offsetX, node.y.finalValue + offsetY);
}

export function createCenterNode(nodes: FabricNode[]): FabricNode {
  return createNode(getMean(nodes.map(({ x }) => x.finalValue)), getMean(nodes.map(({ y }) => y.finalValue)));
}

export function createTargetLoop(gateNode: FabricNode, restNode: FabricNode): TargetLoop {
  return { gateNode, restNode, part: 'both', tracks: createTracks({ highlight: 0, onHookProgress: 0, shiftX: 0 }) };
}

function listColumnCenters(count: number, pitch: number, startX = 0): number[] {
  return createSequence(count, (index) => startX - (count - 1 - index) * pitch);
}

function createTop(centerX: number, y: number, pitch: number): TargetLoop {
  return createTargetLoop(createNode(centerX + pitch / 2, y), createNode(centerX - pitch / 2, y));
}

function createPost(x: number, y: number, height: number, baseX = x): TargetLoop {
  return createTargetLoop(createNode(baseX, y + height + HOLE_OFFSET), createNode(x, y + POST_TOP_Y));
}

function createRow(centers: number[], y: number, height: number, pitch: number): Row {
  return {
    tops: centers.map((x) => createTop(x, y, pitch)),
    posts: centers.map((x) => createPost(x - pitch / 2, y, height)),
  };
}

function createGrannyRow(): Row {
  const centers = listColumnCenters(5 * GRANNY_PERIOD, STITCH_PITCH);
  const clusterCenters = centers.filter((_, index) => index % GRANNY_PERIOD === 2);
  return {
    tops: centers.map((x) => createTop(x, 0, STITCH_PITCH)),
    posts: clusterCenters.flatMap((x) =>
      [-1, 0, 1].map((side) => createPost(x + side * 80, 0, 2 * LEVEL_HEIGHT, x + side * 34)),
    ),
  };
}

/** The lower row is `lowerShift` further along. */
function createRowPair(count: number, height: number, pitch: number, lowerShift: number): Row[] {
  return [0, 1].map((index) =>
    createRow(listColumnCenters(count, pitch, -index * lowerShift), index * height, height, pitch),
  );
}

/** Returns the rows that exist before the script starts, top first. */
export function createRows(foundation: Foundation): Row[] {
  switch (foundation) {
    case 'row':
      return createRowPair(18, LEVEL_HEIGHT, STITCH_PITCH, STITCH_PITCH / 2);
    case 'shortRow':
      return createRowPair(5, LEVEL_HEIGHT, STITCH_PITCH, 14);
    case 'frontPosts':
    case 'backPosts':
      return createRowPair(12, 2 * LEVEL_HEIGHT, POST_PITCH, POST_PITCH / 2);
    case 'spaces':
      return [createGrannyRow()];
    default:
      return [];
  }
}
