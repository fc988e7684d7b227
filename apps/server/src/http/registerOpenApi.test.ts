import { expect, it } from 'vitest';

import { createTestServer } from '../testing/createTestServer';

async function fetchPaths() {
  const server = await createTestServer();
  return (await server.inject('/openapi.json')).json().paths;
}

it.each([
  { status: '200', expectedFields: ['freeLimits', 'features'] },
  { status: 'default', expectedFields: ['code', 'message'] },
])('describes the $status response of a route', async ({ status, expectedFields }) => {
  const { responses } = (await fetchPaths())['/config'].get;

  expect(responses[status].content['application/json'].schema.required).toEqual(expectedFields);
});

it('describes the file field of an upload', async () => {
  const { requestBody } = (await fetchPaths())['/media'].post;

  expect(requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
});

it('describes the responses that are not JSON', async () => {
  const operations = (await fetchPaths())['/media/{key}'];

  expect(operations.get.responses[200].content).toHaveProperty(['image/jpeg']);
  expect(operations.delete.responses[204]).not.toHaveProperty('content');
});
