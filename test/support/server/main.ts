// Hosts each `HostedServer` of a test run, because loading the server's code takes far longer than starting an instance.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase } from '@crochet/dev-server/databases';
import Fastify from 'fastify';

const serversById = new Map();

async function startServer(environment) {
  // Imported here, so that a run without a server does not load it.
  const { startInstance } = await import('./startInstance');
  const database = await createTemporaryDatabase();
  const server = { database, mediaDirectory: await mkdtemp(join(tmpdir(), 'crochet-media-')), instance: undefined };
  serversById.set(database.name, server);
  server.instance = await startInstance({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    MEDIA_DIRECTORY: server.mediaDirectory,
    PUBLIC_URL: 'https://crochet.example',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  return { id: database.name, url: server.instance.url };
}

async function stopServer(id) {
  const { instance, database, mediaDirectory } = serversById.get(id);
  serversById.delete(id);
  await instance?.close();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
}

const stopRequest = Promise.race(['disconnect', 'SIGINT', 'SIGTERM'].map((event) => once(process, event)));
const url = await Fastify()
  .post('/servers', ({ body }) => startServer(body))
  .post('/servers/:id/stop', async ({ params }) => {
    await stopServer(params.id);
    return {};
  })
  .post('/servers/:id/controls/:name', async ({ params, body }) => ({
    result: await serversById.get(params.id).instance.controls[params.name](...body),
  }))
  .listen({ host: '127.0.0.1', port: 0 });

if (process.connected) {
  process.send(url);
  await stopRequest;
}
await Promise.all([...serversById.keys()].map(stopServer));
process.exit();
