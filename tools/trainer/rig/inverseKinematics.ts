import { MathUtils, type Quaternion, Vector3 } from 'three';
import { FOREARM_LENGTH, SHIN_LENGTH, type Side, type Skeleton, THIGH_LENGTH, UPPER_ARM_LENGTH } from './bones';
import type { ChannelValues } from './channels';
import { poseArm, poseLeg } from './kinematics';
import { createBasisRotation, getEulerDegrees, getRelativeRotation, getSwingTwist, mirrorRotation } from './rotations';

export interface Body {
  skeleton: Skeleton;
  values: ChannelValues;
}

/** World transform of a wrist or an ankle. */
export interface LimbTarget {
  position: Vector3;
  rotation: Quaternion;
  /** World direction in which the elbow or knee points. */
  pole: Vector3;
}

/** `hingeSign` is 1 for a joint that flexes backwards and -1 for one that flexes forwards. */
export const LIMBS = {
  hand: {
    root: 'shoulder',
    middle: 'elbow',
    end: 'wrist',
    upperLength: UPPER_ARM_LENGTH,
    lowerLength: FOREARM_LENGTH,
    hingeSign: -1,
  },
  foot: {
    root: 'hip',
    middle: 'knee',
    end: 'ankle',
    upperLength: THIGH_LENGTH,
    lowerLength: SHIN_LENGTH,
    hingeSign: 1,
  },
} as const;
export type Limb = keyof typeof LIMBS;
export const LIMB_NAMES: readonly Limb[] = ['foot', 'hand'];

/** A fully folded limb has no defined hinge axis. */
const MAX_FLEXION = 175;

/** Distance from the shoulder to the wrist, or from the hip to the ankle, at `flexion` degrees. */
export function getLimbSpan(limb: Limb, flexion: number): number {
  const { upperLength, lowerLength } = LIMBS[limb];
  return Math.sqrt(
    upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * Math.cos(MathUtils.degToRad(flexion)),
  );
}

interface TwoBoneSolution {
  upperRotation: Quaternion;
  lowerRotation: Quaternion;
  flexion: number;
}

function solveTwoBone(limb: Limb, root: Vector3, target: LimbTarget): TwoBoneSolution {
  const { upperLength, lowerLength, hingeSign } = LIMBS[limb];
  const direction = target.position.clone().sub(root);
  const span = MathUtils.clamp(direction.length(), getLimbSpan(limb, MAX_FLEXION), upperLength + lowerLength);
  direction.normalize();
  const bend = target.pole.clone().projectOnPlane(direction).normalize();
  const along = (upperLength ** 2 - lowerLength ** 2 + span ** 2) / (2 * span);
  const across = Math.sqrt(Math.max(upperLength ** 2 - along ** 2, 0));
  const upperAxis = direction.clone().multiplyScalar(-along).addScaledVector(bend, -across);
  const lowerAxis = direction.clone().multiplyScalar(-span).sub(upperAxis);
  const hinge = bend.cross(direction).multiplyScalar(hingeSign);
  return {
    upperRotation: createBasisRotation(hinge, upperAxis.normalize()),
    lowerRotation: createBasisRotation(hinge, lowerAxis.normalize()),
    flexion: MathUtils.radToDeg(upperAxis.angleTo(lowerAxis)),
  };
}

/** Writes the arm channels that reach `target`, or come nearest to it, and poses the arm with them. */
export function reachWithArm({ skeleton, values }: Body, side: Side, target: LimbTarget): void {
  const { upperRotation, lowerRotation, flexion } = solveTwoBone('hand', skeleton[`shoulder${side}`].position, target);
  const shoulder = getSwingTwist(mirrorRotation(getRelativeRotation(skeleton.chest.rotation, upperRotation), side));
  const wrist = getEulerDegrees(mirrorRotation(getRelativeRotation(lowerRotation, target.rotation), side), 'YXZ');
  values[`shoulderFlexion${side}`] = shoulder.flexion;
  values[`shoulderAbduction${side}`] = shoulder.abduction;
  values[`shoulderExternalRotation${side}`] = shoulder.twist;
  values[`elbowFlexion${side}`] = flexion;
  values[`wristDeviation${side}`] = wrist[0];
  values[`forearmPronation${side}`] = -wrist[1];
  values[`wristFlexion${side}`] = -wrist[2];
  poseArm(skeleton, values, side);
}

/** Writes the leg channels that reach `target`, or come nearest to it, and poses the leg with them. */
export function reachWithLeg({ skeleton, values }: Body, side: Side, target: LimbTarget): void {
  const { upperRotation, lowerRotation, flexion } = solveTwoBone('foot', skeleton[`hip${side}`].position, target);
  const hip = getEulerDegrees(
    mirrorRotation(getRelativeRotation(skeleton.pelvis.rotation, upperRotation), side),
    'XZY',
  );
  const ankle = getEulerDegrees(mirrorRotation(getRelativeRotation(lowerRotation, target.rotation), side), 'XZY');
  values[`hipFlexion${side}`] = -hip[0];
  values[`hipExternalRotation${side}`] = hip[1];
  values[`hipAbduction${side}`] = hip[2];
  values[`kneeFlexion${side}`] = flexion;
  values[`ankleDorsiflexion${side}`] = -ankle[0];
  values[`ankleExternalRotation${side}`] = ankle[1];
  values[`ankleInversion${side}`] = -ankle[2];
  poseLeg(skeleton, values, side);
}

/** The target that reproduces a limb's current pose. */
export function getCurrentTarget(skeleton: Skeleton, limb: Limb, side: Side): LimbTarget {
  const { root, middle, end, hingeSign } = LIMBS[limb];
  const { position, rotation } = skeleton[`${end}${side}`];
  const hinge = new Vector3(hingeSign, 0, 0).applyQuaternion(skeleton[`${middle}${side}`].rotation);
  const direction = position.clone().sub(skeleton[`${root}${side}`].position).normalize();
  return { position: position.clone(), rotation: rotation.clone(), pole: direction.cross(hinge) };
}
