import { findVariantLabels } from '../document/findVariantLabels';
import type { DocumentRow, DocumentStep, PatternDocument } from '../document/patternDocument';
import type { RowParser } from '../parser/createRowParser';
import type { Fabric } from './fabric';
import { type BranchBase, findBranchRows } from './findBranchRows';
import { deduplicateContexts } from './listNextContexts';
import { type Contexts, markUncertain, replaceFabric } from './rowContext';

type Label = DocumentRow['label'];

const CLOSING_MARKER = /\*{2,}$/;
const PASSAGE_REFERENCE = /\bfrom (\*{2,}) to \1 (?:as|of)\b/i;

/** Keeps the fabrics of earlier rows for the blocks that do not continue from the row above them. */
export class FabricHistory {
  /** The latest fabric with each row number. */
  private readonly fabricsByRowNumber = new Map<number | undefined, Fabric | null>();
  /** The fabric at the end of each passage that asterisks delimit, for "Work from ** to ** as for Back". */
  private readonly fabricsByMarker = new Map<string, Fabric | null>();
  /** By the label of the row that is worked into it, so that a replacement of that row's text finds the same fabric. */
  private readonly baseFabrics = new Map<Label, Fabric | null>();
  /** The fabric before each size passage, by the label of the passage's first row. */
  private readonly fabricsBeforeBranch = new Map<Label, Fabric | null>();
  private readonly branchRows: ReadonlyMap<Label, BranchBase>;
  private readonly variantLabels: ReadonlySet<Label>;
  private readonly sizeIndex: number;

  constructor(document: PatternDocument, parser: RowParser, sizeIndex: number) {
    this.branchRows = findBranchRows(document, parser);
    this.variantLabels = findVariantLabels(document);
    this.sizeIndex = sizeIndex;
  }

  /** Records the fabric after the block with `text`. `rowNumber` is `undefined` for a step. */
  record(text: string, rowNumber: number | undefined, contexts: Contexts): void {
    const fabric = contexts[0]?.fabric ?? null;
    const marker = text.endsWith('*') ? CLOSING_MARKER.exec(text)?.[0] : undefined;
    this.fabricsByRowNumber.set(rowNumber, fabric);
    if (marker !== undefined) {
      this.fabricsByMarker.set(marker, fabric);
    }
  }

  /** Returns the contexts after a step that works an earlier passage again, or `null` for any other step. */
  followPassage(contexts: Contexts, { text }: DocumentStep): Contexts | null {
    const marker = PASSAGE_REFERENCE.exec(text)?.[1];
    return marker === undefined ? null : replaceFabric(contexts, this.fabricsByMarker.get(marker) ?? null);
  }

  /** Replaces the fabric of `contexts` when `row` is worked into the loops of row `loopRowNumber`, or another size. */
  selectBase(contexts: Contexts, row: DocumentRow, loopRowNumber: number | null): Contexts {
    const branch = contexts[0]?.isFoundationPending ? undefined : this.branchRows.get(row.label);
    if (branch) {
      this.fabricsBeforeBranch.set(row.label, contexts[0]?.fabric ?? null);
    }
    if (branch?.kind === 'beforeBranch' && this.sizeIndex === 0) {
      return replaceFabric(contexts, this.fabricsBeforeBranch.get(branch.label) ?? null);
    }
    const rowNumber = loopRowNumber ?? (branch?.kind === 'row' ? branch.rowNumber : null);
    if (rowNumber !== null) {
      return replaceFabric(contexts, this.getBaseFabric(row.label, rowNumber));
    }
    return branch && branch.kind !== 'previous' ? replaceFabric(contexts, null) : this.addVariantBase(contexts, row);
  }

  /** A row that goes back in the numbering, as for a second size, may be worked into the row before its number. */
  private addVariantBase(contexts: Contexts, { label, rowNumbers }: DocumentRow): Contexts {
    const fabric = this.variantLabels.has(label) ? this.getBaseFabric(label, (rowNumbers[0] ?? 1) - 1) : null;
    return fabric ? deduplicateContexts([...replaceFabric(contexts, fabric), ...markUncertain(contexts)]) : contexts;
  }

  private getBaseFabric(label: Label, rowNumber: number): Fabric | null {
    if (!this.baseFabrics.has(label)) {
      this.baseFabrics.set(label, this.fabricsByRowNumber.get(rowNumber) ?? null);
    }
    return this.baseFabrics.get(label) ?? null;
  }
}
