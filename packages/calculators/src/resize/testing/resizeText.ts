import { formatSection, importPattern } from '@crochet/pattern';

import { planResize } from '../planResize';
import { ResizeError } from '../ResizeError';
import { resizePattern } from '../resizePattern';

export function importLines(lines, options = {}) {
  let idCount = 0;
  return importPattern(lines.join('\n'), { createId: () => `id-${(idCount += 1)}`, ...options });
}

function throwIfError(result) {
  if (result instanceof ResizeError) {
    throw result;
  }
  return result;
}

export function resizeByScale(content, widthScale, lengthScale = widthScale, gauge = undefined) {
  const plan = throwIfError(planResize(content));
  const { widthCm, lengthCm } = plan.original;
  return throwIfError(
    resizePattern(plan, { widthCm: widthCm * widthScale, lengthCm: lengthCm && lengthCm * lengthScale, gauge }),
  );
}

export function listLines({ sections }) {
  return sections.flatMap((section) => formatSection(section).split('\n'));
}

/** Returns the rows and steps of the resized pattern, one a line. */
export function resizeLines(lines, widthScale, lengthScale = 1) {
  return listLines(resizeByScale(importLines(lines), widthScale, lengthScale).content);
}
