import { createCone, createEllipsoid, createLoft, createRoundBox } from './shapes';

describe('signed-distance shapes', () => {
  test('an ellipsoid is zero at the end of each radius', () => {
    const ellipsoid = createEllipsoid([1, 0, 0], [0.1, 0.2, 0.3]);

    expect(ellipsoid(1.1, 0, 0)).toBeCloseTo(0);
    expect(ellipsoid(1, 0.2, 0)).toBeCloseTo(0);
    expect(ellipsoid(1, 0, -0.3)).toBeCloseTo(0);
  });

  test('an ellipsoid is finite and negative at its centre', () => {
    expect(createEllipsoid([0, 0, 0], [0.1, 0.2, 0.3])(0, 0, 0)).toBe(-0.1);
  });

  test('a cone has the mean radius halfway along', () => {
    expect(createCone([0, 0, 0, 0.1], [0, 1, 0, 0.3])(0.2, 0.5, 0)).toBeCloseTo(0);
  });

  test('a round box gives the distance to its nearest face', () => {
    expect(createRoundBox([0, 1, 0], [0.5, 0.2, 0.5], 0.05)(0, 1.5, 0)).toBeCloseTo(0.3);
  });

  test('a loft passes through the front and the back of a section', () => {
    const loft = createLoft(
      [
        [0, 0.1, 0.1, -0.1],
        [0.5, 0.2, 0.1, -0.3],
        [1, 0.1, 0.1, -0.1],
      ],
      { exponent: 2.25, capRadius: 0.01 },
    );

    expect(loft(0, 0.5, 0.1)).toBeCloseTo(0, 4);
    expect(loft(0, 0.5, -0.3)).toBeCloseTo(0, 4);
  });
});
