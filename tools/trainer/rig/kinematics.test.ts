import { BIND_SKELETON, BONES, SIDES } from './bones';
import { DEFAULT_VALUES } from './channels';
import { getCurrentTarget, reachWithArm, reachWithLeg } from './inverseKinematics';
import { computeScapularRhythm, poseBody, poseDetailBones } from './kinematics';

function createBody(overrides) {
  const values = { ...DEFAULT_VALUES, ...overrides };
  return { values, skeleton: poseBody(values, computeScapularRhythm(DEFAULT_VALUES)) };
}

test('the bind angles reproduce the bind skeleton', () => {
  const values = { ...DEFAULT_VALUES };
  for (const side of SIDES) {
    Object.assign(values, {
      [`shoulderAbduction${side}`]: 52,
      [`hipAbduction${side}`]: 7,
      [`elbowFlexion${side}`]: 0,
      [`knuckleFlexion${side}`]: 0,
    });
  }
  const skeleton = poseBody(values, computeScapularRhythm(values));
  for (const side of SIDES) poseDetailBones(skeleton, values, side);
  const distances = BONES.map(({ name }) => skeleton[name].position.distanceTo(BIND_SKELETON[name].position));
  expect(Math.max(...distances)).toBeLessThan(1e-9);
});

test.each([
  { channel: 'shoulderFlexionR', bone: 'wristR', axis: 'z', expectedSign: 1 },
  { channel: 'shoulderAbductionR', bone: 'wristR', axis: 'x', expectedSign: -1 },
  { channel: 'hipFlexionL', bone: 'kneeL', axis: 'z', expectedSign: 1 },
  { channel: 'hipAbductionL', bone: 'kneeL', axis: 'x', expectedSign: 1 },
  { channel: 'kneeFlexionL', bone: 'ankleL', axis: 'z', expectedSign: -1 },
  { channel: 'ankleDorsiflexionR', bone: 'toeR', axis: 'y', expectedSign: 1 },
  { channel: 'scapulaElevationR', bone: 'shoulderR', axis: 'y', expectedSign: 1 },
  { channel: 'spineSideBend', bone: 'head', axis: 'x', expectedSign: 1 },
  { channel: 'pelvisPitch', bone: 'head', axis: 'z', expectedSign: 1 },
])('positive $channel moves $bone along $axis with sign $expectedSign', ({ channel, bone, axis, expectedSign }) => {
  const change =
    createBody({ [channel]: 30 }).skeleton[bone].position[axis] - createBody({}).skeleton[bone].position[axis];
  expect(Math.sign(change)).toBe(expectedSign);
});

test('a head glide leaves the head level', () => {
  const { head } = createBody({ headGlide: -0.02 }).skeleton;
  expect(head.rotation.angleTo(BIND_SKELETON.head.rotation)).toBeCloseTo(0);
});

describe.each(SIDES)('inverse kinematics of side %s', (side) => {
  test.each([
    [
      'hand',
      reachWithArm,
      {
        shoulderFlexion: 50,
        shoulderAbduction: 30,
        shoulderExternalRotation: -20,
        elbowFlexion: 70,
        forearmPronation: 60,
        wristFlexion: -95,
        wristDeviation: 10,
      },
    ],
    [
      'foot',
      reachWithLeg,
      {
        hipFlexion: 100,
        hipAbduction: 20,
        hipExternalRotation: 15,
        kneeFlexion: 80,
        ankleDorsiflexion: 20,
        ankleInversion: 8,
        ankleExternalRotation: -5,
      },
    ],
  ])('recovers the angles that placed the %s', (limb, reach, angles) => {
    const expected = Object.entries(angles).map(([name, degrees]) => [`${name}${side}`, degrees]);
    const target = getCurrentTarget(createBody(Object.fromEntries(expected)).skeleton, limb, side);
    const body = createBody({});
    reach(body, side, target);
    for (const [channel, degrees] of expected) expect(body.values[channel]).toBeCloseTo(degrees, 3);
  });
});
