import { SIDES } from '../rig/bones';
import type { AxialChannel, Channel, ChannelValues, SidedChannel } from '../rig/channels';
import { LIMBS, LIMB_NAMES } from '../rig/inverseKinematics';
import { getSolvedKeyframes } from '../rig/timeline';
import { type Check, checkDistanceLimit } from './finding';

type Limits = readonly [minimum: number, maximum: number];

const MAX_REACH_ERROR = 0.004;
const MAX_GOAL_ERROR = 0.004;

const AXIAL_LIMITS: Partial<Record<AxialChannel, Limits>> = {
  spineFlexion: [-60, 80],
  lumbarFlexion: [-30, 45],
  thoracicFlexion: [-30, 45],
  spineRotation: [-80, 80],
  spineSideBend: [-42, 42],
  neckFlexion: [-50, 65],
  neckRotation: [-75, 75],
  neckSideBend: [-42, 42],
  headGlide: [-0.035, 0.035],
};

/** Wider than clinical ranges where one channel stands for several joints, as the ankle does for the whole foot. */
const SIDED_LIMITS: Partial<Record<SidedChannel, Limits>> = {
  elbowFlexion: [0, 155],
  forearmPronation: [-115, 135],
  wristFlexion: [-105, 85],
  wristDeviation: [-50, 50],
  scapulaElevation: [-12, 30],
  scapulaProtraction: [-25, 25],
  hipFlexion: [-35, 145],
  hipAbduction: [-35, 65],
  hipExternalRotation: [-48, 80],
  kneeFlexion: [-2, 160],
  ankleDorsiflexion: [-72, 42],
  ankleInversion: [-32, 42],
  ankleExternalRotation: [-35, 35],
  toeExtension: [-45, 82],
};

const SHOULDER_LIMITS: Partial<Record<SidedChannel, Limits>> = {
  shoulderFlexion: [-70, 180],
  shoulderAbduction: [-80, 180],
  shoulderExternalRotation: [-125, 135],
};
/** Above this elevation the shoulder channels near their singularity and no longer describe the joint's strain. */
const OVERHEAD_ELEVATION = 155;

function getJointLimits(values: ChannelValues): [Channel, Limits][] {
  const sidedLimits = SIDES.flatMap((side) => {
    const isOverhead =
      Math.hypot(values[`shoulderFlexion${side}`], values[`shoulderAbduction${side}`]) > OVERHEAD_ELEVATION;
    const limits = isOverhead ? SIDED_LIMITS : { ...SIDED_LIMITS, ...SHOULDER_LIMITS };
    return Object.entries(limits).map(([name, range]) => [`${name}${side}`, range]);
  });
  return [...Object.entries(AXIAL_LIMITS), ...sidedLimits] as [Channel, Limits][];
}

export const checkJointLimits: Check = (_movement, samples) =>
  samples.flatMap(({ values, time }) =>
    getJointLimits(values).flatMap(([channel, [minimum, maximum]]) => {
      const severity = Math.max(minimum - values[channel], values[channel] - maximum);
      if (severity <= 0) return [];
      const detail = `${values[channel].toPrecision(3)} (limits ${minimum} to ${maximum})`;
      return [{ subject: `${channel} is out of range`, detail, severity, time }];
    }),
  );

export const checkReach: Check = (_movement, samples) =>
  samples.flatMap(({ skeleton, pinPositions, time }) =>
    LIMB_NAMES.flatMap((limb) =>
      SIDES.flatMap((side) => {
        const distance = pinPositions[limb][side]?.distanceTo(skeleton[`${LIMBS[limb].end}${side}`].position) ?? 0;
        return checkDistanceLimit(`${limb}${side} falls short of its pin`, { distance, limit: MAX_REACH_ERROR, time });
      }),
    ),
  );

export const checkGoals: Check = (movement, samples) =>
  [...getSolvedKeyframes(movement), ...samples].flatMap(({ goalErrors, time }) =>
    goalErrors.flatMap(({ channel, error }) =>
      checkDistanceLimit(`the goal on ${channel} is missed`, {
        distance: Math.abs(error),
        limit: MAX_GOAL_ERROR,
        time,
      }),
    ),
  );
