import { findVariantLabels } from '../document/findVariantLabels';
import { MAX_NESTING_DEPTH } from '../document/limits';
import type {
  DocumentBlock,
  DocumentRow,
  DocumentStep,
  PatternDocument,
  ReferenceTarget,
  RowReference,
} from '../document/patternDocument';
import type { RowParser } from '../parser/createRowParser';
import { isStitchWork } from '../parser/nodes';
import type { InstructionNode, TotalNode } from '../parser/syntaxTree';
import { applyProse, findStatedFabric } from './applyProse';
import { CountCache } from './CountCache';
import type { CountedRow } from './countStitches';
import { isRound } from './executeRow';
import type { Fabric } from './fabric';
import { type BranchBase, findBranchRows } from './findBranchRows';
import { findChainRules } from './findChainRules';
import { deduplicateContexts } from './listNextContexts';
import { planReference } from './planReference';
import { planRow, type RowPlan } from './planRow';
import { INITIAL_CONTEXT, NO_NODES, type RowContext } from './rowContext';
import { selectRangeTotals } from './selectRangeTotals';

export type Contexts = readonly RowContext[];

export interface SizeSelection {
  sizeIndex: number;
  sizeCount: number;
}

const SHAPING_HEADING = /\bshap(?:e|ing)\b/i;
const CLOSING_MARKER = /\*{2,}$/;
const PASSAGE_REFERENCE = /\bfrom (\*{2,}) to \1 (?:as|of)\b/i;
const SIZE_LIST_START = /\d\s*[([]\d+\s*[,)\]-]/;

function markUncertain(contexts: Contexts): RowContext[] {
  return contexts.map((context) => (context.isCertain ? { ...context, isCertain: false } : context));
}

function replaceFabric(contexts: Contexts, fabric: Fabric | null): RowContext[] {
  return contexts.slice(0, 1).map((context) => ({ ...context, fabric, isCertain: false, isFastenedOff: false }));
}

/** Counts the blocks of one document in one size. Each method maps the contexts before a block to those after it. */
export class PatternCounter {
  readonly parser: RowParser;
  readonly initialContexts: Contexts;
  readonly size: SizeSelection;
  private readonly cache = new CountCache();
  /** The latest fabric with each row number. */
  private readonly fabricsByRowNumber = new Map<number | undefined, Fabric | null>();
  /** The fabric at the end of each passage that asterisks delimit, for "Work from ** to ** as for Back". */
  private readonly fabricsByMarker = new Map<string, Fabric | null>();
  /** By the label of the row that is worked into it, so that a replacement of that row's text finds the same fabric. */
  private readonly baseFabrics = new Map<DocumentRow['label'], Fabric | null>();
  /** The fabric before each size passage, by the label of the passage's first row. */
  private readonly fabricsBeforeBranch = new Map<DocumentRow['label'], Fabric | null>();
  private readonly branchRows: ReadonlyMap<DocumentRow['label'], BranchBase>;
  private readonly variantLabels: ReadonlySet<DocumentRow['label']>;
  private readonly plans = new Map<readonly InstructionNode[], RowPlan>();
  private readonly referencePlans = new Map<string, RowPlan>();

  constructor(document: PatternDocument, parser: RowParser, size: SizeSelection, colorKey: string | null) {
    const chainRules = document.notes.reduce(
      (rules, note) => findChainRules(note, parser, rules),
      INITIAL_CONTEXT.chainRules,
    );
    this.parser = parser;
    this.size = size;
    this.branchRows = findBranchRows(document, parser);
    this.variantLabels = findVariantLabels(document);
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
    const { nodes, totals } = this.parser.parse(row.text);
    const contexts = position > 0 || isRepetition ? previousContexts : this.selectBase(previousContexts, row);
    const target = this.findReferenceTarget(row, position);
    const isLast = position === row.rowNumbers.length - 1;
    // The length of "Rows 5-12 (14, 16)" is known for the first size only.
    const isLengthUnknown = this.size.sizeIndex > 0 && SIZE_LIST_START.test(row.label.text);
    const result = this.countPlan(
      isLengthUnknown || row.isOpenEnded ? markUncertain(contexts) : contexts,
      target ? this.getReferencePlan(row, target) : this.getPlan(nodes),
      isLast && !isRepetition ? selectRangeTotals(row, totals, this.size.sizeCount) : [],
      row.unit,
      row.rowNumbers[position] === 1 && !isRepetition,
    );
    this.fabricsByRowNumber.set(row.rowNumbers[position], result.nextContexts[0]?.fabric ?? null);
    this.recordPassageEnd(row.text, result.nextContexts);
    const hasTrailingInstruction = this.getPlan(nodes).closingNodes.some(
      (node) => node.kind === 'remark' && node.isInstruction,
    );
    return hasTrailingInstruction && isLast ? { ...result, nextContexts: markUncertain(result.nextContexts) } : result;
  }

