import { capitalize } from '@crochet/pattern';

type OptionalText = string | false | null | undefined;

const NO_BREAK_SPACE = '\u00a0';

/** Joins the parts that are present with a middle dot, and capitalizes the first. */
export function joinLabelParts(parts: readonly OptionalText[]): string {
  return capitalize(parts.filter(Boolean).join(' · '));
}

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Returns "10,000". */
export function formatInteger(value: number): string {
  return value.toLocaleString('en');
}

/** Omits the sign of `fraction`. */
export function formatPercentage(fraction: number): string {
  return `${Math.round(100 * Math.abs(fraction))}%`;
}
