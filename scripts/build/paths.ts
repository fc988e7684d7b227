import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const BUNDLE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile/catalog');

/** The code on which every build depends, relative to ROOT_DIRECTORY. */
export const PACKAGE_INPUTS = [
  'package-lock.json',
  'packages/contracts/src',
  'packages/geometry/src',
  'packages/pattern/src',
];
