import type { Row } from '@crochet/pattern';

export interface DerivedStep {
  text: string;
  /** `null` for a step before the first row. */
  afterRow: Row | null;
  /** True when it precedes the designer's steps after the same row. */
  isEarly: boolean;
}
