import type { Triple } from '../math/vector';
import { BONE_INDICES } from '../rig/bones';
import type { Influence } from './skinWeights';

export const MAXIMUM_INFLUENCES = 6;
const NEGLIGIBLE_WEIGHT = 1e-4;

export interface SkinBinding {
  /** `MAXIMUM_INFLUENCES` per vertex, strongest first, padded with zero weights. */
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
  const bones = new Uint8Array(vertices.length * MAXIMUM_INFLUENCES);
  const weights = new Float32Array(bones.length);
  vertices.forEach(({ influences }, vertex) => {
    const strongest = influences
      .filter(([, weight]) => weight > NEGLIGIBLE_WEIGHT)
      .sort((first, second) => second[1] - first[1])
      .slice(0, MAXIMUM_INFLUENCES);
    const total = strongest.reduce((sum, [, weight]) => sum + weight, 0);
    strongest.forEach(([bone, weight], slot) => {
      bones[vertex * MAXIMUM_INFLUENCES + slot] = BONE_INDICES[bone];
      weights[vertex * MAXIMUM_INFLUENCES + slot] = weight / total;
    });
  });
  return {
    bones,
    weights,
    linearShares: Float32Array.from(vertices, ({ linearShare }) => linearShare),
    bellyShares: Float32Array.from(vertices, ({ bellyShare }) => bellyShare),
  };
}
