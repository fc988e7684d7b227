import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import { sampleFractions } from '../math/interpolation';
import { createSequence } from '../math/lists';
import type { Vector } from '../math/vector';
import type { Form } from '../surfaces/form';
import { getCornerPolygon, getExtent } from '../surfaces/outline';
import type { Instance } from './instance';

const LEVEL_INTERVAL_COUNT = 14;
const TURN_SAMPLE_COUNT = 12;
const MAX_OUTLINE_SAMPLE_COUNT = 60;

/** Returns points of `form` that are enough to measure its extent. */
export const sampleForm = memoizeByIdentity((form: Form): Vector[] => {
  if (form.kind === 'tube') {
    const sampleRound = (fraction: number): Vector[] =>
      createSequence(TURN_SAMPLE_COUNT, (index) =>
        form.surface({ x: index / TURN_SAMPLE_COUNT, y: fraction * form.length }),
      );
    return sampleFractions(LEVEL_INTERVAL_COUNT, sampleRound).flat();
  }
  const points = [
    getExtent(form.outline).center,
    ...(form.outline.length > MAX_OUTLINE_SAMPLE_COUNT ? getCornerPolygon(form.outline) : form.outline),
  ];
  return form.layers.flatMap(({ surface }) => points.map(surface));
});

/** Returns the samples of each of `instances`, in the space of their item. */
export function sampleInstances(instances: readonly Instance[]): Vector[] {
  return instances.flatMap(({ piece, warp }) => sampleForm(piece.form).map(warp));
}
