import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { CompiledPattern } from '@crochet/server/modules/catalog/CatalogSeed';
import { hashContent } from '@crochet/server/modules/catalog/hashContent';
import { SEED_DIRECTORY } from '@crochet/server/modules/catalog/readCatalogSeed';

import type { ImageState } from '../content/imageHash';
import type { PatternFile } from '../content/patternFiles';
import { hashFiles } from './hashFiles';

export const COMPILED_DIRECTORY = join(SEED_DIRECTORY, 'patterns');

const WORKER_PATH = join(import.meta.dirname, 'compileWorker.ts');
const COMPILER_INPUTS = [
  'packages/geometry/src',
  'packages/pattern/src',
  'scripts/content/imageHash.ts',
  'scripts/content/patternFiles.ts',
  WORKER_PATH,
];
/** Starting a worker takes about as long as compiling this many patterns. */
const MIN_JOBS_PER_WORKER = 60;

export interface CompileJob extends PatternFile {
  imageKey: string;
  compiledPath: string;
}

export interface CompileResult extends CompiledPattern {
  /** The message of each content rule that the pattern breaks. */
  violations: string[];
  imageState: ImageState;
}

export type CompiledFile = CompileJob & CompileResult;

/**
 * Compiles and checks `files` in parallel. Each result is cached in COMPILED_DIRECTORY under the hash of its inputs.
 * A file that does not compile is reported on stderr and left out.
 */
export async function compilePatternFiles(files: readonly PatternFile[]): Promise<CompiledFile[]> {
  const compilerHash = hashFiles(COMPILER_INPUTS);
  const jobs = files.map((file) => createJob(file, compilerHash));
  mkdirSync(COMPILED_DIRECTORY, { recursive: true });

  const pendingJobs = jobs.filter(({ compiledPath }) => !existsSync(compiledPath));
  await Promise.all(distributeJobs(pendingJobs).map(runWorker));

  return jobs
    .filter(({ compiledPath }) => existsSync(compiledPath))
    .map((job) => ({ ...job, ...(JSON.parse(readFileSync(job.compiledPath, 'utf8')) as CompileResult) }));
}

function createJob(file: PatternFile, compilerHash: string): CompileJob {
  const imageKey = hashContent(existsSync(file.imagePath) ? readFileSync(file.imagePath) : Buffer.alloc(0));
  const inputHash = hashContent([compilerHash, hashFiles([file.sourcePath]), imageKey]);
  return { ...file, imageKey, compiledPath: join(COMPILED_DIRECTORY, `${inputHash}.json`) };
}

/** Round-robin, because the patterns of one category are adjacent and a blanket takes far longer than a toy. */
function distributeJobs(jobs: readonly CompileJob[]): CompileJob[][] {
  const workerCount = Math.min(availableParallelism(), Math.ceil(jobs.length / MIN_JOBS_PER_WORKER));
  return Array.from({ length: workerCount }, (_, workerIndex) =>
    jobs.filter((_job, jobIndex) => jobIndex % workerCount === workerIndex),
  );
}

async function runWorker(jobs: readonly CompileJob[]): Promise<void> {
  const worker = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), WORKER_PATH], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  worker.stdin.end(JSON.stringify(jobs));
  await once(worker, 'exit');
}
