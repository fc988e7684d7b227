import type { RowParser } from '../parser/createRowParser';
import { isAnnotation, isStitchWork } from '../parser/nodes';
import type { InstructionNode } from '../parser/syntaxTree';
import { createWordSet } from '../parser/TokenStream';
import { MAX_TURNING_CHAIN_LENGTH, STITCHES } from '../stitches/stitchTable';
import type { Token } from '../tokenizer/token';
import type { Fabric } from './fabric';
import { findChainRules } from './findChainRules';
import { createStatedFabric, deduplicateContexts } from './listNextContexts';
import { hasDirective } from './planRow';
import { NO_NODES, type RowContext } from './rowContext';

/** Prose with one of these may move the work to other stitches or add rows. */
const DOUBT_WORDS = createWordSet(
  'rep continue join size sizes skip unworked rem other opposite fold flatten tog pick both another',
);
/** Between a foundation chain and its row, a paragraph that opens with one of these only comments on that chain. */
const NOTE_OPENERS = createWordSet('note notes tip if you your this to');
const MIN_RING_LENGTH = 3;
const CONTINUATION_WORDS = createWordSet('until times continue each edge keep more');
const UNWRITTEN_ROWS_PHRASES = ['all sizes', 'work same as', 'work as for', 'work as given', 'to correspond'];
const RESULT_WORDS = createWordSet('have are until total rem');
/** These state a row's count only in a sentence about working: "Work even on 40 sts", but not "Sew it over 4 sts". */
const RESULT_PREPOSITIONS = createWordSet('to on over');
const WORK_VERBS = createWordSet('work working continue rep inc dec');

/** True for a chain that is made, and false for one that a sentence is about: "Ch 3 at beg of rnd counts as dc". */
function isChainInstruction(node: InstructionNode, following: InstructionNode | undefined, text: string): boolean {
  const isContinued =
    following !== undefined &&
    text.slice(node.end, following.start + 1).trim().length === 1 &&
    text[following.start] !== '(';
  const isSubject = isContinued && (following.kind === 'chainRule' || following.kind === 'unknown');
  return node.kind === 'chain' && node.quantity !== null && !isSubject;
}

/** Returns the chain or ring with which a step such as "With A, ch 4 and join" starts a piece. */
function listFoundationNodes(nodes: readonly InstructionNode[], text: string): InstructionNode[] {
  const parts = nodes.filter(
    (node, index) => node.kind === 'ring' || node.kind === 'join' || isChainInstruction(node, nodes[index + 1], text),
  );
  const firstIndex = parts.findIndex((node) => node.kind !== 'join');
  if (firstIndex === -1 || nodes.some(isStitchWork)) {
    return [];
  }
  // In "Ch 4 and close it into a ring" the ring is made of the chain.
  const [first, second] = parts.slice(firstIndex);
  if (first?.kind === 'chain' && second?.kind === 'ring' && (first.quantity?.values[0] ?? 0) >= MIN_RING_LENGTH) {
    return [first, { ...second, kind: 'join', purpose: 'formRing', stitch: STITCHES.slst, placement: null }];
  }
  return parts.slice(firstIndex);
}

/** Returns the nodes of a step such as "Skip next 8 sts, join yarn in next st", which opens the next row. */
function listRejoinNodes(nodes: readonly InstructionNode[]): InstructionNode[] {
  const parts = nodes.filter((node) => node.kind === 'skip' || node.kind === 'join');
  return parts[0]?.kind === 'skip' && parts.at(-1)?.kind === 'join' && !nodes.some(isStitchWork) ? parts : [];
}

/** Finds the 60 of "continue increasing until you have 60 sts". */
function findResultingCount(tokens: readonly Token[]): Token | undefined {
  const isAboutWork = tokens.some(({ text }) => WORK_VERBS.has(text));
  return tokens.findLast(({ kind }, index) => {
    const word = tokens[index - 1]?.text ?? '';
    const unit = tokens[index + 1];
    const isStitchUnit = unit?.text === 'st' || Boolean(unit?.stitch?.baseId);
    return (
      kind === 'number' &&
      isStitchUnit &&
      (RESULT_WORDS.has(word) || (isAboutWork && RESULT_PREPOSITIONS.has(word))) &&
      tokens[index + 2]?.text !== 'apart' &&
      tokens[index + 2]?.text !== 'between'
    );
  });
}

