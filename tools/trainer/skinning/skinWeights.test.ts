import type { Triple } from '../math/vector';
import { BIND_SKELETON, BONES, transformPoint, type BoneName } from '../rig/bones';
import { packBinding } from './skinBinding';
import { weighBody, weighFinger, type Influence } from './skinWeights';

function getStrongestBone(influences: Influence[]) {
  return BONES[packBinding([{ influences, linearShare: 0, bellyShare: 0 }]).bones[0]!]!.name;
}

describe('skin weights', () => {
  test.each<[BoneName, Triple]>([
    ['hipL', [0, -0.2, 0.08]],
    ['kneeR', [0, -0.2, -0.05]],
    ['wristR', [0.012, -0.05, -0.01]],
    ['thumbTipL', [0, -0.03, 0.012]],
    ['head', [0, 0.1, 0.08]],
  ])('the skin over %s follows that bone', (bone, offset) => {
    expect(getStrongestBone(weighBody(transformPoint(BIND_SKELETON[bone], offset).toArray()))).toBe(bone);
  });

  test('a fingertip follows the tip bone of its own finger', () => {
    expect(getStrongestBone(weighFinger('ring', transformPoint(BIND_SKELETON.ringTipR, [0, -0.03, 0]).toArray()))).toBe(
      'ringTipR',
    );
  });
});
