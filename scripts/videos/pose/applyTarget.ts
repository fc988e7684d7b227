import { getItem, getLastItem, getSmoothStep } from '@crochet/geometry/math';

import { interpolatePoint, type Point, setDepth, translatePoint } from '../point';
import type { Projection } from '../Projection';
import { isPostPart, type TargetLoop } from '../scene';
import { sampleTracks } from '../Track';
import { mixColors, TARGET_COLOR } from './colors';
import { LOOP_POINT_COUNT } from './legShapes';
import type { YarnPoint, YarnSection } from './pose';

/** The indexes of one strand of a loop: its gate, three points of its leg, and half of the arc. */
const ENTRY_STRAND = [4, 5, 6, 7, 8, 9, 10, 11];
const EXIT_STRAND = ENTRY_STRAND.map((index) => LOOP_POINT_COUNT - 1 - index);
const MIDDLE_INDEX = 2;
const IN_FRONT_OF_HOOK = 60;
const BEHIND_HOOK = -90;
const DRAPE_SPACING = 22;
/** A strand over the shaft, from the handle's side: behind it, on top of it and in front of it. */
const DRAPE_SHAPE: Point[] = [
  [22, -22, -70],
  [-2, -35, 0],
  [-17, -6, IN_FRONT_OF_HOOK],
];

/** Returns the strands that the hook passes under, the upper or left one first. */
function selectStrands({ points }: YarnSection, { part }: TargetLoop): YarnPoint[][] {
  const axis = part === 'side' || isPostPart(part) ? 0 : 1;
  const strands = [ENTRY_STRAND, EXIT_STRAND]
    .map((indexes) => indexes.map((index) => getItem(points, index)))
    .sort(
      (first, second) => getItem(first, MIDDLE_INDEX).position[axis] - getItem(second, MIDDLE_INDEX).position[axis],
    );
  if (part === 'back' || part === 'side') {
    return strands.slice(0, 1);
  }
  return part === 'front' ? strands.slice(1) : strands;
}

/** Lays a horizontal strand over the shaft, as far as the shaft has risen against it. */
function drapeStrand(strand: YarnPoint[], { hook }: Projection, center: Point, shift: number, progress: number): void {
  const leg = strand.slice(1, 4);
  const runsLeft = getItem(leg, 0).position[0] > getLastItem(leg).position[0];
  const [shaftOffset] = hook.toLocal(center);
  const across = hook.toLocal(getItem(strand, MIDDLE_INDEX).position)[1];
  const isOverTip = getSmoothStep(-50, -20, shaftOffset);
  const contact = progress * isOverTip * getSmoothStep(-30, 10, across);
  (runsLeft ? leg : leg.reverse()).forEach((point, index) => {
    const draped = hook.toScene(
      translatePoint(getItem(DRAPE_SHAPE, index), shaftOffset + shift, Math.min(0, shift * (1 - index / 2))),
    );
    point.position = interpolatePoint(point.position, draped, contact, progress);
  });
}

function moveToDepth(points: YarnPoint[], depth: number, progress: number): void {
  for (const point of points) {
    point.position = interpolatePoint(point.position, setDepth(point.position, depth), progress);
  }
}

/** Highlights the strands of `section` that the hook works under, and puts them over the hook. */
export function applyTarget(section: YarnSection, target: TargetLoop, projection: Projection): void {
  const { highlight, onHookProgress, shiftX } = sampleTracks(target.tracks, projection.seconds);
  if (highlight === 0 && shiftX === 0) {
    return;
  }
  const center = interpolatePoint(
    projection.projectNode(target.gateNode),
    projection.projectNode(target.restNode),
    0.5,
  );
  selectStrands(section, target).forEach((strand, index, strands) => {
    strand.forEach((point) => (point.color = mixColors(point.color, TARGET_COLOR, highlight)));
    strand.slice(1, 4).forEach((point) => (point.position = translatePoint(point.position, shiftX, 0)));
    if (target.part === 'side' || isPostPart(target.part)) {
      const depth = target.part === 'backPost' ? BEHIND_HOOK : IN_FRONT_OF_HOOK;
      moveToDepth(strand.slice(target.part === 'side' ? 1 : 2, 4), depth, onHookProgress);
    } else {
      drapeStrand(strand, projection, center, (index - (strands.length - 1) / 2) * DRAPE_SPACING, onHookProgress);
      // Under a front loop the tip stays in front of the fabric, so the whole strand must come forward.
      moveToDepth(target.part === 'front' ? strand.slice(4, 5) : [], IN_FRONT_OF_HOOK, onHookProgress);
    }
  });
}
