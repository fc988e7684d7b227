import { foldText } from '../document/foldText';
import type { PatternContent, TermsStyle } from '../schema/pattern';
import { BASE_STITCH_IDS, STITCHES } from '../stitches/stitchTable';

/** In each list, the first spelling is the one that is written; the others are only read. */
type Spellings = Record<TermsStyle, string[]>;

interface Conversion {
  term: RegExp;
  replacements: ReadonlyMap<string, string>;
}

const ALTERNATIVE_SPELLINGS: Readonly<Record<string, string[]>> = {
  'half double crochet': ['half-double crochet', 'half double'],
  'treble crochet': ['triple crochet', 'treble'],
  'double treble crochet': ['double triple crochet', 'double treble'],
  'triple treble crochet': ['triple treble'],
  'half treble': ['half treble crochet', 'half-treble'],
  treble: ['treble crochet'],
  'double treble': ['double treble crochet'],
  'triple treble': ['triple treble crochet'],
  tr: ['trc', 'tc'],
  trtr: ['ttr'],
};

const OTHER_TERMS: readonly Spellings[] = [
  { US: ['sl st'], UK: ['ss'] },
  { US: ['skip', 'sk'], UK: ['miss'] },
  { US: ['skipped'], UK: ['missed'] },
  { US: ['yo'], UK: ['yoh', 'yrh'] },
  { US: ['yarn over', 'yarn over hook'], UK: ['yarn over hook', 'yarn round hook'] },
  { US: ['US terms', 'US crochet terms', 'American terms'], UK: ['UK terms', 'UK crochet terms', 'British terms'] },
  { US: ['US terminology', 'US stitch terminology'], UK: ['UK terminology', 'UK stitch terminology'] },
];

/** The affixes of codes such as FPdc, esc, scbl and dcs. */
const CODE_PREFIX = '(?:[fb]p|[fb]lo?|f|ex?|r|inv)?';
const CODE_SUFFIX = '(?:s|[fb]p|[fb]lo?|inc|dec|tog|x)?';
/** A term after "UK" or "US", as in "sc (UK dc)", already names its style. */
const STYLE_NAME_AT_END = /\b(?:uk|us):? $/;
const STYLE_NAME_MAX_LENGTH = 5;
/** "Don't miss the video" and "skip this step" are not instructions. */
const SKIP_WORD = /^(?:skip|miss)$/;
const SKIPPED_POSITION = /^ *(?:\d|(?:the )?(?:next|first|last|st|ch|sc|dc|hdc|tr|sp|a|one|two|three|four)\b)/;
const SKIPPED_POSITION_MAX_LENGTH = 16;

function listSpellings(): Spellings[] {
  const withAlternatives = (term: string): string[] => [term, ...(ALTERNATIVE_SPELLINGS[term] ?? [])];
  const stitchTerms = BASE_STITCH_IDS.flatMap((id) => {
    const { US, UK } = STITCHES[id].terms;
    return [
      { US: withAlternatives(US.name), UK: withAlternatives(UK.name) },
      { US: withAlternatives(US.abbreviation), UK: withAlternatives(UK.abbreviation) },
    ];
  });
  return [...stitchTerms, ...OTHER_TERMS];
}

function createConversion(from: TermsStyle, to: TermsStyle): Conversion {
  const replacements = new Map(
    listSpellings().flatMap((spellings) =>
      spellings[from].map((term) => [term.toLowerCase(), spellings[to][0] ?? term]),
    ),
  );
  const longestFirst = [...replacements.keys()].sort((first, second) => second.length - first.length);
  const term = new RegExp(`(?<![a-z])(${CODE_PREFIX})(${longestFirst.join('|')})(?=${CODE_SUFFIX}(?![a-z]))`, 'g');
  return { term, replacements };
}

const CONVERSIONS: Readonly<Record<TermsStyle, Conversion>> = {
  US: createConversion('US', 'UK'),
  UK: createConversion('UK', 'US'),
};

function matchLetterCase(replacement: string, original: string): string {
  if (original === original.toUpperCase()) {
    return replacement.toUpperCase();
  }
  const isCapitalized = original.charAt(0) !== original.charAt(0).toLowerCase();
  return isCapitalized ? replacement.charAt(0).toUpperCase() + replacement.slice(1) : replacement;
}

function isConvertible(foldedText: string, start: number, end: number): boolean {
  const word = foldedText.slice(start, end);
  if (SKIP_WORD.test(word)) {
    return SKIPPED_POSITION.test(foldedText.slice(end, end + SKIPPED_POSITION_MAX_LENGTH));
  }
  return word !== 'etc' && !STYLE_NAME_AT_END.test(foldedText.slice(Math.max(0, start - STYLE_NAME_MAX_LENGTH), start));
}

/** Converts codes and stitch names in one pass, so that sc becomes dc and is not converted again to tr. */
export function convertTerms(text: string, from: TermsStyle, to: TermsStyle): string {
  if (from === to) {
    return text;
  }
  const { term, replacements } = CONVERSIONS[from];
  const foldedText = foldText(text);
  let convertedText = '';
  let copiedLength = 0;
  for (const { 0: matchedText, 1: prefix = '', 2: foldedTerm = '', index } of foldedText.matchAll(term)) {
    const end = index + matchedText.length;
    if (isConvertible(foldedText, index, end)) {
      const start = index + prefix.length;
      const replacement = matchLetterCase(replacements.get(foldedTerm) ?? foldedTerm, text.slice(start, end));
      convertedText += text.slice(copiedLength, start) + replacement;
      copiedLength = end;
    }
  }
  return convertedText + text.slice(copiedLength);
}

/** Returns `pattern` written in the style `to`, with the same ids. */
export function convertPatternTerms<T extends PatternContent>(pattern: T, to: TermsStyle): T {
  if (pattern.termsStyle === to) {
    return pattern;
  }
  const convert = (text: string): string => convertTerms(text, pattern.termsStyle, to);
  const { description, gauge } = pattern;
  return {
    ...pattern,
    termsStyle: to,
    description: description && convert(description),
    gauge: gauge && { ...gauge, stitchName: gauge.stitchName && convert(gauge.stitchName) },
    notes: pattern.notes.map(convert),
    specialStitches: pattern.specialStitches.map(({ name, abbreviation, definition, ...otherFields }) => ({
      ...otherFields,
      name: convert(name),
      abbreviation: abbreviation && convert(abbreviation),
      definition: convert(definition),
    })),
    sections: pattern.sections.map((section) => ({
      ...section,
      rows: section.rows.map((row) => ({ ...row, text: convert(row.text) })),
      steps: section.steps.map((step) => ({ ...step, text: convert(step.text) })),
    })),
  };
}
