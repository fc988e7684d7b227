import { parseArgs } from 'node:util';

import { findDuplicates } from '@crochet/geometry/content';

import { type CompiledFile, compilePatternFiles } from '../build/compilePatternFiles';
import { listPatternFiles, reportProblem } from './patternFiles';

function formatSlugs(files: readonly CompiledFile[]): string {
  return files.map(({ slug }) => slug).join(', ');
}

function checkUniqueness(files: readonly CompiledFile[]): void {
  for (const [index, file] of files.entries()) {
    const conflictingFiles = files
      .slice(0, index)
      .filter((other) => other.slug === file.slug || other.pattern.title === file.pattern.title);
    if (conflictingFiles.length > 0) {
      reportProblem(file, `has the same slug or title as ${formatSlugs(conflictingFiles)}`);
    }
  }
  const { duplicateGroups, similarGroups, distinctCount, minDistinctCount } = findDuplicates(files);
  for (const [first, ...others] of duplicateGroups) {
    if (first) reportProblem(first, `has the same rows as ${formatSlugs(others)}, apart from colours`);
  }
  similarGroups.forEach((group) => console.log(`The same apart from numbers: ${formatSlugs(group)}`));
  console.log(
    `Checked ${files.length} patterns. ${distinctCount} differ without their numbers; ${minDistinctCount} must.`,
  );
  if (distinctCount < minDistinctCount) process.exitCode = 1;
}

const { values, positionals } = parseArgs({ allowPositionals: true, options: { 'skip-images': { type: 'boolean' } } });
const sourceFiles = listPatternFiles(positionals);
const files = await compilePatternFiles(sourceFiles);
if (files.length < sourceFiles.length) process.exitCode = 1;
for (const file of files) {
  file.violations.forEach((violation) => reportProblem(file, violation));
  if (file.imageState !== 'current' && !values['skip-images']) {
    reportProblem(file, `its image is ${file.imageState}; run "npm run content:render"`);
  }
}
checkUniqueness(files);
