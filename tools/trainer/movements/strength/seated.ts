import {
  ARMS_CROSSED,
  HAND_SHAPES,
  SEATED,
  SEATED_FORWARD,
  balance,
  bendKnee,
  createRepetition,
  defineMovement,
  holdPose,
  pinFoot,
  type HandPin,
  type Pose,
  type Movement,
} from '../authoring';

const SEATED_LEAN: Pose = { pelvisPitch: 35, neckFlexion: -14 };
const HOVER_OVER_SEAT: Pose = {
  pelvisY: 0.59,
  pelvisZ: balance('z', -0.03),
  pelvisPitch: 42,
  neckFlexion: -18,
  highlight: 1,
};
const TOWEL_GRIP: HandPin = {
  space: 'chest',
  at: [0, 0, 0],
  fingers: [0.1, 1, 0.3],
  palm: [0, -0.3, 1],
  elbow: [0.7, -1, 0],
  lift: 0,
};

export const STRENGTH_SEATED: Record<string, Movement> = {
  'sit-to-stand': defineMovement(SEATED_FORWARD, {
    camera: { azimuth: 62, elevation: 8 },
    highlights: ['quadriceps', 'glutes'],
    base: { ...ARMS_CROSSED, foot: pinFoot({ x: 0.11, z: 0.01 }) },
    duration: 8,
    posterTime: 2,
    keyframes: [
      ...holdPose(0, 0.4, {}),
      [1.4, SEATED_LEAN],
      [2, HOVER_OVER_SEAT],
      ...holdPose(3.4, 4, { pelvisY: bendKnee(5, { guess: 0.86 }), pelvisZ: balance('z') }),
      [6, HOVER_OVER_SEAT],
      [6.9, SEATED_LEAN],
    ],
  }),
  'towel-pull-down': defineMovement(SEATED, {
    camera: { azimuth: 24, elevation: 6 },
    highlights: ['upperBack', 'shoulders'],
    props: {
      towel: {
        shape: 'strap',
        points: [
          { bone: 'wristL', offset: [-0.025, -0.08, 0] },
          { bone: 'wristR', offset: [0.025, -0.08, 0] },
        ],
      },
    },
    base: { hand: { ...TOWEL_GRIP, at: [0.33, 0.62, 0.15] }, ...HAND_SHAPES.grip },
    ...createRepetition(
      { hand: { ...TOWEL_GRIP, at: [0.33, 0.1, 0.2] }, scapulaProtraction: -8, highlight: 1 },
      { out: 2, back: 2 },
    ),
  }),
};
