import type { Environment } from '../settings/environment';
import { testDatabase } from './testDatabase';

/** Holds none of the developer's own variables, so that no test can reach a real provider. */
export const testEnvironment: Environment = {
  DATABASE_URL: testDatabase.url,
  DATABASE_POOL_SIZE: '4',
  PORT: '0',
  PUBLIC_URL: 'https://crochet.example',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};
