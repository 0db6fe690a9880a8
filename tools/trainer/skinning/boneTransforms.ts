import { Matrix4, Quaternion, Vector3 } from 'three';
import type { Mesh } from '../model/mesh';
import { BIND_SKELETON, BONES, SIDES, type BoneName, type Skeleton } from '../rig/bones';

export const DUAL_QUATERNION_SIZE = 8;
export const MATRIX_SIZE = 16;
const UNIT_SCALE = new Vector3(1, 1, 1);

export type Geometry = Pick<Mesh, 'positions' | 'normals'>;

/** The bones that share vertices through a twist bone. Aligning along them stays continuous through a half turn. */
const BLEND_NEIGHBORS = new Map(
  SIDES.flatMap((side): [BoneName, BoneName][] => [
    [`deltoid${side}`, `clavicle${side}`],
    [`shoulder${side}`, `deltoid${side}`],
    [`wrist${side}`, `radius${side}`],
  ]),
);
const PARENTS = new Map(BONES.map(({ name, parent }) => [name, parent]));

function getRotationFromBind(skeleton: Skeleton, bone: BoneName): Quaternion {
  return skeleton[bone].rotation.clone().multiply(BIND_SKELETON[bone].rotation.clone().invert());
}

/** Of the two quaternions for a bone's rotation, returns the one nearer to that of the bone it blends with. */
function getAlignedRotation(skeleton: Skeleton, bone: BoneName): Quaternion {
  const rotation = getRotationFromBind(skeleton, bone);
  const neighbor = BLEND_NEIGHBORS.get(bone) ?? PARENTS.get(bone);
  if (!neighbor || rotation.dot(getAlignedRotation(skeleton, neighbor)) >= 0) return rotation;
  return rotation.set(-rotation.x, -rotation.y, -rotation.z, -rotation.w);
}

/** Carries a point from the bind pose to `skeleton`, rigidly with `bone`. */
export function getBoneMatrix(skeleton: Skeleton, bone: BoneName): Matrix4 {
  const rotation = getRotationFromBind(skeleton, bone);
  const translation = skeleton[bone].position
    .clone()
    .sub(BIND_SKELETON[bone].position.clone().applyQuaternion(rotation));
  return new Matrix4().compose(translation, rotation, UNIT_SCALE);
}

export function packBoneTransforms(skeleton: Skeleton): { dualQuaternions: Float64Array; matrices: Float64Array } {
  const dualQuaternions = new Float64Array(BONES.length * DUAL_QUATERNION_SIZE);
  const matrices = new Float64Array(BONES.length * MATRIX_SIZE);
  BONES.forEach(({ name }, index) => {
    const matrix = getBoneMatrix(skeleton, name);
    const real = getAlignedRotation(skeleton, name);
    const { x, y, z } = new Vector3().setFromMatrixPosition(matrix);
    const dual = new Quaternion(x / 2, y / 2, z / 2, 0).multiply(real);
    dualQuaternions.set([...real.toArray(), ...dual.toArray()], index * DUAL_QUATERNION_SIZE);
    matrices.set(matrix.elements, index * MATRIX_SIZE);
  });
  return { dualQuaternions, matrices };
}

/** `matrix` must have no scale. `source` and `target` may be the same. */
export function transformRigidly(source: Geometry, matrix: Matrix4, target: Geometry): void {
  const rotation = matrix.clone().setPosition(0, 0, 0);
  const vector = new Vector3();
  for (let offset = 0; offset < source.positions.length; offset += 3) {
    vector.fromArray(source.positions, offset).applyMatrix4(matrix).toArray(target.positions, offset);
    vector.fromArray(source.normals, offset).applyMatrix4(rotation).toArray(target.normals, offset);
  }
}
