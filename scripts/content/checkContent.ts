import { parseArgs } from 'node:util';

import { checkContent, findDuplicates, formatViolation } from '@crochet/geometry/content';
import type { Pattern } from '@crochet/pattern';

import { getImageState } from './imageHash';
import { forEachPattern, reportProblem, type PatternFile } from './patternFiles';

interface Entry {
  file: PatternFile;
  pattern: Pattern;
}

function formatSlugs(entries: readonly Entry[]): string {
  return entries.map(({ file }) => file.slug).join(', ');
}

function checkUniqueness(entries: readonly Entry[]): void {
  for (const [index, { file, pattern }] of entries.entries()) {
    const namesakes = entries.slice(0, index).filter((other) => other.file.slug === file.slug || other.pattern.title === pattern.title);
    if (namesakes.length > 0) reportProblem(file, `has the same slug or title as ${formatSlugs(namesakes)}`);
  }
  const { duplicateGroups, similarGroups, distinctCount, minDistinctCount } = findDuplicates(entries);
  for (const [first, ...others] of duplicateGroups) {
    if (first) reportProblem(first.file, `has the same rows as ${formatSlugs(others)}, apart from colours`);
  }
  similarGroups.forEach((group) => console.log(`The same apart from numbers: ${formatSlugs(group)}`));
  console.log(`Checked ${entries.length} patterns. ${distinctCount} differ without their numbers; ${minDistinctCount} must.`);
  if (distinctCount < minDistinctCount) process.exitCode = 1;
}

const { values, positionals } = parseArgs({ allowPositionals: true, options: { 'skip-images': { type: 'boolean' } } });
const entries: Entry[] = [];
await forEachPattern(positionals, ({ pattern }, file) => {
  // A copy, so that the geometry which is cached for `pattern` can be garbage-collected.
  entries.push({ file, pattern: { ...pattern } });
  checkContent(pattern).forEach((violation) => reportProblem(file, formatViolation(violation)));
  const imageState = values['skip-images'] ? 'current' : getImageState(pattern, file.imagePath);
  if (imageState !== 'current') reportProblem(file, `its image is ${imageState}; run "npm run content:render"`);
});
checkUniqueness(entries);
