import { Matrix4, Quaternion, Vector3 } from 'three';
import type { Mesh } from '../model/mesh';
import { BIND_SKELETON, BONES, SIDES, type BoneName, type Skeleton } from '../rig/bones';
import { BUFFER_STRIDES } from './skinBinding';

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
  const dualQuaternions = new Float64Array(BONES.length * BUFFER_STRIDES.dualQuaternion);
  const matrices = new Float64Array(BONES.length * BUFFER_STRIDES.matrix);
  BONES.forEach(({ name }, index) => {
    const matrix = getBoneMatrix(skeleton, name);
    const real = getAlignedRotation(skeleton, name);
    const { x, y, z } = new Vector3().setFromMatrixPosition(matrix);
    const dual = new Quaternion(x / 2, y / 2, z / 2, 0).multiply(real);
    dualQuaternions.set([...real.toArray(), ...dual.toArray()], index * BUFFER_STRIDES.dualQuaternion);
    matrices.set(matrix.elements, index * BUFFER_STRIDES.matrix);
  });
  return { dualQuaternions, matrices };
}

function transformVectors(source: Float32Array, { elements }: Matrix4, target: Float32Array): void {
  for (let offset = 0; offset < source.length; offset += 3) {
    const x = source[offset]!;
    const y = source[offset + 1]!;
    const z = source[offset + 2]!;
    for (let axis = 0; axis < 3; axis++) {
      target[offset + axis] =
        elements[axis]! * x + elements[axis + 4]! * y + elements[axis + 8]! * z + elements[axis + 12]!;
    }
  }
}

/** `matrix` must have no scale. */
export function transformRigidly(source: Geometry, matrix: Matrix4, target: Geometry): void {
  transformVectors(source.positions, matrix, target.positions);
  transformVectors(source.normals, matrix.clone().setPosition(0, 0, 0), target.normals);
}
