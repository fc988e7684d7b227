import type { RowParser } from '../parser/createRowParser';
import { normalizeCharacters } from '../tokenizer/normalizeCharacters';
import type { Token } from '../tokenizer/token';
import type { ChainRules } from './rowContext';

const RULE_WORD = /count|considered|included/;
const ROW_NOUNS = new Set(['row', 'rnd']);
const SUBJECT_DELIMITERS = new Set(['.', ';', 'but']);
const RULE_VERBS = new Set(['count', 'considered', 'included']);
const VERB_COMPLEMENTS = new Set(['as', 'toward', 'towards', 'a', 'in']);
const MAX_OBJECT_LENGTH = 6;

function listChainLengths(subject: readonly Token[]): number[] {
  return subject.flatMap(({ kind, values }, index) =>
    kind === 'number' && !ROW_NOUNS.has(subject[index - 1]?.text ?? '') ? values : [],
  );
}

function namesChain(tokens: readonly Token[]): boolean {
  return tokens.some(({ text }) => text === 'ch' || text === 'tch');
}

/** Returns the "ch 2" of "do not count the ch 2 as a stitch", whose verb is at `verbIndex`. */
function listObject(tokens: readonly Token[], verbIndex: number): Token[] {
  const following = tokens.slice(verbIndex + 1, verbIndex + 1 + MAX_OBJECT_LENGTH);
  return following.slice(0, following.findIndex(({ text }) => text === 'as') + 1);
}

/** Adds to `rules` the statements in prose such as "Ch 2 at beg of rnd does not count as a stitch". */
export function findChainRules(text: string, parser: RowParser, rules: ChainRules): ChainRules {
  if (!RULE_WORD.test(normalizeCharacters(text))) {
    return rules;
  }
  const found = new Map(rules);
  const tokens = parser.tokenize(text);
  let subject: Token[] = [];
  tokens.forEach((token, index) => {
    // In "stitch count" the word is a noun.
    const isVerb = RULE_VERBS.has(token.text) && subject.at(-1)?.text !== 'st';
    if (isVerb) {
      const isCounted = subject.every((word) => word.text !== 'not');
      const isAboutSubject = namesChain(subject) && (!isCounted || VERB_COMPLEMENTS.has(tokens[index + 1]?.text ?? ''));
      const chain = isAboutSubject ? subject : listObject(tokens, index);
      const lengths = listChainLengths(chain);
      if (namesChain(chain)) {
        (lengths.length > 0 ? lengths : ['any' as const]).forEach((length) => found.set(length, isCounted));
      }
    }
    if (isVerb || SUBJECT_DELIMITERS.has(token.text)) {
      subject = [];
    } else {
      subject.push(token);
    }
  });
  return found;
}
