import type { Detail } from '@crochet/pattern';

import { sampleFractions } from '../../math/interpolation';
import { createSequence, findMaximum, getItem } from '../../math/lists';
import { addScaled, getDistance } from '../../math/point';
import { MM_PER_CM } from '../../math/units';
import { addVectors, getBox, getUnitVector, normalizeVector, type Vector, X_AXIS } from '../../math/vector';
import type { FlatForm, TubeForm } from '../../surfaces/form';
import { createPath, getOutwardNormal, listEdges } from '../../surfaces/outline';
import { createDecal } from '../createDecal';
import { type Anchor, type Instance, resolveDirection } from '../instance';
import { listLocations } from '../locations';
import { resolveLocation } from '../resolveLocation';
import { sampleForm } from '../sampleForm';
import { createDrawstring } from './createDrawstring';
import { createEmbroidery, THREAD_HEX } from './embroidery';
import { type Ball, type Ornament } from './ornament';
import * as trims from './trims';

export interface DetailContext {
  stitchWidthMm: number;
  getHex: (colorKey: string | null) => string;
}

type DetailOf<Kind> = Extract<Detail, { kind: Kind }>;
type HangingDetail = DetailOf<'tassel' | 'tuft' | 'cord' | 'loop'>;
type Ray = readonly [position: Vector, direction: Vector];

/** In stitches. */
export const FRINGE_SPACING = 2;
export const CORD_TIP_SIZES_CM = { tassel: 7, pompom: 4 };
/** Radii, and heights above the middle of the fabric, are in stitch widths. */
const BLUSH = { hex: '#e8837c', radius: 1.5, height: 0.4 };
const EYE = { hex: '#000000', minHeight: 0.35, maxHeight: 0.9 };
const BUTTON_HEIGHTS = { plain: 1, overFlap: 2.3 };
/** From the point where a pompom is sewn on to its center, in its radii. */
const POMPOM_OFFSETS = { onFabric: 0.75, onCord: 0.7 };
/** The yarn around a pinch grows with the height of the fabric that it gathers. */
const PINCH_WRAPS = {
  halfHeight: { base: 0.5, perHeight: 0.21 },
  halfDepth: { base: 1, perHeight: 0.07 },
  turnsPerHeight: 0.6,
};
/** A deeper piece is a band, of which only the front is pinched. */
const MAX_FLAT_DEPTH = 3;
const CORD_KNOT = { radii: [0.45, 0.45], turnCount: 2 } as const;
/** A tassel on upright fabric starts `height` above it, and leans away from it by `slope`. */
const HANGING_TASSEL = { height: 1, slope: 0.3 };
/** Give neighboring trims different seeds. */
const SEED_STRIDES = { perHeight: 3, perFringeBundle: 7 };
/** Half the distance over which the direction of fabric is measured, in stitch widths. */
const TANGENT_STEP = 0.5;
const OUTLINE_SAMPLES_PER_STITCH = 2;
const WOOD_HEX = '#b98a58';
const TRIM_BUILDERS = {
  tassel: trims.createTassel,
  tuft: trims.createTuft,
  cord: trims.createCord,
  loop: trims.createLoop,
};

function createBall(
  kind: Ball['kind'],
  { position, outward }: Anchor,
  radius: number,
  height: number,
  hex: string,
): Ball {
  return { kind, center: addVectors(position, outward, height), normal: outward, radius, hex };
}

function createCordTip({ tip }: DetailOf<'cord'>, cord: trims.Trim, stitchesPerCm: number): Ornament[] {
  const frame = trims.advanceFrame(cord.frame, cord.length);
  if (tip === 'tassel') return trims.createTassel({ ...cord, frame, length: CORD_TIP_SIZES_CM.tassel * stitchesPerCm });
  if (tip === 'knot') return [trims.createWraps(frame, CORD_KNOT.radii, CORD_KNOT.turnCount, cord.hex)];
  const radius = (CORD_TIP_SIZES_CM.pompom * stitchesPerCm) / 2;
  return tip
    ? [{ kind: 'pompom', center: frame([0, POMPOM_OFFSETS.onCord * radius, 0]), normal: X_AXIS, radius, hex: cord.hex }]
    : [];
}

function createHangingTrim(
  detail: HangingDetail,
  instance: Instance,
  anchor: Anchor,
  context: DetailContext,
): Ornament[] {
  const { position, outward, symmetry } = anchor;
  const stitchesPerCm = MM_PER_CM / context.stitchWidthMm;
  const hangsDown = detail.kind === 'tassel' && instance.piece.shape !== 'flat';
  const defaultDirection = hangsDown ? normalizeVector(addVectors([0, -1, 0], outward, HANGING_TASSEL.slope)) : outward;
  const direction = detail.direction ? resolveDirection(detail.direction, symmetry) : defaultDirection;
  const trim = {
    frame: trims.createFrame(addVectors(position, outward, hangsDown ? HANGING_TASSEL.height : 0), direction),
    length: detail.lengthCm * stitchesPerCm,
    hex: context.getHex(detail.color),
    seed: Math.round(position[0] + SEED_STRIDES.perHeight * position[1]),
  };
  return [
    ...TRIM_BUILDERS[detail.kind](trim),
    ...(detail.kind === 'cord' ? createCordTip(detail, trim, stitchesPerCm) : []),
  ];
}

