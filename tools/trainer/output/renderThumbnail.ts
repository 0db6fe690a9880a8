import { smoothstep } from '../math/scalar';
import type { Triple } from '../math/vector';
import type { Models } from '../model/buildModels';
import { fitShot } from '../rendering/framing';
import { createScene } from '../rendering/scene';
import { sampleFrame } from '../rig/frame';
import { applyPosterFraming, type Movement } from '../rig/movement';
import { describeRawInput, runFfmpeg } from './ffmpeg';
import { extractAlpha, findContentBounds } from './matting';

const CANVAS_SIZE = 660;
const SUPERSAMPLING = 3;
const ENCODER_OPTIONS = ['-c:v', 'libwebp', '-pix_fmt', 'bgra', '-quality', '78', '-compression_level', '5'];
/** Share of the height over which a figure that is cut at the top fades out. */
const TOP_FADE = 0.16;

export interface RenderedThumbnail {
  content: Uint8Array;
  aspectRatio: number;
  isCutAtBottom: boolean;
  isClipCutAtTop: boolean;
}

/** The app can align a cut with the bottom of a tile but not with its top. */
function fadeTopEdge(rgba: Uint8ClampedArray): void {
  for (let pixel = 0; pixel < CANVAS_SIZE * CANVAS_SIZE * TOP_FADE; pixel++) {
    rgba[pixel * 4 + 3]! *= smoothstep(0, TOP_FADE, Math.floor(pixel / CANVAS_SIZE) / CANVAS_SIZE);
  }
}

/** Renders the poster pose as a WebP with alpha, trimmed to its content. */
export async function renderThumbnail(models: Models, movement: Movement): Promise<RenderedThumbnail> {
  const frame = sampleFrame(movement, movement.posterTime);
  const shot = fitShot(applyPosterFraming(movement), [frame]);
  const renderOver = async (background: Triple) => {
    const options = { shot, size: CANVAS_SIZE, supersampling: SUPERSAMPLING, background, isCompact: true };
    const renderFrame = await createScene(models, applyPosterFraming(movement), options);
    return new Uint8Array(renderFrame(frame).buffer);
  };
  const rgba = extractAlpha(await renderOver([0, 0, 0]), await renderOver([255, 255, 255]));
  if (shot.cutEdge === 'top') fadeTopEdge(rgba);
  const { left, top, width, height } = findContentBounds(rgba, CANVAS_SIZE);
  const input = [...describeRawInput('rgba', CANVAS_SIZE, CANVAS_SIZE), '-i', '-'];
  const output = ['-vf', `crop=${width}:${height}:${left}:${top}`, ...ENCODER_OPTIONS, '-f', 'image2pipe', '-'];
  const content = await runFfmpeg([...input, ...output], [new Uint8Array(rgba.buffer)]);
  return {
    content,
    aspectRatio: Number((width / height).toFixed(3)),
    isCutAtBottom: shot.cutEdge === 'bottom',
    isClipCutAtTop: fitShot(movement, [frame]).cutEdge === 'top',
  };
}
