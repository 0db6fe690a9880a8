import { Vector3, type Box3 } from 'three';
import { smoothstep } from '../math/scalar';
import type { Triple } from '../math/vector';
import { getWallPlane, type WallPlacement } from '../rig/props';
import { createFadingPlane, type FadingPlane, type Rectangle, type Viewport } from './planes';

const UP = new Vector3(0, 1, 0);
/** The share of the margin over which the wall fades out. */
const FADE_SHARE = 0.7;
const PAINT_CELL_SIZE = 0.04;

/** Horizontal bands from the floor up: the gap under the skirting board, the board, its upper edge, and the paint. */
const BANDS: { top: number; color: Triple }[] = [
  { top: 0.006, color: [150, 166, 182] },
  { top: 0.085, color: [247, 249, 250] },
  { top: 0.094, color: [170, 187, 200] },
  { top: Infinity, color: [197, 213, 222] },
];

export interface Wall {
  rectangle: Rectangle;
  getOpacity: (point: Vector3) => number;
}

/** A stretch of wall that extends `margin` metres beyond `body` and fades out at its sides and top. */
export function layOutWall(placement: WallPlacement, body: Box3, margin: number): Wall {
  const { normal } = getWallPlane(placement);
  const sideways = UP.clone().cross(normal);
  const middle = body.getCenter(new Vector3()).dot(sideways);
  const halfWidth = Math.abs(body.getSize(new Vector3()).dot(sideways)) / 2 + margin;
  const height = body.max.y + margin;
  const fade = margin * FADE_SHARE;
  return {
    rectangle: {
      corner: normal
        .clone()
        .multiplyScalar(-placement.distance)
        .addScaledVector(sideways, middle - halfWidth),
      across: sideways.clone().multiplyScalar(2 * halfWidth),
      along: UP.clone().multiplyScalar(height),
    },
    getOpacity: (point) =>
      smoothstep(halfWidth, halfWidth - fade, Math.abs(point.dot(sideways) - middle)) *
      smoothstep(height, height - fade, point.y),
  };
}

export function createWallBands(
  { rectangle, getOpacity }: Wall,
  viewport: Viewport,
): { plane: FadingPlane; color: Triple }[] {
  return BANDS.map(({ top, color }, index) => {
    const bottom = BANDS[index - 1]?.top ?? 0;
    const band = {
      corner: rectangle.corner.clone().setY(bottom),
      across: rectangle.across,
      along: new Vector3(0, Math.min(top, rectangle.along.y) - bottom, 0),
    };
    return { plane: createFadingPlane(band, viewport, { cellSize: PAINT_CELL_SIZE, getOpacity }), color };
  });
}
