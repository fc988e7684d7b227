import type { NumberRange } from './yarnWeights';

/** The circumference of a head or a hand, or the length of a foot. */
export interface BodySize {
  kind: 'head' | 'hand' | 'foot';
  name: string;
  rangeCm: NumberRange;
  /** Of a head: the depth of a hat from its crown to the middle of the ear. */
  hatDepthCm?: number;
}

export interface ItemSize {
  kind: 'blanket' | 'scarf';
  name: string;
  widthCm: number;
  lengthCm: number;
}

/**
 * From the Craft Yarn Council's size charts, except the two smallest hands (purlsandpixels.com), the feet
 * (blitzresults.com) and the hat depths (treasurie.com).
 */
export const BODY_SIZES: readonly BodySize[] = [
  { kind: 'head', name: 'preemie', rangeCm: [23, 30.5], hatDepthCm: 10.2 },
  { kind: 'head', name: 'baby', rangeCm: [35.5, 40.5], hatDepthCm: 14 },
  { kind: 'head', name: 'toddler', rangeCm: [40.5, 46], hatDepthCm: 15.2 },
  { kind: 'head', name: 'child', rangeCm: [45.5, 51], hatDepthCm: 16.5 },
  { kind: 'head', name: 'tween', rangeCm: [51, 56], hatDepthCm: 17.8 },
  { kind: 'head', name: 'woman', rangeCm: [53, 58.5], hatDepthCm: 19.1 },
  { kind: 'head', name: 'man', rangeCm: [56, 61], hatDepthCm: 20.3 },
  { kind: 'hand', name: '0-3 months', rangeCm: [7.6, 10.2] },
  { kind: 'hand', name: '6 months-3 years', rangeCm: [10.2, 14] },
  { kind: 'hand', name: 'child 2-4 years', rangeCm: [13, 13] },
  { kind: 'hand', name: 'child 4-6 years', rangeCm: [15, 15] },
  { kind: 'hand', name: 'child 6-8 years', rangeCm: [16.5, 16.5] },
  { kind: 'hand', name: 'woman S', rangeCm: [18, 18] },
  { kind: 'hand', name: 'woman M', rangeCm: [19, 19] },
  { kind: 'hand', name: 'woman L', rangeCm: [20.5, 20.5] },
  { kind: 'hand', name: 'man S', rangeCm: [20.5, 20.5] },
  { kind: 'hand', name: 'man M', rangeCm: [21.5, 21.5] },
  { kind: 'hand', name: 'man L', rangeCm: [23.5, 23.5] },
  { kind: 'foot', name: '0-2 months', rangeCm: [8.9, 9.8] },
  { kind: 'foot', name: '1-3 months', rangeCm: [10.2, 10.2] },
  { kind: 'foot', name: '3-6 months', rangeCm: [10.5, 10.5] },
  { kind: 'foot', name: '6-9 months', rangeCm: [11.1, 11.1] },
  { kind: 'foot', name: '9-11 months', rangeCm: [11.4, 11.4] },
  { kind: 'foot', name: '10-12 months', rangeCm: [12.1, 12.1] },
  { kind: 'foot', name: '13-15 months', rangeCm: [12.7, 12.7] },
  { kind: 'foot', name: '16-18 months', rangeCm: [13.3, 13.3] },
  { kind: 'foot', name: '21-24 months', rangeCm: [14.3, 14.3] },
];

/**
 * Customary finished sizes, which vary between authors. From sarahmaker.com, cycrochet.com, mimixiongshop.com,
 * planetshoup.com, thisiscrochet.com, gitrdonencrochet.blogspot.com, sewguide.com and GingerKiwi's YarnHelp.
 */
export const ITEM_SIZES: readonly ItemSize[] = [
  { kind: 'blanket', name: 'lovey', widthCm: 30.5, lengthCm: 30.5 },
  { kind: 'blanket', name: 'stroller', widthCm: 76.2, lengthCm: 91.4 },
  { kind: 'blanket', name: 'security', widthCm: 40.6, lengthCm: 40.6 },
  { kind: 'blanket', name: 'preemie', widthCm: 50.8, lengthCm: 50.8 },
  { kind: 'blanket', name: 'baby square', widthCm: 91.4, lengthCm: 91.4 },
  { kind: 'blanket', name: 'crib', widthCm: 114.3, lengthCm: 152.4 },
  { kind: 'blanket', name: 'toddler or lapghan', widthCm: 91.4, lengthCm: 121.9 },
  { kind: 'blanket', name: 'child', widthCm: 106.7, lengthCm: 121.9 },
  { kind: 'blanket', name: 'throw', widthCm: 132.1, lengthCm: 152.4 },
  { kind: 'blanket', name: 'twin (mattress top only)', widthCm: 121.9, lengthCm: 198.1 },
  { kind: 'blanket', name: 'double (mattress top only)', widthCm: 152.4, lengthCm: 198.1 },
  { kind: 'blanket', name: 'queen (mattress top only)', widthCm: 167.6, lengthCm: 213.4 },
  { kind: 'blanket', name: 'king (mattress top only)', widthCm: 203.2, lengthCm: 213.4 },
  { kind: 'blanket', name: 'twin (with overhang)', widthCm: 167.6, lengthCm: 228.6 },
  { kind: 'blanket', name: 'double (with overhang)', widthCm: 203.2, lengthCm: 228.6 },
  { kind: 'scarf', name: 'child', widthCm: 12.7, lengthCm: 152.4 },
  { kind: 'scarf', name: 'adult S/M', widthCm: 17.8, lengthCm: 177.8 },
  { kind: 'scarf', name: 'adult L/XL', widthCm: 20.3, lengthCm: 203.2 },
  { kind: 'scarf', name: 'adult extra long', widthCm: 20.3, lengthCm: 254 },
  { kind: 'scarf', name: 'stole', widthCm: 50.8, lengthCm: 177.8 },
];

export type StandardSize = BodySize | ItemSize;

/** Returns the key that `Assembly.fit` uses, such as "head woman". */
export function getSizeKey({ kind, name }: StandardSize): string {
  return `${kind} ${name}`;
}

export function findStandardSize(key: string | undefined): StandardSize | undefined {
  return [...BODY_SIZES, ...ITEM_SIZES].find((size) => getSizeKey(size) === key);
}
