import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Importing takes longer than most test files, so the files of a worker share their modules.
    isolate: false,
    maxWorkers: 2,
    // A larger young generation saves garbage collections.
    execArgv: ['--max-semi-space-size=64'],
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,scripts,apps/admin,apps/mobile}/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'sync',
          include: ['test/{billing,sync}/*.test.ts'],
          globalSetup: 'test/support/server/globalSetup.cjs',
          testTimeout: 120_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 30_000, interval: 10 } },
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps,dev}/server/**/*.test.ts', 'test/admin/*.test.ts'],
          globalSetup: 'apps/server/src/testing/globalSetup.ts',
          setupFiles: 'apps/server/src/testing/fileSetup.ts',
          env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
