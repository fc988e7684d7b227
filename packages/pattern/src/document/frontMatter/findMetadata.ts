import {
  type Difficulty,
  type Gauge,
  type PatternContent,
  patternContentSchema,
  type StitchMultiple,
} from '../../schema/pattern';
import { foldText } from '../foldText';
import { findLengthCm } from '../referenceExtent';

type Metadata = Pick<
  PatternContent,
  'hookMm' | 'gauge' | 'yarnWeight' | 'difficulty' | 'stitchMultiple' | 'designerName' | 'sourceUrl'
>;

const MILLIMETERS = /(\d{1,2}(?:[.,]\d{1,2})?) ?mm\b(?! +(?:[a-z]+ )?(?:safety|eyes|nose|buttons?|beads?))/;
const GAUGE_STITCHES = /(\d{1,3}(?:[.,]\d+)?) ?(sts|stitches|sc|hdc|dc|htr|tr)\b/;
const GAUGE_ROWS = /(\d{1,3}(?:[.,]\d+)?) ?(?:rows|rounds|rnds)\b/;
const STITCH_MULTIPLE =
  /multiples? of ([1-9]\d{0,2})(?: ?(?:sts|stitches|chs?|chains))?(?:,? ?(?:\+|plus) ?(\d{1,3}))?/;
const DESIGNER_PREFIX = /^(?:(?:designed|design|pattern|written|created) )?by:? +|^designer: */;
/** A full stop, or the date and the comment count of a blog's byline. */
const AFTER_DESIGNER_NAME = /\.$| [|·•] .*/;
const DIFFICULTY =
  /\b(?:level|difficulty)\W+(?:[a-z]+ )??(beginner|easy|intermediate|advanced(?! beginner)|experienced)/;
const YARN_WEIGHT_NUMBER = /(?:#|\bweight:? |\bcategory |\bcyc )\(?([0-7])\b(?![.,]\d)/;
const SOURCE_URL = /^(?:(?:source|page header|page footer): *)?(https?:\/\/\S+)$/i;
const MAX_DESIGNER_WORD_COUNT = 5;

/** "Super bulky" precedes "bulky", and "light worsted" precedes "worsted". */
const YARN_WEIGHT_NAMES: readonly [name: RegExp, yarnWeight: number][] = [
  [/\bjumbo\b/, 7],
  [/\bsuper (?:bulky|chunky)\b/, 6],
  [/\b(?:bulky|chunky)\b/, 5],
  [/\b(?:dk|double knit(?:ting)?|light worsted)\b/, 3],
  [/\b(?:worsted|aran weight|medium weight)\b/, 4],
  [/\bsport\b/, 2],
  [/\b(?:fingering|sock (?:weight|yarn))\b/, 1],
  [/\blace ?weight\b/, 0],
];

const DIFFICULTIES: Readonly<Record<string, Difficulty>> = {
  beginner: 'beginner',
  easy: 'easy',
  intermediate: 'intermediate',
  advanced: 'advanced',
  experienced: 'advanced',
};

function parsePositiveDecimal(text: string | undefined): number | undefined {
  const value = Number(text?.replace(',', '.'));
  return value > 0 ? value : undefined;
}

/** Returns each paragraph that matches `keyword`, joined with the next, which holds the value under a heading. */
function findPassages(foldedNotes: string[], keyword: RegExp): string[] {
  return foldedNotes.flatMap((note, index) => (keyword.test(note) ? `${note}\n${foldedNotes[index + 1] ?? ''}` : []));
}

function findHookMm(foldedNotes: string[]): number | undefined {
  return parsePositiveDecimal(MILLIMETERS.exec(findPassages(foldedNotes, /\bhooks?\b/).join('\n'))?.[1]);
}

function parseGauge(passage: string): Gauge | undefined {
  const [, stitchText, stitchName] = GAUGE_STITCHES.exec(passage) ?? [];
  const stitches = parsePositiveDecimal(stitchText);
  const rows = parsePositiveDecimal(GAUGE_ROWS.exec(passage)?.[1]);
  const sizeCm = findLengthCm(passage);
  if (stitches === undefined || rows === undefined || sizeCm === null) {
    return undefined;
  }
  return stitchName?.startsWith('st') ? { stitches, rows, sizeCm } : { stitches, rows, sizeCm, stitchName };
}

function findYarnWeight(foldedNotes: string[]): number | undefined {
  const text = findPassages(foldedNotes, /\b(?:yarns?|weight|materials)\b/).join('\n');
  const digit = YARN_WEIGHT_NUMBER.exec(text)?.[1];
  return digit === undefined ? YARN_WEIGHT_NAMES.find(([name]) => name.test(text))?.[1] : Number(digit);
}

function findStitchMultiple(foldedText: string): StitchMultiple | undefined {
  const match = STITCH_MULTIPLE.exec(foldedText);
  return match ? { multiple: Number(match[1]), offset: Number(match[2] ?? 0) } : undefined;
}

function findDesignerName(notes: string[]): string | undefined {
  return notes
    .map((note) =>
      note.slice(DESIGNER_PREFIX.exec(foldText(note))?.[0].length ?? note.length).replace(AFTER_DESIGNER_NAME, ''),
    )
    .find((name) => name !== '' && name.split(' ').length <= MAX_DESIGNER_WORD_COUNT);
}

/** Extracts the fields that the paragraphs before the first row state. */
export function findMetadata(notes: string[]): Metadata {
  const foldedNotes = notes.map(foldText);
  const foldedText = foldedNotes.join('\n');
  return {
    hookMm: findHookMm(foldedNotes),
    gauge: findPassages(foldedNotes, /\b(?:gauge|tension)\b/)
      .map(parseGauge)
      .find(Boolean),
    yarnWeight: findYarnWeight(foldedNotes),
    difficulty: DIFFICULTIES[DIFFICULTY.exec(foldedText)?.[1] ?? ''],
    stitchMultiple: findStitchMultiple(foldedText),
    sourceUrl: notes
      .map((note) => SOURCE_URL.exec(note)?.[1])
      .find((url) => url && patternContentSchema.shape.sourceUrl.safeParse(url).success),
    designerName: findDesignerName(notes),
  };
}
