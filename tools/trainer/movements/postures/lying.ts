import { pinFoot } from '../../rig/footPins';
import { placeAt, touchFloor } from '../../rig/goals';
import type { HandPin } from '../../rig/handPins';
import type { Pose } from '../../rig/pose';
import { type Posture, extendPosture } from '../define';
import { HANDS } from './hands';
import { placeForearmOnFloor, placeHandOnFloor } from './propHands';

/** The hair keeps the head's landmark this far above the mat. */
const HAIR_THICKNESS = 0.018;

export const SUPINE_HAND: HandPin = {
  ...placeHandOnFloor(0.095, 0.26),
  fingers: [0.15, -0.08, 1],
  elbow: [1, -0.25, 0],
};
export const SUPINE_BENT_FOOT = pinFoot({ x: 0.1, z: 0.45 });
export const SUPINE_LONG_FOOT = pinFoot({ x: 0.1, z: 0.864, heelLift: -68 });

/** On the back with the head towards -Z and the pelvis at the origin. The shoulders stay put when the pelvis lifts. */
export const SUPINE: Posture = {
  props: { mat: true },
  pose: {
    pelvisY: touchFloor('buttocks', { guess: 0.1 }),
    pelvisZ: placeAt('neck', { z: -0.515 }),
    pelvisPitch: touchFloor('upperBack', { guess: -90 }),
    neckFlexion: touchFloor('head', { height: HAIR_THICKNESS, guess: 10 }),
    scapulaProtraction: -10,
    hand: SUPINE_HAND,
    foot: SUPINE_LONG_FOOT,
  },
};

export const SUPINE_KNEES_BENT = extendPosture(SUPINE, { foot: SUPINE_BENT_FOOT });

export const SUPINE_RIGHT_LEG_LONG = extendPosture(SUPINE, { footL: SUPINE_BENT_FOOT });

export const SUPINE_ARMS_PALMS_UP: Pose = {
  shoulderFlexion: -6,
  shoulderAbduction: 24,
  shoulderExternalRotation: 30,
  elbowFlexion: 5,
  forearmPronation: -45,
};

export const PRONE_HAND: HandPin = { ...placeHandOnFloor(0.47, 0.26), elbow: [0.35, 0.5, -1] };

/** Face down with the head towards +Z, the pelvis at the origin and the hands beside the shoulders. */
export const PRONE: Posture = {
  props: { mat: true },
  pose: {
    pelvisY: 0.088,
    pelvisPitch: 86,
    spineFlexion: touchFloor('chest', { guess: -4 }),
    neckFlexion: -6,
    hipFlexion: touchFloor('knee'),
    hipAbduction: 3,
    kneeFlexion: touchFloor('toes', { guess: 4 }),
    ankleDorsiflexion: -60,
    hand: PRONE_HAND,
  },
};

/** Face down, propped on the forearms with the pelvis on the mat. */
export const PRONE_ON_FOREARMS = extendPosture(PRONE, {
  pelvisPitch: 76,
  spineFlexion: touchFloor('elbow', { guess: -30 }),
  neckFlexion: -4,
  hand: placeForearmOnFloor(0.7),
});

/** On the left side, facing +X, with the head towards -Z on the left arm and the knees stacked. */
export const SIDE_LYING: Posture = {
  props: { mat: true },
  pose: {
    pelvisTurn: 90,
    pelvisY: touchFloor('buttocks', { guess: 0.148 }),
    pelvisPitch: touchFloor('shoulder', { side: 'L', guess: -88 }),
    neckSideBend: 10,
    hipFlexion: 45,
    kneeFlexion: 90,
    ankleDorsiflexion: -15,
    hipAbductionL: touchFloor('knee'),
    hipExternalRotationL: touchFloor('ankle', { height: 0.01 }),
    hipAbductionR: touchFloor('knee', { height: 0.1, guess: -10 }),
    hipExternalRotationR: touchFloor('ankle', { height: 0.1 }),
    shoulderFlexionL: 166,
    shoulderAbductionL: 0,
    elbowFlexionL: 100,
    handR: { at: [-0.27, 0, -0.36], fingers: [-0.25, -0.08, -1], palm: [0, -1, 0], elbow: [0, 0.6, 1], curl: 0 },
  },
};

/** On the right hip and forearm, facing -X, with the head towards -Z and the knees stacked at 90 degrees. */
export const SIDE_ON_FOREARM: Posture = {
  props: { mat: true },
  pose: {
    pelvisTurn: -90,
    pelvisY: touchFloor('buttocks', { guess: 0.148 }),
    pelvisZ: placeAt('knee', { z: 0.37 }, { side: 'R' }),
    pelvisPitch: touchFloor('elbow', { side: 'R', guess: -72 }),
    spineSideBend: 24,
    neckSideBend: -8,
    hipFlexion: 8,
    kneeFlexion: 90,
    ankleDorsiflexion: -15,
    hipAbductionR: touchFloor('knee', { guess: -15 }),
    hipExternalRotationR: touchFloor('ankle', { height: 0.01 }),
    hipAbductionL: touchFloor('knee', { height: 0.1, guess: 5 }),
    hipExternalRotationL: touchFloor('ankle', { height: 0.1 }),
    handR: { at: [0.29, 0, -0.45], fingers: [1, -0.08, 0], palm: [0, -1, 0], elbow: [-1, -1, 0], curl: 0 },
    handL: HANDS.onHip,
  },
};
