import { MeshoptSimplifier } from 'meshoptimizer';
import { readTriple } from '../math/vector';
import { computeNormal, type Field } from './field';
import type { Surface } from './surface';

const NORMAL_WEIGHTS = [0.05, 0.05, 0.05];
const UNLIMITED_ERROR = 1;

/** Decimates to `triangleCount` near-equilateral triangles, which per-vertex lighting requires. */
export async function simplifySurface(surface: Surface, field: Field, triangleCount: number): Promise<Surface> {
  if (surface.indices.length <= triangleCount * 3) return surface;
  await MeshoptSimplifier.ready;
  const { positions } = surface;
  const normals = new Float32Array(positions.length);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    normals.set(computeNormal(field, readTriple(positions, vertex)), vertex * 3);
  }
  const [indices] = MeshoptSimplifier.simplifyWithAttributes(
    Uint32Array.from(surface.indices),
    Float32Array.from(positions),
    3,
    normals,
    3,
    NORMAL_WEIGHTS,
    null,
    triangleCount * 3,
    UNLIMITED_ERROR,
    ['Regularize'],
  );
  return { positions, indices: [...indices] };
}
