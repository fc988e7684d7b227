import { createToken, createWordLexeme } from './lexicon';
import type { Token } from './token';

const LIST_SEPARATORS = new Set([',', '-', ';', '/', ':']);
/** A number in brackets before one of these is a second size, and not a total. */
const COUNTED_WORDS = new Set(['st', 'times', 'more', 'row', 'rnd', 'sp']);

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

/** Merges "40 (44, 48)" into one number token. `sizeCount` is the number of sizes that the pattern declares. */
export function mergeSizeLists(tokens: readonly Token[], sizeCount: number): Token[] {
  const merged: Token[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const list = token.values.length > 0 ? parseSizeList(token, index, tokens, sizeCount) : null;
    index = list?.endIndex ?? index + 1;
    const { end } = tokens[index - 1] ?? token;
    merged.push(list ? createToken({ ...token, values: list.values }, token.start, end) : token);
    if (list?.hasTimes && tokens[index]?.text !== 'times') {
      merged.push(createToken(createWordLexeme('times'), end, end));
    }
  }
  return merged;
}
