import type { RowParser } from '../parser/createRowParser';
import { normalizeCharacters } from '../tokenizer/normalizeCharacters';
import type { Token } from '../tokenizer/token';
import type { ChainRules } from './rowContext';

const COUNT_VERB = /count/i;
const ROW_NOUNS = new Set(['row', 'rnd']);
const SUBJECT_DELIMITERS = new Set(['.', ';', 'count', 'but']);

function listChainLengths(subject: readonly Token[]): number[] {
  return subject.flatMap(({ kind, values }, index) =>
    kind === 'number' && !ROW_NOUNS.has(subject[index - 1]?.text ?? '') ? values : [],
  );
}

/** Adds to `rules` the statements in prose such as "Ch 2 at beg of rnd does not count as a stitch". */
export function findChainRules(text: string, parser: RowParser, rules: ChainRules): ChainRules {
  if (!COUNT_VERB.test(normalizeCharacters(text))) {
    return rules;
  }
  const found = new Map(rules);
  const tokens = parser.tokenize(text);
  let subject: Token[] = [];
  tokens.forEach((token, index) => {
    const isVerb = token.text === 'count' && ['as', 'toward', 'towards'].includes(tokens[index + 1]?.text ?? '');
    if (isVerb && subject.some((word) => word.text === 'ch' || word.text === 'tch')) {
      const lengths = listChainLengths(subject);
      const isCounted = subject.every((word) => word.text !== 'not');
      (lengths.length > 0 ? lengths : ['any' as const]).forEach((length) => found.set(length, isCounted));
    }
    if (SUBJECT_DELIMITERS.has(token.text)) {
      subject = [];
    } else {
      subject.push(token);
    }
  });
  return found;
}
