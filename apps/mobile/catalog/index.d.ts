import type { BundledCatalog } from '../src/services/BundledCatalog';

/** `npm run catalog:build` generates the other files of this directory from content/. */
export const bundledCatalog: BundledCatalog;
