import type { Environment } from '../settings/environment';

/**
 * Holds none of the developer's own variables, so that no test can reach a real provider. fileSetup.ts sets
 * DATABASE_URL and MEDIA_DIRECTORY for each test file.
 */
export const testEnvironment: Environment = {
  DATABASE_POOL_SIZE: '4',
  PORT: '0',
  PUBLIC_URL: 'https://crochet.example',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'hello@crochet.example',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};
