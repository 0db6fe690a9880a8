import { Vector3, type Box3 } from 'three';
import { lerp, smoothstep } from '../math/scalar';
import { createGridSurface } from '../sculpting/surface';
import type { CutEdge } from './framing';
import { Layer } from './layer';
import type { View } from './view';

/** What a static layer is projected with. */
export interface Viewport {
  view: View;
  size: number;
  cutEdge: CutEdge;
}

/** A rectangle that faces along `across` × `along`. */
export interface Rectangle {
  corner: Vector3;
  across: Vector3;
  along: Vector3;
}

/** A subdivided rectangle with an opacity per vertex. */
export interface FadingPlane {
  layer: Layer;
  opacities: Float32Array;
}

interface PlaneOptions {
  cellSize: number;
  getOpacity: (point: Vector3) => number;
}

/** Fades to 0 at the frame's border, which therefore matches the card that the video is shown on. */
function getBorderFade(x: number, y: number, cutEdge: CutEdge): number {
  const top = cutEdge === 'top' ? 1 : smoothstep(0.01, 0.14, y);
  const bottom = cutEdge === 'bottom' ? 1 : smoothstep(0.995, 0.94, y);
  return smoothstep(0.495, 0.39, Math.abs(x - 0.5)) * top * bottom;
}

export function createFadingPlane(rectangle: Rectangle, viewport: Viewport, options: PlaneOptions): FadingPlane {
  const { corner, across, along } = rectangle;
  const columnCount = Math.ceil(across.length() / options.cellSize);
  const rowCount = Math.ceil(along.length() / options.cellSize);
  const { positions, indices } = createGridSurface(columnCount, rowCount, (column, row) =>
    corner
      .clone()
      .addScaledVector(across, column / columnCount)
      .addScaledVector(along, row / rowCount)
      .toArray(),
  );
  const vertexCount = positions.length / 3;
  const normal = across.clone().cross(along).normalize();
  const layer = new Layer({
    positions: Float32Array.from(positions),
    normals: Float32Array.from(positions, (_unused, index) => normal.getComponent(index % 3)),
    openness: new Float32Array(vertexCount).fill(1),
    materials: new Uint8Array(vertexCount),
    welds: new Uint32Array(0),
    indices: Uint32Array.from(indices),
    rimStart: indices.length,
  });
  const { view, size, cutEdge } = viewport;
  layer.project(view, size);
  const opacities = layer.ambient.map((_unused, vertex) => {
    const borderFade = getBorderFade(layer.screen[vertex * 3]! / size, layer.screen[vertex * 3 + 1]! / size, cutEdge);
    return borderFade * options.getOpacity(new Vector3().fromArray(positions, vertex * 3));
  });
  layer.visibleVertices = layer.visibleVertices.filter((vertex) => opacities[vertex]! > 0);
  return { layer, opacities };
}

/** The floor under `box`, facing up. */
export function getFloorRectangle({ min, max }: Box3): Rectangle {
  return {
    corner: new Vector3(min.x, 0, max.z),
    across: new Vector3(max.x - min.x, 0, 0),
    along: new Vector3(0, 0, min.z - max.z),
  };
}

/** Colours a plane with `color`, fading into `background`. */
export function paintPlane(
  { layer, opacities }: FadingPlane,
  color: readonly number[],
  background: readonly number[],
): void {
  layer.colors.forEach((_unused, index) => {
    layer.colors[index] = lerp(background[index % 3]!, color[index % 3]!, opacities[Math.floor(index / 3)]!);
  });
}
