import type { RowUnit } from '../document/patternDocument';
import { getSizeValue } from '../parser/nodes';
import type { Extent, Loop, Placement, Quantity, TargetNoun } from '../parser/syntaxTree';
import type { TermsStyle } from '../schema/pattern';
import type { BaseStitchId } from '../stitches/stitchTable';
import type { Span } from '../tokenizer/token';
import { formatCount, formatOrdinal } from './wording';

interface TextContext {
  text: string;
  /** The terms of the description, which can differ from those of `text`. */
  termsStyle: TermsStyle;
  sizeIndex: number;
}

/** What the description of any part of one row depends on. */
export interface RowContext extends TextContext {
  unit: RowUnit;
  /** The plain stitch that inc and dec are made of in this row. */
  baseId: BaseStitchId;
  /** Where a stitch goes when the text does not say: "mr, 6 sc" is in the ring, and "inc (12)" in each stitch. */
  defaultPosition: 'next' | 'ring' | 'each' | 'group';
  /** The number of passes of each repeat that could be counted, by its `countSpan`. */
  passCounts: ReadonlyMap<Span, number>;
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

export function getQuantityValue(quantity: Quantity, { sizeIndex }: TextContext): number {
  return getSizeValue(quantity, sizeIndex);
}

function describeTarget({ kind, stitch, chainLength, isCorner }: TargetNoun, context: TextContext): string {
  const stitchName = kind === 'stitch' || kind === 'group' ? stitch?.terms[context.termsStyle].name : undefined;
  const needsNoun = stitchName === undefined || (kind === 'group' && stitch?.group !== 'special');
  const words = [
    isCorner && kind !== 'corner' && 'corner',
    kind === 'space' && chainLength !== null && `${chainLength}-chain`,
    stitchName,
    needsNoun && TARGET_NOUNS[kind],
  ];
  return words.filter(Boolean).join(' ');
}

export function describeExtent(extent: Extent, context: TextContext): string {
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
export function countPositions({ position, count }: Placement, context: TextContext): number {
  const isOrdinal = position === 'nth' || position === 'fromHook';
  return count && !isOrdinal ? getQuantityValue(count, context) : 1;
}

/** Returns a noun phrase, such as "the next 6 stitches". */
export function describePositions(placement: Placement, context: TextContext): string {
  const { position, count, target, extent, isAlternate } = placement;
  const noun = describeTarget(target, context);
  const value = count ? getQuantityValue(count, context) : 1;
  const nouns = value === 1 || target.kind === 'between' ? noun : formatCount(value, noun);
  if (target.kind === 'ring' || target.kind === 'turningChain') {
    return position === 'nth' ? `the ${formatOrdinal(value)} chain of the turning chain` : `the ${noun}`;
  }
  switch (position) {
    case 'each':
      return `${isAlternate ? 'every other' : 'each'} ${noun} ${describeExtent(extent ?? { kind: 'end' }, context)}`;
    case 'nth':
      return `the ${formatOrdinal(value)} ${noun}`;
    case 'fromHook':
      return `the ${formatOrdinal(value)} ${noun} from the hook`;
    case 'start':
      return 'the place that the starting chain comes out of';
    case 'same':
      return 'the same place';
    case 'any':
      return `any ${nouns}`;
    case 'next':
      return target.kind === 'skipped' ? `the ${nouns}` : `the next ${nouns}`;
    default:
      return `the ${position} ${nouns}`;
  }
}

/** Returns a prepositional phrase, such as "in each of the next 6 stitches". */
export function describePlacement(placement: Placement, context: TextContext): string {
  const { position, target, start, end } = placement;
  if (position === 'evenly') {
    return 'evenly spaced along the edge';
  }
  if (target.kind === 'elsewhere' || target.kind === 'below') {
    return context.text.slice(start, end);
  }
  const hasSeveralPositions = countPositions(placement, context) > 1 && target.kind !== 'between';
  const words = [
    'in',
    target.isCenter && target.kind !== 'ring' && 'the centre of',
    hasSeveralPositions && 'each of',
    describePositions(placement, context),
  ];
  return words.filter(Boolean).join(' ');
}
