import { accessSync, constants, mkdirSync } from 'node:fs';

import { z } from 'zod';

import type { MediaStorage } from '../../modules/media/MediaStorage';
import { ConfigurationError } from '../../settings/ConfigurationError';
import { type Environment, parseEnvironment } from '../../settings/environment';
import { createDiskStorage } from './createDiskStorage';
import { createS3Storage } from './createS3Storage';

export function createMediaStorage(environment: Environment): MediaStorage {
  if (environment.S3_BUCKET !== undefined) {
    return createS3Storage(environment);
  }
  const { MEDIA_DIRECTORY } = parseEnvironment(z.object({ MEDIA_DIRECTORY: z.string() }), environment);
  try {
    mkdirSync(MEDIA_DIRECTORY, { recursive: true });
    accessSync(MEDIA_DIRECTORY, constants.W_OK);
  } catch (error) {
    throw ConfigurationError.fromCause('Cannot write to MEDIA_DIRECTORY', error);
  }
  return createDiskStorage(MEDIA_DIRECTORY);
}
