import type { PatternContent } from '../schema/pattern';
import { guessTermsStyle } from '../terms/detectTermsStyle';
import { extractMaterials } from './frontMatter/extractMaterials';
import { findColors } from './frontMatter/findColors';
import { findMetadata } from './frontMatter/findMetadata';
import { isSpecialStitchText } from './frontMatter/findSpecialStitches';
import { importSection, type SectionImportOptions } from './importSection';
import { parsePattern } from './parsePattern';
import { selectSize } from './selectSize';

/** Pass `termsStyle` when the user has chosen it; by default it is guessed from the text. */
export interface ImportOptions extends SectionImportOptions {
  /** Replaces the title in the text. */
  title?: string;
}

const DEFAULT_TITLE = 'Untitled pattern';

/**
 * Converts pasted text to the stored form. Text that is not a row is kept as a note, a material or a step.
 *
 * @throws {PatternError} As `parsePattern` does.
 */
export function importPattern(text: string, options: ImportOptions): PatternContent {
  const { title, notes, specialStitches, sizeNames, sections } = parsePattern(text);
  const { createId, termsStyle = guessTermsStyle(text), sizeIndex = 0 } = options;
  const { materials, remainingNotes } = extractMaterials(notes.filter((note) => !isSpecialStitchText(note)));
  return {
    title: options.title ?? title ?? DEFAULT_TITLE,
    notes: remainingNotes,
    termsStyle,
    ...findMetadata(notes),
    ...(sizeNames.length > 0 && { sizes: { names: sizeNames, selectedIndex: sizeIndex } }),
    colors: findColors(notes),
    materials,
    specialStitches,
    sections: selectSize(sections, sizeNames, sizeIndex).map((section) =>
      importSection(section, { createId, termsStyle, sizeIndex }),
    ),
  };
}
