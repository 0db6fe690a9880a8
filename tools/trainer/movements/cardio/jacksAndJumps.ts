import {
  STANDING,
  alternateSides,
  bendKnee,
  defineMovement,
  holdPose,
  pinFoot,
  type Movement,
  type Pose,
} from '../authoring';

const ARMS_OVERHEAD: Pose = {
  shoulderFlexion: 25,
  shoulderAbduction: 152,
  shoulderExternalRotation: 85,
  elbowFlexion: 14,
  forearmPronation: -30,
};

const SHOULDER_WIDTH = { x: 0.15, yaw: 8 };
const JUMP_DIP: Pose = { pelvisY: bendKnee(60), pelvisPitch: 32, neckFlexion: -16, highlight: 1 };

const JACK_NARROW_CONTACT: Pose = {
  foot: pinFoot({ x: 0.065, heelLift: 22 }),
  pelvisY: bendKnee(14),
  shoulderAbduction: 36,
  shoulderExternalRotation: 18,
};

const JACK_WIDE_CONTACT: Pose = {
  ...ARMS_OVERHEAD,
  foot: pinFoot({ x: 0.29, yaw: 14, heelLift: 22 }),
  pelvisY: bendKnee(14),
  shoulderAbduction: 128,
};

const JACK_FLIGHT: Pose = {
  foot: pinFoot({ x: 0.18, y: 0.125, yaw: 8, heelLift: 26 }),
  pelvisY: bendKnee(10),
  shoulderFlexion: 12,
  shoulderAbduction: 82,
  shoulderExternalRotation: 45,
};

export const CARDIO_JACKS_AND_JUMPS: Record<string, Movement> = {
  'step-jack': defineMovement(STANDING, {
    camera: { azimuth: -12, elevation: 6 },
    highlights: ['shoulders', 'outerHips'],
    isDynamic: true,
    base: { foot: pinFoot({ x: 0.065 }), pelvisY: bendKnee(10) },
    duration: 3,
    posterTime: 0.75,
    appendMirroredHalf: true,
    keyframes: [
      [0, {}],
      [0.75, { ...ARMS_OVERHEAD, footR: pinFoot({ x: 0.46, yaw: 18, heelLift: 36 }), footLoadR: 0.25, highlight: 1 }],
    ],
  }),
  'jumping-jack': defineMovement(STANDING, {
    camera: { azimuth: 12, elevation: 6 },
    highlights: ['calves', 'shoulders'],
    isDynamic: true,
    base: { pelvisX: 0, pelvisZ: 0.03 },
    posterTime: 0.45,
    ...alternateSides(
      [
        [0, { foot: pinFoot({ x: 0.065 }), pelvisY: bendKnee(32), pelvisPitch: 7, pelvisZ: 0 }],
        [0.17, JACK_NARROW_CONTACT],
        [0.3, JACK_FLIGHT],
        [0.43, JACK_WIDE_CONTACT],
        [
          0.6,
          {
            ...ARMS_OVERHEAD,
            foot: pinFoot({ x: 0.29, yaw: 14 }),
            pelvisY: bendKnee(32),
            pelvisPitch: 7,
            pelvisZ: 0,
            highlight: 1,
          },
        ],
        [0.77, JACK_WIDE_CONTACT],
        [0.9, JACK_FLIGHT],
        [1.03, JACK_NARROW_CONTACT],
      ],
      { secondsPerStep: 1.2, stepCount: 2 },
    ),
  }),
  'squat-jump': defineMovement(STANDING, {
    camera: { azimuth: 56, elevation: 8 },
    highlights: ['quadriceps', 'calves'],
    isDynamic: true,
    base: { foot: pinFoot(SHOULDER_WIDTH) },
    duration: 3,
    posterTime: 1.42,
    keyframes: [
      ...holdPose(0, 0.3, {}),
      [1, { ...JUMP_DIP, shoulderFlexion: -35 }],
      [
        1.27,
        {
          foot: pinFoot({ ...SHOULDER_WIDTH, heelLift: 30 }),
          pelvisY: bendKnee(14),
          pelvisZ: 0.05,
          pelvisPitch: 8,
          shoulderFlexion: 55,
        },
      ],
      [
        1.42,
        {
          foot: pinFoot({ ...SHOULDER_WIDTH, heelLift: 30, y: 0.175 }),
          pelvisZ: 0.06,
          shoulderFlexion: 85,
          highlight: 1,
        },
      ],
      [
        1.57,
        {
          foot: pinFoot({ ...SHOULDER_WIDTH, heelLift: 22 }),
          pelvisY: bendKnee(18),
          pelvisZ: 0.04,
          pelvisPitch: 8,
          shoulderFlexion: 75,
        },
      ],
      [1.92, { ...JUMP_DIP, shoulderFlexion: 60 }],
      [2.7, {}],
    ],
  }),
};
