import {
  HANDS,
  STANDING,
  bendElbow,
  bendKnee,
  createRepetition,
  defineMovement,
  holdPose,
  keepBodyStraight,
  pinFoot,
  placeHandOnFrontWall,
  standAtDesk,
  standFacingWall,
  touchFloor,
  type Pose,
  type Movement,
} from '../authoring';

const LUNGE_STANCE: Pose = {
  footR: pinFoot({ z: -0.8, yaw: 0, heelLift: 42 }),
  footLoadR: 0.5,
  pelvisPitch: 8,
  pelvisY: bendKnee(16),
};
const LUNGE_BOTTOM: Pose = {
  footR: pinFoot({ z: -0.8, yaw: 0, heelLift: 66 }),
  footLoadR: 0.8,
  pelvisPitch: 6,
  pelvisY: touchFloor('knee', { height: 0.08, guess: 0.55 }),
  highlightL: 1,
};

export const STRENGTH_STANDING: Record<string, Movement> = {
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
  'heel-raise': defineMovement(standFacingWall(), {
    camera: { azimuth: 116, elevation: 6 },
    highlights: ['calves'],
    ...createRepetition({ foot: pinFoot({ heelLift: 34 }), highlight: 1 }, { out: 2, pause: 1, back: 3 }),
  }),
  'wall-push-up': defineMovement(standFacingWall(0.66), {
    camera: { azimuth: 112, elevation: 8 },
    highlights: ['chest', 'shoulders'],
    base: {
      hand: placeHandOnFrontWall(0.66, { x: 0.23, y: 1.3 }),
      ...keepBodyStraight({ y: 0.87, z: 0.1 }),
      pelvisPitch: bendElbow(10, { guess: 8 }),
    },
    ...createRepetition({ pelvisPitch: bendElbow(90), highlight: 1 }, { out: 2, back: 1.8 }),
  }),
  'mini-squat': defineMovement(standAtDesk(), {
    camera: { azimuth: 96, elevation: 8 },
    highlights: ['quadriceps', 'glutes'],
    ...createRepetition({ pelvisY: bendKnee(42), pelvisPitch: 32, highlight: 1 }, { out: 2, back: 2 }),
  }),
  'reverse-lunge': defineMovement(STANDING, {
    camera: { azimuth: 68, elevation: 8 },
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
};
