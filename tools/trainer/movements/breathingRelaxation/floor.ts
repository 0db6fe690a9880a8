import {
  ANKLE_HEIGHT,
  HANDS,
  HAND_SHAPES,
  SUPINE,
  SUPINE_ARMS_PALMS_UP,
  SUPINE_BENT_FOOT,
  SUPINE_KNEES_BENT,
  SUPINE_LONG_FOOT,
  defineHold,
  defineStill,
  pinFoot,
  type Movement,
  type Pose,
  type Side,
  type Step,
} from '../authoring';

/** The knee comes towards the chest first, so that the foot clears the edge of the seat. */
function restCalfOnSeat(side: Side): Step[] {
  const bendLeg = (hip: number, knee: number): Pose => ({
    [`hipFlexion${side}`]: hip,
    [`kneeFlexion${side}`]: knee,
    [`ankleDorsiflexion${side}`]: -12,
  });
  return [
    [0.9, bendLeg(122, 152)],
    [0.6, bendLeg(124, 100)],
    [0.8, bendLeg(76, 77)],
  ];
}

const WALL_DISTANCE = 0.36;
const SOLE_ON_WALL = pinFoot({ y: 0.52, z: WALL_DISTANCE - ANKLE_HEIGHT, yaw: 0, pitch: -90 });
const HEEL_ON_WALL = { ...SOLE_ON_WALL, y: 0.85, pitch: -140 };

export const BREATHING_RELAXATION_FLOOR: Record<string, Movement> = {
  'belly-breathing': defineStill(SUPINE_KNEES_BENT, {
    camera: { azimuth: 84, elevation: 26 },
    highlights: ['abdomen'],
    base: {
      handR: HANDS.onChest,
      handL: { ...HANDS.onBelly, at: [0.04, 0.04, 0.125] },
      bellyExpansion: 0.8,
      eyeClosure: 1,
      highlight: 1,
    },
  }),
  'tense-and-release': defineStill(SUPINE, {
    camera: { azimuth: 52, elevation: 28 },
    highlights: ['quadriceps', 'shoulders'],
    base: {
      foot: { ...SUPINE_LONG_FOOT, x: 0.085, z: 0.872, heelLift: -96 },
      shoulderFlexion: -4,
      shoulderAbduction: 16,
      elbowFlexion: 12,
      scapulaElevation: 12,
      ...HAND_SHAPES.fist,
      eyeClosure: 1,
      highlight: 1,
    },
  }),
  'body-scan': defineStill(SUPINE, {
    camera: { azimuth: -46, elevation: 32 },
    base: { ...SUPINE_ARMS_PALMS_UP, foot: { ...SUPINE_LONG_FOOT, x: 0.17, z: 0.86, turnOut: 26 }, eyeClosure: 1 },
  }),
  'legs-on-chair': defineHold(SUPINE, {
    camera: { azimuth: -98, elevation: 14 },
    props: { chair: { z: 0.49, yaw: 180 } },
    base: { ...SUPINE_ARMS_PALMS_UP, foot: { ...SUPINE_BENT_FOOT, z: 0.33 } },
    entry: [...restCalfOnSeat('R'), ...restCalfOnSeat('L'), [0.3, { eyeClosure: 1 }]],
  }),
  'legs-up-the-wall': defineHold(SUPINE, {
    camera: { azimuth: -114, elevation: 14 },
    props: { wall: { side: 'front', distance: WALL_DISTANCE } },
    base: { ...SUPINE_ARMS_PALMS_UP, foot: SOLE_ON_WALL },
    entry: [
      [1.6, { footR: HEEL_ON_WALL }],
      [1.6, { footL: HEEL_ON_WALL, eyeClosure: 1 }],
    ],
  }),
};
