import { createHash } from 'node:crypto';
import { BONES } from '../rig/bones';
import { sampleFrame, sampleFrames, type Frame } from '../rig/frame';
import { applyPosterFraming, type Movement } from '../rig/movement';

/** Increase a version after any change to the model, the rendering or the encoding that should reach those files. */
const CLIP_RENDERER_VERSION = 1;
const THUMBNAIL_RENDERER_VERSION = 1;

const SAMPLES_PER_SECOND = 6;
/** Coarse enough to ignore floating-point noise, and finer than a pixel. */
const STEPS_PER_UNIT = 2000;

function quantizeFrame({ skeleton, eyeClosure, bellyExpansion, highlightStrength, towelPoints }: Frame): number[] {
  return [
    ...BONES.flatMap(({ name }) => [...skeleton[name].position.toArray(), ...skeleton[name].rotation.toArray()]),
    ...towelPoints.flatMap((point) => point.toArray()),
    eyeClosure,
    bellyExpansion,
    highlightStrength.L,
    highlightStrength.R,
  ].map((value) => Math.round(value * STEPS_PER_UNIT));
}

function hashFrames({ camera, highlights, props }: Movement, frames: Frame[], settings: object): string {
  const description = JSON.stringify({ camera, highlights, props, settings, frames: frames.map(quantizeFrame) });
  return createHash('sha256').update(description).digest('hex').slice(0, 16);
}

/** Changes when the clip would look different, however the movement is written. */
export function fingerprintClip(movement: Movement): string {
  const { duration, hold } = movement;
  const frames = sampleFrames(movement, Math.ceil(duration * SAMPLES_PER_SECOND));
  return hashFrames(movement, frames, { version: CLIP_RENDERER_VERSION, duration, hold });
}

export function fingerprintThumbnail(movement: Movement): string {
  const frame = sampleFrame(movement, movement.posterTime);
  return hashFrames(applyPosterFraming(movement), [frame], { version: THUMBNAIL_RENDERER_VERSION });
}
