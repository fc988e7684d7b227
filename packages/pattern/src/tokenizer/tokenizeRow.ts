import type { TermsStyle } from '../schema/pattern';
import { LEXICONS, type PhraseTable } from './lexicon';
import { mergeSizeLists } from './mergeSizeLists';
import { mergeDerivedStitches, mergePhrases } from './mergeTokens';
import { repairTokens } from './repairTokens';
import { resolveBareRuns, resolveShorthand } from './resolveShorthand';
import { scanTokens } from './scanTokens';
import type { Token } from './token';

export interface TokenizeOptions {
  /** US by default. */
  termsStyle?: TermsStyle;
  /** The number of sizes that the pattern declares. With 2, "12 (14)" is a size list and not a total. */
  sizeCount?: number;
  /** The pattern's own stitch names, which take precedence over the standard ones. */
  customPhrases?: PhraseTable;
}

/** Splits the text of one row, without its label, into tokens. Any text is accepted. */
export function tokenizeRow(text: string, options: TokenizeOptions = {}): Token[] {
  const { termsStyle = 'US', sizeCount = 1, customPhrases } = options;
  const lexicon = LEXICONS[termsStyle];
  const words = repairTokens(scanTokens(text, lexicon), lexicon);
  const standardTerms = mergeDerivedStitches(mergePhrases(words, lexicon.phrases));
  const terms = customPhrases?.size ? mergePhrases(standardTerms, customPhrases) : standardTerms;
  return resolveBareRuns(mergeSizeLists(resolveShorthand(terms), sizeCount));
}
