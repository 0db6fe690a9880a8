import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Models } from '../model/buildModels';
import { fitShot } from '../rendering/framing';
import { createScene, type RenderFrame } from '../rendering/scene';
import { sampleFrame } from '../rig/frame';
import { FRAMES_PER_SECOND, type Movement } from '../rig/movement';
import { MAX_CLIP_BYTES } from './budgets';
import { describeRawInput, runFfmpeg } from './ffmpeg';
import { createYuvConverter } from './yuvConverter';

const CLIP_SIZE = 960;
const SUPERSAMPLING = 2;
const DEFAULT_CRF = 26;
const MAX_CRF = 36;
/** On these clips, x264 halves the size for about this increase in CRF. */
const CRF_PER_HALVING = 9;

const ENCODER_OPTIONS = [
  ['-c:v', 'libx264', '-threads', '1', '-preset', 'slower', '-tune', 'animation'],
  ['-profile:v', 'high', '-level', '4.0', '-refs', '6', '-forced-idr', '1'],
  // The picture has no grain or texture for psychovisual tuning to preserve.
  ['-x264-params', 'psy=0:bframes=8:scenecut=0:keyint=infinite'],
  ['-an', '-movflags', '+faststart', '-fflags', '+bitexact'],
].flat();

const COLOR_OPTIONS = [
  ['-colorspace', 'bt709', '-color_primaries', 'bt709'],
  ['-color_trc', 'iec61966-2-1', '-color_range', 'tv'],
].flat();

function* generateFrames(movement: Movement, renderFrame: RenderFrame): Generator<Uint8Array> {
  const convertToYuv = createYuvConverter(CLIP_SIZE);
  const frameCount = Math.round(movement.duration * FRAMES_PER_SECOND);
  for (let index = 0; index < frameCount; index++) {
    yield convertToYuv(renderFrame(sampleFrame(movement, index / FRAMES_PER_SECOND)));
  }
}

async function encodeClip(movement: Movement, renderFrame: RenderFrame, crf: number): Promise<Buffer> {
  // The player seeks to the start of a hold, which is instant only at a keyframe.
  const holdFrame = Math.round((movement.hold?.start ?? 0) * FRAMES_PER_SECOND);
  // Moving the index to the front needs a seekable output, so the clip cannot be piped.
  const directory = mkdtempSync(path.join(tmpdir(), 'yururi-clip-'));
  const clipPath = path.join(directory, 'clip.mp4');
  const input = [
    ...describeRawInput('yuv420p', CLIP_SIZE, CLIP_SIZE),
    ...COLOR_OPTIONS,
    '-r',
    `${FRAMES_PER_SECOND}`,
    '-i',
    '-',
  ];
  const output = [
    ...ENCODER_OPTIONS,
    ...COLOR_OPTIONS,
    '-crf',
    `${crf}`,
    '-force_key_frames',
    `expr:eq(n,${holdFrame})`,
  ];
  try {
    await runFfmpeg([...input, ...output, clipPath], generateFrames(movement, renderFrame));
    return readFileSync(clipPath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Renders one loop of `movement` as an MP4, lowering the quality only as far as `MAX_CLIP_BYTES` requires. */
export async function renderClip(models: Models, movement: Movement): Promise<Buffer> {
  const renderFrame = await createScene(models, movement, {
    shot: fitShot(movement),
    size: CLIP_SIZE,
    supersampling: SUPERSAMPLING,
  });
  let crf = DEFAULT_CRF;
  while (crf <= MAX_CRF) {
    const clip = await encodeClip(movement, renderFrame, crf);
    if (clip.length <= MAX_CLIP_BYTES) return clip;
    crf += Math.ceil(CRF_PER_HALVING * Math.log2(clip.length / MAX_CLIP_BYTES) + 0.5);
  }
  throw new Error(
    `A clip with duration=${movement.duration} needs crf=${crf} to fit ${MAX_CLIP_BYTES} bytes; shorten it`,
  );
}
