import {
  HANDS,
  STANDING,
  bendKnee,
  createRepetition,
  createSequence,
  defineMovement,
  holdPose,
  pinFoot,
  placeHandOnSideWall,
  standAtDesk,
  standBesideWall,
  touchFloor,
  type Movement,
  type Pose,
} from '../authoring';

const LUNGE_STANCE: Pose = {
  footR: pinFoot({ z: -0.8, yaw: 0, heelLift: 42 }),
  footLoadR: 0.5,
  pelvisPitch: 8,
  pelvisY: bendKnee(16),
};
const LUNGE_BOTTOM: Pose = {
  footR: pinFoot({ z: -0.8, yaw: 0, heelLift: 60 }),
  footLoadR: 0.8,
  pelvisPitch: 6,
  pelvisY: touchFloor('knee', { height: 0.16, guess: 0.62 }),
  highlightL: 1,
};

const SIDE_LUNGE_STANCE: Pose = {
  footR: pinFoot({ x: 0.8, yaw: 12 }),
  pelvisY: bendKnee(34, { side: 'R', guess: 0.78 }),
  pelvisX: bendKnee(6, { side: 'L', guess: -0.38 }),
  pelvisPitch: 10,
};
const SIDE_LUNGE_BOTTOM: Pose = {
  ...SIDE_LUNGE_STANCE,
  pelvisY: bendKnee(80, { side: 'R', guess: 0.64 }),
  pelvisX: bendKnee(5, { side: 'L', guess: -0.55 }),
  pelvisPitch: 34,
  neckFlexion: -18,
  highlightR: 1,
};

export const STRENGTH_SQUATS_AND_LUNGES: Record<string, Movement> = {
  squat: defineMovement(STANDING, {
    camera: { azimuth: 58, elevation: 9 },
    highlights: ['quadriceps', 'glutes'],
    base: { foot: pinFoot({ x: 0.15, yaw: 12 }) },
    ...createRepetition(
      {
        pelvisY: bendKnee(85),
        pelvisPitch: 38,
        spineFlexion: -4,
        neckFlexion: -16,
        shoulderFlexion: 116,
        elbowFlexion: 4,
        forearmPronation: 60,
        highlight: 1,
      },
      { out: 3, back: 2 },
    ),
  }),
  'mini-squat': defineMovement(standAtDesk(), {
    camera: { azimuth: 96, elevation: 8 },
    highlights: ['quadriceps', 'glutes'],
    ...createRepetition({ pelvisY: bendKnee(42), pelvisPitch: 32, highlight: 1 }, { out: 2, back: 2 }),
  }),
  'wall-sit': defineMovement(STANDING, {
    camera: { azimuth: 64, elevation: 7 },
    highlights: ['quadriceps', 'glutes'],
    props: { wall: { side: 'back', distance: 0.45 } },
    base: { pelvisY: bendKnee(12, { guess: 0.8 }), pelvisZ: -0.345, shoulderAbduction: 12 },
    isSequence: true,
    posterTime: 7,
    ...createSequence(
      [
        [0.4, {}],
        [2, { pelvisY: bendKnee(64), highlight: 1 }],
        [10, {}],
        [2, { pelvisY: bendKnee(12), highlight: 0.5 }],
      ],
      2.6,
    ),
  }),
  'split-squat': defineMovement(standBesideWall('L'), {
    camera: { azimuth: -70, elevation: 7 },
    highlights: ['quadriceps', 'glutes'],
    base: {
      handL: placeHandOnSideWall(0.54, { y: 1.18, z: 0.2 }),
      handR: HANDS.onHip,
      footR: pinFoot({ z: 0.33 }),
      footL: pinFoot({ z: -0.36, yaw: 0, heelLift: 34 }),
      pelvisY: bendKnee(12),
      pelvisZ: 0.06,
      pelvisPitch: 4,
    },
    ...createRepetition(
      { footL: pinFoot({ z: -0.36, yaw: 0, heelLift: 52 }), pelvisY: bendKnee(60), pelvisZ: 0.04, highlightR: 1 },
      { out: 2, back: 2 },
    ),
  }),
  'reverse-lunge': defineMovement(STANDING, {
    camera: { azimuth: -68, elevation: 8 },
    highlights: ['quadriceps', 'glutes'],
    base: { hand: HANDS.onHip },
    duration: 12,
    posterTime: 3.2,
    appendMirroredHalf: true,
    keyframes: [
      [0, {}],
      [0.4, { footLoadR: 0.2 }],
      [1.4, LUNGE_STANCE],
      ...holdPose(3, 3.3, LUNGE_BOTTOM),
      [4.6, LUNGE_STANCE],
      [5.6, { footLoadR: 0.2 }],
    ],
  }),
  'side-lunge': defineMovement(STANDING, {
    camera: { azimuth: 12, elevation: 8 },
    highlights: ['quadriceps', 'glutes', 'innerThighs'],
    base: { hand: HANDS.togetherAtChest },
    duration: 8,
    posterTime: 2.1,
    appendMirroredHalf: true,
    keyframes: [
      [0, {}],
      [0.25, { footLoadR: 0.5 }],
      [1.1, SIDE_LUNGE_STANCE],
      ...holdPose(2, 2.2, SIDE_LUNGE_BOTTOM),
      [2.9, SIDE_LUNGE_STANCE],
      [3.75, { footLoadR: 0.5 }],
    ],
  }),
};
