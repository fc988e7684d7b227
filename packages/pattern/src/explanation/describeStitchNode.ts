import type { Placement, StitchNode } from '../parser/syntaxTree';
import type { TermsStyle } from '../schema/pattern';
import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import {
  countPositions,
  describeExtent,
  describePlacement,
  getQuantityValue,
  LOOP_PHRASES,
  type RowContext,
} from './describePlacement';
import { formatCount, formatTimes } from './wording';

/** Returns "2 single crochet" or "2 bobbles": crocheters leave the names of plain stitches singular. */
export function formatStitchCount(count: number, stitch: StitchDefinition, termsStyle: TermsStyle): string {
  const { name } = stitch.terms[termsStyle];
  return /(?:crochet|treble|together)$/.test(name) ? `${count} ${name}` : formatCount(count, name);
}

export function describeNextStitches(count: number, noun = 'stitch'): string {
  return count === 1 ? `in the next ${noun}` : `in each of the next ${formatCount(count, noun)}`;
}

export function describePlacements(placements: Placement[], context: RowContext): string {
  return placements.map((placement) => describePlacement(placement, context)).join(' and ');
}

function describeDefaultPosition(quantity: number, { defaultPosition }: RowContext): string {
  return defaultPosition === 'each' ? 'in each stitch to the end' : describeNextStitches(quantity);
}

function describeIncrease({ stitch, placements }: StitchNode, quantity: number, context: RowContext): string {
  const base = STITCHES[stitch.baseId ?? context.baseId];
  const where =
    placements.length > 0 ? describePlacements(placements, context) : describeDefaultPosition(quantity, context);
  return `work ${formatStitchCount(stitch.producedCount ?? 2, base, context.termsStyle)} ${where}`;
}

function describeDecrease({ stitch, placements }: StitchNode, quantity: number, context: RowContext): string {
  const baseName = STITCHES[stitch.baseId ?? context.baseId].terms[context.termsStyle].name;
  const placement = placements.at(0);
  const result = stitch.id === 'invdec' ? 'an invisible decrease' : `one ${baseName}`;
  const phrase = `work the next ${stitch.consumedCount} stitches together as ${result}`;
  if ((placement?.position ?? context.defaultPosition) === 'each') {
    return `${phrase}, again and again ${describeExtent(placement?.extent ?? { kind: 'end' }, context)}`;
  }
  const positionCount = placement ? countPositions(placement, context) : 0;
  if (positionCount === 1 && stitch.id.endsWith('tog')) {
    return `work ${stitch.consumedCount} ${baseName} closed together ${describePlacements(placements, context)}`;
  }
  const passCount = Math.max(quantity, Math.floor(positionCount / stitch.consumedCount));
  return passCount === 1 ? phrase : `${phrase}, ${formatTimes(passCount)}`;
}

function describeOtherStitch({ stitch, placements }: StitchNode, quantity: number, context: RowContext): string {
  const { termsStyle } = context;
  const [firstPlacement] = placements;
  if (!firstPlacement && context.defaultPosition === 'ring') {
    return `work ${formatStitchCount(quantity, stitch, termsStyle)} in the ring`;
  }
  if (!firstPlacement && context.defaultPosition === 'group') {
    return `work ${formatStitchCount(quantity, stitch, termsStyle)} in the same place as everything else in these brackets`;
  }
  if (!firstPlacement) {
    return stitch.consumedCount === 0
      ? `make ${formatStitchCount(quantity, stitch, termsStyle)}`
      : `work ${formatStitchCount(1, stitch, termsStyle)} ${describeDefaultPosition(quantity, context)}`;
  }
  return `work ${formatStitchCount(quantity, stitch, termsStyle)} ${describePlacements(placements, context)}`;
}

function describeWithoutLoop(node: StitchNode, context: RowContext): string {
  const quantity = node.quantity ? getQuantityValue(node.quantity, context) : 1;
  switch (node.stitch.group) {
    case 'increase':
      return describeIncrease(node, quantity, context);
    case 'decrease':
      return describeDecrease(node, quantity, context);
    default:
      return describeOtherStitch(node, quantity, context);
  }
}

export function describeStitchNode(node: StitchNode, context: RowContext): string {
  const plainPhrase = describeWithoutLoop(node, context);
  const phrase = node.stitch.post ? plainPhrase.replaceAll(' in ', ' around ') : plainPhrase;
  return node.loop ? `${phrase} (${LOOP_PHRASES[node.loop]})` : phrase;
}
