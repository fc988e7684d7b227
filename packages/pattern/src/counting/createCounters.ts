import { MAX_SIZE_COUNT } from '../document/limits';
import type { PatternDocument } from '../document/patternDocument';
import { createRowParser, type RowParser } from '../parser/createRowParser';
import type { CountOptions } from './countOptions';
import { PatternCounter } from './PatternCounter';
import { mayListRowCounts } from './selectRangeTotals';

function inferSizeCount({ sections }: PatternDocument, parser: RowParser): number {
  let sizeCount = 1;
  for (const { blocks } of sections) {
    for (const row of blocks.filter((block) => block.kind === 'row')) {
      const parsed = parser.parse(row.text);
      sizeCount = parsed.sizeCount <= sizeCount || mayListRowCounts(row, parsed.totals) ? sizeCount : parsed.sizeCount;
    }
  }
  return Math.min(sizeCount, MAX_SIZE_COUNT);
}

/** Creates one counter for each size of `document`. The first is that of the selected size. */
export function createCounters(
  document: PatternDocument,
  options: CountOptions,
): [PatternCounter, ...PatternCounter[]] {
  const { specialStitches, sizeNames } = document;
  const declaredParser = createRowParser(options, specialStitches, sizeNames.length);
  const sizeCount = inferSizeCount(document, declaredParser);
  // Once "in next 5 (7) sts" shows that there are two sizes, "ch 21 (25)" is a size list too.
  const parser =
    sizeCount === 2 && sizeNames.length !== 2 ? createRowParser(options, specialStitches, 2) : declaredParser;
  const createCounter = (sizeIndex: number): PatternCounter =>
    new PatternCounter(document, parser, { sizeIndex, sizeCount }, options.colors?.[0]?.key ?? null);
  const { sizeIndex: selectedIndex = 0 } = options;
  const otherIndexes = Array.from({ length: sizeCount }, (_, index) => index).filter(
    (index) => index !== selectedIndex,
  );
  return [createCounter(selectedIndex), ...otherIndexes.map(createCounter)];
}
