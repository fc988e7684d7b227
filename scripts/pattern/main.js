// Bundles checkFiles.ts in memory and runs it, which starts twice as fast as loading each module through tsx.
import { Buffer } from 'node:buffer';
import { fileURLToPath, URL } from 'node:url';

import { build } from 'esbuild';

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('checkFiles.ts', import.meta.url))],
  bundle: true,
  platform: 'node',
  format: 'esm',
  write: false,
});
await import(`data:text/javascript;base64,${Buffer.from(outputFiles[0].contents).toString('base64')}`);
