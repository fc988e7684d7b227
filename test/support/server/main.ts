// The child process of `setUpServer`. It removes its database and files when the parent disconnects or exits.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase } from '@crochet/dev-server/databases';

import { startInstance } from './startInstance';

const stopRequest = Promise.race(['disconnect', 'SIGINT', 'SIGTERM'].map((event) => once(process, event)));
const database = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'crochet-media-'));

try {
  const instance = await startInstance({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'https://crochet.example',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...JSON.parse(process.argv[2]),
  });
  process.on('message', async ({ callId, name, parameters }) => {
    try {
      process.send({ callId, result: await instance.controls[name](...parameters) });
    } catch (error) {
      process.send({ callId, error: String(error) });
    }
  });
  if (process.connected) {
    process.send({ callId: 0, result: instance.url });
    await stopRequest;
  }
  await instance.close();
} finally {
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
}
process.exit();
