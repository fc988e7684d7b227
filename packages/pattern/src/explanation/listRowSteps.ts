import type { InstructionNode, ParseResult, RepeatNode } from '../parser/syntaxTree';
import { describeInstruction, describeRepeatCount, describeTotal } from './describeInstruction';
import type { RowContext } from './describePlacement';
import { formatSentence } from './wording';

/** One instruction of a row in plain English. */
export interface RowStep {
  text: string;
  /** The steps of a repeat. */
  substeps: RowStep[];
}

function createStep(text: string, substeps: RowStep[] = []): RowStep {
  return { text, substeps };
}

function listRepeatSteps(node: RepeatNode, context: RowContext): RowStep[] {
  const { children, lastPassLength } = node;
  const count = describeRepeatCount(node, context);
  if (lastPassLength !== null) {
    const substeps = [
      ...listSteps(children.slice(0, lastPassLength), context),
      createStep('The last time, stop here.'),
      ...listSteps(children.slice(lastPassLength), context),
    ];
    return [createStep(`Do this ${count}:`, substeps)];
  }
  const substeps = listSteps(children, context);
  const [first, second] = substeps;
  if (context.passCounts.get(node.countSpan) === 1) {
    return substeps;
  }
  const isOneSentence = first?.substeps.length === 0 && !second;
  return [isOneSentence ? createStep(`${first.text} Do this ${count}.`) : createStep(`Do this ${count}:`, substeps)];
}

/** Returns the text of a node that only says more about the step before it. */
function describeQualifier(node: InstructionNode, context: RowContext): string | undefined {
  if (node.kind === 'chainRule' || node.kind === 'definition') {
    return formatSentence(describeInstruction(node, context));
  }
  const isAside = node.kind === 'remark' && context.text[node.start] === '(';
  return isAside ? context.text.slice(node.start, node.end) : undefined;
}

function listSteps(nodes: InstructionNode[], context: RowContext): RowStep[] {
  const steps: RowStep[] = [];
  for (const node of nodes) {
    if (node.kind === 'repeat') {
      steps.push(...listRepeatSteps(node, context));
      continue;
    }
    const previous = steps.at(-1);
    const qualifier = describeQualifier(node, context);
    if (qualifier !== undefined && previous?.substeps.length === 0) {
      previous.text += ` ${qualifier}`;
    } else {
      steps.push(createStep(formatSentence(describeInstruction(node, context))));
    }
  }
  return steps;
}

export function listRowSteps({ nodes, totals }: ParseResult, context: RowContext): RowStep[] {
  const steps = listSteps(nodes, context);
  const total = totals.map((node) => describeTotal(node, context)).join(' and ');
  return total === '' ? steps : [...steps, createStep(`Count the ${context.unit}. You should have ${total}.`)];
}
