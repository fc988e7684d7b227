import {
  type ExpandedRow,
  flattenNodes,
  type InstructionNode,
  parseRow,
  type PatternContent,
  type Span,
} from '@crochet/pattern';

import type { StitchFocus } from './position/focus';
import { selectSize } from './selectSize';

/** Something that a row tells the user to do and that makes no stitch, such as "place marker" or "fasten off". */
interface Direction extends Span {
  text: string;
  /** True when it says where the following stitches are worked. */
  isIntroduction: boolean;
  cutsYarn: boolean;
}

interface FocusDirections {
  before: Direction[];
  after: Direction[];
}

/** A remark without one of these, such as "for the corner", only describes the work. */
const ACTION_VERB =
  /\b(?:add|attach|close|cut|do not|fill|fold|insert|leave|leaving|mark|move|place|pm|pull|put|sew|stuff|stuffing|tighten|weave)\b/i;

const directionsByRow = new WeakMap<ExpandedRow, Direction[]>();

function isDirection(node: InstructionNode, { sourceText, stitches }: ExpandedRow): boolean {
  if (node.kind !== 'directive') {
    return node.kind === 'remark' && ACTION_VERB.test(sourceText.slice(node.start, node.end));
  }
  // A turn at either end of a row is announced at the start of the turned row.
  const starts = stitches.flatMap(({ role, run }) => (role === 'fabric' && run.span ? run.span.start : []));
  const isBetweenStitches = starts.some((start) => start < node.start) && starts.some((start) => start > node.start);
  return node.directive === 'turn' ? isBetweenStitches : node.directive !== 'workEven';
}

function listDirections(row: ExpandedRow, { termsStyle, colors, sizes }: PatternContent): Direction[] {
  const overlapsRun = ({ start, end }: Span): boolean =>
    row.runs.some(({ span }) => span && span.start < end && start < span.end);
  return flattenNodes(parseRow(row.sourceText, { termsStyle, colors }).nodes)
    .filter((node) => isDirection(node, row) && !overlapsRun(node))
    .map((node) => {
      const { start, end } = node;
      const directive = node.kind === 'directive' ? node.directive : null;
      return {
        start,
        end,
        text: selectSize(row.sourceText.slice(start, end), sizes),
        isIntroduction: directive === 'oppositeSide' || directive === 'workElsewhere',
        cutsYarn: directive === 'fastenOff',
      };
    });
}

/** Returns the text that lies, in working order, between the stitch `stitchIndex` and the one before it. */
function getSpanBefore({ stitches }: ExpandedRow, stitchIndex: number): Span {
  const previous = stitches[stitchIndex - 1];
  const next = stitches[stitchIndex];
  const start = previous?.run.span?.end ?? 0;
  if (!next) {
    return { start, end: Infinity };
  }
  const nextStart = next.run.span?.start ?? 0;
  const startsNextPass = next.run !== previous?.run && nextStart < start;
  const repeat = startsNextPass ? previous?.repeats.findLast(({ span }) => span.start <= nextStart) : undefined;
  return { start, end: repeat?.span.end ?? nextStart };
}

/** Returns the directions that have no tap of their own, and that are due before and after the current stitches. */
export function getDirections({ sequence, row, startIndex, endIndex }: StitchFocus): FocusDirections {
  const directions = directionsByRow.get(row) ?? listDirections(row, sequence.pattern);
  directionsByRow.set(row, directions);
  const listWithin = ({ start, end }: Span): Direction[] =>
    directions.filter((direction) => direction.start >= start && direction.start < end);
  const precedingSpan = getSpanBefore(row, startIndex);
  const followingSpan = getSpanBefore(row, endIndex);
  return {
    before: listWithin(precedingSpan).filter(({ isIntroduction }) => isIntroduction || precedingSpan.start === 0),
    after: listWithin(followingSpan).filter(({ isIntroduction }) => !isIntroduction && followingSpan.start > 0),
  };
}
