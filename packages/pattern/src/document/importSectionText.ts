import type { Section } from '../schema/section';
import { createSection } from './createSection';
import { classifyLines } from './groupParagraphs';
import { importSection, type SectionImportOptions } from './importSection';
import { assertTextLength } from './parsePattern';
import { resolveReferences } from './resolveReferences';
import { splitLines } from './splitLines';

export type SectionBody = Pick<Section, 'rows' | 'steps' | 'rowRepeats' | 'constructionType'>;

interface SectionTextOptions extends SectionImportOptions {
  /** Whether instructions are rows in a text that has no row label. True by default. */
  acceptsUnlabeledRows?: boolean;
}

/**
 * Imports the text of one section without its heading. Each line is one row or one step, and there may be no rows.
 *
 * @throws {PatternError} When the text exceeds an input limit.
 */
export function importSectionText(text: string, options: SectionTextOptions): SectionBody {
  assertTextLength(text);
  const body = classifyLines(splitLines(text), options.acceptsUnlabeledRows ?? true);
  const documentSection = createSection({ heading: null, body }, text);
  resolveReferences([documentSection]);
  const { rows, steps, rowRepeats, constructionType } = importSection(documentSection, options);
  return { rows, steps, rowRepeats, constructionType };
}
