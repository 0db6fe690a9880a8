import type { Triple } from '../math/vector';
import { BONE_INDICES } from '../rig/bones';
import type { Influence } from './skinWeights';

/** Numbers per vertex in a binding, and per bone in the packed transforms. */
export const BUFFER_STRIDES = { influences: 6, dualQuaternion: 8, matrix: 16 } as const;
const NEGLIGIBLE_WEIGHT = 1e-4;

export interface SkinBinding {
  /** `BUFFER_STRIDES.influences` per vertex, strongest first, padded with zero weights. */
  bones: Uint8Array;
  weights: Float32Array;
  linearShares: Float32Array;
  bellyShares: Float32Array;
}

export interface VertexBinding {
  influences: Influence[];
  linearShare: number;
  bellyShare: number;
}

export type WeightFunction = (point: Triple) => Influence[];

export function packBinding(vertices: VertexBinding[]): SkinBinding {
  const bones = new Uint8Array(vertices.length * BUFFER_STRIDES.influences);
  const weights = new Float32Array(bones.length);
  vertices.forEach(({ influences }, vertex) => {
    const strongest = influences
      .filter(([, weight]) => weight > NEGLIGIBLE_WEIGHT)
      .sort((first, second) => second[1] - first[1])
      .slice(0, BUFFER_STRIDES.influences);
    const total = strongest.reduce((sum, [, weight]) => sum + weight, 0);
    strongest.forEach(([bone, weight], slot) => {
      bones[vertex * BUFFER_STRIDES.influences + slot] = BONE_INDICES[bone];
      weights[vertex * BUFFER_STRIDES.influences + slot] = weight / total;
    });
  });
  return {
    bones,
    weights,
    linearShares: Float32Array.from(vertices, ({ linearShare }) => linearShare),
    bellyShares: Float32Array.from(vertices, ({ bellyShare }) => bellyShare),
  };
}
