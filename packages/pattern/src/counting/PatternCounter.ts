import { MAX_NESTING_DEPTH } from '../document/limits';
import type {
  DocumentBlock,
  DocumentRow,
  DocumentStep,
  PatternDocument,
  ReferenceTarget,
  RowReference,
} from '../document/patternDocument';
import { findLabelSize } from '../document/selectSize';
import type { RowParser } from '../parser/createRowParser';
import { isStitchWork } from '../parser/nodes';
import type { InstructionNode, TotalNode } from '../parser/syntaxTree';
import { applyProse, findStatedFabric } from './applyProse';
import { CountCache } from './CountCache';
import type { CountedRow } from './countStitches';
import type { Fabric } from './fabric';
import { FabricHistory } from './FabricHistory';
import { findChainRules } from './findChainRules';
import { deduplicateContexts } from './listNextContexts';
import { mayKeepCount } from './mayKeepCount';
import { planReference } from './planReference';
import { planRow, type RowPlan } from './planRow';
import { type Contexts, INITIAL_CONTEXT, markUncertain, NO_NODES, replaceFabric } from './rowContext';
import { selectRangeTotals } from './selectRangeTotals';

export interface SizeSelection {
  sizeIndex: number;
  sizeCount: number;
}

const SHAPING_HEADING = /\bshap(?:e|ing)\b/i;
const SIZE_LIST_START = /\d\s*[([]\d+\s*[,)\]-]/;

/** Counts the blocks of one document in one size. Each method maps the contexts before a block to those after it. */
export class PatternCounter {
  readonly parser: RowParser;
  readonly initialContexts: Contexts;
  readonly size: SizeSelection;
  private readonly cache = new CountCache();
  private readonly history: FabricHistory;
  private readonly sizeName: string | undefined;
  private readonly plans = new Map<readonly InstructionNode[], RowPlan>();
  private readonly referencePlans = new Map<string, RowPlan>();

  constructor(document: PatternDocument, parser: RowParser, size: SizeSelection, colorKey: string | null) {
    const chainRules = document.notes.reduce(
      (rules, note) => findChainRules(note, parser, rules),
      INITIAL_CONTEXT.chainRules,
    );
    this.parser = parser;
    this.size = size;
    this.sizeName = document.sizeNames[size.sizeIndex];
    this.history = new FabricHistory(document, parser, size.sizeIndex);
    this.initialContexts = [{ ...INITIAL_CONTEXT, chainRules, recipes: parser.recipes, colorKey }];
  }

  /** A section with a `name` such as "Shape crown" continues the previous one. Any other may begin a new piece. */
  startSection(contexts: Contexts, name: string): Contexts {
    return contexts.map((context) => ({
      ...context,
      pendingNodes: context.isFoundationPending ? context.pendingNodes : NO_NODES,
      isCertain: context.isCertain && !context.isFastenedOff && SHAPING_HEADING.test(name),
      isTurnPending: false,
      isRound: null,
    }));
  }

  /** Counts `row.rowNumbers[position]`. The total of a range describes its last row, and no repetition of it. */
  countRow(previousContexts: Contexts, row: DocumentRow, position: number, isRepetition = false): CountedRow {
    const { nodes, totals, baseRowNumber } = this.parser.parse(row.text);
    const plan = this.getPlan(nodes);
    const rowNumber = row.rowNumbers[position] ?? 0;
    let contexts = previousContexts;
    if (position === 0 && !isRepetition) {
      const namesEarlierRow =
        plan.namedRowNumber !== null && plan.namedRowNumber !== rowNumber - 1 && baseRowNumber === null;
      contexts = namesEarlierRow
        ? replaceFabric(contexts, null)
        : this.history.selectBase(contexts, row, baseRowNumber);
    }
    const target = this.findReferenceTarget(row, position);
    const plainCount =
      row.rowNumbers.length > 1 && mayKeepCount(plan.nodes) ? contexts[0]?.fabric?.stitchCount : undefined;
    const isLast = position === row.rowNumbers.length - 1;
    const result = this.countPlan(
      this.isLengthUnknown(row) ? markUncertain(contexts) : contexts,
      target ? this.getReferencePlan(row, target) : plan,
      isLast && !isRepetition ? selectRangeTotals(row, totals, plainCount, this.size.sizeCount) : [],
      row.unit,
      rowNumber === 1 && !isRepetition,
    );
    this.history.record(row.text, rowNumber, result.nextContexts);
    const hasTrailingInstruction = plan.closingNodes.some((node) => node.kind === 'remark' && node.isInstruction);
    return hasTrailingInstruction && isLast ? { ...result, nextContexts: markUncertain(result.nextContexts) } : result;
  }

