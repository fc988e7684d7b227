import type { StitchDefinition } from '../stitches/stitchTable';

/** Offsets into the source text, such that `text.slice(start, end)` is the spanned text. */
export interface Span {
  start: number;
  end: number;
}

export type TokenKind = 'word' | 'number' | 'ordinal' | 'stitch' | 'punctuation';

export interface Token extends Span {
  kind: TokenKind;
  /** The canonical form: lower case, with synonyms merged ("Stitches" is `st`, "miss" is `skip`, "[" is `(`). */
  text: string;
  /** The value of a number or an ordinal, one entry a size. Empty for other kinds. */
  values: readonly number[];
  stitch: StitchDefinition | null;
}
