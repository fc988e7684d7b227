import { ApiError } from '@crochet/contracts';

const BOX_HEADER_BYTES = 8;
/** The size field of a box that has a 64-bit size after its header. */
const EXTENDED_SIZE = 1;
const MIN_MOVIE_HEADER_BYTES = 32;

/** Returns the contents of the ISO 14496-12 boxes in `bytes` by type, up to the first one that is cut short. */
function readBoxes(bytes: Buffer = Buffer.alloc(0)): Map<string, Buffer> {
  const boxes = new Map<string, Buffer>();
  let rest = bytes;
  while (rest.length >= 2 * BOX_HEADER_BYTES) {
    const sizeField = rest.readUInt32BE(0) || rest.length;
    const size = sizeField === EXTENDED_SIZE ? Number(rest.readBigUInt64BE(BOX_HEADER_BYTES)) : sizeField;
    if (size < BOX_HEADER_BYTES || size > rest.length) {
      break;
    }
    boxes.set(rest.toString('latin1', 4, BOX_HEADER_BYTES), rest.subarray(BOX_HEADER_BYTES, size));
    rest = rest.subarray(size);
  }
  return boxes;
}

/** The time scale and the duration follow 4 bytes of version and flags and two times, which have 64 bits in version 1. */
function readMovieHeader(header: Buffer): { ticksPerSecond: number; tickCount: number } {
  const version = header.readUInt8(0);
  return version === 1
    ? { ticksPerSecond: header.readUInt32BE(20), tickCount: Number(header.readBigUInt64BE(24)) }
    : { ticksPerSecond: header.readUInt32BE(12), tickCount: header.readUInt32BE(16) };
}

/** Returns the duration in seconds. Rejects anything but a complete MP4 with H.264 video, which every phone plays. */
export function readMp4Duration(bytes: Buffer): number {
  const boxes = readBoxes(bytes);
  const movie = boxes.get('moov');
  const header = readBoxes(movie).get('mvhd');
  if (
    !boxes.has('ftyp') ||
    !boxes.has('mdat') ||
    !movie?.includes('avcC') ||
    !header ||
    header.length < MIN_MOVIE_HEADER_BYTES
  ) {
    throw new ApiError('unsupported_media_type', 'file must be a complete MP4 with H.264 video');
  }
  const { ticksPerSecond, tickCount } = readMovieHeader(header);
  if (tickCount === 0 || ticksPerSecond === 0) {
    throw new ApiError('unsupported_media_type', 'file must state its duration; a fragmented MP4 does not');
  }
  return tickCount / ticksPerSecond;
}
