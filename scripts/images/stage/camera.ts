import {
  addVectors,
  getBox,
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  subtractVectors,
  toRadians,
  type Vector,
  Y_AXIS,
} from '@crochet/geometry/math';
import type { AssemblyView, StitchId } from '@crochet/pattern';

import type { Stage } from './createStage';

/** A perspective camera for a square image. */
export interface Camera {
  origin: Vector;
  right: Vector;
  up: Vector;
  backward: Vector;
  azimuth: number;
  sizePx: number;
  focalLengthPx: number;
  /** The pixel that the optical axis passes through. */
  centerX: number;
  centerY: number;
  /** The width of a stitch at the distance of the subject. */
  stitchWidthPx: number;
}

/** The fraction of the image that the subject spans. */
const COVERAGE = 0.83;
/** In diagonals of the subject, or in widths of a close-up. */
const DISTANCE = 2.4;
/** In sizes of the bag. A strap that rises above `maximum` leaves the image, and only `cropped` of it is framed. */
const STRAP_HEIGHTS = { maximum: 0.85, cropped: 0.3 };

const RAISED_STITCH_IDS = new Set<StitchId | undefined>(['bobble', 'popcorn', 'loop']);
const RAISED_STITCH_HEIGHT = 1.5;

export function getSphericalDirection(azimuthDegrees: number, elevationDegrees: number): Vector {
  const [azimuth, elevation] = [toRadians(azimuthDegrees), toRadians(elevationDegrees)];
  return [Math.sin(azimuth) * Math.cos(elevation), Math.sin(elevation), Math.cos(azimuth) * Math.cos(elevation)];
}

/** Returns the pixel coordinates of `position` and its depth. */
export function projectPosition(camera: Camera, position: Vector): Vector {
  const offset = subtractVectors(position, camera.origin);
  const depth = -getDotProduct(offset, camera.backward);
  const scale = camera.focalLengthPx / depth;
  return [
    camera.centerX + scale * getDotProduct(offset, camera.right),
    camera.centerY - scale * getDotProduct(offset, camera.up),
    depth,
  ];
}

function listFramedPositions({ frames, ornaments, bodySamples }: Stage, right: Vector, up: Vector): Vector[] {
  const body = getBox(bodySamples);
  const getStrapY = (height: number): number => body.maximum[1] + height * Math.max(...body.size);
  const highestY = getStrapY(STRAP_HEIGHTS.maximum);
  const maxY = frames.some(({ top }) => top[1] > highestY) ? getStrapY(STRAP_HEIGHTS.cropped) : Infinity;
  const ornamentPositions = ornaments.flatMap((ornament) =>
    ornament.kind === 'strand'
      ? ornament.points
      : [right, up].flatMap((axis) => [-1, 1].map((sign) => addVectors(ornament.center, axis, sign * ornament.radius))),
  );
  const raisedPositions = frames
    .filter(({ stitch }) => RAISED_STITCH_IDS.has(stitch.stitch?.id))
    .flatMap(({ middle, normal }) => [-1, 1].map((sign) => addVectors(middle, normal, sign * RAISED_STITCH_HEIGHT)));
  return [
    ...frames.flatMap(({ base, top }) => (top[1] < maxY ? [base, top] : [])),
    ...raisedPositions,
    ...ornamentPositions,
  ];
}

export function createCamera(stage: Stage, view: AssemblyView, sizePx: number): Camera {
  const { azimuth = stage.azimuth ?? 0, elevation = stage.elevation, zoom = 1 } = view;
  const backward = getSphericalDirection(azimuth, elevation);
  const right = normalizeVector(getCrossProduct(Y_AXIS, backward));
  const up = getCrossProduct(backward, right);
  const positions = listFramedPositions(stage, right, up);
  const { center, size } = getBox(positions);
  const { focus } = stage;
  const distance = DISTANCE * (focus?.width ?? getLength(size));
  const origin = addVectors(focus?.center ?? center, backward, distance);
  const unitCamera = {
    origin,
    right,
    up,
    backward,
    azimuth,
    sizePx,
    focalLengthPx: 1,
    centerX: 0,
    centerY: 0,
    stitchWidthPx: 1,
  };

  const projected = getBox(
    (focus ? [focus.center] : positions).map((position) => projectPosition(unitCamera, position)),
  );
  const fieldOfView = focus
    ? 1 / DISTANCE
    : (Math.max(projected.size[0], projected.size[1]) + 0.7 / distance) / COVERAGE;
  const focalLengthPx = (zoom * sizePx) / fieldOfView;
  return {
    ...unitCamera,
    focalLengthPx,
    centerX: sizePx / 2 - focalLengthPx * projected.center[0],
    centerY: 0.49 * sizePx - focalLengthPx * projected.center[1],
    stitchWidthPx: focalLengthPx / distance,
  };
}
