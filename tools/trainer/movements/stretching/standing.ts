import {
  HANDS,
  HAND_SHAPES,
  STANDING,
  bendElbow,
  bendKnee,
  defineHold,
  defineMovement,
  holdPose,
  mergePoses,
  pinFoot,
  placeHandOnDesk,
  placeHandOnFrontWall,
  placeHandOnSideWall,
  standAtDesk,
  standBesideWall,
  standFacingWall,
  type HandPin,
  type Movement,
  type Pose,
} from '../authoring';

const ARMS_OVERHEAD: Pose = {
  shoulderFlexion: 162,
  shoulderAbduction: 24,
  shoulderExternalRotation: 12,
  elbowFlexion: 10,
};
const TALL_REACH = mergePoses(ARMS_OVERHEAD, {
  ...HAND_SHAPES.flat,
  elbowFlexion: 3,
  scapulaElevation: 10,
  neckFlexion: -6,
  highlight: 1,
});

const HAND_ON_RAISED_ELBOW: HandPin = {
  space: 'shoulder',
  isOpposite: true,
  at: [0.015, -0.298, -0.022],
  fingers: [-1, 0.1, 0.1],
  palm: [0, 1, 0.6],
  elbow: [1, -0.8, -0.2],
  curl: 30,
};

const HAND_ON_ANKLE: HandPin = {
  space: 'knee',
  at: [0.04, -0.385, 0.005],
  fingers: [-0.15, 0.55, 0.8],
  palm: [-1, 0, 0],
  elbow: [0.4, -0.7, 0.5],
  curl: 38,
};

const CHEST_WALL_DISTANCE = 0.45;
const DESK_STRETCH_FOOT = pinFoot({ z: -0.66 });

