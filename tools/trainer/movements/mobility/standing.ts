import {
  HANDS,
  STANDING,
  bendKnee,
  createCircles,
  defineMovement,
  keepBodyStraight,
  pinFoot,
  placeAt,
  placeHandOnFloor,
  type Pose,
  type Movement,
} from '../authoring';

function walkHandsTo(leftZ: number, rightZ: number, { heelLift, knee }: { heelLift: number; knee: number }): Pose {
  const shoulderZ = (leftZ + rightZ) / 2 - 0.06;
  return {
    handL: placeHandOnFloor(leftZ),
    handR: placeHandOnFloor(rightZ),
    foot: pinFoot({ heelLift }),
    pelvisY: bendKnee(knee, { guess: 0.72 }),
    pelvisZ: placeAt('shoulder', { z: shoulderZ }, { guess: shoulderZ - 0.42 }),
    pelvisPitch: placeAt('shoulder', { y: leftZ === rightZ ? 0.53 : 0.51 }, { guess: 100 }),
    spineFlexion: 14,
  };
}

const INCHWORM_WALK_OUT: [number, Pose][] = [
  [1.1, { pelvisY: bendKnee(45), pelvisPitch: 62, spineFlexion: 18, shoulderFlexion: 80, forearmPronation: 70 }],
  [2.3, { ...walkHandsTo(0.52, 0.52, { heelLift: 0, knee: 66 }), spineFlexion: 36 }],
  [3.1, walkHandsTo(0.52, 0.85, { heelLift: 8, knee: 50 })],
  [3.9, walkHandsTo(1.12, 0.85, { heelLift: 30, knee: 28 })],
  [4.7, walkHandsTo(1.12, 1.37, { heelLift: 52, knee: 14 })],
  [
    5.6,
    {
      ...walkHandsTo(1.37, 1.37, { heelLift: 72, knee: 5 }),
      ...keepBodyStraight({ y: 0.4, z: 0.9 }),
      spineFlexion: 0,
      highlight: 1,
    },
  ],
];

export const MOBILITY_STANDING: Record<string, Movement> = {
  'hip-circle': defineMovement(STANDING, {
    camera: { azimuth: 24, elevation: 12 },
    highlights: ['outerHips', 'lowerBack'],
    base: {
      hand: HANDS.onHip,
      foot: pinFoot({ x: 0.16, yaw: 8 }),
      pelvisY: bendKnee(14, { guess: 0.85 }),
      pelvisRoll: placeAt('head', { x: 0 }),
      pelvisPitch: placeAt('head', { z: 0.06 }),
    },
    duration: 8,
    posterTime: 1,
    keyframes: [false, true].flatMap((isReversed) =>
      createCircles({ start: isReversed ? 4 : 0, period: 4, isReversed }, (cosine, sine) => ({
        pelvisX: 0.11 * sine,
        pelvisZ: 0.03 + 0.09 * cosine,
      })),
    ),
  }),
  inchworm: defineMovement(STANDING, {
    camera: { azimuth: 80, elevation: 9 },
    highlights: ['hamstrings', 'abdomen'],
    props: { mat: true },
    duration: 12,
    posterTime: 3.3,
    keyframes: [
      [0, {}],
      ...INCHWORM_WALK_OUT,
      ...INCHWORM_WALK_OUT.map(([time, pose]) => [12.2 - time, pose] as const).reverse(),
    ],
  }),
};
