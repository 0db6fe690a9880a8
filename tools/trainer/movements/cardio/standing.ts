import {
  HANDS,
  HAND_SHAPES,
  STANDING,
  alternateSides,
  bendKnee,
  defineMovement,
  holdPose,
  mirrorPose,
  pinFoot,
  type Movement,
  type Pose,
} from '../authoring';

function swingArms(degrees: number): Pose {
  return { shoulderFlexionL: 4 + degrees, shoulderFlexionR: 4 - degrees, spineRotation: -degrees / 6 };
}

const LEFT_TOES_BESIDE: Pose = {
  footR: pinFoot({ x: 0.27 }),
  footL: pinFoot({ x: -0.12, z: -0.02, heelLift: 38 }),
  footLoadL: 0.1,
  pelvisY: bendKnee(10),
  shoulderFlexion: 18,
  shoulderAbduction: 6,
  shoulderExternalRotation: -35,
  elbowFlexion: 40,
};

const RIGHT_PUNCH: Pose = {
  footR: pinFoot({ x: 0.21, yaw: 10, heelLift: 24, pivot: -28 }),
  footLoadR: 0.7,
  pelvisYaw: 14,
  spineRotation: 16,
  neckRotation: -14,
  shoulderFlexionR: 84,
  shoulderAbductionR: 8,
  shoulderExternalRotationR: -10,
  elbowFlexionR: 16,
  forearmPronationR: 75,
  highlightR: 1,
};

const LEFT_TOES_BEHIND: Pose = {
  footR: pinFoot({ x: 0.3, yaw: 8 }),
  footL: pinFoot({ x: -0.52, z: -0.38, yaw: 10, heelLift: 48, lift: 0.03 }),
  footLoadL: 0.15,
  pelvisY: bendKnee(42, { side: 'R' }),
  pelvisPitch: 24,
  spineRotation: -22,
  neckFlexion: -14,
  neckRotation: 12,
  shoulderFlexionL: 52,
  shoulderAbductionL: -22,
  shoulderExternalRotationL: -40,
  elbowFlexionL: 35,
  shoulderFlexionR: 5,
  shoulderAbductionR: 58,
  highlightR: 1,
};

const SKATER_SWING: Pose = {
  footL: pinFoot({ x: 0.3, yaw: 8 }),
  footR: pinFoot({ x: -0.12, y: 0.21, z: -0.26, pitch: 35 }),
  pelvisX: 0.22,
  pelvisY: bendKnee(30, { side: 'L' }),
  pelvisPitch: 18,
  spineRotation: 12,
  neckFlexion: -10,
  shoulderFlexionR: 42,
  shoulderAbductionR: -6,
  shoulderFlexionL: 16,
  shoulderAbductionL: 36,
  elbowFlexion: 24,
};

const JOG_LOW_KNEE = pinFoot({ y: 0.3, z: 0.1, pitch: 32 });

