/** The plain stitches, from shortest to tallest. Ids use US terms whatever the terms of the pattern. */
export const BASE_STITCH_IDS = ['sc', 'hdc', 'dc', 'tr', 'dtr', 'trtr'] as const;
export type BaseStitchId = (typeof BASE_STITCH_IDS)[number];

/** The turning chain of a treble. A longer chain usually has another purpose. */
export const MAX_TURNING_CHAIN_LENGTH = 4;

type CommonBaseStitchId = 'sc' | 'hdc' | 'dc' | 'tr';

export type StitchId =
  | BaseStitchId
  | `${'fp' | 'bp' | 'e' | 'f'}${CommonBaseStitchId}`
  | `${CommonBaseStitchId}${2 | 3}tog`
  | 'ch'
  | 'slst'
  | 'revsc'
  | 'inc'
  | 'dec'
  | 'invdec'
  | 'bobble'
  | 'popcorn'
  | 'puff'
  | 'cluster'
  | 'shell'
  | 'vst'
  | 'picot'
  | 'spike'
  | 'loop'
  | 'mr'
  | 'custom';

export interface StitchTerm {
  name: string;
  abbreviation: string;
}

export interface StitchDefinition {
  /** A variant without an entry of its own, such as dc5tog or "hdc inc", has the id of the nearest entry. */
  id: StitchId;
  group: 'basic' | 'extended' | 'foundation' | 'post' | 'increase' | 'decrease' | 'special' | 'ring';
  terms: Record<'US' | 'UK', StitchTerm>;
  consumedCount: number;
  /** `null` when only the pattern's own definition gives the count, as for a shell. */
  producedCount: number | null;
  /** In chains, as the length of the usual turning chain: 1 for sc, 3 for dc. */
  height: number;
  /** The plain stitch that this stitch is made of. `null` for a chain, and for inc and dec, which follow the row. */
  baseId: BaseStitchId | null;
  post: 'front' | 'back' | null;
}

type TermPair = [name: string, abbreviation: string];

function defineStitch(id: StitchId, us: TermPair, uk: TermPair, fields: Partial<StitchDefinition>): StitchDefinition {
  return {
    id,
    group: 'basic',
    terms: { US: { name: us[0], abbreviation: us[1] }, UK: { name: uk[0], abbreviation: uk[1] } },
    consumedCount: 1,
    producedCount: 1,
    height: 1,
    baseId: null,
    post: null,
    ...fields,
  };
}

function defineBaseStitch(id: BaseStitchId, us: TermPair, uk: TermPair): StitchDefinition {
  return defineStitch(id, us, uk, { baseId: id, height: BASE_STITCH_IDS.indexOf(id) + 1 });
}

/** Defines a stitch whose US and UK terms are the same. */
function defineSharedStitch(id: StitchId, term: TermPair, fields: Partial<StitchDefinition>): StitchDefinition {
  return defineStitch(id, term, term, { group: 'special', ...fields });
}

/** Derives a stitch from `base`. In `templates`, `$` stands for the name or the abbreviation of `base`. */
export function deriveStitch(
  base: StitchDefinition,
  templates: TermPair,
  fields: Partial<StitchDefinition>,
): StitchDefinition {
  const deriveTerm = ({ name, abbreviation }: StitchTerm): StitchTerm => ({
    name: templates[0].replace('$', name),
    abbreviation: templates[1].replace('$', abbreviation),
  });
  return { ...base, terms: { US: deriveTerm(base.terms.US), UK: deriveTerm(base.terms.UK) }, ...fields };
}

function getCommonBaseId({ baseId }: StitchDefinition): CommonBaseStitchId {
  return baseId === 'dtr' || baseId === 'trtr' ? 'tr' : (baseId ?? 'sc');
}

export function derivePostStitch(base: StitchDefinition, post: 'front' | 'back'): StitchDefinition {
  const prefix = post === 'front' ? 'fp' : 'bp';
  const id = `${prefix}${getCommonBaseId(base)}` as const;
  return deriveStitch(base, [`${post} post $`, `${prefix.toUpperCase()}$`], { id, group: 'post', post });
}

export function deriveExtendedStitch(base: StitchDefinition): StitchDefinition {
  return deriveStitch(base, ['extended $', 'e$'], { id: `e${getCommonBaseId(base)}`, group: 'extended' });
}

export function deriveFoundationStitch(base: StitchDefinition): StitchDefinition {
  const id = `f${getCommonBaseId(base)}` as const;
  return deriveStitch(base, ['foundation $', 'f$'], { id, group: 'foundation', consumedCount: 0 });
}

/** Derives the decrease that works `consumedCount` stitches of `base` together. */
export function deriveTogetherStitch(base: StitchDefinition, consumedCount: number): StitchDefinition {
  const id = `${getCommonBaseId(base)}${consumedCount === 2 ? 2 : 3}tog` as const;
  const templates: TermPair = [`$ ${consumedCount} together`, `$${consumedCount}tog`];
  return deriveStitch(base, templates, { id, group: 'decrease', consumedCount });
}

