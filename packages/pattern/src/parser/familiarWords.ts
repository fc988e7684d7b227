import type { Token } from '../tokenizer/token';
import { SYNONYMS } from '../tokenizer/vocabulary';
import { createWordSet } from './TokenStream';

/** Text with one of these may affect the count. */
export const COUNT_WORDS = createWordSet(`
  st sp chsp rep skip each across around along evenly times until edge pat corner next chart x tog same`);

export const COMMON_WORDS = createWordSet(`
  a an and or to of at on in by up down off out over from is are was will should can may do does all only also again
  firmly lightly gently optional sure first back front left top bottom below side row rnd work working
  make continue start end finish done but both throughout after before as for this that your`);

const GRAMMAR_WORDS = createWordSet(`${Object.keys(SYNONYMS).join(' ')} turn then any hook yo yoh yrh`);

/** True for a word that has a meaning in the grammar, or in ordinary English. */
export function isGrammarWord(text: string): boolean {
  return COMMON_WORDS.has(text) || COUNT_WORDS.has(text) || GRAMMAR_WORDS.has(text);
}

export function isUnfamiliarWord({ kind, text }: Token): boolean {
  return kind === 'word' && !isGrammarWord(text);
}
