import { afterEach, expect, it, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

async function loadConfig(mode, apiUrl) {
  vi.stubEnv('NODE_ENV', mode);
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  vi.resetModules();
  return (await import('./app.config')).default;
}

it.each([undefined, '', 'crochet.example', 'http://crochet.example', 'https://crochet.example/'])(
  'fails a release build whose EXPO_PUBLIC_API_URL is %j',
  async (apiUrl) => {
    await expect(loadConfig('production', apiUrl)).rejects.toThrow('A release build needs EXPO_PUBLIC_API_URL');
  },
);

it("associates a release build with the server's host", async () => {
  const config = await loadConfig('production', 'https://crochet.example');

  expect(config.ios.associatedDomains).toEqual(['applinks:crochet.example']);
});

it('uses the default for an empty variable', async () => {
  vi.stubEnv('APPLICATION_ID', '');

  const config = await loadConfig('development', undefined);

  expect(config.ios.bundleIdentifier).toBe('com.example.crochet');
});

it('adopts the scene life cycle that Xcode 27 requires', async () => {
  const config = await loadConfig('development', undefined);

  const [, buildProperties] = config.plugins.find(([name]) => name === 'expo-build-properties');

  expect(buildProperties.ios.enableSceneSupport).toBe(true);
});

it('needs no server for a dev build', async () => {
  const config = await loadConfig('development', undefined);

  expect(config.ios.associatedDomains).toEqual([]);
});
