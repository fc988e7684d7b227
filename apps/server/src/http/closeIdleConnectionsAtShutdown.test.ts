import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { createTestServer } from '../testing/createTestServer';

it('closes a connection that has sent no request', async () => {
  const server = await createTestServer();
  await server.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(server.server.address().port, '127.0.0.1');
  onTestFinished(() => socket.destroy());
  await once(server.server, 'connection');

  void server.close();

  await expect.poll(() => socket.closed).toBe(true);
});
