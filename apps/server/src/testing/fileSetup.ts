// Vitest runs this before each server test file, which gets its own clone of the template and its own media directory.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase } from '@crochet/dev-server/databases';
import { afterAll, inject } from 'vitest';

import { testEnvironment } from './testEnvironment';

const database = await createTemporaryDatabase(inject('templateDatabaseName'));
testEnvironment.DATABASE_URL = database.url;
afterAll(() => database.drop());

const mediaDirectory = await mkdtemp(join(tmpdir(), 'crochet-media-'));
testEnvironment.MEDIA_DIRECTORY = mediaDirectory;
afterAll(() => rm(mediaDirectory, { recursive: true }));
