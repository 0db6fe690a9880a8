import { Vector3 } from 'three';
import { getMovement } from '../movements';
import type { BoneName } from '../rig/bones';
import type { Camera, Movement } from '../rig/movement';
import { fitShot, outlineFigure } from './framing';
import { findFramingProblems } from './framingProblems';
import { projectSphere } from './view';

function withCamera(id: string, camera: Partial<Camera>): Movement {
  const movement = getMovement(id);
  return { ...movement, camera: { ...movement.camera, ...camera } };
}

function getHeightInFrame(movement: Movement, bone: BoneName) {
  const { view, frames } = fitShot(movement);
  return projectSphere(view, frames[0]!.skeleton[bone].position, 0).top;
}

describe('fitShot', () => {
  test('fills most of the height with a standing figure', () => {
    const { view, frames } = fitShot(withCamera('squat', { framing: 'fullBody' }));
    const bounds = outlineFigure(frames, 'fullBody').map(({ centre, radius }) => projectSphere(view, centre, radius));

    const height = Math.max(...bounds.map(({ top }) => top)) - Math.min(...bounds.map(({ bottom }) => bottom));

    expect(height).toBeCloseTo(0.88, 1);
  });

  test('cuts a head-and-shoulders shot above the pelvis', () => {
    expect(getHeightInFrame(withCamera('neck-turn', { framing: 'headAndShoulders' }), 'pelvis')).toBeLessThan(-0.5);
  });

  test('cuts a standing lower-legs shot below the pelvis', () => {
    expect(getHeightInFrame(withCamera('heel-raise', { framing: 'lowerLegs' }), 'pelvis')).toBeGreaterThan(0.5);
  });

  test('reports no cut when a close framing shows the whole figure', () => {
    expect(fitShot(withCamera('glute-bridge', { framing: 'upperBody', azimuth: 80 })).cutEdge).toBeNull();
  });

  test('lays the mat under the hands and the knees', () => {
    const { mat, frames } = fitShot(getMovement('cat-cow'));
    const contacts = (['wristL', 'middleTipR', 'kneeL', 'toeR'] as const).map(
      (bone) => frames[0]!.skeleton[bone].position,
    );

    expect(contacts.filter(({ x, z }) => !mat!.containsPoint(new Vector3(x, -0.001, z)))).toEqual([]);
  });
});

describe('findFramingProblems', () => {
  test.each(['fullBody', 'upperBody', 'headAndShoulders', 'hands', 'lowerBody', 'lowerLegs'] as const)(
    'finds nothing cropped in a fitted %s shot',
    (framing) => {
      expect(findFramingProblems(withCamera('squat', { framing }))).toEqual([]);
    },
  );

  test('reports a wall that is seen edge-on', () => {
    const movement = {
      ...withCamera('squat', { azimuth: 90 }),
      props: { wall: { side: 'front', distance: 1 } },
    } as const;

    expect(findFramingProblems(movement)).toEqual([expect.stringContaining('front wall')]);
  });
});
