import type { PatternContent } from '@crochet/pattern';

import { findStandardSize } from '../tables/standardSizes';

/** A hat in another category, such as `baby`, is identified by its `fit`. */
export function isHat({ category, assembly }: PatternContent): boolean {
  return category === 'hats' || findStandardSize(assembly?.fit)?.kind === 'head';
}
