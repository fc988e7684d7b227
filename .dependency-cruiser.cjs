const TEST_FILES = '\\.test\\.tsx?$|/testing/';

module.exports = {
  forbidden: [
    { name: 'no-import-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'packages-import-only-packages',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^(apps|dev|scripts|test)/' },
    },
    {
      name: 'packages-do-no-io',
      severity: 'error',
      from: { path: '^packages/', pathNot: TEST_FILES },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'apps-do-not-import-each-other',
      severity: 'error',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'release-code-imports-no-dev-code',
      severity: 'error',
      from: { path: '^(apps|packages)/', pathNot: TEST_FILES },
      to: { path: `^(dev|scripts|test)/|${TEST_FILES}`, pathNot: 'node_modules' },
    },
    {
      name: 'only-entry-points-import-adapters',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/', pathNot: `/adapters/|^apps/server/src/main\\.ts$|${TEST_FILES}` },
      to: { path: '^apps/[^/]+/src/adapters/' },
    },
    {
      name: 'storage-sync-and-api-use-no-react',
      severity: 'error',
      from: { path: '^apps/mobile/src/(storage|sync|api)/', pathNot: TEST_FILES },
      to: { path: '^node_modules/react(-native)?/|^apps/mobile/src/(app|features|hooks|ui)/' },
    },
    {
      name: 'ui-imports-no-feature',
      severity: 'error',
      from: { path: '^apps/mobile/src/ui/', pathNot: TEST_FILES },
      to: { path: '^apps/mobile/src/(app|features)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/dist/|^apps/mobile/(android|ios|catalog)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
