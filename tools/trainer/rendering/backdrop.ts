import { Box3, type Vector3 } from 'three';
import * as scalar from '../math/scalar';
import type { Triple } from '../math/vector';
import { buildMat } from '../model/mat';
import { getWallPlane, type Props } from '../rig/props';
import type { Field } from '../sculpting/field';
import type { Shot } from './framing';
import { Layer } from './layer';
import { shadeLayer, type Lights } from './lighting';
import { bakePropShadow, castBodyShadow, type Shadowing } from './occlusion';
import { createFadingPlane, getFloorRectangle, paintPlane, type FadingPlane, type Viewport } from './planes';
import { measureBody, outlineProps } from './propLayout';
import { packPixel, Rasterizer } from './rasterizer';
import { createWallBands, layOutWall } from './wall';

// An import is read through a getter on every use, which would dominate the per-vertex loops.
const { clamp, lerp, smoothstep } = scalar;

const SHADOW_COLOR = packPixel([24, 44, 84]);
const FLOOR_SHADOW_OPACITY = 0.6;
const WALL_SHADOW_OPACITY = 0.36;
/** Faint occlusion is dropped, so that distant floor is exactly the background. */
const SHADOW_THRESHOLD = 0.09;
const SHADOW_CONTRAST = 1.15;
/** Share of the floor's light that remains where the key light is blocked. */
const INDIRECT_SHARE = 0.6;
const WALL_CELL_SCALE = 1.3;
/** How far, in metres, a shadow reaches beyond the figure and the props. */
const SHADOW_REACH = { wide: 0.55, compact: 0.2 };
/** How far the wall extends beyond the figure. */
const WALL_MARGIN = { wide: 1.2, compact: 0.3 };
/** Shadow grids are this many output pixels fine, within the limits in metres. */
const SHADOW_CELL = { pixels: 15, minimum: 0.02, maximum: 0.04 };

export interface BackdropOptions {
  shot: Shot;
  props: Props;
  size: number;
  background: Triple;
  isCompact: boolean;
  lights: Lights;
  /** The static props that cast shadows, if there are any. */
  propField: Field | undefined;
  rasterizer: Rasterizer;
}

/** Draws the background, the wall, the mat and the shadows on them. None of these ever hides the figure. */
export type DrawBackdrop = (pixels: Int32Array, shadowing: Shadowing) => void;

function createFloor({ shot, props, isCompact }: BackdropOptions, viewport: Viewport, cellSize: number): FadingPlane {
  const casters = measureBody(shot.frames).union(new Box3().setFromPoints(outlineProps(props, undefined)));
  casters.min.y = 0;
  const reach = SHADOW_REACH[isCompact ? 'compact' : 'wide'];
  const floor = casters.clone().expandByScalar(reach);
  if (props.wall) {
    const wallPlane = getWallPlane(props.wall);
    for (const corner of [floor.min, floor.max]) {
      if (wallPlane.distanceToPoint(corner) < 0) wallPlane.projectPoint(corner.clone(), corner);
    }
  }
  return createFadingPlane(getFloorRectangle(floor), viewport, {
    cellSize,
    getOpacity: (point) => FLOOR_SHADOW_OPACITY * smoothstep(reach, 0, casters.distanceToPoint(point)),
  });
}

/** Stores each vertex's shadow opacity as its red, and returns the triangles that have any shadow. */
function shadeShadow({ layer, opacities }: FadingPlane): Uint32Array {
  const { ambient, direct, colors } = layer;
  for (const vertex of layer.visibleVertices) {
    const light = ambient[vertex]! * lerp(INDIRECT_SHARE, 1, direct[vertex]!);
    const darkness = clamp((1 - light) * SHADOW_CONTRAST - SHADOW_THRESHOLD);
    colors[vertex * 3] = 255 * darkness * opacities[vertex]!;
  }
  const { indices } = layer.visibleTriangles;
  const shadowed = new Uint32Array(indices.length);
  let count = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const total = colors[indices[offset]! * 3]! + colors[indices[offset + 1]! * 3]! + colors[indices[offset + 2]! * 3]!;
    if (total < 0.5) continue;
    for (let corner = offset; corner < offset + 3; corner++) shadowed[count++] = indices[corner]!;
  }
  return shadowed.subarray(0, count);
}

export function createBackdrop(options: BackdropOptions): DrawBackdrop {
  const { shot, props, size, background, isCompact, lights, propField, rasterizer } = options;
  const viewport = { view: shot.view, size, cutEdge: shot.cutEdge };
  const cellSize = clamp((SHADOW_CELL.pixels * shot.view.extent) / size, SHADOW_CELL.minimum, SHADOW_CELL.maximum);
  const receivers = [createFloor(options, viewport, cellSize)];

  if (props.wall) {
    const wall = layOutWall(props.wall, measureBody(shot.frames), WALL_MARGIN[isCompact ? 'compact' : 'wide']);
    for (const { plane, color } of createWallBands(wall, viewport)) {
      paintPlane(plane, color, background);
      rasterizer.drawTriangles(plane.layer.visibleTriangles);
    }
    const getOpacity = (point: Vector3) => WALL_SHADOW_OPACITY * wall.getOpacity(point);
    receivers.push(createFadingPlane(wall.rectangle, viewport, { cellSize: cellSize * WALL_CELL_SCALE, getOpacity }));
  }
  if (shot.mat) {
    const mat = new Layer(buildMat(shot.mat));
    mat.project(shot.view, size);
    shadeLayer(mat, lights);
    rasterizer.drawTriangles(mat.visibleTriangles);
  }
  const staticPixels = new Int32Array(size * size).fill(packPixel(background));
  rasterizer.resolveOnto(staticPixels);
  if (propField) for (const { layer } of receivers) bakePropShadow(layer, propField, lights.key);

  // Shadows are soft, so they need no supersampling.
  const shadowRasterizer = new Rasterizer(size, 1);
  return (pixels, shadowing) => {
    pixels.set(staticPixels);
    for (const receiver of receivers) {
      castBodyShadow(receiver.layer, shadowing, 'ground');
      shadowRasterizer.drawTriangles({ ...receiver.layer.visibleTriangles, indices: shadeShadow(receiver) });
    }
    shadowRasterizer.tintOnto(pixels, SHADOW_COLOR);
  };
}