function createAnchoredOrnaments(
  detail: Extract<Detail, { at: unknown }>,
  instance: Instance,
  anchor: Anchor,
  context: DetailContext,
): Ornament[] {
  const { stitchWidthMm, getHex } = context;
  switch (detail.kind) {
    case 'safetyEyes': {
      const radius = detail.sizeMm / 2 / stitchWidthMm;
      // A small eye sits higher, so that no stitch covers it.
      return [createBall('eye', anchor, radius, Math.max(EYE.minHeight, EYE.maxHeight - radius / 2), EYE.hex)];
    }
    case 'blush':
      return [createBall('blush', anchor, BLUSH.radius, BLUSH.height, BLUSH.hex)];
    case 'button': {
      // A button shows through the buttonhole of a flap.
      const height = instance.piece.hasFlap ? BUTTON_HEIGHTS.overFlap : BUTTON_HEIGHTS.plain;
      return [
        createBall(
          'button',
          anchor,
          detail.sizeMm / 2 / stitchWidthMm,
          height,
          detail.color ? getHex(detail.color) : WOOD_HEX,
        ),
      ];
    }
    case 'pompom': {
      const radius = (detail.sizeCm * MM_PER_CM) / 2 / stitchWidthMm;
      return [createBall('pompom', anchor, radius, POMPOM_OFFSETS.onFabric * radius, getHex(detail.color))];
    }
    case 'embroidery':
      return createEmbroidery(
        detail,
        detail.color ? getHex(detail.color) : THREAD_HEX,
        createDecal(instance, anchor).warp,
      );
    default:
      return createHangingTrim(detail, instance, anchor, context);
  }
}

function listFlatFringeRays({ surface }: Instance, { outline }: FlatForm, { along }: DetailOf<'fringe'>): Ray[] {
  const outlinePath = createPath([...outline, getItem(outline, 0)]);
  const outlinePoints = sampleFractions(
    Math.ceil(OUTLINE_SAMPLES_PER_STITCH * outlinePath.length),
    outlinePath.getPoint,
  );
  return listEdges(outline, along).flatMap((edge) => {
    const { length, getPoint } = createPath(edge);
    const count = Math.max(1, Math.round(length / FRINGE_SPACING));
    return createSequence(count, (index): Ray => {
      const target = getPoint((index + 0.5) / count);
      const point = findMaximum(outlinePoints, (candidate) => -getDistance(candidate, target));
      const normal = getOutwardNormal(getPoint(index / count), getPoint((index + 1) / count));
      return [
        surface(point),
        getUnitVector(
          surface(addScaled(point, normal, -TANGENT_STEP)),
          surface(addScaled(point, normal, TANGENT_STEP)),
        ),
      ];
    });
  });
}

/** The fringe of a tube hangs from its lower end, or with `top` stands on its upper end. */
function listTubeFringeRays({ surface }: Instance, form: TubeForm, { along }: DetailOf<'fringe'>): Ray[] {
  const sign = along === 'top' ? 1 : -1;
  const level = findMaximum([0, form.length], (y) => sign * surface({ x: 0, y })[1]);
  const count = Math.round(form.getPerimeterAt(level) / FRINGE_SPACING);
  return createSequence(count, (index) => [surface({ x: index / count, y: level }), [0, sign, 0]]);
}

export function listFringeRays(instance: Instance, fringe: DetailOf<'fringe'>): Ray[] {
  const { form } = instance.piece;
  return form.kind === 'flat' ? listFlatFringeRays(instance, form, fringe) : listTubeFringeRays(instance, form, fringe);
}

function createPinchWraps({ piece, warp }: Instance, hex: string): Ornament {
  const { center, size, maximum } = getBox(sampleForm(piece.form));
  const [, height, depth] = size;
  const frontZ = depth > MAX_FLAT_DEPTH ? maximum[2] : center[2];
  const frame = ([x, y, z]: Vector): Vector => warp([center[0] + y, center[1] + x, frontZ + z]);
  const halfHeight = PINCH_WRAPS.halfHeight.perHeight * height + PINCH_WRAPS.halfHeight.base;
  const halfDepth = PINCH_WRAPS.halfDepth.perHeight * height + PINCH_WRAPS.halfDepth.base;
  return trims.createWraps(frame, [halfHeight, halfDepth], Math.ceil(PINCH_WRAPS.turnsPerHeight * height) + 1, hex);
}

/** Builds the details of one copy of a piece, whose first color is `mainColorKey`. */
export function createOrnaments(instance: Instance, mainColorKey: string | null, context: DetailContext): Ornament[] {
  const { details = [], pinch } = instance.piece.definition;
  const ornaments = details.flatMap((detail) => {
    if (detail.kind === 'drawstring') return createDrawstring(instance, detail.round, context.getHex(detail.color));
    if (detail.kind === 'fringe') {
      const bundle = {
        length: (detail.lengthCm * MM_PER_CM) / context.stitchWidthMm,
        hex: context.getHex(detail.color),
      };
      return listFringeRays(instance, detail).flatMap((ray, index) =>
        trims.createFringeBundle({
          ...bundle,
          frame: trims.createFrame(...ray),
          seed: SEED_STRIDES.perFringeBundle * index,
        }),
      );
    }
    // Safety eyes go between their round and the next.
    const rangeFraction = detail.kind === 'safetyEyes' ? 1 : 0.5;
    return listLocations(detail.at)
      .flatMap((location) => resolveLocation(instance, location, rangeFraction))
      .flatMap((anchor) => createAnchoredOrnaments(detail, instance, anchor, context));
  });
  return pinch ? [...ornaments, createPinchWraps(instance, context.getHex(mainColorKey))] : ornaments;
}
