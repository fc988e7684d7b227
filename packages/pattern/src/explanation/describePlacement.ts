import type { Extent, InstructionNode, Loop, Placement, Quantity, TargetNoun } from '../parser/syntaxTree';
import type { TermsStyle } from '../schema/pattern';
import type { BaseStitchId } from '../stitches/stitchTable';
import { formatCount, formatOrdinal } from './wording';

/** What the description of any part of one row depends on. */
export interface RowContext {
  text: string;
  termsStyle: TermsStyle;
  sizeIndex: number;
  /** The plain stitch that inc and dec are made of in this row. */
  baseId: BaseStitchId;
  /** Where a stitch goes when the text does not say: "mr, 6 sc" is in the ring, and "inc (12)" in each stitch. */
  defaultPosition: 'next' | 'ring' | 'each';
  /** The number of passes of each repeat that could be counted. */
  passCounts: ReadonlyMap<InstructionNode, number>;
}

export const LOOP_PHRASES: Record<Loop, string> = {
  back: 'in the back loop only',
  front: 'in the front loop only',
  third: 'in the third loop',
  both: 'under both loops',
};

const TARGET_NOUNS: Record<TargetNoun['kind'], string> = {
  stitch: 'stitch',
  chain: 'chain',
  space: 'space',
  stitchOrSpace: 'stitch or space',
  stitchOrChain: 'stitch or chain',
  ring: 'ring',
  turningChain: 'top of the turning chain',
  group: 'group',
  between: 'gap between stitches',
  corner: 'corner',
  marker: 'marked stitch',
  skipped: 'skipped stitch',
  below: 'stitch of an earlier row',
  elsewhere: 'place',
};

export function getQuantityValue({ values }: Quantity, { sizeIndex }: RowContext): number {
  return values[sizeIndex] ?? values.at(-1) ?? 0;
}

function describeTarget({ kind, stitch, chainLength, isCorner }: TargetNoun, context: RowContext): string {
  const stitchName = stitch?.terms[context.termsStyle].name;
  const isNamedGroup = stitch?.group === 'special';
  const words = [
    isCorner && kind !== 'corner' && 'corner',
    kind === 'space' && chainLength !== null && `${chainLength}-chain`,
    (kind === 'stitch' || kind === 'group') && stitchName,
    (!isNamedGroup || (kind !== 'stitch' && kind !== 'group')) && TARGET_NOUNS[kind],
  ];
  return words.filter(Boolean).join(' ');
}

export function describeExtent(extent: Extent, context: RowContext): string {
  switch (extent.kind) {
    case 'end':
      return 'to the end';
    case 'toNext':
      return `up to the next ${describeTarget(extent.target, context)}`;
    case 'toLast': {
      const count = extent.count ? getQuantityValue(extent.count, context) : 1;
      return `until ${formatCount(count, describeTarget(extent.target, context))} ${count === 1 ? 'is' : 'are'} left`;
    }
  }
}

/** Returns the number of positions that a placement names; 1 for an open-ended one. */
export function countPositions({ position, count }: Placement, context: RowContext): number {
  const isOrdinal = position === 'nth' || position === 'fromHook';
  return count && !isOrdinal ? getQuantityValue(count, context) : 1;
}

/** Returns a noun phrase, such as "the next 6 stitches". */
export function describePositions(placement: Placement, context: RowContext): string {
  const { position, count, target, extent } = placement;
  const noun = describeTarget(target, context);
  const value = count ? getQuantityValue(count, context) : 1;
  const nouns = value === 1 || target.kind === 'between' ? noun : formatCount(value, noun);
  if (target.kind === 'ring' || target.kind === 'turningChain') {
    return position === 'nth' ? `the ${formatOrdinal(value)} chain of the turning chain` : `the ${noun}`;
  }
  switch (position) {
    case 'each':
      return `each ${noun} ${describeExtent(extent ?? { kind: 'end' }, context)}`;
    case 'nth':
      return `the ${formatOrdinal(value)} ${noun}`;
    case 'fromHook':
      return `the ${formatOrdinal(value)} ${noun} from the hook`;
    case 'start':
      return `the ${noun} where this row began`;
    case 'any':
      return `any ${nouns}`;
    case 'evenly':
      return 'evenly spaced places';
    default:
      return `the ${position} ${nouns}`;
  }
}

/** Returns a prepositional phrase, such as "in each of the next 6 stitches". */
export function describePlacement(placement: Placement, context: RowContext): string {
  const { target, start, end } = placement;
  if (target.kind === 'elsewhere') {
    return context.text.slice(start, end);
  }
  const hasSeveralPositions = countPositions(placement, context) > 1 && target.kind !== 'between';
  const words = [
    'in',
    target.isCenter && 'the centre of',
    hasSeveralPositions && 'each of',
    describePositions(placement, context),
  ];
  return words.filter(Boolean).join(' ');
}
