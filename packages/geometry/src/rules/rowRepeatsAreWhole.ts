import { toPatternDocument } from '@crochet/pattern';

import type { ContentRule } from './contentRule';

/** A range such as "Rows 7-19: Repeat Rows 2-6" does not say that it ends within a pass, so it must not. */
export const checkRowRepeatsAreWhole: ContentRule = (content) =>
  toPatternDocument(content).sections.flatMap(({ name, blocks }) =>
    blocks.flatMap((block) => {
      if (block.kind !== 'row' || !block.reference) return [];
      const rowCount = block.rowNumbers.length;
      const passLength = block.reference.targets.length;
      if (passLength === 0 || rowCount % passLength === 0) return [];
      return {
        sectionName: name,
        rowIndex: block.rowNumbers[0],
        message: `repeats ${passLength} rows over a range of ${rowCount}; write the last ${rowCount % passLength} as a range of their own`,
      };
    }),
  );