  /** Returns the row that `row.rowNumbers[position]` repeats. A row with stitches of its own repeats none. */
  findReferenceTarget({ reference, text }: DocumentRow, position: number): ReferenceTarget | undefined {
    const isPureReference = reference && !this.parser.parse(text).nodes.some(isStitchWork);
    return isPureReference ? reference.targets[position % reference.targets.length] : undefined;
  }

  countStep(contexts: Contexts, step: DocumentStep): Contexts {
    const nextContexts = this.history.followPassage(contexts, step) ?? this.countParagraph(contexts, step);
    this.history.record(step.text, undefined, nextContexts);
    return nextContexts;
  }

  private countParagraph(contexts: Contexts, step: DocumentStep): Contexts {
    if (step.reference) {
      return this.countRowRepeat(
        contexts,
        step.reference,
        findStatedFabric(step.text, this.parser, this.size.sizeIndex),
      );
    }
    const afterProse = applyProse(contexts, step.text, this.parser, this.size.sizeIndex);
    const { nodes, totals } = this.parser.parse(step.text);
    // An unlabeled instruction, such as "6 sc in a magic ring", is a row that the designer did not number.
    const result = nodes.some(isStitchWork) ? this.countPlan(contexts, this.getPlan(nodes), totals, null, false) : null;
    const isRow =
      result?.isVerified &&
      result.assessment?.cost === 0 &&
      result.producedCount !== 1 &&
      (totals.length > 0 || !result.assessment.execution.dependsOnPrevious);
    return isRow
      ? markUncertain(deduplicateContexts([...result.nextContexts, ...afterProse.filter(({ fabric }) => fabric)]))
      : afterProse;
  }

  countBlock(contexts: Contexts, block: DocumentBlock): Contexts {
    if (block.kind === 'step') {
      return this.countStep(contexts, block);
    }
    return block.rowNumbers.reduce(
      (current, _, position) => this.countRow(current, block, position).nextContexts,
      contexts,
    );
  }

  /** Counts "Rep last 2 rows 3 times more". Without a number of rows, the count stays known only if a pass keeps it. */
  private countRowRepeat(contexts: Contexts, reference: RowReference, statedFabric: Fabric | null): Contexts {
    const { targets } = reference;
    const rowCount = reference.rowCountsBySize?.[this.size.sizeIndex] ?? reference.rowCount;
    let current = contexts;
    for (let position = 0; position < (rowCount ?? targets.length); position++) {
      const row = targets[position % targets.length]?.row;
      current = row ? this.countRow(current, row, 0, true).nextContexts : current;
    }
    const stitchCount = current[0]?.fabric?.stitchCount;
    if (targets.length > 0 && stitchCount === (statedFabric ?? contexts[0]?.fabric)?.stitchCount) {
      return current;
    }
    const isKnown = targets.length > 0 && rowCount !== null;
    return markUncertain(current).map((context) => ({
      ...context,
      fabric: statedFabric ?? (isKnown ? context.fabric : null),
    }));
  }

  /** The length of "Rows 5-12 (14, 16)" is known for one size: the first, or the one that it was imported in. */
  private isLengthUnknown(row: DocumentRow): boolean {
    if (row.isOpenEnded || this.size.sizeCount === 1) {
      return row.isOpenEnded;
    }
    const labelSize = findLabelSize(row);
    return labelSize === undefined
      ? this.size.sizeIndex > 0 && SIZE_LIST_START.test(row.label.text)
      : labelSize !== this.sizeName;
  }

  private countPlan(
    contexts: Contexts,
    plan: RowPlan,
    totals: readonly TotalNode[],
    unit: DocumentRow['unit'],
    isFirstRow: boolean,
  ): CountedRow {
    const { sizeIndex, sizeCount } = this.size;
    return this.cache.count({ plan, unit, isFirstRow, sizeIndex, sizeCount }, totals, contexts);
  }

  private getPlan(nodes: readonly InstructionNode[]): RowPlan {
    const plan = this.plans.get(nodes) ?? planRow(nodes);
    this.plans.set(nodes, plan);
    return plan;
  }

  private getReferencePlan(row: DocumentRow, target: ReferenceTarget): RowPlan {
    const texts = [target.row, row, ...target.referringRows.slice(0, MAX_NESTING_DEPTH)].map(({ text }) => text);
    const key = texts.join('\n');
    const [targetNodes = [], ...referringNodeLists] = texts.map((text) => this.parser.parse(text).nodes);
    const plan = this.referencePlans.get(key) ?? planReference(targetNodes, referringNodeLists);
    this.referencePlans.set(key, plan);
    return plan;
  }
}
