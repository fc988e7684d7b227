import { expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';

it.each([
  ['public', ['ok', 'ok', 'ok', 'ok']],
  ['session', ['unauthenticated', 'ok', 'ok', 'ok']],
  ['account', ['unauthenticated', 'account_required', 'ok', 'ok']],
  ['editor', ['unauthenticated', 'editor_required', 'editor_required', 'ok']],
])('applies access %s to no token, an anonymous user, an account and an editor', async (access, expectedCodes) => {
  const server = await createTestServer();
  server.get('/example', { config: { access } }, () => ({ code: 'ok' }));
  const callers = [
    server,
    await createTestUser(server, { isAnonymous: true }),
    await createTestUser(server),
    await createTestUser(server, { isEditor: true }),
  ];

  const responses = await Promise.all(callers.map((caller) => caller.inject({ url: '/example' })));

  expect(responses.map((response) => response.json().code)).toEqual(expectedCodes);
});

it('rejects a route that declares no access', async () => {
  const server = await createTestServer();

  expect(() => server.get('/example', () => ({}))).toThrow('Route /example must declare config.access');
});
