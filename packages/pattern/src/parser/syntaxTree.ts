import type { StitchDefinition } from '../stitches/stitchTable';
import type { Span } from '../tokenizer/token';

/** A number as written. "40 (44, 48)" has one value a size. */
export interface Quantity extends Span {
  values: readonly number[];
}

export type Loop = 'back' | 'front' | 'third' | 'both';

/** The part of the fabric that a phrase names: "sts", "dc", "corner ch-2 sp", "ring". */
export interface TargetNoun {
  kind:
    | 'stitch'
    | 'chain'
    | 'space'
    /** "each st and ch-1 sp" */
    | 'stitchOrSpace'
    /** "each st and ch" */
    | 'stitchOrChain'
    | 'ring'
    /** "top of turning ch" */
    | 'turningChain'
    /** Several stitches that share one position: "shell", "V-st", "3-dc group". */
    | 'group'
    /** "sp between next 2 dc" */
    | 'between'
    | 'corner'
    | 'marker'
    /** "skipped st" */
    | 'skipped'
    /** "st 2 rows below", which normally replaces the stitch behind it. */
    | 'below'
    /** A position outside the previous row: a row end, an earlier row or another piece. */
    | 'elsewhere';
  /** The dc of "next dc". */
  stitch: StitchDefinition | null;
  /** The 2 of "ch-2 sp". */
  chainLength: number | null;
  isCorner: boolean;
  /** True for "centre dc of next shell". */
  isCenter: boolean;
  /** True for "between last dc and next dc", the gap that the row has just reached. */
  isAtHook: boolean;
}

/** How far an open-ended instruction goes. */
export type Extent =
  | { kind: 'end' }
  /** "to last 3 sts"; `count` is `null` for "to last st". */
  | { kind: 'toLast'; count: Quantity | null; target: TargetNoun }
  /** "to next corner" */
  | { kind: 'toNext'; target: TargetNoun };

/** Where a stitch is worked: "in each of next 6 sts", "in 2nd ch from hook", "around". */
export interface Placement extends Span {
  /** `start` is the position at which the row began: "same st as join". */
  position: 'next' | 'first' | 'last' | 'same' | 'start' | 'any' | 'each' | 'nth' | 'fromHook' | 'evenly';
  /** The number of positions, or the ordinal for `nth` and `fromHook`. */
  count: Quantity | null;
  /** True for "in each of next 3 sts", which leaves no doubt that the quantity goes into each position. */
  hasEach: boolean;
  /** True for "in every other st". */
  isAlternate: boolean;
  /** True for "in next 2 sts around", whose "around" may also repeat the instructions before it. */
  isNextToEnd: boolean;
  target: TargetNoun;
  /** The 3 of "in each st of Rnd 3". */
  rowNumber: number | null;
  /** Set when `position` is `each`. */
  extent: Extent | null;
}

/** "sc 8", "2 dc in next st", "sc in 2nd ch from hook and in each ch across" (two placements). */
export interface StitchNode extends Span {
  kind: 'stitch';
  stitch: StitchDefinition;
  /** The span of the stitch's code alone. */
  stitchSpan: Span;
  quantity: Quantity | null;
  placements: Placement[];
  loop: Loop | null;
}

/** What the text says about a chain: "(counts as dc and ch 2)", "(does not count as a st throughout)". */
export interface ChainRule {
  isCounted: boolean;
  /** The stitch that the chain replaces. */
  stitch: StitchDefinition | null;
  /** The number of chains that form a space after that stitch. */
  spaceLength: number;
}

export interface ChainNode extends Span {
  kind: 'chain';
  /** `null` for a bare "ch". */
  quantity: Quantity | null;
}

/** Applies to the row's turning chain, or to the chains that it skips at the hook. */
export interface ChainRuleNode extends Span {
  kind: 'chainRule';
  rule: ChainRule;
}

export interface SkipNode extends Span {
  kind: 'skip';
  placements: Placement[];
}

/** Instructions that share one position: "(2 dc, ch 1, 2 dc) in next sp". */
export interface GroupNode extends Span {
  kind: 'group';
  children: InstructionNode[];
  placements: Placement[];
}

export type RepeatCount =
  /** "x 6", "a total of 6 times": 6 passes. */
  | { kind: 'total'; quantity: Quantity }
  /** "5 more times": 6 passes. */
  | { kind: 'more'; quantity: Quantity }
  /** "rep from * 5 times": 5 or 6 passes, whichever fits. `likelyKind` applies when nothing decides. */
  | { kind: 'ambiguous'; quantity: Quantity; likelyKind: 'total' | 'more' }
  | { kind: 'open'; extent: Extent }
  /** Brackets or asterisks without a count: one pass, or as many as fit. */
  | { kind: 'unstated' };

