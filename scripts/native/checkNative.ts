// `npm run check:native`: everything about the iOS and Android builds that can be verified without their SDKs.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type { Pattern } from '@crochet/pattern';
import { readCatalogSeed } from '@crochet/server/modules/catalog/readCatalogSeed';

import { findAutolinkingErrors } from './autolinking';
import { findBundledVideoErrors } from './bundledVideos';
import { exportBundles, findBundleSizeErrors, findDevelopmentSources } from './bundles';
import { findPermissionErrors, readDeclaredPermissions } from './permissions';
import { findBundledStepErrors, readBundles } from './proSteps';
import { APP_DIRECTORY, ROOT_DIRECTORY, runTool } from './runTool';

const CODEGEN_SCRIPT = join(ROOT_DIRECTORY, 'node_modules/react-native/scripts/generate-codegen-artifacts.js');

function reportResult(checkName: string, errors: string[] = []): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const error of new Set(errors)) {
    console.log(`  ${error}`);
    process.exitCode = 1;
  }
}

// At the same depth as apps/mobile, so that a copy of the app resolves the same packages and relative paths.
mkdirSync(join(ROOT_DIRECTORY, '.data'), { recursive: true });
const outputDirectory = mkdtempSync(join(ROOT_DIRECTORY, '.data/native-'));
try {
  reportResult('Autolinking', findAutolinkingErrors());

  const sourcePaths = exportBundles(join(outputDirectory, 'dist'));
  reportResult('Release bundles', findDevelopmentSources(sourcePaths));
  reportResult('Only free videos are bundled', findBundledVideoErrors(sourcePaths));

  const patterns: Pattern[] = [];
  for (const { readPattern } of (await readCatalogSeed()).patterns) {
    patterns.push((await readPattern()).pattern);
  }
  const bundles = readBundles(join(outputDirectory, 'dist'));
  reportResult(
    'Only free steps are bundled',
    bundles.flatMap((bundle) => findBundledStepErrors(bundle, patterns)),
  );
  const bundleSizes = bundles.map(({ length }) => length);
  reportResult(`Bundle sizes (${bundleSizes.join(' and ')} bytes)`, findBundleSizeErrors(bundleSizes));

  reportResult('Permissions', findPermissionErrors(readDeclaredPermissions(outputDirectory), sourcePaths));

  runTool(['node', CODEGEN_SCRIPT, '-p', APP_DIRECTORY, '-t', 'all', '-o', join(outputDirectory, 'codegen')], {
    temporaryDirectory: outputDirectory,
  });
  reportResult('Codegen');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
