import { getItem } from '../math/lists';

export type NumberRange = readonly [minimum: number, maximum: number];

export interface YarnWeight {
  weight: number;
  name: string;
  /** The name that is printed in a list of materials. */
  commonName: string;
  regionalNames: Record<'US' | 'UK' | 'AU', readonly string[]>;
  /** Stitches in 4 in, of dc for lace and of sc otherwise. 0 and `Infinity` mark the open end of a range. */
  crochetGauge: NumberRange;
  knitGauge: NumberRange;
  hookMm: NumberRange;
  wrapsPerInch: NumberRange;
  metersPer100g: number;
}

/**
 * Names, gauges, hooks and wraps per inch are the Craft Yarn Council's Standard Yarn Weight System. UK and Australian
 * names are conventions. `metersPer100g` is the median of 469 commercial yarns.
 */
export const YARN_WEIGHTS: readonly YarnWeight[] = [
  {
    weight: 0,
    name: 'Lace',
    commonName: 'Lace-weight',
    regionalNames: { US: ['lace', 'cobweb', 'size 10 thread'], UK: ['1 ply', '2 ply'], AU: ['2 ply'] },
    crochetGauge: [32, 42],
    knitGauge: [33, 40],
    hookMm: [1.4, 2.25],
    wrapsPerInch: [30, Infinity],
    metersPer100g: 714,
  },
  {
    weight: 1,
    name: 'Super Fine',
    commonName: 'Fingering (4 ply)',
    regionalNames: { US: ['fingering', 'sock', 'baby'], UK: ['3 ply', '4 ply'], AU: ['4 ply'] },
    crochetGauge: [21, 32],
    knitGauge: [27, 32],
    hookMm: [2.25, 3.5],
    wrapsPerInch: [14, 30],
    metersPer100g: 400,
  },
  {
    weight: 2,
    name: 'Fine',
    commonName: 'Sport',
    regionalNames: { US: ['sport', 'baby'], UK: ['5 ply', 'sport'], AU: ['5 ply'] },
    crochetGauge: [16, 20],
    knitGauge: [23, 26],
    hookMm: [3.5, 4.5],
    wrapsPerInch: [12, 18],
    metersPer100g: 300,
  },
  {
    weight: 3,
    name: 'Light',
    commonName: 'DK',
    regionalNames: { US: ['DK', 'light worsted'], UK: ['DK'], AU: ['8 ply'] },
    crochetGauge: [12, 17],
    knitGauge: [21, 24],
    hookMm: [4.5, 5.5],
    wrapsPerInch: [11, 15],
    metersPer100g: 257,
  },
  {
    weight: 4,
    name: 'Medium',
    commonName: 'Worsted (aran)',
    regionalNames: { US: ['worsted', 'afghan', 'aran'], UK: ['aran'], AU: ['10 ply'] },
    crochetGauge: [11, 14],
    knitGauge: [16, 20],
    hookMm: [5.5, 6.5],
    wrapsPerInch: [9, 12],
    metersPer100g: 170,
  },
  {
    weight: 5,
    name: 'Bulky',
    commonName: 'Chunky',
    regionalNames: { US: ['bulky', 'chunky', 'craft', 'rug'], UK: ['chunky'], AU: ['12 ply'] },
    crochetGauge: [8, 11],
    knitGauge: [12, 15],
    hookMm: [6.5, 9],
    wrapsPerInch: [6, 9],
    metersPer100g: 116,
  },
  {
    weight: 6,
    name: 'Super Bulky',
    commonName: 'Super chunky',
    regionalNames: { US: ['super bulky', 'roving'], UK: ['super chunky'], AU: ['14 ply and above'] },
    crochetGauge: [7, 9],
    knitGauge: [7, 11],
    hookMm: [9, 15],
    wrapsPerInch: [5, 6],
    metersPer100g: 80,
  },
  {
    weight: 7,
    name: 'Jumbo',
    commonName: 'Jumbo',
    regionalNames: { US: ['jumbo', 'roving'], UK: ['jumbo'], AU: [] },
    crochetGauge: [0, 6],
    knitGauge: [0, 6],
    hookMm: [15, Infinity],
    wrapsPerInch: [1, 4],
    metersPer100g: 13,
  },
];

export function getYarnWeight(weight: number): YarnWeight {
  return getItem(YARN_WEIGHTS, weight);
}
