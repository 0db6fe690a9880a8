import { createSequence, createTwoWayCircles } from './keyframes';

test('a step of a sequence keeps the changes before it', () => {
  const { keyframes } = createSequence([
    [1, { neckFlexion: 10 }],
    [2, { neckRotation: 30 }],
  ]);
  expect(keyframes.at(-1)).toEqual([3, { neckFlexion: 10, neckRotation: 30 }]);
});

test('two-way circles turn the other way in their second half', () => {
  const { keyframes } = createTwoWayCircles({ period: 4, count: 1 }, (_cosine, sine) => ({ pelvisX: sine }));
  const poseByTime = new Map(keyframes);
  expect([poseByTime.get(1), poseByTime.get(5)]).toEqual([{ pelvisX: 1 }, { pelvisX: -1 }]);
});
