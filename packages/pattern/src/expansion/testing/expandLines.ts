import { importPattern } from '../../document/importPattern';
import { expandSection } from '../expandSection';

/** Imports `lines` in US terms and expands the first section. */
export function expandLines(lines) {
  let idCount = 0;
  const content = importPattern(lines.join('\n'), { termsStyle: 'US', createId: () => `id-${++idCount}` });
  return expandSection(content, 0);
}
