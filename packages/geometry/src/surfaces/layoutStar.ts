import type { Fabric } from '../graph/stitchGraph';
import { findMaximum, getItem, getLastItem } from '../math/lists';
import { addScaled, getDirection, getDistance, type Point } from '../math/point';
import { FULL_TURN } from '../math/vector';
import { layoutTube } from './layoutTube';
import { isRippleRound } from './ripple';
import type { SheetRow } from './sheet';

/** True for flat rounds that are mostly chevrons, which form a star. */
export function isStar({ start, rows }: Fabric): boolean {
  const rippleCount = rows
    .slice(1)
    .filter(
      ({ structure }, index) => start === 'ring' && isRippleRound(structure, getItem(rows, index).structure),
    ).length;
  return 2 * rippleCount >= rows.length;
}

/** Lays the rounds of a star out flat, with one point at the top. */
export function layoutStar(fabric: Fabric, aspectRatio: number): SheetRow[] {
  const rounds = layoutTube(fabric, aspectRatio).slice(1);
  const pointTurn = findMaximum(getLastItem(rounds).tops, ({ y }) => y).x;
  const mapPoint = ({ x, y }: Point): Point => ({
    x: y * Math.sin((x - pointTurn) * FULL_TURN),
    y: y * Math.cos((x - pointTurn) * FULL_TURN),
  });
  return rounds.map(({ rowNumber, isReversed, stitches }) => ({
    rowNumber,
    isReversed,
    stitches: stitches.map((stitch) => {
      const start = mapPoint(addScaled(stitch.top, stitch.direction, -stitch.width / 2));
      const end = mapPoint(addScaled(stitch.top, stitch.direction, stitch.width / 2));
      const [top, base, legBases] = [mapPoint(stitch.top), mapPoint(stitch.base), stitch.legBases.map(mapPoint)];
      return { ...stitch, top, base, legBases, direction: getDirection(start, end), width: getDistance(start, end) };
    }),
  }));
}