/** Derives "hdc inc" or "dc dec" from `base` and the inc or dec in `shaping`. */
export function deriveShapingStitch(base: StitchDefinition, shaping: StitchDefinition): StitchDefinition {
  const { id, group, consumedCount, producedCount, terms } = shaping;
  const templates: TermPair = [`$ ${terms.US.name}`, `$ ${terms.US.abbreviation}`];
  return deriveStitch(base, templates, { id, group, consumedCount, producedCount });
}

const sc = defineBaseStitch('sc', ['single crochet', 'sc'], ['double crochet', 'dc']);
const hdc = defineBaseStitch('hdc', ['half double crochet', 'hdc'], ['half treble', 'htr']);
const dc = defineBaseStitch('dc', ['double crochet', 'dc'], ['treble', 'tr']);
const tr = defineBaseStitch('tr', ['treble crochet', 'tr'], ['double treble', 'dtr']);

export const STITCHES: Readonly<Record<StitchId, StitchDefinition>> = {
  ch: defineSharedStitch('ch', ['chain', 'ch'], { group: 'basic', consumedCount: 0, producedCount: 0, height: 0 }),
  slst: defineStitch('slst', ['slip stitch', 'sl st'], ['slip stitch', 'ss'], { height: 0 }),
  sc,
  hdc,
  dc,
  tr,
  dtr: defineBaseStitch('dtr', ['double treble crochet', 'dtr'], ['triple treble', 'trtr']),
  trtr: defineBaseStitch('trtr', ['triple treble crochet', 'trtr'], ['quadruple treble', 'qtr']),
  esc: deriveExtendedStitch(sc),
  ehdc: deriveExtendedStitch(hdc),
  edc: deriveExtendedStitch(dc),
  etr: deriveExtendedStitch(tr),
  fsc: deriveFoundationStitch(sc),
  fhdc: deriveFoundationStitch(hdc),
  fdc: deriveFoundationStitch(dc),
  ftr: deriveFoundationStitch(tr),
  fpsc: derivePostStitch(sc, 'front'),
  bpsc: derivePostStitch(sc, 'back'),
  fphdc: derivePostStitch(hdc, 'front'),
  bphdc: derivePostStitch(hdc, 'back'),
  fpdc: derivePostStitch(dc, 'front'),
  bpdc: derivePostStitch(dc, 'back'),
  fptr: derivePostStitch(tr, 'front'),
  bptr: derivePostStitch(tr, 'back'),
  inc: defineSharedStitch('inc', ['increase', 'inc'], { group: 'increase', producedCount: 2 }),
  dec: defineSharedStitch('dec', ['decrease', 'dec'], { group: 'decrease', consumedCount: 2 }),
  invdec: defineSharedStitch('invdec', ['invisible decrease', 'invdec'], { group: 'decrease', consumedCount: 2 }),
  sc2tog: deriveTogetherStitch(sc, 2),
  sc3tog: deriveTogetherStitch(sc, 3),
  hdc2tog: deriveTogetherStitch(hdc, 2),
  hdc3tog: deriveTogetherStitch(hdc, 3),
  dc2tog: deriveTogetherStitch(dc, 2),
  dc3tog: deriveTogetherStitch(dc, 3),
  tr2tog: deriveTogetherStitch(tr, 2),
  tr3tog: deriveTogetherStitch(tr, 3),
  revsc: deriveStitch(sc, ['reverse $', 'rev $'], { id: 'revsc', group: 'special' }),
  bobble: defineSharedStitch('bobble', ['bobble', 'bo'], { baseId: 'dc', height: 3 }),
  popcorn: defineSharedStitch('popcorn', ['popcorn', 'pc'], { baseId: 'dc', height: 3 }),
  puff: defineSharedStitch('puff', ['puff stitch', 'puff'], { baseId: 'hdc', height: 2 }),
  cluster: defineSharedStitch('cluster', ['cluster', 'cl'], { baseId: 'dc', height: 3 }),
  shell: defineSharedStitch('shell', ['shell', 'sh'], { baseId: 'dc', height: 3, producedCount: null }),
  vst: defineSharedStitch('vst', ['V-stitch', 'V-st'], { baseId: 'dc', height: 3, producedCount: 2 }),
  picot: defineSharedStitch('picot', ['picot', 'p'], { consumedCount: 0, producedCount: 0 }),
  spike: defineSharedStitch('spike', ['spike stitch', 'spike'], { baseId: 'sc' }),
  loop: defineSharedStitch('loop', ['loop stitch', 'lp st'], { baseId: 'sc' }),
  mr: defineSharedStitch('mr', ['magic ring', 'MR'], { group: 'ring', consumedCount: 0, producedCount: 0, height: 0 }),
  custom: defineSharedStitch('custom', ['special stitch', 'special st'], { producedCount: null }),
};

/** Three stitches in one, the W of letter shorthand. */
export const TRIPLE_INCREASE: StitchDefinition = { ...STITCHES.inc, producedCount: 3 };
