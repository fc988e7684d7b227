import type { Token } from '../tokenizer/token';
import { isUnfamiliarWord } from './familiarWords';
import type { UnknownNode } from './syntaxTree';
import { createWordSet } from './TokenStream';

const CHART_WORD = /\b(?:chart|graph)\b/i;
const SHAPING_WORD = /\b(?:inc|dec|shap)/i;
const SHAPING_ABBREVIATION = /inc|dec|tog/;
const PLACEMENT_WORDS = createWordSet('in around each of next first last st across to end row rnd');

/** True for "xyz in next st" and "1 xyz in each of next 3 sc", where only the name of the stitch is unknown. */
function isUnknownPlainStitch(tokens: readonly Token[]): boolean {
  const [name, ...placement] = tokens.slice(tokens[0]?.text === '1' ? 1 : 0);
  if (!name || !isUnfamiliarWord(name) || SHAPING_ABBREVIATION.test(name.text) || placement[0]?.kind !== 'word') {
    return false;
  }
  const hasEach = placement.some(({ text }) => text === 'each');
  return placement.every(
    ({ kind, text, stitch }) => PLACEMENT_WORDS.has(text) || (kind === 'number' ? hasEach : Boolean(stitch?.baseId)),
  );
}

/** Guesses the effect of the unknown clause `tokens` of the row `source`. Only later rows are counted from it. */
export function guessUnknownMeaning(tokens: readonly Token[], source: string): UnknownNode['likelyMeaning'] {
  if (SHAPING_WORD.test(source)) {
    return undefined;
  }
  if (isUnknownPlainStitch(tokens)) {
    const isOpenRun = tokens.some(({ text }, index) => text === 'each' && tokens[index + 1]?.text !== 'of');
    return isOpenRun && tokens.every(({ text }) => text !== 'last') ? 'plainRow' : 'plainStitch';
  }
  return CHART_WORD.test(source) ? 'plainRow' : undefined;
}
