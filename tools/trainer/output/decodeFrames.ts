import { FRAMES_PER_SECOND } from '../rig/movement';
import { runFfmpeg } from './ffmpeg';

const RAW_OUTPUT = ['-fps_mode', 'passthrough', '-f', 'rawvideo', '-pix_fmt', 'rgba', '-'];

/** Decodes the frames of a video at `times` (seconds) as RGBA, scaled to `size` pixels. */
export async function decodeFrames(videoPath: string, times: number[], size: number): Promise<Int32Array[]> {
  const frameNumbers = times.map((time) => Math.floor(time * FRAMES_PER_SECOND));
  const decodingOrder = [...new Set(frameNumbers)].sort((first, second) => first - second);
  const selection = decodingOrder.map((frameNumber) => `eq(n,${frameNumber})`).join('+');
  const filters = `select='${selection}',scale=${size}:${size}:flags=area+accurate_rnd+full_chroma_int`;
  const bytes = await runFfmpeg(['-i', videoPath, '-vf', filters, ...RAW_OUTPUT]);
  const pixels = new Int32Array(Uint8Array.from(bytes).buffer);
  return frameNumbers.map((frameNumber) => {
    const index = decodingOrder.indexOf(frameNumber);
    return pixels.subarray(index * size * size, (index + 1) * size * size);
  });
}
