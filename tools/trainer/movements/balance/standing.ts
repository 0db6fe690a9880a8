import {
  STANDING,
  createSequence,
  createTurn,
  createWalk,
  defineMovement,
  placeHandOnDesk,
  placeHandOnSideWall,
  standBesideWall,
  type Movement,
  type Step,
} from '../authoring';

const PAUSE_AT_DESK: Step[] = [
  [0.6, { footLoad: 1, shoulderFlexionL: -8, elbowFlexionL: 85, forearmPronationL: 70 }],
  [0.8, { handL: placeHandOnDesk(0.4), pelvisPitch: 15 }],
  [1.4, {}],
  [0.7, { handL: null, pelvisPitch: 0 }],
  [0.6, { shoulderFlexionL: 0, elbowFlexionL: 10, forearmPronationL: 0, knuckleFlexion: 14, fingerFlexion: 18 }],
];

export const BALANCE_STANDING: Record<string, Movement> = {
  'backward-walk': defineMovement(standBesideWall('R'), {
    camera: { azimuth: 64, elevation: 8 },
    highlights: ['calves', 'glutes'],
    base: { handR: { ...placeHandOnSideWall(0.54), follows: 'z' } },
    isSequence: true,
    posterTime: 2.9,
    ...createSequence([
      ...createWalk({ firstSide: 'R', stances: [-0.22, -0.44, -0.66, -0.66].map((z) => ({ z })), secondsPerStep: 1.5 }),
      [0.6, { footLoad: 1 }],
      ...createWalk({ firstSide: 'R', stances: [-0.33, 0, 0].map((z) => ({ z })), secondsPerStep: 1.1 }),
    ]),
  }),
  'turn-on-the-spot': defineMovement(STANDING, {
    camera: { azimuth: 98, elevation: 10 },
    props: { desk: { z: 0.36 } },
    isSequence: true,
    posterTime: 1.7,
    ...createSequence(
      [
        ...createTurn({ fromHeading: 0, toHeading: 360, stepCount: 8, secondsPerStep: 1 }),
        ...PAUSE_AT_DESK,
        ...createTurn({ fromHeading: 360, toHeading: 0, stepCount: 8, secondsPerStep: 1 }),
      ],
      1,
    ),
  }),
};
