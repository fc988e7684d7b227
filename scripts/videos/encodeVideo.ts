import { spawn } from 'node:child_process';
import { once } from 'node:events';

const FRAMES_PER_SECOND = 30;
/** One keyframe a second keeps scrubbing and the jump from B to A quick. */
const KEYFRAME_INTERVAL = 30;

function listFfmpegArguments(width: number, outputPath: string): string[] {
  const options = `-y -v error -f rawvideo -pix_fmt rgb0 -s ${width}x${width} -r ${FRAMES_PER_SECOND} -i -
    -vf scale=out_color_matrix=bt709:flags=fast_bilinear -colorspace bt709 -color_primaries bt709 -color_trc bt709
    -c:v libx264 -preset veryfast -tune animation -crf 32 -g ${KEYFRAME_INTERVAL} -pix_fmt yuv420p
    -movflags +faststart`;
  return [...options.split(/\s+/), outputPath];
}

/** Writes an H.264 MP4 of the square RGBA frames that `getFrame` returns for each time. */
export async function encodeVideo(
  outputPath: string,
  width: number,
  durationSeconds: number,
  getFrame: (seconds: number) => Buffer,
): Promise<void> {
  const ffmpeg = spawn('ffmpeg', listFfmpegArguments(width, outputPath), { stdio: ['pipe', 'inherit', 'inherit'] });
  await once(ffmpeg, 'spawn');
  const closed = once(ffmpeg, 'close');
  for (let index = 0; index < durationSeconds * FRAMES_PER_SECOND; index++) {
    // `getFrame` reuses its buffer, so each write must complete first.
    await new Promise((resolve) => ffmpeg.stdin.write(getFrame(index / FRAMES_PER_SECOND), resolve));
  }
  ffmpeg.stdin.end();
  await closed;
  if (ffmpeg.exitCode !== 0) {
    throw new Error(`ffmpeg failed to write ${outputPath}`);
  }
}
