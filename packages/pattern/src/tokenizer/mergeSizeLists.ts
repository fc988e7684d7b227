import { MAX_SIZE_COUNT } from '../document/limits';
import { createNumberLexeme, createToken, createWordLexeme } from './lexicon';
import type { Token } from './token';

const LIST_SEPARATORS = new Set([',', '-', ';', '/', ':']);
/** A number in brackets before one of these is a second size, and not a total. */
const COUNTED_WORDS = new Set(['st', 'times', 'more', 'row', 'rnd', 'sp']);

/** A list in brackets after one of these is its count. */
const COUNTING_WORDS = new Set(['ch', 'next', 'first', 'last', 'skip']);
const ROW_NOUNS = new Set(['row', 'rnd', 'r']);
/** Two numbers without brackets are more often two counts, as in "ch 2, 3 dc". */
const MIN_FLAT_LIST_LENGTH = 3;

interface SizeList {
  values: number[];
  /** The index after the closing bracket. */
  endIndex: number;
  hasTimes: boolean;
}

/** Parses "(44, 48)", "(44-48)" or "(twice, 3 times)". A dash in place of a number is 0. */
function parseBracketedList(tokens: readonly Token[], startIndex: number): SizeList | null {
  if (tokens[startIndex]?.text !== '(') {
    return null;
  }
  const values: number[] = [];
  let hasTimes = false;
  let isValueExpected = true;
  for (let index = startIndex + 1, token = tokens[index]; token; token = tokens[++index]) {
    if (isValueExpected && (token.values.length > 0 || token.text === '-')) {
      values.push(token.values[0] ?? 0);
      isValueExpected = false;
    } else if (isValueExpected) {
      return null;
    } else if (token.text === 'times') {
      hasTimes = true;
    } else if (LIST_SEPARATORS.has(token.text)) {
      isValueExpected = true;
    } else {
      return token.text === ')' ? { values, endIndex: index + 1, hasTimes } : null;
    }
  }
  return null;
}

function parseSizeList(first: Token, index: number, tokens: readonly Token[], sizeCount: number): SizeList | null {
  const isFrequency = tokens[index + 1]?.text === 'times';
  const list = parseBracketedList(tokens, index + (isFrequency ? 2 : 1));
  if (!list) {
    return null;
  }
  const next = tokens[list.endIndex];
  const isInstructionNext = tokens[list.endIndex + 1]?.kind === 'number' && tokens[list.endIndex + 2]?.text !== 'sp';
  const isStitchNoun = next?.kind === 'stitch' && next.stitch?.id !== 'slst' && !isInstructionNext;
  const isBeforeNoun = isStitchNoun || COUNTED_WORDS.has(next?.text ?? '');
  if (list.values.length === 1 && sizeCount !== 2 && !isBeforeNoun && !list.hasTimes) {
    return null;
  }
  const secondList = parseBracketedList(tokens, list.endIndex);
  const continuation = secondList && secondList.values.length > 1 && list.values.length + 1 !== sizeCount;
  return {
    values: [...first.values, ...list.values, ...(continuation ? secondList.values : [])],
    endIndex: continuation ? secondList.endIndex : list.endIndex,
    hasTimes: isFrequency || list.hasTimes,
  };
}

/** Parses "40, 44, 48", "40/44/48" or "40-44-48", in which the first size is written like the others. */
function parseFlatList(tokens: readonly Token[], startIndex: number): SizeList | null {
  const separator = tokens[startIndex + 1]?.text ?? '';
  if (!LIST_SEPARATORS.has(separator) || ROW_NOUNS.has(tokens[startIndex - 1]?.text ?? '')) {
    return null;
  }
  const values: number[] = [];
  for (let index = startIndex; tokens[index]?.kind === 'number'; index += 2) {
    values.push(...(tokens[index]?.values ?? []));
    if (tokens[index + 1]?.text !== separator || values.length === MAX_SIZE_COUNT) {
      break;
    }
  }
  const isAscending = values.every((value, index) => value >= (values[index - 1] ?? 0));
  const isList = values.length >= MIN_FLAT_LIST_LENGTH && isAscending && tokens[startIndex - 1]?.text !== separator;
  return isList ? { values, endIndex: startIndex + 2 * values.length - 1, hasTimes: false } : null;
}

/** Parses the brackets of "ch (40, 44, 48)" or "in (40, 44, 48) sts", which enclose a count and not a total. */
function parseEnclosedCount(tokens: readonly Token[], startIndex: number): SizeList | null {
  const list = tokens[startIndex + 1]?.kind === 'number' ? parseFlatList(tokens, startIndex + 1) : null;
  if (!list || tokens[list.endIndex]?.text !== ')') {
    return null;
  }
  const next = tokens[list.endIndex + 1];
  const isBeforeNoun = COUNTED_WORDS.has(next?.text ?? '') || Boolean(next?.stitch?.baseId);
  const isCount = isBeforeNoun || COUNTING_WORDS.has(tokens[startIndex - 1]?.text ?? '');
  return isCount ? { ...list, endIndex: list.endIndex + 1 } : null;
}

function parseAnyList(token: Token, index: number, tokens: readonly Token[], sizeCount: number): SizeList | null {
  if (token.values.length > 0) {
    return parseSizeList(token, index, tokens, sizeCount) ?? parseFlatList(tokens, index);
  }
  return token.text === '(' ? parseEnclosedCount(tokens, index) : null;
}

/** Merges "40 (44, 48)" into one number token. `sizeCount` is the number of sizes that the pattern declares. */
export function mergeSizeLists(tokens: readonly Token[], sizeCount: number): Token[] {
  const merged: Token[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const list = parseAnyList(token, index, tokens, sizeCount);
    index = list?.endIndex ?? index + 1;
    const { end } = tokens[index - 1] ?? token;
    const first = list && token.kind === 'punctuation' ? createNumberLexeme(list.values[0] ?? 0) : token;
    merged.push(list ? createToken({ ...first, values: list.values }, token.start, end) : token);
    if (list?.hasTimes && tokens[index]?.text !== 'times') {
      merged.push(createToken(createWordLexeme('times'), end, end));
    }
  }
  return merged;
}
