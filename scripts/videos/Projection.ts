import { getGaussian, getSum } from '@crochet/geometry/math';

import { Frame, type Point, translatePoint } from './point';
import type { FabricNode, Scene, SceneValues } from './scene';
import { sampleTracks } from './Track';

const TURN_TILT = 0.22;
/** The hook lifts the fabric on its handle's side and presses it down on its tip's side. */
const LIFT_PROFILE = [
  { height: -26, centerX: 25, width: 62 },
  { height: 18, centerX: -125, width: 95 },
];
const LIFT_REACH = 150;

/** Maps fabric positions to scene positions at one time. */
export class Projection {
  readonly values: SceneValues;
  readonly anchor: Point;
  /** The origin is the throat, and x runs along the shaft toward the handle. */
  readonly hook: Frame;

  constructor(
    readonly scene: Scene,
    readonly seconds: number,
  ) {
    this.values = sampleTracks(scene.tracks, seconds);
    const { anchorX, anchorY, hookX, hookY, hookDegrees } = this.values;
    this.anchor = this.projectPosition(anchorX, anchorY);
    this.hook = Frame.fromDegrees(translatePoint(this.anchor, hookX, hookY), hookDegrees);
  }

  projectPosition(x: number, y: number): Point {
    const { scrollX, scrollY, turnProgress, ringRadius, ringRadiansPerUnit } = this.values;
    const scrolledX = x - scrollX;
    if (this.scene.foundation === 'magicRing') {
      return new Frame([0, ringRadius, 0], scrolledX * ringRadiansPerUnit).toScene([0, y - ringRadius, 0]);
    }
    const turnRadians = turnProgress * Math.PI;
    return [scrolledX * Math.cos(turnRadians), y - scrollY + scrolledX * Math.sin(turnRadians) * TURN_TILT, 0];
  }

  projectNode(node: FabricNode): Point {
    const { x, y, pullX, pullY } = sampleTracks(node, this.seconds);
    const position = this.projectPosition(x, y);
    return translatePoint(position, pullX, pullY + this.getLift(position));
  }

  private getLift([x, y]: Point): number {
    const [anchorX, anchorY] = this.anchor;
    const weight = this.values.liftProgress * getGaussian(y - anchorY, LIFT_REACH);
    return getSum(
      LIFT_PROFILE.map(({ height, centerX, width }) => weight * height * getGaussian(x - anchorX - centerX, width)),
    );
  }
}
