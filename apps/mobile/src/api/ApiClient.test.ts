import { createNonceEndpoint, getHealthEndpoint, getMediaEndpoint } from '@crochet/contracts';
import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { expect, it, vi } from 'vitest';

import { ApiClient } from './ApiClient';

function createClient(respond, { isOnline = true } = {}) {
  const fetch = vi.fn(respond);
  const onTokenRejected = vi.fn();
  const services = {
    ...createFakeServices(),
    network: { serverUrl: 'https://crochet.example', fetch, isOnline: () => isOnline },
  };
  const api = new ApiClient(services, { getAccessToken: () => 'token', onTokenRejected });
  return { api, fetch, onTokenRejected, clock: services.clock };
}

function rejectOnAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

it('encodes a path parameter', async () => {
  const { api, fetch } = createClient(async () => new Response('content'));

  await api.downloadFile(getMediaEndpoint, { params: { key: '../a b' } });

  expect(fetch.mock.calls[0][0]).toBe('https://crochet.example/media/..%2Fa%20b');
});

it('sends a POST without input as JSON', async () => {
  const { api, fetch } = createClient(async () => Response.json({ nonce: 'nonce' }));

  await api.request(createNonceEndpoint);

  expect(fetch.mock.calls[0][1].headers.get('content-type')).toBe('application/json');
});

it.each([
  ['a coded error', 'pro_required', () => Response.json({ code: 'pro_required', message: '' }, { status: 403 })],
  ["a proxy's error page", 'service_unavailable', () => new Response('Bad gateway', { status: 502 })],
  ['a body that breaks the contract', 'invalid_response', () => Response.json({ status: 'unknown' })],
  ['a failed connection', 'unreachable', () => Promise.reject(new TypeError('Network request failed'))],
])('reports %s as %s, without a retry', async (_description, code, respond) => {
  const { api, fetch } = createClient(respond);

  await expect(api.request(getHealthEndpoint)).rejects.toMatchObject({ code });
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('reports a failure without a network as offline', async () => {
  const { api } = createClient(() => Promise.reject(new TypeError('Network request failed')), { isOnline: false });

  await expect(api.request(getHealthEndpoint)).rejects.toMatchObject({ code: 'offline' });
});

it("does not save a Wi-Fi portal's page as a file", async () => {
  const { api } = createClient(async () => new Response('<html>', { headers: { 'content-type': 'text/html' } }));

  await expect(api.downloadFile(getMediaEndpoint, { params: { key: 'key' } })).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

it('keeps the session after a 401 that is not from the server', async () => {
  const { api, onTokenRejected } = createClient(async () => new Response('Proxy login', { status: 401 }));

  await expect(api.request(getHealthEndpoint)).rejects.toMatchObject({ code: 'invalid_response' });
  expect(onTokenRejected).not.toHaveBeenCalled();
});

it('times out a request that also has a signal', async () => {
  const { api, clock } = createClient(rejectOnAbort);
  const response = api.request(getHealthEndpoint, { timeoutMs: 1000, signal: new AbortController().signal });

  clock.advanceTime(1000);

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});

it('times out a response whose body never ends', async () => {
  const { api, clock } = createClient(async () => new Response(new ReadableStream()));
  const response = api.request(getHealthEndpoint, { timeoutMs: 1000 });

  clock.advanceTime(1000);

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});

it('ends a request when its signal aborts', async () => {
  const controller = new AbortController();
  const response = createClient(rejectOnAbort).api.request(getHealthEndpoint, { signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ code: 'aborted' });
});
