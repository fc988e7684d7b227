import type { PatternContent, PieceShape } from '@crochet/pattern';

import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import { resolveYarnColor } from '../chart/drawing/yarnColors';
import type { Vector } from '../math/vector';
import { getStitchSize } from '../measurement/stitchSize';
import type { Layer } from '../surfaces/form';
import { buildPieces, listChildren } from './buildPieces';
import { countInstances } from './countCopies';
import { createOrnaments, type DetailContext } from './details/createOrnaments';
import type { Ornament } from './details/ornament';
import { type Instance, isStrap } from './instance';
import { listColorKeys } from './listWorkedPieces';
import type { ShapedPiece } from './piece';
import { placePiece, placeRoot } from './placePiece';
import { sampleInstances } from './sampleForm';

/** One finished object: a piece without a parent, and everything that is attached to it. */
export interface Item {
  root: ShapedPiece;
  copyCount: number;
  instances: Instance[];
  /** `isClosed` is true when the inside of the layer cannot be seen. */
  layers: (Layer & { isClosed: boolean })[];
  /** Points that span the fabric, without straps. */
  bodySamples: Vector[];
  listOrnaments: () => Ornament[];
}

/** What a pattern makes, in stitch widths. */
export interface Model extends DetailContext {
  items: Item[];
}

/** The color of a pattern that names none. */
const DEFAULT_YARN_HEX = '#c39468';
const CLOSED_SHAPES: readonly PieceShape[] = ['stuffed', 'flattened', 'ring', 'pillow'];

function createHexLookup(content: PatternContent): DetailContext['getHex'] {
  const usedKeys = buildPieces(content).workedPieces.flatMap(({ fabric }) => listColorKeys(fabric));
  const keys = [...new Set([...content.colors.map(({ key }) => key), ...usedKeys])];
  const hexes = new Map<string | null, string>(
    keys.map((key, index) => [key, resolveYarnColor(key, index, content.colors).hex]),
  );
  return (colorKey) => hexes.get(colorKey) ?? content.colors[0]?.hex ?? DEFAULT_YARN_HEX;
}

/**
 * Assembles the pieces of `content`. Without assembly data, each section is an item of its own.
 *
 * @throws {AssemblyError} When the assembly data does not fit the sections.
 */
export const buildModel = memoizeByIdentity((content: PatternContent): Model => {
  const context = { stitchWidthMm: getStitchSize(content).widthMm, getHex: createHexLookup(content) };
  const addDescendants = (instance: Instance): Instance[] => [
    instance,
    ...listChildren(instance.piece, content).flatMap((child) => placePiece(child, instance).flatMap(addDescendants)),
  ];

  const items = listChildren(null, content).map((root): Item => {
    const instances = addDescendants(placeRoot(root, content));
    return {
      root,
      copyCount: countInstances(root, content),
      instances,
      layers: instances.flatMap(({ piece, warp }) =>
        piece.form.layers.map(({ listRows, surface }): Item['layers'][number] => ({
          isClosed: CLOSED_SHAPES.includes(piece.shape),
          listRows,
          surface: (point) => warp(surface(point)),
        })),
      ),
      bodySamples: sampleInstances(instances.filter((instance) => !isStrap(instance))),
      listOrnaments: () =>
        instances.flatMap((instance) =>
          createOrnaments(instance, listColorKeys(instance.piece.fabric)[0] ?? null, context),
        ),
    };
  });
  return { ...context, items };
});