export const CARDIO_STANDING: Record<string, Movement> = {
  'march-in-place': defineMovement(STANDING, {
    camera: { azimuth: -68, elevation: 7 },
    highlights: ['quadriceps', 'hipFlexors'],
    isDynamic: true,
    base: { ...HAND_SHAPES.grip, pelvisX: 0, pelvisZ: 0.02, elbowFlexion: 78, shoulderAbduction: 12 },
    posterTime: 1 / 3,
    ...alternateSides(
      [
        [0, { ...swingArms(0), pelvisY: bendKnee(10) }],
        [1 / 3, { ...swingArms(28), footR: pinFoot({ y: 0.25, z: 0.07, pitch: 20 }), pelvisX: 0.028, highlightR: 1 }],
      ],
      { secondsPerStep: 2 / 3, stepCount: 4 },
    ),
  }),
  'step-touch': defineMovement(STANDING, {
    camera: { azimuth: -12, elevation: 8 },
    highlights: ['outerHips', 'quadriceps'],
    isDynamic: true,
    duration: 3,
    posterTime: 0.8,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.12, mirrorPose(LEFT_TOES_BESIDE)),
      [
        0.8,
        { foot: pinFoot({ x: 0.27 }), pelvisY: bendKnee(26), pelvisPitch: 6, shoulderAbduction: 46, elbowFlexion: 16 },
      ],
    ],
  }),
  'heel-dig': defineMovement(STANDING, {
    camera: { azimuth: -76, elevation: 7 },
    highlights: ['shins', 'quadriceps'],
    isDynamic: true,
    base: { ...HAND_SHAPES.fist, pelvisY: bendKnee(14), forearmPronation: -60, shoulderAbduction: 12 },
    duration: 3,
    posterTime: 0.75,
    appendMirroredHalf: true,
    keyframes: [
      [0, {}],
      ...holdPose(0.68, 0.82, {
        footR: pinFoot({ z: 0.33, heelLift: -32 }),
        footLoadR: 0.3,
        pelvisY: bendKnee(6),
        pelvisPitch: 5,
        shoulderFlexion: 14,
        elbowFlexion: 136,
        forearmPronation: -80,
        highlightR: 1,
      }),
    ],
  }),
  'cross-knee-lift': defineMovement(STANDING, {
    camera: { azimuth: -24, elevation: 7 },
    highlights: ['obliques', 'hipFlexors'],
    isDynamic: true,
    base: {
      shoulderFlexion: 16,
      shoulderAbduction: 30,
      shoulderExternalRotation: 48,
      elbowFlexion: 122,
      forearmPronation: 50,
    },
    duration: 3,
    posterTime: 2.25,
    appendMirroredHalf: true,
    keyframes: [
      [0, {}],
      ...holdPose(0.7, 0.8, {
        footR: pinFoot({ x: 0.06, y: 0.46, z: 0.32, yaw: -4, pitch: 25 }),
        handL: {
          ...HANDS.onKnee,
          isOpposite: true,
          at: [0.01, -0.34, 0.064],
          fingers: [-0.75, -0.65, -0.15],
          elbow: [1, 0.3, -0.3],
        },
        spineRotation: -20,
        spineFlexion: 8,
        neckRotation: 8,
        highlight: 1,
      }),
    ],
  }),
  'shadow-boxing': defineMovement(STANDING, {
    camera: { azimuth: -62, elevation: 7 },
    highlights: ['shoulders', 'obliques'],
    base: {
      ...HAND_SHAPES.fist,
      foot: pinFoot({ x: 0.21, yaw: 10 }),
      pelvisY: bendKnee(22),
      pelvisPitch: 6,
      shoulderFlexion: 44,
      shoulderAbduction: 8,
      shoulderExternalRotation: -16,
      elbowFlexion: 136,
    },
    duration: 2,
    posterTime: 0.5,
    appendMirroredHalf: true,
    keyframes: [...holdPose(0, 0.08, {}), [0.5, RIGHT_PUNCH]],
  }),
  'skater-step': defineMovement(STANDING, {
    camera: { azimuth: 5, elevation: 9 },
    highlights: ['quadriceps', 'glutes'],
    isDynamic: true,
    duration: 3,
    posterTime: 1.5,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.1, mirrorPose(LEFT_TOES_BEHIND)),
      [0.42, SKATER_SWING],
      [
        0.8,
        {
          foot: pinFoot({ x: 0.3, yaw: 8 }),
          pelvisY: bendKnee(24),
          pelvisPitch: 14,
          neckFlexion: -8,
          shoulderFlexion: 30,
          elbowFlexion: 22,
        },
      ],
      [1.18, mirrorPose(SKATER_SWING)],
    ],
  }),
  'high-knee-jog': defineMovement(STANDING, {
    camera: { azimuth: -62, elevation: 7 },
    highlights: ['hipFlexors', 'quadriceps'],
    isDynamic: true,
    base: { ...HAND_SHAPES.grip, pelvisX: 0, pelvisZ: 0.06, pelvisPitch: 3, elbowFlexion: 92, shoulderAbduction: 13 },
    posterTime: 0.217,
    ...alternateSides(
      [
        [0, { ...swingArms(0), foot: pinFoot({ y: 0.19, z: 0.02, pitch: 26 }), pelvisY: 0.925 }],
        [0.09, { ...swingArms(26), footL: pinFoot({ heelLift: 20 }), footR: JOG_LOW_KNEE, pelvisY: 0.905 }],
        [
          0.217,
          {
            ...swingArms(42),
            footL: pinFoot({ heelLift: 10 }),
            footR: pinFoot({ y: 0.46, z: 0.28, pitch: 28 }),
            pelvisX: 0.018,
            pelvisY: 0.88,
            highlightR: 1,
          },
        ],
        [0.343, { ...swingArms(26), footL: pinFoot({ heelLift: 26 }), footR: JOG_LOW_KNEE, pelvisY: 0.912 }],
      ],
      { secondsPerStep: 13 / 30, stepCount: 6 },
    ),
  }),
};
