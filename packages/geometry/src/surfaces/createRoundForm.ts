import { type Fabric, isTallStitch } from '../graph/stitchGraph';
import { getItem, getLastItem } from '../math/lists';
import { accumulateValues } from '../math/numbers';
import { createTube, type TubeOptions } from './createTube';
import type { TubeForm } from './form';
import type { TubeRound } from './layoutTube';
import { findFrontTurn, findOpening, measureRings } from './measureRings';
import type { SheetRow } from './sheet';

export interface RoundFormOptions extends TubeOptions {
  statedFrontTurn?: number;
  /** The perimeter of the edge that the first round is worked onto. */
  basePerimeter?: number;
}

/** A last round of at most this many stitches closes without pleats. */
export const MAX_CLOSING_STITCH_COUNT = 9;
/** Single crochet sits slightly to one side of the stitch below, in stitch widths. */
const ROUND_DRIFT = 0.3;

/** True when nothing shows where in a round a stitch lies: no color change and no textured stitch. */
function isPlain({ stitches }: TubeRound): boolean {
  return stitches.every(
    ({ colorKey, stitch }) => colorKey === stitches[0]?.colorKey && !isTallStitch(stitch) && !stitch?.post,
  );
}

function rotateRound(round: TubeRound, turns: number): SheetRow {
  const stitches = round.stitches.map((stitch) => ({
    ...stitch,
    top: { x: stitch.top.x + turns, y: stitch.top.y },
    base: { x: stitch.base.x + turns, y: stitch.base.y },
    legBases: stitch.legBases.map(({ x, y }) => ({ x: x + turns, y })),
  }));
  return { ...round, stitches };
}

/** Shapes a piece that is worked in rounds and does not lie flat. */
export function createRoundForm(fabric: Fabric, rounds: readonly TubeRound[], options: RoundFormOptions): TubeForm {
  const frontTurn = findFrontTurn(fabric, rounds, options.statedFrontTurn);
  const rings = measureRings(fabric, rounds, frontTurn, options.basePerimeter);
  const closesSmoothly = options.closeEnd === 'gather' && getLastItem(rounds).perimeter <= MAX_CLOSING_STITCH_COUNT;
  const tube = closesSmoothly
    ? createTube([...rings.slice(0, -1), { ...getLastItem(rings), radius: 0, spine: 0 }], {
        ...options,
        closeEnd: undefined,
      })
    : createTube(rings, options);

  const listRows = (): SheetRow[] => {
    const drift = fabric.start !== 'line' && rounds.every(isPlain) ? ROUND_DRIFT : 0;
    const drifts = accumulateValues(rounds.slice(1).map(({ perimeter }) => drift / perimeter));
    return rounds.map((round, index) => rotateRound(round, getItem(drifts, index) - frontTurn));
  };
  const layers = [{ listRows, surface: tube.surface }];
  return { kind: 'tube', ...tube, layers, rounds, frontTurn, opening: findOpening(rounds) };
}
