import type { Mesh } from '../model/mesh';
import type { Skeleton } from '../rig/bones';
import { BUFFER_STRIDES, type SkinBinding } from './skinBinding';
import { packBoneTransforms, type Geometry } from './boneTransforms';

// An import is read through a getter on every use, which would dominate the per-vertex loops.
const { influences: MAX_INFLUENCES, dualQuaternion: DUAL_QUATERNION_SIZE, matrix: MATRIX_SIZE } = BUFFER_STRIDES;

/** Forward displacement of the belly, in metres, at a full breath. */
const BELLY_DEPTH = 0.03;

/** Writes unit normals, averaged over the adjoining faces, at each welded vertex. */
function computeFaceNormals({ indices, welds, rimStart }: Mesh, positions: Float32Array, normals: Float32Array): void {
  normals.fill(0);
  for (let offset = 0; offset < rimStart; offset += 3) {
    const first = indices[offset]! * 3;
    const second = indices[offset + 1]! * 3;
    const third = indices[offset + 2]! * 3;
    const edgeX = positions[second]! - positions[first]!;
    const edgeY = positions[second + 1]! - positions[first + 1]!;
    const edgeZ = positions[second + 2]! - positions[first + 2]!;
    const otherX = positions[third]! - positions[first]!;
    const otherY = positions[third + 1]! - positions[first + 1]!;
    const otherZ = positions[third + 2]! - positions[first + 2]!;
    const x = edgeY * otherZ - edgeZ * otherY;
    const y = edgeZ * otherX - edgeX * otherZ;
    const z = edgeX * otherY - edgeY * otherX;
    for (let corner = offset; corner < offset + 3; corner++) {
      const weld = welds[indices[corner]!]! * 3;
      normals[weld]! += x;
      normals[weld + 1]! += y;
      normals[weld + 2]! += z;
    }
  }
  normalizeVectors(normals);
}

function normalizeVectors(vectors: Float32Array): void {
  for (let offset = 0; offset < vectors.length; offset += 3) {
    const scale = 1 / (Math.sqrt(vectors[offset]! ** 2 + vectors[offset + 1]! ** 2 + vectors[offset + 2]! ** 2) || 1);
    vectors[offset]! *= scale;
    vectors[offset + 1]! *= scale;
    vectors[offset + 2]! *= scale;
  }
}

/**
 * Poses a mesh by dual-quaternion skinning mixed with linear blending. A normal is the posed face normal plus the
 * rotated difference between the sculpted normal and the bind face normal, which hides the triangulation.
 */
export class Skinner {
  private readonly faceNormals: Float32Array;
  private readonly normalResiduals: Float32Array;
  private readonly restPositions: Float32Array;
  private readonly blended = new Float64Array(DUAL_QUATERNION_SIZE);

  constructor(
    private readonly mesh: Mesh,
    private readonly binding: SkinBinding,
    private readonly target: Geometry,
  ) {
    this.restPositions = mesh.positions.slice();
    this.faceNormals = new Float32Array(mesh.normals.length);
    computeFaceNormals(mesh, mesh.positions, this.faceNormals);
    this.normalResiduals = mesh.normals.map(
      (component, index) => component - this.faceNormals[mesh.welds[Math.floor(index / 3)]! * 3 + (index % 3)]!,
    );
  }

  /** `constrainPositions` may move the posed vertices before their normals are derived. */
  applyPose(skeleton: Skeleton, bellyExpansion: number, constrainPositions: (positions: Float32Array) => void): void {
    const { mesh, binding, faceNormals, restPositions } = this;
    const { positions, normals } = this.target;
    const { dualQuaternions, matrices } = packBoneTransforms(skeleton);
    const bellyOffset = bellyExpansion * BELLY_DEPTH;
    for (let vertex = 0; vertex < mesh.welds.length; vertex++) {
      restPositions[vertex * 3 + 2] = mesh.positions[vertex * 3 + 2]! + binding.bellyShares[vertex]! * bellyOffset;
      this.blendDualQuaternions(vertex, dualQuaternions);
      this.applyBlendedTransform(vertex * 3);
      const hasSeveralBones = binding.weights[vertex * MAX_INFLUENCES + 1]! > 0;
      if (hasSeveralBones && binding.linearShares[vertex]! > 0) this.mixLinearBlend(vertex, matrices);
    }
    constrainPositions(positions);
    computeFaceNormals(mesh, positions, faceNormals);
    for (let vertex = 0; vertex < mesh.welds.length; vertex++) {
      const weld = mesh.welds[vertex]! * 3;
      for (let axis = 0; axis < 3; axis++) normals[vertex * 3 + axis]! += faceNormals[weld + axis]!;
    }
    normalizeVectors(normals);
  }

