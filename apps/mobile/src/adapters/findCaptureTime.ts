/** A JPEG's EXIF segment has at most 64 KiB, and only a short JFIF segment can precede it. */
export const JPEG_HEADER_BYTES = 65 * 1024;

/** EXIF stores a time as NUL-terminated ASCII, such as `2026:12:24 18:30:05`, in the camera's time zone. */
const EXIF_TIME = /([12]\d{3}:[01]\d:[0-3]\d) (\d\d:\d\d:\d\d)\0/g;

/**
 * Returns the earliest EXIF time in the first bytes of an image, as epoch milliseconds in the device's time zone.
 * Of the times that a file states, that of the capture precedes those of digitization and editing.
 */
export function findCaptureTime(header: Uint8Array): number | undefined {
  const text = Array.from(header, (byte) => String.fromCharCode(byte)).join('');
  const times = [...text.matchAll(EXIF_TIME)]
    .map(([, date = '', time = '']) => Date.parse(`${date.replaceAll(':', '-')}T${time}`))
    .filter(Number.isFinite);
  return times.length > 0 ? Math.min(...times) : undefined;
}
