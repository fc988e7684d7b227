import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { Fabric } from '../graph/stitchGraph';

type Layout<Result> = (fabric: Fabric, aspectRatio: number) => Result;

/** Caches the results of `layout` for as long as their fabric is alive. */
export function memoizeLayout<Result>(layout: Layout<Result>): Layout<Result> {
  const getResults = memoizeByIdentity<Fabric, Map<number, Result>>(() => new Map());
  return (fabric, aspectRatio) => {
    const result = getResults(fabric).get(aspectRatio) ?? layout(fabric, aspectRatio);
    getResults(fabric).set(aspectRatio, result);
    return result;
  };
}
