import { lerp } from '../math/scalar';
import { readTriple } from '../math/vector';
import type { Field } from './field';
import type { Surface } from './surface';

interface SplitResult {
  surface: Surface;
  /** For each resulting triangle, the triangle that it was cut from and its side of the contour. */
  origins: { triangle: number; isInside: boolean }[];
}

/** Splits triangles along the zero contour of `field`, so that a material boundary is an exact curve. */
export function splitSurface(source: Surface, field: Field): SplitResult {
  const positions = [...source.positions];
  const result: SplitResult = { surface: { positions, indices: [] }, origins: [] };
  const values = new Map(
    [...new Set(source.indices)].map((vertex) => [vertex, field(...readTriple(positions, vertex))]),
  );
  const isInside = (vertex: number) => values.get(vertex)! < 0;
  const vertexByEdge = new Map<string, number>();

  const splitEdge = (start: number, end: number) => {
    const edge = `${Math.min(start, end)}/${Math.max(start, end)}`;
    if (!vertexByEdge.has(edge)) {
      const fraction = values.get(start)! / (values.get(start)! - values.get(end)!);
      vertexByEdge.set(edge, positions.length / 3);
      positions.push(
        ...[0, 1, 2].map((axis) => lerp(positions[start * 3 + axis]!, positions[end * 3 + axis]!, fraction)),
      );
    }
    return vertexByEdge.get(edge)!;
  };

  for (let triangle = 0; triangle < source.indices.length / 3; triangle++) {
    const addTriangle = (corners: number[], sideVertex: number) => {
      result.surface.indices.push(...corners);
      result.origins.push({ triangle, isInside: isInside(sideVertex) });
    };
    let [apex, second, third] = readTriple(source.indices, triangle);
    while (isInside(second) !== isInside(third)) [apex, second, third] = [second, third, apex];
    if (isInside(apex) === isInside(second)) {
      addTriangle([apex, second, third], apex);
      continue;
    }
    const towardsSecond = splitEdge(apex, second);
    const towardsThird = splitEdge(apex, third);
    addTriangle([apex, towardsSecond, towardsThird], apex);
    addTriangle([towardsSecond, second, third], second);
    addTriangle([towardsSecond, third, towardsThird], second);
  }
  return result;
}
