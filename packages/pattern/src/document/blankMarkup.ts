const HTML_TAG = /<\/?(?:a|b|br|div|em|h[1-6]|i|img|li|ol|p|span|strong|u|ul)(?: [\w-]+=[^<>\n]{0,300}| ?\/)?>/gi;
/** In text without one of these tags, "<B>" is the designer's notation. */
const CLOSING_OR_VOID_TAG = /<(?:\/[a-z]|br\b|img\b)/i;
const MARKDOWN_ESCAPE = /\\(?=[*[\]().])/g;
// eslint-disable-next-line no-control-regex -- Text that is copied from a terminal holds escape characters.
const TERMINAL_COLOR_CODE = /\u001b\[[\d;]{0,20}m/g;
/** Bold text at the start of a line, when it is a label or the whole line. Elsewhere "**" marks a repeat. */
const LEADING_BOLD_TEXT = /^([-*#>\d. \t]{0,8}?)(?:\*\*|__)([^*_\n,]{1,80})(?:\*\*|__)/gm;
const ITALIC_LABEL = /^([-> \t]{0,8})[*_](r[a-z]* ?\d[\d -]*:?)[*_]/gim;
const BOLD_TOTAL = /\*\*([([]\d+(?: [a-z]+)?[)\]])\*\*/gi;
/** The line break in "9th⏎rnd:", "Next⏎row:" and "Row⏎3:". */
const LINE_BREAK_IN_LABEL =
  /\r?\n *(?:(?=(?:rows?|rnds?|rounds?):)(?<=(?:\d(?:st|nd|rd|th)|next|next \d+)\s{1,12})|(?=\d+(?:[-–]\d+)?(?: \([a-z ]+\))?:)(?<=(?:[.:)] |\n|^)(?:row|rnd|round)s?\s{1,12}))/gi;

function toSpaces(text: string): string {
  return ' '.repeat(text.length);
}

/** Replaces HTML tags, Markdown markers around labels, headings and totals, and line breaks inside labels with spaces. */
export function blankMarkup(source: string): string {
  const untagged = CLOSING_OR_VOID_TAG.test(source) ? source.replace(HTML_TAG, toSpaces) : source;
  const text = untagged
    .replace(MARKDOWN_ESCAPE, toSpaces)
    .replace(TERMINAL_COLOR_CODE, toSpaces)
    .replace(LINE_BREAK_IN_LABEL, toSpaces);
  if (!text.includes('*') && !text.includes('_')) {
    return text;
  }
  return text.replace(LEADING_BOLD_TEXT, '$1  $2  ').replace(ITALIC_LABEL, '$1 $2 ').replace(BOLD_TOTAL, '  $1  ');
}
