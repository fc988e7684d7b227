import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

import type { CompiledPattern } from '@crochet/server/modules/catalog/CatalogSeed';
import { hashContent } from '@crochet/server/modules/catalog/hashContent';
import { splitIntoChunks } from '@crochet/server/modules/catalog/splitIntoChunks';

import type { PatternFile } from '../content/patternFiles';
import { hashFiles } from './hashFiles';
import { removeOtherFiles } from './outputFiles';

const COMPILER_INPUTS = ['packages/geometry/src', 'packages/pattern/src', 'scripts/content/patternFiles.ts'];
const WORKER_PATH = join(import.meta.dirname, 'compileWorker.ts');
const MIN_JOBS_PER_WORKER = 20;
const MAX_WORKER_COUNT = 8;

export interface CompileJob extends PatternFile {
  imageKey: string;
  compiledPath: string;
}

export type CompiledFile = CompileJob & CompiledPattern;

/** Compiles `files` in parallel. Each result is cached in `cacheDirectory` under the hash of its inputs. */
export async function compilePatternFiles(
  files: readonly PatternFile[],
  cacheDirectory: string,
): Promise<CompiledFile[]> {
  const compilerHash = hashFiles([...COMPILER_INPUTS, WORKER_PATH]);
  const jobs = files.map((file) => {
    const imageKey = hashContent(readFileSync(file.imagePath));
    const inputHash = hashContent([compilerHash, hashFiles([file.sourcePath]), imageKey]);
    return { ...file, imageKey, compiledPath: join(cacheDirectory, `${inputHash}.json`) };
  });
  mkdirSync(cacheDirectory, { recursive: true });
  removeOtherFiles(
    cacheDirectory,
    jobs.map(({ compiledPath }) => basename(compiledPath)),
  );

  const pendingJobs = jobs.filter(({ compiledPath }) => !existsSync(compiledPath));
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const jobsPerWorker = Math.max(MIN_JOBS_PER_WORKER, Math.ceil(pendingJobs.length / workerCount));
  await Promise.all(splitIntoChunks(pendingJobs, jobsPerWorker).map(runWorker));

  return jobs.map((job) => ({ ...job, ...(JSON.parse(readFileSync(job.compiledPath, 'utf8')) as CompiledPattern) }));
}

/** Rejects with the worker's output, which names each file that failed and the cause. */
async function runWorker(jobs: readonly CompileJob[]): Promise<void> {
  const worker = promisify(execFile)(process.execPath, ['--import', import.meta.resolve('tsx'), WORKER_PATH]);
  worker.child.stdin?.end(JSON.stringify(jobs));
  await worker;
}
