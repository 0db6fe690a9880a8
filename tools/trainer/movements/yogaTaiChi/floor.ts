import {
  KNEELING_FOOT,
  QUADRUPED,
  TUCKED_FOOT,
  bendElbow,
  bendKnee,
  defineHold,
  lineUp,
  placeHandOnFloor,
  touchFloor,
  type Movement,
} from '../authoring';

export const YOGA_TAI_CHI_FLOOR: Record<string, Movement> = {
  'child-pose': defineHold(QUADRUPED, {
    camera: { azimuth: 76, elevation: 15 },
    highlights: ['lowerBack'],
    base: { foot: { ...KNEELING_FOOT, x: 0.05, yaw: 12 }, hand: placeHandOnFloor(0.6, 0.18) },
    entry: [
      [
        4,
        {
          pelvisZ: -0.365,
          pelvisY: touchFloor('knee', { guess: 0.22 }),
          spineFlexion: 44,
          pelvisPitch: bendElbow(12, { guess: 66 }),
          neckFlexion: 14,
          eyeClosure: 1,
          highlight: 1,
        },
      ],
    ],
  }),
  'downward-dog': defineHold(QUADRUPED, {
    camera: { azimuth: 80, elevation: 9 },
    highlights: ['hamstrings', 'calves'],
    base: { foot: TUCKED_FOOT, hand: placeHandOnFloor(0.66) },
    entry: [
      [
        3,
        {
          foot: { ...TUCKED_FOOT, heelLift: 24 },
          pelvisY: bendKnee(20, { guess: 0.82 }),
          pelvisZ: lineUp(['hip', 'shoulder', 'wrist'], { degrees: -6, guess: -0.1 }),
          pelvisPitch: bendElbow(6, { guess: 130 }),
          neckFlexion: 0,
          highlight: 1,
        },
      ],
    ],
  }),
};
