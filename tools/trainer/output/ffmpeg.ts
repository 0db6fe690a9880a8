import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

/**
 * Runs ffmpeg and returns its standard output. Each chunk of `input` is written completely before the next is
 * requested, so a generator may reuse its buffer.
 */
export async function runFfmpeg(commandArguments: string[], input: Iterable<Uint8Array> = []): Promise<Buffer> {
  const child = spawn('ffmpeg', ['-v', 'error', '-y', '-filter_threads', '1', ...commandArguments], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error('Cannot start ffmpeg. Install it with libx264 and libwebp, and put it on PATH.', { cause });
  });
  const writeInput = async () => {
    const write = promisify<Uint8Array, void>(child.stdin.write.bind(child.stdin));
    try {
      for (const chunk of input) await write(chunk);
    } finally {
      child.stdin.end();
    }
  };
  const [output] = await Promise.all([buffer(child.stdout), once(child, 'close'), writeInput()]);
  if (child.exitCode !== 0)
    throw new Error(`ffmpeg ${commandArguments.join(' ')} failed with exitCode=${child.exitCode}`);
  return output;
}

export function describeRawInput(pixelFormat: string, width: number, height: number): string[] {
  return ['-f', 'rawvideo', '-pix_fmt', pixelFormat, '-s', `${width}x${height}`];
}
