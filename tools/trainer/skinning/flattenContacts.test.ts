import type { Triple } from '../math/vector';
import { CHAIR } from '../rig/props';
import { flattenContacts } from './flattenContacts';

describe('flattenContacts', () => {
  function flattenHeight(point: Triple) {
    const positions = Float32Array.from(point);
    flattenContacts(positions, { z: 0 });
    return positions[1];
  }

  test('lifts a vertex below the floor onto it', () => {
    expect(flattenHeight([0, -0.02, 1])).toBeCloseTo(0, 2);
  });

  test('lifts a vertex inside the seat onto it', () => {
    expect(flattenHeight([0, CHAIR.seatHeight - 0.02, 0])).toBeCloseTo(CHAIR.seatHeight, 2);
  });

  test('leaves a vertex beside the seat where it is', () => {
    expect(flattenHeight([0.3, CHAIR.seatHeight - 0.02, 0])).toBeCloseTo(CHAIR.seatHeight - 0.02, 5);
  });
});
