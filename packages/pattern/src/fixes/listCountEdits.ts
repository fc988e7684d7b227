import type { RowCounts } from '../counting/countStitches';
import { MAX_STITCHES_PER_ROW } from '../document/limits';
import { type CandidateEdit, EDIT_COSTS, MAX_COUNTED_DISTANCE } from './editCosts';
import type { CountSlot } from './findCountSlots';

const NEARBY_OFFSETS = [-3, -2, -1, 1, 2, 3];

function subtract(first: number | null, second: number | null): number {
  return first === null || second === null ? 0 : first - second;
}

function listDivisors(value: number): number[] {
  const magnitude = Math.min(Math.abs(value), MAX_STITCHES_PER_ROW);
  const divisors: number[] = [];
  for (let divisor = 1; divisor * divisor <= magnitude; divisor += 1) {
    if (magnitude % divisor === 0) {
      divisors.push(divisor, magnitude / divisor);
    }
  }
  return divisors;
}

/** A count inside a repeat of k passes changes the row by a multiple of k, so its correction divides the row's error. */
function listOffsets({ previousCount, producedCount, consumedCount, statedCount }: RowCounts): number[] {
  const errors = [subtract(statedCount, producedCount), subtract(previousCount, consumedCount)];
  return [...NEARBY_OFFSETS, ...errors.flatMap(listDivisors).flatMap((divisor) => [divisor, -divisor])];
}

/** In an open repeat with one increase or decrease, the net change is the number of passes. */
function listOpenRepeatRunLengths({ previousCount, statedCount }: RowCounts): number[] {
  const passCount = Math.abs(subtract(statedCount, previousCount));
  const passLength = passCount === 0 ? 0 : Math.floor((previousCount ?? 0) / passCount);
  return [passLength - 1, passLength - 2];
}

function isTransposition(first: number, second: number): boolean {
  return Number(Array.from(String(first)).reverse().join('')) === second;
}

/** Returns the stitches that the row's other increases put into one stitch. */
function getUsualIncrease(slot: CountSlot, slots: CountSlot[]): number {
  const increases = slots.filter((other) => other !== slot && other.role === 'perStitch' && other.value > 1);
  return (increases.find(({ value }) => value === slot.value) ?? increases[0])?.value ?? 2;
}

function getCost(
  { role, value, isAtUsualIncrease, isInRun, isOnlyWrittenOne }: CountSlot,
  newValue: number,
  counts: RowCounts,
  usualIncrease: number,
): number {
  if (role === 'total') {
    const fitsPreviousRow = counts.previousCount !== null && counts.consumedCount === counts.previousCount;
    const distanceCost = Math.abs(newValue - value) > MAX_COUNTED_DISTANCE ? EDIT_COSTS.distantTotal : 0;
    return (fitsPreviousRow ? EDIT_COSTS.totalOfFittingRow : EDIT_COSTS.total) + distanceCost;
  }
  if (role === 'perStitch' && (value > 1 || isOnlyWrittenOne) && newValue === usualIncrease) {
    return EDIT_COSTS.restoredIncrease;
  }
  if (role === 'perStitch' && isAtUsualIncrease && newValue === usualIncrease) {
    return EDIT_COSTS.missingIncrease;
  }
  if (role === 'perStitch' && isInRun && value === 2 && newValue === 1) {
    return EDIT_COSTS.extraIncreases;
  }
  const distance = isTransposition(value, newValue) ? 1 : Math.min(Math.abs(newValue - value), MAX_COUNTED_DISTANCE);
  return (role === 'run' ? EDIT_COSTS.runCount : EDIT_COSTS.perStitchCount) + distance * EDIT_COSTS.countDistance;
}

/** Breaks ties between slots. Shaping is usually symmetric, so two runs of similar length were likely equal. */
function getRegularityCost(slot: CountSlot, newValue: number, runSlots: CountSlot[]): number {
  if (!slot.isWritten) {
    return EDIT_COSTS.unwrittenCount;
  }
  const [mirror] = runSlots
    .filter((other) => other !== slot)
    .sort((first, second) => Math.abs(first.value - slot.value) - Math.abs(second.value - slot.value));
  if (mirror === undefined || slot.role !== 'run') {
    return 0;
  }
  const getAsymmetry = (value: number): number => Math.min(Math.abs(value - mirror.value), MAX_COUNTED_DISTANCE);
  const asymmetryCost = (getAsymmetry(newValue) - getAsymmetry(slot.value)) * EDIT_COSTS.asymmetry;
  return asymmetryCost + (newValue === 1 ? EDIT_COSTS.countOfOne : 0);
}

/** Lists the changes of one count that could make a row with these `counts` add up. */
export function listCountEdits(slots: CountSlot[], counts: RowCounts): CandidateEdit[] {
  const offsets = listOffsets(counts);
  const runLengths = listOpenRepeatRunLengths(counts);
  const runSlots = slots.filter(({ role, isWritten }) => role === 'run' && isWritten);
  return slots.flatMap((slot) => {
    const { start, end, role, value, format } = slot;
    const newValues =
      role === 'total' ? [counts.producedCount ?? value] : [...offsets.map((offset) => value + offset), ...runLengths];
    return [...new Set(newValues)]
      .filter((newValue) => newValue >= 1 && newValue !== value)
      .map((newValue) => ({
        start,
        end,
        replacement: format(newValue),
        kind: role === 'total' ? 'total' : 'instruction',
        cost:
          getCost(slot, newValue, counts, getUsualIncrease(slot, slots)) + getRegularityCost(slot, newValue, runSlots),
      }));
  });
}