export const STRETCHING_STANDING: Record<string, Movement> = {
  'overhead-reach': defineMovement(STANDING, {
    camera: { azimuth: 14, elevation: 6 },
    highlights: ['shoulders', 'obliques'],
    duration: 11.3,
    posterTime: 5.5,
    keyframes: [
      ...holdPose(0, 0.3, {}),
      [3.3, ARMS_OVERHEAD],
      ...holdPose(4.3, 8.2, TALL_REACH),
      [8.9, { shoulderFlexion: 98, shoulderAbduction: 118, shoulderExternalRotation: 60, highlight: 0.8 }],
      [9.8, { shoulderFlexion: 12, shoulderAbduction: 92, shoulderExternalRotation: 25 }],
    ],
  }),
  'wall-calf-stretch': defineHold(standFacingWall(0.4), {
    camera: { azimuth: -108, elevation: 6 },
    highlights: ['calves'],
    base: { hand: placeHandOnFrontWall(0.4, { y: 1.22 }), highlightL: 0 },
    entry: [
      [0.4, { footLoadR: 0.2 }],
      [1, { footR: pinFoot({ z: -0.58, yaw: 0, heelLift: 24 }), pelvisZ: -0.17, pelvisPitch: 12, footLoadR: 0.7 }],
      [
        1.4,
        {
          footR: pinFoot({ z: -0.58, yaw: 0 }),
          pelvisY: bendKnee(4, { side: 'R' }),
          pelvisZ: -0.15,
          pelvisPitch: 22,
          neckFlexion: -8,
          highlightR: 1,
        },
      ],
    ],
  }),
  'standing-hip-stretch': defineHold(standBesideWall('L'), {
    camera: { azimuth: -66, elevation: 6 },
    highlights: ['hipFlexors'],
    base: { handL: placeHandOnSideWall(0.54, { y: 1.24, z: 0.08 }), handR: HANDS.onHip, highlightL: 0 },
    entry: [
      [0.4, { footLoadR: 0.2 }],
      [1, { footR: pinFoot({ z: -0.56, yaw: 0, heelLift: 30 }), footLoadR: 0.8, pelvisZ: -0.22, pelvisPitch: 4 }],
      [0.8, { pelvisPitch: -5, lumbarFlexion: 6 }],
      [
        1.2,
        { footR: pinFoot({ z: -0.56, yaw: 0, heelLift: 38 }), pelvisY: bendKnee(12), pelvisZ: -0.09, highlightR: 1 },
      ],
    ],
  }),
  'overhead-triceps-stretch': defineHold(STANDING, {
    camera: { azimuth: -52, elevation: 6, framing: 'upperBody' },
    entry: [
      [1.4, { shoulderFlexionR: 155, shoulderAbductionR: 30, shoulderExternalRotationR: 10, elbowFlexionR: 20 }],
      [
        1.1,
        {
          shoulderExternalRotationR: -8,
          elbowFlexionR: 135,
          forearmPronationR: -60,
          wristFlexionR: 22,
          shoulderFlexionL: 125,
          shoulderAbductionL: 25,
          shoulderExternalRotationL: -30,
          elbowFlexionL: 60,
        },
      ],
      [0.8, { handL: HAND_ON_RAISED_ELBOW, scapulaElevation: 14 }],
      [0.7, { shoulderFlexionR: 167, shoulderAbductionR: 26, elbowFlexionR: 145 }],
    ],
  }),
  'wall-chest-stretch': defineHold(standBesideWall('R', CHEST_WALL_DISTANCE), {
    camera: { azimuth: 30, elevation: 6 },
    highlights: ['chest', 'shoulders'],
    base: {
      handR: {
        ...placeHandOnSideWall(CHEST_WALL_DISTANCE, { y: 1.56, z: 0.13 }),
        fingers: [0.08, 1, 0],
        elbow: [1, -1, -0.1],
      },
      pelvisX: 0,
      highlightL: 0,
    },
    entry: [
      [0.4, { pelvisX: 0.02 }],
      [0.9, { footR: pinFoot({ z: 0.3 }), pelvisX: 0.005, footLoadR: 0.7 }],
      [1.4, { pelvisX: 0, pelvisYaw: 8, spineRotation: 17, neckRotation: 12, scapulaProtractionR: -12, highlightR: 1 }],
    ],
  }),
  'desk-back-stretch': defineHold(standAtDesk(), {
    camera: { azimuth: 86, elevation: 7 },
    highlights: ['upperBack', 'shoulders', 'hamstrings'],
    base: { hand: { ...placeHandOnDesk(0.305), elbow: [0.8, -0.4, -0.5] } },
    entry: [
      [0.9, { footR: pinFoot({ z: -0.36 }), pelvisZ: -0.2, pelvisPitch: 28 }],
      [1, { footL: DESK_STRETCH_FOOT, pelvisZ: -0.45, pelvisPitch: 52 }],
      [0.8, { footR: DESK_STRETCH_FOOT, pelvisZ: -0.57, pelvisPitch: 64, pelvisY: bendKnee(14) }],
      [
        1.3,
        {
          pelvisY: bendKnee(20),
          pelvisZ: bendElbow(12, { guess: -0.72 }),
          pelvisPitch: 84,
          neckFlexion: 4,
          highlight: 1,
        },
      ],
    ],
  }),
  'standing-quad-stretch': defineHold(standBesideWall('L', 0.58), {
    camera: { azimuth: -76, elevation: 6 },
    highlights: ['quadriceps'],
    base: { highlightL: 0 },
    entry: [
      [0.5, { footLoadR: 0.1 }],
      [
        1.2,
        { hipFlexionR: 14, kneeFlexionR: 118, ankleDorsiflexionR: -25, shoulderFlexionR: -18, shoulderAbductionR: 14 },
      ],
      [
        0.7,
        {
          hipFlexionR: 8,
          kneeFlexionR: 146,
          handR: HAND_ON_ANKLE,
          spineSideBend: -6,
          scapulaElevationR: -8,
          scapulaProtractionR: -12,
        },
      ],
      [0.9, { hipFlexionR: -5, kneeFlexionR: 143, ankleDorsiflexionR: -40, spineSideBend: -3, highlightR: 1 }],
    ],
  }),
  'standing-inner-thigh-stretch': defineHold(standAtDesk(), {
    camera: { azimuth: -4, elevation: 4 },
    highlights: ['innerThighs'],
    base: { foot: pinFoot({ x: 0.4, yaw: 18, kneeOut: 6 }), hand: placeHandOnDesk(0.305, 0.21), highlightL: 0 },
    entry: {
      pelvisY: bendKnee(64, { side: 'L' }),
      pelvisX: bendKnee(4, { side: 'R', guess: 0.15 }),
      pelvisZ: -0.12,
      pelvisPitch: 26,
      neckFlexion: -14,
      highlightR: 1,
    },
  }),
};
