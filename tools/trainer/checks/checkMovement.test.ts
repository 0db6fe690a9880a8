import {
  SEATED,
  STANDING,
  bendKnee,
  createRepetition,
  defineMovement,
  pinFoot,
  placeHandOnFrontWall,
  standFacingWall,
  touchFloor,
} from '../movements/authoring';
import { checkMovement } from './checkMovement';

const ARM_RAISE = { shoulderFlexion: 90 };

function defineRepetition(posture, pose, options = {}) {
  const repetition = createRepetition(pose, { out: 1, back: 1 });
  return defineMovement(posture, { camera: { azimuth: 120, elevation: 5 }, ...repetition, ...options });
}

test('a valid movement has no findings', () => {
  expect(checkMovement(defineRepetition(STANDING, ARM_RAISE))).toEqual([]);
});

test.each([
  ['neckRotation is out of range', SEATED, { neckRotation: 100 }],
  ['handL falls short of its pin', STANDING, { handL: placeHandOnFrontWall(1) }],
  ['the goal on neckFlexion is missed', SEATED, { neckFlexion: touchFloor('head') }],
  ['pelvis sinks into the seat', SEATED, { pelvisY: 0.47 }],
  ['head sinks into the wall', standFacingWall(), { pelvisPitch: 35, pelvisZ: 0.05 }],
  ['shinL and shinR intersect', STANDING, { footR: pinFoot({ x: -0.1 }) }],
  ['heelR slides over the floor', STANDING, { footR: pinFoot({ z: 0.3, lift: 0 }) }],
  ['the centre of mass is outside the support', STANDING, { pelvisZ: -0.3, pelvisY: bendKnee(60) }],
  ['the figure floats', STANDING, { foot: pinFoot({ y: 0.2 }) }],
  ['the motion is too small to see', SEATED, { neckFlexion: 1 }],
])('reports that %s', (expectedSubject, posture, pose) => {
  expect(checkMovement(defineRepetition(posture, pose)).map(({ subject }) => subject)).toContain(expectedSubject);
});

test.each([
  ['duration is out of range', { duration: 13 }],
  ['the hold is not on whole frames', { hold: { start: 1.41, end: 1.7 } }],
  ['differs between the ends of the hold', { hold: { start: 1, end: 1.5 } }],
  [
    'the motion is too fast',
    {
      keyframes: [
        [0, {}],
        [0.1, ARM_RAISE],
      ],
    },
  ],
  ['the framing is wrong', { props: { wall: { side: 'back', distance: 1 } } }],
])('reports that %s', (expectedSubject, options) => {
  const subjects = checkMovement(defineRepetition(STANDING, ARM_RAISE, options)).map(({ subject }) => subject);
  expect(subjects).toContainEqual(expect.stringContaining(expectedSubject));
});
