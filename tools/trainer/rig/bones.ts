import { MathUtils, Quaternion, Vector3 } from 'three';
import type { Triple } from '../math/vector';

// Metres; +Y up, +Z anterior, +X the figure's left. With identity rotations every limb points along -Y.

export const SIDES = ['L', 'R'] as const;
export type Side = (typeof SIDES)[number];
export const SIDE_SIGNS: Record<Side, number> = { L: 1, R: -1 };
export const OPPOSITE_SIDES: Record<Side, Side> = { L: 'R', R: 'L' };

export const STANDING_PELVIS_HEIGHT = 0.885;
export const UPPER_ARM_LENGTH = 0.275;
export const FOREARM_LENGTH = 0.245;
export const THIGH_LENGTH = 0.41;
export const SHIN_LENGTH = 0.4;
export const BIND_SHOULDER_ABDUCTION = 52;
const BIND_HIP_ABDUCTION = 7;
/** The ball of the foot in the ankle's space. */
export const BALL_OFFSET: Triple = [0, -0.055, 0.115];

export const FINGERS = ['index', 'middle', 'ring', 'little'] as const;
export type Finger = (typeof FINGERS)[number];

const AXIAL_BONES = [
  ['pelvis', null, [0, STANDING_PELVIS_HEIGHT, 0]],
  ['spine1', 'pelvis', [0, 0.105, -0.01]],
  ['spine2', 'spine1', [0, 0.09, 0]],
  ['spine3', 'spine2', [0, 0.09, -0.005]],
  ['chest', 'spine3', [0, 0.09, -0.005]],
  ['neck', 'chest', [0, 0.14, -0.005]],
  ['head', 'neck', [0, 0.095, 0.012]],
] as const;

/**
 * Offsets of the left side. In the left wrist's space the fingers point along -Y, the palm faces -X and the thumb lies
 * towards +Z. A finger's `Base` bone pivots at the knuckle and its `Tip` bone at the middle joint. `deltoid` and
 * `radius` are twist bones.
 */
const LIMB_BONES = [
  ['clavicle', 'chest', [0.025, 0.09, 0.004]],
  ['shoulder', 'clavicle', [0.127, -0.012, 0]],
  ['deltoid', 'shoulder', [0, 0, 0]],
  ['elbow', 'shoulder', [0, -UPPER_ARM_LENGTH, 0]],
  ['radius', 'elbow', [0, 0, 0]],
  ['wrist', 'elbow', [0, -FOREARM_LENGTH, 0]],
  ['thumbBase', 'wrist', [-0.004, -0.022, 0.016]],
  ['thumbTip', 'thumbBase', [-0.004, -0.034, 0.027]],
  ['indexBase', 'wrist', [0, -0.088, 0.0245]],
  ['indexTip', 'indexBase', [0, -0.035, 0]],
  ['middleBase', 'wrist', [0, -0.088, 0.008]],
  ['middleTip', 'middleBase', [0, -0.038, 0]],
  ['ringBase', 'wrist', [0, -0.088, -0.008]],
  ['ringTip', 'ringBase', [0, -0.036, 0]],
  ['littleBase', 'wrist', [0, -0.088, -0.0235]],
  ['littleTip', 'littleBase', [0, -0.028, 0]],
  ['hip', 'pelvis', [0.083, 0, 0]],
  ['knee', 'hip', [0, -THIGH_LENGTH, 0]],
  ['ankle', 'knee', [0, -SHIN_LENGTH, 0]],
  ['toe', 'ankle', BALL_OFFSET],
] as const;

export type AxialBoneName = (typeof AXIAL_BONES)[number][0];
export type LimbBoneName = (typeof LIMB_BONES)[number][0];
export type BoneName = AxialBoneName | `${LimbBoneName}${Side}`;

export interface BoneDefinition {
  name: BoneName;
  parent: BoneName | null;
  /** Position in the parent's space. */
  offset: Triple;
}

export interface Transform {
  position: Vector3;
  rotation: Quaternion;
}

/** World transform of every bone. */
export type Skeleton = Record<BoneName, Transform>;

function isAxialBone(name: AxialBoneName | LimbBoneName): name is AxialBoneName {
  return AXIAL_BONES.some(([axialName]) => axialName === name);
}

/** Appends `side` to a limb bone's name and leaves an axial bone's name unchanged. */
export function getBoneName(name: AxialBoneName | LimbBoneName, side: Side): BoneName {
  return isAxialBone(name) ? name : `${name}${side}`;
}

/** Parents precede their children. */
export const BONES: readonly BoneDefinition[] = [
  ...AXIAL_BONES.map(([name, parent, offset]) => ({ name, parent, offset })),
  ...SIDES.flatMap((side) =>
    LIMB_BONES.map(([name, parent, offset]): BoneDefinition => ({
      name: getBoneName(name, side),
      parent: getBoneName(parent, side),
      offset: [offset[0] * SIDE_SIGNS[side], offset[1], offset[2]],
    })),
  ),
];

export const BONE_INDICES = Object.fromEntries(BONES.map(({ name }, index) => [name, index])) as Record<
  BoneName,
  number
>;

/** Transforms `offset` from the space of `transform` to world space. */
export function transformPoint(transform: Transform, offset: Triple): Vector3 {
  return new Vector3(...offset).applyQuaternion(transform.rotation).add(transform.position);
}

function createBindSkeleton(): Skeleton {
  const abductions: Partial<Record<BoneName, number>> = {
    shoulderL: BIND_SHOULDER_ABDUCTION,
    shoulderR: -BIND_SHOULDER_ABDUCTION,
    hipL: BIND_HIP_ABDUCTION,
    hipR: -BIND_HIP_ABDUCTION,
  };
  const origin = { position: new Vector3(), rotation: new Quaternion() };
  const skeleton = {} as Skeleton;
  for (const { name, parent, offset } of BONES) {
    const parentTransform = parent ? skeleton[parent] : origin;
    const rotation = new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), MathUtils.degToRad(abductions[name] ?? 0));
    skeleton[name] = {
      position: transformPoint(parentTransform, offset),
      rotation: rotation.premultiply(parentTransform.rotation),
    };
  }
  return skeleton;
}

/** The pose in which the body is sculpted. */
export const BIND_SKELETON: Skeleton = createBindSkeleton();
