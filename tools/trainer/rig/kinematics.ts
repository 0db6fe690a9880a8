import { MathUtils, type Quaternion, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import {
  BIND_SHOULDER_ABDUCTION,
  BONES,
  BONE_INDICES,
  type BoneName,
  FINGERS,
  type Finger,
  SIDES,
  SIDE_SIGNS,
  type Side,
  type Skeleton,
  transformPoint,
} from './bones';
import type { ChannelValues } from './channels';
import { createRotation, createSwingTwist, getRelativeRotation, getTwist, mirrorRotation } from './rotations';

const SPINE_SHARES = [
  { bone: 'spine1', region: 'lumbarFlexion', flexion: 0.27, rotation: 0.12 },
  { bone: 'spine2', region: 'lumbarFlexion', flexion: 0.27, rotation: 0.22 },
  { bone: 'spine3', region: 'thoracicFlexion', flexion: 0.24, rotation: 0.33 },
  { bone: 'chest', region: 'thoracicFlexion', flexion: 0.22, rotation: 0.33 },
] as const;
const NECK_LENGTH = 0.095;
const DELTOID_COUNTER_TWIST = 0.78;
/** Degrees of external rotation in the middle of the arm's range, opposite to where its twist wraps around. */
const ARM_TWIST_CENTRE = 40;
const RADIUS_TWIST_SHARE = 0.9;
const FINGER_SPREAD_SHARES: Record<Finger, number> = { index: -1, middle: -0.3, ring: 0.4, little: 1.1 };

/** Degrees of clavicle motion, and the arm elevations over which each sets in. */
const CLAVICLE_RISE = { degrees: 27, start: 58, end: 178 };
const CLAVICLE_DROP = { degrees: 2, start: 10, end: 52 };
const CLAVICLE_PROTRACTION = 8;

/** Degrees that each clavicle adds to its scapula channels to follow the arm. */
export type ScapularRhythm = Record<Side, { elevation: number; protraction: number }>;

function setBone(skeleton: Skeleton, name: BoneName, localRotation: Quaternion): void {
  const definition = BONES[BONE_INDICES[name]];
  if (!definition?.parent) throw new Error(`Bone ${name} has no parent`);
  const parent = skeleton[definition.parent];
  skeleton[name] = {
    position: transformPoint(parent, definition.offset),
    rotation: localRotation.premultiply(parent.rotation),
  };
}

export function computeScapularRhythm(values: ChannelValues): ScapularRhythm {
  const computeSide = (side: Side): ScapularRhythm[Side] => {
    const flexion = values[`shoulderFlexion${side}`];
    const elevation = Math.hypot(flexion, values[`shoulderAbduction${side}`]);
    const forwardShare = (Math.sin(MathUtils.degToRad(elevation)) * flexion) / (elevation || 1);
    const rise = CLAVICLE_RISE.degrees * MathUtils.smoothstep(elevation, CLAVICLE_RISE.start, CLAVICLE_RISE.end);
    const drop = CLAVICLE_DROP.degrees * (1 - MathUtils.smoothstep(elevation, CLAVICLE_DROP.start, CLAVICLE_DROP.end));
    return { elevation: rise - drop, protraction: CLAVICLE_PROTRACTION * forwardShare };
  };
  return { L: computeSide('L'), R: computeSide('R') };
}

function poseTrunk(values: ChannelValues): Skeleton {
  const pelvisRotation = createRotation([values.pelvisPitch, values.pelvisYaw, -values.pelvisRoll], 'YXZ');
  const skeleton = {
    pelvis: {
      position: new Vector3(values.pelvisX, values.pelvisY, values.pelvisZ),
      rotation: pelvisRotation.multiply(createRotation([0, values.pelvisTurn, 0])),
    },
  } as Skeleton;
  for (const { bone, region, flexion, rotation } of SPINE_SHARES) {
    const pitch = values.spineFlexion * flexion + values[region] / 2;
    setBone(skeleton, bone, createRotation([pitch, values.spineRotation * rotation, -values.spineSideBend / 4]));
  }
  const glide = MathUtils.radToDeg(values.headGlide / NECK_LENGTH);
  const [pitch, yaw, roll] = [values.neckFlexion / 2, values.neckRotation / 2, -values.neckSideBend / 2];
  setBone(skeleton, 'neck', createRotation([pitch + glide, yaw, roll]));
  setBone(skeleton, 'head', createRotation([pitch - glide, yaw, roll]));
  return skeleton;
}

/** The shoulder channels are relative to the chest, so a shrug does not swing the arm. */
export function poseArm(skeleton: Skeleton, values: ChannelValues, side: Side): void {
  const swing = createSwingTwist(
    values[`shoulderFlexion${side}`],
    values[`shoulderAbduction${side}`],
    values[`shoulderExternalRotation${side}`],
  );
  const worldRotation = mirrorRotation(swing, side).premultiply(skeleton.chest.rotation);
  setBone(skeleton, `shoulder${side}`, getRelativeRotation(skeleton[`clavicle${side}`].rotation, worldRotation));
  setBone(skeleton, `elbow${side}`, createRotation([-values[`elbowFlexion${side}`], 0, 0]));
  const wristAngles: Triple = [
    values[`wristDeviation${side}`],
    -values[`forearmPronation${side}`],
    -values[`wristFlexion${side}`],
  ];
  setBone(skeleton, `wrist${side}`, mirrorRotation(createRotation(wristAngles, 'YXZ'), side));
}

export function poseLeg(skeleton: Skeleton, values: ChannelValues, side: Side): void {
  const hipAngles: Triple = [
    -values[`hipFlexion${side}`],
    values[`hipExternalRotation${side}`],
    values[`hipAbduction${side}`],
  ];
  const ankleAngles: Triple = [
    -values[`ankleDorsiflexion${side}`],
    values[`ankleExternalRotation${side}`],
    -values[`ankleInversion${side}`],
  ];
  setBone(skeleton, `hip${side}`, mirrorRotation(createRotation(hipAngles, 'XZY'), side));
  setBone(skeleton, `knee${side}`, createRotation([values[`kneeFlexion${side}`], 0, 0]));
  setBone(skeleton, `ankle${side}`, mirrorRotation(createRotation(ankleAngles, 'XZY'), side));
  setBone(skeleton, `toe${side}`, createRotation([-values[`toeExtension${side}`], 0, 0]));
}

/** Forward kinematics of every bone except the twist and finger bones, which `poseDetailBones` adds. */
export function poseBody(values: ChannelValues, rhythm: ScapularRhythm): Skeleton {
  const skeleton = poseTrunk(values);
  for (const side of SIDES) {
    const protraction = values[`scapulaProtraction${side}`] + rhythm[side].protraction;
    const elevation = values[`scapulaElevation${side}`] + rhythm[side].elevation;
    setBone(skeleton, `clavicle${side}`, mirrorRotation(createRotation([0, -protraction, elevation]), side));
    poseArm(skeleton, values, side);
    poseLeg(skeleton, values, side);
  }
  return skeleton;
}

export function poseDetailBones(skeleton: Skeleton, values: ChannelValues, side: Side): void {
  const sign = SIDE_SIGNS[side];
  const setMirroredBone = (name: BoneName, angles: Triple): void =>
    setBone(skeleton, name, mirrorRotation(createRotation(angles), side));

  const bindRotation = mirrorRotation(createSwingTwist(0, BIND_SHOULDER_ABDUCTION, 0), side);
  bindRotation.premultiply(skeleton[`clavicle${side}`].rotation);
  const armTwist = getTwist(
    getRelativeRotation(bindRotation, skeleton[`shoulder${side}`].rotation),
    ARM_TWIST_CENTRE * sign,
  );
  setBone(skeleton, `deltoid${side}`, createRotation([0, -armTwist * DELTOID_COUNTER_TWIST, 0]));
  setMirroredBone(`radius${side}`, [0, -values[`forearmPronation${side}`] * RADIUS_TWIST_SHARE, 0]);

  for (const finger of FINGERS) {
    const extraFlexion = finger === 'index' ? values[`indexFlexion${side}`] : 0;
    const spread = values[`fingerSpread${side}`] * FINGER_SPREAD_SHARES[finger];
    setMirroredBone(`${finger}Base${side}`, [spread, 0, -values[`knuckleFlexion${side}`] - extraFlexion]);
    setMirroredBone(`${finger}Tip${side}`, [0, 0, -values[`fingerFlexion${side}`] - extraFlexion]);
  }
  const thumbFlexion = values[`thumbFlexion${side}`];
  setMirroredBone(`thumbBase${side}`, [0, -values[`thumbOpposition${side}`], 0]);
  setMirroredBone(`thumbTip${side}`, [thumbFlexion, 0, 0]);
}
