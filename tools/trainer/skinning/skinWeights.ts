import { clamp, lerp, smoothstep } from '../math/scalar';
import type { Triple } from '../math/vector';
import { ARM_LENGTH, palm, thumb } from '../model/arms';
import { toArmSpace, toHandSpace, toLegSpace } from '../model/boneSpace';
import { shirtLoft } from '../model/torso';
import { BIND_SKELETON, SHIN_LENGTH, THIGH_LENGTH, UPPER_ARM_LENGTH } from '../rig/bones';
import type { BoneName, Finger, Side } from '../rig/bones';
import { createCone } from '../sculpting/shapes';

export type Influence = [bone: BoneName, weight: number];

/** A bone, and the share of the weight that has reached it which passes on to the next link. */
type ChainLink = [bone: BoneName, passedOn: number];

const armAxis = createCone([0, 0, 0, 0.046], [0, 0.8, 0, 0.04]);

function getSide(x: number): Side {
  return x >= 0 ? 'L' : 'R';
}

function blendAround(centre: number, halfWidth: number, value: number): number {
  return smoothstep(centre - halfWidth, centre + halfWidth, value);
}

function distributeAlongChain(total: number, chain: ChainLink[]): Influence[] {
  let remaining = total;
  return chain.map(([bone, passedOn]) => {
    const weight = remaining * (1 - passedOn);
    remaining *= passedOn;
    return [bone, weight];
  });
}

function weighArm(total: number, point: Triple): Influence[] {
  const side = getSide(point[0]);
  const [, along] = toArmSpace(...point);
  const inHand = toHandSpace(...point);
  const thumbShare = blendAround(0.002, 0.011, palm(...inHand) - thumb(...inHand)) * smoothstep(0.005, 0.04, inHand[1]);
  return distributeAlongChain(total, [
    [`deltoid${side}`, smoothstep(0.02, 0.24, along)],
    [`shoulder${side}`, blendAround(UPPER_ARM_LENGTH, 0.035, along)],
    [`elbow${side}`, smoothstep(UPPER_ARM_LENGTH + 0.03, ARM_LENGTH - 0.01, along)],
    [`radius${side}`, blendAround(ARM_LENGTH, 0.02, along)],
    [`wrist${side}`, thumbShare],
    [`thumbBase${side}`, blendAround(0.07, 0.01, inHand[1] * 0.87 + inHand[2] * 0.5)],
    [`thumbTip${side}`, 0],
  ]);
}

function weighLeg(total: number, point: Triple): Influence[] {
  const [x, y] = point;
  const side = getSide(x);
  const [, along, forward] = toLegSpace(...point);
  const ownSideShare = smoothstep(-1, 1, Math.abs(x) / lerp(0.004, 0.05, smoothstep(0.74, 0.85, y)));
  return [
    [side === 'L' ? 'hipR' : 'hipL', total * (1 - ownSideShare)],
    ...distributeAlongChain(total * ownSideShare, [
      [`hip${side}`, blendAround(THIGH_LENGTH, lerp(0.03, 0.06, smoothstep(0, 0.05, forward)), along)],
      [`knee${side}`, blendAround(THIGH_LENGTH + SHIN_LENGTH - 0.005, 0.03, along)],
      [`ankle${side}`, 0],
    ]),
  ];
}

function weighTrunk(total: number, [x, y, z]: Triple): Influence[] {
  const clavicle = smoothstep(0.03, 0.15, Math.abs(x)) * smoothstep(1.17, 1.34, y) * smoothstep(1.46, 1.42, y);
  return [
    [`clavicle${getSide(x)}`, total * clavicle],
    ...distributeAlongChain(total * (1 - clavicle), [
      ['pelvis', smoothstep(0.92, 1.06, y)],
      ['spine1', smoothstep(1, 1.16, y)],
      ['spine2', smoothstep(1.09, 1.25, y)],
      ['spine3', smoothstep(1.18, 1.34, y)],
      ['chest', smoothstep(1.375, 1.45, y + z * 0.25)],
      ['neck', smoothstep(1.455, 1.5, y + clamp(z, -0.06, 0.06) * 0.6)],
      ['head', 0],
    ]),
  ];
}

function getArmShare([x, y, z]: Triple): number {
  const inArm = toArmSpace(x, y, z);
  const nearerToArm = shirtLoft(x, Math.min(y, 1.33), z) - armAxis(...inArm) + 0.002;
  return blendAround(0, 0.055, inArm[1]) * blendAround(0, 0.055, nearerToArm);
}

/** The hip blends over a wide band at the back and a narrow one at the side. */
function getLegShare([x, y, z]: Triple): number {
  const posterior = smoothstep(0.05, -0.07, z);
  const lateral = smoothstep(0.11, 0.17, Math.abs(x)) * smoothstep(0.07, 0.01, Math.abs(z));
  const creaseHeight =
    lerp(0.875, 0.862, posterior) + (Math.min(Math.abs(x), 0.15) - 0.083) * lerp(0.5, 0.15, posterior);
  return blendAround(0, lerp(lerp(0.07, 0.125, posterior), 0.05, lateral), creaseHeight - y);
}

/** Weights depend on the bind position alone, so skin and the clothing over it deform identically. */
export function weighBody(point: Triple): Influence[] {
  const arm = getArmShare(point);
  const leg = (1 - arm) * getLegShare(point);
  return [...weighArm(arm, point), ...weighLeg(leg, point), ...weighTrunk(1 - arm - leg, point)];
}

export function weighShoe(point: Triple): Influence[] {
  const side = getSide(point[0]);
  return distributeAlongChain(1, [
    [`ankle${side}`, smoothstep(0.09, 0.14, toLegSpace(...point)[2])],
    [`toe${side}`, 0],
  ]);
}

export function weighFinger(finger: Finger, point: Triple): Influence[] {
  const side = getSide(point[0]);
  const [, along] = toHandSpace(...point);
  const [, middleJoint] = toHandSpace(...BIND_SKELETON[`${finger}TipL`].position.toArray());
  return distributeAlongChain(1, [
    [`wrist${side}`, smoothstep(0.078, 0.098, along)],
    [`${finger}Base${side}`, blendAround(middleJoint, 0.012, along)],
    [`${finger}Tip${side}`, 0],
  ]);
}

/** Share of linear blending mixed into dual-quaternion skinning; it cancels the bulge at the axilla, hip and knee. */
export function getLinearShare([x, y, z]: Triple): number {
  if (y > 1.1 || Math.abs(x) > 0.3) {
    const [outward, along] = toArmSpace(x, y, z);
    const nearShoulder = smoothstep(0.11, 0.03, along - Math.max(-outward - 0.05, 0));
    const nearElbow = smoothstep(0.06, 0.03, Math.abs(along - UPPER_ARM_LENGTH)) * smoothstep(-0.07, -0.05, outward);
    return lerp(0.66, 0.05, smoothstep(-0.045, 0.01, outward)) * nearShoulder + 0.3 * nearElbow;
  }
  if (y > 0.65) return lerp(0.6, 0.3, smoothstep(0.03, -0.06, z));
  return y > 0.2 ? 0.12 : 0.5;
}

/** How much of a breath's forward displacement a point receives. */
export function getBellyShare([x, y, z]: Triple): number {
  return smoothstep(0.15, 0.02, Math.abs(y - 1.08)) * smoothstep(0.17, 0.03, Math.abs(x)) * smoothstep(0, 0.08, z);
}
