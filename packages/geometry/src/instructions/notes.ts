import { joinWords } from './wording';

const PREPARATION_SENTENCE = /^First .*?\.(?: |$)/;
const SEAM_SENTENCE = /^Sew /;

function splitNote(note: string): { preparation: string; remainder: string } {
  const preparation = PREPARATION_SENTENCE.exec(note)?.[0] ?? '';
  return { preparation: preparation.trim(), remainder: note.slice(preparation.length) };
}

/** Appends a designer's `note` to `derivedText`. An opening sentence that starts with "First" is prepended instead. */
export function addNote(derivedText: string | undefined, note = ''): string {
  const { preparation, remainder } = splitNote(note);
  return joinWords(preparation, derivedText, remainder);
}

/** Returns true when `note` replaces the derived text on a seam. */
export function statesSeam(note = ''): boolean {
  return SEAM_SENTENCE.test(splitNote(note).remainder);
}
