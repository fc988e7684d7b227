import {
  BASE_STITCH_IDS,
  type BaseStitchId,
  capitalize,
  type Category,
  importSectionText,
  type Pattern,
  type PatternContent,
  type Section,
  type StitchMultiple,
} from '@crochet/pattern';
import { v5 as createUuidV5 } from 'uuid';

import { buildModel } from '../assembly/buildModel';
import { reuseWorkedPieces } from '../assembly/listWorkedPieces';
import { addInstructions } from '../instructions/addInstructions';
import { getPieceNoun } from '../instructions/wording';
import { findMaximum } from '../math/lists';
import { estimateWorkingMinutes } from '../measurement/estimateWorkingMinutes';
import { measureFinishedSize } from '../measurement/measureSize';
import { estimateGauge, GAUGE_SIZE_CM } from '../measurement/stitchSize';
import { findStandardSize } from '../tables/standardSizes';
import { listMaterials } from './listMaterials';
import { listSpecialStitches } from './listSpecialStitches';
import type { PatternSource } from './patternSource';

export interface PatternIdentity {
  slug: string;
  category: Category;
}

export interface LibraryPattern {
  slug: string;
  pattern: Pattern;
  /** The number of weeks after a server is first seeded; `null` when `pattern.publishedAt` is set. */
  scheduledWeek: number | null;
}

const PATTERN_ID_NAMESPACE = '3d5b7c0e-8f41-4a26-b9d3-6e2a1c74f580';
const SPIRAL_NOTE =
  'Work rounds in a continuous spiral unless a round says to join. Mark the first stitch of each round and move the marker up as you go.';
const SAFETY_EYES_NOTE = 'Safety eyes are small parts. For a child under three, embroider the eyes instead.';
const HAT_HEIGHT_NOTE = 'The finished height is measured over the fabric, without any brim, flaps or trimmings.';
const ADULT_SIZE = /^(wo)?man\b/;
const WORD_SEPARATOR = /[^a-z0-9]+/g;

function derivePatternId(slug: string): string {
  return createUuidV5(slug, PATTERN_ID_NAMESPACE);
}

/** Ids count within their section, so that an edit of one piece leaves the ids of the others unchanged. */
function createSection({ name, rows }: PatternSource['pieces'][number]): Section {
  const id = name.toLowerCase().replace(WORD_SEPARATOR, '-');
  let idCount = 0;
  return {
    id,
    name,
    copyCount: 1,
    ...importSectionText(rows, { termsStyle: 'US', createId: () => `${id}-${idCount++}` }),
  };
}

/** Returns the plain stitch that most rows of the first piece name. */
export function findMainStitch([section]: readonly Section[]): BaseStitchId {
  const rowWords = section?.rows.map(({ text }) => text.toLowerCase().split(WORD_SEPARATOR)) ?? [];
  const countRows = (id: BaseStitchId): number => rowWords.filter((words) => words.includes(id)).length;
  return findMaximum(BASE_STITCH_IDS, countRows);
}

function describeStitchMultiple({ multiple, offset }: StitchMultiple): string {
  const offsetText = offset === 0 ? '' : `, plus ${offset}`;
  return `For another size, use a starting chain that is a multiple of ${multiple}${offsetText}.`;
}

/** Returns "women's M" for "woman M". */
function formatSizeName(name: string): string {
  return name.replace(ADULT_SIZE, "$1men's");
}

function listNotes({ stitchMultiple, fit, notes, pieces }: PatternSource, sections: readonly Section[]): string[] {
  const size = findStandardSize(fit);
  const measure = size?.kind === 'foot' ? 'long' : 'around';
  const range = size && 'rangeCm' in size && [...new Set(size.rangeCm)].join('–');
  const hasSafetyEyes = pieces.some(({ details }) => details?.some(({ kind }) => kind === 'safetyEyes'));
  // Patchwork changes size by its number of motifs, and not by their starting chain.
  const hasMotifs = pieces.some(({ motifs }) => motifs);
  return [
    ...(size && range ? [`Size: ${formatSizeName(size.name)}, to fit a ${size.kind} ${range} cm ${measure}.`] : []),
    ...(size?.kind === 'head' ? [HAT_HEIGHT_NOTE] : []),
    ...(sections.some(({ constructionType }) => constructionType === 'spiral') ? [SPIRAL_NOTE] : []),
    ...notes,
    ...(hasSafetyEyes ? [SAFETY_EYES_NOTE] : []),
    ...(stitchMultiple && stitchMultiple.multiple > 1 && !hasMotifs ? [describeStitchMultiple(stitchMultiple)] : []),
  ];
}

/** `measureFinishedSize` measures only the first of several different items. */
function listSetNotes(content: PatternContent): string[] {
  const [first, second] = buildModel(content).items;
  return first && second ? [`The finished size is that of the ${getPieceNoun(first.root.definition)}.`] : [];
}

function createDraft(source: PatternSource, category: Category): PatternContent {
  const { title, description, difficulty, hookMm, gauge, stitchMultiple, pair, fit, view } = source;
  const sections = source.pieces.map(createSection);
  const yarnWeight = source.yarn.weight;
  return {
    title,
    description,
    category,
    difficulty,
    termsStyle: 'US',
    yarnWeight,
    hookMm,
    gauge: gauge
      ? { stitches: gauge.stitches, rows: gauge.rows, sizeCm: GAUGE_SIZE_CM, stitchName: gauge.stitch }
      : estimateGauge({ yarnWeight, hookMm }, findMainStitch(sections)),
    stitchMultiple,
    colors: Object.entries(source.colors).map(([key, { name, hex }]) => ({
      key,
      name: capitalize(name),
      hex,
    })),
    materials: [],
    notes: listNotes(source, sections),
    specialStitches: listSpecialStitches(source),
    sections,
    assembly: { pieces: source.pieces.map(({ rows, ...piece }) => piece), pair, fit, view },
  };
}

/**
 * Builds the complete pattern from its source. The size, the materials, the number of copies of each piece and the
 * steps for stuffing, eyes, sewing and embroidery are derived. Equal input gives equal ids.
 *
 * @throws {AssemblyError} When the assembly data does not fit the rows.
 * @throws {PatternError} When the rows exceed an input limit.
 */
export function compilePatternSource(source: PatternSource, { slug, category }: PatternIdentity): LibraryPattern {
  const draft = createDraft(source, category);
  const pattern: Pattern = {
    id: derivePatternId(slug),
    ...draft,
    notes: [...draft.notes, ...listSetNotes(draft)],
    finishedSize: measureFinishedSize(draft),
    materials: listMaterials(draft, source),
    workingMinutes: estimateWorkingMinutes(draft),
    sections: addInstructions(draft, source.finishing),
    source: 'curated',
    imageKey: `${slug}.webp`,
    imageSource: source.image,
    isPro: source.access === 'pro',
    publishedAt: source.published ? `${source.published}T00:00:00.000Z` : null,
  };
  reuseWorkedPieces(pattern, draft);
  return { slug, pattern, scheduledWeek: source.week ?? null };
}
