import { clampFraction, interpolate } from '@crochet/geometry/math';
import type { Foundation } from '@crochet/pattern';

import { Frame, type Point, translatePoint } from '../point';
import { Projection } from '../Projection';
import { BACK_DEPTH, FABRIC_DEPTH, type Gate, LEVEL_HEIGHT, type Scene, type TargetLoop } from '../scene';
import { applyTarget } from './applyTarget';
import { buildWorkedStrands, CUT_POSITION } from './buildWorkedStrands';
import { ROW_COLOR } from './colors';
import { APPROACH_POINT_COUNT } from './legShapes';
import { paintLoop } from './paintLoop';
import type { Pose, PropPose, Strand } from './pose';
import { buildRestLoop } from './restShapes';

const ROW_DEPTH_OFFSET = -14;
const LOWER_ROW_DEPTH_OFFSET = -35;
/** The arc of a post lies behind that of its stitch top. */
const POST_DEPTH_OFFSET = -23;
/** A row of posts lies wholly behind front post stitches, and wholly in front of back post stitches. */
const FOUNDATION_DEPTH_OFFSETS: Partial<Record<Foundation, number>> = { frontPosts: -130, backPosts: 300 };

/** Each loop of an earlier row is a strand of its own, since the yarn that connects them would hide the holes. */
function buildRowStrand(loop: TargetLoop, kind: Gate['kind'], projection: Projection): Strand {
  const isLowerRow = loop.restNode.y.finalValue >= LEVEL_HEIGHT;
  const foundationDepth = FOUNDATION_DEPTH_OFFSETS[projection.scene.foundation] ?? 0;
  const rowDepth = foundationDepth + (isLowerRow ? LOWER_ROW_DEPTH_OFFSET : ROW_DEPTH_OFFSET);
  const shape = buildRestLoop({
    gates: [{ kind, position: projection.projectNode(loop.gateNode) }],
    center: projection.projectNode(loop.restNode),
    depthOffset: kind === 'loops' ? 0 : POST_DEPTH_OFFSET,
  }).map((point) => translatePoint(point, 0, 0, rowDepth));
  const section = paintLoop(shape, ROW_COLOR, 1);
  applyTarget(section, loop, projection);
  return [{ points: section.points.slice(APPROACH_POINT_COUNT, -APPROACH_POINT_COUNT) }];
}

function listProps({ values }: Projection): PropPose[] {
  const props: PropPose[] = [];
  if (values.fingerProgress > 0) {
    const position: Point = [interpolate(-640, 0, values.fingerProgress), values.ringRadius + 28, 0];
    props.push({ name: 'fingers', frame: new Frame(position, 0), depth: FABRIC_DEPTH });
  }
  if (values.scissorsProgress > 0) {
    const pivot = Frame.fromDegrees(CUT_POSITION, 20).toScene([0, interpolate(-520, -70, values.scissorsProgress), 0]);
    const openDegrees = 20 * clampFraction(1 - values.cutProgress);
    props.push(
      { name: 'upperBlade', frame: Frame.fromDegrees(pivot, 110 + openDegrees), depth: 100 },
      { name: 'lowerBlade', frame: Frame.fromDegrees(pivot, 110 - openDegrees), depth: 2 * BACK_DEPTH },
    );
  }
  return props;
}

export function buildPose(scene: Scene, seconds: number): Pose {
  const projection = new Projection(scene, seconds);
  const { hook, anchor, values } = projection;
  return {
    hook,
    piercingOffset: values.isPiercing > 0.5 ? hook.toLocal(anchor)[0] - 14 : -Infinity,
    strands: [
      ...buildWorkedStrands(projection),
      ...scene.rowTops.map((loop) => buildRowStrand(loop, 'loops', projection)),
      ...scene.rowPosts.map((loop) => buildRowStrand(loop, 'both', projection)),
    ],
    props: listProps(projection),
  };
}
