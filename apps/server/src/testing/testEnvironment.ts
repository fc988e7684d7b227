import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

import type { Environment } from '../settings/environment';
import { testDatabase } from './testDatabase';

const mediaDirectory = mkdtempSync(join(tmpdir(), 'crochet-media-'));

afterAll(() => rmSync(mediaDirectory, { recursive: true }));

/** Holds none of the developer's own variables, so that no test can reach a real provider. */
export const testEnvironment: Environment = {
  DATABASE_URL: testDatabase.url,
  DATABASE_POOL_SIZE: '4',
  PORT: '0',
  PUBLIC_URL: 'https://crochet.example',
  MEDIA_DIRECTORY: mediaDirectory,
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'hello@crochet.example',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};
