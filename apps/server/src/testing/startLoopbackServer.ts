import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

interface ReceivedRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

type Responder = (request: ReceivedRequest) => { status?: number; json?: unknown; body?: string };

/** Fakes a provider's HTTP API until the current test ends, and records the requests. */
export async function startLoopbackServer(createResponse: Responder) {
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const request = {
      method: incoming.method,
      path: incoming.url.split('?')[0],
      headers: incoming.headers,
      body: await buffer(incoming),
    };
    requests.push(request);
    const { status = 200, json, body = JSON.stringify(json) } = createResponse(request);
    response.writeHead(status, json === undefined ? {} : { 'content-type': 'application/json' }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
