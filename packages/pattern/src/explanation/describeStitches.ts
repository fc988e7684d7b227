import type { ExpandedRow, ExpandedStitch, StitchRun, StitchTarget } from '../expansion/expandedRow';
import { parseRow } from '../parser/parseRow';
import type { JoinNode, Placement, StitchNode } from '../parser/syntaxTree';
import type { TermsStyle } from '../schema/pattern';
import { STITCHES } from '../stitches/stitchTable';
import { describePlacement, LOOP_PHRASES } from './describePlacement';
import { describeNextStitches, formatStitchCount } from './describeStitchNode';
import { capitalize, formatCount, formatOrdinal, formatTimes } from './wording';

/** What to work next, short enough to read at a glance or to say aloud. */
export interface StitchDescription {
  /** "Increase" */
  title: string;
  /** "2 single crochet in the next stitch" */
  instruction: string;
}

interface StitchRange {
  row: ExpandedRow;
  startIndex: number;
  endIndex: number;
  termsStyle: TermsStyle;
  first: ExpandedStitch;
  /** The last target that the row worked into before `first`. */
  previousTarget: StitchTarget | undefined;
}

const CHAIN_PURPOSES: Partial<Record<ExpandedStitch['role'], string>> = {
  foundation: ' to start',
  turningChain: ' to gain height',
  spaceChain: ' to make a space',
};

/** The "to" of "sl st to next ch-2 sp". */
const TRAVEL_PREPOSITION = /^(?:across |along )?to /i;

function isSameTarget(first: StitchTarget, second: StitchTarget): boolean {
  const hasPosition = first.kind === 'ring' || first.indexes.length > 0;
  return (
    hasPosition &&
    first.kind === second.kind &&
    first.rowOffset === second.rowOffset &&
    first.indexes[0] === second.indexes[0]
  );
}

/** Splits `stitches` wherever the hook moves to another known target. A chain stays with the stitch before it. */
function groupByTarget(stitches: ExpandedStitch[]): ExpandedStitch[][] {
  const groups: [ExpandedStitch, ...ExpandedStitch[]][] = [];
  for (const stitch of stitches) {
    const group = groups.at(-1);
    const areTargetsUnknown = group?.[0].target.kind === 'unknown' && stitch.target.kind === 'unknown';
    if (group && (stitch.target.kind === 'none' || areTargetsUnknown || isSameTarget(group[0].target, stitch.target))) {
      group.push(stitch);
    } else {
      groups.push([stitch]);
    }
  }
  return groups;
}

/** Returns "2 single crochet" or "1 double crochet, 1 chain, 1 double crochet". */
function listStitches(stitches: ExpandedStitch[], termsStyle: TermsStyle): string {
  const phrases: string[] = [];
  let count = 0;
  stitches.forEach(({ stitch }, index) => {
    count += 1;
    if (stitches.at(index + 1)?.stitch.id !== stitch.id) {
      phrases.push(formatStitchCount(count, stitch, termsStyle));
      count = 0;
    }
  });
  return phrases.join(', ');
}

function findPreviousTarget({ stitches }: ExpandedRow, stitchIndex: number): StitchTarget | undefined {
  let index = stitchIndex - 1;
  while (stitches[index]?.target.kind === 'none') {
    index -= 1;
  }
  return stitches[index]?.target;
}

/** Counts the stitches that the row's text skips before its first target, which the targets alone do not show. */
function countLeadingSkips({ sourceText }: ExpandedRow, { span }: StitchRun): number {
  const skips = parseRow(sourceText.slice(0, span?.start ?? 0)).nodes.filter((node) => node.kind === 'skip');
  return skips.reduce((sum, { placements }) => sum + (placements[0]?.count?.values[0] ?? 1), 0);
}

function countSkippedStitches({ row, first: { target, run }, previousTarget }: StitchRange): number {
  if (target.kind !== 'stitch') {
    return 0;
  }
  if (!previousTarget) {
    return target.rowOffset === 1 ? countLeadingSkips(row, run) : 0;
  }
  if (previousTarget.indexes.length === 0 || previousTarget.rowOffset !== target.rowOffset) {
    return 0;
  }
  const distances = target.indexes.flatMap((index) => previousTarget.indexes.map((other) => Math.abs(index - other)));
  return Math.max(0, Math.min(...distances) - 1);
}

/** Parses the instruction that the stitches come from, which says more about some positions than their targets do. */
function parseRun({ row, first, termsStyle }: StitchRange): {
  text: string;
  node?: JoinNode | StitchNode;
  placement?: Placement;
} {
  const text = row.sourceText.slice(first.run.span?.start ?? 0, first.run.span?.end ?? 0);
  const node = parseRow(text, { termsStyle }).nodes.find((other) => other.kind === 'join' || other.kind === 'stitch');
  return { text, node, placement: node?.kind === 'join' ? (node.placement ?? undefined) : node?.placements[0] };
}

/** Describes a slip stitch that attaches yarn or moves to the start of the row, whose target is not always the next one. */
function describeOpeningJoin(range: StitchRange): StitchDescription | null {
  const { text, node, placement } = parseRun(range);
  if (!placement) {
    return null;
  }
  const { termsStyle } = range;
  const { name } = STITCHES.slst.terms[termsStyle];
  const position = describePlacement(placement, { text, termsStyle, sizeIndex: 0 });
  const isTravel = node?.kind === 'stitch' && TRAVEL_PREPOSITION.test(text.slice(placement.start));
  return {
    title: node?.kind === 'join' ? 'Join the yarn' : capitalize(name),
    instruction: isTravel ? `${capitalize(name)} along ${position.replace('in', 'to')}` : `1 ${name} ${position}`,
  };
}

