import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { RowStructure } from '../graph/stitchGraph';

/** A change after the first node does not count, since a turning chain can have the color of the row below. */
export const countColorChanges = memoizeByIdentity(
  ({ nodes }: RowStructure): number =>
    nodes.filter(({ colorKey }, index) => index > 1 && colorKey !== nodes[index - 1]?.colorKey).length,
);