export interface RepeatNode extends Span {
  kind: 'repeat';
  /** `bare` has no delimiters: "4 sc, inc, repeat around", "sc2tog 3 times". */
  notation: 'bracket' | 'asterisk' | 'bare';
  children: InstructionNode[];
  count: RepeatCount;
  /** The span of "x 6" or "rep from * around". */
  countSpan: Span;
  /** For "ending last rep at **", the number of children that the last pass works. */
  lastPassLength: number | null;
  /** True when the next instruction is introduced by "ending with", and so may replace the end of the last pass. */
  hasEnding: boolean;
}

/** Closes a round or a ring of chains, or attaches yarn at `placement`. */
export interface JoinNode extends Span {
  kind: 'join';
  purpose: 'closeRound' | 'formRing' | 'attachYarn';
  /** A slip stitch, or a taller stitch that replaces the round's last chain space. */
  stitch: StitchDefinition;
  placement: Placement | null;
}

/** "Make a magic ring". In "6 sc in magic ring" the ring is the stitch's placement instead. */
export interface RingNode extends Span {
  kind: 'ring';
}

export interface ColorNode extends Span {
  kind: 'color';
  /** As written: "A", "MC", "Color 2", "white". */
  colorKey: string;
}

/** "Working in back loops only": applies to the rest of the row. */
export interface LoopNode extends Span {
  kind: 'loop';
  loop: Loop;
}

export interface DirectiveNode extends Span {
  kind: 'directive';
  directive:
    | 'turn'
    | 'fastenOff'
    | 'leaveUnworked'
    /** "working along the other side of the chain" */
    | 'oppositeSide'
    /** The row continues outside the previous row: "working in ends of rows". */
    | 'workElsewhere'
    /** "work even", "unchanged": one stitch in each stitch. */
    | 'workEven';
  /** The 4 of "leave last 4 sts unworked". */
  unworkedCount?: Quantity;
}

/** "Rep Row 3", "as 4th and 5th rnds", "rep last 2 rows". */
export interface ReferenceNode extends Span {
  kind: 'reference';
  rows: { kind: 'numbered'; firstIndex: number; lastIndex: number } | { kind: 'last'; rowCount: number };
  /** The "Head" of "as Rnds 1-4 of Head". */
  sectionName: string | null;
}

/** A net change: "dec 8 sts evenly". */
export interface EvenShapingNode extends Span {
  kind: 'evenShaping';
  direction: 'increase' | 'decrease';
  quantity: Quantity;
  /** True for "inc 1 st at each end", whose `quantity` is 2. */
  isAtBothEnds: boolean;
}

/** Text without an effect on the count: "(RS)", "stuff firmly", "place marker". */
export interface RemarkNode extends Span {
  kind: 'remark';
  /** True when the text may still change the work, as instructions after the row's total do. */
  isInstruction: boolean;
  /** True for "through both layers" and "fold it in half". */
  joinsLayers?: boolean;
}

/** "(shell made)": names the preceding instruction for the rest of the pattern. */
export interface DefinitionNode extends Span {
  kind: 'definition';
  stitch: StitchDefinition;
}

/** Text that may affect the count and could not be parsed. */
export interface UnknownNode extends Span {
  kind: 'unknown';
  /** The unrecognized word, or the whole clause when every word is known. */
  tokenSpan: Span;
  /** `plainRow` for a color chart without shaping or "xyz in each st across"; `plainStitch` for "xyz in next st". */
  likelyMeaning?: 'plainRow' | 'plainStitch';
}

export type InstructionNode =
  | StitchNode
  | ChainNode
  | ChainRuleNode
  | SkipNode
  | GroupNode
  | RepeatNode
  | JoinNode
  | RingNode
  | ColorNode
  | LoopNode
  | DirectiveNode
  | ReferenceNode
  | EvenShapingNode
  | RemarkNode
  | DefinitionNode
  | UnknownNode;

/** A stated total. "18 dc and 6 ch-2 sps" is two of them. The span of a lone total includes its brackets. */
export interface TotalNode extends Span {
  quantity: Quantity;
  /** `other` counts something that the engine does not, such as petals. */
  unit: 'stitch' | 'chain' | 'space' | 'other';
  /** The dc of "18 dc", the shell of "6 shells". */
  stitch: StitchDefinition | null;
  chainLength: number | null;
}

export interface ParseResult {
  /** In text order. */
  nodes: InstructionNode[];
  totals: TotalNode[];
  /** The `tokenSpan` of every unknown node, at any depth. */
  unknownSpans: Span[];
  /** The earlier row whose free loops the row is worked into: the 5 of "in the front loops of Rnd 5". */
  baseRowNumber: number | null;
  /** The length of the longest size list; 1 without one. */
  sizeCount: number;
}
