import type { Readable } from 'node:stream';

import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { z } from 'zod';

import type { MediaStorage } from '../../modules/media/MediaStorage';
import { type Environment, parseEnvironment } from '../../settings/environment';

/** A download holds its socket for as long as the phone reads. The SDK's limit of 50 would block other requests. */
const AGENT_OPTIONS = { maxSockets: Infinity };

const variablesSchema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url().optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export function createS3Storage(environment: Environment): MediaStorage {
  const variables = parseEnvironment(variablesSchema, environment);
  const Bucket = variables.S3_BUCKET;
  const client = new S3({
    region: variables.S3_REGION,
    endpoint: variables.S3_ENDPOINT,
    forcePathStyle: variables.S3_ENDPOINT !== undefined,
    credentials: { accessKeyId: variables.S3_ACCESS_KEY_ID, secretAccessKey: variables.S3_SECRET_ACCESS_KEY },
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
    // Some compatible services return the whole object's checksum with a range, or reject checksum headers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  return {
    async writeFile(storageKey, { bytes, contentType }) {
      await client.putObject({ Bucket, Key: storageKey, Body: bytes, ContentType: contentType });
    },

    async readFile(storageKey, range) {
      try {
        const object = await client.getObject({
          Bucket,
          Key: storageKey,
          Range: range && `bytes=${range.start}-${range.end}`,
        });
        return object.Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return undefined;
        }
        throw error;
      }
    },

    async deleteFile(storageKey) {
      await client.deleteObject({ Bucket, Key: storageKey });
    },
  };
}
