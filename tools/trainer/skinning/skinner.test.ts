import { Quaternion, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import { BIND_SKELETON, BONES, transformPoint, type BoneName, type Skeleton } from '../rig/bones';
import { CHAIR } from '../rig/props';
import { flattenContacts } from './flattenContacts';
import { packBinding, type VertexBinding } from './skinBinding';
import { Skinner } from './skinner';
import { weighBody, weighFinger, type Influence } from './skinWeights';

function poseVertex(point: Vector3, binding: Partial<VertexBinding>, { skeleton = BIND_SKELETON, bellyExpansion = 0 }) {
  const mesh = {
    positions: Float32Array.from(point),
    normals: Float32Array.of(0, 0, 1),
    openness: Float32Array.of(1),
    materials: Uint8Array.of(0),
    welds: Uint32Array.of(0),
    indices: new Uint32Array(0),
    rimStart: 0,
  };
  const target = { positions: new Float32Array(3), normals: new Float32Array(3) };
  const packed = packBinding([{ influences: [['pelvis', 1]], linearShare: 0, bellyShare: 0, ...binding }]);
  new Skinner(mesh, packed, target).applyPose(skeleton, bellyExpansion, () => undefined);
  return { position: new Vector3().fromArray(target.positions), normal: new Vector3().fromArray(target.normals) };
}

function turnBone(bone: BoneName, radians: number): Skeleton {
  const { position, rotation } = BIND_SKELETON[bone];
  const turn = new Quaternion().setFromAxisAngle(new Vector3(0, 1, 0), radians);
  return { ...BIND_SKELETON, [bone]: { position, rotation: rotation.clone().multiply(turn) } };
}

function getStrongestBone(influences: Influence[]) {
  return BONES[packBinding([{ influences, linearShare: 0, bellyShare: 0 }]).bones[0]!]!.name;
}

function getBindPoint(bone: BoneName, offset: Triple) {
  return transformPoint(BIND_SKELETON[bone], offset);
}

describe('Skinner', () => {
  const point = getBindPoint('spine2', [0, 0, 0.1]);
  const skeleton = turnBone('spine2', Math.PI / 2);
  const evenBlend: Influence[] = [
    ['spine1', 0.5],
    ['spine2', 0.5],
  ];

  test('leaves a vertex in place in the bind pose', () => {
    expect(poseVertex(point, { influences: evenBlend }, {}).position.distanceTo(point)).toBeCloseTo(0, 5);
  });

  test('carries a vertex with its only bone', () => {
    const { position } = poseVertex(point, { influences: [['spine2', 1]] }, { skeleton });

    expect(position.distanceTo(getBindPoint('spine2', [0.1, 0, 0]))).toBeCloseTo(0, 5);
  });

  test('turns the normal with the bone', () => {
    expect(poseVertex(point, { influences: [['spine2', 1]] }, { skeleton }).normal.x).toBeCloseTo(1, 5);
  });

  test('keeps the girth of a twisted joint', () => {
    const { position } = poseVertex(point, { influences: evenBlend }, { skeleton });

    expect(position.distanceTo(BIND_SKELETON.spine2.position)).toBeCloseTo(0.1, 5);
  });

  test('takes the straight path between bones where the linear share is 1', () => {
    const { position } = poseVertex(point, { influences: evenBlend, linearShare: 1 }, { skeleton });

    expect(position.distanceTo(getBindPoint('spine2', [0.05, 0, 0.05]))).toBeCloseTo(0, 5);
  });

  test('moves the belly forward on a breath', () => {
    expect(poseVertex(point, { bellyShare: 1 }, { bellyExpansion: 1 }).position.z - point.z).toBeCloseTo(0.03, 5);
  });
});

describe('skin weights', () => {
  test.each<[BoneName, Triple]>([
    ['hipL', [0, -0.2, 0.08]],
    ['kneeR', [0, -0.2, -0.05]],
    ['wristR', [0.012, -0.05, -0.01]],
    ['thumbTipL', [0, -0.03, 0.012]],
    ['head', [0, 0.1, 0.08]],
  ])('the skin over %s follows that bone', (bone, offset) => {
    expect(getStrongestBone(weighBody(getBindPoint(bone, offset).toArray()))).toBe(bone);
  });

  test('a fingertip follows the tip bone of its own finger', () => {
    expect(getStrongestBone(weighFinger('ring', getBindPoint('ringTipR', [0, -0.03, 0]).toArray()))).toBe('ringTipR');
  });
});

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
