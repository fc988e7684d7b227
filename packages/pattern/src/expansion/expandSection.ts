import { checkWithCounters } from '../check/checkDocument';
import type { CheckResult } from '../check/checkResult';
import type { CountedRow } from '../counting/countStitches';
import { createCounters } from '../counting/createCounters';
import { memoize } from '../counting/fabric';
import { PatternCounter } from '../counting/PatternCounter';
import type { Contexts } from '../counting/rowContext';
import type { DocumentRow, DocumentSection, DocumentStep, PatternDocument } from '../document/patternDocument';
import { toPatternDocument } from '../document/toPatternDocument';
import { getSizeValue } from '../parser/nodes';
import type { PatternContent } from '../schema/pattern';
import type { Section } from '../schema/section';
import type { Span } from '../tokenizer/token';
import type { ExpandedRow, ExpandedStitch, SectionExpansion, WorkedRow } from './expandedRow';
import { listWorkedRows, type OpenRepeatRowCounts } from './listWorkedRows';
import { type Recording, recordRow, resolveStitches } from './recordRow';

export interface ExpandOptions {
  openRepeatRowCounts?: OpenRepeatRowCounts;
}

export type SectionExpander = (sectionIndex: number, options?: ExpandOptions) => SectionExpansion;

interface ParsedContent {
  content: PatternContent;
  document: PatternDocument;
  /** The counters share the parsed rows. Each keeps its own history of the rows that it has counted. */
  createCounter: () => PatternCounter;
}

/** Where a stored row is written in the document. */
interface RowSource {
  block: DocumentRow;
  /** The index into `block.rowNumbers`. */
  position: number;
  /** The steps directly before the row, without the row repeats, which the worked rows already include. */
  precedingSteps: DocumentStep[];
  followsRowRepeat: boolean;
}

interface CountSources {
  counter: PatternCounter;
  /** Returns the checker's interpretation of each written row, by row id. The first call checks the whole pattern. */
  getCheckedRows: () => ReadonlyMap<string, CountedRow>;
}

interface CountedWorkedRow {
  workedRow: WorkedRow;
  counted: CountedRow;
  sourceText: string;
}

interface CachedRecording extends Recording {
  /** The stitches with resolved targets, by the recording of the previous row. */
  stitchesByPrevious: Map<Recording | undefined, ExpandedStitch[]>;
}

function getOrCreate<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

function indexRowSources({ blocks }: DocumentSection, { rowRepeats }: Section): Map<string, RowSource> {
  const sources = new Map<string, RowSource>();
  let steps: DocumentStep[] = [];
  for (const block of blocks) {
    if (block.kind === 'row') {
      const precedingSteps = steps.filter(({ id }) => rowRepeats.every(({ stepId }) => stepId !== id));
      const followsRowRepeat = precedingSteps.length < steps.length;
      block.rowIds?.forEach((id, position) =>
        sources.set(id, { block, position, precedingSteps: position === 0 ? precedingSteps : [], followsRowRepeat }),
      );
      steps = [];
    } else {
      steps.push(block);
    }
  }
  return sources;
}

function indexCheckedRows({ rows, countedRows }: CheckResult): Map<string, CountedRow> {
  const rowIds = [...new Set(rows.map(({ source }) => source))].flatMap((source) => source.rowIds ?? []);
  return new Map(countedRows.map((row, index) => [rowIds[index] ?? '', row]));
}

/** The checker's count applies wherever it has one. It has none after an open-ended repeat that changes the count. */
function selectCountedRow(counted: CountedRow, checked: CountedRow | undefined): CountedRow {
  return checked?.assessment && checked.producedCount !== counted.producedCount ? checked : counted;
}

function hasAmbiguousCount({ alternatives, producedCount }: CountedRow): boolean {
  return alternatives.some((alternative) => alternative.producedCount !== producedCount);
}

/** Returns a function that counts `workedRows` up to a given index, and caches the results. */
function createRowCounter(
  { counter, getCheckedRows }: CountSources,
  initialContexts: Contexts,
  workedRows: readonly WorkedRow[],
  sources: ReadonlyMap<string, RowSource>,
): (workedRowIndex: number) => CountedWorkedRow | undefined {
  const results: CountedWorkedRow[] = [];
  // Before the first ambiguous row or row repeat, the counts equal the checker's without consulting it.
  let needsCheck = false;
  return (workedRowIndex) => {
    for (const workedRow of workedRows.slice(results.length, Math.max(0, workedRowIndex + 1))) {
      const source = sources.get(workedRow.row.id);
      if (!source) {
        throw new RangeError(`Row id ${workedRow.row.id} is missing from the section's document`);
      }
      const isRepetition = workedRow.repeatStepId !== null;
      const contexts = (isRepetition ? [] : source.precedingSteps).reduce(
        (current, step) => counter.countStep(current, step),
        results.at(-1)?.counted.nextContexts ?? initialContexts,
      );
      const counted = counter.countRow(contexts, source.block, source.position, isRepetition);
      needsCheck ||= hasAmbiguousCount(counted) || source.followsRowRepeat;
      const checked = needsCheck && !isRepetition ? getCheckedRows().get(workedRow.row.id) : undefined;
      results.push({
        workedRow,
        counted: selectCountedRow(counted, checked),
        sourceText: (counter.findReferenceTarget(source.block, source.position)?.row ?? source.block).text,
      });
    }
    return results[workedRowIndex];
  };
}

