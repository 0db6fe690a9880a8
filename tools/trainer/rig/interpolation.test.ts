import { interpolateMonotone } from './interpolation';

function interpolateAt(values, fraction) {
  return interpolateMonotone(values, { times: [0, 1, 2, 3], fraction });
}

test('a segment starts and ends on its keyframe values', () => {
  expect([0, 1].map((fraction) => interpolateAt([7, 2, 5, 1], fraction))).toEqual([2, 5]);
});

test('a hold between two equal keyframes does not overshoot', () => {
  expect(interpolateAt([0, 10, 10, 0], 0.5)).toBe(10);
});

test('evenly spaced values pass through at constant speed', () => {
  expect(interpolateAt([0, 1, 2, 3], 0.1)).toBeCloseTo(1.1);
});

test('motion starts from rest after a reversal', () => {
  expect(interpolateAt([1, 0, 1, 2], 0.01)).toBeLessThan(0.001);
});
