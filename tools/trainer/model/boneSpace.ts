import { Matrix4, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import { BIND_SKELETON, type BoneName } from '../rig/bones';
import type { Field } from '../sculpting/field';

type SpaceTransform = (x: number, y: number, z: number) => Triple;

/** Maps a bind-pose point on either side of the body into the space of the left bone `name`. */
function createBoneSpace(name: BoneName, signY: number): SpaceTransform {
  const { position, rotation } = BIND_SKELETON[name];
  const inverse = new Matrix4().compose(position, rotation, new Vector3(1, 1, 1)).invert();
  const point = new Vector3();
  return (x, y, z) => {
    point.set(Math.abs(x), y, z).applyMatrix4(inverse);
    return [point.x, point.y * signY, point.z];
  };
}

/** These three return [outward, distance along the limb from the joint, forward]. */
export const toArmSpace = createBoneSpace('shoulderL', -1);
export const toHandSpace = createBoneSpace('wristL', -1);
export const toLegSpace = createBoneSpace('hipL', -1);
/** Returns [outward, height above the ankle, forward]. */
export const toFootSpace = createBoneSpace('ankleL', 1);

/** Places a field that is defined in a bone's space on both sides of the bind pose. */
export function placeField(toSpace: SpaceTransform, field: Field): Field {
  return (x, y, z) => {
    const local = toSpace(x, y, z);
    return field(local[0], local[1], local[2]);
  };
}
