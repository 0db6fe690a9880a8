import { Quaternion, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import { BIND_SKELETON, transformPoint, type BoneName, type Skeleton } from '../rig/bones';
import { packBinding, type VertexBinding } from './skinBinding';
import { Skinner } from './skinner';
import type { Influence } from './skinWeights';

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
