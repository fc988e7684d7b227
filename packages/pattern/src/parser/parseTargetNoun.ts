import type { StitchDefinition } from '../stitches/stitchTable';
import { createTarget } from './nodes';
import type { TargetNoun } from './syntaxTree';
import { createWordSet, type TokenStream } from './TokenStream';

const SPACE_NOUNS = createWordSet('sp lp chsp');
const OUTSIDE_NOUNS = createWordSet('row rnd side edge');

const SIMPLE_NOUNS = new Map<string, TargetNoun['kind']>([
  ['st', 'stitch'],
  ['lp', 'stitch'],
  ['place', 'stitch'],
  ['point', 'stitch'],
  ['spot', 'stitch'],
  ['post', 'stitch'],
  ['sp', 'space'],
  ['chsp', 'space'],
  ['ring', 'ring'],
  ['mr', 'ring'],
  ['it', 'ring'],
  ['tch', 'turningChain'],
  ['group', 'group'],
  ['marker', 'marker'],
]);

export function isPlural(stream: TokenStream, offset: number): boolean {
  return stream.source.charAt(stream.peek(offset).end - 1).toLowerCase() === 's';
}

/** True for a stitch that consists of several stitches side by side, such as a shell. */
export function isStitchGroup({ group, producedCount }: StitchDefinition): boolean {
  return group === 'special' && (producedCount === null || producedCount > 1);
}

/** True at the number of "2-ch sp" or "3-dc group", which describes the noun and does not count it. */
export function isAtDescriptor(stream: TokenStream): boolean {
  if (stream.peek().kind !== 'number') {
    return false;
  }
  const isJoined = stream.source.charAt(stream.peek().end) !== ' ';
  if (stream.isAt('ch', 1)) {
    const nounOffset = stream.isAt('corner', 2) ? 3 : 2;
    return stream.isAtAny(SPACE_NOUNS, nounOffset) && (isJoined || !isPlural(stream, nounOffset));
  }
  const isGroupNoun = stream.isAt('group', 2) || stream.isAt('corner', 2) || stream.peek(2).stitch?.group === 'special';
  return stream.peek(1).stitch?.group === 'basic' && isGroupNoun && (isJoined || !isPlural(stream, 2));
}

/** Parses the rest of "ch", "ch-3", "ch-2 sp" or "ch-2 corner sp" after the "ch". */
function parseChainNoun(stream: TokenStream, descriptor: number | null): TargetNoun {
  const target = createTarget('chain');
  const isQuantityOfNext = stream.peek(1).kind === 'stitch' || stream.isAt('times', 1) || stream.isAt('st', 1);
  target.chainLength = descriptor ?? (isQuantityOfNext ? null : (stream.acceptNumber()?.values[0] ?? null));
  target.isCorner = stream.accept('corner');
  if (stream.acceptAny(SPACE_NOUNS) || target.isCorner) {
    target.kind = 'space';
  } else if (stream.accept('ring')) {
    target.kind = 'ring';
  } else {
    stream.accept('st');
  }
  return target;
}

/** Parses the rest of "dc", "dc sts", "dc group" or "shell" after the stitch. */
function parseStitchNoun(stream: TokenStream, firstStitch: StitchDefinition): TargetNoun {
  const isQualifier = firstStitch.group === 'basic' && stream.peek().stitch?.group === 'special';
  const stitch = (isQualifier ? stream.next().stitch : null) ?? firstStitch;
  if (stream.isAt('group') || stream.isAt('corner')) {
    return createTarget(stream.next().text === 'group' ? 'group' : 'corner');
  }
  stream.accept('st');
  if (isStitchGroup(stitch)) {
    return { ...createTarget('group'), stitch, isCenter: stream.accept('sp') };
  }
  // Some designers call the top of a stitch its space: "in next hdc sp".
  stream.accept('sp');
  return { ...createTarget('stitch'), stitch };
}

/** Parses the noun of a placement: "sts", "dc", "ch-2 sp", "3-dc group", "ring". */
export function parseTargetNoun(stream: TokenStream): TargetNoun | null {
  const startIndex = stream.index;
  const descriptor = isAtDescriptor(stream) ? (stream.next().values[0] ?? null) : null;
  const { text, stitch } = stream.next();
  const kind = SIMPLE_NOUNS.get(text);
  if (kind) {
    return createTarget(kind);
  }
  if (text === 'ch') {
    return parseChainNoun(stream, descriptor);
  }
  if (stitch) {
    return parseStitchNoun(stream, stitch);
  }
  if (text === 'mc' && !stream.colorKeys.has('mc')) {
    return createTarget('ring');
  }
  if (OUTSIDE_NOUNS.has(text) || (text === 'end' && stream.isAt('of'))) {
    stream.accept('end');
    return createTarget('elsewhere');
  }
  return stream.backtrack(startIndex);
}
