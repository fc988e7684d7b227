import type { TermsStyle } from '../schema/pattern';
import { type StitchDefinition, STITCHES, type StitchId } from '../stitches/stitchTable';
import type { Token } from './token';
import { NUMBER_WORDS, ORDINAL_WORDS, STITCH_SPELLINGS, SYNONYMS, UNDEFINED_STITCH_NAMES } from './vocabulary';

/** A token without a position. */
export type Lexeme = Omit<Token, 'start' | 'end'>;

export interface Phrase {
  /** The `text` of each token. */
  texts: readonly string[];
  lexeme: Lexeme;
}

/** Phrases by the text of their first token, longest first. */
export type PhraseTable = Map<string, Phrase[]>;

export interface Lexicon {
  words: Map<string, Lexeme>;
  phrases: PhraseTable;
}

const NO_VALUES: readonly number[] = [];

/** Abbreviations of the stitch table that are more often an ordinary word or a color key. */
const AMBIGUOUS_ABBREVIATIONS = new Set(['p', 'special st']);

/** Text recognition reads the c of these stitches' abbreviations as e. */
const MISREAD_STITCH_IDS: readonly StitchId[] = ['ch', 'sc', 'hdc', 'dc', 'inc', 'dec', 'invdec', 'fpdc', 'bpdc'];

export function createWordLexeme(text: string, kind: 'word' | 'punctuation' = 'word'): Lexeme {
  return { kind, text, values: NO_VALUES, stitch: null };
}

export function createNumberLexeme(value: number, kind: 'number' | 'ordinal' = 'number'): Lexeme {
  return { kind, text: kind === 'ordinal' && value === 1 ? 'first' : String(value), values: [value], stitch: null };
}

export function createStitchLexeme(stitch: StitchDefinition): Lexeme {
  return { kind: 'stitch', text: stitch.terms.US.abbreviation.toLowerCase(), values: NO_VALUES, stitch };
}

export function createToken({ kind, text, values, stitch }: Lexeme, start: number, end: number): Token {
  return { kind, text, values, stitch, start, end };
}

export function defineCustomStitch(name: string, fields: Partial<StitchDefinition> = {}): StitchDefinition {
  const term = { name, abbreviation: name };
  return { ...STITCHES.custom, ...fields, terms: { US: term, UK: term } };
}

export function addPhrase(table: PhraseTable, texts: readonly string[], lexeme: Lexeme): void {
  const [firstText] = texts;
  if (firstText !== undefined) {
    const phrases = [
      { texts, lexeme },
      ...(table.get(firstText) ?? []).filter((phrase) => phrase.texts.join() !== texts.join()),
    ];
    table.set(
      firstText,
      phrases.sort((a, b) => b.texts.length - a.texts.length),
    );
  }
}

function listStitchSpellings(stitch: StitchDefinition, termsStyle: TermsStyle): string[] {
  const name = stitch.terms[termsStyle].name.toLowerCase().replace('-', ' ');
  const abbreviation = stitch.terms[termsStyle].abbreviation.toLowerCase().replace('-', ' ');
  const singulars = AMBIGUOUS_ABBREVIATIONS.has(abbreviation)
    ? [name]
    : [name, abbreviation, abbreviation.replace(' ', '')];
  return [
    ...singulars.flatMap((singular) => [singular, `${singular}s`]),
    ...(stitch.post ? [abbreviation.slice(2) + abbreviation.slice(0, 2)] : []),
    ...(MISREAD_STITCH_IDS.includes(stitch.id) ? [abbreviation.replace('c', 'e')] : []),
    ...(STITCH_SPELLINGS.shared[stitch.id]?.split(', ') ?? []),
    ...(STITCH_SPELLINGS[termsStyle][stitch.id]?.split(', ') ?? []),
  ];
}

function listSpellings(termsStyle: TermsStyle): Map<string, Lexeme> {
  const lexemes = new Map<string, Lexeme>();
  const addSpellings = (spellings: string[], lexeme: Lexeme): void =>
    spellings.forEach((spelling) => lexemes.set(spelling, lexeme));

  for (const [text, spellings] of Object.entries(SYNONYMS)) {
    addSpellings([text, ...spellings.split(', ')], createWordLexeme(text));
  }
  NUMBER_WORDS.forEach((word, value) => lexemes.set(word, createNumberLexeme(value)));
  ORDINAL_WORDS.forEach((word, value) => lexemes.set(word, createNumberLexeme(value, 'ordinal')));
  lexemes.set('fi rst', createNumberLexeme(1, 'ordinal'));
  for (const name of UNDEFINED_STITCH_NAMES) {
    addSpellings([name, `${name}s`], createStitchLexeme(defineCustomStitch(name)));
  }
  // An abbreviation that only the other system has keeps its meaning.
  addSpellings(['sc'], createStitchLexeme(STITCHES.sc));
  addSpellings(['hdc', 'htr'], createStitchLexeme(STITCHES.hdc));
  for (const stitch of Object.values(STITCHES)) {
    if (stitch.id !== 'custom') {
      addSpellings(listStitchSpellings(stitch, termsStyle), createStitchLexeme(stitch));
    }
  }
  return lexemes;
}

function createLexicon(termsStyle: TermsStyle): Lexicon {
  const words = listSpellings(termsStyle);
  const phrases: PhraseTable = new Map();
  for (const [spelling, lexeme] of words) {
    if (spelling.includes(' ')) {
      const texts = spelling.split(' ').map((word) => words.get(word)?.text ?? word);
      addPhrase(phrases, texts, lexeme);
    }
  }
  return { words, phrases };
}

export const LEXICONS: Readonly<Record<TermsStyle, Lexicon>> = { US: createLexicon('US'), UK: createLexicon('UK') };
