import {
  STANDING,
  bendKnee,
  defineMovement,
  keepBodyStraight,
  pinFoot,
  placeAt,
  placeHandOnFloor,
  type Movement,
  type Pose,
} from '../authoring';

function walkHandsTo(leftZ: number, rightZ: number, { heelLift, knee }: { heelLift: number; knee: number }): Pose {
  const shoulderZ = (leftZ + rightZ) / 2 - 0.06;
  return {
    handL: placeHandOnFloor(leftZ),
    handR: placeHandOnFloor(rightZ),
    foot: pinFoot({ heelLift }),
    pelvisY: bendKnee(knee, { guess: 0.72 }),
    pelvisZ: placeAt('shoulder', { z: shoulderZ }, { guess: shoulderZ - 0.42 }),
    pelvisPitch: placeAt('shoulder', { y: leftZ === rightZ ? 0.535 : 0.52 }, { guess: 100 }),
    spineFlexion: 10,
    neckFlexion: -14,
  };
}

const INCHWORM_WALK_OUT: [number, Pose][] = [
  [1.2, { pelvisY: bendKnee(58), pelvisPitch: 52, spineFlexion: 12, shoulderFlexion: 72, forearmPronation: 70 }],
  [2.4, { ...walkHandsTo(0.52, 0.52, { heelLift: 6, knee: 82 }), spineFlexion: 24 }],
  [3.1, walkHandsTo(0.52, 0.85, { heelLift: 14, knee: 58 })],
  [3.9, walkHandsTo(1.12, 0.85, { heelLift: 30, knee: 28 })],
  [4.7, walkHandsTo(1.12, 1.37, { heelLift: 52, knee: 14 })],
  [
    5.6,
    {
      ...walkHandsTo(1.37, 1.37, { heelLift: 72, knee: 5 }),
      ...keepBodyStraight({ y: 0.4, z: 0.9 }),
      spineFlexion: 0,
      neckFlexion: 0,
      highlight: 1,
    },
  ],
];

export const MOBILITY_INCHWORM: Record<string, Movement> = {
  inchworm: defineMovement(STANDING, {
    camera: { azimuth: 80, elevation: 9 },
    highlights: ['hamstrings', 'abdomen'],
    props: { mat: true },
    duration: 12,
    posterTime: 3.9,
    keyframes: [
      [0, {}],
      ...INCHWORM_WALK_OUT,
      ...INCHWORM_WALK_OUT.map(([time, pose]) => [12.2 - time, pose] as const).reverse(),
    ],
  }),
};
