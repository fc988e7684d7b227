import type { PatternDocument } from '../document/patternDocument';
import { createRowParser, type RowParser } from '../parser/createRowParser';
import type { CountOptions } from './countOptions';
import { PatternCounter } from './PatternCounter';

const MAX_SIZE_COUNT = 16;

function inferSizeCount({ sections }: PatternDocument, parser: RowParser): number {
  let sizeCount = 1;
  for (const { blocks } of sections) {
    for (const { kind, text } of blocks) {
      sizeCount = kind === 'row' ? Math.max(sizeCount, parser.parse(text).sizeCount) : sizeCount;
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
