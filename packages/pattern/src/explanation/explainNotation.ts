import type {
  DirectiveNode,
  InstructionNode,
  Loop,
  Placement,
  RepeatNode,
  TargetNoun,
  TotalNode,
} from '../parser/syntaxTree';
import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import type { Span } from '../tokenizer/token';
import {
  describeInstruction,
  describeRepeatCount,
  describeSequence,
  describeTotal,
  quoteSpan,
} from './describeInstruction';
import { describePlacement, type RowContext } from './describePlacement';
import { explainStitch, LOOP_TOPICS } from './explainStitch';
import type { Explanation, Topic } from './explanation';
import { listAbbreviationTips } from './listAbbreviationTips';
import { formatSentence } from './wording';

const DIRECTIVE_TOPICS: Record<DirectiveNode['directive'], Topic> = {
  turn: { title: 'Turn', tip: 'Turn it like the page of a book, the same way every time, for tidy edges.' },
  fastenOff: { title: 'Fasten off', tip: 'Leave a tail as long as your hand, or much longer if you will sew with it.' },
  leaveUnworked: { title: 'Unworked stitches', tip: 'The row stops early on purpose, for shaping or an opening.' },
  oppositeSide: {
    title: 'Other side of the chain',
    tip: 'Rotate the work without flipping it, and use the free loops.',
  },
  workElsewhere: { title: 'Another edge', tip: 'Spread the stitches so that the edge neither pulls in nor ripples.' },
  workEven: { title: 'Work even', tip: 'You end with as many stitches as you began with.' },
};

const INSTRUCTION_TOPICS = {
  chainRule: {
    title: 'Turning chain',
    tip: 'A chain that counts replaces the first stitch, and the next row works into its top. Otherwise, ignore it.',
  },
  skip: { title: 'Skip', tip: 'Pass over without working into it. Some patterns say “miss”.' },
  group: { title: 'All in one place', tip: 'These brackets are not a repeat. Slide the stitches along to make room.' },
  color: {
    title: 'Yarn colour',
    tip: 'For a clean change, use the new colour for the last yarn over of the stitch before.',
  },
  reference: {
    title: 'Repeat earlier rows',
    tip: 'If those rows increase or decrease, your total will differ from theirs.',
  },
  evenShaping: {
    title: 'Even shaping',
    tip: 'To space them evenly, divide your stitch count by their number, and place a marker at each interval.',
  },
  definition: { title: 'A named stitch', tip: 'From here on, the pattern uses the name instead of spelling it out.' },
  unknown: { title: 'Not recognised', tip: 'Check the spelling, or look under “Special stitches” in your pattern.' },
} satisfies Partial<Record<InstructionNode['kind'], Topic>>;

const POSITION_TIPS: Partial<Record<Placement['position'], string>> = {
  next: '“Next” is the first one that you have not yet worked into or skipped.',
  first: 'The first stitch is at the base of the turning chain.',
  last: 'The last stitch often slopes down at the edge and is easy to miss.',
  same: 'Go back into the stitch or space that you have just used.',
  start: 'In rounds, that is where the last round was joined.',
  each: 'In rounds, mark the first stitch so that you know where to stop.',
  fromHook: 'Count from the chain next to the hook. The loop on the hook does not count.',
  evenly: 'Mark the edge into quarters, and work a quarter of the stitches in each.',
};

const TARGET_TIPS: Partial<Record<TargetNoun['kind'], string>> = {
  space: 'Put the hook through the hole under the chains, not into the chains themselves.',
  between: 'Put the hook between the posts of the stitches, below their top loops.',
  turningChain: 'The turning chain is the chain at the start of the row. Go under two of its strands.',
};

const REPEAT_COUNT_TIPS: Record<RepeatNode['count']['kind'], string> = {
  total: 'The number includes the first time.',
  more: '“More” does not include the first time, so add one.',
  ambiguous: 'Some designers count the first time and some do not. The stitch total shows which is meant.',
  unstated: 'No number is given. The stitch total shows whether to work this once or to the end.',
  open: 'If you run out of stitches part-way through a repeat, count the row below again.',
};

