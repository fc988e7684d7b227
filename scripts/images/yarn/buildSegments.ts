import { getDotProduct, getItem, scaleVector, subtractVectors, type Vector } from '@crochet/geometry/math';
import type { Model } from '@crochet/geometry/model';

import { parseColor } from '../color';
import { createRandom } from '../random';
import { type Camera, projectPosition } from '../stage/camera';
import type { Stage } from '../stage/createStage';
import { addOrnament } from './addOrnament';
import { addStitch } from './addStitch';
import { SegmentList } from './SegmentList';
import type { StitchFrame } from './stitchFrame';

const MIN_SEGMENT_LENGTH_PX = 4;
/** A stitch is hidden when fabric surrounds it in the image and is at least this many stitch widths nearer. */
const OCCLUSION_DEPTH = 3;
/** Stitches that are further outside the image than this fraction of it cast no shadow into it. */
const SHADOW_MARGIN = 0.15;
const HIDDEN_STITCH_RADIUS = { dense: 0.55, open: 0.36 };

/** Returns a test for whether other stitches cover a projected position, on a grid of one cell a stitch. */
function createOcclusionTest(frames: readonly StitchFrame[], camera: Camera): (projected: Vector) => boolean {
  const cellSizePx = 1.1 * camera.stitchWidthPx;
  const columnCount = Math.ceil(camera.sizePx / cellSizePx);
  const depths = new Float32Array(columnCount ** 2).fill(Infinity);
  const getCellIndex = ([x, y]: Vector): number =>
    x < 0 || x >= camera.sizePx ? -Infinity : Math.floor(y / cellSizePx) * columnCount + Math.floor(x / cellSizePx);
  for (const { base, middle, top, stitch } of frames) {
    for (const position of stitch.kind === 'chain' ? [] : [base, middle, top]) {
      const projected = projectPosition(camera, position);
      const index = getCellIndex(projected);
      if (projected[2] < (depths[index] ?? 0)) depths[index] = projected[2];
    }
  }
  const neighborOffsets = [-columnCount, 0, columnCount].flatMap((offset) => [offset - 1, offset, offset + 1]);
  return (projected) =>
    neighborOffsets.every(
      (offset) => (depths[getCellIndex(projected) + offset] ?? Infinity) < projected[2] - OCCLUSION_DEPTH,
    );
}

/** Converts the stage to capsules. A stitch that cannot be seen is one capsule, which only casts a shadow. */
export function buildSegments({ frames, ornaments }: Stage, camera: Camera, getHex: Model['getHex']): SegmentList {
  const segments = new SegmentList(MIN_SEGMENT_LENGTH_PX / camera.stitchWidthPx);
  const random = createRandom();
  const isOccluded = createOcclusionTest(frames, camera);
  const projections = frames.map(({ middle }) => projectPosition(camera, middle));

  frames.forEach((frame, index) => {
    const projected = getItem(projections, index);
    const distanceOutsidePx =
      Math.max(Math.abs(projected[0] - camera.sizePx / 2), Math.abs(projected[1] - camera.sizePx / 2)) -
      camera.sizePx / 2;
    if (projected[2] <= 0 || distanceOutsidePx > SHADOW_MARGIN * camera.sizePx) return;
    const color = scaleVector(parseColor(getHex(frame.stitch.colorKey)), 1 + 0.05 * random());
    if (distanceOutsidePx > 3 * camera.stitchWidthPx || isOccluded(projected)) {
      segments.addCapsule(
        frame.base,
        frame.top,
        HIDDEN_STITCH_RADIUS[frame.isDense ? 'dense' : 'open'],
        color,
        'thread',
      );
      return;
    }
    // Whichever side of the fabric faces the camera is drawn as its right side.
    const facesCamera = getDotProduct(frame.normal, subtractVectors(camera.origin, frame.middle)) >= 0;
    addStitch(
      { segments, color, random },
      facesCamera || frame.isOneSided ? frame : { ...frame, normal: scaleVector(frame.normal, -1) },
    );
  });
  ornaments.forEach((ornament) => addOrnament({ segments, color: parseColor(ornament.hex), random }, ornament));
  return segments;
}
