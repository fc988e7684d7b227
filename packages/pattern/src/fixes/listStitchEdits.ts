import { foldText } from '../document/foldText';
import type { Span } from '../tokenizer/token';
import { EDIT_COSTS, type CandidateEdit } from './editCosts';
import { formatStitchRun, type NotationStyle } from './notationStyle';

interface RewriteRule {
  phrase: RegExp;
  /** `{code}` is the row's plain stitch, and `{run}` one such stitch in the designer's notation. */
  replacements: string[];
  cost: number;
}

const { misspelledCode, oppositeShaping, otherCode, missingMultiplier, missingClause, extraClause } = EDIT_COSTS;

const REWRITE_RULES: readonly RewriteRule[] = [
  { phrase: /(?<=(?:^|[([*,.;]) ?\d* ?)dc\b(?! +in| ?\d ?tog)/g, replacements: ['dec'], cost: misspelledCode },
  { phrase: /(?<![a-z])inc(?=(?:reases?)?\b)/g, replacements: ['dec'], cost: oppositeShaping },
  { phrase: /(?<![a-z])(?:inv ?)?dec(?=(?:reases?)?\b)/g, replacements: ['inc'], cost: oppositeShaping },
  { phrase: /(?<![a-z])v(?![a-z-])/g, replacements: ['a', 'x'], cost: oppositeShaping },
  { phrase: /(?<![a-z])a(?= *(?:[.,()]|$))/g, replacements: ['v', 'x'], cost: oppositeShaping },
  { phrase: /\b[a-z]{2,3}2tog\b/g, replacements: ['2 {code} in next st'], cost: oppositeShaping },
  { phrase: /\b2 ?[a-z]{2,3} in (?:the )?next [a-z]+\b/g, replacements: ['{code}2tog'], cost: oppositeShaping },
  { phrase: /(?<![a-z]|[sd]c )(?:inc|dec)\b/g, replacements: ['{code}'], cost: otherCode },
  {
    phrase: /(?<=(?:^|[([*,.;]) ?\d* ?)(?:sc|hdc|dc)\b(?! +(?:in|dec|a?round|across)| ?\d ?tog)/g,
    replacements: ['inc', 'dec'],
    cost: otherCode,
  },
  // "sc in next st" for "2 sc in next st".
  { phrase: /(?<=(?:^|[,;*([]) ?)(?=(?:sc|hdc|dc|tr) in)/g, replacements: ['2 '], cost: otherCode },
  // The end of a repeat that the total follows directly.
  {
    phrase: /(?<=[a-z][)\]*])(?= *(?:[([{] *\d+ *[a-z]*[)\]}]|,|$))/g,
    replacements: [' x 2'],
    cost: missingMultiplier,
  },
  // The end of a repeat's contents, its start, and the end of the row.
  {
    phrase: /(?<=[a-z\d])(?=[)\]*] *(?:[x*\d]|around))/g,
    replacements: [', inc', ', dec', ', {run}'],
    cost: missingClause,
  },
  { phrase: /(?<=[([*])(?=inc|dec)/g, replacements: ['{run}, '], cost: missingClause },
  {
    phrase: /(?<=[a-z\d)\]])(?= *[([{] *\d+ *[a-z]*[)\]}]\W*$)/g,
    replacements: [', {run}', ', inc', ', dec'],
    cost: missingClause,
  },
  {
    phrase: /, *(?:\d+ ?)?(?:sc|hdc|dc|inc|dec)\b(?: ?\d+\b)?(?= *(?:[,;()[\]*]|$))/g,
    replacements: [''],
    cost: extraClause,
  },
];

/** A total can precede the instruction, as in "(18) [sc, inc] x 6". */
const MAX_LEADING_TOTAL_OFFSET = 2;
const PLAIN_STITCH = /(?<![a-z])(?:sc|hdc|dc|htr|tr)(?![a-z])/;
const SPELLING_CANDIDATES = ['sc', 'inc', 'dec', 'hdc', 'dc', 'tr', 'sc2tog'];

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Lists the edits that replace, add or remove one stitch instruction. */
export function listStitchEdits(text: string, totalSpan: Span | null, style: NotationStyle): CandidateEdit[] {
  const foldedText = foldText(text);
  const code = PLAIN_STITCH.exec(foldedText)?.[0] ?? 'sc';
  const run = formatStitchRun(code, 1, style);
  const edits = REWRITE_RULES.flatMap(({ phrase, replacements, cost }) =>
    [...foldedText.matchAll(phrase)].flatMap(({ 0: matchedText, index: start }) =>
      replacements.map((template): CandidateEdit => {
        const end = start + matchedText.length;
        const replacement = template.replace('{code}', code).replace('{run}', run);
        const hasUpperCase = isUpperCase(text.slice(start, end)) || isUpperCase(text);
        return {
          start,
          end,
          replacement: hasUpperCase ? replacement.toUpperCase() : replacement,
          kind: 'instruction',
          cost,
        };
      }),
    ),
  );
  const instructionEnd =
    totalSpan !== null && totalSpan.start > MAX_LEADING_TOTAL_OFFSET ? totalSpan.start : text.length;
  return edits.filter(({ end }) => end <= instructionEnd);
}

function listDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** Lists the codes that differ from the unknown word at `span` by one inserted, deleted, changed or moved letter. */
export function listSpellingEdits(text: string, span: Span): CandidateEdit[] {
  const deletions = listDeletions(foldText(text.slice(span.start, span.end)));
  return SPELLING_CANDIDATES.filter((code) => listDeletions(code).some((part) => deletions.includes(part))).map(
    (replacement) => ({ start: span.start, end: span.end, replacement, kind: 'instruction', cost: misspelledCode }),
  );
}
