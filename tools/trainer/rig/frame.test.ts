import {
  HANDS,
  HIGH_PLANK,
  QUADRUPED,
  SEATED,
  STANDING,
  bendKnee,
  createRepetition,
  defineHold,
  defineMovement,
  pinFoot,
} from '../movements/authoring';
import { sampleFrame } from './frame';
import { computeCentreOfMass, getClearance, getLandmark } from './landmarks';

const camera = { azimuth: 0, elevation: 5 };
const MIDWAY = 1;
const PEAK = 2;

function defineRepetition(posture, pose) {
  return defineMovement(posture, { camera, ...createRepetition(pose, { rest: 0.01, out: 1.99, back: 2 }) });
}

function getDisplacement(movement, landmark, time) {
  const [start, end] = [0, time].map(
    (sampleTime) => getLandmark(sampleFrame(movement, sampleTime).skeleton, landmark, 'R').centre,
  );
  return start.distanceTo(end);
}

test('a knee goal lowers the pelvis until the knee has that flexion', () => {
  const squat = defineRepetition(STANDING, { pelvisY: bendKnee(85), pelvisPitch: 35 });
  expect(sampleFrame(squat, PEAK).values.kneeFlexionL).toBeCloseTo(85, 0);
});

test('the pelvis sinks when its height would pull a foot off its pin', () => {
  const wideStance = defineRepetition(STANDING, { pelvisY: 0.885, foot: pinFoot({ x: 0.45 }) });
  expect(sampleFrame(wideStance, PEAK).skeleton.ankleL.position.y).toBeCloseTo(0.075, 3);
});

test('a heel raise pivots on a stationary ball', () => {
  const heelRaise = defineRepetition(STANDING, { foot: pinFoot({ heelLift: 35 }) });
  expect(getDisplacement(heelRaise, 'ball', MIDWAY)).toBeLessThan(0.001);
});

test('a toe raise pivots on a stationary heel', () => {
  const toeRaise = defineRepetition(STANDING, { foot: pinFoot({ heelLift: -20 }) });
  expect(getDisplacement(toeRaise, 'heel', MIDWAY)).toBeLessThan(0.001);
});

test('a stepping foot clears the floor between its pins', () => {
  const step = defineRepetition(STANDING, { footR: pinFoot({ z: 0.4 }) });
  expect(getClearance(sampleFrame(step, MIDWAY).skeleton, 'heel', 'R')).toBeGreaterThan(0.04);
});

test('the weight moves over the standing foot when the other one lifts', () => {
  const kneeLift = defineRepetition(STANDING, { hipFlexionR: 60, kneeFlexionR: 70 });
  expect(computeCentreOfMass(sampleFrame(kneeLift, PEAK).skeleton).x).toBeCloseTo(0.1, 2);
});

test('the knees stay in place on the mat while the pelvis rocks back', () => {
  const rock = defineRepetition(QUADRUPED, { pelvisZ: -0.2 });
  expect(getDisplacement(rock, 'knee', MIDWAY)).toBeLessThan(0.003);
});

test('the supporting hand stays in place while the other one lifts', () => {
  const tap = defineRepetition(HIGH_PLANK, { handL: HANDS.onOppositeShoulder });
  expect(getDisplacement(tap, 'wrist', MIDWAY)).toBeLessThan(0.001);
});

test('a hold ends on the pose, breath and eye closure with which it starts', () => {
  const hold = defineHold(SEATED, { camera, entry: [[1.73, { neckSideBend: 30 }]] });
  const [start, end] = [hold.hold.start, hold.hold.end].map((time) => sampleFrame(hold, time));
  expect(start.skeleton.head.position.distanceTo(end.skeleton.head.position)).toBeLessThan(1e-6);
  expect(end.bellyExpansion).toBeCloseTo(start.bellyExpansion, 6);
  expect(end.eyeClosure).toBe(start.eyeClosure);
});

test('a keyframe at the duration is rejected with its time', () => {
  const movement = defineMovement(STANDING, {
    camera,
    duration: 4,
    posterTime: 0,
    keyframes: [
      [0, {}],
      [4, {}],
    ],
  });
  expect(() => sampleFrame(movement, 0)).toThrow('below duration 4, got 4');
});
