import type { Detail, EmbroideryShape } from '@crochet/pattern';

import { getEmbroideryWidth } from '../assembly/details/embroidery';
import { listLocations } from '../assembly/locations';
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
export function describeEmbroidery(embroidery: Embroidery, count: number, position: string): string {
  const { shape, size, color } = embroidery;
  const subject = describeSubject(embroidery, count);
  const opening = `With ${color ?? 'dark brown embroidery thread'}, embroider ${subject} ${position}.`;
  if (typeof shape !== 'string') {
    return `${opening} Follow the picture, in backstitch, about ${describeOutlineSize(shape)}.`;
  }
  const singlePronoun = PLURAL_ENDING.test(subject) ? 'them' : 'it';
  const repeatedPronoun = shape === 'whiskers' || shape === 'toes' ? 'each set' : 'each';
  return joinWords(
    `${opening} Make ${count > 1 ? repeatedPronoun : singlePronoun}`,
    shape !== 'knot' &&
      `about ${formatStitches(getEmbroideryWidth(shape, size))} ${shape === 'bar' ? 'long' : 'wide'},`,
    `with ${EMBROIDERY_WORDING[shape][1]}.`,
  );
}
