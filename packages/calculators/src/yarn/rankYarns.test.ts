import { describe, expect, it } from 'vitest';

import { estimateDrape } from './drape';
import { FIBERS, parseFibers } from './fibers';
import { getPatternYarn } from './patternYarn';
import { rankYarns } from './rankYarns';
import { getYarnName, yarnProfileSchema } from './yarn';
import catalog from './yarns.json';

function createYarn(line, overrides = {}) {
  const fibers = parseFibers('cotton');
  return {
    brand: 'Brand',
    line,
    weight: 4,
    fibers,
    skeinGrams: 100,
    skeinMeters: 170,
    lastSeenYear: 2026,
    ...overrides,
  };
}

function rankLines(candidates, { original = {}, filters = {} } = {}) {
  return rankYarns(createYarn('original', original), candidates, filters).map(({ yarn }) => yarn.line);
}

describe('rankYarns', () => {
  it.each([
    ['weight', { weight: 3 }],
    ['length per 100 g', { skeinMeters: 200 }],
    ['fiber', { fibers: parseFibers('acrylic') }],
    ['surface', { texture: 'chenille' }],
    ['last year on sale', { lastSeenYear: 2022 }],
  ])('ranks a yarn with a different %s lower', (_, overrides) => {
    expect(rankLines([createYarn('different', overrides), createYarn('equal')])).toEqual(['equal', 'different']);
  });

  it('ranks the closer gauge higher', () => {
    const candidates = [createYarn('far', { knitGauge: 22 }), createYarn('near', { knitGauge: 18 })];

    expect(rankLines(candidates, { original: { knitGauge: 18 } })).toEqual(['near', 'far']);
  });

  it('never compares a knit gauge with a crochet gauge', () => {
    const [{ comparison }] = rankYarns(createYarn('a', { crochetGauge: 14 }), [createYarn('b', { knitGauge: 14 })]);

    expect(comparison.gauge).toBeUndefined();
  });

  it('omits a yarn that is two weights away', () => {
    expect(rankLines([createYarn('thick', { weight: 6 })])).toEqual([]);
  });

  it('omits the original itself', () => {
    expect(rankLines([createYarn('original')], { filters: { excludedName: 'Brand original' } })).toEqual([]);
  });

  it('suggests one colorway of a line', () => {
    expect(rankLines([createYarn('Soft'), createYarn('Soft Prints')])).toEqual(['Soft']);
  });

  it('ranks an equal length above an equal weight label', () => {
    const candidates = [createYarn('same label', { skeinMeters: 230 }), createYarn('same length', { weight: 3 })];

    expect(rankLines(candidates)).toEqual(['same length', 'same label']);
  });

  it('ranks an unknown fiber below an unrelated one', () => {
    const candidates = ['unknown', 'acrylic'].map((text) => createYarn(text, { fibers: parseFibers(text) }));

    expect(rankLines(candidates)).toEqual(['acrylic', 'unknown']);
  });

  it('replaces cotton with acrylic rather than with wool', () => {
    const candidates = ['wool', 'acrylic'].map((text) => createYarn(text, { fibers: parseFibers(text) }));

    expect(rankLines(candidates)).toEqual(['acrylic', 'wool']);
  });

  it('takes the surface from the name of a line', () => {
    expect(rankLines([createYarn('Ethereal Eyelash'), createYarn('Plain')])).toEqual(['Plain', 'Ethereal Eyelash']);
  });

  it('treats animal fibers and unknown fibers as wool', () => {
    const candidates = ['90% acrylic 10% merino', 'alpaca', 'unknown', 'acrylic'].map((text) =>
      createYarn(text, { fibers: parseFibers(text) }),
    );

    expect(rankLines(candidates, { filters: { isWoolFree: true } })).toEqual(['acrylic']);
  });

  it('requires half of the yarn to be of the chosen fiber', () => {
    const candidates = ['80% acrylic 20% wool', 'merino'].map((text) =>
      createYarn(text, { fibers: parseFibers(text) }),
    );

    expect(rankLines(candidates, { filters: { fiberFamily: 'wool' } })).toEqual(['merino']);
  });

  it('requires a yarn to be known as machine washable', () => {
    const candidates = [createYarn('unknown'), createYarn('washable', { isMachineWashable: true })];

    expect(rankLines(candidates, { filters: { isMachineWashable: true } })).toEqual(['washable']);
  });
});

describe('the catalog', () => {
  it('has a valid profile for every yarn', () => {
    expect(catalog.filter((yarn) => !yarnProfileSchema.safeParse(yarn).success)).toEqual([]);
  });

  it('has unique names', () => {
    expect(new Set(catalog.map(getYarnName)).size).toBe(catalog.length);
  });

  it('names only known fibers', () => {
    expect(catalog.flatMap(({ fibers }) => fibers).filter(({ name }) => !FIBERS.has(name))).toEqual([]);
  });

  it('replaces a chenille with chenilles', () => {
    const original = catalog.find((yarn) => getYarnName(yarn) === 'Bernat Blanket');

    const suggestions = rankYarns(original, catalog, { excludedName: 'Bernat Blanket' }).slice(0, 3);

    expect(suggestions.map(({ yarn }) => yarn.texture)).toEqual(['chenille', 'chenille', 'chenille']);
  });
});

it.each([
  ['75% Merino Wool, 25% polyamide', { merino: 75, nylon: 25 }],
  ['cotton 60 % / acrylic 40 %', { cotton: 60, acrylic: 40 }],
  ['75/25 wool nylon', { wool: 75, nylon: 25 }],
  ['52,5% cotton 47,5% rayon from bamboo', { cotton: 52.5, bamboo: 47.5 }],
  ['wool and alpaca blend', { wool: 50, alpaca: 50 }],
])('parses the fibers of "%s"', (text, expected) => {
  expect(Object.fromEntries(parseFibers(text).map(({ name, percentage }) => [name, percentage]))).toEqual(expected);
});

it.each([
  ['cotton', 'low'],
  ['acrylic', 'medium'],
  ['bamboo', 'high'],
  ['', undefined],
])('estimates the drape of "%s" as %s', (text, expected) => {
  expect(estimateDrape({ weight: 4, fibers: parseFibers(text) })).toBe(expected);
});

describe('getPatternYarn', () => {
  const content = {
    yarnWeight: 4,
    hookMm: 3.5,
    termsStyle: 'US',
    gauge: { stitches: 19, rows: 20, sizeCm: 10, stitchName: 'sc' },
    notes: [],
    materials: [{ name: 'Polyester stuffing' }, { name: 'Worsted cotton yarn' }],
  };

  it('takes the fiber from the yarn and not from the stuffing', () => {
    expect(getPatternYarn(content).fibers).toEqual([{ name: 'cotton', percentage: 100 }]);
  });

  it('does not take a color for a fiber', () => {
    const materials = [{ name: 'Cotton yarn in linen (A)', colorKey: 'A' }];

    expect(getPatternYarn({ ...content, materials }).fibers).toEqual([{ name: 'cotton', percentage: 100 }]);
  });

  it('ignores a gauge that was worked with a small hook', () => {
    expect(getPatternYarn(content).crochetGauge).toBeUndefined();
  });
});
