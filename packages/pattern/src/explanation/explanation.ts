import type { Loop } from '../parser/syntaxTree';
import type { StitchDefinition } from '../stitches/stitchTable';

/** Plain English about one stitch or one piece of notation. */
export interface Explanation {
  title: string;
  summary: string;
  /** In working order. Empty for notation that needs no movement of the hook. */
  steps: string[];
  tips: string[];
  /** The stitch whose chart symbol and video belong to this explanation. */
  stitch?: StitchDefinition;
  loop?: Loop;
}

export type StitchGuide = Pick<Explanation, 'summary' | 'steps' | 'tips'>;

/** The part of an explanation that is the same in every row. */
export interface Topic {
  title: string;
  tip: string;
}
