import { pinFoot } from './footPins';
import { placeAt } from './goals';
import { mergePoses, mirrorPose } from './pose';

test('a sided name overrides the bare name', () => {
  expect(mergePoses({ kneeFlexion: 10, kneeFlexionR: 90 })).toMatchObject({ kneeFlexionL: 10, kneeFlexionR: 90 });
});

test('a later bare name overrides an earlier sided name', () => {
  expect(mergePoses({ kneeFlexionR: 90 }, { kneeFlexion: 10 }).kneeFlexionR).toBe(10);
});

test('setting a leg joint releases only that foot', () => {
  expect(mergePoses({ foot: pinFoot() }, { hipFlexionR: 40 })).toMatchObject({ footL: pinFoot(), footR: null });
});

test('mirroring swaps sides and reverses lateral channels', () => {
  const mirrored = mirrorPose({ highlightR: 1, neckRotation: 30, neckFlexion: 10 });
  expect(mirrored).toEqual({ highlightL: 1, neckRotation: -30, neckFlexion: 10 });
});

test('mirroring reverses the side and X target of a goal', () => {
  const mirrored = mirrorPose({ pelvisX: placeAt('knee', { x: 0.2 }, { side: 'L' }) });
  expect(mirrored.pelvisX).toMatchObject({ target: -0.2, side: 'R' });
});
