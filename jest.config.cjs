// Keeps Node's global fetch; expo/fetch is a stub under jest-expo.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_PACKAGES = ['ofetch', 'react-error-boundary', 'uuid', 'lucide-react-native', '@shopify/flash-list'];

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  const babelTransform = [babelJest, { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['apps/mobile/src', 'test'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES.join('|')}|`),
    ),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
  };
}

/** Jest runs the tests that render React Native (`*.test.tsx`). Vitest runs all others. */
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
