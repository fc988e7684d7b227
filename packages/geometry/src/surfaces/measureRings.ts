import { findCorners } from '../chart/layout/findCorners';
import { type Fabric, isUncountedTurningChain } from '../graph/stitchGraph';
import { findMaximum, getItem, getLastItem } from '../math/lists';
import { getMean } from '../math/numbers';
import { addVectors, FULL_TURN, getDotProduct, scaleVector, type Vector, ZERO } from '../math/vector';
import { type TubeRound, unwrapTurn } from './layoutTube';
import { listSkippedIndexes } from './listSkippedIndexes';

/** The cross-section of a tube at one level: a circle that a spine stretches into an oval, or a rounded rectangle. */
export interface Ring {
  level: number;
  /** The radius of a circle with the perimeter that is left without the spine. */
  radius: number;
  /** The length of the straight sides, along x when positive and along z when negative. */
  spine: number;
  /** 0 for round ends and 1 for sharp corners. */
  squareness: number;
  center: Vector;
  /** True where the fabric turns sharply, as it does below a round in the back loops. */
  isCrease: boolean;
}

/** The gap that a run of skipped stitches leaves. */
export interface Opening {
  turn: number;
  level: number;
  stitchCount: number;
}

const SQUARENESS = 0.8;
const MIN_OPENING_STITCH_COUNT = 3;
/** An oval whose decreases on one end exceed those on the other by this many is a foot. */
const MIN_TOE_DECREASE_COUNT = 3;
const MIN_ONE_LOOP_SHARE = 0.8;
const MIN_RADIUS = 0.3;

/** Returns the outward direction at `turn`, where turn 0 is the front. */
function getRadialDirection(turn: number): Vector {
  return [-Math.sin(turn * FULL_TURN), 0, Math.cos(turn * FULL_TURN)];
}

/** Sums the directions of the increases of `round`, less those of its decreases. Even shaping sums to zero. */
function getShapingBias(round: TubeRound, below: TubeRound, frontTurn: number): Vector {
  const { nodes } = round.structure;
  const sumDirections = ({ structure, tops }: TubeRound, getWeight: (index: number) => number): Vector =>
    structure.nodes.reduce((sum, node, index) => {
      const weight = isUncountedTurningChain(node) ? 0 : getWeight(index);
      return weight === 0 ? sum : addVectors(sum, getRadialDirection(getItem(tops, index).x - frontTurn), weight);
    }, ZERO);
  if (below.tops.length === 0 || nodes.every(({ baseIndexes }) => baseIndexes.length === 0)) return ZERO;

  const skippedIndexes = new Set(listSkippedIndexes(round.structure, below.structure));
  const added = sumDirections(round, (index) => {
    const { baseIndexes } = getItem(nodes, index);
    return baseIndexes[0] === nodes[index - 1]?.baseIndexes[0] ? 1 : 1 - baseIndexes.length;
  });
  return addVectors(
    added,
    sumDirections(below, (index) => (skippedIndexes.has(index) ? -1 : 0)),
  );
}

/** Finds the round that skips one run of stitches and no others. */
export function findOpening(rounds: readonly TubeRound[]): Opening | null {
  for (let index = 2; index < rounds.length; index++) {
    const below = getItem(rounds, index - 1);
    const { structure } = getItem(rounds, index);
    if (structure === below.structure) continue;
    const turns = listSkippedIndexes(structure, below.structure).map((nodeIndex) => getItem(below.tops, nodeIndex).x);
    const unwrapped = turns.map((turn) => unwrapTurn(turn, getItem(turns, 0)));
    const spannedCount = (Math.max(...unwrapped) - Math.min(...unwrapped)) * below.perimeter;
    if (turns.length >= MIN_OPENING_STITCH_COUNT && spannedCount < turns.length) {
      return { turn: getMean(unwrapped), level: below.level, stitchCount: turns.length };
    }
  }
  return null;
}

/** Returns the turn of a corner of a square or rectangular base. */
function findCornerTurn(fabric: Fabric, rounds: readonly TubeRound[]): number | null {
  const cornersByRound = findCorners(fabric.rows);
  const index = cornersByRound.findLastIndex(
    (corners, roundIndex) => corners.length === 4 && cornersByRound[roundIndex - 1]?.length === 4,
  );
  const group = cornersByRound[index]?.[1]?.[0];
  if (!group) return null;
  const { tops } = getItem(rounds, index + 1);
  return (getItem(tops, group.firstIndex).x + getItem(tops, group.lastIndex).x) / 2;
}

/** Returns the turn at which the first round of an oval goes around the far end of its chain. */
function getOvalEndTurn({ structure, tops }: TubeRound): number {
  return getMean(tops.filter((_, index) => structure.nodes[index]?.baseIndexes[0] === 0).map(({ x }) => x));
}

