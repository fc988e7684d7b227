const HEADING_MARK = /^#{1,6} +/;
const BOLD_TEXT = /\*\*(?=\S)([^*]*[^*\s])\*\*/g;
const CODE_TEXT = /`([^`]+)`/g;
/** In "rep from *" and "ending at **", asterisks are crochet notation. */
const ASTERISK_REFERENCE = /\b(?:from|at|between) \*+(?![*\w])/i;

function stripLine(line: string): string {
  const text = line.replace(HEADING_MARK, '').replace(CODE_TEXT, '$1');
  return ASTERISK_REFERENCE.test(text) ? text : text.replace(BOLD_TEXT, '$1');
}

/** Removes the headings, bold and code marks that models add to plain text, which the app would show literally. */
export function stripMarkdown(text: string): string {
  return text.split('\n').map(stripLine).join('\n');
}
