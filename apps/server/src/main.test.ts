import { expect, it } from 'vitest';

import { spawnReleaseServer } from './testing/spawnReleaseServer';

it('serves requests with only the documented variables', async () => {
  const url = await spawnReleaseServer().waitForUrl();

  expect((await fetch(`${url}/health`)).status).toBe(200);
});

it('exits with code 0 on SIGTERM', async () => {
  const server = spawnReleaseServer();
  await server.waitForUrl();

  await server.kill('SIGTERM');

  expect((await server.exit).exitCode).toBe(0);
});

it('exits with one line that names an invalid variable', async () => {
  const server = spawnReleaseServer({ DATABASE_URL: 'crochet' });

  expect(await server.exit).toEqual({
    exitCode: 1,
    stderr: 'DATABASE_URL is invalid (expected a postgresql:// URL)\n',
  });
});
