import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { APP_DIRECTORY, ROOT_DIRECTORY, runTool } from './runTool';

const dependenciesSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });
const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const verificationSchema = z.object({ duplicates: z.array(z.object({ name: z.string() })) });

export function findAutolinkingErrors(): string[] {
  const { duplicates } = queryAutolinking(verificationSchema, ['verify']);
  return [
    ...duplicates.map(({ name }) => `More than one version of the native module ${name} is installed`),
    ...findUnlinkedPackages('ios'),
    ...findUnlinkedPackages('android'),
  ];
}

function findUnlinkedPackages(platform: 'ios' | 'android'): string[] {
  const { modules } = queryAutolinking(expoModulesSchema, ['resolve', '-p', platform === 'ios' ? 'apple' : platform]);
  const { dependencies } = queryAutolinking(dependenciesSchema, ['react-native-config', '-p', platform]);
  const linkedNames = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
  const appManifest = dependenciesSchema.parse(JSON.parse(readFileSync(join(APP_DIRECTORY, 'package.json'), 'utf8')));
  return Object.keys(appManifest.dependencies)
    .filter((name) => hasNativeCode(name, platform) && !linkedNames.includes(name))
    .map((name) => `${name} has native code for ${platform}, but is not autolinked`);
}

function hasNativeCode(packageName: string, platform: string): boolean {
  // burnt ships an unused android directory, and calls React Native's ToastAndroid instead.
  if (packageName === 'burnt' && platform === 'android') {
    return false;
  }
  return [APP_DIRECTORY, ROOT_DIRECTORY].some((directory) =>
    existsSync(join(directory, 'node_modules', packageName, platform)),
  );
}

function queryAutolinking<Result>(schema: z.ZodType<Result>, commandLine: string[]): Result {
  return schema.parse(JSON.parse(runTool(['expo-modules-autolinking', ...commandLine, '--json'])));
}
