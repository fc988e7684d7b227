import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { runTool } from './runTool';

const DEVELOPMENT_SOURCE = /(^|\/)(dev|test|testing)\/|\.test\.tsx?$/;
const MAX_BUNDLE_BYTES = 10_000_000;
const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

/** Exports the release entry point for iOS and Android, and returns the paths of the bundled source files. */
export function exportBundles(outputDirectory: string): string[] {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runTool(['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags]);
  return ['ios', 'android'].flatMap((platform) => readSourcePaths(join(outputDirectory, '_expo/static/js', platform)));
}

export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .filter((path) => !path.includes('node_modules/') && DEVELOPMENT_SOURCE.test(path))
    .map((path) => `The release bundle contains ${path}`);
}

export function findBundleSizeErrors(sizesInBytes: number[]): string[] {
  return sizesInBytes
    .filter((size) => size > MAX_BUNDLE_BYTES)
    .map((size) => `A release bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
}

function readSourcePaths(bundleDirectory: string): string[] {
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (sourceMapName === undefined) {
    throw new Error(`${bundleDirectory} contains no source map`);
  }
  return sourceMapSchema.parse(JSON.parse(readFileSync(join(bundleDirectory, sourceMapName), 'utf8'))).sources;
}