/** Returns "evenly along the edge" for stitches that are worked outside the previous row, or else `null`. */
function describeOutsidePosition(range: StitchRange): string | null {
  const { text, placement } = parseRun(range);
  if (!placement || placement.position === 'each') {
    return null;
  }
  const { position, target, hasEach, start, end } = placement;
  if (hasEach) {
    return target.kind === 'skipped' ? 'in the skipped stitches' : null;
  }
  const isOutside = position === 'evenly' || target.kind === 'elsewhere' || target.kind === 'corner';
  return isOutside ? text.slice(start, end) : null;
}

function describeTargets(
  { row, startIndex, endIndex, first, previousTarget }: StitchRange,
  targetCount: number,
): string {
  const { target, stitch } = first;
  const targetKinds = new Set(row.stitches.slice(startIndex, endIndex).map((entry) => entry.target.kind));
  if (targetKinds.has('stitch') && targetKinds.has('space')) {
    return `in each of the next ${targetCount} stitches and chain spaces`;
  }
  switch (target.kind) {
    case 'none':
      return '';
    case 'ring':
      return 'in the ring';
    case 'unknown':
      return 'where the row says';
    default: {
      const [targetIndex = 0] = target.indexes;
      const isInChain = target.rowOffset === 0 && row.stitches[targetIndex]?.stitch.id === 'ch';
      const noun = { stitch: isInChain ? 'chain' : 'stitch', space: 'chain space', between: 'gap' }[target.kind];
      const others = targetCount > 1 ? ` and ${describeNextStitches(targetCount - 1, noun)}` : '';
      if (noun === 'chain' && !previousTarget) {
        return `in the ${formatOrdinal(startIndex - targetIndex)} chain from the hook${others}`;
      }
      const isSame = previousTarget !== undefined && isSameTarget(previousTarget, target);
      const phrase = isSame ? `in the same ${noun}${others}` : describeNextStitches(targetCount, noun);
      return stitch.post ? phrase.replace('in', 'around') : phrase;
    }
  }
}

function describeFabricStitches(range: StitchRange): string {
  const { startIndex, endIndex, termsStyle } = range;
  const { stitch, target, run } = range.first;
  const outsidePosition = target.kind === 'unknown' ? describeOutsidePosition(range) : null;
  const loop = run.stitch.id === 'invdec' ? 'front' : range.first.loop;
  const groups = groupByTarget(range.row.stitches.slice(range.startIndex, range.endIndex));
  const skippedCount = countSkippedStitches(range);
  const isDecrease = target.kind === 'stitch' && target.indexes.length > 1;
  const baseName = STITCHES[stitch.baseId ?? 'sc'].terms[termsStyle].name;
  const stitches =
    outsidePosition !== null && endIndex - startIndex === 1 && run.stitchCount > 1
      ? `${formatOrdinal(startIndex - run.firstStitchIndex + 1)} of ${formatStitchCount(run.stitchCount, stitch, termsStyle)}`
      : listStitches(groups[0] ?? [], termsStyle);
  const phrases = [
    skippedCount > 0 && `skip ${skippedCount}, then `,
    isDecrease
      ? `${baseName} the next ${target.indexes.length} stitches together`
      : `${stitches} ${outsidePosition ?? describeTargets(range, groups.length)}`.trimEnd(),
    isDecrease && groups.length > 1 && `, ${formatTimes(groups.length)}`,
    loop !== 'both' && `, ${LOOP_PHRASES[loop]}`,
  ];
  return capitalize(phrases.filter(Boolean).join(''));
}

/** Describes `row.stitches.slice(startIndex, endIndex)`, which must lie within one run. */
export function describeStitches(
  row: ExpandedRow,
  startIndex: number,
  endIndex: number,
  termsStyle: TermsStyle,
): StitchDescription {
  const first = row.stitches[startIndex];
  if (!first) {
    throw new RangeError(`startIndex must be < ${row.stitches.length}, received ${startIndex}`);
  }
  const { run, role, stitch, target } = first;
  const title = capitalize(run.stitch.terms[termsStyle].name);
  if (run.stitch.id === 'ch') {
    const chainCount = endIndex - startIndex;
    const isOneOfSeveral = chainCount === 1 && run.stitchCount > 1;
    const chains = isOneOfSeveral
      ? `${formatOrdinal(startIndex - run.firstStitchIndex + 1)} of ${run.stitchCount} chains`
      : formatCount(chainCount, 'chain');
    return { title, instruction: chains + (CHAIN_PURPOSES[role] ?? '') };
  }
  if (role === 'join' && target.rowOffset === 0) {
    return { title: 'Join', instruction: `1 ${stitch.terms[termsStyle].name} in the start of the round` };
  }
  const range = { row, startIndex, endIndex, termsStyle, first, previousTarget: findPreviousTarget(row, startIndex) };
  const openingJoin =
    role === 'join' && stitch.id === 'slst' && run.stitchCount === 1 ? describeOpeningJoin(range) : null;
  return openingJoin ?? { title, instruction: describeFabricStitches(range) };
}