  private blendDualQuaternions(vertex: number, dualQuaternions: Float64Array): void {
    const { blended } = this;
    const { bones, weights } = this.binding;
    const firstSlot = vertex * MAX_INFLUENCES;
    for (let index = 0; index < DUAL_QUATERNION_SIZE; index++) blended[index] = 0;
    for (let slot = firstSlot; slot < firstSlot + MAX_INFLUENCES && weights[slot]! > 0; slot++) {
      const bone = bones[slot]! * DUAL_QUATERNION_SIZE;
      const weight = weights[slot]!;
      for (let index = 0; index < DUAL_QUATERNION_SIZE; index++)
        blended[index]! += dualQuaternions[bone + index]! * weight;
    }
  }

  private applyBlendedTransform(offset: number): void {
    const { blended, restPositions, normalResiduals } = this;
    const { positions, normals } = this.target;
    const realX = blended[0]!;
    const realY = blended[1]!;
    const realZ = blended[2]!;
    const realW = blended[3]!;
    const scale = 2 / (realX * realX + realY * realY + realZ * realZ + realW * realW);

    let x = restPositions[offset]!;
    let y = restPositions[offset + 1]!;
    let z = restPositions[offset + 2]!;
    let crossX = realY * z - realZ * y + realW * x + blended[4]!;
    let crossY = realZ * x - realX * z + realW * y + blended[5]!;
    let crossZ = realX * y - realY * x + realW * z + blended[6]!;
    positions[offset] = x + scale * (realY * crossZ - realZ * crossY + realW * blended[4]! - blended[7]! * realX);
    positions[offset + 1] = y + scale * (realZ * crossX - realX * crossZ + realW * blended[5]! - blended[7]! * realY);
    positions[offset + 2] = z + scale * (realX * crossY - realY * crossX + realW * blended[6]! - blended[7]! * realZ);

    x = normalResiduals[offset]!;
    y = normalResiduals[offset + 1]!;
    z = normalResiduals[offset + 2]!;
    crossX = realY * z - realZ * y + realW * x;
    crossY = realZ * x - realX * z + realW * y;
    crossZ = realX * y - realY * x + realW * z;
    normals[offset] = x + scale * (realY * crossZ - realZ * crossY);
    normals[offset + 1] = y + scale * (realZ * crossX - realX * crossZ);
    normals[offset + 2] = z + scale * (realX * crossY - realY * crossX);
  }

  private mixLinearBlend(vertex: number, matrices: Float64Array): void {
    const { bones, weights, linearShares } = this.binding;
    const { positions } = this.target;
    const x = this.restPositions[vertex * 3]!;
    const y = this.restPositions[vertex * 3 + 1]!;
    const z = this.restPositions[vertex * 3 + 2]!;
    const firstSlot = vertex * MAX_INFLUENCES;
    for (let axis = 0; axis < 3; axis++) {
      let linear = 0;
      for (let slot = firstSlot; slot < firstSlot + MAX_INFLUENCES && weights[slot]! > 0; slot++) {
        const row = bones[slot]! * MATRIX_SIZE + axis;
        linear +=
          weights[slot]! * (matrices[row]! * x + matrices[row + 4]! * y + matrices[row + 8]! * z + matrices[row + 12]!);
      }
      positions[vertex * 3 + axis]! += (linear - positions[vertex * 3 + axis]!) * linearShares[vertex]!;
    }
  }
}
