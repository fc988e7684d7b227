import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import { listWorkedPieces, memoizeByIdentity, type RowStructure } from '@crochet/geometry/model';
import type { Pattern } from '@crochet/pattern';

/** Increase this when a change to the renderer or the surfaces should replace every image. */
const RENDERER_VERSION = 1;
/** Fields of the assembly data that change only the wording of the instructions. */
const WORDING_FIELDS = new Set(['name', 'plural', 'note']);

function getDigest(text: string): string {
  return hash('sha256', text).slice(0, 24);
}

const getRowDigest = memoizeByIdentity(({ nodes, attachments }: RowStructure): string =>
  getDigest(
    JSON.stringify([
      nodes.map(({ stitch, stitchCount, loop, colorKey, baseIndexes }) => [
        stitch?.id,
        stitchCount,
        loop,
        colorKey,
        baseIndexes,
      ]),
      attachments.filter(({ kind }) => kind === 'picot').map(({ nodeIndex }) => nodeIndex),
    ]),
  ),
);

/** Returns the text that a current image of `pattern` has in its metadata: a hash of everything that it shows. */
export function getImageStamp(pattern: Pattern): string {
  const { category, gauge, colors, assembly } = pattern;
  const stitches = listWorkedPieces(pattern).map(({ fabric: { foundation, rows } }) =>
    [foundation, ...rows].map(({ structure, direction }) => [direction, getRowDigest(structure)]),
  );
  const inputs = [RENDERER_VERSION, category, gauge, colors, assembly, stitches];
  const json = JSON.stringify(inputs, (key, value: unknown) => (WORDING_FIELDS.has(key) ? undefined : value));
  return `Rendered from pattern ${getDigest(json)}`;
}

export type ImageState = 'current' | 'stale' | 'missing';

export function getImageState(pattern: Pattern, imagePath: string): ImageState {
  if (!existsSync(imagePath)) return 'missing';
  return pattern.imageSource !== 'rendered' || readFileSync(imagePath).includes(getImageStamp(pattern))
    ? 'current'
    : 'stale';
}
