import type { Detail, EmbroideryShape, PatternContent } from '@crochet/pattern';

import { getEmbroideryWidth } from '../assembly/details/embroidery';
import { listLocations } from '../assembly/locations';
import { getStitchSize } from '../measurement/stitchSize';
import { spellNumber, formatQuantity, formatStitches, joinWords } from './wording';

type Embroidery = Extract<Detail, { kind: 'embroidery' }>;

const PLURAL_ENDING = /[^s]s$/;

const EMBROIDERY_WORDING: Record<EmbroideryShape, [noun: string, method: string]> = {
  eye: ['eye', 'upright satin stitches, side by side'],
  sleepingEye: ['closed eye', 'a loose straight stitch, pulled down into a curve and caught at the middle'],
  happyEye: ['smiling eye', 'a loose straight stitch, pushed up into an arch and caught at the middle'],
  nose: ['nose', 'satin stitches that fan upwards from one point'],
  noseAndMouth: [
    'nose',
    'satin stitches that fan upwards from one point. Below it, add a short upright stitch and a curve to each side for the mouth',
  ],
  smile: ['smile', 'a loose straight stitch, pulled down into a curve and caught at the middle'],
  whiskers: ['whiskers', 'three straight stitches that fan outwards'],
  eyebrow: ['eyebrow', 'one slanting straight stitch'],
  oval: ['oval', 'satin stitches, side by side'],
  dash: ['line', 'one horizontal straight stitch'],
  bar: ['line', 'one upright straight stitch'],
  toes: ['toes', 'two upright straight stitches'],
  cross: ['cross', 'two diagonal straight stitches'],
  star: ['star', 'six straight stitches from one centre'],
  vee: ['V shape', 'two straight stitches that meet at the bottom'],
  knot: ['dot', 'a French knot, wrapped twice'],
};
/** A longer strand on the surface sags and snags. */
const MAX_FLOAT_MM = 25;
const BACKSTITCH_METHODS: Partial<Record<EmbroideryShape, string>> = {
  sleepingEye: 'short backstitches in a shallow U',
  happyEye: 'short backstitches in an arch',
  smile: 'short backstitches in a shallow U',
  dash: 'a horizontal line of short backstitches',
  bar: 'an upright line of short backstitches',
};

/** Backstitch replaces a long float, and on anything for a baby every float that could catch a finger. */
function describeMethod(shape: EmbroideryShape, width: number, content: PatternContent): string {
  const avoidsFloat = content.category === 'baby' || width * getStitchSize(content).widthMm > MAX_FLOAT_MM;
  const [, usualMethod] = EMBROIDERY_WORDING[shape];
  return avoidsFloat ? (BACKSTITCH_METHODS[shape] ?? usualMethod) : usualMethod;
}

function describeOutlineSize(lines: Exclude<Embroidery['shape'], string>): string {
  const [width = 1, height = 1] = [0, 1].map((axis) => {
    const coordinates = lines.flat().map((point) => point[axis] ?? 0);
    return Math.max(...coordinates) - Math.min(...coordinates);
  });
  if (width === 0 || height === 0) return `${formatStitches(width + height)} long`;
  return `${formatStitches(width)} wide and ${formatStitches(height)} tall`;
}

/** Returns "two eyes", "the nostrils", or "14 seeds" where the position does not imply the number. */
function describeSubject({ shape, name, at }: Embroidery, count: number): string {
  const noun = name ?? (typeof shape === 'string' ? EMBROIDERY_WORDING[shape][0] : 'markings');
  if (!name && !PLURAL_ENDING.test(noun)) return formatQuantity(count, noun);
  const isSpread = listLocations(at).some(({ around, scatter }) => around ?? scatter);
  return `${isSpread ? spellNumber(count) : 'the'} ${noun}`;
}

/** Returns the instruction for `count` copies of `embroidery` at the phrase `position`. */
export function describeEmbroidery(
  embroidery: Embroidery,
  count: number,
  position: string,
  content: PatternContent,
): string {
  const { shape, size, color } = embroidery;
  const subject = describeSubject(embroidery, count);
  const opening = `With ${color ?? 'dark brown embroidery thread'}, embroider ${subject} ${position}.`;
  if (typeof shape !== 'string') {
    return `${opening} Follow the picture, in backstitch, about ${describeOutlineSize(shape)}.`;
  }
  const width = getEmbroideryWidth(shape, size);
  const singlePronoun = PLURAL_ENDING.test(subject) ? 'them' : 'it';
  const repeatedPronoun = shape === 'whiskers' || shape === 'toes' ? 'each set' : 'each';
  return joinWords(
    `${opening} Make ${count > 1 ? repeatedPronoun : singlePronoun}`,
    shape !== 'knot' && `about ${formatStitches(width)} ${shape === 'bar' ? 'long' : 'wide'},`,
    `with ${describeMethod(shape, width, content)}.`,
  );
}
