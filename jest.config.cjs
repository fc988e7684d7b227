// Keeps Node's global fetch; expo/fetch is a stub under jest-expo.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// For the workers. Babel and React allocate heavily, so a larger young generation saves garbage collections.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const ESM_PACKAGES = ['ofetch', 'react-error-boundary', 'uuid', 'lucide-react-native'];
const COMPILED_FILES = ['/lib/commonjs/.+\\.js$', '/react-native/Libraries/Renderer/implementations/'];

const BABEL_OPTIONS = {
  configFile: require.resolve('./test/support/babel.config.cjs'),
  // Otherwise Babel searches for these files again for each module of each test file.
  babelrc: false,
  browserslistConfigFile: false,
};

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  const babelTransform = [babelJest, { ...babelOptions, ...BABEL_OPTIONS }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['apps/mobile/src', 'test'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) => pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES.join('|')}|`)),
      ...COMPILED_FILES,
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/support/jestSetup.ts'],
  };
}

/** Jest runs the tests that render React Native (`*.test.tsx`). Vitest runs all others. */
module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './test/support/server/globalSetup.cjs',
  maxWorkers: 2,
  // A worker retains memory from each test file.
  workerIdleMemoryLimit: '1GB',
  // With a cold cache, a worker's first test also transforms most of the App.
  testTimeout: 240_000,
};
