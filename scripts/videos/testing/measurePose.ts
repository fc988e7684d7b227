import { getDistance } from '../point';
import { sampleStrand } from '../pose/sampleStrand';

/** A line along the hook that lies inside its shaft, throat and head. */
const HOOK_AXIS_Y = -7;
const HOOK_TIP_X = -38;

/** Returns the points where any yarn crosses the hook in the image. */
function listHookCrossings({ strands, hook }) {
  return strands.flatMap((strand) => {
    const samples = sampleStrand(strand);
    const points = samples.map(({ position }) => hook.toLocal(position));
    return points.slice(1).flatMap(([x, y, z], index) => {
      const isDownward = y > HOOK_AXIS_Y;
      const [red, green] = samples[index].color;
      const isCrossing = x > HOOK_TIP_X && isDownward !== points[index][1] > HOOK_AXIS_Y;
      const degrees = (Math.atan2(Math.abs(y - points[index][1]), Math.abs(x - points[index][0])) * 180) / Math.PI;
      return isCrossing
        ? [{ x, degrees, isInFront: z > 0, isDownward, isTarget: green > red, isWorked: strand.length > 1 }]
        : [];
    });
  });
}

/** Returns the shaft offset `x` and the angle `degrees` at which each loop passes in front of the hook. */
export function listFrontCrossings(pose) {
  return listHookCrossings(pose).filter(({ isInFront, isWorked, isTarget }) => isInFront && isWorked && !isTarget);
}

export function countFrontCrossings(pose) {
  const crossings = listFrontCrossings(pose);
  const downward = crossings.filter(({ isDownward }) => isDownward).length;
  return { downward, upward: crossings.length - downward };
}

export function countTargetStrandsOnHook(pose) {
  return listHookCrossings(pose).filter(
    ({ isTarget, isInFront, x }) => isTarget && (isInFront || x < pose.piercingOffset),
  ).length;
}

/** Returns the furthest that a control point of a loop moves between two poses. */
export function getLargestMove(before, after) {
  const listPoints = ({ strands }) => strands[0].slice(0, -1).flatMap(({ points }) => points);
  const afterPoints = listPoints(after);
  return Math.max(
    ...listPoints(before).map(({ position }, index) => getDistance(position, afterPoints[index].position)),
  );
}
