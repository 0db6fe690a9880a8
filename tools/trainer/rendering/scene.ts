import type { Triple } from '../math/vector';
import type { Models } from '../model/buildModels';
import { buildStrap } from '../model/strap';
import type { Frame } from '../rig/frame';
import type { Movement } from '../rig/movement';
import { uniteFields } from '../sculpting/field';
import { createBackdrop } from './backdrop';
import { poseOccluders } from './bodyCapsules';
import { createFigure } from './figure';
import type { Shot } from './framing';
import { Layer } from './layer';
import { createLights, shadeLayer } from './lighting';
import { bakePropShadow, castBodyShadow } from './occlusion';
import { Rasterizer } from './rasterizer';
import { createStaticProps } from './staticProps';

/** #E4EDEE, the colour of the card that the app shows a video on. */
const STAGE_BACKGROUND: Triple = [228, 237, 238];

/** The widest frame, in metres, that needs the detailed figure. */
const CLOSE_EXTENT = 1.2;

export interface SceneOptions {
  shot: Shot;
  /** Width and height in pixels. */
  size: number;
  /** Samples per pixel along each axis. */
  supersampling: number;
  background?: Triple;
  /** Keeps the wall and the shadows close to the figure, for a picture that is trimmed to its content. */
  isCompact?: boolean;
}

/** Returns opaque RGBA pixels in a buffer that the next call overwrites. */
export type RenderFrame = (frame: Frame) => Int32Array;

export async function createScene(models: Models, movement: Movement, options: SceneOptions): Promise<RenderFrame> {
  const { shot, size, supersampling, background = STAGE_BACKGROUND, isCompact = false } = options;
  const { props } = movement;
  const lights = createLights(shot.view);
  const rasterizer = new Rasterizer(size, supersampling);
  const figure = createFigure(shot.view.extent > CLOSE_EXTENT ? models.distantFigure : models.closeFigure, movement);
  const staticProps = await createStaticProps(models, props);
  const propField = staticProps.length > 0 ? uniteFields(staticProps.map(({ field }) => field)) : undefined;
  for (const { layer, field } of staticProps) {
    layer.project(shot.view, size);
    bakePropShadow(layer, field, lights.key);
  }
  const drawBackdrop = createBackdrop({ shot, props, size, background, isCompact, lights, propField, rasterizer });
  const pixels = new Int32Array(size * size);

  return (frame) => {
    const shadowing = { capsules: poseOccluders(frame.skeleton), keyDirection: lights.key };
    const drawLayer = (layer: Layer, receiver: 'figure' | 'ground') => {
      castBodyShadow(layer, shadowing, receiver);
      shadeLayer(layer, lights);
      rasterizer.drawTriangles(layer.visibleTriangles);
    };
    figure.applyFrame(frame);
    const straps = frame.towelPoints.length > 0 ? [new Layer(buildStrap(frame.towelPoints, shot.view.backward))] : [];
    for (const layer of [...figure.layers, ...straps]) {
      layer.project(shot.view, size);
      drawLayer(layer, 'figure');
    }
    for (const { layer } of staticProps) drawLayer(layer, 'ground');
    drawBackdrop(pixels, shadowing);
    rasterizer.resolveOnto(pixels);
    return pixels;
  };
}
