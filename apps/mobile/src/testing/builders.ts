export function createProject(overrides = {}) {
  return { name: 'Scarf', status: 'active', patternId: null, createdAt: '2027-01-01T00:00:00.000Z', ...overrides };
}

export function createPosition(overrides) {
  return {
    sectionId: null,
    copyIndex: 0,
    rowId: null,
    repeatIndex: 0,
    rowNumber: 1,
    stepIndex: 0,
    stitchIndex: 0,
    isRowComplete: false,
    repeatRowCounts: {},
    countedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
