import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { VideoEncoder } from '../../modules/timelapse/VideoEncoder';
import type { Environment } from '../../settings/environment';

const TIMEOUT_MS = 5 * 60_000;
const OUTPUT_FILE_NAME = 'video.mp4';

/** H.264 Main 4.0 at 30 frames a second in BT.709, with the index first: what phones and messaging apps accept. */
const OUTPUT_OPTIONS = [
  ['-vf', 'scale=out_range=tv:out_color_matrix=bt709,format=yuv420p,setsar=1,fps=30'],
  ['-c:v', 'libx264', '-profile:v', 'main', '-level', '4.0', '-preset', 'veryfast'],
  ['-crf', '23', '-maxrate', '8M', '-bufsize', '16M'],
  ['-color_range', 'tv', '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ['-movflags', '+faststart', '-an'],
].flat();

/** Returns `undefined` if no directory of PATH holds ffmpeg. */
export function createFfmpegEncoder(environment: Environment): VideoEncoder | undefined {
  const directories = environment.PATH?.split(path.delimiter) ?? [];
  const executablePath = directories.map((directory) => path.resolve(directory, 'ffmpeg')).find(existsSync);
  if (executablePath === undefined) {
    return undefined;
  }
  return { encodeVideo: (frames, framesPerSecond) => encodeVideo(executablePath, frames, framesPerSecond) };
}

async function encodeVideo(
  executablePath: string,
  frames: AsyncIterable<Buffer>,
  framesPerSecond: number,
): Promise<Buffer> {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'timelapse-'));
  try {
    let frameCount = 0;
    for await (const frame of frames) {
      await writeFile(path.join(workDirectory, `${frameCount++}.jpg`), frame);
    }
    const inputOptions = ['-v', 'error', '-nostdin', '-framerate', String(framesPerSecond), '-i', '%d.jpg'];
    await promisify(execFile)(executablePath, [...inputOptions, ...OUTPUT_OPTIONS, OUTPUT_FILE_NAME], {
      cwd: workDirectory,
      timeout: TIMEOUT_MS,
    });
    return await readFile(path.join(workDirectory, OUTPUT_FILE_NAME));
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}