function explainTopic({ title, tip }: Topic, summary: string): Explanation {
  return { title, summary, steps: [], tips: [tip] };
}

/** Prefixes the general explanation of `stitch` with what this row does with it. */
function explainStitchInRow(
  stitch: StitchDefinition,
  instruction: string,
  context: RowContext,
  loop?: Loop,
): Explanation {
  const explanation = explainStitch(stitch, context.termsStyle, loop);
  return { ...explanation, summary: `${instruction} ${explanation.summary}` };
}

/** Explains text that is shown as the designer wrote it, with the meaning of its abbreviations. */
function explainQuotedText({ start, end }: Span, explanation: Explanation, { text }: RowContext): Explanation {
  return { ...explanation, tips: [...explanation.tips, ...listAbbreviationTips(text.slice(start, end))] };
}

export function explainInstruction(node: InstructionNode, context: RowContext): Explanation {
  const summary = formatSentence(describeInstruction(node, context));
  switch (node.kind) {
    case 'stitch': {
      const followsRow = node.stitch.baseId === null && (node.stitch.id === 'inc' || node.stitch.id === 'dec');
      const stitch = followsRow ? { ...node.stitch, baseId: context.baseId } : node.stitch;
      return explainStitchInRow(stitch, summary, context, node.loop ?? 'both');
    }
    case 'chain':
      return explainStitchInRow(STITCHES.ch, summary, context);
    case 'ring':
      return explainStitch(STITCHES.mr, context.termsStyle);
    case 'join':
      return { ...explainStitchInRow(node.stitch, summary, context), title: 'Join' };
    case 'loop':
      return explainTopic(LOOP_TOPICS[node.loop], summary);
    case 'directive':
      return explainTopic(DIRECTIVE_TOPICS[node.directive], summary);
    case 'repeat':
      return explainTopic(
        { title: 'Repeat', tip: REPEAT_COUNT_TIPS[node.count.kind] },
        `Work the repeated part ${describeRepeatCount(node, context)}.`,
      );
    case 'remark':
      return explainQuotedText(node, { title: 'Designer’s note', summary, steps: [], tips: [] }, context);
    case 'unknown': {
      const cause = `The app does not know ${quoteSpan(node.tokenSpan, context)} here, so it cannot count this ${context.unit}.`;
      return explainQuotedText(node, explainTopic(INSTRUCTION_TOPICS.unknown, cause), context);
    }
    default:
      return explainTopic(INSTRUCTION_TOPICS[node.kind], summary);
  }
}

export function explainPlacement(placement: Placement, context: RowContext): Explanation {
  const { position, target } = placement;
  if (target.kind === 'ring') {
    return explainStitchInRow(STITCHES.mr, 'Work through the middle of the starting ring.', context);
  }
  const tips = [POSITION_TIPS[position], TARGET_TIPS[target.kind]].filter((tip) => tip !== undefined);
  return { title: 'Where it goes', summary: formatSentence(describePlacement(placement, context)), steps: [], tips };
}

export function explainRepeatDelimiter(node: RepeatNode, context: RowContext): Explanation {
  const topic =
    node.notation === 'asterisk'
      ? { title: 'Asterisk', tip: 'Read straight past it the first time. Come back to it when the row says “repeat”.' }
      : { title: 'Brackets', tip: 'Finish everything inside the brackets before you start them again.' };
  return explainTopic(topic, `The part to repeat is: ${describeSequence(node.children, context)}.`);
}

export function explainTotal(total: TotalNode, context: RowContext): Explanation {
  return explainTopic(
    { title: 'Stitch total', tip: 'Count before you go on. A mistake is easiest to fix in the row where it happened.' },
    `You should have ${describeTotal(total, context)} when the ${context.unit} is finished. This number is only for checking.`,
  );
}