  /** Returns the row that `row.rowNumbers[position]` repeats. A row with stitches of its own repeats none. */
  findReferenceTarget({ reference, text }: DocumentRow, position: number): ReferenceTarget | undefined {
    const isPureReference = reference && !this.parser.parse(text).nodes.some(isStitchWork);
    return isPureReference ? reference.targets[position % reference.targets.length] : undefined;
  }

  countStep(contexts: Contexts, step: DocumentStep): Contexts {
    const marker = PASSAGE_REFERENCE.exec(step.text)?.[1];
    if (marker !== undefined) {
      return replaceFabric(contexts, this.fabricsByMarker.get(marker) ?? null);
    }
    const nextContexts = this.countParagraph(contexts, step);
    this.recordPassageEnd(step.text, nextContexts);
    return nextContexts;
  }

  private recordPassageEnd(text: string, contexts: Contexts): void {
    const marker = text.endsWith('*') ? CLOSING_MARKER.exec(text)?.[0] : undefined;
    if (marker !== undefined) {
      this.fabricsByMarker.set(marker, contexts[0]?.fabric ?? null);
    }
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

  /** Replaces the fabric of `contexts` when `row` is worked into an earlier row: its free loops, or another size. */
  private selectBase(contexts: Contexts, row: DocumentRow): Contexts {
    const { label, text } = row;
    const branch =
      this.branchRows.size === 0 || contexts[0]?.isFoundationPending ? undefined : this.branchRows.get(label);
    if (branch) {
      this.fabricsBeforeBranch.set(label, contexts[0]?.fabric ?? null);
    }
    if (branch?.kind === 'beforeBranch' && this.size.sizeIndex === 0) {
      return replaceFabric(contexts, this.fabricsBeforeBranch.get(branch.label) ?? null);
    }
    const rowNumber = this.parser.parse(text).baseRowNumber ?? (branch?.kind === 'row' ? branch.rowNumber : null);
    if (rowNumber === null) {
      return branch && branch.kind !== 'previous'
        ? replaceFabric(contexts, null)
        : this.selectNumberedBase(contexts, row);
    }
    return replaceFabric(contexts, this.getBaseFabric(row, rowNumber));
  }

  /** A row that goes back in the numbering, as for a second size or side, may be worked into the row before its number. */
  private selectNumberedBase(contexts: Contexts, row: DocumentRow): Contexts {
    const previousNumber = (row.rowNumbers[0] ?? 1) - 1;
    const { namedRowNumber } = this.getPlan(this.parser.parse(row.text).nodes);
    if (namedRowNumber !== null && namedRowNumber !== previousNumber) {
      return replaceFabric(contexts, null);
    }
    const fabric = this.variantLabels.has(row.label) ? this.getBaseFabric(row, previousNumber) : null;
    return fabric ? deduplicateContexts([...replaceFabric(contexts, fabric), ...markUncertain(contexts)]) : contexts;
  }

  private getBaseFabric({ label }: DocumentRow, rowNumber: number): Fabric | null {
    if (!this.baseFabrics.has(label)) {
      this.baseFabrics.set(label, this.fabricsByRowNumber.get(rowNumber) ?? null);
    }
    return this.baseFabrics.get(label) ?? null;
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
