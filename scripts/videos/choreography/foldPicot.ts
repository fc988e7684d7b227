import { getCyclicItem } from '@crochet/geometry/math';

import type { TargetLoop } from '../scene';
import type { Choreographer } from './Choreographer';

/** The positions of a picot's three chains, relative to the top of the stitch below. */
const PICOT_OFFSETS = [
  [-38, -96],
  [34, -172],
  [112, -104],
] as const;

/** Bends the three chains above `firstChain` into a loop, which brings the hook beside that chain. */
export function foldPicot(work: Choreographer, firstChain: TargetLoop): void {
  const { x, y } = firstChain.gateNode;
  PICOT_OFFSETS.forEach(([offsetX, offsetY], index) => {
    const { restNode } = getCyclicItem(work.stitchTops, index - PICOT_OFFSETS.length);
    work.animate(restNode, { x: x.finalValue + offsetX }, [0, 0.3]);
    work.animate(restNode, { y: y.finalValue + offsetY }, [0.08, 0.4]);
    work.workedNodes.splice(work.workedNodes.indexOf(restNode), 1);
  });
}
