import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import type { Span } from '../tokenizer/token';
import { isUnfamiliarWord } from './familiarWords';
import { createPlacement, createRemarkNode, createStitchNode } from './nodes';
import { parseColorName } from './parseColor';
import { parsePlacements } from './parsePlacements';
import type { ColorNode, InstructionNode, JoinNode, Placement } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const JOIN_VERBS = createWordSet('join joining close');
const JOIN_FILLERS = createWordSet('with a an yarn new your color rnd row it by invisible end tog strand strands of');
const JOIN_END_WORDS = createWordSet('and then turn');
const OBJECT_END_WORDS = new Set([...JOIN_END_WORDS, 'with']);
const PURPOSE_VERBS = createWordSet('join close make complete finish end');
const STRAND_NOUNS = createWordSet('strand strands');
const RING_NOUNS = createWordSet('ring lp');

interface JoinParts {
  stitch: StitchDefinition;
  stitchSpan: Span | null;
  color: ColorNode | null;
  placement: Placement | null;
}

/** Parses "to join", "to close the round" or "to form a ring" after a stitch. */
export function parseJoinPurpose(stream: TokenStream): JoinNode['purpose'] | null {
  const startIndex = stream.index;
  const hasPreposition = stream.accept('to');
  if (!stream.isAtAny(PURPOSE_VERBS) || !(hasPreposition || stream.isAt('make'))) {
    return stream.backtrack(startIndex);
  }
  const texts = stream.skipClause(JOIN_END_WORDS).map(({ text }) => text);
  if (texts.some((text) => RING_NOUNS.has(text)) && !texts.includes('last')) {
    return 'formRing';
  }
  return texts[0] !== 'make' || texts.includes('last') ? 'closeRound' : stream.backtrack(startIndex);
}

/** Parses the color, the stitch and the placement after "join", which come in any order. */
function parseJoinParts(stream: TokenStream): JoinParts {
  const parts: JoinParts = { stitch: STITCHES.slst, stitchSpan: null, color: null, placement: null };
  while (!stream.isAtClauseEnd()) {
    const { start, stitch } = stream.peek();
    const colorKey = parseColorName(stream);
    const isMeans = stream.isAt('with', -1) || stream.isAt('a', -1) || stream.isAt('1', -1) || stitch?.id === 'slst';
    if (colorKey !== null) {
      parts.color = { kind: 'color', colorKey, start, end: stream.getEnd() };
    } else if (stitch && stitch.id !== 'ch' && !parts.stitchSpan && isMeans) {
      parts.stitch = stitch;
      parts.stitchSpan = { start, end: stream.next().end };
    } else if (
      !stream.acceptAny(JOIN_FILLERS) &&
      !((stream.isAt('with', -1) || stream.isAtAny(STRAND_NOUNS, 1)) && stream.acceptNumber())
    ) {
      const [placement] = parts.placement ? [] : parsePlacements(stream, STITCHES.slst).placements;
      if (!placement) {
        break;
      }
      parts.placement = placement;
    }
  }
  return parts;
}

/**
 * Parses "Join", "join with sl st to first sc" or "Join B with sc in any st". A join closes the round when the row
 * already `hasStitches`. Otherwise it attaches yarn, and a stitch other than a slip stitch is the row's first stitch.
 */
export function parseJoin(stream: TokenStream, hasStitches: boolean): InstructionNode[] | null {
  const { start } = stream.peek();
  if (!stream.acceptAny(JOIN_VERBS)) {
    return null;
  }
  const isWithColor = stream.isAt('with');
  const { stitch, stitchSpan, color, placement } = parseJoinParts(stream);
  // "Join B" after the stitches changes the color, and "attach the eyes" is a remark.
  if (!stitchSpan && color && hasStitches && !isWithColor && (placement?.position ?? 'last') === 'last') {
    stream.skipClause(JOIN_END_WORDS);
    return [{ ...color, start, end: stream.getEnd() }];
  }
  if (!stitchSpan && (!placement || placement.position === 'nth') && !color && isUnfamiliarWord(stream.peek())) {
    stream.skipClause(OBJECT_END_WORDS);
    // The stitches of "join the arm with 4 sc" belong to the row.
    if (stream.peek(1).kind !== 'number') {
      stream.skipClause(JOIN_END_WORDS);
    }
    return [createRemarkNode(start, stream.getEnd(), true)];
  }
  const statedPurpose = parseJoinPurpose(stream);
  const description = stream.peek().kind === 'word' && !stream.isAt('fo') ? stream.skipClause(JOIN_END_WORDS) : [];
  const span = { start, end: stream.getEnd() };
  const isRing = statedPurpose === 'formRing' || placement?.target.kind === 'ring';
  const openingPurpose = isRing ? 'formRing' : 'attachYarn';
  const join: JoinNode = {
    kind: 'join',
    purpose: hasStitches ? 'closeRound' : openingPurpose,
    stitch,
    placement: placement ?? (description.length > 0 ? createPlacement('next', 'elsewhere', span) : null),
    ...span,
  };
  const colors = color ? [color] : [];
  if (hasStitches || stitch.id === 'slst' || !stitchSpan) {
    // The slip stitch that closes a round is in the old color, and one that attaches yarn is in the new.
    return hasStitches ? [join, ...colors] : [...colors, join];
  }
  const firstStitch = createStitchNode(stitch, stitchSpan);
  firstStitch.placements = [createPlacement('same', isRing ? 'ring' : 'stitch', placement ?? stitchSpan)];
  return [...colors, join, firstStitch];
}