function findOtherRowTotal(
  { statedCount }: CountedRow,
  sourceText: string,
  { parser, size }: PatternCounter,
): Span | undefined {
  const [total, secondTotal] = parser.parse(sourceText).totals;
  const isSoleTotal = total?.unit === 'stitch' && !secondTotal;
  return isSoleTotal && getSizeValue(total.quantity, size.sizeIndex) !== statedCount ? total.quantity : undefined;
}

function createExpansion(
  countSources: CountSources,
  contexts: Contexts,
  section: Section,
  documentSection: DocumentSection,
  options: ExpandOptions,
): SectionExpansion {
  const workedRows = listWorkedRows(section, options.openRepeatRowCounts);
  const countUpTo = createRowCounter(countSources, contexts, workedRows, indexRowSources(documentSection, section));
  const recordings = new Map<CountedRow, CachedRecording>();
  const getRecording = (row: CountedRow): CachedRecording =>
    getOrCreate(recordings, row, (): CachedRecording => ({ ...recordRow(row), stitchesByPrevious: new Map() }));
  const expandedRows = new Map<number, ExpandedRow>();

  const createExpandedRow = (workedRowIndex: number): ExpandedRow => {
    const result = countUpTo(workedRowIndex);
    if (!result) {
      throw new RangeError(`workedRowIndex must be below ${workedRows.length}, received ${workedRowIndex}`);
    }
    const { workedRow, counted, sourceText } = result;
    const previousRow = countUpTo(workedRowIndex - 1)?.counted;
    const previous = previousRow && getRecording(previousRow);
    const recording = getRecording(counted);
    return {
      ...workedRow,
      isReadable: counted.assessment !== null,
      stitches: getOrCreate(recording.stitchesByPrevious, previous, () => resolveStitches(recording, previous)),
      runs: recording.runs,
      producedCount: counted.producedCount,
      isTurned:
        workedRowIndex > 0 && (counted.assessment?.execution.setup.isTurned ?? section.constructionType === 'flatRows'),
      sourceText,
      otherRowTotalSpan: findOtherRowTotal(counted, sourceText, countSources.counter),
    };
  };
  return { workedRows, expandRow: (index) => getOrCreate(expandedRows, index, () => createExpandedRow(index)) };
}

function parseContent(content: PatternContent): ParsedContent {
  const document = toPatternDocument(content);
  const { termsStyle, colors, sizes } = content;
  const [{ parser, size, initialContexts }] = createCounters(document, {
    termsStyle,
    colors,
    sizeIndex: sizes?.selectedIndex,
  });
  const colorKey = initialContexts[0]?.colorKey ?? null;
  return { content, document, createCounter: () => new PatternCounter(document, parser, size, colorKey) };
}

function expandLeadingSections(
  { content, document, createCounter }: ParsedContent,
  sectionCount: number,
  options: ExpandOptions,
): SectionExpansion[] {
  const counter = createCounter();
  const getCheckedRows = memoize(() => indexCheckedRows(checkWithCounters(document, [counter])));
  let contexts = counter.initialContexts;
  return content.sections.slice(0, sectionCount).flatMap((section, sectionIndex) => {
    const previousBlocks = document.sections[sectionIndex - 1]?.blocks ?? [];
    const documentSection = document.sections[sectionIndex];
    contexts = counter.startSection(
      previousBlocks.reduce((current, block) => counter.countBlock(current, block), contexts),
      documentSection?.name ?? '',
    );
    return documentSection
      ? createExpansion({ counter, getCheckedRows }, contexts, section, documentSection, options)
      : [];
  });
}

/**
 * Expands the rows of `content.sections[sectionIndex]` into stitches, on demand. Rows before the requested one are only
 * counted. Equal rows on an equal previous row share one `stitches` array.
 *
 * @throws {PatternError} for a pattern beyond the input limits, here or in `expandRow`.
 */
export function expandSection(
  content: PatternContent,
  sectionIndex: number,
  options: ExpandOptions = {},
): SectionExpansion {
  return createSectionExpander(content)(sectionIndex, options);
}

/** Parses `content` once, for several calls of `expandSection`. */
export function createSectionExpander(content: PatternContent): SectionExpander {
  const parsedContent = parseContent(content);
  return (sectionIndex, options = {}) => {
    const expansion = expandLeadingSections(parsedContent, sectionIndex + 1, options)[sectionIndex];
    if (!expansion) {
      throw new RangeError(`sectionIndex must be below ${content.sections.length}, received ${sectionIndex}`);
    }
    return expansion;
  };
}

/** Returns `expandSection` of every section, parsing the pattern once. */
export function expandSections(content: PatternContent, options: ExpandOptions = {}): SectionExpansion[] {
  return expandLeadingSections(parseContent(content), content.sections.length, options);
}
