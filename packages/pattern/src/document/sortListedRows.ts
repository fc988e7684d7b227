import type { DocumentBlock, DocumentRow } from './patternDocument';

function getFirstNumber({ rowNumbers }: DocumentRow): number {
  return rowNumbers[0] ?? 0;
}

function hasGap(block: DocumentBlock): block is DocumentRow {
  return block.kind === 'row' && (block.rowNumbers.at(-1) ?? 0) - getFirstNumber(block) >= block.rowNumbers.length;
}

/** Splits "Rnds 3, 4 and 6" into "Rnds 3, 4" and "Rnd 6", which share its text. */
function splitAtGaps(row: DocumentRow): DocumentRow[] {
  const parts: DocumentRow[] = [];
  for (const rowNumber of row.rowNumbers) {
    const partNumbers = parts.at(-1)?.rowNumbers;
    if (partNumbers?.at(-1) === rowNumber - 1) {
      partNumbers.push(rowNumber);
    } else {
      parts.push({ ...row, rowNumbers: [rowNumber] });
    }
  }
  return parts;
}

/** Moves the later rows of a list such as "Rnds 3, 5 and 7" behind rounds 4 and 6, which are written after it. */
export function sortListedRows(blocks: DocumentBlock[]): DocumentBlock[] {
  if (!blocks.some(hasGap)) {
    return blocks;
  }
  const writtenNumbers = new Set(
    blocks.flatMap((block) => (block.kind === 'row' && block.isNumbered ? block.rowNumbers : [])),
  );
  const sorted: DocumentBlock[] = [];
  const deferredParts: DocumentRow[] = [];
  const takePartAfter = (row: DocumentRow): DocumentRow | undefined => {
    const index = deferredParts.findIndex((part) => getFirstNumber(part) - 1 === row.rowNumbers.at(-1));
    return index === -1 ? undefined : deferredParts.splice(index, 1)[0];
  };
  for (const block of blocks) {
    if (block.kind === 'step') {
      sorted.push(block);
      continue;
    }
    const [firstPart, ...laterParts] = splitAtGaps(block);
    const isSplit = laterParts.every((part) => writtenNumbers.has(getFirstNumber(part) - 1));
    deferredParts.push(...(isSplit ? laterParts : []));
    for (let row = isSplit ? firstPart : block; row; row = takePartAfter(row)) {
      sorted.push(row);
    }
  }
  return [...sorted, ...deferredParts];
}
