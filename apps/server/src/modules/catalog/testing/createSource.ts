export function createRows(rowCount = 8) {
  return `With A, ch 11.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (10)
Rows 2-${rowCount}: Ch 1, sc in each st across, turn. (10)`;
}

/** Returns a source that passes the content rules. Patterns of one category must differ in `rows`. */
export function createSource({ rows = createRows(), ...overrides } = {}) {
  return {
    title: 'Mug Mat',
    description: 'A small square for under a mug. It takes one stitch.',
    difficulty: 'beginner',
    access: 'free',
    yarn: { weight: 4, fiber: 'cotton' },
    hookMm: 5,
    colors: { A: { name: 'cream', hex: '#f2e8d5' } },
    stitchMultiple: { multiple: 1, offset: 0 },
    pieces: [{ name: 'Mat', rows }],
    ...overrides,
  };
}