function getDefaultOvalFront(rounds: readonly TubeRound[], endTurn: number): number {
  const decreaseBias = rounds.slice(1).reduce((sum, round, index) => {
    const below = getItem(rounds, index);
    return round.perimeter < below.perimeter ? addVectors(sum, getShapingBias(round, below, endTurn), -1) : sum;
  }, ZERO);
  if (Math.abs(decreaseBias[2]) < MIN_TOE_DECREASE_COUNT) return endTurn + 0.25;
  return decreaseBias[2] > 0 ? endTurn : endTurn + 0.5;
}

function snapToQuarter(turn: number, reference: number): number {
  return reference + Math.round((turn - reference) * 4) / 4;
}

/**
 * Returns the turn of the center front: `statedTurn`, or the middle of the widest round. An opening goes to the side,
 * the toe of an oval or else its long side to the front, and a square shows a face.
 */
export function findFrontTurn(fabric: Fabric, rounds: readonly TubeRound[], statedTurn: number | undefined): number {
  if (fabric.start === 'oval') {
    const endTurn = getOvalEndTurn(getItem(rounds, 1));
    return snapToQuarter(statedTurn ?? getDefaultOvalFront(rounds, endTurn), endTurn);
  }
  const { stitches } = findMaximum(rounds.slice(1), ({ perimeter }) => perimeter);
  const opening = findOpening(rounds);
  const middleTurn = (getItem(stitches, 0).top.x + getLastItem(stitches).top.x) / 2;
  const turn = statedTurn ?? (opening ? opening.turn + 0.25 : middleTurn);
  const cornerTurn = findCornerTurn(fabric, rounds);
  return cornerTurn === null ? turn : snapToQuarter(turn, cornerTurn + 0.125);
}

function isInOneLoop(round: TubeRound | undefined): boolean {
  const stitches = round?.stitches ?? [];
  return (
    stitches.filter(({ loop, stitch }) => loop !== 'both' || stitch?.post === 'back').length >
    MIN_ONE_LOOP_SHARE * stitches.length
  );
}

function getNextRing(ring: Ring, round: TubeRound, below: TubeRound, frontTurn: number): Ring {
  const bias = round.structure === below.structure ? ZERO : getShapingBias(round, below, frontTurn);
  const decreaseCount = Math.max(0, below.perimeter - round.perimeter);
  const spineAxis: Vector = ring.spine > 0 ? [1, 0, 0] : [0, 0, 1];
  const spineLength = Math.abs(ring.spine);
  // Decreases at one end of an oval shorten its spine from that end. Even decreases scale it.
  const endBias = decreaseCount > 0 ? getDotProduct(bias, spineAxis) : 0;
  const shortening = Math.min(spineLength, Math.abs(endBias) / 2);
  const evenDecreaseCount = Math.max(0, decreaseCount - Math.abs(endBias));
  const nextLength = (spineLength - shortening) * (1 - evenDecreaseCount / Math.max(1, below.perimeter));
  const spineBias = scaleVector(spineAxis, 2 * shortening * Math.sign(endBias));
  const radialShift = scaleVector(addVectors(bias, spineBias, -1), 1 / FULL_TURN);
  return {
    ...ring,
    level: round.level,
    radius: Math.max(MIN_RADIUS, (round.perimeter - 2 * nextLength) / FULL_TURN),
    spine: Math.sign(ring.spine) * nextLength,
    center: addVectors(addVectors(ring.center, radialShift), spineBias, 1 / 4),
  };
}

function getSpine(fabric: Fabric, firstRound: TubeRound, frontTurn: number): number {
  if (fabric.start !== 'oval') return 0;
  const isEndInFront = Math.abs(getRadialDirection(getOvalEndTurn(firstRound) - frontTurn)[2]) > 0.5;
  return (isEndInFront ? -1 : 1) * (fabric.foundation.structure.nodes.length - 1);
}

/** Derives one ring from each of `rounds`. `basePerimeter` is that of the edge which the first round is worked onto. */
export function measureRings(
  fabric: Fabric,
  rounds: readonly TubeRound[],
  frontTurn: number,
  basePerimeter?: number,
): Ring[] {
  const firstRound = getItem(rounds, 1);
  const startPerimeter = basePerimeter ?? (getItem(rounds, 0).perimeter || firstRound.perimeter);
  let ring: Ring = {
    level: 0,
    radius: fabric.start === 'line' ? startPerimeter / FULL_TURN : 0,
    spine: getSpine(fabric, firstRound, frontTurn),
    squareness: findCornerTurn(fabric, rounds) === null ? 0 : SQUARENESS,
    center: ZERO,
    isCrease: false,
  };
  const oneLoopFlags = rounds.map(isInOneLoop);
  return rounds.map((round, index) => {
    if (index > 0) ring = getNextRing(ring, round, getItem(rounds, index - 1), frontTurn);
    return { ...ring, isCrease: oneLoopFlags[index + 1] === true && !oneLoopFlags[index] };
  });
}
