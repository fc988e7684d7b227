import { getItem, getSum, roundToHalf } from '@crochet/geometry/math';
import type { RowRepeat, Step } from '@crochet/pattern';

import { parseNumber } from '../../numbers/parseNumber';
import type { Piece, PieceDraft, SourceRow } from '../piece';
import { getLeastCommonMultiple } from './quantities';
import { listRowRuns, resizeRowRuns } from './rowRuns';

/** How a piece gets longer or shorter. */
export interface LengthPlan {
  /** The rows that are worked, with counted repeats. */
  rowCount: number;
  /** `open` leaves the length to the user, as in "until it is long enough". */
  kind: 'scalable' | 'fixed' | 'open';
  /** Changes the length by about `addedCount` rows, or a stated length by `lengthScale`. */
  resize: (draft: PieceDraft, addedCount: number, lengthScale: number) => { draft: PieceDraft; addedCount: number };
}

interface RepeatStep {
  repeat: RowRepeat;
  step: Step;
}

const MEASURED_NUMBER =
  /\d+(?:[.,]\d+| \d\/\d| ?[¼½¾])?(?=(?: ?(?:-|–|to) ?[\d.]+)? ?(?:cm\b|in(?:s|ch|ches)?\b|["”″]))/gi;
const RELATIVE_LENGTH = /\b(?:less|shorter)\b/i;
const REPEAT_COUNT = /(?<![\d–-])\d+(?= (?:more )?(times|rows|rnds|rounds)\b)/i;
const MIN_REPEAT_COUNT = 2;

function replaceRepeatStep(draft: PieceDraft, step: Step, text: string, rowRepeat: RowRepeat): PieceDraft {
  return { ...draft, stepTexts: new Map([...draft.stepTexts, [step, text]]), rowRepeat };
}

/** "Repeat Row 2 until it measures 150 cm (60 in)" */
function planMeasuredRepeat({ repeat, step }: RepeatStep): LengthPlan['resize'] | null {
  const { untilLengthCm } = repeat;
  if (untilLengthCm === undefined || RELATIVE_LENGTH.test(step.text) || !step.text.match(MEASURED_NUMBER)) {
    return null;
  }
  return (draft, addedCount, lengthScale) => {
    const text = step.text.replace(MEASURED_NUMBER, (digits) =>
      lengthScale === 1 ? digits : String(roundToHalf((parseNumber(digits, 'in') ?? 0) * lengthScale)),
    );
    return {
      draft: replaceRepeatStep(draft, step, text, { ...repeat, untilLengthCm: untilLengthCm * lengthScale }),
      addedCount,
    };
  };
}

/** "Repeat Rows 2-3 20 more times", unless the number of a later row depends on it. */
function planCountedRepeat({ repeat, step }: RepeatStep, { rows, isInRounds }: Piece): LengthPlan['resize'] | null {
  const { rowCount } = repeat;
  const findIndex = (id: string | null): number => rows.findIndex(({ stored }) => stored.id === id);
  const [lastRow, nextRow] = rows.slice(findIndex(step.afterRowId));
  const match = REPEAT_COUNT.exec(step.text);
  if (rowCount === null || !match || (lastRow && nextRow && nextRow.stored.index > lastRow.stored.index + 1)) {
    return null;
  }
  const passLength = findIndex(repeat.lastRowId) - findIndex(repeat.firstRowId) + 1;
  const period = getLeastCommonMultiple([passLength, isInRounds ? 1 : 2]);
  const rowsPerUnit = match[1]?.toLowerCase() === 'times' ? passLength : 1;
  const minPeriodCount = Math.min(0, Math.ceil(((MIN_REPEAT_COUNT - Number(match[0])) * rowsPerUnit) / period));
  return (draft, addedCount) => {
    const addedRowCount = period * Math.max(minPeriodCount, Math.round(addedCount / period));
    const text = step.text.replace(REPEAT_COUNT, String(Number(match[0]) + addedRowCount / rowsPerUnit));
    return {
      draft: replaceRepeatStep(draft, step, text, { ...repeat, rowCount: rowCount + addedRowCount }),
      addedCount: addedRowCount,
    };
  };
}

export function listRepeatSteps({ sections }: Piece): RepeatStep[] {
  return sections.flatMap(({ steps, rowRepeats }) =>
    rowRepeats.flatMap((repeat) => steps.filter(({ id }) => id === repeat.stepId).map((step) => ({ repeat, step }))),
  );
}

/** Plans the length of `rows`, which are the straight part of `piece`. */
export function planLength(piece: Piece, rows: readonly SourceRow[]): LengthPlan {
  const repeatSteps = listRepeatSteps(piece);
  const rowCount = rows.length + getSum(repeatSteps.map(({ repeat }) => repeat.rowCount ?? 0));
  if (repeatSteps.length === 0) {
    const runs = listRowRuns(piece, rows);
    return {
      rowCount,
      kind: runs.length > 0 ? 'scalable' : 'fixed',
      resize: (draft, addedCount) => {
        const resizedRows = resizeRowRuns(draft.rows, runs, addedCount);
        return { draft: { ...draft, rows: resizedRows }, addedCount: resizedRows.length - draft.rows.length };
      },
    };
  }
  const firstRepeat = getItem(repeatSteps, 0);
  const resize = repeatSteps.length === 1 && (planMeasuredRepeat(firstRepeat) ?? planCountedRepeat(firstRepeat, piece));
  if (resize) {
    return { rowCount, kind: 'scalable', resize };
  }
  const isOpen = repeatSteps.some(({ repeat }) => repeat.rowCount === null && repeat.untilLengthCm === undefined);
  return { rowCount, kind: isOpen ? 'open' : 'fixed', resize: (draft) => ({ draft, addedCount: 0 }) };
}
