import {
  HANDS,
  STANDING,
  bendElbow,
  bendKnee,
  createRepetition,
  defineMovement,
  keepBodyStraight,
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

/** Joint angles keep the knee straight as the leg leaves the floor; a pinned foot would lift in an arc. */
const RIGHT_LEG_UNLOADED: Pose = {
  hipFlexionR: 0,
  hipAbductionR: 5,
  kneeFlexionR: 4,
  ankleDorsiflexionR: 7,
  pelvisRoll: 3.5,
  spineSideBend: -3.5,
};

const HAND_IN_HIP_CREASE: HandPin = {
  space: 'pelvis',
  at: [0.135, 0.055, 0.058],
  fingers: [-0.62, -0.5, 0.6],
  palm: [-0.7, 0, -0.7],
  elbow: [1, 0, -0.6],
  curl: 8,
};

const TOE_RAISE_WALL_DISTANCE = 0.44;

/** At waist height, so that the `lowerBody` framing shows the support. */
const LOW_HAND_ON_WALL: HandPin = {
  ...placeHandOnSideWall(TOE_RAISE_WALL_DISTANCE, { y: 1, z: 0.22 }),
  fingers: [0, 0.3, 1],
  elbow: [0, -0.3, -1],
};

export const STRENGTH_STANDING: Record<string, Movement> = {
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
  'desk-push-up': defineMovement(standAtDesk(), {
    camera: { azimuth: 82, elevation: 8 },
    highlights: ['chest', 'shoulders'],
    base: {
      hand: { ...placeHandOnDesk(0.305, 0.22), elbow: [0.6, 0.1, -0.8] },
      foot: pinFoot({ z: -0.66, yaw: 0, heelLift: 22 }),
      ...keepBodyStraight({ y: 0.78, z: -0.25 }),
      pelvisPitch: bendElbow(10, { guess: 30 }),
    },
    ...createRepetition(
      { foot: pinFoot({ z: -0.66, yaw: 0, heelLift: 34 }), pelvisPitch: bendElbow(98), highlight: 1 },
      { out: 2, back: 1.8 },
    ),
  }),
  'heel-raise': defineMovement(standFacingWall(), {
    camera: { azimuth: 107, elevation: 6 },
    highlights: ['calves'],
    ...createRepetition({ foot: pinFoot({ heelLift: 34 }), highlight: 1 }, { out: 2, pause: 1, back: 3 }),
  }),
  'single-leg-heel-raise': defineMovement(standFacingWall(), {
    camera: { azimuth: -106, elevation: 6 },
    highlights: ['calves'],
    base: { hipFlexionL: 4, kneeFlexionL: 76, ankleDorsiflexionL: -20, highlightL: 0 },
    ...createRepetition({ footR: pinFoot({ heelLift: 34 }), highlightR: 1 }, { out: 2, back: 3 }),
  }),
  'toe-raise': defineMovement(standBesideWall('L', TOE_RAISE_WALL_DISTANCE), {
    camera: { azimuth: -78, elevation: 4, framing: 'lowerBody' },
    highlights: ['shins'],
    base: { handL: LOW_HAND_ON_WALL },
    ...createRepetition({ foot: pinFoot({ heelLift: -26 }), highlight: 1 }, { out: 2, back: 3 }),
  }),
  'standing-side-leg-lift': defineMovement(standBesideWall('L', 0.6), {
    camera: { azimuth: -20, elevation: 6 },
    highlights: ['outerHips'],
    base: { ...RIGHT_LEG_UNLOADED, handR: HANDS.onHip, highlightL: 0 },
    ...createRepetition({ hipAbductionR: 27, highlightR: 1 }, { out: 2, back: 3 }),
  }),
  'standing-leg-curl': defineMovement(standFacingWall(), {
    camera: { azimuth: -106, elevation: 6 },
    highlights: ['hamstrings'],
    base: { footR: pinFoot({ z: -0.06, heelLift: 24 }), footLoadR: 0.1, highlightL: 0 },
    ...createRepetition(
      { hipFlexionR: 2, kneeFlexionR: 92, ankleDorsiflexionR: 0, highlightR: 1 },
      { out: 1.6, pause: 2, back: 3 },
    ),
  }),
  'standing-hip-extension': defineMovement(standFacingWall(), {
    camera: { azimuth: -106, elevation: 6 },
    highlights: ['glutes'],
    base: { ...RIGHT_LEG_UNLOADED, highlightL: 0 },
    ...createRepetition(
      { hipFlexionR: -19, ankleDorsiflexionR: 12, pelvisPitch: 9, highlightR: 1 },
      { out: 2, pause: 2, back: 2 },
    ),
  }),
  'hip-hinge': defineMovement(STANDING, {
    camera: { azimuth: 76, elevation: 7 },
    highlights: ['glutes', 'hamstrings'],
    base: { hand: HAND_IN_HIP_CREASE, pelvisY: bendKnee(12) },
    ...createRepetition(
      { pelvisY: bendKnee(24), pelvisPitch: 50, spineFlexion: -2, neckFlexion: -5, highlight: 1 },
      { out: 3, back: 2 },
    ),
  }),
};
