import type { ResizedPattern } from '@crochet/calculators';
import { type Pattern, patternContentSchema } from '@crochet/pattern';

import { preventLineBreaks } from '../../formatting/formatText';
import { createUserPattern } from '../patterns/createUserPattern';

const SIZE_SUFFIX = / \([\d.¼½¾]+\s(?:cm|in)\)$/;

/** The copy needs the same entitlement as `original`, and has no image, since that shows the original size. */
export function createResizedPattern(
  original: Pattern,
  resized: ResizedPattern,
  id: string,
  sizeLabel: string,
): Pattern {
  return {
    ...createUserPattern(patternContentSchema.parse(resized.content), id, 'resized'),
    title: `${original.title.replace(SIZE_SUFFIX, '')} (${preventLineBreaks(sizeLabel)})`,
    isPro: original.isPro,
    workingMinutes: original.workingMinutes && Math.ceil(original.workingMinutes * resized.yarnScale),
  };
}
