const HTML_TAG = /<\/?(?:a|b|br|div|em|h[1-6]|i|img|li|ol|p|span|strong|u|ul)\b[^<>\n]{0,300}>/gi;
/** Bold text at the start of a line, when it is a label or the whole line. Elsewhere "**" marks a repeat. */
const LEADING_BOLD_TEXT = /^([-*#>\d. \t]{0,8}?)(?:\*\*|__)([^*_\n,]{1,80})(?:\*\*|__)/gm;
/** The line break in "9th⏎rnd:", "Next⏎row:" and "Row⏎3:". */
const LINE_BREAK_IN_LABEL =
  /\r?\n(?:(?=(?:rows?|rnds?|rounds?):)(?<=(?:\d(?:st|nd|rd|th)|next|next \d+)\s{1,3})|(?=\d+(?: \([a-z ]+\))?:)(?<=(?:[.:)] |\n|^)(?:row|rnd|round)\s{1,3}))/gi;

function toSpaces(text: string): string {
  return ' '.repeat(text.length);
}

/** Replaces HTML tags, bold markers around labels and headings, and line breaks inside labels with spaces. */
export function blankMarkup(source: string): string {
  const text = source.replace(HTML_TAG, toSpaces).replace(LINE_BREAK_IN_LABEL, toSpaces);
  return text.includes('**') || text.includes('__') ? text.replace(LEADING_BOLD_TEXT, '$1  $2  ') : text;
}
