import { expect, it } from 'vitest';

import { createTestServer } from '../testing/createTestServer';

it.each([
  { status: '200', expectedFields: ['freeLimits', 'features'] },
  { status: 'default', expectedFields: ['code', 'message'] },
])('describes the $status response of a route', async ({ status, expectedFields }) => {
  const server = await createTestServer();

  const { paths } = (await server.inject('/openapi.json')).json();

  expect(paths['/config'].get.responses[status].content['application/json'].schema.required).toEqual(expectedFields);
});
