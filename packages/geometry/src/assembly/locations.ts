import type { PieceLocation, PieceLocations } from '@crochet/pattern';

import { getSum } from '../math/numbers';

export function listLocations(locations: PieceLocations = 'end'): PieceLocation[] {
  if (typeof locations === 'string') return [{ landmark: locations }];
  return Array.isArray(locations) ? locations : [locations];
}

export function getRowRange({ round, row }: PieceLocation): readonly [first: number, last: number] | undefined {
  const rows = round ?? row;
  return typeof rows === 'number' ? [rows, rows] : rows;
}

/** Returns the number of positions that `locations` name on a piece with `cornerCount` corners. */
export function countPositions(locations: PieceLocations | undefined, cornerCount: number): number {
  return getSum(
    listLocations(locations).map(({ landmark, side, apart, around, scatter }) => {
      if (landmark === 'corners') return cornerCount;
      return scatter ?? around ?? (side === 'sides' ? 2 : 1) * (apart === undefined ? 1 : 2);
    }),
  );
}

/** Returns the round number when `location` names one round and no position within it. */
export function getWholeRound({ round, ...otherFields }: PieceLocation): number | undefined {
  const hasPosition = Object.values<unknown>(otherFields).some((value) => value !== undefined);
  return typeof round === 'number' && !hasPosition ? round : undefined;
}
