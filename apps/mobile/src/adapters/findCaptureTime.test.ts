import sharp from 'sharp';
import { expect, it } from 'vitest';

import { findCaptureTime } from './findCaptureTime';

function createJpeg(exif) {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .withExif(exif)
    .jpeg()
    .toBuffer();
}

it('returns the time of capture and not that of a later edit', async () => {
  const jpeg = await createJpeg({
    IFD0: { DateTime: '2027:01:05 09:00:00' },
    IFD2: { DateTimeOriginal: '2026:12:24 18:30:05' },
  });

  expect(findCaptureTime(jpeg)).toBe(new Date(2026, 11, 24, 18, 30, 5).getTime());
});

it.each([
  ['no time', {}],
  ['the zeros of an unset clock', { IFD2: { DateTimeOriginal: '0000:00:00 00:00:00' } }],
  ['an impossible date', { IFD2: { DateTimeOriginal: '2026:13:01 10:00:00' } }],
])('returns undefined for %s', async (_description, exif) => {
  expect(findCaptureTime(await createJpeg(exif))).toBeUndefined();
});
