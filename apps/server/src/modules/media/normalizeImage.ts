import { ApiError, MAX_IMAGE_PIXELS } from '@crochet/contracts';
import sharp from 'sharp';

import type { FileContent } from './MediaStorage';

const MAX_SIDE_PX = 2048;
const ENCODER_OPTIONS = { jpeg: { quality: 88 }, png: {}, webp: { quality: 88 } };

/** Validates an image by decoding it. Returns it upright, at most MAX_SIDE_PX a side, and with no metadata. */
export async function normalizeImage(input: Buffer): Promise<FileContent> {
  // The default rejects a decoder warning, which the intact JPEG files of some phone cameras cause.
  const image = sharp(input, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(rejectUndecodableImage);
  if (format !== 'jpeg' && format !== 'png' && format !== 'webp') {
    throw new ApiError('unsupported_media_type', `The image must be JPEG, PNG or WebP, received ${format}`);
  }
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `The image must be <= ${MAX_IMAGE_PIXELS} pixels, received ${width}x${height}`,
    );
  }
  const bytes = await image
    .autoOrient()
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format, ENCODER_OPTIONS[format])
    .toBuffer()
    .catch(rejectUndecodableImage);
  return { bytes, contentType: `image/${format}` };
}

function rejectUndecodableImage(cause: unknown): never {
  throw new ApiError('unsupported_media_type', 'The file cannot be decoded as JPEG, PNG or WebP', { cause });
}
