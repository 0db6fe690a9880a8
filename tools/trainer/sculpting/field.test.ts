import { computeNormal, smoothMin } from './field';
import { createEllipsoid } from './shapes';

describe('smoothMin', () => {
  test('equals the minimum where the distances differ by more than the radius', () => {
    expect(smoothMin(0.1, 0.5, 0.2)).toBe(0.1);
  });

  test('adds material where two shapes meet', () => {
    expect(smoothMin(0.01, 0.01, 0.2)).toBeLessThan(0);
  });
});

test('the normal of a sphere points away from its centre', () => {
  const normal = computeNormal(createEllipsoid([0, 0, 0], [1, 1, 1]), [0.6, 0.8, 0]);

  expect(normal).toEqual([expect.closeTo(0.6), expect.closeTo(0.8), expect.closeTo(0)]);
});
