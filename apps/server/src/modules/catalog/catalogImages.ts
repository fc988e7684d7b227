import { ApiError } from '@crochet/contracts';
import type { Kysely } from 'kysely';
import sharp from 'sharp';

import type { Tables } from '../../database/Tables';
import { normalizeImage } from '../media/normalizeImage';
import { hashContent } from './hashContent';

const MAX_SIDE_PX = 1080;

export async function insertImages(system: Kysely<Tables>, images: readonly Buffer[]): Promise<void> {
  await system
    .insertInto('catalog_images')
    .values(images.map((bytes) => ({ key: hashContent(bytes), bytes })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Stores an editor's upload as WebP, and returns its key. */
export async function saveUploadedImage(system: Kysely<Tables>, upload: Buffer): Promise<string> {
  const normalized = await normalizeImage(upload);
  const bytes = await sharp(normalized.bytes)
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
  await insertImages(system, [bytes]);
  return hashContent(bytes);
}

/** Throws `not_found` for an unknown key. */
export async function readImage(system: Kysely<Tables>, key: string): Promise<Buffer> {
  const { bytes } = await system
    .selectFrom('catalog_images')
    .select('bytes')
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No catalog image has the key ${key}`));
  return bytes;
}

export async function assertImageExists(system: Kysely<Tables>, key: string): Promise<void> {
  await readImage(system, key);
}
