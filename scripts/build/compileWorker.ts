// The child process of `compilePatternFiles`. It reads its jobs from stdin.
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';

import { patternSchema } from '@crochet/pattern';
import type { CompiledPattern } from '@crochet/server/modules/catalog/CatalogSeed';
import { parse as parseYaml } from 'yaml';

import { forEachPattern } from '../content/patternFiles';
import type { CompileJob } from './compilePatternFiles';

for (const { sourcePath, compiledPath, imageKey } of (await json(process.stdin)) as CompileJob[]) {
  await forEachPattern([sourcePath], ({ pattern, scheduledWeek }) => {
    const { published, week, image, ...source } = parseYaml(
      readFileSync(sourcePath, 'utf8'),
    ) as CompiledPattern['source'];
    const compiled: CompiledPattern = { source, pattern: patternSchema.parse({ ...pattern, imageKey }), scheduledWeek };
    // The rename keeps a partly written file out of the cache.
    writeFileSync(`${compiledPath}.partial`, JSON.stringify(compiled));
    renameSync(`${compiledPath}.partial`, compiledPath);
  });
}
