import type { CountOptions } from '../counting/countOptions';
import type { SpecialStitch } from '../schema/pattern';
import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import { addPhrase, createStitchLexeme, defineCustomStitch, type PhraseTable } from '../tokenizer/lexicon';
import { omitGlosses } from '../tokenizer/omitGlosses';
import type { Token } from '../tokenizer/token';
import { tokenizeRow } from '../tokenizer/tokenizeRow';
import { isGrammarWord } from './familiarWords';
import { flattenNodes, isAnnotation, isStitchWork } from './nodes';
import { countInsertions, isHookMovement } from './parseHookMovements';
import { parseTokens } from './parseTokens';
import type { InstructionNode, ParseResult } from './syntaxTree';

/** The instructions that a special stitch stands for, by the stitch's US name. */
export type StitchRecipes = ReadonlyMap<string, readonly InstructionNode[]>;

export interface RowParser {
  /** Equal texts give the same object. */
  parse: (text: string) => ParseResult;
  tokenize: (text: string) => Token[];
  recipes: StitchRecipes;
}

interface SpecialDefinition {
  stitch: StitchDefinition;
  recipe?: InstructionNode[];
}

/** Returns the stitch that `name` is a kind of: popcorn for "beg popcorn". */
function findStandardStitch(nameTokens: readonly Token[]): StitchDefinition | null {
  return nameTokens.findLast(({ stitch }) => stitch && stitch.id !== 'ch')?.stitch ?? null;
}

/** Rows write "berry" as well as "berry st". "X-st" keeps its suffix, since "x" alone is a multiplier. */
function omitStitchSuffix(nameTokens: Token[]): Token[] {
  const isOptional =
    nameTokens.length > 1 && nameTokens.at(-1)?.text === 'st' && !isGrammarWord(nameTokens[0]?.text ?? '');
  return isOptional ? nameTokens.slice(0, -1) : nameTokens;
}

function defineSpecialStitch(
  name: string,
  standard: StitchDefinition | null,
  tokens: Token[],
  parse: () => ParseResult,
): SpecialDefinition {
  const isSpelledOut = tokens.some((token, index) => isHookMovement(token, tokens[index + 1]) || token.text === 'drop');
  const isSingle = standard && (standard.group === 'decrease' || standard.id === 'picot' || standard.id === 'popcorn');
  if (isSingle) {
    return { stitch: defineCustomStitch(name, standard) };
  }
  if (isSpelledOut) {
    const isInOnePosition =
      standard?.id === 'bobble' || standard?.id === 'puff' || tokens.some(({ text }) => text === 'same');
    const consumedCount = isInOnePosition ? 1 : countInsertions(tokens);
    return { stitch: defineCustomStitch(name, { ...(standard ?? STITCHES.custom), consumedCount, producedCount: 1 }) };
  }
  const { nodes, unknownSpans } = parse();
  const recipe = nodes.filter((node) => !isAnnotation(node));
  const isSelfContained = flattenNodes(recipe).every(
    (node) => node.kind !== 'stitch' || node.stitch.producedCount !== null,
  );
  if (unknownSpans.length === 0 && recipe.some(isStitchWork) && isSelfContained) {
    const fields = standard?.group === 'special' ? standard : {};
    return { stitch: defineCustomStitch(name, { ...fields, producedCount: null }), recipe };
  }
  return { stitch: defineCustomStitch(name, standard ?? {}) };
}

/** Creates a parser for the rows of one pattern, which knows the pattern's special stitches, colors and sizes. */
export function createRowParser(
  options: CountOptions,
  specialStitches: readonly SpecialStitch[] = [],
  sizeCount = 1,
): RowParser {
  const { termsStyle, colors = [], extraStitches = [] } = options;
  const colorKeys = new Map(
    colors.flatMap(({ key, name }) => [[name.toLowerCase(), key] as const, [key.toLowerCase(), key] as const]),
  );
  const customPhrases: PhraseTable = new Map();
  const recipes = new Map<string, InstructionNode[]>();
  const tokenize = (text: string): Token[] => omitGlosses(tokenizeRow(text, { termsStyle, sizeCount, customPhrases }));
  const addName = (tokens: Token[], stitch: StitchDefinition): void =>
    addPhrase(
      customPhrases,
      tokens.map(({ text }) => text),
      createStitchLexeme(stitch),
    );

  for (const { name, abbreviation = name, definition } of specialStitches.filter(({ counts }) => !counts)) {
    const spellings = [name, abbreviation].map((spelling) => tokenizeRow(spelling, { termsStyle }));
    // A glossary also lists standard terms, whose meaning the stitch table and the grammar already give.
    const isStandard = spellings.some(
      ([first, second]) =>
        first && !second && (first.stitch ? first.stitch.group !== 'special' : isGrammarWord(first.text)),
    );
    if (!isStandard) {
      const tokens = tokenize(definition);
      const standard = findStandardStitch(spellings.flat());
      const { stitch, recipe } = defineSpecialStitch(name, standard, tokens, () =>
        parseTokens(definition, tokens, colorKeys),
      );
      if (recipe || stitch.producedCount !== null) {
        spellings.forEach((spelling) => addName(omitStitchSuffix(spelling), stitch));
      }
      if (recipe) {
        recipes.set(name, recipe);
      }
    }
  }
  const countedStitches = specialStitches.flatMap(({ name, counts }) => (counts ? { token: name, ...counts } : []));
  for (const { token, consumedCount, producedCount } of [...countedStitches, ...extraStitches]) {
    addName(tokenizeRow(token, { termsStyle }), defineCustomStitch(token, { consumedCount, producedCount }));
  }

  const results = new Map<string, ParseResult>();
  const parse = (text: string): ParseResult => {
    const result = results.get(text) ?? parseTokens(text, tokenize(text), colorKeys);
    results.set(text, result);
    return result;
  };
  return { parse, tokenize, recipes };
}
