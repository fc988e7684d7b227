import { checkDocument } from '../check/checkDocument';
import type { CheckResult } from '../check/checkResult';
import type { CountOptions } from '../counting/countOptions';
import { findColors } from '../document/frontMatter/findColors';
import { parsePattern } from '../document/parsePattern';
import type { PatternDocument } from '../document/patternDocument';
import { toPatternDocument } from '../document/toPatternDocument';
import type { PatternContent, TermsStyle } from '../schema/pattern';
import { guessTermsStyle } from '../terms/detectTermsStyle';
import { detectNotationStyle } from './notationStyle';
import type { PatternCheck, PatternIssue } from './rowFix';
import { suggestFixes } from './suggestFixes';
import { suggestRenumbering } from './suggestRenumbering';

/** Bounds the search in text with hundreds of errors. The later ones get their fixes once the first are corrected. */
const FIX_SEARCH_BUDGET_CHARACTERS = 500_000;

function addFixes({ rows, issues, checkReplacement }: CheckResult, document: PatternDocument): PatternIssue[] {
  if (issues.length === 0) {
    return [];
  }
  const search = {
    checkReplacement,
    style: detectNotationStyle(document),
    remainingBudget: FIX_SEARCH_BUDGET_CHARACTERS,
  };
  return rows.flatMap((row) => {
    const { issue } = row;
    if (issue === null) {
      return [];
    }
    const fixes =
      issue.kind === 'rowNumbering' ? suggestRenumbering(issue, document) : suggestFixes(row, issue, search);
    return { ...issue, fixes };
  });
}

function checkWithFixes(document: PatternDocument, options: CountOptions & { termsStyle: TermsStyle }): PatternCheck {
  const result = checkDocument(document, options);
  const { rows, summary } = result;
  return { document, termsStyle: options.termsStyle, rows, issues: addFixes(result, document), summary };
}

/**
 * Checks pasted text and suggests fixes. The terms style and the colors are read from the text by default.
 *
 * @throws {PatternError} When the text has no rows or exceeds an input limit.
 */
export function checkPatternText(text: string, options: CountOptions = {}): PatternCheck {
  const document = parsePattern(text);
  const { termsStyle = guessTermsStyle(text), colors = findColors(document.notes) } = options;
  return checkWithFixes(document, { ...options, termsStyle, colors });
}

/**
 * Checks a stored pattern and suggests fixes.
 *
 * @throws {PatternError} When the pattern exceeds an input limit.
 */
export function checkPattern(content: PatternContent, options: CountOptions = {}): PatternCheck {
  const {
    termsStyle = content.termsStyle,
    colors = content.colors,
    sizeIndex = content.sizes?.selectedIndex,
  } = options;
  return checkWithFixes(toPatternDocument(content), { ...options, termsStyle, colors, sizeIndex });
}
