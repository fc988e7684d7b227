import type { PatternContent } from '@crochet/pattern';

export interface RuleViolation {
  /** For an editor. It names the cause and the values. */
  message: string;
  sectionName?: string;
  /** The designer's row number. */
  rowIndex?: number;
}

/** A rule reports nothing about data that `content` lacks; `checkCompleteness` reports that. */
export type ContentRule = (content: PatternContent) => RuleViolation[];
