import { buildPieces } from '../assembly/buildPieces';
import type { ContentRule } from './contentRule';

const THUMB_WORD = /\bthumb/i;

/** A glove in rounds skips stitches for the thumb. One that is sewn from flat fabric says where to leave a gap. */
export const checkGlovesHaveThumbs: ContentRule = (content) => {
  if (content.category !== 'gloves') return [];
  const { shapedPieces } = buildPieces(content);
  const hasOpening = shapedPieces.some(({ form }) => form.kind === 'tube' && form.opening);
  const mentionsThumb = content.sections.some(({ name, steps }) =>
    THUMB_WORD.test([name, ...steps.map(({ text }) => text)].join(' ')),
  );
  const isSewn =
    !content.assembly ||
    shapedPieces.every(({ parent, definition, sheet }) => sheet ?? (parent && !definition.attach?.worked));
  const hasSeamGap = shapedPieces.some(
    ({ shape, definition }) => shape === 'tube' && THUMB_WORD.test(definition.note ?? ''),
  );
  return hasOpening || hasSeamGap || (isSewn && mentionsThumb) ? [] : [{ message: 'has no opening for the thumb' }];
};