function applyFoundation(
  context: RowContext,
  nodes: readonly InstructionNode[],
  foundation: InstructionNode[],
): RowContext {
  const [first] = foundation;
  const isShort = first?.kind === 'chain' && (first.quantity?.values[0] ?? 1) <= MAX_TURNING_CHAIN_LENGTH;
  if (context.isFoundationPending && isShort && foundation.length === 1) {
    return { ...context, pendingNodes: [...context.pendingNodes, ...foundation] };
  }
  const isWithinPiece = context.isRound !== null && !context.isFastenedOff;
  if (isWithinPiece && foundation.length === 1 && first?.kind === 'chain') {
    const isTurnPending = context.isTurnPending || hasDirective(nodes, 'turn');
    return {
      ...context,
      pendingNodes: foundation,
      isTurnPending,
      isCertain: context.isCertain && isShort && isTurnPending,
    };
  }
  if (isWithinPiece && first?.kind === 'chain') {
    // "Ch 3 and join to the other leg"
    return { ...context, fabric: null, pendingNodes: NO_NODES };
  }
  return {
    ...context,
    fabric: null,
    pendingNodes: foundation,
    isFoundationPending: true,
    isTurnPending: false,
    isFastenedOff: false,
    isRound: null,
  };
}

/** Returns the fabric whose count a paragraph states: "Rep last row 4 times. 30 sts.", "… until 4 sts remain". */
export function findStatedFabric(text: string, parser: RowParser, sizeIndex: number): Fabric | null {
  const quantity = findResultingCount(parser.tokenize(text));
  // Within a sentence, a number without a unit or brackets is a measurement.
  const totals = parser
    .parse(text)
    .totals.filter((total) => total.end > total.quantity.end || total.end >= text.length - 1);
  const stated = createStatedFabric(totals, sizeIndex);
  return (
    stated ??
    (quantity ? createStatedFabric([{ ...quantity, quantity, unit: 'stitch', chainLength: null }], sizeIndex) : null)
  );
}

function isShaping({ stitch }: Token): boolean {
  return stitch?.group === 'increase' || stitch?.group === 'decrease';
}

/** True when the paragraph may add stitches, or move the work to other stitches or to a second piece. */
function mayMoveWork(tokens: readonly Token[], nodes: readonly InstructionNode[]): boolean {
  const isPlainRemark =
    !tokens.some(isShaping) &&
    nodes.every((node) => isAnnotation(node) && !(node.kind === 'remark' && node.isInstruction));
  return tokens.some(({ kind, text }, index) => {
    const namesOtherWork = DOUBT_WORDS.has(text) || (kind === 'ordinal' && text === '2');
    return kind === 'stitch' ? !isPlainRemark : namesOtherWork && tokens[index + 1]?.text !== 'lp';
  });
}

/** True when the count after the paragraph cannot be derived: "Continue increasing until…", "Work as for Back". */
function changesCount(tokens: readonly Token[]): boolean {
  const describesShaping = tokens.some(isShaping) && tokens.some(({ text }) => CONTINUATION_WORDS.has(text));
  const phrase = ` ${tokens.map(({ text }) => text).join(' ')} `;
  return describesShaping || UNWRITTEN_ROWS_PHRASES.some((words) => phrase.includes(` ${words} `));
}

/** Applies a paragraph between rows, which can start a piece, change the color, or make the count uncertain. */
export function applyProse(
  contexts: readonly RowContext[],
  text: string,
  parser: RowParser,
  sizeIndex: number,
): RowContext[] {
  const { nodes } = parser.parse(text);
  const tokens = parser.tokenize(text);
  const foundation = listFoundationNodes(nodes, text);
  const rejoinNodes = listRejoinNodes(nodes);
  const colorKey = nodes.findLast((node) => node.kind === 'color')?.colorKey;
  const isDoubtful = mayMoveWork(tokens, nodes);
  const statedFabric = findStatedFabric(text, parser, sizeIndex);

  return deduplicateContexts(
    contexts.flatMap((previous) => {
      const context = {
        ...previous,
        colorKey: colorKey ?? previous.colorKey,
        chainRules: findChainRules(text, parser, previous.chainRules),
        isFastenedOff: previous.isFastenedOff || hasDirective(nodes, 'fastenOff'),
      };
      if (context.isFoundationPending && NOTE_OPENERS.has(tokens[0]?.text ?? '')) {
        return [context];
      }
      if (foundation.length > 0) {
        return [applyFoundation(context, nodes, foundation)];
      }
      if (rejoinNodes.length > 0) {
        return [{ ...context, pendingNodes: rejoinNodes, isCertain: false }];
      }
      const unchanged = {
        ...context,
        fabric: changesCount(tokens) ? null : context.fabric,
        isCertain: context.isCertain && !isDoubtful,
      };
      const isChanged = statedFabric && statedFabric.stitchCount !== unchanged.fabric?.stitchCount;
      return isChanged ? [{ ...context, fabric: statedFabric, isCertain: false }, unchanged] : [unchanged];
    }),
  );
}
