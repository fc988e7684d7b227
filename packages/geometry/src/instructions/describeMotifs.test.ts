import { formatSection } from '@crochet/pattern';
import { describe, expect, it } from 'vitest';

import { listWorkedPieces } from '../assembly/listWorkedPieces';
import { createPattern, writeRectangle } from '../source/testing/builders';

const SQUARE = writeRectangle(4, 4);

function listSectionTexts(motifs, ...otherPieces) {
  return createPattern({ pieces: [{ name: 'Square', rows: SQUARE, motifs }, ...otherPieces] }).sections.map(
    formatSection,
  );
}

describe('joining motifs', () => {
  const variants = [{}, { colors: ['B'] }];

  it.each([
    [1, 6],
    [6, 1],
  ])('lays out %i by %i motifs as one line', (columns, rows) => {
    expect(listSectionTexts({ columns, rows, variants })[2]).toContain(
      'in one line of 6. The versions go 1-2, repeated to the end.',
    );
  });

  it('counts each colorway in a section before the motif', () => {
    expect(listSectionTexts({ columns: 3, rows: 3, variants })[0]).toContain(
      'For version 2, crochet 4 squares with B in place of A.',
    );
  });

  it('ends the section of the motif with fastening off', () => {
    expect(listSectionTexts({ columns: 3, rows: 3, variants })[1]).toMatch(/Fasten off\.$/);
  });

  it('keeps the stitches with their section when a section is inserted before it', () => {
    const pattern = createPattern({
      pieces: [{ name: 'Square', rows: SQUARE, motifs: { columns: 2, rows: 2, variants } }],
    });
    expect(listWorkedPieces(pattern)[0].section.name).toBe('Square');
  });

  it('numbers the lines of a grid', () => {
    expect(listSectionTexts({ columns: 3, rows: 4, variants })[2]).toContain(
      'line 1, 1-2-1; line 2, 2-1-2; then repeat from line 1.',
    );
  });

  it('joins after the section of the last motif', () => {
    const texts = listSectionTexts(
      { columns: 2, rows: 2, variants: [{}, { piece: 'Plain square' }] },
      { name: 'Plain square', rows: SQUARE },
    );
    expect(texts.map((text) => text.includes('whipstitch'))).toEqual([false, false, false, true, false]);
  });
});
