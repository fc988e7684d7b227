export interface VideoEncoder {
  /** Encodes JPEG images of one size as an H.264 MP4. */
  encodeVideo(frames: AsyncIterable<Buffer>, framesPerSecond: number): Promise<Buffer>;
}
