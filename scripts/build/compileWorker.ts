// The child process of `compilePatternFiles`. It reads its jobs from stdin.
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';

import { checkContent, formatViolation } from '@crochet/geometry/content';
import { patternSchema } from '@crochet/pattern';
import { parse as parseYaml } from 'yaml';

import { getImageState } from '../content/imageHash';
import { forEachPattern } from '../content/patternFiles';
import type { CompileJob, CompileResult } from './compilePatternFiles';

const jobs = (await json(process.stdin)) as CompileJob[];
await forEachPattern(jobs, ({ pattern, scheduledWeek }, { sourcePath, imagePath, imageKey, compiledPath }) => {
  const { published, week, image, ...source } = parseYaml(readFileSync(sourcePath, 'utf8')) as CompileResult['source'];
  const result: CompileResult = {
    source,
    pattern: patternSchema.parse({ ...pattern, imageKey }),
    scheduledWeek,
    // The rules and the image's stamp reuse the geometry that compiling has cached for `pattern`.
    violations: checkContent(pattern).map(formatViolation),
    imageState: getImageState(pattern, imagePath),
  };
  // The rename keeps a partly written file out of the cache.
  writeFileSync(`${compiledPath}.partial`, JSON.stringify(result));
  renameSync(`${compiledPath}.partial`, compiledPath);
});
