import { expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';

it('returns the default free limits', async () => {
  const server = await createTestServer();

  const response = await server.inject('/config');

  expect(response.json().freeLimits).toEqual({ activeProjects: 2, aiUsesPerMonth: 3 });
});

it('returns the free limits that the operator sets', async () => {
  const server = await createTestServer({ environment: { FREE_ACTIVE_PROJECTS: '5', FREE_AI_USES_PER_MONTH: '0' } });

  const response = await server.inject('/config');

  expect(response.json().freeLimits).toEqual({ activeProjects: 5, aiUsesPerMonth: 0 });
});

it('reports a feature as unavailable when its provider is not configured', async () => {
  const server = await createTestServer();

  const response = await server.inject('/config');

  expect(response.json().features).toMatchObject({ appleSignIn: false, googleSignIn: false });
});
