import sharp from 'sharp';
import { expect, it } from 'vitest';

import { normalizeImage } from './normalizeImage';
import { createImage } from './testing/mediaRequests';

async function readNormalizedMetadata(image) {
  const { bytes } = await normalizeImage(await image.toBuffer());
  return sharp(bytes).metadata();
}

it.each(['jpeg', 'png', 'webp'])('removes the location from a %s image', async (format) => {
  const image = createImage()
    .toFormat(format)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });

  const metadata = await readNormalizedMetadata(image);

  expect([metadata.format, metadata.exif]).toEqual([format, undefined]);
});

it('applies the orientation that it removes', async () => {
  const image = createImage(40, 30).withMetadata({ orientation: 6 });

  expect(await readNormalizedMetadata(image)).toMatchObject({ width: 30, height: 40 });
});

it('reduces the longer side to 2,048 pixels', async () => {
  expect(await readNormalizedMetadata(createImage(4096, 100))).toMatchObject({ width: 2048, height: 50 });
});

it('rejects more than 50 megapixels', async () => {
  const bytes = await createImage(7100, 7100).toBuffer();

  await expect(normalizeImage(bytes)).rejects.toMatchObject({ code: 'payload_too_large' });
});

it('accepts a JPEG with extraneous bytes before its scan', async () => {
  const bytes = await createImage().toBuffer();
  const scanOffset = bytes.indexOf(Buffer.from([0xff, 0xda]));
  const padded = Buffer.concat([bytes.subarray(0, scanOffset), Buffer.from([1, 2, 3]), bytes.subarray(scanOffset)]);

  expect((await normalizeImage(padded)).contentType).toBe('image/jpeg');
});

it('rejects a truncated image whose header is valid', async () => {
  const bytes = await createImage(800, 800).toBuffer();

  await expect(normalizeImage(bytes.subarray(0, -1000))).rejects.toMatchObject({ code: 'unsupported_media_type' });
});

it.each(['plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  'rejects %s',
  async (text) => {
    await expect(normalizeImage(Buffer.from(text))).rejects.toMatchObject({ code: 'unsupported_media_type' });
  },
);
